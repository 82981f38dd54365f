import { Injectable } from '@nestjs/common';
import { type ReportReceipt, treatmentRoutes } from '@stepwell/domain';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';

/** Which of a member's check-ins and supply problems their doctor has seen. */
@Injectable()
export class ReportReceipts {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly changes: Changes,
  ) {}

  list(memberId: string): Promise<ReportReceipt[]> {
    return this.db
      .sql`select report_id, seen_at from report_receipts where member_id = ${memberId}`;
  }

  async markSeen(memberId: string, reportIds: string[]): Promise<void> {
    await this.db.sql`
      insert into report_receipts (member_id, report_id, seen_at)
      select distinct member_id, id, ${this.clock.now()}::timestamptz
      from (select member_id, id from symptom_logs union all select member_id, id from supply_logs) reports
      where member_id = ${memberId} and id = any(${reportIds})
      on conflict (member_id, report_id) do update set seen_at = excluded.seen_at`;
    this.changes.inRecord(this.db, treatmentRoutes.receipts.topic, memberId);
  }
}
