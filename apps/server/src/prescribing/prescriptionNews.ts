import { Injectable } from '@nestjs/common';
import {
  acknowledgementId,
  HOUR_MS,
  plusMs,
  prescribingRoutes,
  type Prescription,
  reducesTreatment,
} from '@stepwell/domain';
import { MoreThan } from 'typeorm';
import { LogReader } from '../logs/logReader.ts';
import { Database } from '../platform/database/database.ts';
import { type Notice, Notices, type QueueNotice } from '../platform/mail/notices.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { PrescriptionEntity } from './prescription.entity.ts';

const UNSEEN_FOR_MS = HOUR_MS;

/** Tells a member of a new version: an open app through its socket, a closed one by e-mail. */
@Injectable()
export class PrescriptionNews {
  private readonly mailAtOnce: QueueNotice;
  private readonly mailIfUnseen: QueueNotice;

  constructor(
    private readonly db: Database,
    private readonly logs: LogReader,
    private readonly changes: Changes,
    notices: Notices,
  ) {
    this.mailAtOnce = notices.define({
      name: 'prescription_reduced',
      subject: 'Please open Stepwell now',
      text: 'Your care team has an important update for you. Please open Stepwell and read it now.',
    });
    this.mailIfUnseen = notices.define({
      name: 'prescription_unseen',
      subject: 'An update is waiting in Stepwell',
      text: 'Your care team has an update for you. Open Stepwell to read it.',
      stillWanted: notice => this.isStillNews(notice),
    });
  }

  async announce(
    tx: Database,
    earlier: readonly Prescription[],
    version: Prescription,
  ): Promise<void> {
    this.changes.inRecord(tx, prescribingRoutes.list.topic, version.userId);
    const notice = { recipientId: version.userId, key: String(version.version) };
    if (reducesTreatment(earlier, version)) await this.mailAtOnce(tx, notice);
    else
      await this.mailIfUnseen(tx, { ...notice, sendAt: plusMs(version.createdAt, UNSEEN_FOR_MS) });
  }

  async isAcknowledged(memberId: string, version: number, db = this.db): Promise<boolean> {
    const id = acknowledgementId('prescription', version);
    return (await this.logs.find(memberId, 'acknowledgement', id, db)) !== undefined;
  }

  // A later version brings its own e-mail.
  private async isStillNews({ recipientId: userId, key }: Notice): Promise<boolean> {
    const version = Number(key);
    const replaced = await this.db.manager.existsBy(PrescriptionEntity, {
      userId,
      version: MoreThan(version),
    });
    return !replaced && !(await this.isAcknowledged(userId, version));
  }
}
