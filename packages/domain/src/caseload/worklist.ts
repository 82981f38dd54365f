import { z } from 'zod';
import { Id } from '../api/index.ts';
import { Instant, PlainDate } from '../time/index.ts';
import { FlagUrgency } from './finding.ts';
import { FlagSummary } from './flag.ts';

/** A member stands in the group of their most pressing flag. */
export const CaseloadGroup = z.enum([...FlagUrgency.options, 'none']);
export type CaseloadGroup = z.infer<typeof CaseloadGroup>;

export const CASELOAD_GROUP_NAMES: Record<CaseloadGroup, string> = {
  urgent: 'Urgent',
  today: 'Act today',
  follow_up: 'Follow up',
  none: 'No flags',
};

export const CaseloadEntry = z.object({
  userId: Id,
  displayName: z.string(),
  lastLogDate: PlainDate.nullable(),
  lastSyncedAt: Instant.nullable(),
  /** The open ones, most pressing first. */
  flags: z.array(FlagSummary),
});
export type CaseloadEntry = z.infer<typeof CaseloadEntry>;

/** Each figure counts members, not flags. */
export const CaseloadCounts = z.object({
  members: z.int(),
  groups: z.partialRecord(CaseloadGroup, z.int()),
  /** Most pressing first. */
  kinds: z.array(z.object({ kind: z.string(), members: z.int() })),
});
export type CaseloadCounts = z.infer<typeof CaseloadCounts>;

export function caseloadGroupOf(flags: readonly FlagSummary[]): CaseloadGroup {
  return flags[0]?.urgency ?? 'none';
}

const ACRONYMS: Record<string, string> = { bmi: 'BMI', glp1: 'GLP-1' };

/** "Missed dose" for `missed_dose`, so that a new rule gets its filter with no list to extend. */
export function flagKindName(kind: string): string {
  const words = kind.split('_').map(word => ACRONYMS[word] ?? word);
  return words.join(' ').replace(/^./, letter => letter.toUpperCase());
}
