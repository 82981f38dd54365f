import { type Food, type Helping, usualGrams } from './food.ts';
import { bundledFood } from './foods/index.ts';
import { MealGrams } from './logs.ts';
import { kcalText, nutrientsIn } from './nutrients.ts';

const MEATS = ['meat', 'beef', 'pork', 'gelatin'];
const FLESH = [...MEATS, 'fish', 'shellfish'];

const RULED_OUT = new Map([
  ['vegetarian', FLESH],
  ['vegan', [...FLESH, 'dairy', 'egg', 'honey']],
  ['pescatarian', MEATS],
  ['halal', ['pork', 'gelatin', 'alcohol']],
  ['kosher', ['pork', 'gelatin', 'shellfish']],
  ['no_beef', ['beef', 'gelatin']],
  ['gluten_free', ['gluten']],
  ['dairy_free', ['dairy']],
  ['nut_free', ['nuts']],
]);

function suits({ contains = [] }: Food, foodPref: string): boolean {
  const holdsAny = (parts: string[] = []): boolean => parts.some(part => contains.includes(part));
  // The API takes preferences as written, such as "Gluten-free".
  const pref = foodPref.toLowerCase().replace(/[ -]/g, '_');
  if (pref === 'kosher' && holdsAny(MEATS) && holdsAny(['dairy'])) return false;
  return !holdsAny(RULED_OUT.get(pref));
}

export interface FoodSwap extends Helping {
  /** "102 kcal less, 8 g less fat" */
  saving: string;
}

/** Lighter foods that suit the member, helping for helping: two bags of crisps become two bowls of popcorn. */
export function foodSwaps(helping: Helping, foodPrefs: readonly string[]): FoodSwap[] {
  const before = nutrientsIn(helping);
  const helpings = helping.grams / usualGrams(helping.food);
  return helping.food.alternativeFoodIds.flatMap(id => {
    const food = bundledFood(id);
    if (!food || !foodPrefs.every(pref => suits(food, pref))) return [];

    const grams = Math.round(helpings * usualGrams(food));
    const after = nutrientsIn({ food, grams });
    const kcal = Math.round(before.kcal) - Math.round(after.kcal);
    const fat = Math.round(before.fat - after.fat);
    if (kcal <= 0 || !MealGrams.safeParse(grams).success) return [];
    return { food, grams, saving: `${kcalText(kcal)} less${fat > 0 ? `, ${fat} g less fat` : ''}` };
  });
}
