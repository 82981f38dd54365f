import { type PlainDate, plusDays } from '../time/index.ts';
import type { PrescriptionChange } from './changes.ts';
import type { AnnotatedPrescription, PrescriptionOrder } from './prescription.ts';
import { daysPlannedFor, stepsAhead } from './titration.ts';

/** One way on from a review, with what it changes in the order. */
export interface StepChoice extends Partial<
  Pick<PrescriptionOrder, 'doseMg' | 'status' | 'reviewOn'>
> {
  change: PrescriptionChange;
}

export function stepChoices(version: AnnotatedPrescription, today: PlainDate): StepChoice[] {
  const restart: StepChoice = { change: 'restart', status: 'active' };
  const leave: StepChoice[] = [{ change: 'switch' }, { change: 'end', status: 'ended' }];
  if (version.status === 'ended') return [restart];
  if (version.status === 'paused') return [restart, ...leave];

  const amounts = stepsAhead(version).map(({ doseMg }) => doseMg);
  const stepTo = (change: PrescriptionChange, doseMg?: number): StepChoice[] =>
    doseMg ? [{ change, doseMg }] : [];
  const heldFrom = version.reviewOn && version.reviewOn > today ? version.reviewOn : today;
  return [
    ...stepTo(
      'step_up',
      amounts.find(mg => mg > version.doseMg),
    ),
    { change: 'hold', reviewOn: plusDays(heldFrom, daysPlannedFor(version)) },
    ...stepTo(
      'step_down',
      amounts.findLast(mg => mg < version.doseMg),
    ),
    { change: 'pause', status: 'paused' },
    ...leave,
  ];
}
