import { z } from 'zod';
import { Id } from '../api/index.ts';
import { Instant, MINUTE_MS, msBetween, plusMs } from '../time/index.ts';

export const ConsultationStatus = z.enum([
  'offered',
  'requested',
  'confirmed',
  'done',
  'cancelled',
]);
export type ConsultationStatus = z.infer<typeof ConsultationStatus>;

export const VisitMode = z.enum(['video', 'phone'], 'Choose video or phone.');
export type VisitMode = z.infer<typeof VisitMode>;
export const VISIT_MODE_NAMES: Record<VisitMode, string> = { video: 'Video', phone: 'Phone' };

export const VisitTopic = z.enum(
  ['starting', 'progress', 'side_effects', 'question'],
  'Choose a reason.',
);
export type VisitTopic = z.infer<typeof VisitTopic>;
export const VISIT_TOPIC_NAMES: Record<VisitTopic, string> = {
  starting: 'Starting treatment',
  progress: 'Progress review',
  side_effects: 'Side effects',
  question: 'A question',
};

export const VisitOutcome = z.enum(['attended', 'not_attended'], 'Say whether they attended.');
export type VisitOutcome = z.infer<typeof VisitOutcome>;

const CancelCause = z.enum([
  'by_member',
  'by_doctor',
  'declined',
  'expired',
  'rescheduled',
  'doctor_changed',
]);
export type CancelCause = z.infer<typeof CancelCause>;

/** A slot, and the booking and the visit that it becomes. */
export const Consultation = z.object({
  id: Id,
  /** Null while the slot is open to the whole caseload. */
  userId: Id.nullable(),
  memberName: z.string().nullable(),
  memberTimeZone: z.string().nullable(),
  doctorId: Id,
  doctorName: z.string(),
  /** The colleague who covers for that doctor at this time, and so attends. */
  coverName: z.string().nullable(),
  doctorTimeZone: z.string(),
  slotStart: Instant,
  slotEnd: Instant,
  mode: VisitMode,
  /** The modes that a member may choose from. */
  modes: z.array(VisitMode),
  status: ConsultationStatus,
  /** Set only while the consultation is confirmed. */
  link: z.string().nullable(),
  topic: VisitTopic.nullable(),
  /** What the member wants to discuss, in their own words. */
  reason: z.string().nullable(),
  /** The booking that gives way once this one is confirmed. */
  replacesId: Id.nullable(),
  /** These two pass to a rescheduled booking, so that a calendar moves its event. */
  calendarId: Id,
  calendarSequence: z.int(),
  cancelCause: CancelCause.nullable(),
  cancelReason: z.string().nullable(),
  outcome: VisitOutcome.nullable(),
  summary: z.string().nullable(),
  /** The signed note, which only a doctor is sent. */
  notes: z.string().nullable(),
  signedBy: z.string().nullable(),
  signedAt: Instant.nullable(),
});
export type Consultation = z.infer<typeof Consultation>;

export const NoteAddition = z.object({
  id: Id,
  text: z.string(),
  signedBy: z.string(),
  signedAt: Instant,
});
export type NoteAddition = z.infer<typeof NoteAddition>;

export const ConsultationDetail = Consultation.extend({ additions: z.array(NoteAddition) });
export type ConsultationDetail = z.infer<typeof ConsultationDetail>;

export type SlotTime = Pick<Consultation, 'slotStart' | 'slotEnd'>;

export function slotMinutesOf({ slotStart, slotEnd }: SlotTime): number {
  return msBetween(slotStart, slotEnd) / MINUTE_MS;
}

// A doctor can run late, and the member must still find the link.
const RUNNING_LATE_MS = 30 * MINUTE_MS;

export function isUpcomingVisit(
  { status, slotStart, slotEnd }: SlotTime & Pick<Consultation, 'status'>,
  now: Instant,
): boolean {
  if (status === 'requested') return now < slotStart;
  return status === 'confirmed' && now < plusMs(slotEnd, RUNNING_LATE_MS);
}

/** Of a list in order of time: the first confirmed visit to come, or else the first request. */
export function nextVisit(
  consultations: readonly Consultation[],
  now: Instant,
): Consultation | undefined {
  const upcoming = consultations.filter(visit => isUpcomingVisit(visit, now));
  return upcoming.find(({ status }) => status === 'confirmed') ?? upcoming[0];
}
