import { z } from 'zod';
import { Id, IdParams, listOf, optional, type Route } from '../api/index.ts';
import { Person } from '../auth/index.ts';
import { Instant } from '../time/index.ts';
import {
  CancelReason,
  NewNoteAddition,
  SlotOffer,
  VisitDecline,
  VisitNoteWithDefaults,
  VisitRequest,
} from './bodies.ts';
import { Consultation, ConsultationDetail, ConsultationStatus, VisitMode } from './consultation.ts';
import { WeeklyHours } from './hours.ts';
import { MeetingLink } from './meetingLink.ts';

/** Open slots change with everyone's bookings, so they are announced apart from a member's own. */
export const OPEN_SLOTS_TOPIC = 'slots';

export const DoctorIntroduction = Person.extend({
  qualifications: z.string().nullable(),
  introduction: z.string().nullable(),
});
export type DoctorIntroduction = z.infer<typeof DoctorIntroduction>;

const topic = 'consultations';
const move = { method: 'POST', topic, params: IdParams, reply: ConsultationDetail } as const;
const LinkBody = z.object({ link: MeetingLink });

export const consultationRoutes = {
  list: {
    method: 'GET',
    path: '/consultations',
    summary: 'A doctor’s or a member’s consultations, by time; `offered` gives the open slots',
    topic,
    query: z.object({
      status: ConsultationStatus.optional(),
      from: Instant.optional(),
      before: Instant.optional(),
      cursor: z
        .string()
        .transform(cursor => cursor.split('_'))
        .pipe(z.tuple([Instant, Id], 'Pass the `next` of the page before.'))
        .optional(),
    }),
    reply: listOf(Consultation),
  },
  ofMember: {
    method: 'GET',
    path: '/members/:id/consultations',
    summary: 'All of a member’s bookings and the slots kept for them, by time',
    topic,
    params: IdParams,
    reply: listOf(Consultation),
  },
  get: {
    method: 'GET',
    path: '/consultations/:id',
    summary: 'One consultation',
    topic,
    params: IdParams,
    reply: ConsultationDetail,
  },
  offer: {
    method: 'POST',
    path: '/consultations',
    summary: 'Offer one slot, to the caseload or to one member',
    topic,
    body: SlotOffer,
    reply: ConsultationDetail,
  },
  withdraw: {
    ...move,
    path: '/consultations/:id/withdraw',
    summary: 'Take a slot off offer, unless someone has requested it meanwhile',
    body: z.object({}),
  },
  request: {
    ...move,
    path: '/consultations/:id/request',
    summary: 'Ask for an open slot, as a new booking or in place of another',
    body: VisitRequest,
  },
  confirm: {
    ...move,
    path: '/consultations/:id/confirm',
    summary: 'Confirm a request, with an https: or tel: link',
    body: LinkBody,
  },
  changeLink: {
    ...move,
    path: '/consultations/:id/link',
    summary: 'Correct the link of a confirmed consultation',
    body: LinkBody,
  },
  decline: {
    ...move,
    path: '/consultations/:id/decline',
    summary: 'Decline a request, with a reason and other slots',
    body: VisitDecline,
  },
  cancel: {
    ...move,
    path: '/consultations/:id/cancel',
    summary: 'Cancel a consultation before it starts',
    body: z.object({ reason: optional(CancelReason) }),
  },
  sign: {
    ...move,
    path: '/consultations/:id/done',
    summary: 'Sign the note, and mark the visit as attended or not',
    body: VisitNoteWithDefaults,
  },
  addToNote: {
    ...move,
    path: '/consultations/:id/additions',
    summary: 'Add a dated addition to a signed note',
    body: NewNoteAddition,
  },
  hours: {
    method: 'GET',
    path: '/hours',
    summary: 'The doctor’s weekly hours, and the links that they used last',
    topic,
    reply: z.object({
      hours: WeeklyHours.nullable(),
      lastLinks: z.partialRecord(VisitMode, z.string()),
    }),
  },
  setHours: {
    method: 'PUT',
    path: '/hours',
    summary: 'Set the weekly hours; answers with the bookings that are kept outside them',
    topic,
    body: WeeklyHours,
    reply: z.object({ keptOutside: z.array(Consultation) }),
  },
  doctor: {
    method: 'GET',
    path: '/profile/doctor',
    summary: 'The member’s doctor, with qualifications and introduction',
    topic: 'profile',
    reply: z.object({ doctor: DoctorIntroduction.nullable() }),
  },
} satisfies Record<string, Route>;
