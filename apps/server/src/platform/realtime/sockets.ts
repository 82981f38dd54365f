import { Inject, type OnApplicationShutdown } from '@nestjs/common';
import { type OnGatewayInit, WebSocketServer } from '@nestjs/websockets';
import { Problem, type Role } from '@stepwell/domain';
import type { Server, Socket } from 'socket.io';
import type { Actor } from '../access/actor.ts';
import { Sessions } from '../access/sessions.ts';
import { Jobs } from '../jobs.ts';
import { ServerLog } from '../log.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { Gateway } from './gateway.ts';
import { Relay } from './relay.ts';

/** Every socket is in three rooms: its user's id, its role and its token's hash. */
export type Room = Role | (string & {});

/** Signs sockets in, and reaches them on whichever instance they are. */
@Gateway()
export class Sockets implements OnGatewayInit, OnApplicationShutdown {
  @WebSocketServer() readonly io!: Server;
  private relay?: Relay;

  constructor(
    private readonly sessions: Sessions,
    private readonly log: ServerLog,
    @Inject(SETTINGS) private readonly settings: Settings,
    jobs: Jobs,
  ) {
    jobs.every(30, 'Closing lapsed sockets', () => this.closeLapsed());
  }

  afterInit(io: Server): void {
    const { DATABASE_URL } = this.settings;
    if (DATABASE_URL) this.relay = new Relay(io, DATABASE_URL, this.log);
    io.use((socket, next) => {
      this.admit(socket).then(
        () => next(),
        (error: unknown) => {
          const refused = error instanceof Problem;
          const data = { code: refused ? error.code : 'unavailable' };
          next(Object.assign(new Error(refused ? 'unauthorized' : 'unavailable'), { data }));
        },
      );
    });
  }

  emit(rooms: Room[], event: string, payload: unknown): void {
    // To Socket.IO, no rooms means everyone.
    if (rooms.length > 0) this.io.to(rooms).emit(event, payload);
  }

  /** They hear it through `io.on(event)`. */
  tellOtherInstances(event: string, payload: unknown): void {
    if (this.relay) this.io.serverSideEmit(event, payload);
  }

  close(room: Room): void {
    // The adapter would close this instance's sockets only after it has told the others.
    this.io.local.in(room).disconnectSockets(true);
    this.io.in(room).disconnectSockets(true);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.relay?.close();
  }

  private async admit(socket: Socket): Promise<void> {
    const actor = await this.sessions.actorFor(socket.handshake.auth.token);
    socket.data = { actor };
    await socket.join([actor.id, actor.role, actor.tokenHash]);
  }

  private async closeLapsed(): Promise<void> {
    const open = [...this.io.sockets.sockets.values()].map(
      ({ data }) => (data as { actor: Actor }).actor.tokenHash,
    );
    for (const tokenHash of await this.sessions.lapsedAmong(open)) this.close(tokenHash);
  }
}
