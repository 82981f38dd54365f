import type { Database } from '../platform/database/database.ts';

/** Of those who take new members, the one with the fewest; null leaves the member unassigned. */
export async function leastBusy(db: Database, role: 'doctor' | 'coach'): Promise<string | null> {
  const [staff] = await db.sql<{ id: string }>`
    select id from users
    where role <> 'member' and role = ${role} and takes_new_members and deactivated_at is null
    order by (select count(*) from profiles where doctor_id = users.id or coach_id = users.id), created_at
    limit 1 for share`;
  return staff?.id ?? null;
}
