import { median, sort } from 'd3-array';
import { daysBetween } from '../time/index.ts';
import type { WeighIn } from '../weight/logs.ts';
import { FEWEST_FOR_TREND } from './trend.ts';

// Enough that a few wrong entries in a row do not become the norm.
const NEIGHBOURS = 9;
const USUAL_SWING = 0.025;
const SWING_WITHOUT_TREND = 0.1;
const DRIFT_PER_DAY = 0.0015;

/** If an entry is far from those around it, the weight that they would suggest. */
export function expectedInsteadOf(entry: WeighIn, weights: readonly WeighIn[]): number | undefined {
  const distance = ({ date }: WeighIn): number => Math.abs(daysBetween(date, entry.date));
  const neighbours = sort(
    weights.filter(({ date }) => date !== entry.date),
    distance,
  ).slice(0, NEIGHBOURS);
  const expectedKg = median(neighbours, ({ weightKg }) => weightKg);
  if (expectedKg === undefined) return undefined;
  const swing = neighbours.length < FEWEST_FOR_TREND ? SWING_WITHOUT_TREND : USUAL_SWING;
  const allowedKg = expectedKg * (swing + DRIFT_PER_DAY * (median(neighbours, distance) ?? 0));
  return Math.abs(entry.weightKg - expectedKg) > allowedKg ? expectedKg : undefined;
}
