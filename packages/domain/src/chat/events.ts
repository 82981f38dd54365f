import { z } from 'zod';
import { Id, optional, requiredText } from '../api/index.ts';
import { type ChatMessage, MessageCard, MessageSeq, MessageText } from './message.ts';

/** What a client sends over the socket. Each is acknowledged with its reply or a `RefusedEvent`. */
export const chatEvents = {
  join: z.object({ threadId: Id, afterSeq: MessageSeq.default(0) }),
  message: z.object({
    threadId: Id,
    text: MessageText,
    /** Sent again with the same one, a message is stored once. */
    clientId: optional(requiredText(100, 'Give a client id.')),
    card: optional(MessageCard),
  }),
  /** Without `upToSeq`, everything so far has been read. */
  read: z.object({ threadId: Id, upToSeq: optional(MessageSeq) }),
};

export type ChatEvent = keyof typeof chatEvents;
export type ChatPayload<Event extends ChatEvent> = z.output<(typeof chatEvents)[Event]>;

/** The server's `unread` event: where both sides have read to, as one of them sees it. */
export interface UnreadEvent {
  threadId: string;
  count: number;
  lastSeq: number;
  readSeq: number;
  otherReadSeq: number;
}

export interface ChatReplies {
  /** The newest page of the messages after `afterSeq`, oldest first. */
  join: UnreadEvent & { items: ChatMessage[] };
  message: ChatMessage;
  read: UnreadEvent;
}
