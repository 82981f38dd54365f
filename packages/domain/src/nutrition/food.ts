import { z } from 'zod';
import { Id, numberFrom, requiredText } from '../api/index.ts';

// Pure fat has about 900.
export const MOST_KCAL_PER_100_G = 950;

export const FoodId = requiredText(80, 'Choose a food.');
export const FoodName = requiredText(80, 'Name the food.');
const MacroPer100g = numberFrom(0, 100, 'an amount', 'g');

/** Every value is for 100 g. */
export const FoodFields = z.object({
  name: FoodName,
  kcalPer100g: numberFrom(0, MOST_KCAL_PER_100_G, 'an amount', 'kcal'),
  proteinG: MacroPer100g,
  carbsG: MacroPer100g,
  fatG: MacroPer100g,
  alternativeFoodIds: z.array(FoodId).max(10, 'Name at most 10 alternatives.').default([]),
});

/** A member's own food has an owner. A bundled one has the fields after it. */
export const Food = FoodFields.extend({
  id: z.string(),
  ownerId: Id.optional(),
  otherNames: z.array(z.string()).optional(),
  /** One usual helping, such as a "slice" of 32 g. */
  portion: z.object({ name: z.string(), grams: z.number() }).optional(),
  /** What a usual recipe holds that a food preference could rule out. */
  contains: z.array(z.string()).optional(),
});
export type Food = z.infer<typeof Food>;

export interface Helping {
  food: Food;
  grams: number;
}

export function usualGrams({ portion }: Food): number {
  return portion?.grams ?? 100;
}
