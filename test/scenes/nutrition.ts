import { randomUUID } from 'node:crypto';
import { logRoutes, nutritionRoutes } from '@stepwell/domain';

export const APPLE = 'usda-63101000';
export const A_FOOD = { name: 'Nan’s hotpot', kcalPer100g: 200, proteinG: 10, carbsG: 20, fatG: 8 };

export function logMeal(member, fields = {}, id = randomUUID()) {
  const meal = { date: '2027-01-07', slot: 'lunch', foodId: APPLE, grams: 100, ...fields };
  return member.log('meal', id, meal);
}

export async function mealsOf(member, reader = member) {
  const params = { id: member.id, type: 'meal' };
  return (await reader.api(logRoutes.ofMember, { params, query: {} })).items;
}

export function commentOnDiary(coach, member, comment) {
  const body = { id: randomUUID(), date: '2027-01-07', ...comment };
  return coach.api(nutritionRoutes.comment, { params: { id: member.id }, body });
}
