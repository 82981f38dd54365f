import {
  MEAL_SLOT_NAMES,
  planTargetText,
  type PlanVersion,
  TARGET_KEYS,
  TARGET_RULES,
} from '@stepwell/domain';

/** A care plan's daily targets or a diet plan's meals, as in "Calories: 1,600 kcal". */
export function planItems(plan: PlanVersion): string[] {
  return plan.kind === 'care'
    ? TARGET_KEYS.map(key => `${TARGET_RULES[key].name}: ${planTargetText(key, plan[key])}`)
    : plan.meals.map(({ slot, suggestion }) => `${MEAL_SLOT_NAMES[slot]}: ${suggestion}`);
}
