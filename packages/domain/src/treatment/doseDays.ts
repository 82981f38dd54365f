import type { Prescription } from '../prescribing/prescription.ts';
import { keepsDoseDay, standingVersions } from '../prescribing/versions.ts';
import {
  dateOfDayNumber,
  dayNumber,
  daysBetween,
  type Instant,
  type PlainDate,
  plusDays,
} from '../time/index.ts';
import { type DoseTime, dueAtOn, missedAt } from './doseTimes.ts';

/** No dose is open for longer than this after its date, in any zone. */
export const MOST_DAYS_OPEN = 4;

export interface DoseSpan {
  /** Leaves out earlier due dates, so that the cost does not grow with the history. */
  since: PlainDate;
  /** How many doses that are not yet due to include. */
  ahead: number;
}

interface DoseDay {
  version: Prescription;
  /** A first dose whose time had passed when it was prescribed is due from then. */
  notBefore: Instant;
}

interface Setting extends DoseSpan {
  now: Instant;
  times: readonly DoseTime[];
  answered: Pick<ReadonlySet<PlainDate>, 'has'>;
}

/** A pause, an end, a new dose day and a first dose that is put off all break the run of doses. */
function carriesOn(before: Prescription, after: Prescription): boolean {
  return (
    after.status === 'active' &&
    keepsDoseDay(before, after) &&
    daysBetween(after.effectiveOn, after.firstDoseOn) < after.frequencyDays
  );
}

/** Until it starts, a version reaches only its own days. From then on, also the doses still open. */
function reaches(
  { effectiveOn, effectiveAt }: Prescription,
  [date, { notBefore }]: [PlainDate, DoseDay],
  { now, times }: Setting,
): boolean {
  if (date >= effectiveOn) return true;
  if (effectiveAt > now || daysBetween(date, effectiveOn) > MOST_DAYS_OPEN) return false;
  return missedAt(dueAtOn(date, times, notBefore, effectiveAt)) > effectiveAt;
}

function datesOf(
  { firstDoseOn, frequencyDays }: Prescription,
  until: PlainDate | undefined,
  { now, since, ahead, answered }: Setting,
): PlainDate[] {
  const latestToday = plusDays(now.slice(0, 10), 1);
  const intervalsPassed = Math.max(0, Math.ceil(daysBetween(firstDoseOn, since) / frequencyDays));
  const dates: PlainDate[] = [];
  let upcoming = 0;
  for (let day = dayNumber(firstDoseOn) + intervalsPassed * frequencyDays; ; day += frequencyDays) {
    const date = dateOfDayNumber(day);
    if (date > latestToday && !answered.has(date)) upcoming += 1;
    if (upcoming > ahead || (until && date > until)) return dates;
    dates.push(date);
  }
}

/** The days that have a dose, each with the version that sets its amount. */
export function doseDays(
  versions: readonly Prescription[],
  setting: Setting,
): Map<PlainDate, DoseDay> {
  const days = new Map<PlainDate, DoseDay>();
  const standing = standingVersions(versions);
  standing.forEach((version, index) => {
    for (const [date, day] of days) {
      if (setting.answered.has(date) || !reaches(version, [date, day], setting)) continue;
      if (carriesOn(day.version, version)) day.version = version;
      else days.delete(date);
    }
    if (version.status !== 'active') return;
    for (const date of datesOf(version, standing[index + 1]?.effectiveOn, setting)) {
      if (!days.has(date)) days.set(date, { version, notBefore: version.effectiveAt });
    }
  });
  return days;
}
