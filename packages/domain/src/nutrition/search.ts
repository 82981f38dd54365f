import { sort } from 'd3-array';
import MiniSearch, { type Query } from 'minisearch';
import type { Food } from './food.ts';
import { bundledFoods } from './foods/index.ts';
import { slipsOf, stemOf, wordsOf } from './words.ts';

export const LONGEST_FOOD_QUERY = 80;
const MOST_WORDS = 6;
const MOST_RESULTS = 20;
/** Other names are not shown, so "eg" must offer Egg before Aubergine, which is also "eggplant". */
const OTHER_NAME_DISTANCE = 5;

const withSlips = (word: string): Query => ({
  combineWith: 'OR',
  queries: [word, ...slipsOf(word)].map(slip => ({ queries: [slip], combineWith: 'AND' })),
});

/** Tried in turn until one finds something. Within one, an earlier query's finds come first. */
const READINGS: ((text: string) => Query[])[] = [
  text => [
    { queries: [text], processTerm: stemOf },
    { queries: [text], prefix: true },
  ],
  text => [
    { queries: text.split(' ').map(withSlips), processTerm: stemOf, combineWith: 'AND' },
    { queries: [text.replaceAll(' ', '')], processTerm: stemOf },
    { queries: [text], fuzzy: word => word.length > 2 && 1, prefix: true },
  ],
  text => [{ queries: [text], fuzzy: word => word.length > 5 && 2 }],
  text => [{ queries: [text], processTerm: stemOf, combineWith: 'OR' }],
];

interface Name {
  words: string[];
  /** The words before any comma, which say what the food is. */
  head: string[];
}

interface Find {
  food: Food;
  distance: number;
}

/** Counts the typed words that a name lacks, and the words that it adds: "apple" is 0 from "Apple, raw". */
function distanceFrom(typed: string[], { words, head }: Name, matched: string[]): number {
  const lacking = typed.length - words.filter(word => matched.includes(word)).length;
  const added = head.filter(word => !matched.includes(word)).length;
  // Parts milk chocolate from chocolate milk.
  const reordered = typed.indexOf(head[0] ?? '') > 0;
  return 4 * Math.max(0, lacking) + 2 * added + Number(reordered);
}

function indexOf(foods: readonly Food[]): (query: Query, typed: string[]) => Find[] {
  const index = new MiniSearch({
    fields: ['text'],
    storeFields: ['food', 'names'],
    tokenize: wordsOf,
    processTerm: word => [word, stemOf(word)],
    searchOptions: { combineWith: 'AND', processTerm: word => word },
  });
  const stemsOf = (text: string): string[] => wordsOf(text).map(stemOf);
  foods.forEach((food, id) => {
    const texts = [food.name, ...(food.otherNames ?? [])];
    const names = texts.map(text => ({
      words: stemsOf(text),
      head: stemsOf(text.replace(/,.*/, '')),
    }));
    index.add({ id, text: texts.join(' '), food, names });
  });

  return (query, typed) =>
    sort(index.search(query), hit => hit.id as number).map(({ food, names, terms }) => {
      const matched = [...terms, ...terms.map(stemOf)];
      const distances = (names as Name[]).map(name => distanceFrom(typed, name, matched));
      const isInexact = typed.some(word => !matched.includes(word));
      const matchesShownName = (names as Name[])[0]?.words.some(word => matched.includes(word));
      const penalty = isInexact && !matchesShownName ? OTHER_NAME_DISTANCE : 0;
      return { food: food as Food, distance: Math.min(...distances) + penalty };
    });
}

let bundledIndex: ReturnType<typeof indexOf> | undefined;

/** Gives a search of a member's own foods and the bundled ones, best first. Its first use builds the index. */
export function foodSearch(own: readonly Food[]): (typed: string) => Food[] {
  const ownIndex = indexOf(own);
  return typed => {
    const words = wordsOf(typed.slice(0, LONGEST_FOOD_QUERY)).slice(0, MOST_WORDS);
    const indexes = [ownIndex, (bundledIndex ??= indexOf([...bundledFoods().values()]))];
    const closestFirst = (query: Query): Food[] =>
      indexes
        .flatMap(search => search(query, words.map(stemOf)))
        .sort((a, b) => a.distance - b.distance)
        .map(({ food }) => food);

    for (const read of READINGS) {
      const found = new Set(read(words.join(' ')).flatMap(closestFirst));
      if (found.size > 0) return [...found].slice(0, MOST_RESULTS);
    }
    return [];
  };
}
