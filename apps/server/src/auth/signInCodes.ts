import { hash, randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  DAY_MS,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  msBetween,
  plusMs,
  Problem,
} from '@stepwell/domain';
import { Database } from '../platform/database/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Clock } from '../platform/ports.ts';

const REQUESTS_PER_HOUR = 5;
const TRIES_PER_CODE = 5;
const WRONG_CODES_PER_DAY = 20;

interface IssuedCode {
  id: number;
  /** Null once it has been used. */
  codeHash: string | null;
  wrongTries: number;
  createdAt: Instant;
}

const hashOf = (email: string, code: string): string => hash('sha256', `${email} ${code}`);

/** The limits are counted in the database, so that they hold across instances. */
@Injectable()
export class SignInCodes {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every(
      3600,
      'Clearing old codes',
      () => db.sql`delete from sign_in_codes where created_at < ${plusMs(clock.now(), -DAY_MS)}`,
    );
  }

  issue(email: string): Promise<string> {
    return this.db.transaction(async tx => {
      const now = this.clock.now();
      const thisHour = (await this.lockLastDay(tx, email)).filter(
        ({ createdAt }) => msBetween(createdAt, now) < HOUR_MS,
      );
      if (thisHour.length >= REQUESTS_PER_HOUR) {
        throw new Problem(
          429,
          'too_many_codes',
          'Too many codes have been sent to this address. Try again in an hour.',
        );
      }
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      await tx.sql`insert into sign_in_codes (email, code_hash, created_at) values (${email}, ${hashOf(email, code)}, ${now})`;
      return code;
    });
  }

  /** A code that could not be mailed does not count against the address. */
  async withdraw(email: string, code: string): Promise<void> {
    await this.db
      .sql`delete from sign_in_codes where email = ${email} and code_hash = ${hashOf(email, code)} and wrong_tries = 0`;
  }

  async spend(email: string, code: string): Promise<void> {
    // The refusal is thrown after the commit, which keeps the count of wrong tries.
    const refusal = await this.db.transaction(tx => this.tryCode(tx, email, code));
    if (refusal) throw refusal;
  }

  private async tryCode(tx: Database, email: string, code: string): Promise<Problem | undefined> {
    const issued = await this.lockLastDay(tx, email);
    if (issued.reduce((sum, { wrongTries }) => sum + wrongTries, 0) >= WRONG_CODES_PER_DAY) {
      return new Problem(429, 'too_many_tries', 'Too many wrong codes. Try again tomorrow.');
    }
    const latest = issued.at(-1);
    if (
      !latest?.codeHash ||
      latest.wrongTries >= TRIES_PER_CODE ||
      msBetween(latest.createdAt, this.clock.now()) >= CODE_MINUTES * MINUTE_MS
    ) {
      return new Problem(401, 'code_expired', 'That code no longer works. Ask for a new one.');
    }
    if (latest.codeHash !== hashOf(email, code)) {
      await tx.sql`update sign_in_codes set wrong_tries = wrong_tries + 1 where id = ${latest.id}`;
      return new Problem(401, 'wrong_code', 'That code is not right. Check the latest e-mail.');
    }
    await tx.sql`update sign_in_codes set code_hash = null where id = ${latest.id}`;
    return undefined;
  }

  private async lockLastDay(tx: Database, email: string): Promise<IssuedCode[]> {
    await tx.sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`;
    return tx.sql<IssuedCode>`
      select id, code_hash, wrong_tries, created_at from sign_in_codes
      where email = ${email} and created_at > ${plusMs(this.clock.now(), -DAY_MS)}
      order by id`;
  }
}
