import { max, mean, min, rollups, sum } from 'd3-array';
import { z } from 'zod';
import type { LogFields } from '../logs/index.ts';
import { stepsOfDay, totalWaterMl } from '../metrics/totals.ts';
import { roundTo } from '../numbers/index.ts';
import { type DateRange, PlainDate, plusDays } from '../time/index.ts';
import { type Dose, doseTally } from '../treatment/index.ts';
import type { WeighIn } from '../weight/index.ts';

const LONGEST_PERIOD_DAYS = 365;

/** How a stretch of days went. A figure is null where nothing was logged. */
export const PeriodFigures = z.object({
  from: PlainDate,
  to: PlainDate,
  weightKg: z.number().nullable(),
  /** From the period's first weight to its last. */
  changeKg: z.number().nullable(),
  dosesTaken: z.int(),
  dosesDue: z.int(),
  dailyKcal: z.number().nullable(),
  dailyProteinG: z.number().nullable(),
  dailyWaterMl: z.number().nullable(),
  dailySteps: z.number().nullable(),
});
export type PeriodFigures = z.infer<typeof PeriodFigures>;

/** The logs of the period, oldest first, and all doses. */
interface PeriodLogs {
  weights: WeighIn[];
  doses: Dose[];
  meals: LogFields<'meal'>[];
  drinks: LogFields<'water'>[];
  activities: LogFields<'activity'>[];
}

/** Ends today, and reaches back no further than joining or a year. */
export function reviewPeriod(from: PlainDate, joinedOn: PlainDate, today: PlainDate): DateRange {
  const start = max([from, joinedOn, plusDays(today, -LONGEST_PERIOD_DAYS)]) as PlainDate;
  return { from: min([start, today]) as PlainDate, to: today };
}

export function periodFigures(
  { from, to }: DateRange,
  { weights, doses, meals, drinks, activities }: PeriodLogs,
): PeriodFigures {
  // A day with no log is unknown, not zero, and the last day counts only if it is all there is.
  const daily = <T extends { date: PlainDate }>(
    logs: T[],
    total: (day: T[]) => number,
  ): number | null => {
    const days = rollups(logs, total, ({ date }) => date).filter(([, amount]) => amount > 0);
    const finished = days.filter(([date]) => date < to);
    const average = mean(finished.length > 0 ? finished : days, ([, amount]) => amount);
    return average === undefined ? null : Math.round(average);
  };
  const [first, last] = [weights[0], weights.at(-1)];
  const { taken, outOf } = doseTally(doses.filter(({ dueDate }) => dueDate >= from));
  return {
    from,
    to,
    weightKg: last?.weightKg ?? null,
    changeKg: first && last && first !== last ? roundTo(last.weightKg - first.weightKg, 3) : null,
    dosesTaken: taken,
    dosesDue: outOf,
    dailyKcal: daily(meals, day => sum(day, ({ kcal }) => kcal)),
    dailyProteinG: daily(meals, day => sum(day, ({ protein }) => protein)),
    dailyWaterMl: daily(drinks, totalWaterMl),
    dailySteps: daily(activities, stepsOfDay),
  };
}
