import { Injectable } from '@nestjs/common';
import { EVERY_TOPIC, Problem } from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { CareAccess } from '../platform/access/careAccess.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Changes } from '../platform/realtime/changes.ts';

/** Moves members from one doctor or coach to another. */
@Injectable()
export class Handover {
  constructor(
    private readonly db: Database,
    private readonly care: CareAccess,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
  ) {}

  reassign(admin: Actor, memberIds: string[], toId: string, db = this.db): Promise<void> {
    return db.transaction(async tx => {
      // The lock holds off a deactivation of the same person.
      const [to] = await tx.sql<{ role: string }>`
        select role from users
        where id = ${toId} and role in ('doctor', 'coach') and deactivated_at is null for share`;
      if (!to) throw Problem.invalid({ toId: 'Choose a doctor or coach who works here.' });
      await this.assessments.request(tx, ...memberIds);
      const teams = await this.care.teamsOf(tx, memberIds);
      if (teams.length < new Set(memberIds).size) throw Problem.notFound();

      await tx.sql`
        update profiles
        set doctor_id = case when ${to.role} = 'doctor' then ${toId} else doctor_id end,
          coach_id = case when ${to.role} = 'coach' then ${toId} else coach_id end
        where member_id = any(${memberIds})`;
      await this.care.audit(tx, admin, `Assigned a ${to.role}`, ...memberIds);
      const involved = teams.flatMap(team => [team.memberId, ...team.doctorIds, ...team.coachIds]);
      this.changes.for(tx, EVERY_TOPIC, [...new Set([toId, 'admin', ...involved])]);
    });
  }
}
