import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session } from '../../../services/session.ts';
import { type ChatStorage, createChatStorage } from '../service/chatStorage.ts';
import type { ChatTransport, OpenChatTransport } from '../service/chatTransport.ts';
import { MessageHistory } from './messageHistory.ts';
import { MessageOutbox } from './messageOutbox.ts';

export interface Conversation {
  history: MessageHistory;
  outbox: MessageOutbox;
}

/** Routes one session's chat events to the conversations that it has opened. */
export class ChatClient {
  readonly state: StoreApi<{ isConnected: boolean }>;
  readonly storage: ChatStorage;
  private readonly transport: ChatTransport;
  private readonly conversations = new Map<string, Conversation>();

  constructor(
    private readonly session: Pick<Session, 'account' | 'api' | 'socket' | 'member'>,
    openTransport: OpenChatTransport,
  ) {
    this.storage = createChatStorage(session.account.userId, session.member?.storage);
    this.transport = openTransport(session, {
      onConnectionChange: isConnected => this.handleConnectionChange(isConnected),
      onMessage: message =>
        void this.conversations.get(message.threadId)?.history.receiveMessage(message),
      onUnread: event => void this.conversations.get(event.threadId)?.history.receiveUnread(event),
    });
    this.state = createStore(() => ({ isConnected: this.transport.isConnected() }));
  }

  getConversation(threadId: string): Conversation {
    const conversation = this.conversations.get(threadId) ?? this.createConversation(threadId);
    this.conversations.set(threadId, conversation);
    return conversation;
  }

  private createConversation(threadId: string): Conversation {
    const { transport, storage, session } = this;
    const history = new MessageHistory(threadId, {
      transport,
      api: session.api,
      storage: storage.history,
    });
    const outbox = new MessageOutbox(threadId, {
      transport,
      storage: storage.outbox,
      onStored: message => history.receiveMessage(message),
    });
    // A previous launch may have left messages unsent.
    if (transport.isConnected()) void outbox.retryTransientFailures();
    return { history, outbox };
  }

  private handleConnectionChange(isConnected: boolean): void {
    this.state.setState({ isConnected });
    if (!isConnected) return;
    for (const { outbox } of this.conversations.values()) void outbox.retryTransientFailures();
  }
}
