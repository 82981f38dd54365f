import { z } from 'zod';
import { optional, text } from '../api/index.ts';
import { futureError, logKind } from '../logs/kind.ts';
import { WeightKg } from '../profile/index.ts';
import { PlainDate } from '../time/index.ts';

export const WeightNote = text(500);

export interface WeighIn {
  date: PlainDate;
  weightKg: number;
}

export const weightLog = logKind({
  name: 'Weight',
  fields: z.object({ date: PlainDate, weightKg: WeightKg, note: optional(WeightNote) }),
  when: ({ date }) => date,
  // With the date as the id, two phones cannot make two entries for one day.
  check: ({ id, date }, moment) =>
    id === date ? futureError({ date }, moment) : { date: 'A weight’s id must be its date.' },
});
