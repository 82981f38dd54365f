import { type ChatMessage, dateIn, type PlainDate } from '@stepwell/domain';
import type { PendingMessage } from '../store/messageOutbox.ts';

export type MessageRow = { key: string } & (
  | { type: 'day'; date: PlainDate }
  | { type: 'unreadMarker' }
  | { type: 'stored'; message: ChatMessage; isFirstFromSender: boolean }
  | { type: 'pending'; message: PendingMessage }
);

interface RowSource {
  messages: ChatMessage[];
  pending: PendingMessage[];
  firstUnreadSeq?: number;
  timeZone: string;
}

/** The rows of a thread's list, oldest first. */
export function buildMessageRows({
  messages,
  pending,
  firstUnreadSeq,
  timeZone,
}: RowSource): MessageRow[] {
  const rows: MessageRow[] = [];
  let previousDate: PlainDate | undefined;
  for (const message of messages) {
    const date = dateIn(message.createdAt, timeZone);
    if (date !== previousDate) rows.push({ type: 'day', key: `day-${message.id}`, date });
    if (message.seq === firstUnreadSeq) rows.push({ type: 'unreadMarker', key: 'unread' });

    const previous = rows.at(-1);
    const isSameSender =
      previous?.type === 'stored' &&
      previous.message.kind !== 'event' &&
      previous.message.senderId === message.senderId;
    rows.push({ type: 'stored', key: message.id, message, isFirstFromSender: !isSameSender });
    previousDate = date;
  }

  // A message whose acknowledgement was lost is both stored and pending until it is resent.
  const storedClientIds = new Set(messages.map(({ clientId }) => clientId));
  for (const message of pending) {
    if (!storedClientIds.has(message.clientId))
      rows.push({ type: 'pending', key: message.clientId, message });
  }
  return rows;
}
