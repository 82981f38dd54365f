import {
  type Account,
  type Api,
  type ChangedEvent,
  createApi,
  EVERY_TOPIC,
  healthRoutes,
  type ProblemDocument,
  type Transport,
} from '@stepwell/domain';
import { QueryClient } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';
import type { Ports } from '../config/portTypes.ts';
import { Connection } from './connection.ts';
import type { KeyValueStore } from './device/vault.types.ts';
import { httpTransport } from './http.ts';
import { OwnerStorage } from './ownerStorage.ts';
import { present } from './present.ts';
import { createSocket } from './socket.ts';
import { MemberData } from './sync/memberData.ts';

interface SessionParts {
  account: Account;
  token: string;
  ports: Ports;
  store: KeyValueStore;
  onRefused: (code: string) => void;
}

/** Everything that belongs to one sign-in. Nothing in it is shared with the next. */
export class Session {
  readonly account: Account;
  readonly api: Api;
  readonly socket: Socket;
  readonly connection: Connection;
  /** Staff have none: their devices store no member's data. */
  readonly member?: MemberData;
  // The socket says when something has changed, so nothing needs refetching by age.
  readonly queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 60_000,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

  constructor({ account, token, ports, store, onRefused }: SessionParts) {
    this.account = account;
    this.api = createApi(this.watched(httpTransport(ports.serverUrl), onRefused), token);
    if (account.role === 'member')
      this.member = new MemberData(new OwnerStorage(store, account.userId), this.api, present);

    this.socket = createSocket(ports.serverUrl, token).on('changed', ({ topic }: ChangedEvent) =>
      this.catchUp(topic),
    );
    this.connection = new Connection(this.socket, {
      catchUp: () => this.catchUp(EVERY_TOPIC),
      probe: () => void this.api(healthRoutes.health).catch(() => undefined),
      refused: onRefused,
    });
    this.connection.start(ports.serverUrl);
  }

  async refetch(topic: string): Promise<void> {
    const filter = topic === EVERY_TOPIC ? undefined : { queryKey: [topic] };
    // A first fetch that is still under way may have been answered before the change.
    await this.queries.cancelQueries(filter);
    await this.queries.invalidateQueries(filter);
  }

  close(): void {
    this.connection.stop();
    this.member?.close();
    this.queries.clear();
  }

  private catchUp(topic: string): void {
    void this.refetch(topic);
    if (topic === 'logs') void this.member?.sync.syncLogs();
    if (topic === 'profile' || topic === EVERY_TOPIC) void this.member?.sync.catchUp();
  }

  private watched(transport: Transport, onRefused: SessionParts['onRefused']): Transport {
    return async request => {
      const response = await transport(request).catch((error: unknown) => {
        this.connection.recordRequestResult(false);
        throw error;
      });
      this.connection.recordRequestResult(true);
      const code = (response.json as ProblemDocument | undefined)?.code;
      if (response.status === 401 && code) onRefused(code);
      return response;
    };
  }
}
