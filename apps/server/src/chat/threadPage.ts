import { CHAT_LIMITS, type List, type Thread } from '@stepwell/domain';
import type { Database } from '../platform/database/database.ts';

/** A condition on `threads`, `profiles` and `staff`, with the values of its parameters. */
export interface ThreadScope {
  where: string;
  values: unknown[];
}

const PREVIEW_CHARACTERS = 200;

const THREADS_WITH_STAFF = `
  threads
  join profiles on profiles.member_id = threads.member_id
  -- The condition on the role selects the partial index, in place of a scan of all users.
  left join users staff on staff.role <> 'member' and staff.deactivated_at is null and staff.id =
    case threads.kind when 'doctor' then doctor_id when 'coach' then coach_id else agent_id end`;

/** Those that wait come first, the longest at the top, and then the most recent. */
export async function threadPage(
  db: Database,
  { where, values }: ThreadScope,
  unread: 'member_unread' | 'staff_unread',
  cursor = '0',
): Promise<List<Thread>> {
  const { page } = CHAT_LIMITS;
  // Staff see the question that waits, even if a diary comment or an event came after it.
  const previewCondition =
    unread === 'staff_unread' ? `waiting_since is null or sender_role = 'member'` : 'true';
  const rows = await db.query<Thread>(
    `select listed.*,
       (select display_name from users where id = member_id) as member_name,
       (select json_build_object(
          'seq', last_seq, 'senderId', sender_id, 'kind', kind, 'text', left(text, ${PREVIEW_CHARACTERS}))
        from messages where thread_id = listed.id and (${previewCondition}) order by seq desc limit 1) as last_message
     from (
       select threads.id, kind, threads.member_id, last_seq, last_message_at, waiting_since, in_queue,
         ${unread} as unread, staff.id as staff_id, staff.display_name as staff_name,
         staff.qualifications as staff_qualifications
       from ${THREADS_WITH_STAFF} where ${where}
       order by waiting_since, last_message_at desc nulls last, threads.id
       limit ${page + 1} offset $${values.length + 1}) listed`,
    [...values, cursor],
  );
  return {
    items: rows.slice(0, page),
    next: rows.length > page ? String(Number(cursor) + page) : null,
  };
}

export interface StaffTally {
  /** Null for threads that nobody has been given. */
  staffId: string | null;
  total: number;
  waiting: number;
}

export function tallyByStaff(db: Database, { where, values }: ThreadScope): Promise<StaffTally[]> {
  return db.query(
    `select staff.id as staff_id, count(*) as total, count(waiting_since) as waiting
     from ${THREADS_WITH_STAFF} where ${where} group by staff.id`,
    values,
  );
}

export async function tally(
  db: Database,
  scope: ThreadScope,
): Promise<Omit<StaffTally, 'staffId'>> {
  return (await tallyByStaff(db, scope)).reduce(
    (sum, { total, waiting }) => ({ total: sum.total + total, waiting: sum.waiting + waiting }),
    { total: 0, waiting: 0 },
  );
}
