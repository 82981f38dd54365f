import { Injectable } from '@nestjs/common';
import {
  type adminRoutes,
  type Cover,
  type Reply,
  type StaffStatus,
  wholeList,
  type Workload,
} from '@stepwell/domain';
import { IsNull } from 'typeorm';
import { FlagsService } from '../caseload/flags.service.ts';
import { ThreadsService } from '../chat/threads.service.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { ProfileEntity } from '../profile/profile.entity.ts';

type StaffRow = Omit<
  StaffStatus,
  'urgentFlagCount' | 'unopenedFlagCount' | 'overdueReplyCount' | 'cover'
>;

/** Counts for the administrator. They carry no health data. */
@Injectable()
export class WorkloadService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly flags: FlagsService,
    private readonly threads: ThreadsService,
  ) {}

  async listStaff(): Promise<Reply<typeof adminRoutes.listStaff>> {
    const staff = await this.db.sql<StaffRow>`
      select id, role, email, display_name, qualifications, takes_new_members,
        deactivated_at is null as is_active,
        (select count(*) from profiles where doctor_id = users.id or coach_id = users.id) as member_count
      from users where role <> 'member' order by display_name`;
    const covers = await this.db.sql<Cover & { doctorId: string }>`
      select doctor_id, cover_id, starts_at, ends_at from covers where ends_at > ${this.clock.now()}`;
    const unassignedCount = await this.db.manager.countBy(ProfileEntity, [
      { assignedDoctorId: IsNull() },
      { assignedCoachId: IsNull() },
    ]);
    const urgentFlags = await this.flags.urgentCountsByDoctor();
    const overdueReplies = await this.threads.overdueByStaff();

    const getAlertCounts = (id: string | null): Omit<Workload, 'memberCount'> => {
      const flags = urgentFlags.find(({ doctorId }) => doctorId === id);
      return {
        urgentFlagCount: flags?.open ?? 0,
        unopenedFlagCount: flags?.unopened ?? 0,
        overdueReplyCount: overdueReplies.find(({ staffId }) => staffId === id)?.count ?? 0,
      };
    };
    const items = staff.map(account => ({
      ...account,
      ...getAlertCounts(account.id),
      cover: covers.find(({ doctorId }) => doctorId === account.id) ?? null,
    }));
    return {
      ...wholeList(items),
      unassigned: { memberCount: unassignedCount, ...getAlertCounts(null) },
    };
  }
}
