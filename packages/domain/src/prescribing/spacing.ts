import type { FieldErrors } from '../api/index.ts';
import { daysBetween, formatDate, HOUR_MS, msBetween } from '../time/index.ts';
import type { Dose } from '../treatment/schedule.ts';
import { leastGapHours } from './formulary.ts';
import { doseText } from './prescription.ts';
import type { ProposedOrder } from './proposal.ts';
import { keepsDoseDay } from './versions.ts';

// Due dates count in whole days, so that a clock change cannot take an hour off the gap.
function hoursApart(earlier: Dose, next: Dose): number {
  const asDue = Math.abs(daysBetween(earlier.dueDate, next.dueDate)) * 24;
  return earlier.takenAt
    ? Math.min(asDue, Math.abs(msBetween(earlier.takenAt, next.dueAt)) / HOUR_MS)
    : asDue;
}

/** Refuses an order that would make two doses due closer than the longer of their products' gaps. */
export function spacingError({
  facts,
  before,
  after,
  firstDose,
  earlierDoses,
}: ProposedOrder): FieldErrors | undefined {
  if (!firstDose) return undefined;
  const ownGap = leastGapHours(after);
  if (after.frequencyDays * 24 < ownGap)
    return { frequencyDays: `${after.medicine} needs at least ${ownGap} hours between doses.` };
  if (before?.status === 'active' && keepsDoseDay(before, after)) return undefined;

  const outside = facts.history?.outsideGlp1;
  const outsideGap = outside ? Math.max(ownGap, leastGapHours(outside)) : 0;
  if (outside && Math.abs(daysBetween(outside.lastDoseOn, firstDose.dueDate)) * 24 < outsideGap) {
    return {
      startDate: `The member reports ${doseText(outside)} on ${formatDate(outside.lastDoseOn, 'EEE d MMM')}. The first dose must be at least ${outsideGap} hours after it. Choose a later day.`,
    };
  }

  const gapAfter = (dose: Dose): number => Math.max(ownGap, leastGapHours(dose));
  const tooClose = earlierDoses.findLast(
    dose => dose.status !== 'skipped' && hoursApart(dose, firstDose) < gapAfter(dose),
  );
  const day = ({ dueDate }: Dose): string => formatDate(dueDate, 'EEE d MMM');
  return (
    tooClose && {
      startDate: `A dose on ${day(firstDose)} would be within ${gapAfter(tooClose)} hours of the dose of ${day(tooClose)}. Choose a later day.`,
    }
  );
}
