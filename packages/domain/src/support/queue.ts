import { z } from 'zod';
import { Id, requiredText } from '../api/index.ts';
import type { Finding } from '../caseload/finding.ts';
import { Instant } from '../time/index.ts';

export const QueueView = z.enum(['waiting', 'mine', 'resolved']);
export type QueueView = z.infer<typeof QueueView>;

export const SupportNoteInput = z.object({ text: requiredText(1000, 'Write a note.') });

/** Short, because it becomes a flag on the doctor's caseload. */
export const NoteForDoctor = z.object({
  text: requiredText(200, 'Tell the doctor what the member is asking.'),
});

/** Never shown to the member. */
export const SupportNote = z.object({
  id: Id,
  authorName: z.string(),
  text: z.string(),
  forDoctor: z.boolean(),
  createdAt: Instant,
});
export type SupportNote = z.infer<typeof SupportNote>;

/** Nothing in the record says that the question was dealt with, so the doctor resolves the flag. */
export function passedBySupport({ id, authorName, text }: SupportNote): Finding {
  return {
    kind: 'passed_by_support',
    evidence: id,
    urgency: 'today',
    text: `From support (${authorName}): ${text}`,
    audience: ['doctor'],
  };
}
