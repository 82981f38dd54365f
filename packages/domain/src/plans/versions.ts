import { z } from 'zod';
import { Id, optional, text } from '../api/index.ts';
import { acknowledgementId } from '../logs/acknowledgement.ts';
import { Instant, PlainDate } from '../time/index.ts';
import { CarePlanFields, DietPlanFields, MealSuggestion, PlanKind } from './content.ts';
import { eachTarget, type PlanTargets } from './targets.ts';

// Every list of versions here runs oldest first.

const NOT_A_VERSION = 'Give the number of the current version, or 0 if there is none.';

export const PlanReason = text(500);

/** What publishing takes besides the content. */
export const PlanRelease = z.object({
  basedOn: z.int(NOT_A_VERSION).min(0, NOT_A_VERSION),
  reason: optional(PlanReason),
  /** Of a care plan. */
  reviewOn: optional(PlainDate),
  lowTargetsConfirmed: z.boolean().default(false),
});
export type PlanRelease = z.infer<typeof PlanRelease>;

export const CarePlanOrder = CarePlanFields.safeExtend(PlanRelease.shape);
export const DietPlanOrder = DietPlanFields.extend(
  PlanRelease.pick({ basedOn: true, reason: true }).shape,
);

export const PlanCheckOrder = PlanRelease.omit({ lowTargetsConfirmed: true }).extend({
  kind: PlanKind,
});
export type PlanCheckOrder = z.infer<typeof PlanCheckOrder>;

/**
 * Someone's decision on a plan, with where the member stood at that moment. Every version is one,
 * and one without content records "no change needed".
 */
export const PlanDecision = z.object({
  id: Id,
  userId: Id,
  kind: PlanKind,
  version: z.int(),
  authorId: Id,
  authorName: z.string(),
  reason: z.string().nullable(),
  createdAt: Instant,
  /** The member's day. A version's targets apply from it. */
  date: PlainDate,
  reviewOn: PlainDate.nullable(),
  weightKg: z.number(),
  /** "Wegovy 0.5 mg", or null off treatment. */
  dose: z.string().nullable(),
  /** Those reached so far. Dates could not tell which were known, since a weight can sync late. */
  milestoneIds: z.array(z.string()),
});
export type PlanDecision = z.infer<typeof PlanDecision>;

// Stored versions are not held to the limits again, so changing a limit cannot hide one.
export const CarePlan = PlanDecision.extend({
  kind: z.literal('care'),
  text: z.string(),
  ...eachTarget(() => z.number()),
});
export type CarePlan = z.infer<typeof CarePlan>;

export const DietPlan = PlanDecision.extend({
  kind: z.literal('diet'),
  /** The author, who may also be the doctor. */
  coachId: Id,
  meals: z.array(MealSuggestion.extend({ suggestion: z.string() })),
});
export type DietPlan = z.infer<typeof DietPlan>;

export type PlanVersion = CarePlan | DietPlan;

/** The care plan in force on a day, which is the last one published by its end. */
export function targetsOn(versions: readonly CarePlan[], date: PlainDate): PlanTargets | undefined {
  return versions.findLast(version => version.date <= date);
}

export function planAcknowledgementId({
  kind,
  version,
}: Pick<PlanDecision, 'kind' | 'version'>): string {
  return acknowledgementId(`${kind}_plan`, version);
}
