/*
 * The bundled foods, one a line. Lists within a column are separated by semicolons:
 *
 *   code|name|other names|portion|its grams|kcal|protein|carbs|fat|contains|alternatives' codes
 *
 * Words after a comma in a name only qualify it. Among equal matches a search puts the earlier
 * line first, so the plainest food of a kind goes first.
 *
 * Codes and values (per 100 g, unchanged) are in the public domain: U.S. Department of
 * Agriculture, Agricultural Research Service. Food and Nutrient Database for Dietary Studies
 * 2021-2023. FoodData Central. Names, portions, tags and alternatives are model-labelled.
 */
import type { Food } from '../food.ts';
import { dairyAndEggs } from './dairyAndEggs.ts';
import { dishes } from './dishes.ts';
import { drinks } from './drinks.ts';
import { fish } from './fish.ts';
import { fruit } from './fruit.ts';
import { grains } from './grains.ts';
import { meat } from './meat.ts';
import { pulsesAndNuts } from './pulsesAndNuts.ts';
import { saucesAndSpreads } from './saucesAndSpreads.ts';
import { snacks } from './snacks.ts';
import { soupsAndSandwiches } from './soupsAndSandwiches.ts';
import { sweets } from './sweets.ts';
import { vegetables } from './vegetables.ts';

const GROUPS = [
  fruit,
  vegetables,
  grains,
  dairyAndEggs,
  meat,
  fish,
  pulsesAndNuts,
  dishes,
  soupsAndSandwiches,
  snacks,
  sweets,
  drinks,
  saucesAndSpreads,
];

const idOf = (code: string): string => `usda-${code}`;
const listIn = (column?: string): string[] => (column ? column.split(';') : []);

function readFood(line: string): Food {
  const [code = '', name = '', otherNames, portion = '', grams, ...rest] = line.split('|');
  const [kcal, protein, carbs, fat, contains, alternatives] = rest;
  return {
    id: idOf(code),
    name,
    otherNames: listIn(otherNames),
    portion: { name: portion, grams: Number(grams) },
    kcalPer100g: Number(kcal),
    proteinG: Number(protein),
    carbsG: Number(carbs),
    fatG: Number(fat),
    contains: listIn(contains),
    alternativeFoodIds: listIn(alternatives).map(idOf),
  };
}

let byId: ReadonlyMap<string, Food> | undefined;

/** Read on first use, so that starting the app pays nothing for it. */
export function bundledFoods(): ReadonlyMap<string, Food> {
  byId ??= new Map(
    GROUPS.flatMap(group => group.trim().split('\n'))
      .map(readFood)
      .map(food => [food.id, food]),
  );
  return byId;
}

export function bundledFood(id: string): Food | undefined {
  return bundledFoods().get(id);
}
