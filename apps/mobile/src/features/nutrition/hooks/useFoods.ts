import { bundledFood, type Food, foodSearch, type Helping } from '@stepwell/domain';
import { useEffect, useMemo } from 'react';
import { useLogs } from '../../../hooks/index.ts';

const MEALS_LOOKED_AT = 60;
const MOST_RECENT_FOODS = 8;

export function useFoodById(): (id: string) => Food | undefined {
  const own = useLogs('food');
  return id => own.find(food => food.id === id) ?? bundledFood(id);
}

/** Undefined while nothing is typed. */
export function useFoodResults(query: string): Food[] | undefined {
  const own = useLogs('food');
  const search = useMemo(() => foodSearch(own), [own]);
  // A search after the screen has rendered builds the index, so that the first keystroke does not.
  useEffect(() => {
    const timer = setTimeout(() => search('a'), 0);
    return () => clearTimeout(timer);
  }, [search]);
  return useMemo(() => (query ? search(query) : undefined), [search, query]);
}

/** Newest first: each food as it is now, in the amount last eaten. */
export function useRecentHelpings(): Helping[] {
  const foodById = useFoodById();
  const recent = new Map<string, Helping>();
  for (const { foodId, grams } of [...useLogs('meal', { last: MEALS_LOOKED_AT })].reverse()) {
    const food = foodById(foodId);
    if (food && !recent.has(foodId)) recent.set(foodId, { food, grams });
  }
  return [...recent.values()].slice(0, MOST_RECENT_FOODS);
}
