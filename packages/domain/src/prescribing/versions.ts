import {
  daysBetween,
  type Instant,
  instantAt,
  type Moment,
  type PlainDate,
  plusDays,
} from '../time/index.ts';
import type { Prescription, PrescriptionOrder } from './prescription.ts';

// Every list of versions here runs oldest first.

/** Leaves out the versions that a later one replaced before they had started. */
export function standingVersions<Version extends Prescription>(
  versions: readonly Version[],
): Version[] {
  return versions.filter(
    ({ effectiveAt }, index) => effectiveAt <= (versions[index + 1]?.createdAt ?? effectiveAt),
  );
}

/** The version in force at a moment, whatever its status. */
export function prescriptionAt<Version extends Prescription>(
  versions: readonly Version[],
  instant: Instant,
): Version | undefined {
  return standingVersions(versions).findLast(({ effectiveAt }) => effectiveAt <= instant);
}

/** A device's clock can lag the server's, yet a version that it holds has certainly been written. */
export function noEarlierThan(versions: readonly Prescription[], now: Instant): Instant {
  const lastWritten = versions.at(-1)?.createdAt ?? now;
  return lastWritten > now ? lastWritten : now;
}

/** The version in force, or the first one while it has yet to start. */
export function leadingVersion<Version extends Prescription>(
  versions: readonly Version[],
  now: Instant,
): Version | undefined {
  return prescriptionAt(versions, noEarlierThan(versions, now)) ?? versions.at(-1);
}

export function keepsDoseDay(before: Prescription, after: Prescription): boolean {
  return (
    before.frequencyDays === after.frequencyDays &&
    daysBetween(before.firstDoseOn, after.firstDoseOn) % after.frequencyDays === 0
  );
}

type Timing = Pick<Prescription, 'effectiveOn' | 'effectiveAt' | 'firstDoseOn'>;

/** When an order takes effect and when its first dose falls. `moment` is the member's. */
export function timingOf(
  order: Pick<PrescriptionOrder, 'startDate' | 'frequencyDays' | 'firstDoseOn'>,
  versions: readonly Prescription[],
  { now, today, timeZone }: Moment,
): Timing {
  const { startDate, frequencyDays } = order;
  const startsLater = startDate > today;
  const effectiveOn = startsLater ? startDate : today;
  const current = prescriptionAt(versions, now);
  const continues = current?.status === 'active' && current.frequencyDays === frequencyDays;
  const doseDay = order.firstDoseOn ?? (continues ? current.firstDoseOn : startDate);
  const intervalsPassed = Math.max(0, Math.ceil(daysBetween(doseDay, effectiveOn) / frequencyDays));
  return {
    effectiveOn,
    effectiveAt: startsLater ? instantAt(startDate, '00:00', timeZone) : now,
    firstDoseOn: plusDays(doseDay, intervalsPassed * frequencyDays),
  };
}

/** An unbroken stretch on one amount of one medicine. */
export interface DoseStep {
  medicine: string;
  doseMg: number;
  from: PlainDate;
  /** The day on which it gave way, or null while it lasts. */
  until: PlainDate | null;
}

export function doseSteps(versions: readonly Prescription[], now: Instant): DoseStep[] {
  const steps: DoseStep[] = [];
  for (const { medicine, doseMg, status, effectiveOn, effectiveAt } of standingVersions(versions)) {
    if (effectiveAt > now) break;
    const isActive = status === 'active';
    const open = steps.at(-1);
    if (open?.until === null) {
      open.until = effectiveOn;
      // An amount that another replaced on its first day was a correction, not a step.
      if (isActive && open.from === effectiveOn) steps.pop();
    }
    if (!isActive) continue;
    const last = steps.at(-1);
    const continues =
      last?.until === effectiveOn && last.medicine === medicine && last.doseMg === doseMg;
    if (continues) last.until = null;
    else steps.push({ medicine, doseMg, from: effectiveOn, until: null });
  }
  return steps;
}
