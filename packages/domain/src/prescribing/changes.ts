import { isSameProduct } from './formulary.ts';
import type { Prescription } from './prescription.ts';
import { keepsDoseDay, prescriptionAt } from './versions.ts';

export const PRESCRIPTION_CHANGE_NAMES = {
  start: 'Start',
  step_up: 'Step up',
  // To many clinicians, "hold" would mean that the medicine is withheld.
  hold: 'Same dose',
  step_down: 'Step down',
  reschedule: 'New dose day',
  pause: 'Pause',
  restart: 'Restart',
  switch: 'Switch',
  end: 'End',
};
export type PrescriptionChange = keyof typeof PRESCRIPTION_CHANGE_NAMES;

/** The version that was in force when this one was written. */
export function versionBefore<Version extends Prescription>(
  versions: readonly Version[],
  { version, createdAt }: Prescription,
): Version | undefined {
  return prescriptionAt(versions.slice(0, version - 1), createdAt);
}

export function prescriptionChangeOf(
  before: Prescription | undefined,
  after: Prescription,
): PrescriptionChange {
  if (after.status !== 'active') return after.status === 'paused' ? 'pause' : 'end';
  if (!before) return 'start';
  if (!isSameProduct(before, after)) return 'switch';
  if (before.status !== 'active') return 'restart';
  if (after.doseMg !== before.doseMg) return after.doseMg > before.doseMg ? 'step_up' : 'step_down';
  return keepsDoseDay(before, after) ? 'hold' : 'reschedule';
}

/** Whether a member who misses this news would take too much. Calling off a coming increase counts. */
export function reducesTreatment(versions: readonly Prescription[], after: Prescription): boolean {
  return [versionBefore(versions, after), versions[after.version - 2]].some(before =>
    ['pause', 'end', 'step_down'].includes(prescriptionChangeOf(before, after)),
  );
}
