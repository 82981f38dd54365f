import type { LogFields } from '../logs/index.ts';
import { dateIn, HOUR_MS, type Moment, type PlainDate } from '../time/index.ts';
import { sleepLog } from './logs.ts';
import { joinSpans, minutesCovered, type TimeSpan } from './spans.ts';

const LONGEST_WAKING_IN_A_NIGHT_MS = 2 * HOUR_MS;

/** The longest sleep that ended on `date`, from a health store's overlapping stretches of sleep. */
export function nightEndingOn(
  date: PlainDate,
  asleep: TimeSpan[],
  moment: Moment,
): (LogFields<'sleep'> & { id: string }) | undefined {
  return joinSpans(asleep, LONGEST_WAKING_IN_A_NIGHT_MS)
    .filter(({ end }) => dateIn(end, moment.timeZone) === date)
    .map(night => ({
      ...night,
      id: `sleep:${date}`,
      minutes: minutesCovered(
        asleep.filter(({ start, end }) => start >= night.start && end <= night.end),
      ),
      source: 'health_store' as const,
    }))
    .filter(night => !sleepLog.check?.(night, moment))
    .sort((a, b) => b.minutes - a.minutes)[0];
}

/**
 * Whether a health store's figure for a day replaces the logged one. A figure that this phone has
 * read before changes nothing, so an edit or a deletion stands. A new one replaces this phone's
 * earlier figure, or any that is lower.
 */
export function readingReplacesLog(figures: {
  read: number;
  readBefore: number | undefined;
  logged: number;
}): boolean {
  const { read, readBefore, logged } = figures;
  return read > 0 && read !== readBefore && (read > logged || logged === readBefore);
}
