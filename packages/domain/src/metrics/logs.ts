import { z } from 'zod';
import { numberFrom, optional } from '../api/index.ts';
import { futureError, logKind } from '../logs/kind.ts';
import { Instant, PlainDate } from '../time/index.ts';

export const measurementLog = logKind({
  name: 'Measurements',
  fields: z.object({ date: PlainDate, waistCm: optional(numberFrom(10, 300, 'a length', 'cm')) }),
  when: ({ date }) => date,
  check: ({ date }, moment) => futureError({ date }, moment),
});

export const waterLog = logKind({
  name: 'Water',
  fields: z.object({ date: PlainDate, ml: numberFrom(50, 5000, 'an amount', 'ml') }),
  when: ({ date }) => date,
  check: ({ date }, moment) => futureError({ date }, moment),
});

export const sleepLog = logKind({
  name: 'Sleep',
  fields: z.object({ start: Instant, end: Instant }),
  when: ({ end }) => end,
  check: ({ end }, moment) => futureError({ end }, moment),
});

export const activityLog = logKind({
  name: 'Activity',
  fields: z.object({ date: PlainDate, minutes: numberFrom(0, 1440, 'a time', 'minutes') }),
  when: ({ date }) => date,
  check: ({ date }, moment) => futureError({ date }, moment),
});
