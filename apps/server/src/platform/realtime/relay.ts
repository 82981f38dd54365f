import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Server } from 'socket.io';
import { CONNECT_WITHIN_MS, KEEP_ALIVE } from '../database/connection.ts';
import type { ServerLog } from '../log.ts';

/** Passes socket events between instances, through PostgreSQL. */
export class Relay {
  private readonly pool: pg.Pool;
  /** The adapter never returns a listening connection that has dropped, which would drain the pool. */
  private readonly lent = new Set<pg.PoolClient>();

  constructor(io: Server, connectionString: string, log: ServerLog) {
    const report = (error: Error): void => {
      // The adapter's heartbeat can outlive it.
      if (!this.pool.ending) log.failure('Passing events between instances', error);
    };
    this.pool = new pg.Pool({
      connectionString,
      max: 4,
      connectionTimeoutMillis: CONNECT_WITHIN_MS,
      ...KEEP_ALIVE,
    })
      .on('acquire', client => this.lent.add(client))
      .on('release', (_, client) => this.lent.delete(client))
      // Without the two error listeners, the process dies when the database drops a connection.
      .on('error', report)
      .on('connect', client => client.on('error', report).on('end', () => this.takeBack(client)));
    io.adapter(createAdapter(this.pool, { errorHandler: report }));
  }

  async close(): Promise<void> {
    // An ending pool drops its queue, so first wait in line behind the last events.
    await Promise.allSettled([this.pool.query('select 1')]);
    await Promise.all([this.pool.end(), ...[...this.lent].map(client => client.end())]);
  }

  private takeBack(client: pg.PoolClient): void {
    if (this.lent.has(client)) client.release(true);
  }
}
