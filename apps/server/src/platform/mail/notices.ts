import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import { type Instant, MINUTE_MS, plusMs } from '@stepwell/domain';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs.ts';
import { ServerLog } from '../log.ts';
import { Clock, Mailer } from '../ports.ts';
import { SETTINGS, type Settings } from '../settings.ts';

const LEASE_MS = MINUTE_MS;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
const MOST_ATTEMPTS = 500;

export interface Notice {
  recipientId: string;
  /** What it is about. While one is waiting, another with the same key adds nothing. */
  key: string;
}

/** The wording is fixed, so no notice can carry health data. */
export interface NoticeKind {
  name: string;
  subject: string;
  text: string;
  /** Asked just before sending. News that has been seen by then needs no e-mail. */
  stillWanted?: (notice: Notice) => Promise<boolean>;
}

export type QueueNotice = (db: Database, notice: Notice & { sendAt?: Instant }) => Promise<void>;

type Claimed = Notice & {
  id: number;
  kind: string;
  attempts: number;
  email: string;
  active: boolean;
};

/** The durable queue behind every e-mail but the sign-in code. */
@Injectable()
export class Notices implements OnModuleDestroy {
  private readonly kinds = new Map<string, NoticeKind>();
  private stopping = false;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly log: ServerLog,
    @Inject(SETTINGS) private readonly settings: Settings,
    jobs: Jobs,
  ) {
    jobs.every(2, 'Sending notices', () => this.sendDue());
  }

  /** Call it from a constructor, and queue inside the transaction that makes the news. */
  define(kind: NoticeKind): QueueNotice {
    this.kinds.set(kind.name, kind);
    return async (db, { recipientId, key, sendAt = this.clock.now() }) => {
      await db.sql`
        insert into notices (kind, key, recipient_id, send_at)
        values (${kind.name}, ${key}, ${recipientId}, ${sendAt})
        on conflict do nothing`;
    };
  }

  /** A long queue must not hold up a shutdown. */
  onModuleDestroy(): void {
    this.stopping = true;
  }

  private async sendDue(): Promise<void> {
    for (let notice = await this.claim(); notice; notice = await this.claim()) {
      try {
        if (notice.attempts <= MOST_ATTEMPTS) await this.send(notice);
        await this.db.sql`delete from notices where id = ${notice.id}`;
      } catch (error) {
        this.log.failure(`Notice ${notice.id}`, error);
        const waitMs = Math.min(FIRST_RETRY_MS * 2 ** (notice.attempts - 1), LONGEST_RETRY_MS);
        await this.db
          .sql`update notices set send_at = ${plusMs(this.clock.now(), waitMs)} where id = ${notice.id}`;
      }
    }
  }

  // A lease, not a held lock: no connection waits on the mail server, and a crash only delays.
  private async claim(): Promise<Claimed | undefined> {
    if (this.stopping) return undefined;
    const now = this.clock.now();
    const [notice] = await this.db.sql<Claimed>`
      update notices set send_at = ${plusMs(now, LEASE_MS)}, attempts = attempts + 1
      from users
      where users.id = recipient_id and notices.id = (
        select id from notices where send_at <= ${now} order by send_at limit 1 for update skip locked)
      returning notices.id, kind, key, recipient_id, attempts, email, deactivated_at is null as active`;
    return notice;
  }

  private async send(notice: Claimed): Promise<void> {
    const kind = this.kinds.get(notice.kind);
    // During an upgrade, a newer instance can queue a kind that this one does not know.
    if (!kind) throw new Error('Unknown kind of notice');
    if (!notice.active || (await kind.stillWanted?.(notice)) === false) return;
    const text = [kind.text, this.settings.PUBLIC_URL].filter(Boolean).join('\n\n');
    await this.mailer.send({ to: notice.email, subject: kind.subject, text });
  }
}
