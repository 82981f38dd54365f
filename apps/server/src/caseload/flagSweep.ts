import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { type Instant, momentIn, plusMs } from '@stepwell/domain';
import { type AssessedMember, Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { ServerLog } from '../platform/log.ts';
import { Clock } from '../platform/ports.ts';
import { ProfileService } from '../profile/profile.service.ts';
import { type Findings, FlagStore } from './flagStore.ts';

const RETRY_MS = 30_000;

/** Runs every subject's rules over the records that have changed, or whose time has come. */
@Injectable()
export class FlagSweep implements OnModuleDestroy {
  private stopping = false;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly assessments: Assessments,
    private readonly profiles: ProfileService,
    private readonly store: FlagStore,
    private readonly log: ServerLog,
    jobs: Jobs,
  ) {
    jobs.every(2, 'Raising flags', () => this.sweep());
  }

  onModuleDestroy(): void {
    this.stopping = true;
  }

  /** Assesses a member if they are due. Should another instance be at it, this waits for its result. */
  async catchUp(memberId: string): Promise<void> {
    try {
      await this.db.transaction(async tx => {
        const due = await tx.sql`
          select from member_records where member_id = ${memberId} and assess_at <= ${this.clock.now()}
          for no key update`;
        if (due.length > 0) await this.assess(tx, memberId);
      });
    } catch (error) {
      this.log.failure('Assessing a member', error);
      await this.schedule(this.db, memberId, plusMs(this.clock.now(), RETRY_MS));
    }
  }

  /** Needs the member's row lock, so that no write slips between the rules and the next due time. */
  async assess(tx: Database, memberId: string): Promise<void> {
    const profile = await this.profiles.get(memberId, tx);
    const now = this.clock.now();
    const member = { profile, moment: momentIn(now, profile.timeZone) };
    const { rechecks, ...findings } = await this.runRules(tx, member);
    const wakings = await this.store.keep(tx, member, findings);
    // A time that has already passed would keep the sweep on this member for ever.
    const times = [...rechecks, ...wakings].map(at => (at > now ? at : plusMs(now, RETRY_MS)));
    await this.schedule(tx, memberId, times.sort()[0]);
  }

  private async sweep(): Promise<void> {
    while (!this.stopping) {
      const now = this.clock.now();
      // From both ends, so that a new report does not wait behind a backlog, nor the backlog for ever.
      const due = await this.db.sql<{ memberId: string }>`
        with oldest as (
          select member_id from member_records where assess_at <= ${now}
          order by assess_at limit 1 for no key update skip locked
        ), newest as (
          select member_id from member_records where assess_at <= ${now}
          order by assess_at desc limit 1 for no key update skip locked
        )
        table oldest union table newest`;
      if (due.length === 0) return;
      for (const { memberId } of due) await this.catchUp(memberId);
    }
  }

  // One subject's fault must not hide another's urgent finding.
  private async runRules(
    tx: Database,
    member: AssessedMember,
  ): Promise<Findings & { rechecks: Instant[] }> {
    const result = {
      findings: [] as Findings['findings'],
      rechecks: [] as Instant[],
      complete: true,
    };
    await tx.sql`savepoint rules`;
    for (const assessor of this.assessments.assessors) {
      try {
        const { findings, recheckAt } = await assessor(tx, member);
        result.findings.push(...findings);
        if (recheckAt) result.rechecks.push(recheckAt);
      } catch (error) {
        this.log.failure('A flag rule', error);
        await tx.sql`rollback to savepoint rules`;
        result.rechecks.push(plusMs(member.moment.now, RETRY_MS));
        result.complete = false;
      }
    }
    await tx.sql`release savepoint rules`;
    return result;
  }

  private async schedule(db: Database, memberId: string, at: Instant | undefined): Promise<void> {
    await db.sql`update member_records set assess_at = ${at} where member_id = ${memberId}`;
  }
}
