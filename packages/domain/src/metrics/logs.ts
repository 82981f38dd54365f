import { z } from 'zod';
import { numberFrom, optional, requiredText } from '../api/index.ts';
import { futureError, logKind } from '../logs/kind.ts';
import { HOUR_MS, Instant, msBetween, PlainDate } from '../time/index.ts';
import { GIRTH_MEASURE, storedAmount, WATER_MEASURE } from './measures.ts';
import { minutesCovered } from './spans.ts';

export const MOST_DAILY_STEPS = 200_000;
const LONGEST_SLEEP_HOURS = 16;

export const GIRTH_NAMES = {
  waistCm: 'Waist',
  hipCm: 'Hip',
  chestCm: 'Chest',
  armCm: 'Arm',
  thighCm: 'Thigh',
};
export type Girth = keyof typeof GIRTH_NAMES;
export const GIRTHS = Object.keys(GIRTH_NAMES) as Girth[];

/** The activities that the app offers. The API takes others too, and shows them as written. */
export const ACTIVITY_NAMES = {
  walking: 'Walking',
  running: 'Running',
  cycling: 'Cycling',
  swimming: 'Swimming',
  strength: 'Strength',
  yoga: 'Yoga',
  other: 'Other',
};

export function activityName(type: string): string {
  return Object.entries(ACTIVITY_NAMES).find(([known]) => known === type)?.[1] ?? type;
}

export const StepCount = numberFrom(0, MOST_DAILY_STEPS, 'a count', 'steps').int(
  'Enter whole steps.',
);

const Source = z.enum(['manual', 'health_store'], 'Use manual or health_store.').default('manual');
const GirthCm = optional(storedAmount(GIRTH_MEASURE.metric));

export const measurementLog = logKind({
  name: 'Measurements',
  fields: z.object({
    date: PlainDate,
    waistCm: GirthCm,
    hipCm: GirthCm,
    chestCm: GirthCm,
    armCm: GirthCm,
    thighCm: GirthCm,
  }),
  when: ({ date }) => date,
  check: (log, moment) =>
    GIRTHS.some(girth => log[girth])
      ? futureError({ date: log.date }, moment)
      : { waistCm: 'Enter at least one measurement.' },
});

export const waterLog = logKind({
  name: 'Water',
  fields: z.object({ date: PlainDate, ml: storedAmount(WATER_MEASURE.metric) }),
  when: ({ date }) => date,
  check: ({ date }, moment) => futureError({ date }, moment),
});

export const sleepLog = logKind({
  name: 'Sleep',
  fields: z
    .object({
      start: Instant,
      end: Instant,
      /** The time asleep. Left out, it is all of the time from start to end. */
      minutes: z.number().min(0, 'Minutes cannot be negative.').default(0),
      source: Source,
    })
    .overwrite(sleep => {
      const whole = minutesCovered([sleep]);
      return { ...sleep, minutes: Math.min(Math.round(sleep.minutes) || whole, whole) };
    }),
  when: ({ end }) => end,
  check({ start, end }, moment) {
    if (end <= start) return { end: 'Waking up must come after falling asleep.' };
    if (msBetween(start, end) > LONGEST_SLEEP_HOURS * HOUR_MS)
      return { end: `A sleep can last at most ${LONGEST_SLEEP_HOURS} hours.` };
    return futureError({ end }, moment);
  },
});

export const activityLog = logKind({
  name: 'Activity',
  fields: z.object({
    date: PlainDate,
    /** Called `type` on the routes for one type of log. In sync, `type` is the log's own. */
    activityType: requiredText(40, 'Choose an activity.').default('other'),
    minutes: numberFrom(0, 1440, 'a time', 'minutes').default(0),
    steps: optional(StepCount),
    source: Source,
  }),
  when: ({ date }) => date,
  check: ({ date, minutes, steps }, moment) =>
    minutes === 0 && steps === null
      ? { minutes: 'Enter how long you were active.' }
      : futureError({ date }, moment),
});

/** A whole day's count. Its id is made of its date, so counting again replaces it. */
export function dailyStepsLog(
  date: PlainDate,
  steps: number,
  source: z.output<typeof Source>,
): z.output<typeof activityLog.fields> & { id: string } {
  return { id: `steps:${date}`, date, activityType: 'steps', minutes: 0, steps, source };
}
