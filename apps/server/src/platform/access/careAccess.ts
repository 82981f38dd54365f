import { Injectable } from '@nestjs/common';
import { Problem } from '@stepwell/domain';
import { Database } from '../database/database.ts';
import { Clock } from '../ports.ts';
import type { Actor } from './actor.ts';

export interface CareTeam {
  memberId: string;
  /** The member's doctor, then the one covering for them, if any. */
  doctorIds: string[];
  coachIds: string[];
}

/** Who may open a member's health record, and the audit log of who did. */
@Injectable()
export class CareAccess {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * Passes for the member and their care team, and answers 404 for anyone else. Staff are audited,
   * refused or not, so call it before a transaction begins. `action` holds no health value.
   */
  async open(actor: Actor, memberId: string, action: string): Promise<void> {
    if (actor.role === 'member') {
      if (actor.id === memberId) return;
      throw Problem.notFound();
    }
    const [entry] = await this.db.sql<{ allowed: boolean }>`
      insert into audit_log (at, actor_id, subject_id, action, allowed)
      values (${this.clock.now()}, ${actor.id}, ${memberId}, ${action}, exists (
        select from profiles
        where member_id = ${memberId} and array[doctor_id, coach_id] && ${actor.actsFor}::uuid[]))
      returning allowed`;
    if (!entry?.allowed) throw Problem.notFound();
  }

  /** Notes an action whose access was settled in another way. */
  async audit(
    db: Database,
    actor: Actor,
    action: string,
    subjectIds: (string | null)[],
    assigneeId?: string,
  ): Promise<void> {
    await db.sql`
      insert into audit_log (at, actor_id, subject_id, assignee_id, action, allowed)
      select ${this.clock.now()}, ${actor.id}, unnest(${subjectIds}::uuid[]), ${assigneeId}, ${action}, true`;
  }

  teamsOf(db: Database, memberIds: string[]): Promise<CareTeam[]> {
    const now = this.clock.now();
    return db.sql<CareTeam>`
      select member_id,
        array_remove(array[profiles.doctor_id, cover_id], null) as doctor_ids,
        array_remove(array[coach_id], null) as coach_ids
      from profiles
      left join covers on covers.doctor_id = profiles.doctor_id and starts_at <= ${now} and ends_at > ${now}
      where member_id = any(${memberIds})`;
  }
}
