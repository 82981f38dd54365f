import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  msBetween,
  plusMs,
  Problem,
  type Role,
} from '@stepwell/domain';
import { index } from 'd3-array';
import DataLoader from 'dataloader';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs.ts';
import { Clock } from '../ports.ts';
import type { Actor } from './actor.ts';

// Renewing on every request would turn each read into a write.
const RENEW_AFTER_MS = 5 * MINUTE_MS;

type SessionRow = Omit<Actor, 'id'> & { id: string | null; expiresAt: Instant };

function expiryFor(role: Role, lastUse: Instant): Instant {
  return plusMs(lastUse, role === 'member' ? 90 * DAY_MS : 12 * HOUR_MS);
}

@Injectable()
export class Sessions {
  // Requests that arrive in one turn of the event loop share a query. Nothing is cached.
  private readonly sessionLoader = new DataLoader(
    (tokenHashes: readonly string[]) => this.findSessions(tokenHashes),
    { cache: false, batchScheduleFn: setImmediate },
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    // Kept for a year, so that a phone left in a drawer still learns that its account is gone.
    jobs.every(
      3600,
      'Clearing old sign-ins',
      () => db.sql`delete from sessions where expires_at < ${plusMs(clock.now(), -365 * DAY_MS)}`,
    );
  }

  async start(db: Database, { id, role }: Pick<Actor, 'id' | 'role'>): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await db.sql`
      insert into sessions (token_hash, user_id, expires_at)
      values (${hash('sha256', token)}, ${id}, ${expiryFor(role, this.clock.now())})`;
    return token;
  }

  async actorFor(token: unknown): Promise<Actor> {
    const now = this.clock.now();
    const session =
      typeof token === 'string' ? await this.sessionLoader.load(hash('sha256', token)) : undefined;
    if (session?.id === null)
      throw new Problem(401, 'account_deleted', 'This account has been deleted.');
    if (!session || session.expiresAt <= now)
      throw new Problem(401, 'unauthorized', 'Please sign in again.');

    const renewed = expiryFor(session.role, now);
    if (msBetween(session.expiresAt, renewed) > RENEW_AFTER_MS) {
      await this.db
        .sql`update sessions set expires_at = ${renewed} where token_hash = ${session.tokenHash}`;
    }
    return { ...session, id: session.id };
  }

  async lapsedAmong(tokenHashes: string[]): Promise<string[]> {
    const rows = await this.db.sql<{ tokenHash: string }>`
      select unnest(${tokenHashes}::text[]) as token_hash
      except select token_hash from sessions
      where token_hash = any(${tokenHashes}) and user_id is not null and expires_at > ${this.clock.now()}`;
    return rows.map(({ tokenHash }) => tokenHash);
  }

  async end(tokenHash: string): Promise<void> {
    await this.db.sql`delete from sessions where token_hash = ${tokenHash}`;
  }

  private async findSessions(tokenHashes: readonly string[]): Promise<(SessionRow | undefined)[]> {
    const now = this.clock.now();
    const sessions = await this.db.sql<SessionRow>`
      select users.id, role, display_name, token_hash, expires_at, time_zone,
        users.id || array(
          select doctor_id from covers where cover_id = users.id and starts_at <= ${now} and ends_at > ${now}
        ) as acts_for
      from sessions
      left join users on users.id = user_id
      left join profiles on member_id = user_id
      where token_hash = any(${tokenHashes}) and deactivated_at is null`;
    const sessionsByHash = index(sessions, ({ tokenHash }) => tokenHash);
    return tokenHashes.map(tokenHash => sessionsByHash.get(tokenHash));
  }
}
