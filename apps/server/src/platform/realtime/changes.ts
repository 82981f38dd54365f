import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import type { ChangedEvent } from '@stepwell/domain';
import { CareAccess } from '../access/careAccess.ts';
import { Database } from '../database/database.ts';
import { ServerLog } from '../log.ts';
import { type Room, Sockets } from './sockets.ts';

// Gathered for a moment, so that a burst of writes costs one look-up and one message between instances.
const GATHER_MS = 40;

interface Delivery {
  event: ChangedEvent;
  rooms: Room[];
}

/** Tells open apps to refetch a topic, once the transaction has committed. */
@Injectable()
export class Changes implements OnApplicationBootstrap {
  private readonly gathered = new Map<string, Delivery>();
  private timer?: NodeJS.Timeout;
  private flushing?: Promise<void>;

  constructor(
    private readonly db: Database,
    private readonly care: CareAccess,
    private readonly sockets: Sockets,
    private readonly log: ServerLog,
  ) {}

  /** Tells the member and their care team. */
  inRecord(db: Database, topic: string, memberId: string): void {
    this.gather(db, { event: { topic, memberId }, rooms: [memberId] });
  }

  /** Tells the care team alone. */
  forCareTeam(db: Database, topic: string, memberId: string): void {
    this.gather(db, { event: { topic, memberId }, rooms: [] });
  }

  /** Tells these people or roles. */
  for(db: Database, topic: string, rooms: Room[]): void {
    this.gather(db, { event: { topic }, rooms });
  }

  onApplicationBootstrap(): void {
    this.sockets.io.on('changes', (deliveries: Delivery[]) => this.deliver(deliveries));
  }

  /** Call at shutdown, after the last response and before the database connection closes. */
  async flushPending(): Promise<void> {
    await this.flushing;
    if (this.timer) await this.flush();
  }

  private gather(db: Database, delivery: Delivery): void {
    db.afterCommit(() => {
      this.gathered.set(JSON.stringify(delivery), delivery);
      this.timer ??= setTimeout(() => (this.flushing = this.flush()), GATHER_MS);
    });
  }

  private async flush(): Promise<void> {
    const gathered = [...this.gathered.values()];
    this.gathered.clear();
    clearTimeout(this.timer);
    this.timer = undefined;
    try {
      const teams = await this.care.teamsOf(
        this.db,
        gathered.flatMap(({ event }) => event.memberId ?? []),
      );
      const staff = new Map(
        teams.map(team => [team.memberId, [...team.doctorIds, ...team.coachIds]]),
      );
      const deliveries = gathered.map(({ event, rooms }) => ({
        event,
        rooms: [...rooms, ...(staff.get(event.memberId ?? '') ?? [])],
      }));
      this.deliver(deliveries);
      this.sockets.tellOtherInstances('changes', deliveries);
    } catch (error) {
      this.log.failure('Announcing changes', error);
    }
  }

  private deliver(deliveries: Delivery[]): void {
    const { io } = this.sockets;
    for (const { event, rooms } of deliveries) {
      if (rooms.some(room => io.sockets.adapter.rooms.has(room)))
        io.local.to(rooms).emit('changed', event);
    }
  }
}
