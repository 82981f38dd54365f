import { Injectable } from '@nestjs/common';
import { CHAT_LIMITS, MINUTE_MS, plusMs, type ThreadSide } from '@stepwell/domain';
import { Database } from '../platform/database/database.ts';
import { type Notice, Notices, type QueueNotice } from '../platform/mail/notices.ts';
import { Clock } from '../platform/ports.ts';
import { ThreadEntity } from './thread.entity.ts';
import { ThreadAccess } from './threadAccess.ts';

// A run of messages shares one e-mail, and reading any of them makes its key stale.
const keyOf = (thread: ThreadEntity, side: ThreadSide): string =>
  `${thread.id} ${thread[`${side}ReadSeq`]}`;

/** A closed app hears nothing, so a message that stays unread is announced by e-mail. */
@Injectable()
export class UnreadMail {
  private readonly queue: QueueNotice;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: ThreadAccess,
    notices: Notices,
  ) {
    this.queue = notices.define({
      name: 'unread_message',
      subject: 'You have a new message in Stepwell',
      text: 'A message is waiting for you. Open Stepwell to read it.',
      stillWanted: notice => this.isStillUnread(notice),
    });
  }

  async schedule(
    tx: Database,
    thread: ThreadEntity,
    side: ThreadSide,
    readerIds: string[],
  ): Promise<void> {
    const sendAt = plusMs(this.clock.now(), CHAT_LIMITS.minutesBeforeEmail * MINUTE_MS);
    const claimant = readerIds.find(id => id === thread.agentId);
    for (const recipientId of claimant ? [claimant] : readerIds)
      await this.queue(tx, { recipientId, key: keyOf(thread, side), sendAt });
  }

  private async isStillUnread({ recipientId, key }: Notice): Promise<boolean> {
    const [id = ''] = key.split(' ');
    const thread = await this.db.manager.findOneBy(ThreadEntity, { id });
    if (!thread) return false;
    const side = recipientId === thread.memberId ? 'member' : 'staff';
    const readers = await this.access.readers(this.db, thread);
    return key === keyOf(thread, side) && readers[side].includes(recipientId);
  }
}
