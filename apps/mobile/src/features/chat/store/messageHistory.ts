import {
  type Api,
  CHAT_LIMITS,
  type ChatMessage,
  chatRoutes,
  type UnreadEvent,
} from '@stepwell/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from '../service/chatStorage.ts';
import type { ChatTransport } from '../service/chatTransport.ts';
import { mergeNewestPage } from './mergeNewestPage.ts';

export interface HistoryState {
  /** Ascending by `seq`, without gaps. Undefined until the first load. */
  messages?: ChatMessage[];
  readSeq: number;
  otherReadSeq: number;
  /** Why the last catch-up failed. */
  error?: unknown;
}

interface HistoryDependencies {
  transport: ChatTransport;
  api: Api;
  storage?: JsonStorage;
}

/** The client's copy of one thread's stored messages. */
export class MessageHistory {
  readonly state: StoreApi<HistoryState>;
  private readonly storageKey: string;
  private lastTask = Promise.resolve();

  constructor(
    private readonly threadId: string,
    private readonly dependencies: HistoryDependencies,
  ) {
    this.storageKey = `chat/${threadId}/history`;
    const stored = dependencies.storage?.read<HistoryState>(this.storageKey);
    this.state = createStore(() => stored ?? { readSeq: 0, otherReadSeq: 0 });
  }

  getLastSeq(): number {
    return this.state.getState().messages?.at(-1)?.seq ?? 0;
  }

  /** Fetches the messages after the last known `seq`. Used on open and on reconnect. */
  catchUp(): Promise<void> {
    return this.enqueue(() => this.fetchNewestPage());
  }

  async loadEarlierPage(): Promise<void> {
    const firstSeq = this.state.getState().messages?.[0]?.seq ?? 1;
    if (firstSeq === 1) return;
    const { items } = await this.dependencies.api(chatRoutes.messages, {
      params: { id: this.threadId },
      query: { cursor: String(firstSeq - 1) },
    });
    const { messages = [] } = this.state.getState();
    if (messages[0]?.seq === firstSeq) this.update({ messages: [...items, ...messages] });
  }

  async markRead(): Promise<void> {
    const payload = { threadId: this.threadId, upToSeq: this.getLastSeq() };
    await this.receiveUnread(await this.dependencies.transport.request('read', payload));
  }

  receiveMessage(message: ChatMessage): Promise<void> {
    return this.enqueue(async () => {
      const { messages } = this.state.getState();
      if (messages && message.seq === this.getLastSeq() + 1)
        this.update({ messages: [...messages, message] });
      else if (message.seq > this.getLastSeq()) await this.fetchNewestPage();
    });
  }

  receiveUnread({ lastSeq, readSeq, otherReadSeq }: UnreadEvent): Promise<void> {
    // Events from two server instances can arrive out of order.
    const current = this.state.getState();
    this.update({
      readSeq: Math.max(current.readSeq, readSeq),
      otherReadSeq: Math.max(current.otherReadSeq, otherReadSeq),
    });
    return this.enqueue(async () => {
      if (lastSeq > this.getLastSeq()) await this.fetchNewestPage();
    });
  }

  /** Runs tasks one at a time, so that an older `join` reply cannot replace newer messages. */
  private enqueue(task: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask.then(task);
    return this.lastTask;
  }

  private async fetchNewestPage(): Promise<void> {
    try {
      const { items, readSeq, otherReadSeq } = await this.dependencies.transport.request('join', {
        threadId: this.threadId,
        // One message of overlap shows whether the server's thread still continues this copy.
        afterSeq: Math.max(0, this.getLastSeq() - 1),
      });
      this.update({
        messages: mergeNewestPage(this.state.getState().messages ?? [], items),
        readSeq,
        otherReadSeq,
        error: undefined,
      });
    } catch (error) {
      this.state.setState({ error });
    }
  }

  private update(change: Partial<HistoryState>): void {
    this.state.setState(change);
    const { messages, readSeq, otherReadSeq } = this.state.getState();
    this.dependencies.storage?.write(this.storageKey, {
      messages: messages?.slice(-CHAT_LIMITS.page),
      readSeq,
      otherReadSeq,
    });
  }
}
