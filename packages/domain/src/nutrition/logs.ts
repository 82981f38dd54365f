import { z } from 'zod';
import { numberFrom, requiredText, text } from '../api/index.ts';
import { futureError, logKind } from '../logs/kind.ts';
import { PlainDate } from '../time/index.ts';

export const mealLog = logKind({
  name: 'Meal',
  fields: z.object({
    date: PlainDate,
    slot: z.enum(['breakfast', 'lunch', 'dinner', 'snack']),
    foodId: text(80),
    grams: numberFrom(1, 2000, 'a portion', 'g'),
  }),
  when: ({ date }) => date,
  check: ({ date }, moment) => futureError({ date }, moment),
});

export const foodLog = logKind({
  name: 'Food',
  fields: z.object({ name: requiredText(80, 'Name the food.') }),
});
