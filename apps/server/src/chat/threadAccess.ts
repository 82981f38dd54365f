import { Injectable } from '@nestjs/common';
import { Problem, type ThreadSide } from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { CareAccess } from '../platform/access/careAccess.ts';
import { Database } from '../platform/database/database.ts';
import { ThreadEntity } from './thread.entity.ts';

export type ThreadKey = Pick<ThreadEntity, 'memberId' | 'kind'>;

/** Who may use a thread. It is worked out afresh each time, so access ends when care does. */
@Injectable()
export class ThreadAccess {
  constructor(
    private readonly db: Database,
    private readonly care: CareAccess,
  ) {}

  /** Answers 404 for someone else's thread. It audits, so call it before a transaction begins. */
  async open(actor: Actor, threadId: string, action: string): Promise<ThreadEntity> {
    const thread = await this.db.manager.findOneBy(ThreadEntity, { id: threadId });
    if (!thread || (actor.role !== 'member' && actor.role !== thread.kind))
      throw Problem.notFound();
    if (actor.role !== 'support') await this.care.open(actor, thread.memberId, action);
    return thread;
  }

  /** Makes a thread's writers take turns. The member's record is locked first, as everywhere else. */
  async lock(tx: Database, { memberId, kind }: ThreadKey): Promise<ThreadEntity> {
    await tx.sql`select from member_records where member_id = ${memberId} for no key update`;
    const thread = await tx.manager.findOneBy(ThreadEntity, { memberId, kind });
    if (!thread) throw Problem.notFound();
    return thread;
  }

  /** The ids of the people on each side. */
  async readers(
    db: Database,
    { memberId, kind }: ThreadKey,
  ): Promise<Record<ThreadSide, string[]>> {
    const member = [memberId];
    if (kind === 'support') return { member, staff: (await this.agents(db)).map(({ id }) => id) };
    const [team] = await this.care.teamsOf(db, member);
    return { member, staff: team?.[`${kind}Ids`] ?? [] };
  }

  agents(db: Database): Promise<Pick<Actor, 'id' | 'displayName'>[]> {
    return db.sql`
      select id, display_name from users
      where role = 'support' and deactivated_at is null order by display_name`;
  }
}
