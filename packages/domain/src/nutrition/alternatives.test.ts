import { expect, it } from 'vitest';
import { FOOD_PREF_NAMES } from '../profile/index.ts';
import { foodSwaps } from './alternatives.ts';
import { usualGrams } from './food.ts';
import { bundledFoods } from './foods/index.ts';

const foods = [...bundledFoods().values()];
const named = name => foods.find(food => food.name === name);
const offered = (food, prefs) =>
  foodSwaps({ food, grams: usualGrams(food) }, prefs).map(swap => swap.food.name);

it('swaps helping for helping, and says what is saved', () => {
  expect(foodSwaps({ food: named('Crisps'), grams: 56 }, [])[0]).toMatchObject({
    food: { name: 'Popcorn, air-popped' },
    grams: 40,
    saving: '144 kcal less, 17 g less fat',
  });
});

it('lists only alternatives that exist and save energy', () => {
  const faulty = foods.filter(food => offered(food, []).length < food.alternativeFoodIds.length);
  expect(faulty.map(({ name }) => name)).toEqual([]);
});

const RULED_OUT = {
  vegetarian: ['Hamburger', 'Turkey burger'],
  vegan: ['Whole milk', 'Semi-skimmed milk'],
  pescatarian: ['Beef mince, cooked', 'Turkey mince, cooked'],
  halal: ['Bacon', 'Back bacon'],
  kosher: ['Meat biryani', 'Chicken biryani'],
  no_beef: ['Big Mac', 'Hamburger'],
  gluten_free: ['Pasta, boiled', 'Wholemeal pasta, boiled'],
  dairy_free: ['Ice cream, vanilla', 'Light ice cream'],
  nut_free: ['Chocolate almonds', 'Almonds'],
};

it.each(Object.entries(FOOD_PREF_NAMES))(
  'holds back what is not %s, however written',
  (pref, asShown) => {
    const [from, to] = RULED_OUT[pref];
    expect(offered(named(from), [])).toContain(to);
    expect(offered(named(from), [pref])).not.toContain(to);
    expect(offered(named(from), [asShown])).not.toContain(to);
  },
);

it('still offers what suits, and ignores a preference that it does not know', () => {
  expect(offered(named('Hamburger'), ['vegetarian', 'no coriander'])).toEqual(['Veggie burger']);
});
