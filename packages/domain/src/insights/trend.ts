import { bisector, least, median } from 'd3-array';
import { dayNumber, type PlainDate, plusDays } from '../time/index.ts';
import type { WeighIn } from '../weight/logs.ts';

// Every list of weights here runs oldest first.

export const FEWEST_FOR_TREND = 3;

const SPREAD_DAYS = 6;
const REACH_DAYS = 3 * SPREAD_DAYS;
/** A neighbour this far from the local median counts half. */
const NOISE_KG = 1.5;
/** Holds the slope back where there are too few entries to know it. */
const SLOPE_DAMPING = 1;
const NEAR_DAYS = 7;

const dateBisector = bisector(({ date }: WeighIn) => date);

interface Point {
  date: PlainDate;
  day: number;
  kg: number;
}

// A straight line through the neighbours, not their average, which would lag behind a steady loss.
function fittedAt(day: number, neighbours: Point[], typicalKg: number): number {
  let [total, sumX, sumY, sumXX, sumXY] = [0, 0, 0, 0, 0];
  for (const point of neighbours) {
    const x = point.day - day;
    const weight =
      Math.exp(-0.5 * (x / SPREAD_DAYS) ** 2) / (1 + ((point.kg - typicalKg) / NOISE_KG) ** 2);
    total += weight;
    sumX += weight * x;
    sumY += weight * point.kg;
    sumXX += weight * x * x;
    sumXY += weight * x * point.kg;
  }
  const [meanX, meanY] = [sumX / total, sumY / total];
  const slope = (sumXY / total - meanX * meanY) / (sumXX / total - meanX ** 2 + SLOPE_DAMPING);
  return meanY - slope * meanX;
}

function toPoints(weights: readonly WeighIn[]): Point[] {
  return weights.map(({ date, weightKg }) => ({ date, day: dayNumber(date), kg: weightKg }));
}

function smoothPoint({ date, day, kg }: Point, index: number, points: Point[]): WeighIn {
  const within = (entries: number): Point[] =>
    points
      .slice(Math.max(0, index - entries), index + entries + 1)
      .filter(point => Math.abs(point.day - day) <= REACH_DAYS);
  return {
    date,
    weightKg: fittedAt(day, within(REACH_DAYS), median(within(2), point => point.kg) ?? kg),
  };
}

/** The smoothed weight on each day that has an entry. Entries across a long gap do not pull on each other. */
export function weightTrend(weights: readonly WeighIn[]): WeighIn[] {
  return toPoints(weights).map(smoothPoint);
}

/** The trend at the entry nearest to a date, if there is one within a week of it. */
function trendNear(weights: readonly WeighIn[], date: PlainDate): WeighIn | undefined {
  const points = toPoints(
    weights.slice(
      dateBisector.left(weights, plusDays(date, -NEAR_DAYS - REACH_DAYS)),
      dateBisector.right(weights, plusDays(date, NEAR_DAYS + REACH_DAYS)),
    ),
  );
  const day = dayNumber(date);
  const nearest = least(points, point => Math.abs(point.day - day));
  return nearest && Math.abs(nearest.day - day) <= NEAR_DAYS
    ? smoothPoint(nearest, points.indexOf(nearest), points)
    : undefined;
}

/** The trend's change between two dates, or undefined without an entry near each. */
export function weightChangeKg(
  weights: readonly WeighIn[],
  from: PlainDate,
  to: PlainDate,
): number | undefined {
  const [first, last] = [trendNear(weights, from), trendNear(weights, to)];
  return first && last && first.date < last.date ? last.weightKg - first.weightKg : undefined;
}
