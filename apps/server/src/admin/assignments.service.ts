import { Injectable } from '@nestjs/common';
import {
  type adminRoutes,
  EVERY_TOPIC,
  type List,
  type MemberAssignment,
  Problem,
  type Received,
} from '@stepwell/domain';
import { Any } from 'typeorm';
import { HandoverService } from '../consultations/handover.service.ts';
import type { Actor } from '../platform/access/actor.ts';
import { CareAccess } from '../platform/access/careAccess.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { ProfileEntity } from '../profile/profile.entity.ts';
import {
  findActiveRole,
  getStaffAccount,
  listCaseloadMemberIds,
  lockStaffAccounts,
} from './staffQueries.ts';

const PAGE_SIZE = 50;

/** Which doctor and coach each member has. */
@Injectable()
export class AssignmentsService {
  constructor(
    private readonly db: Database,
    private readonly care: CareAccess,
    private readonly assessments: Assessments,
    private readonly bookings: HandoverService,
    private readonly changes: Changes,
  ) {}

  async listMembers({
    q,
    staffId,
    unassigned,
    cursor = '0',
  }: Received<typeof adminRoutes.listMembers>['query']): Promise<List<MemberAssignment>> {
    const rows = await this.db.sql<MemberAssignment>`
      select id, display_name, email, doctor_id, coach_id
      from users join profiles on member_id = id
      where strpos(lower(display_name || ' ' || email), lower(${q})) > 0
        and (${staffId}::uuid is null or ${staffId} in (doctor_id, coach_id))
        and (not ${unassigned} or doctor_id is null or coach_id is null)
      order by lower(display_name), id
      limit ${PAGE_SIZE + 1} offset ${cursor}`;
    return {
      items: rows.slice(0, PAGE_SIZE),
      next: rows.length > PAGE_SIZE ? String(Number(cursor) + PAGE_SIZE) : null,
    };
  }

  reassignMembers(admin: Actor, memberIds: string[], toId: string, db = this.db): Promise<void> {
    return db.transaction(async tx => {
      await lockStaffAccounts(tx);
      const role = await findActiveRole(tx, toId);
      if (role !== 'doctor' && role !== 'coach')
        throw Problem.invalid({ toId: 'Choose a doctor or coach who works here.' });

      await this.assessments.request(tx, ...memberIds);
      const formerTeams = await this.care.teamsOf(tx, memberIds);
      if (formerTeams.length < new Set(memberIds).size) throw Problem.notFound();
      await tx.manager.update(
        ProfileEntity,
        { userId: Any(memberIds) },
        role === 'doctor' ? { assignedDoctorId: toId } : { assignedCoachId: toId },
      );
      if (role === 'doctor') await this.bookings.handOver(tx, { memberIds });
      await this.care.audit(tx, admin, `Assigned a ${role}`, memberIds, toId);

      const affectedIds = formerTeams.flatMap(team => [
        team.memberId,
        ...team.doctorIds,
        ...team.coachIds,
      ]);
      this.changes.for(tx, EVERY_TOPIC, [...new Set([toId, 'admin', ...affectedIds])]);
    });
  }

  async unassignCaseload(tx: Database, staffId: string): Promise<void> {
    const memberIds = await listCaseloadMemberIds(tx, staffId);
    await this.assessments.request(tx, ...memberIds);
    await tx.sql`
      update profiles set doctor_id = nullif(doctor_id, ${staffId}), coach_id = nullif(coach_id, ${staffId})
      where member_id = any(${memberIds})`;
    this.changes.for(tx, EVERY_TOPIC, memberIds);
  }

  /** `toId` may be null only if the caseload is empty. */
  transferCaseload(admin: Actor, fromId: string, toId: string | null, db = this.db): Promise<void> {
    return db.transaction(async tx => {
      await lockStaffAccounts(tx);
      const { role } = await getStaffAccount(tx, fromId);
      const memberIds = await listCaseloadMemberIds(tx, fromId);
      if (memberIds.length === 0) return;

      if (!toId || toId === fromId || (await findActiveRole(tx, toId)) !== role)
        throw Problem.invalid({ toId: `Choose another ${role} to take over these members.` });
      await this.reassignMembers(admin, memberIds, toId, tx);
    });
  }
}
