import { Injectable } from '@nestjs/common';
import { EVERY_TOPIC } from '@stepwell/domain';
import { HandoverService } from '../consultations/handover.service.ts';
import { CareAccess } from '../platform/access/careAccess.ts';
import { Database } from '../platform/database/database.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { Sockets } from '../platform/realtime/sockets.ts';

@Injectable()
export class DeletionService {
  constructor(
    private readonly db: Database,
    private readonly bookings: HandoverService,
    private readonly care: CareAccess,
    private readonly changes: Changes,
    private readonly sockets: Sockets,
  ) {}

  erase(memberId: string): Promise<void> {
    return this.db.transaction(async tx => {
      // Waits for the member's writes that are under way.
      await tx.sql`select from member_records where member_id = ${memberId} for update`;
      const teams = await this.care.teamsOf(tx, [memberId]);

      await this.dropMailToStaff(tx, memberId);
      await this.bookings.freeSlotsOf(tx, memberId);
      await tx.sql`delete from sign_in_codes where email = (select email from users where id = ${memberId})`;
      // Foreign keys take everything else with it, and leave each sign-in without an owner.
      await tx.sql`delete from users where id = ${memberId}`;

      const careTeam = teams.flatMap(({ doctorIds, coachIds }) => [...doctorIds, ...coachIds]);
      this.changes.for(tx, EVERY_TOPIC, [...careTeam, 'support', 'admin']);
      tx.afterCommit(() => this.sockets.close(memberId));
    });
  }

  /** Such a notice names what it is about only in its key. */
  private async dropMailToStaff(tx: Database, memberId: string): Promise<void> {
    await tx.sql`
      delete from notices using (
        select id from flags where member_id = ${memberId}
        union all select id from threads where member_id = ${memberId}
        union all select id from consultations where member_id = ${memberId}
        union all select id from call_backs where member_id = ${memberId}
      ) as about
      where strpos(key, about.id::text) > 0`;
  }
}
