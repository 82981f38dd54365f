import { z } from 'zod';
import { parseOrRefuse, Problem } from '../api/index.ts';
import { dateIn, Instant, type Moment, type PlainDate, plusMs } from '../time/index.ts';
import { kindOf, LogType } from './registry.ts';

export const LogId = z
  .string()
  .regex(/^\w[\w.:-]{0,79}$/, 'An id is up to 80 letters, digits, dots, colons and dashes.');

/** A record of any type as it travels: its own fields, or a tombstone with none. */
export const LogRecord = z.looseObject({
  type: LogType,
  id: LogId,
  editedAt: Instant,
  deleted: z.boolean().default(false),
});
export type LogRecord = z.infer<typeof LogRecord>;

/** The member's day that a record belongs to. Tombstones and undated types have none. */
export function dateOfLog(record: LogRecord, timeZone: string): PlainDate | undefined {
  const when = record.deleted ? undefined : kindOf(record.type).when?.(record);
  return when?.includes('T') ? dateIn(when, timeZone) : when;
}

/** A tombstone travels without its type's fields. */
export function trimmedIfDeleted(record: LogRecord): LogRecord {
  const { type, id, editedAt, deleted } = record;
  return deleted ? { type, id, editedAt, deleted } : record;
}

/** Holds a change to its type's rules, on the phone and again on the server. */
export function checkChange(change: LogRecord, moment: Moment): LogRecord {
  const { type, id, editedAt, deleted } = change;
  if (deleted) return trimmedIfDeleted(change);
  const kind = kindOf(type);
  const record = { type, id, editedAt, deleted, ...parseOrRefuse(kind.fields, change) };
  const errors = kind.check?.(record, moment);
  if (errors) throw Problem.invalid(errors);
  return record;
}

/** An edit is stamped later than the version that it was made on, even on a slow clock. */
export function stampAfter(previous: Instant | undefined, now: Instant): Instant {
  return previous && previous >= now ? plusMs(previous, 1) : now;
}
