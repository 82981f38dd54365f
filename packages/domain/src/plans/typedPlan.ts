import { z } from 'zod';
import { typedNumber } from '../numbers/index.ts';
import { MealSlot } from '../nutrition/logs.ts';
import { suggestionsFor } from './changes.ts';
import { CarePlanFields, MealSuggestion, PlanContent, type PlanKind } from './content.ts';
import { ProgressReviewInput } from './progressReviews.ts';
import { eachTarget, PlanTargets, type TargetKey } from './targets.ts';

/** The plan editor's fields as typed, which is also what its draft holds. */
export type TypedPlan = Record<TargetKey | 'text' | 'reason' | 'reviewOn', string> &
  Record<MealSlot, string[]> & { basedOn: number };

function eachSlot<T>(valueOf: (slot: MealSlot) => T): Record<MealSlot, T> {
  return Object.fromEntries(MealSlot.options.map(slot => [slot, valueOf(slot)])) as Record<
    MealSlot,
    T
  >;
}

/** A list of text boxes: empty ones are left out, and a fault in any shows at the whole list. */
function typedLines(list: z.ZodType<string[]>): z.ZodType<string[], string[]> {
  return z.array(z.string()).transform((lines, context) => {
    const { data, error } = list.safeParse(lines.filter(line => line.trim()));
    for (const { message } of error?.issues ?? []) context.addIssue(message);
    return data ?? z.NEVER;
  });
}

const typedCare = z
  .object({
    text: CarePlanFields.shape.text,
    ...eachTarget(key => typedNumber({ thousands: true }).pipe(PlanTargets.shape[key])),
  })
  .transform((fields): PlanContent => ({ kind: 'care', ...fields }))
  .pipe(PlanContent);

const typedDiet = z
  .object(eachSlot(() => typedLines(z.array(MealSuggestion.shape.suggestion))))
  .transform((slots, context) => {
    const meals = MealSlot.options.flatMap(slot =>
      slots[slot].map(suggestion => ({ slot, suggestion })),
    );
    const { data, error } = PlanContent.safeParse({ kind: 'diet', meals });
    for (const { message } of error?.issues ?? [])
      context.addIssue({ code: 'custom', path: ['breakfast'], message });
    return data ?? z.NEVER;
  });

/** Reads the fields of one kind of plan, and passes over the rest. */
export function typedPlan(kind: PlanKind): z.ZodType<PlanContent, TypedPlan> {
  return (kind === 'care' ? typedCare : typedDiet) as z.ZodType as z.ZodType<
    PlanContent,
    TypedPlan
  >;
}

export function planAsTyped(content: PlanContent | undefined, basedOn: number): TypedPlan {
  const care = content?.kind === 'care' ? content : undefined;
  return {
    basedOn,
    reason: '',
    reviewOn: '',
    text: care?.text ?? '',
    ...eachTarget(key => String(care?.[key] ?? '')),
    ...eachSlot(slot => suggestionsFor(content?.kind === 'diet' ? content.meals : [], slot)),
  };
}

export const TypedProgressReview = z.object({
  text: ProgressReviewInput.shape.text,
  recommendations: typedLines(ProgressReviewInput.shape.recommendations),
  from: z
    .string()
    .transform(date => date || undefined)
    .pipe(ProgressReviewInput.shape.from),
});
