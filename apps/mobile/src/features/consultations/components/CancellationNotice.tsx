import { nextVisit } from '@stepwell/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useOwnConsultations } from '../hooks/useConsultations.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';

/** A visit that the clinic declined or cancelled. It shows until its time passes or another is booked. */
export function CancellationNotice(): ReactNode {
  const { now } = useMoment();
  const words = useVisitWords();
  const visits = useOwnConsultations().data?.items ?? [];
  const cancelled = visits.find(
    ({ cancelCause, slotStart }) =>
      cancelCause &&
      cancelCause !== 'by_member' &&
      cancelCause !== 'rescheduled' &&
      slotStart > now,
  );
  if (!cancelled || nextVisit(visits, now)) return null;
  return (
    <Banner
      icon={CalendarX}
      title={`${words.status(cancelled).text}: ${words.when(cancelled)}.`}
      text={cancelled.cancelReason ?? 'Book another time from the Care tab.'}
    />
  );
}
