import { least } from 'd3-array';
import { leastGapHours } from '../prescribing/formulary.ts';
import { HOUR_MS, type Instant, type Moment, msBetween, plusMs } from '../time/index.ts';
import { nextDose } from './answering.ts';
import { type Dose, type TakenDose, takenDoses } from './schedule.ts';

const ALWAYS_CONFIRM_HOURS = 24;

/** The gap belongs to the medicine that is already in the body. */
export function gapEndsAt(taken: TakenDose): Instant {
  return plusMs(taken.takenAt, leastGapHours(taken) * HOUR_MS);
}

export function confirmWithinHours(taken: Dose): number {
  return Math.max(ALWAYS_CONFIRM_HOURS, leastGapHours(taken));
}

/** The taken dose, before or after, that makes one at `takenAt` need a confirmation. */
export function doseTooNear(doses: readonly Dose[], takenAt: Instant): TakenDose | undefined {
  const hoursApart = (dose: TakenDose): number =>
    Math.abs(msBetween(dose.takenAt, takenAt)) / HOUR_MS;
  return least(
    takenDoses(doses).filter(dose => hoursApart(dose) < confirmWithinHours(dose)),
    hoursApart,
  );
}

/** The last dose taken, for as long as the next one falls inside its gap. */
export function doseCrowdingNext(doses: readonly Dose[], moment: Moment): TakenDose | undefined {
  const last = takenDoses(doses).at(-1);
  const next = nextDose(doses, moment);
  if (!last || !next) return undefined;
  return next.dueAt < gapEndsAt(last) && moment.now < gapEndsAt(last) ? last : undefined;
}
