import { Injectable } from '@nestjs/common';
import { CHAT_LIMITS, type Instant, MINUTE_MS, plusMs } from '@stepwell/domain';
import { ThreadAccess } from '../chat/threadAccess.ts';
import { Database } from '../platform/database/database.ts';
import { Notices, type QueueNotice } from '../platform/mail/notices.ts';
import { Clock } from '../platform/ports.ts';
import { CallBackEntity } from './callBack.entity.ts';

/** A closed app hears nothing, so agents are e-mailed about a call that is due and unclaimed. */
@Injectable()
export class CallBackMail {
  private readonly queue: QueueNotice;

  constructor(
    db: Database,
    notices: Notices,
    private readonly clock: Clock,
    private readonly threads: ThreadAccess,
  ) {
    this.queue = notices.define({
      name: 'call_back_due',
      subject: 'A call back is due in Stepwell',
      text: 'A member is waiting for a call. Open the queue in Stepwell to claim it.',
      stillWanted: ({ key: id }) =>
        db.manager.existsBy(CallBackEntity, { id, status: 'requested', attempts: 0 }),
    });
  }

  async schedule(tx: Database, callBackId: string, windowStart: Instant): Promise<void> {
    const soonest = plusMs(this.clock.now(), CHAT_LIMITS.minutesBeforeEmail * MINUTE_MS);
    const sendAt = windowStart > soonest ? windowStart : soonest;
    for (const { id: recipientId } of await this.threads.agents(tx))
      await this.queue(tx, { recipientId, key: callBackId, sendAt });
  }
}
