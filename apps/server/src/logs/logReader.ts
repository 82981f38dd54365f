import { Injectable } from '@nestjs/common';
import {
  type DateRange,
  inOwnShape,
  type OwnShapeRecord,
  type List,
  type Log,
  LOG_PAGE_SIZE,
  type LogRecord,
  type logRoutes,
  type LogType,
  type Reply,
  trimmedIfDeleted,
} from '@stepwell/domain';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { LogStatements } from './logStatements.ts';

type Slice = Partial<DateRange> & { limit?: number; offset?: number };

@Injectable()
export class LogReader {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly statements: LogStatements,
  ) {}

  /** Oldest first, without tombstones. */
  list<T extends LogType>(
    memberId: string,
    type: T,
    { from = '-infinity', to = 'infinity', limit, offset = 0 }: Slice = {},
    db = this.db,
  ): Promise<(Log<T> & LogRecord)[]> {
    return db.query(this.statements.of[type].byDate, [memberId, from, to, limit, offset]);
  }

  async latest<T extends LogType>(
    memberId: string,
    type: T,
    db = this.db,
  ): Promise<Log<T> | undefined> {
    const [log] = await db.query<Log<T>>(this.statements.of[type].latest, [memberId]);
    return log;
  }

  async find<T extends LogType>(
    memberId: string,
    type: T,
    id: string,
    db = this.db,
  ): Promise<Log<T> | undefined> {
    const [log] = await db.query<Log<T> & LogRecord>(this.statements.of[type].byIds, [
      memberId,
      [id],
    ]);
    return log?.deleted ? undefined : log;
  }

  async page(
    memberId: string,
    type: LogType,
    { cursor = '0', ...range }: Partial<DateRange> & { cursor?: string },
  ): Promise<List<OwnShapeRecord>> {
    const offset = Number(cursor);
    const logs = await this.list(memberId, type, { ...range, offset, limit: LOG_PAGE_SIZE + 1 });
    return {
      items: logs.slice(0, LOG_PAGE_SIZE).map(inOwnShape),
      next: logs.length > LOG_PAGE_SIZE ? String(offset + LOG_PAGE_SIZE) : null,
    };
  }

  async changesSince(memberId: string, since: number): Promise<Reply<typeof logRoutes.pull>> {
    const { epoch, revision: newest } = await this.noteSync(memberId);
    const changes = await this.db.query<{ type: LogType; revision: number }>(
      this.statements.changesAfter,
      [memberId, since, LOG_PAGE_SIZE],
    );
    // A revision below the one asked for also tells a phone that the database has gone back in time.
    const revision = changes.at(-1)?.revision ?? Math.min(since, newest);

    // A record that is edited meanwhile drops out here, and comes with the next pull.
    const byType = new Map<LogType, LogRecord[]>();
    for (const { type } of changes) {
      if (!byType.has(type))
        byType.set(
          type,
          await this.db.query(this.statements.of[type].byRevision, [memberId, since, revision]),
        );
    }
    const items = changes
      .flatMap(({ type }) => byType.get(type)?.shift() ?? [])
      .map(trimmedIfDeleted);
    return { items, revision, more: changes.length === LOG_PAGE_SIZE, epoch };
  }

  // A restore creates every table anew, so a table's identity changes with no step by the operator.
  private async noteSync(memberId: string): Promise<{ epoch: string; revision: number }> {
    const [record] = await this.db.sql<{ epoch: string; revision: number }>`
      update member_records set last_synced_at = ${this.clock.now()} where member_id = ${memberId}
      returning revision, md5(tableoid || ' ' || (pg_control_system()).system_identifier) as epoch`;
    return record ?? { epoch: '', revision: 0 };
  }
}
