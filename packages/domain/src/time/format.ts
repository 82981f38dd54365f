import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween, type PlainDate } from './calendar.ts';
import type { Instant } from './instant.ts';
import { type Moment, wallClock } from './zone.ts';

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `pattern` is a date-fns pattern. */
export function formatDate(date: PlainDate, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** "25 Mar", with the year once the date is far enough off to be mistaken. */
export function shortDate(date: PlainDate, today: PlainDate): string {
  return formatDate(date, Math.abs(daysBetween(date, today)) < 300 ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday" or "Thu 25 Mar". */
export function dayName(date: PlainDate, today: PlainDate): string {
  return (
    NEARBY_DAYS[daysBetween(today, date)] ?? `${formatDate(date, 'EEE')} ${shortDate(date, today)}`
  );
}

/** "Today, 19:00" or "Thu 25 Mar, 19:00". */
export function dayAndTime(
  instant: Instant,
  { today, timeZone }: Pick<Moment, 'today' | 'timeZone'>,
): string {
  const { date, time } = wallClock(instant, timeZone);
  return `${dayName(date, today)}, ${time}`;
}
