import { z } from 'zod';
import { typedNumber } from '../numbers/index.ts';
import { suggestionsFor } from './changes.ts';
import { CarePlanFields, MealSuggestion, PlanContent, type PlanKind } from './content.ts';
import { ProgressReviewInput } from './progressReviews.ts';
import { eachTarget, PlanTargets, type TargetKey } from './targets.ts';

type Slot = MealSuggestion['slot'];
const SLOTS = MealSuggestion.shape.slot.options;

/** The plan editor's fields as typed, which is also what its draft holds. */
export type TypedPlan = Record<TargetKey | 'text' | 'reason' | 'reviewOn', string> &
  Record<Slot, string[]> & { basedOn: number };

function eachSlot<T>(valueOf: (slot: Slot) => T): Record<Slot, T> {
  return Object.fromEntries(SLOTS.map(slot => [slot, valueOf(slot)])) as Record<Slot, T>;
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
    const meals = SLOTS.flatMap(slot => slots[slot].map(suggestion => ({ slot, suggestion })));
    const { data, error } = PlanContent.safeParse({ kind: 'diet', meals });
    for (const { message } of error?.issues ?? [])
      context.addIssue({ code: 'custom', path: ['breakfast'], message });
    return data ?? z.NEVER;
  });

export function typedPlan(kind: PlanKind): z.ZodType<PlanContent, TypedPlan> {
  return z
    .custom<TypedPlan>()
    .pipe((kind === 'care' ? typedCare : typedDiet) as z.ZodType<PlanContent>);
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
