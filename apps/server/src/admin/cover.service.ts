import { Injectable } from '@nestjs/common';
import { type CoverRequest, EVERY_TOPIC, instantAt, plusDays, Problem } from '@stepwell/domain';
import { ClinicService } from '../clinic/clinic.service.ts';
import type { Actor } from '../platform/access/actor.ts';
import { CareAccess } from '../platform/access/careAccess.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import {
  findActiveRole,
  getStaffAccount,
  listCaseloadMemberIds,
  lockStaffAccounts,
} from './staffQueries.ts';

/** Gives one doctor another's access for a range of days. */
@Injectable()
export class CoverService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly clinic: ClinicService,
    private readonly care: CareAccess,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
  ) {}

  set(admin: Actor, doctorId: string, { coverId, from, to }: CoverRequest): Promise<void> {
    return this.db.transaction(async tx => {
      await lockStaffAccounts(tx);
      if ((await findActiveRole(tx, doctorId)) !== 'doctor') throw Problem.notFound();
      if (coverId === doctorId || (await findActiveRole(tx, coverId)) !== 'doctor')
        throw Problem.invalid({ coverId: 'Choose another doctor who works here.' });

      const { timeZone } = await this.clinic.get(tx);
      const startsAt = instantAt(from, '00:00', timeZone);
      const endsAt = instantAt(plusDays(to, 1), '00:00', timeZone);
      if (endsAt <= this.clock.now()) throw Problem.invalid({ to: 'Choose today or a later day.' });

      // Cover is not transitive, so a doctor who is away cannot also be covering.
      const conflicts = await tx.sql`
        select from covers
        where (doctor_id = ${coverId} or cover_id = ${doctorId})
          and starts_at < ${endsAt} and ends_at > ${startsAt}`;
      if (conflicts.length > 0)
        throw Problem.conflict(
          'cover_overlaps',
          'One of these doctors would be covering while away. Choose other days or another doctor, or end that cover first.',
        );

      await this.deleteCover(tx, doctorId);
      await tx.sql`
        insert into covers (doctor_id, cover_id, starts_at, ends_at)
        values (${doctorId}, ${coverId}, ${startsAt}, ${endsAt})`;
      // The sweep e-mails the covering doctor about urgent flags that are already open.
      await this.assessments.request(tx, ...(await listCaseloadMemberIds(tx, doctorId)));
      await this.care.audit(tx, admin, 'Arranged cover', [doctorId], coverId);
      this.changes.for(tx, EVERY_TOPIC, [coverId]);
    });
  }

  end(admin: Actor, doctorId: string): Promise<void> {
    return this.db.transaction(async tx => {
      await getStaffAccount(tx, doctorId);
      await this.deleteCover(tx, doctorId);
      await this.care.audit(tx, admin, 'Ended cover', [doctorId]);
    });
  }

  private async deleteCover(tx: Database, doctorId: string): Promise<void> {
    const deleted = await tx.sql<{
      coverId: string;
    }>`delete from covers where doctor_id = ${doctorId} returning cover_id`;
    this.changes.for(tx, EVERY_TOPIC, ['admin', ...deleted.map(({ coverId }) => coverId)]);
  }
}
