import { expect, it } from 'vitest';
import { Food } from '../food.ts';
import { foodLog, MealGrams } from '../logs.ts';
import { bundledFood, bundledFoods } from './index.ts';

const foods = [...bundledFoods().values()];

it('holds at least 800 foods, each under a name of its own', () => {
  expect(foods.length).toBeGreaterThanOrEqual(800);
  expect(new Set(foods.map(({ name }) => name)).size).toBe(foods.length);
});

it('reads a line’s columns', () => {
  expect(bundledFood('usda-11111000')).toMatchObject({
    name: 'Whole milk',
    otherNames: expect.arrayContaining(['doodh']),
    portion: { name: 'glass', grams: 244 },
    kcalPer100g: 61,
    proteinG: 3.27,
    carbsG: 4.63,
    fatG: 3.2,
    contains: ['dairy'],
    alternativeFoodIds: expect.arrayContaining(['usda-11112110']),
  });
});

it('gives every food a USDA code, a portion and figures that a member’s own food could have', () => {
  const isSound = food =>
    /^usda-\d{8}$/.test(food.id) &&
    Food.safeParse(food).success &&
    !foodLog.check(food) &&
    MealGrams.safeParse(food.portion.grams).success;
  expect(foods.filter(food => !isSound(food))).toEqual([]);
});

it('uses only the tags that the food preferences know', () => {
  expect([...new Set(foods.flatMap(({ contains }) => contains))].sort().join(' ')).toBe(
    'alcohol beef dairy egg fish gelatin gluten honey meat nuts pork shellfish',
  );
});
