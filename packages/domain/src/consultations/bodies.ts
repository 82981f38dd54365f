import { z } from 'zod';
import { Id, optional, requiredText, text } from '../api/index.ts';
import { DAY_MS, Instant, msBetween } from '../time/index.ts';
import { VisitMode, VisitOutcome, VisitTopic } from './consultation.ts';
import { SlotMinutes } from './hours.ts';

const OfferedTime = z.object({
  slotStart: Instant,
  /** Without one, the member chooses. */
  mode: optional(VisitMode),
  /** Without it, the slot is as long as those of the doctor's weekly hours. */
  minutes: optional(SlotMinutes),
});

export const SlotOffer = OfferedTime.extend({
  /** Keeps the slot for this member. */
  userId: optional(Id),
});
export type SlotOffer = z.infer<typeof SlotOffer>;

export function slotStartError(slotStart: Instant, now: Instant): string | undefined {
  if (slotStart <= now) return 'Choose a time that is still to come.';
  return msBetween(now, slotStart) > 366 * DAY_MS ? 'Choose a time within a year.' : undefined;
}

export const VisitReason = text(1000);

export const VisitRequest = z.object({
  mode: optional(VisitMode),
  topic: optional(VisitTopic),
  reason: optional(VisitReason),
  /** Reschedules this booking. */
  replacesId: optional(Id),
});
export type VisitRequest = z.infer<typeof VisitRequest>;

export const CancelReason = text(500);
export const MOST_OTHER_SLOTS = 3;

export const VisitDecline = z.object({
  reason: CancelReason.min(1, 'Tell the member why.'),
  /** Kept for this member in place of the time that they asked for. */
  otherSlots: z
    .array(OfferedTime)
    .max(MOST_OTHER_SLOTS, `Offer at most ${MOST_OTHER_SLOTS} other times.`)
    .default([]),
});
export type VisitDecline = z.infer<typeof VisitDecline>;

export const VisitNote = z.object({
  outcome: VisitOutcome.default('attended'),
  notes: text(8000).default(''),
  summary: text(4000).default(''),
});
export type VisitNote = z.infer<typeof VisitNote>;

/** Names the draft of a visit's note. */
export function visitNoteKey(consultationId: string): string {
  return `visit-note:${consultationId}`;
}

export const SignedVisitNote = VisitNote.refine(
  ({ outcome, notes }) => outcome === 'not_attended' || notes !== '',
  { path: ['notes'], error: 'Write the note before you sign it.' },
);

export const NewNoteAddition = z.object({ text: requiredText(4000, 'Write the addition.') });
