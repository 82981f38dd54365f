import type { Prescription } from '../prescribing/prescription.ts';
import { keepsDoseDay, standingVersions } from '../prescribing/versions.ts';

export interface PrescriptionNews {
  /** None for a first prescription. */
  before: Prescription | undefined;
  after: Prescription;
  /** The versions whose note the member has yet to read. */
  noted: Prescription[];
}

const MOST_NOTES = 3;

export function hasSameTerms(one: Prescription, other: Prescription): boolean {
  return (
    one.status === other.status &&
    one.medicine === other.medicine &&
    one.doseMg === other.doseMg &&
    (one.status !== 'active' || keepsDoseDay(one, other))
  );
}

/** What has changed since the version that the member acknowledged. A later hold hides no change. */
export function prescriptionNews(
  versions: readonly Prescription[],
  acknowledged: number,
): PrescriptionNews | undefined {
  const after = versions.at(-1);
  if (!after || after.version <= acknowledged) return undefined;
  const unread = standingVersions(versions).filter(({ version }) => version > acknowledged);
  const earlier = [
    ...versions.filter(({ version }) => version === acknowledged),
    ...unread.slice(0, -1),
  ];
  return {
    before: earlier.findLast(version => !hasSameTerms(version, after)) ?? earlier.at(-1),
    after,
    noted: unread.filter(({ note }) => note).slice(-MOST_NOTES),
  };
}
