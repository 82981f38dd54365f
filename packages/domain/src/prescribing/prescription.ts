import { z } from 'zod';
import { Id, numberFrom, optional, requiredText, text } from '../api/index.ts';
import { Instant, PlainDate } from '../time/index.ts';

export const PrescriptionStatus = z.enum(
  ['active', 'paused', 'ended'],
  'Choose active, paused or ended.',
);
export type PrescriptionStatus = z.infer<typeof PrescriptionStatus>;

export const PRESCRIPTION_STATUS_NAMES: Record<PrescriptionStatus, string> = {
  active: 'Active',
  paused: 'Paused',
  ended: 'Ended',
};

export const MOST_PLANNED_STEPS = 12;

export const MedicineName = requiredText(80, 'Name the medicine.');
export const DoseMg = numberFrom(0.01, 1000, 'an amount', 'mg');

export const PlannedStep = z.object({
  doseMg: DoseMg,
  /** How long the step lasts before its review. */
  days: numberFrom(1, 365, 'a time', 'days').int('Enter whole days.'),
});
export type PlannedStep = z.infer<typeof PlannedStep>;

export const PlannedSteps = z
  .array(PlannedStep)
  .max(MOST_PLANNED_STEPS, `Plan at most ${MOST_PLANNED_STEPS} steps.`)
  .superRefine((steps, context) => {
    const index = steps.findIndex(({ doseMg }, at) => doseMg <= (steps[at - 1]?.doseMg ?? 0));
    if (index > 0)
      context.addIssue({
        code: 'custom',
        path: [index, 'doseMg'],
        message: 'Enter more than the step before.',
      });
  });

const PrescriptionFields = z.object({
  medicine: MedicineName,
  doseMg: DoseMg,
  frequencyDays: numberFrom(1, 90, 'an interval', 'days').int('Enter whole days.'),
  startDate: PlainDate,
  status: PrescriptionStatus.default('active'),
  reason: optional(text(500)),
  /** The doctor's words to the member. */
  note: optional(text(500)),
});

export const PrescriptionOrder = PrescriptionFields.extend({
  /** The version that this one replaces, or 0 for the first. */
  basedOn: z.int('Give the version that this one replaces, or 0 for the first.').min(0),
  /** Moves the dose day. Without it, a running schedule keeps its day. */
  firstDoseOn: optional(PlainDate),
  /** Without them, a product keeps the steps that were planned for it. */
  plannedSteps: optional(PlannedSteps),
  /** Without it, the review falls when the step's time is up. */
  reviewOn: optional(PlainDate),
  /** The kinds of warning that the doctor has ticked. */
  tickedWarnings: optional(z.array(text(40)).max(40)),
  overrideReason: optional(text(500)),
});
export type PrescriptionOrder = z.infer<typeof PrescriptionOrder>;

/** One version. Versions never change. */
export const Prescription = PrescriptionFields.extend({
  id: Id,
  userId: Id,
  doctorId: Id,
  doctorName: z.string(),
  version: z.int(),
  createdAt: Instant,
  /** The start date, or the member's day of recording if that is later. */
  effectiveOn: PlainDate,
  effectiveAt: Instant,
  firstDoseOn: z.iso.date(),
});
export type Prescription = z.infer<typeof Prescription>;

const OrderWarning = z.object({ kind: z.string(), text: z.string(), needsOverride: z.boolean() });
export type OrderWarning = z.infer<typeof OrderWarning>;

/** The part of a version that only a doctor sees. */
const PrescriberNotes = z.object({
  plannedSteps: z.array(PlannedStep),
  reviewOn: z.iso.date().nullable(),
  warnings: z.array(OrderWarning.extend({ ticked: z.boolean() })),
  overrideReason: z.string().nullable(),
});
export type PrescriberNotes = z.infer<typeof PrescriberNotes>;

export const AnnotatedPrescription = Prescription.extend(PrescriberNotes.shape);
export type AnnotatedPrescription = z.infer<typeof AnnotatedPrescription>;

/** "Wegovy 0.25 mg" */
export function doseText({ medicine, doseMg }: Pick<Prescription, 'medicine' | 'doseMg'>): string {
  return `${medicine} ${doseMg} mg`;
}

/** "every 7 days" */
export function intervalText(frequencyDays: number): string {
  return frequencyDays === 1 ? 'every day' : `every ${frequencyDays} days`;
}
