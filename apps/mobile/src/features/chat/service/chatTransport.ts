import {
  type Account,
  type ChatEvent,
  type ChatMessage,
  type ChatPayload,
  type ChatReplies,
  Problem,
  type RefusedEvent,
  type UnreadEvent,
} from '@stepwell/domain';
import type { Socket } from 'socket.io-client';
import { createUnreachableProblem } from '../../../services/http.ts';

const ACK_TIMEOUT_MS = 15_000;

export interface ChatListeners {
  onConnectionChange: (isConnected: boolean) => void;
  onMessage: (message: ChatMessage) => void;
  onUnread: (event: UnreadEvent) => void;
}

export interface ChatTransport {
  isConnected: () => boolean;
  /** Rejects with a `Problem`. Its code is `unreachable` if no acknowledgement arrives. */
  request: <Event extends ChatEvent>(
    event: Event,
    payload: ChatPayload<Event>,
  ) => Promise<ChatReplies[Event]>;
}

export type OpenChatTransport = (
  session: { socket: Socket; account: Account },
  listeners: ChatListeners,
) => ChatTransport;

export const openSocketTransport: OpenChatTransport = ({ socket }, listeners) => {
  socket
    .on('connect', () => listeners.onConnectionChange(true))
    .on('disconnect', () => listeners.onConnectionChange(false))
    .on('message', listeners.onMessage)
    .on('unread', listeners.onUnread);

  return {
    isConnected: () => socket.connected,
    async request<Event extends ChatEvent>(event: Event, payload: ChatPayload<Event>) {
      // Socket.IO would buffer the event and emit it after the next connect, out of order.
      if (!socket.connected) throw createUnreachableProblem();
      const reply = (await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(event as string, payload)
        .catch(() => {
          throw createUnreachableProblem();
        })) as ChatReplies[Event] | RefusedEvent;
      if (!('error' in reply)) return reply;

      // The new handshake is refused too, which returns the app to Sign-in.
      if (reply.error.status === 401) socket.disconnect().connect();
      throw Problem.from(reply.error);
    },
  };
};
