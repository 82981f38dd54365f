import { min } from 'd3-array';
import type { Assessment, Finding } from '../caseload/finding.ts';
import { dateIn, type Moment, shortDate } from '../time/index.ts';
import type { Consultation, SlotTime } from './consultation.ts';

type Booking = SlotTime & Pick<Consultation, 'id' | 'status'>;

function forDoctor(kind: string, words: string, booking: Booking, moment: Moment): Finding {
  const date = shortDate(dateIn(booking.slotStart, moment.timeZone), moment.today);
  return {
    kind,
    evidence: booking.id,
    urgency: 'follow_up',
    text: `${words} ${date}`,
    audience: ['doctor'],
  };
}

/** A request is flagged until it is answered or expires, and a visit from its end until it is signed. */
export function assessConsultations(bookings: readonly Booking[], moment: Moment): Assessment {
  const { now } = moment;
  const waiting = bookings.filter(
    ({ status, slotStart }) => status === 'requested' && now < slotStart,
  );
  const confirmed = bookings.filter(({ status }) => status === 'confirmed');
  const unsigned = confirmed.filter(({ slotEnd }) => slotEnd <= now);
  return {
    findings: [
      ...waiting.map(request => forDoctor('slot_to_confirm', 'Slot to confirm', request, moment)),
      ...unsigned.map(visit => forDoctor('note_to_sign', 'Note to sign', visit, moment)),
    ],
    recheckAt: min([
      ...waiting.map(({ slotStart }) => slotStart),
      ...confirmed.map(({ slotEnd }) => slotEnd).filter(slotEnd => now < slotEnd),
    ]),
  };
}
