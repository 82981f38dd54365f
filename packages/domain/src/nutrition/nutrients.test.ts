import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bundledFoods } from './foods/index.ts';
import { mealLog, TypedMealGrams } from './logs.ts';
import { foodAsEaten, kcalBalanceText, mealTotals, mealValues, nutrientsIn } from './nutrients.ts';

const food = { id: 'stew', name: 'Stew', kcalPer100g: 200, proteinG: 10.1, carbsG: 20, fatG: 8 };

it('takes each nutrient as its value per 100 g times grams over 100', () => {
  expect(nutrientsIn({ food, grams: 150 })).toEqual({
    kcal: 300,
    protein: 15.15,
    carbs: 30,
    fat: 12,
  });
});

it('adds up a day, and an empty day to nothing', () => {
  const meals = [150, 62.5].map(grams => mealValues({ food, grams }));
  expect(mealTotals(meals)).toEqual({ kcal: 425, protein: 21.4625, carbs: 42.5, fat: 17 });
  expect(mealTotals([])).toEqual({ kcal: 0, protein: 0, carbs: 0, fat: 0 });
});

it('rescales a saved meal to what logging the new amount would have given', () => {
  const amount = fc.integer({ min: 10, max: 20_000 }).map(tenths => tenths / 10);
  const anyFood = fc.constantFrom(...bundledFoods().values());
  fc.assert(
    fc.property(anyFood, amount, amount, (food, first, grams) => {
      const when = { date: '2027-01-07', slot: 'lunch' };
      const saved = mealLog.fields.parse({ ...when, ...mealValues({ food, grams: first }) });
      expect(mealValues({ food: foodAsEaten(saved), grams })).toEqual(mealValues({ food, grams }));
    }),
    { seed: 7, numRuns: 500 },
  );
});

it.each([
  ['62,5', 62.5],
  [' 62.5 ', 62.5],
  ['1', 1],
  ['2,000', 2000],
  ['0.9', undefined],
  ['2001', undefined],
  ['a lot', undefined],
])('reads a portion typed as "%s" as %s', (typed, grams) => {
  expect(TypedMealGrams.safeParse(typed).data).toBe(grams);
});

it.each([
  [1750, true, '150 kcal left'],
  [1750, false, '150 kcal under target'],
  [1900.4, true, 'On target'],
  [3000, true, '1,100 kcal over target'],
])('sets %s kcal against a target of 1,900', (kcal, isToday, text) => {
  expect(kcalBalanceText(kcal, 1900, isToday)).toBe(text);
});
