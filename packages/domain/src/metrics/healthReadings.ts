import type { LogFields } from '../logs/index.ts';
import { dateIn, HOUR_MS, type Moment, type PlainDate } from '../time/index.ts';
import { sleepLog } from './logs.ts';
import { joinSpans, minutesCovered, type TimeSpan } from './spans.ts';

const LONGEST_WAKING_IN_A_NIGHT_MS = 2 * HOUR_MS;

type Night = LogFields<'sleep'> & { id: string };

/** Each day's longest sleep from `from` on, out of a health store's overlapping stretches. */
export function nightsSlept(asleep: TimeSpan[], from: PlainDate, moment: Moment): Night[] {
  const nights = new Map<PlainDate, Night>();
  for (const span of joinSpans(asleep, LONGEST_WAKING_IN_A_NIGHT_MS)) {
    const date = dateIn(span.end, moment.timeZone);
    const minutes = minutesCovered(
      asleep.filter(({ start, end }) => start >= span.start && end <= span.end),
    );
    const night: Night = { ...span, id: `sleep:${date}`, minutes, source: 'health_store' };
    const isLongest = minutes > (nights.get(date)?.minutes ?? 0);
    if (date >= from && isLongest && !sleepLog.check?.(night, moment)) nights.set(date, night);
  }
  return [...nights.values()];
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
