import { bundledFood, completeMeal, foodAsEaten, type Log, type LogRecord } from '@stepwell/domain';
import { type FindOptionsWhere, In } from 'typeorm';
import type { LogEntity } from '../logs/log.entity.ts';
import type { Database } from '../platform/database/database.ts';
import { FoodEntity, MealEntity } from './logs.entity.ts';

type Meal = Log<'meal'> & LogRecord;

/**
 * Fills in the name and values that a meal leaves out. One that is already stored takes them from
 * its stored self, so that neither an edit nor a resend picks up a later change to the food.
 */
export async function vetMeals(
  db: Database,
  memberId: string,
  records: LogRecord[],
): Promise<(meal: LogRecord) => LogRecord> {
  const incomplete = records.filter(meal => Object.values(meal).includes(null)) as Meal[];
  if (incomplete.length === 0) return meal => meal;

  const namedBy = (key: 'id' | 'foodId'): FindOptionsWhere<LogEntity> => ({
    memberId,
    deleted: false,
    id: In(incomplete.map(meal => meal[key])),
  });
  const storedMeals = await db.manager.findBy<MealEntity>(MealEntity, namedBy('id'));
  const ownFoods = await db.manager.findBy<FoodEntity>(FoodEntity, namedBy('foodId'));

  return record => {
    const meal = record as Meal;
    const stored = storedMeals.find(({ id, foodId }) => id === meal.id && foodId === meal.foodId);
    const food = ownFoods.find(({ id }) => id === meal.foodId) ?? bundledFood(meal.foodId);
    return completeMeal(meal, stored ? foodAsEaten(stored) : food);
  };
}
