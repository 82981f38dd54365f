import { z } from 'zod';
import { Id, requiredText } from '../api/index.ts';
import { Role } from '../auth/index.ts';
import { Instant } from '../time/index.ts';

export const CHAT_LIMITS = {
  characters: 4000,
  perMinute: 60,
  page: 50,
  savedReplies: 50,
  minutesBeforeEmail: 15,
};

export const MessageText = requiredText(CHAT_LIMITS.characters, 'Write a message.');

/** A message's number within its thread. The first is 1, and none is skipped. */
export const MessageSeq = z.int32().min(0);

/** A reference and nothing more: each reader looks it up with their own access. */
export const MessageCard = z.object({
  kind: z.enum(['care_plan', 'diet_plan', 'prescription', 'consultation']),
  id: Id,
});
export type MessageCard = z.infer<typeof MessageCard>;

export const ChatMessage = z.object({
  id: Id,
  threadId: Id,
  seq: MessageSeq,
  clientId: z.string().nullable(),
  senderId: Id,
  senderName: z.string(),
  senderRole: Role,
  /** Typed in the thread, written elsewhere (as on a food diary), or a record of something done. */
  kind: z.enum(['text', 'comment', 'event']),
  text: z.string(),
  card: MessageCard.nullable(),
  createdAt: Instant,
});
export type ChatMessage = z.infer<typeof ChatMessage>;

export const SavedReply = z.object({ id: Id, text: MessageText });
export type SavedReply = z.infer<typeof SavedReply>;
