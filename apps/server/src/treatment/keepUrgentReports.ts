import { isUrgentSymptom, type Log, type LogRecord } from '@stepwell/domain';
import type { Database } from '../platform/database/database.ts';

/** Copies each urgent report as it arrives, so that deleting it cannot stop its flag. */
export async function keepUrgentReports(
  db: Database,
  memberId: string,
  records: LogRecord[],
): Promise<(report: LogRecord) => LogRecord> {
  const urgent = (records as (LogRecord & Log<'symptom'>)[]).filter(isUrgentSymptom);
  if (urgent.length > 0) {
    await db.sql`
      insert into urgent_reports (member_id, id, date, symptom, severity)
      select ${memberId}, id, date, symptom, severity
      from json_to_recordset(${JSON.stringify(urgent)}) as report (id text, date date, symptom text, severity text)
      on conflict do nothing`;
    // The sweep takes the longest wait first, so this puts the member ahead of any backlog.
    await db.sql`update member_records set assess_at = 'epoch' where member_id = ${memberId}`;
  }
  return report => report;
}
