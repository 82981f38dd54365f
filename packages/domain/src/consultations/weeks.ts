import { type DateRange, formatDate, type PlainDate, plusDays, weekdayOf } from '../time/index.ts';

/** Monday to Sunday. */
export function weekAround(date: PlainDate): DateRange {
  const from = plusDays(date, -((weekdayOf(date) + 6) % 7));
  return { from, to: plusDays(from, 6) };
}

/** "29 March – 2 April", "5 – 9 April" or "5 April". */
export function dateSpanText({ from, to }: DateRange): string {
  const end = formatDate(to, 'd MMMM');
  if (from === to) return end;
  return `${formatDate(from, from.slice(0, 7) === to.slice(0, 7) ? 'd' : 'd MMMM')} – ${end}`;
}
