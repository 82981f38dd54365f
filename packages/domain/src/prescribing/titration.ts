import { type PlainDate, plusDays } from '../time/index.ts';
import { prescriptionChangeOf } from './changes.ts';
import { type Product, productFor } from './formulary.ts';
import type { AnnotatedPrescription, PlannedStep, Prescription } from './prescription.ts';

export const MAINTENANCE_REVIEW_DAYS = 84;
const USUAL_REVIEW_DAYS = 28;

type Planned = Prescription & { plannedSteps: readonly PlannedStep[] };

/** The label's steps up to the highest maintenance dose, for the doctor to adapt. */
export function labelPlan({ stepsMg, maintenanceMg, daysOnStep }: Product): PlannedStep[] {
  const topMg = Math.max(...maintenanceMg);
  return stepsMg
    .filter(doseMg => doseMg <= topMg)
    .map(doseMg => ({ doseMg, days: doseMg === topMg ? MAINTENANCE_REVIEW_DAYS : daysOnStep }));
}

/** The doctor's steps, or the label's where none are written. */
export function stepsAhead(version: Planned): readonly PlannedStep[] {
  const product = productFor(version);
  return version.plannedSteps.length === 0 && product ? labelPlan(product) : version.plannedSteps;
}

export function daysPlannedFor(version: Planned): number {
  return (
    stepsAhead(version).find(({ doseMg }) => doseMg === version.doseMg)?.days ??
    productFor(version)?.daysOnStep ??
    USUAL_REVIEW_DAYS
  );
}

/** A maintenance dose of the label, or the end of the doctor's plan if that comes sooner. */
export function isMaintenanceDose(version: Planned): boolean {
  return [productFor(version)?.maintenanceMg[0], version.plannedSteps.at(-1)?.doseMg].some(
    fromMg => fromMg !== undefined && version.doseMg >= fromMg,
  );
}

/** When a new version is reviewed unless the doctor names a day. */
export function usualReviewOn(
  before: AnnotatedPrescription | undefined,
  after: Planned,
): PlainDate | null {
  const change = prescriptionChangeOf(before, after);
  if (change === 'end') return null;
  if (change === 'pause') return plusDays(after.effectiveOn, USUAL_REVIEW_DAYS);
  const sameStep = change === 'hold' || change === 'reschedule';
  if (sameStep && before?.reviewOn && before.reviewOn > after.effectiveOn) return before.reviewOn;
  const timeUpOn = plusDays(after.firstDoseOn, daysPlannedFor(after));
  return timeUpOn > after.effectiveOn ? timeUpOn : plusDays(after.effectiveOn, 1);
}
