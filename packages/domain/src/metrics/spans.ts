import {
  type ClockTime,
  type Instant,
  instantAt,
  MINUTE_MS,
  msBetween,
  type PlainDate,
  plusDays,
} from '../time/index.ts';

export interface TimeSpan {
  start: Instant;
  end: Instant;
}

/** Joins the spans that overlap or lie within `gapMs` of each other. Earliest first. */
export function joinSpans(spans: TimeSpan[], gapMs = 0): TimeSpan[] {
  const joined: TimeSpan[] = [];
  for (const { start, end } of [...spans].sort((a, b) => msBetween(b.start, a.start))) {
    const last = joined.at(-1);
    if (!last || msBetween(last.end, start) > gapMs) joined.push({ start, end });
    else if (end > last.end) last.end = end;
  }
  return joined;
}

/** Time that two spans share counts once. */
export function minutesCovered(spans: TimeSpan[]): number {
  const ms = joinSpans(spans).reduce((total, { start, end }) => total + msBetween(start, end), 0);
  return Math.round(ms / MINUTE_MS);
}

/** What is left of a span once the breaks inside it are cut out. */
export function spanWithout(whole: TimeSpan, breaks: TimeSpan[]): TimeSpan[] {
  const cuts = joinSpans(breaks);
  return [whole.start, ...cuts.map(({ end }) => end)]
    .map((start, index) => ({ start, end: cuts[index]?.start ?? whole.end }))
    .filter(({ start, end }) => start < end);
}

/** The sleep that ended on `date`. A bedtime later on the clock than waking was the evening before. */
export function sleepEndingOn(
  date: PlainDate,
  { start, end }: Record<keyof TimeSpan, ClockTime>,
  timeZone: string,
): TimeSpan {
  return {
    start: instantAt(start > end ? plusDays(date, -1) : date, start, timeZone),
    end: instantAt(date, end, timeZone),
  };
}

/** "7 h 30 min" */
export function sleepText(minutes: number): string {
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
