import { createEvent } from 'ics';
import { type Consultation, VISIT_MODE_NAMES } from './consultation.ts';
import { numberInLink } from './meetingLink.ts';

/** An iCalendar file. Calendars are often shared, so it says nothing of the reason for the visit. */
export function visitCalendarFile(visit: Consultation): string {
  const { error, value } = createEvent({
    productId: '-//Stepwell//Consultations//EN',
    uid: visit.calendarId,
    sequence: visit.calendarSequence,
    start: Date.parse(visit.slotStart),
    end: Date.parse(visit.slotEnd),
    title: `${VISIT_MODE_NAMES[visit.mode]} consultation with ${visit.coverName ?? visit.doctorName}`,
    location: visit.link ? (numberInLink(visit.link) ?? visit.link) : undefined,
    status: 'CONFIRMED',
    classification: 'PRIVATE',
  });
  if (!value) throw error;
  return value;
}
