import type { Log } from '../logs/registry.ts';
import { daysBetween, type Moment, plusDays } from '../time/index.ts';
import { type Dose, doseSchedule, type TreatmentFacts } from '../treatment/schedule.ts';
import { type PrescriptionChange, prescriptionChangeOf } from './changes.ts';
import { isSameProduct, type Product, productFor } from './formulary.ts';
import type { HistoryAnswers } from './history.ts';
import type { AnnotatedPrescription, PrescriptionOrder } from './prescription.ts';
import { usualReviewOn } from './titration.ts';
import { noEarlierThan, prescriptionAt, timingOf } from './versions.ts';

// Longer than any interval, and than any label's time on a step.
const LOOK_BACK_DAYS = 100;

export interface PrescribingFacts extends TreatmentFacts {
  versions: readonly AnnotatedPrescription[];
  history: HistoryAnswers | undefined;
  checkIns: readonly Log<'symptom'>[];
}

/** What an order would do. The form and the server check the same one. */
export interface ProposedOrder {
  facts: PrescribingFacts;
  /** The version in force. */
  before: AnnotatedPrescription | undefined;
  after: Omit<AnnotatedPrescription, 'warnings'>;
  change: PrescriptionChange;
  product: Product | undefined;
  /** The first dose of the new amount. It can be one that is open already. */
  firstDose: Dose | undefined;
  /** The recent doses that would stay with earlier versions. */
  earlierDoses: Dose[];
}

const UNSIGNED = { id: '', userId: '', doctorId: '', doctorName: '' };

/** `moment` is the member's. */
export function proposeOrder(
  order: PrescriptionOrder,
  facts: PrescribingFacts,
  moment: Moment,
): ProposedOrder {
  const { versions } = facts;
  const now = noEarlierThan(versions, moment.now);
  const before = prescriptionAt(versions, now);
  const draft = {
    ...UNSIGNED,
    ...order,
    ...timingOf(order, versions, { ...moment, now }),
    version: versions.length + 1,
    createdAt: now,
    plannedSteps:
      order.plannedSteps ??
      versions.findLast(version => isSameProduct(version, order))?.plannedSteps ??
      [],
  };

  const daysToStart = Math.min(LOOK_BACK_DAYS, daysBetween(moment.today, draft.effectiveOn));
  const doses = doseSchedule({ ...facts, versions: [...versions, draft] }, now, {
    since: plusDays(draft.effectiveOn, -LOOK_BACK_DAYS),
    ahead: daysToStart + 2,
  });
  const firstDose = doses.find(({ prescriptionId }) => prescriptionId === draft.id);
  const usualReview = usualReviewOn(before, {
    ...draft,
    firstDoseOn: firstDose?.dueDate ?? draft.firstDoseOn,
  });

  return {
    facts,
    before,
    after: { ...draft, reviewOn: usualReview && (order.reviewOn ?? usualReview) },
    change: prescriptionChangeOf(before, draft),
    product: productFor(order),
    firstDose,
    earlierDoses: doses.filter(({ prescriptionId }) => prescriptionId !== draft.id),
  };
}
