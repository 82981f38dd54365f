import {
  type CancelCause,
  clocksDifferAt,
  type Consultation,
  dayAndTime,
  firstName,
  formatDate,
  type Instant,
  isUpcomingVisit,
  wallClock,
  zoneNameAt,
} from '@stepwell/domain';
import { useMoment, useSession } from '../../../hooks/index.ts';
import type { Tone } from '../../../theme/index.ts';

interface StatusWords {
  text: string;
  tone: Tone;
}

const CANCELLED: Record<CancelCause, string> = {
  by_member: 'Cancelled',
  by_doctor: 'Cancelled',
  doctor_changed: 'Cancelled',
  declined: 'Declined',
  expired: 'Expired',
  rescheduled: 'Moved',
};

function statusOf(visit: Consultation, isDoctor: boolean, now: Instant): StatusWords {
  const { status, cancelCause, outcome, slotEnd } = visit;
  const isUpcoming = isUpcomingVisit(visit, now);
  if (cancelCause) return { text: CANCELLED[cancelCause], tone: 'muted' };
  if (outcome === 'attended') return { text: 'Done', tone: 'success' };
  if (outcome) return { text: 'Not attended', tone: 'warning' };
  if (status === 'offered') return { text: 'Offered', tone: 'accent' };
  if (status === 'requested')
    return isUpcoming ? { text: 'Requested', tone: 'warning' } : { text: 'Expired', tone: 'muted' };
  if (isDoctor && slotEnd <= now) return { text: 'Unsigned', tone: 'warning' };
  return isUpcoming ? { text: 'Confirmed', tone: 'success' } : { text: 'Ended', tone: 'muted' };
}

interface VisitWords {
  status: (visit: Consultation) => StatusWords;
  /** "Tue 30 Mar, 14:00", in the viewer's zone. */
  when: (visit: Consultation) => string;
  /** The same, after the other side's name. */
  whoAndWhen: (visit: Consultation) => string;
  /** Names the viewer's zone, if the other side's clock differs. */
  zone: (visit: Consultation) => string | undefined;
  /** Adds what the other side's clock shows. */
  bothZones: (visit: Consultation) => string | undefined;
}

export function useVisitWords(): VisitWords {
  const moment = useMoment();
  const isDoctor = useSession().account.role === 'doctor';
  const when = ({ slotStart }: Consultation): string => dayAndTime(slotStart, moment);
  const otherZone = (visit: Consultation): string =>
    (isDoctor ? visit.memberTimeZone : null) ?? visit.doctorTimeZone;
  const zone = (visit: Consultation): string | undefined =>
    clocksDifferAt(visit.slotStart, moment.timeZone, otherZone(visit))
      ? zoneNameAt(visit.slotStart, moment.timeZone)
      : undefined;

  return {
    status: visit => statusOf(visit, isDoctor, moment.now),
    when,
    whoAndWhen: visit =>
      `${isDoctor ? visit.memberName : (visit.coverName ?? visit.doctorName)} · ${when(visit)}`,
    zone,
    bothZones(visit) {
      const name = zone(visit);
      const { date, time } = wallClock(visit.slotStart, otherZone(visit));
      const other = isDoctor ? firstName(visit.memberName ?? '') : 'your doctor';
      return name && `${name} · ${formatDate(date, 'EEE')} ${time} for ${other}`;
    },
  };
}
