import { type LogRecord, Problem } from '@stepwell/domain';
import type { Database } from '../platform/database/database.ts';

/** A dose can only answer one of the member's own prescriptions. */
export async function vetDoses(
  db: Database,
  memberId: string,
): Promise<(dose: LogRecord) => LogRecord> {
  const versions = await db.sql<{
    id: string;
  }>`select id from prescriptions where member_id = ${memberId}`;
  return dose => {
    if (versions.some(({ id }) => id === dose.prescriptionId)) return dose;
    throw Problem.invalid({ prescriptionId: 'This dose belongs to none of your prescriptions.' });
  };
}
