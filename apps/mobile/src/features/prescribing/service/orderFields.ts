import {
  type AnnotatedPrescription,
  PlainDate,
  type PlannedStep,
  PlannedSteps,
  PrescriptionOrder,
  PrescriptionStatus,
  typedNumber,
} from '@stepwell/domain';
import { z } from 'zod';

const { shape } = PrescriptionOrder;

const blankIsNull = z
  .string()
  .transform((typed): string | null | undefined => typed.trim() || null);

export const OrderFields = z.object({
  medicine: shape.medicine,
  doseMg: typedNumber().pipe(shape.doseMg),
  frequencyDays: typedNumber().pipe(shape.frequencyDays),
  plannedSteps: z
    .array(z.object({ doseMg: typedNumber(), days: typedNumber() }))
    .pipe(PlannedSteps),
  status: PrescriptionStatus,
  startDate: PlainDate,
  firstDoseOn: blankIsNull.pipe(shape.firstDoseOn),
  reviewOn: blankIsNull.pipe(shape.reviewOn),
  reason: blankIsNull.pipe(shape.reason),
  note: blankIsNull.pipe(shape.note),
  overrideReason: blankIsNull.pipe(shape.overrideReason),
});
export type TypedOrder = z.input<typeof OrderFields>;

export function typedSteps(steps: readonly PlannedStep[]): TypedOrder['plannedSteps'] {
  return steps.map(({ doseMg, days }) => ({ doseMg: String(doseMg), days: String(days) }));
}

export function typedRegimen(
  version: AnnotatedPrescription | undefined,
): Pick<TypedOrder, 'medicine' | 'doseMg' | 'frequencyDays' | 'plannedSteps' | 'firstDoseOn'> {
  return {
    medicine: version?.medicine ?? '',
    doseMg: String(version?.doseMg ?? ''),
    frequencyDays: String(version?.frequencyDays ?? ''),
    plannedSteps: typedSteps(version?.plannedSteps ?? []),
    firstDoseOn: '',
  };
}
