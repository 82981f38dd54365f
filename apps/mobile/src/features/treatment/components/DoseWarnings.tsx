import {
  doseCrowdingNext,
  formatDate,
  justMissed,
  leastGapHours,
  type Moment,
  type TakenDose,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/index.ts';
import { useClinic } from '../../../hooks/index.ts';
import type { Treatment } from '../hooks/useTreatment.ts';
import { CallLink } from './CallLink.tsx';
import { whenText } from './doseWords.ts';

export function GapWarning({ last, moment }: { last: TakenDose; moment: Moment }): ReactNode {
  const phone = useClinic()?.phone;
  return (
    <Banner
      tone="danger"
      title="Contact your doctor before you take this dose."
      text={`It falls within ${leastGapHours(last)} hours of the one you took ${whenText(last.takenAt, moment)}.`}
      action={<CallLink phone={phone} />}
    />
  );
}

/** What a member must know before the next dose. */
export function DoseWarnings({
  treatment: { current, doses, moment },
}: {
  treatment: Treatment;
}): ReactNode {
  if (current?.status !== 'active') return null;
  const crowding = doseCrowdingNext(doses, moment);
  if (crowding) return <GapWarning last={crowding} moment={moment} />;
  const missed = justMissed(doses, moment);
  if (!missed) return null;
  return (
    <Banner
      title={`Missed dose, ${formatDate(missed.dueDate, 'EEE d MMM')}.`}
      text="If you took it, log it. If not, ask your doctor what to do."
    />
  );
}
