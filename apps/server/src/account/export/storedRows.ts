import type { ExportedRecords } from '@stepwell/domain';
import type { Database } from '../../platform/database/database.ts';

/** The parts of an export that are plain rows. The export's schema then picks their fields. */
export async function storedRows(
  db: Database,
  memberId: string,
): Promise<Partial<Record<keyof ExportedRecords, unknown>>> {
  const [user] = await db.sql<{ email: string; lastSyncedAt: unknown }>`
    select users.*, last_synced_at from users left join member_records on member_id = id
    where id = ${memberId}`;
  return {
    user,
    urgentReports: await db.sql`
      select * from urgent_reports where member_id = ${memberId} order by date, id, symptom`,
    reportReceipts: await db.sql`
      select * from report_receipts where member_id = ${memberId} order by seen_at, report_id`,
    planChecks: await db.sql`
      select *, member_id as user_id from plan_checks
      where member_id = ${memberId} order by created_at, id`,
    reviews: await db.sql`
      select *, member_id as user_id from progress_reviews
      where member_id = ${memberId} order by created_at, id`,
    threads: await db.sql`
      select id, member_id, kind,
        case kind when 'doctor' then doctor_id when 'coach' then coach_id else agent_id end as staff_id
      from threads left join profiles using (member_id) where member_id = ${memberId} order by kind`,
    messages: await db.sql`
      select * from messages where member_id = ${memberId} order by thread_id, seq`,
    diaryComments: await db.sql`
      select * from diary_comments where member_id = ${memberId} order by created_at, id`,
    callBacks: await db.sql`
      select * from call_backs where member_id = ${memberId} order by created_at, id`,
    challengeEntries: await db.sql`
      select challenge_entries.*, member_id as user_id, title
      from challenge_entries join challenges on id = challenge_id
      where member_id = ${memberId} order by joined_at, id`,
    auditLog: await db.sql`
      select audit_log.*, display_name as actor_name
      from audit_log left join users on users.id = actor_id
      where subject_id = ${memberId} order by audit_log.id`,
    housekeeping: {
      lastSyncedAt: user?.lastSyncedAt,
      signIns: await db.sql`
        select expires_at from sessions where user_id = ${memberId} order by expires_at`,
      codeRequests: await db.sql`
        select created_at, wrong_tries from sign_in_codes where email = ${user?.email} order by id`,
      queuedMail: await db.sql`
        select kind, send_at from notices where recipient_id = ${memberId} order by id`,
    },
  };
}
