import { z } from 'zod';
import { Id, optional, requiredText, text } from '../api/index.ts';
import {
  ClockTime,
  DAY_MS,
  Instant,
  instantAt,
  type Moment,
  msBetween,
  PlainDate,
  type WallClock,
} from '../time/index.ts';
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

/** Days and times as typed, by the clock of whoever types them. */
export function typedSlotStarts({ now, timeZone }: Moment): z.ZodType<Instant[], WallClock[]> {
  return z.array(z.object({ date: z.string(), time: z.string() })).transform((typed, context) => {
    const starts = typed
      .filter(
        ({ date, time }) => PlainDate.safeParse(date).success && ClockTime.safeParse(time).success,
      )
      .map(({ date, time }) => instantAt(date, time, timeZone));
    const error =
      starts.length < typed.length
        ? 'Give each slot a day and a time.'
        : starts.map(start => slotStartError(start, now)).find(Boolean);
    if (error) context.addIssue(error);
    return starts;
  });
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

export const VisitNote = z
  .object({ outcome: VisitOutcome, notes: text(8000), summary: text(4000) })
  .refine(({ outcome, notes }) => outcome === 'not_attended' || notes !== '', {
    path: ['notes'],
    error: 'Write the note before you sign it.',
  });
export type VisitNote = z.infer<typeof VisitNote>;

export const VisitNoteWithDefaults = z
  .object({
    outcome: VisitOutcome.default('attended'),
    notes: VisitNote.shape.notes.default(''),
    summary: VisitNote.shape.summary.default(''),
  })
  .pipe(VisitNote);

/** Names the draft of a visit's note. */
export function visitNoteKey(consultationId: string): string {
  return `visit-note:${consultationId}`;
}

export const NewNoteAddition = z.object({ text: requiredText(4000, 'Write the addition.') });
