import { CaseloadGroup, caseloadGroupOf, type Profile, type StoredFlag } from '@stepwell/domain';
import type { Database } from '../platform/database/database.ts';

/** Every sort key of a group starts with this digit. */
export function rankOf(group: CaseloadGroup): string {
  return String(CaseloadGroup.options.indexOf(group));
}

/** Without case, accents or punctuation, so that "zoe obrien" finds Zoë O’Brien. */
export function plainName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '');
}

/** Places a member on their doctor's and coach's lists. Resolves to whether either has changed. */
export async function placeOnLists(
  tx: Database,
  { userId, displayName }: Profile,
  open: StoredFlag[],
): Promise<boolean> {
  const name = plainName(displayName);
  const entries = ['doctor', 'coach'].map(reader => {
    const flags = open.filter(flag => flag.reader === reader);
    return {
      reader,
      key: [rankOf(caseloadGroupOf(flags)), flags[0]?.raisedAt, name, userId].join(' '),
      flags: flags.map(({ kind, urgency, text }) => ({ kind, urgency, text })),
    };
  });
  const changed = await tx.sql`
    update caseload_entries entry set sort_key = key, search_name = ${name}, flags = placed.flags
    from jsonb_to_recordset(${JSON.stringify(entries)}) as placed (reader text, key text, flags jsonb)
    where member_id = ${userId} and entry.reader = placed.reader
      and (sort_key, entry.flags) <> (key, placed.flags)
    returning entry.reader`;
  return changed.length > 0;
}
