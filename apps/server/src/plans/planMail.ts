import { Injectable } from '@nestjs/common';
import {
  HOUR_MS,
  planAcknowledgementId,
  PlanKind,
  type PlanVersion,
  plusMs,
} from '@stepwell/domain';
import { LogReader } from '../logs/logReader.ts';
import type { Database } from '../platform/database/database.ts';
import { type Notice, Notices, type QueueNotice } from '../platform/mail/notices.ts';
import { PlanRecords } from './planRecords.ts';

const UNREAD_FOR_MS = HOUR_MS;

/** One e-mail for a plan that stays unread, however many versions follow while it waits. */
@Injectable()
export class PlanMail {
  private readonly queue: QueueNotice;

  constructor(
    private readonly records: PlanRecords,
    private readonly logs: LogReader,
    notices: Notices,
  ) {
    this.queue = notices.define({
      name: 'plan_unread',
      subject: 'An update from your care team',
      text: 'Your care team has an update for you. Open Stepwell to read it.',
      stillWanted: notice => this.isUnread(notice),
    });
  }

  sendUnlessRead(tx: Database, { userId, kind, createdAt }: PlanVersion): Promise<void> {
    return this.queue(tx, {
      recipientId: userId,
      key: kind,
      sendAt: plusMs(createdAt, UNREAD_FOR_MS),
    });
  }

  private async isUnread({ recipientId, key }: Notice): Promise<boolean> {
    const plan = await this.records.current(recipientId, PlanKind.parse(key));
    return (
      !!plan && !(await this.logs.find(recipientId, 'acknowledgement', planAcknowledgementId(plan)))
    );
  }
}
