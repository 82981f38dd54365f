import { Injectable } from '@nestjs/common';
import {
  EVERY_TOPIC,
  type NewStaff,
  Problem,
  type StaffAccount,
  type StaffDetails,
} from '@stepwell/domain';
import { IsNull } from 'typeorm';
import { HandoverService } from '../consultations/handover.service.ts';
import type { Actor } from '../platform/access/actor.ts';
import { CareAccess } from '../platform/access/careAccess.ts';
import { UserEntity } from '../platform/access/user.entity.ts';
import { Users } from '../platform/access/users.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { Sockets } from '../platform/realtime/sockets.ts';
import { AssignmentsService } from './assignments.service.ts';
import { getStaffAccount, lockStaffAccounts } from './staffQueries.ts';

@Injectable()
export class StaffService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: Users,
    private readonly care: CareAccess,
    private readonly assignments: AssignmentsService,
    private readonly bookings: HandoverService,
    private readonly changes: Changes,
    private readonly sockets: Sockets,
  ) {}

  create(admin: Actor, staff: NewStaff): Promise<StaffAccount> {
    return this.db.transaction(async tx => {
      await this.users.claimAddress(tx, staff.email);
      const { id } = await this.users.create(tx, staff);
      await this.recordChange(tx, admin, 'Created a staff account', id);
      return { ...staff, id };
    });
  }

  update(admin: Actor, id: string, details: StaffDetails): Promise<void> {
    return this.db.transaction(async tx => {
      const hasNewEmail = (await getStaffAccount(tx, id)).email !== details.email;
      if (hasNewEmail) {
        await this.users.claimAddress(tx, details.email);
        await this.endSessions(tx, id);
      }
      await tx.manager.update(UserEntity, id, details);
      await this.recordChange(
        tx,
        admin,
        hasNewEmail ? 'Changed a sign-in address' : 'Changed a staff account',
        id,
      );
    });
  }

  deactivate(admin: Actor, id: string, toId: string | null): Promise<void> {
    return this.db.transaction(async tx => {
      await lockStaffAccounts(tx);
      const { role } = await getStaffAccount(tx, id);
      // Before the transfer: the row lock waits for an onboarding that has just picked this account.
      await tx.manager.update(UserEntity, id, { deactivatedAt: this.clock.now() });
      const hasColleague = await tx.manager.existsBy(UserEntity, { role, deactivatedAt: IsNull() });
      if (role === 'admin' && !hasColleague) {
        throw Problem.conflict(
          'last_admin',
          'This is the last administrator. Add another one first.',
        );
      }

      if (hasColleague) await this.assignments.transferCaseload(admin, id, toId, tx);
      else await this.assignments.unassignCaseload(tx, id);
      if (role === 'doctor')
        await this.bookings.handOver(tx, { memberIds: [], leavingDoctorId: id });
      await tx.sql`delete from covers where ${id} in (doctor_id, cover_id)`;
      await tx.sql`
        update call_backs set status = 'requested', agent_id = null, held_until = null
        where agent_id = ${id} and status = 'claimed'`;
      await this.endSessions(tx, id);
      await this.recordChange(tx, admin, 'Deactivated a staff account', id);
    });
  }

  reactivate(admin: Actor, id: string): Promise<void> {
    return this.db.transaction(async tx => {
      await getStaffAccount(tx, id);
      await tx.manager.update(UserEntity, id, { deactivatedAt: null });
      await this.recordChange(tx, admin, 'Reactivated a staff account', id);
    });
  }

  private async endSessions(tx: Database, userId: string): Promise<void> {
    await tx.sql`delete from sessions where user_id = ${userId}`;
    tx.afterCommit(() => this.sockets.close(userId));
  }

  private async recordChange(
    tx: Database,
    admin: Actor,
    action: string,
    staffId: string,
  ): Promise<void> {
    await this.care.audit(tx, admin, action, [staffId]);
    // Agents' queues name their colleagues.
    this.changes.for(tx, EVERY_TOPIC, ['admin', 'support']);
  }
}
