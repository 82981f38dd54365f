import { z } from 'zod';
import { requiredText } from '../api/index.ts';
import type { Role } from '../auth/index.ts';
import { MealSlot } from '../nutrition/logs.ts';
import { impossibleMacros } from './energy.ts';
import { PlanTargets } from './targets.ts';

export const PlanKind = z.enum(['care', 'diet'], 'Choose care or diet.');
export type PlanKind = z.infer<typeof PlanKind>;

export const PLAN_NAMES: Record<PlanKind, string> = { care: 'Care plan', diet: 'Diet plan' };
export const PLAN_WRITERS: Record<PlanKind, Role[]> = {
  care: ['doctor'],
  diet: ['doctor', 'coach'],
};

const MOST_SUGGESTIONS = 60;

export const CarePlanFields = PlanTargets.extend({
  text: requiredText(20_000, 'Write the plan.'),
}).superRefine((targets, context) => {
  // A calorie target that is itself wrong says nothing about the macros.
  if (!PlanTargets.safeParse(targets).success) return;
  for (const key of impossibleMacros(targets)) {
    context.addIssue({
      code: 'custom',
      path: [key],
      message: 'This alone holds more energy than the calorie target.',
    });
  }
});

export const MealSuggestion = z.object({
  slot: MealSlot,
  suggestion: requiredText(2000, 'Write the suggestion.'),
});
export type MealSuggestion = z.infer<typeof MealSuggestion>;

export const DietPlanFields = z.object({
  meals: z
    .array(MealSuggestion, 'List the meal suggestions.')
    .min(1, 'Suggest at least one meal.')
    .max(MOST_SUGGESTIONS, `Suggest at most ${MOST_SUGGESTIONS} meals.`),
});

const CareContent = CarePlanFields.safeExtend({ kind: z.literal('care') });
const DietContent = DietPlanFields.extend({ kind: z.literal('diet') });

/** What an author writes, whether it becomes a version or a template. */
export const PlanContent = z.discriminatedUnion('kind', [CareContent, DietContent]);
export type PlanContent = z.infer<typeof PlanContent>;

export function planDraftKey(kind: PlanKind): string {
  return `${kind}-plan`;
}
