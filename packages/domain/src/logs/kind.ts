import type { z } from 'zod';
import type { FieldErrors } from '../api/index.ts';
import { type Instant, MINUTE_MS, type Moment, msBetween, type PlainDate } from '../time/index.ts';

/** All that the sync engine and the server know about one type of log. */
export interface LogKind<Schema extends z.ZodObject = z.ZodObject> {
  /** What a person calls one, as in "Weight". */
  name: string;
  fields: Schema;
  /** The date or instant that places a record in time. Settings and the like have none. */
  when?(log: z.output<Schema>): PlainDate | Instant;
  /** Rules that need the record's id or the present. */
  check?(log: z.output<Schema> & { id: string }, moment: Moment): FieldErrors | undefined;
}

export function logKind<Schema extends z.ZodObject>(kind: LogKind<Schema>): LogKind<Schema> {
  return kind;
}

// "Now" on a phone whose clock runs a little fast is not the future.
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

/** Refuses a date or time that lies ahead, as in `futureError({ date }, moment)`. */
export function futureError(
  fields: Record<string, PlainDate | Instant>,
  { now, today }: Moment,
): FieldErrors | undefined {
  const [field] =
    Object.entries(fields).find(([, when]) =>
      when.includes('T') ? msBetween(now, when) > CLOCK_SLACK_MS : when > today,
    ) ?? [];
  return field ? { [field]: 'This cannot be in the future.' } : undefined;
}
