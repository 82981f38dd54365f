import { z } from 'zod';
import { numberFrom, optional } from '../api/index.ts';
import { futureError, logKind } from '../logs/kind.ts';
import { typedNumber } from '../numbers/index.ts';
import { PlainDate } from '../time/index.ts';
import { FoodFields, FoodId, FoodName, MOST_KCAL_PER_100_G } from './food.ts';

export const MealSlot = z.enum(
  ['breakfast', 'lunch', 'dinner', 'snack'],
  'Choose breakfast, lunch, dinner or snack.',
);
export type MealSlot = z.infer<typeof MealSlot>;
export const MEAL_SLOT_NAMES: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

const MOST_GRAMS = 2000;
export const MealGrams = numberFrom(1, MOST_GRAMS, 'a portion', 'g');
export const TypedMealGrams = typedNumber({ thousands: true }).pipe(MealGrams);
const MacroEaten = optional(numberFrom(0, MOST_GRAMS, 'an amount', 'g'));

/** A meal holds its own name and values. The server fills in any that a caller leaves out. */
export const mealLog = logKind({
  name: 'Meal',
  fields: z.object({
    date: PlainDate,
    slot: MealSlot,
    foodId: FoodId,
    grams: MealGrams,
    name: optional(FoodName),
    kcal: optional(numberFrom(0, (MOST_KCAL_PER_100_G * MOST_GRAMS) / 100, 'an amount', 'kcal')),
    protein: MacroEaten,
    carbs: MacroEaten,
    fat: MacroEaten,
  }),
  when: ({ date }) => date,
  check: ({ date }, moment) => futureError({ date }, moment),
});

// Labels round each figure, so their sum can pass 100 g by a little.
const MOST_MACROS_G = 102;

export const foodLog = logKind({
  name: 'Food',
  fields: FoodFields,
  check: ({ proteinG, carbsG, fatG }) =>
    proteinG + carbsG + fatG > MOST_MACROS_G
      ? { fatG: 'Protein, carbs and fat add up to more than 100 g.' }
      : undefined,
});
