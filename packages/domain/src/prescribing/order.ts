import { type FieldErrors, Problem } from '../api/index.ts';
import type { Moment } from '../time/index.ts';
import type { AnnotatedPrescription, OrderWarning, PrescriptionOrder } from './prescription.ts';
import { type PrescribingFacts, type ProposedOrder, proposeOrder } from './proposal.ts';
import { spacingError } from './spacing.ts';
import { orderWarnings } from './warnings.ts';

/** What no reason can override. */
export function orderErrors(proposed: ProposedOrder): FieldErrors | undefined {
  const { reviewOn, effectiveOn } = proposed.after;
  if (reviewOn && reviewOn <= effectiveOn)
    return { reviewOn: 'Choose a review day after this change starts.' };
  return spacingError(proposed);
}

function overrideProblem(
  warnings: OrderWarning[],
  { overrideReason, tickedWarnings }: PrescriptionOrder,
): Problem | undefined {
  // A reason does not cover a warning that arose after the doctor ticked the others.
  const uncovered = warnings.filter(
    ({ kind, needsOverride }) =>
      needsOverride && (!overrideReason || tickedWarnings?.includes(kind) === false),
  );
  if (uncovered.length === 0) return undefined;
  const ask = 'Give your reason for prescribing despite this.';
  const detail = [...uncovered.map(({ text }) => text), ask].join(' ');
  return new Problem(400, 'override_required', detail, { overrideReason: ask });
}

/** The version that an order makes, or its refusal. Only a stale version stops a pause or an end. */
export function acceptOrder(
  order: PrescriptionOrder,
  facts: PrescribingFacts,
  moment: Moment,
): AnnotatedPrescription {
  if (order.basedOn !== facts.versions.length)
    throw Problem.conflict(
      'stale_version',
      'This prescription has been changed since you opened it.',
    );

  const proposed = proposeOrder(order, facts, moment);
  const errors = orderErrors(proposed);
  if (errors) throw Problem.invalid(errors);

  const warnings = orderWarnings(proposed);
  const problem = overrideProblem(warnings, order);
  if (problem) throw problem;

  return {
    ...proposed.after,
    warnings: warnings.map(warning => ({
      ...warning,
      ticked: order.tickedWarnings?.includes(warning.kind) ?? false,
    })),
  };
}
