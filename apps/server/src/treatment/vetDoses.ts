import { answeredDate, type Log, type LogRecord, Problem } from '@stepwell/domain';
import type { Database } from '../platform/database/database.ts';

/** A dose can only answer one of the member's own prescriptions, and takes its amount from it. */
export async function vetDoses(
  db: Database,
  memberId: string,
): Promise<(dose: LogRecord) => LogRecord> {
  const versions = await db.sql<{ id: string; doseMg: number; timeZone: string }>`
    select id, dose_mg, time_zone from prescriptions join profiles using (member_id)
    where member_id = ${memberId}`;
  return dose => {
    const version = versions.find(({ id }) => id === dose.prescriptionId);
    if (!version)
      throw Problem.invalid({ prescriptionId: 'This dose belongs to none of your prescriptions.' });
    const dueDate = answeredDate(dose as LogRecord & Log<'dose'>, version.timeZone);
    return { ...dose, dueDate, doseMg: version.doseMg };
  };
}
