import { type ChatMessage, type MessageCard, Problem } from '@stepwell/domain';
import { v7 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isUnreachable, messageOf } from '../../../services/http.ts';
import type { JsonStorage } from '../service/chatStorage.ts';
import type { ChatTransport } from '../service/chatTransport.ts';

export interface MessageContent {
  text: string;
  card: MessageCard | null;
}

export interface PendingMessage extends MessageContent {
  clientId: string;
  failure?: {
    reason: string;
    /** A transient failure is retried on the next connect; any other waits for `retry`. */
    isTransient: boolean;
  };
}

interface OutboxDependencies {
  transport: ChatTransport;
  storage: JsonStorage;
  onStored: (message: ChatMessage) => Promise<void>;
}

/** One thread's unacknowledged messages. They are persisted first, then sent in order. */
export class MessageOutbox {
  readonly state: StoreApi<{ pending: PendingMessage[] }>;
  private readonly storageKey: string;
  private isFlushing = false;

  constructor(
    private readonly threadId: string,
    private readonly dependencies: OutboxDependencies,
  ) {
    this.storageKey = `chat/${threadId}/outbox`;
    this.state = createStore(() => ({
      pending: dependencies.storage.read<PendingMessage[]>(this.storageKey) ?? [],
    }));
  }

  send(content: MessageContent): Promise<void> {
    this.setPending([...this.getPending(), { ...content, clientId: createUuid() }]);
    return this.flush();
  }

  retry(clientId: string): Promise<void> {
    this.setFailure(clientId, undefined);
    return this.flush();
  }

  retryTransientFailures(): Promise<void> {
    for (const { clientId, failure } of this.getPending()) {
      if (failure?.isTransient) this.setFailure(clientId, undefined);
    }
    return this.flush();
  }

  remove(clientId: string): void {
    this.setPending(this.getPending().filter(message => message.clientId !== clientId));
  }

  private async flush(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    for (let next = this.findNext(); next; next = this.findNext()) await this.transmit(next);
    this.isFlushing = false;
  }

  private async transmit({ clientId, text, card }: PendingMessage): Promise<void> {
    const { transport, onStored } = this.dependencies;
    try {
      await onStored(
        await transport.request('message', { threadId: this.threadId, clientId, text, card }),
      );
      this.remove(clientId);
    } catch (error) {
      const isTransient =
        isUnreachable(error) ||
        (error instanceof Problem && (error.status === 401 || error.status >= 500));
      this.setFailure(clientId, {
        reason: isUnreachable(error) ? 'The connection was lost.' : messageOf(error),
        isTransient,
      });
    }
  }

  private findNext(): PendingMessage | undefined {
    return this.getPending().find(({ failure }) => !failure);
  }

  private getPending(): PendingMessage[] {
    return this.state.getState().pending;
  }

  private setFailure(clientId: string, failure: PendingMessage['failure']): void {
    this.setPending(
      this.getPending().map(message =>
        message.clientId === clientId ? { ...message, failure } : message,
      ),
    );
  }

  private setPending(pending: PendingMessage[]): void {
    if (pending.length > 0) this.dependencies.storage.write(this.storageKey, pending);
    else this.dependencies.storage.remove(this.storageKey);
    this.state.setState({ pending });
  }
}
