import { sum } from 'd3-array';
import { Problem } from '../api/index.ts';
import type { LogFields } from '../logs/index.ts';
import { formatWhole, roundTo } from '../numbers/index.ts';
import type { Food, Helping } from './food.ts';

export const MACROS = ['protein', 'carbs', 'fat'] as const;
type Macro = (typeof MACROS)[number];
export const MACRO_NAMES: Record<Macro, string> = {
  protein: 'Protein',
  carbs: 'Carbs',
  fat: 'Fat',
};

export type Nutrients = Record<'kcal' | Macro, number>;
type Meal = LogFields<'meal'>;

const UNNAMED = 'Unnamed food';

function eachNutrient(amountOf: (nutrient: keyof Nutrients) => number): Nutrients {
  // Fine enough that a meal can be rescaled, and rid of floating-point dust.
  const amounts = (['kcal', ...MACROS] as const).map(key => [key, roundTo(amountOf(key), 6)]);
  return Object.fromEntries(amounts) as Nutrients;
}

export function nutrientsIn({ food, grams }: Helping): Nutrients {
  const { kcalPer100g: kcal, proteinG: protein, carbsG: carbs, fatG: fat } = food;
  const per100g = { kcal, protein, carbs, fat };
  return eachNutrient(nutrient => (per100g[nutrient] * grams) / 100);
}

export function mealTotals(meals: readonly Meal[]): Nutrients {
  return eachNutrient(nutrient => sum(meals, meal => meal[nutrient]));
}

/** What a meal stores, so that no later change to the food can rewrite it. */
export function mealValues({ food, grams }: Helping): Omit<Meal, 'date' | 'slot'> {
  return { foodId: food.id, name: food.name, grams, ...nutrientsIn({ food, grams }) };
}

/** The food as it was when the meal was saved. */
export function foodAsEaten(meal: Meal): Food {
  const per100g = (amount: number | null): number => ((amount ?? 0) * 100) / meal.grams;
  return {
    id: meal.foodId,
    name: meal.name ?? UNNAMED,
    kcalPer100g: per100g(meal.kcal),
    proteinG: per100g(meal.protein),
    carbsG: per100g(meal.carbs),
    fatG: per100g(meal.fat),
    alternativeFoodIds: [],
  };
}

/** Takes from the food what the meal leaves out. A meal with all its values needs no food. */
export function completeMeal<Given extends Meal>(meal: Given, food: Food | undefined): Given {
  const fromFood = food && nutrientsIn({ food, grams: meal.grams });
  const nutrients = eachNutrient(nutrient => {
    const amount = meal[nutrient] ?? fromFood?.[nutrient];
    if (amount === undefined) throw Problem.invalid({ foodId: 'This food could not be found.' });
    return amount;
  });
  return { ...meal, name: meal.name ?? food?.name ?? UNNAMED, ...nutrients };
}

/** "1,600 kcal" */
export function kcalText(kcal: number): string {
  return `${formatWhole(kcal)} kcal`;
}

/** "622 kcal left" while the day lasts, and "150 kcal under target" after it. */
export function kcalBalanceText(kcal: number, target: number, isToday: boolean): string {
  const spare = target - Math.round(kcal);
  if (spare === 0) return 'On target';
  if (spare < 0) return `${kcalText(-spare)} over target`;
  return `${kcalText(spare)} ${isToday ? 'left' : 'under target'}`;
}
