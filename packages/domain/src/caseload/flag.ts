import { sort } from 'd3-array';
import { z } from 'zod';
import { Id, numberFrom, requiredText } from '../api/index.ts';
import { Instant } from '../time/index.ts';
import { type FlagReader, FlagUrgency } from './finding.ts';

export const FlagSummary = z.object({ kind: z.string(), urgency: FlagUrgency, text: z.string() });
export type FlagSummary = z.infer<typeof FlagSummary>;

export const Flag = FlagSummary.extend({ id: Id, raisedAt: Instant });
export type Flag = z.infer<typeof Flag>;

/** Each reader has a copy of their own, so that a coach cannot hide a flag from the doctor. */
export interface StoredFlag extends Flag {
  reader: FlagReader;
  evidence: string;
  snoozedUntil: Instant | null;
  resolvedAt: Instant | null;
}

export const FlagResolution = z.object({ note: requiredText(1000, 'Say what was done, or why.') });
export const FlagSnooze = FlagResolution.extend({
  days: numberFrom(1, 30, 'a wait', 'days').int('Enter whole days.'),
});
export type FlagSnooze = z.infer<typeof FlagSnooze>;

/** What someone did about a flag. Members never see it. */
export const FlagNote = z.object({
  id: Id,
  flagText: z.string(),
  note: z.string(),
  /** Null if the flag was resolved. */
  snoozedUntil: Instant.nullable(),
  authorName: z.string(),
  createdAt: Instant,
});
export type FlagNote = z.infer<typeof FlagNote>;

/** Those that are neither resolved nor snoozed: the most pressing first, then the longest waiting. */
export function openFlags<F extends StoredFlag>(flags: readonly F[], now: Instant): F[] {
  return sort(
    flags.filter(({ resolvedAt, snoozedUntil }) => !resolvedAt && (snoozedUntil ?? now) <= now),
    ({ urgency, raisedAt, text }) => `${FlagUrgency.options.indexOf(urgency)} ${raisedAt} ${text}`,
  );
}
