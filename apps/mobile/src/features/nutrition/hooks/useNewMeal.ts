import {
  type Food,
  type Helping,
  type MealSlot,
  mealValues,
  type PlainDate,
  TypedMealGrams,
} from '@stepwell/domain';
import { useState } from 'react';
import { z } from 'zod';
import { newId, type SchemaForm, useLogStore, useSchemaForm } from '../../../hooks/index.ts';
import { useFoodById } from './useFoods.ts';

const PortionForm = z.object({ grams: TypedMealGrams });

interface NewMeal {
  form: SchemaForm<{ grams: string }>;
  food?: Food;
  /** Set while there is a food and a valid amount. */
  helping?: Helping;
  /** Without a food, clears the choice. */
  pick: (foodId?: string, grams?: number) => void;
}

export function useNewMeal(date: PlainDate, slot: MealSlot, onSaved: () => void): NewMeal {
  const logs = useLogStore();
  const foodById = useFoodById();
  // One id for as long as the screen is open, so that a second tap saves the same meal.
  const [id] = useState(() => newId());
  const [foodId, setFoodId] = useState<string>();
  const food = foodId ? foodById(foodId) : undefined;

  const form = useSchemaForm(PortionForm, { grams: '' }, ({ grams }) => {
    if (!food) return;
    logs.save('meal', id, { date, slot, ...mealValues({ food, grams }) });
    onSaved();
  });
  const grams = TypedMealGrams.safeParse(form.values.grams).data;

  return {
    form,
    food,
    helping: food && grams ? { food, grams } : undefined,
    pick(pickedId, pickedGrams = 100) {
      setFoodId(pickedId);
      if (pickedId) form.reset({ grams: String(pickedGrams) });
    },
  };
}
