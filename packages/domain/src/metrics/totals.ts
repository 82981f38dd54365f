import type { LogFields } from '../logs/index.ts';
import { dateIn, datesIn, lastDays, type Moment, type PlainDate } from '../time/index.ts';
import { minutesCovered } from './spans.ts';

export type MetricType = 'measurement' | 'water' | 'sleep' | 'activity';
type Activity = LogFields<'activity'>;

export interface MetricDay {
  date: PlainDate;
  total: number;
}

const isManual = ({ source }: Pick<Activity, 'source'>): boolean => source === 'manual';

export function totalWaterMl(drinks: LogFields<'water'>[]): number {
  return drinks.reduce((total, { ml }) => total + ml, 0);
}

export function totalActiveMinutes(activities: Activity[]): number {
  return activities.reduce((total, { minutes }) => total + minutes, 0);
}

/** One source counts for a day: the member's own entries or the health store, whichever says more. */
export function stepsOfDay(activities: Activity[]): number {
  const manual = activities.filter(isManual).reduce((total, { steps }) => total + (steps ?? 0), 0);
  return Math.max(manual, ...activities.map(({ steps }) => steps ?? 0));
}

/** The minutes slept by those sleeps that ended on one day. One source counts, as for steps. */
export function sleepOfDay(sleeps: LogFields<'sleep'>[]): number {
  const manual = sleeps.filter(isManual);
  const asleep = manual.reduce((total, { minutes }) => total + minutes, 0);
  return Math.max(
    Math.min(asleep, minutesCovered(manual)),
    ...sleeps.map(({ minutes }) => minutes),
  );
}

/** A sleep belongs to the day of waking. */
export function dayOfMetric(log: LogFields<MetricType>, timeZone: string): PlainDate {
  return 'date' in log ? log.date : dateIn(log.end, timeZone);
}

/** The last seven days, oldest first. */
export function metricWeek<L extends LogFields<MetricType>>(
  logs: L[],
  totalOf: (logs: L[]) => number,
  { today, timeZone }: Pick<Moment, 'today' | 'timeZone'>,
): MetricDay[] {
  const days = logs.map(log => dayOfMetric(log, timeZone));
  return datesIn(lastDays(7, today)).map(date => ({
    date,
    total: totalOf(logs.filter((_, index) => days[index] === date)),
  }));
}
