import { median } from 'd3-array';
import { dayNumber, type PlainDate, plusDays } from '../time/index.ts';
import type { WeighIn } from '../weight/logs.ts';
import { FEWEST_FOR_TREND } from './trend.ts';

export const RATE_DAYS = 28;
const SHORTEST_SPAN_DAYS = 14;

export interface WeeklyRate {
  /** A loss is negative. */
  kgPerWeek: number;
  /** From the first entry used to the last. */
  spanDays: number;
}

/**
 * The rate over the four weeks up to a date, or undefined with too little data. It is the median
 * slope between all pairs of entries (Theil–Sen), so a mistyped weight hardly moves it.
 */
export function weeklyRate(weights: readonly WeighIn[], upTo: PlainDate): WeeklyRate | undefined {
  const from = plusDays(upTo, -RATE_DAYS);
  const points = weights
    .filter(({ date }) => date >= from && date <= upTo)
    .map(({ date, weightKg }) => ({ day: dayNumber(date), weightKg }));
  const spanDays = (points.at(-1)?.day ?? 0) - (points[0]?.day ?? 0);
  if (points.length < FEWEST_FOR_TREND || spanDays < SHORTEST_SPAN_DAYS) return undefined;
  const slopes = points.flatMap((earlier, index) =>
    points
      .slice(index + 1)
      .map(later => (later.weightKg - earlier.weightKg) / (later.day - earlier.day)),
  );
  return { kgPerWeek: (median(slopes) ?? 0) * 7, spanDays };
}
