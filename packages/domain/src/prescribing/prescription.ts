import { z } from 'zod';
import { Id, numberFrom, optional, requiredText, text } from '../api/index.ts';
import { Instant, PlainDate } from '../time/index.ts';

export const PrescriptionStatus = z.enum(['active', 'paused', 'ended']);
export type PrescriptionStatus = z.infer<typeof PrescriptionStatus>;

const PrescriptionFields = z.object({
  medicine: requiredText(80, 'Name the medicine.'),
  doseMg: numberFrom(0.01, 1000, 'an amount', 'mg'),
  frequencyDays: numberFrom(1, 90, 'an interval', 'days').int('Enter whole days.'),
  startDate: PlainDate,
  status: PrescriptionStatus.default('active'),
  reason: optional(text(500)),
  /** The doctor's words to the member. */
  note: optional(text(500)),
});

export const PrescriptionOrder = PrescriptionFields.extend({
  /** The version that this one replaces, or 0 for the first. */
  basedOn: z.int().min(0),
  /** Moves the dose day. Without it, a running schedule keeps its day. */
  firstDoseOn: optional(PlainDate),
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
  firstDoseOn: PlainDate,
});
export type Prescription = z.infer<typeof Prescription>;

/** "Wegovy 0.25 mg" */
export function doseText({ medicine, doseMg }: Pick<Prescription, 'medicine' | 'doseMg'>): string {
  return `${medicine} ${doseMg} mg`;
}

/** "every 7 days" */
export function intervalText(frequencyDays: number): string {
  return frequencyDays === 1 ? 'every day' : `every ${frequencyDays} days`;
}
