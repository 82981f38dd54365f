import type {
  Account,
  ChatEvent,
  ChatMessage,
  ChatPayload,
  ChatReplies,
  UnreadEvent,
} from '@stepwell/domain';
import { ports as real } from '../../apps/mobile/src/config/ports.ts';
import type { Ports } from '../../apps/mobile/src/config/portTypes.ts';
import type {
  ChatTransport,
  OpenChatTransport,
} from '../../apps/mobile/src/features/chat/service/chatTransport.ts';
import { createUnreachableProblem } from '../../apps/mobile/src/services/http.ts';

const DROP_COMMAND = '/drop';
const DROP_DURATION_MS = 10_000;
const ECHO_DELAY_MS = 600;

/** In-memory chat that echoes each message. The message `/drop` disconnects it for ten seconds. */
export const openEchoTransport: OpenChatTransport = ({ account }, listeners) => {
  const messages: ChatMessage[] = [];
  let isConnected = true;

  const listMessages = (threadId: string): ChatMessage[] =>
    messages.filter(message => message.threadId === threadId);

  function setConnected(value: boolean): void {
    isConnected = value;
    listeners.onConnectionChange(value);
  }

  function storeMessage(payload: ChatPayload<'message'>, sender: Account): ChatMessage {
    const message: ChatMessage = {
      ...payload,
      id: `echo-${Date.now()}-${messages.length}`,
      seq: listMessages(payload.threadId).length + 1,
      senderId: sender.userId,
      senderName: sender.displayName,
      senderRole: sender.role,
      kind: 'text',
      createdAt: new Date().toISOString(),
    };
    messages.push(message);
    return message;
  }

  function getReadState({ threadId }: { threadId: string }): UnreadEvent {
    const lastSeq = listMessages(threadId).length;
    return { threadId, count: 0, lastSeq, readSeq: lastSeq, otherReadSeq: lastSeq };
  }

  function handleMessage(payload: ChatPayload<'message'>): ChatMessage {
    if (payload.text === DROP_COMMAND) {
      setConnected(false);
      setTimeout(() => setConnected(true), DROP_DURATION_MS);
    }
    const role = account.role === 'member' ? 'support' : 'member';
    setTimeout(() => {
      const echo = storeMessage(
        { ...payload, clientId: null },
        { userId: 'echo', displayName: 'Echo', email: '', role },
      );
      if (isConnected) listeners.onMessage(echo);
    }, ECHO_DELAY_MS);
    return storeMessage(payload, account);
  }

  const handlers: { [Event in ChatEvent]: (payload: ChatPayload<Event>) => ChatReplies[Event] } = {
    join: payload => ({
      ...getReadState(payload),
      items: listMessages(payload.threadId).slice(payload.afterSeq),
    }),
    message: handleMessage,
    read: getReadState,
  };
  const request: ChatTransport['request'] = async (event, payload) => {
    if (!isConnected) throw createUnreachableProblem();
    return handlers[event](payload);
  };
  return { isConnected: () => isConnected, request };
};

export const ports: Ports = { ...real, openChatTransport: openEchoTransport };
