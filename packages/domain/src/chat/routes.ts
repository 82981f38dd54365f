import { z } from 'zod';
import { Id, IdParams, listOf, optional, type Route } from '../api/index.ts';
import { ChatMessage, MessageSeq, SavedReply } from './message.ts';
import { Thread } from './thread.ts';

export const ChatPaging = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'Use the cursor that the last page gave.')
    .optional(),
});

/** With `upToSeq`, the action is refused if a later message has arrived unseen. */
export const SeenUpTo = z.object({ upToSeq: optional(MessageSeq) });

export const chatRoutes = {
  threads: {
    method: 'GET',
    path: '/threads',
    summary: 'A member’s three threads, or those that staff answer, longest wait first',
    topic: 'chat',
    query: ChatPaging.extend({ memberId: Id.optional() }),
    reply: listOf(Thread).extend({ waiting: z.int() }),
  },
  messages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'The newest page of a thread, in order; `next` leads to earlier messages',
    topic: 'chat',
    params: IdParams,
    query: ChatPaging,
    reply: listOf(ChatMessage),
  },
  noReplyNeeded: {
    method: 'POST',
    path: '/threads/:id/no-reply-needed',
    summary: 'End a thread’s wait without answering',
    topic: 'chat',
    params: IdParams,
    body: SeenUpTo,
  },
  savedReplies: {
    method: 'GET',
    path: '/saved-replies',
    summary: 'One’s own saved replies',
    topic: 'savedReplies',
    reply: listOf(SavedReply),
  },
  saveReply: {
    method: 'PUT',
    path: '/saved-replies/:id',
    summary: 'Add or change a saved reply',
    topic: 'savedReplies',
    params: IdParams,
    body: SavedReply.pick({ text: true }),
  },
  deleteReply: {
    method: 'DELETE',
    path: '/saved-replies/:id',
    summary: 'Delete a saved reply',
    topic: 'savedReplies',
    params: IdParams,
  },
} satisfies Record<string, Route>;
