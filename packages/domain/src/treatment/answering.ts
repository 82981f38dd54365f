import type { Prescription } from '../prescribing/prescription.ts';
import { prescriptionAt } from '../prescribing/versions.ts';
import {
  dateIn,
  type Instant,
  type Moment,
  msBetween,
  plusDays,
  wallClock,
} from '../time/index.ts';
import { type Dose, takenDoses, unansweredDose } from './schedule.ts';

const NIGHT_ENDS = '06:00';

/** Just after midnight, yesterday's dose still counts as the day's while it is the nearer one. */
function doseOfTheDay(doses: readonly Dose[], { now, today, timeZone }: Moment): Dose | undefined {
  const yesterday = plusDays(today, -1);
  const todays = doses.findLast(({ dueDate }) => dueDate === today);
  const lastEvenings = doses.findLast(({ dueDate }) => dueDate === yesterday);
  if (!todays || !lastEvenings || wallClock(now, timeZone).time >= NIGHT_ENDS) return todays;
  return msBetween(lastEvenings.dueAt, now) < msBetween(now, todays.dueAt) ? lastEvenings : todays;
}

function currentDose(doses: readonly Dose[], moment: Moment): Dose | undefined {
  return doseOfTheDay(doses, moment) ?? doses.findLast(({ dueDate }) => dueDate < moment.today);
}

/** The dose that the card shows. One that a later dose has overtaken is never put forward. */
export function nextDose(doses: readonly Dose[], moment: Moment): Dose | undefined {
  const from = currentDose(doses, moment)?.dueDate ?? moment.today;
  return doses.find(({ status, dueDate }) => status === 'due' && dueDate >= from);
}

/**
 * The dose that one taken at `moment` answers, unless the member picks another. If that dose is
 * already taken, the new one is an extra: it never answers the next.
 */
export function doseToAnswer(
  doses: readonly Dose[],
  versions: readonly Prescription[],
  moment: Moment,
): Dose | undefined {
  const inForce = prescriptionAt(versions, moment.now);
  if (!inForce) return currentDose(doses, moment) ?? doses[0];
  const unscheduled = unansweredDose(inForce, { dueDate: moment.today, dueAt: moment.now });
  if (inForce.status !== 'active') return unscheduled;
  const current = currentDose(doses, moment);
  if (!current) return doses[0];
  // After a break, the last dose to fall due is long gone.
  return plusDays(current.dueDate, current.frequencyDays) < moment.today ? unscheduled : current;
}

/**
 * The version that a new answer to `dose` records. An extra has the amount in force when it was
 * taken, and so has a dose that was taken before a change but is logged after it.
 */
export function versionTaken(
  dose: Dose,
  versions: readonly Prescription[],
  takenAt: Instant,
  timeZone: string,
): Prescription | undefined {
  const shown = versions.find(({ id }) => id === dose.prescriptionId);
  const inForce = prescriptionAt(versions, takenAt);
  if (dose.status === 'taken') return inForce ?? shown;
  const wasEarly = dateIn(takenAt, timeZone) < dose.dueDate;
  const changedSince = shown && inForce?.status === 'active' && inForce.version < shown.version;
  return changedSince && !wasEarly ? inForce : shown;
}

/** The latest dose to fall due, if it was missed and none has been taken since. */
export function justMissed(doses: readonly Dose[], moment: Moment): Dose | undefined {
  const dose = currentDose(doses, moment);
  const lastTakenAt = takenDoses(doses).at(-1)?.takenAt ?? '';
  return dose?.status === 'missed' && lastTakenAt < dose.dueAt ? dose : undefined;
}

/** Whether `takenAt` could be either an extra for `dose` or the next dose taken early. */
export function isAnswerAmbiguous(dose: Dose, doses: readonly Dose[], takenAt: Instant): boolean {
  const next = doses.find(({ status, dueAt }) => status === 'due' && dueAt > takenAt);
  if (dose.status !== 'taken' || !next) return false;
  return msBetween(takenAt, next.dueAt) < msBetween(dose.dueAt, takenAt);
}
