import { hash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  checkChange,
  dateOfLog,
  LOG_TYPES,
  LogRecord,
  type LogType,
  type Moment,
  momentIn,
  parseOrRefuse,
  Problem,
  trimmedIfDeleted,
} from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { LogStatements } from './logStatements.ts';
import { LOG_TABLES } from './logTables.ts';

type Member = Pick<Actor, 'id' | 'timeZone'>;
type Outcome = LogRecord | Problem;

interface Write {
  db: Database;
  memberId: string;
  moment: Moment;
  type: LogType;
}

function orProblem(check: () => LogRecord): Outcome {
  try {
    return check();
  } catch (error) {
    if (error instanceof Problem) return error;
    throw error;
  }
}

/** One statement can touch a row only once, so a repeated id waits for the next round. */
function inRounds(records: LogRecord[]): LogRecord[][] {
  const rounds: LogRecord[][] = [];
  const seen = new Map<string, number>();
  for (const record of records) {
    const round = seen.get(record.id) ?? 0;
    seen.set(record.id, round + 1);
    (rounds[round] ??= []).push(record);
  }
  return rounds;
}

/** The one path by which any log is saved or deleted. Sending a change twice changes nothing. */
@Injectable()
export class LogWriter {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly statements: LogStatements,
    private readonly changes: Changes,
  ) {}

  async applyOne(member: Member, change: unknown): Promise<LogRecord> {
    const [outcome] = (await this.apply(member, [change])) as [Outcome];
    if (outcome instanceof Problem) throw outcome;
    return outcome;
  }

  /** For each change, the record that won or the reason that it was refused. */
  async apply(
    { id: memberId, timeZone }: Member,
    changes: unknown[],
    db = this.db,
  ): Promise<Outcome[]> {
    if (!timeZone)
      throw Problem.conflict('no_profile', 'Finish onboarding before you log anything.');
    const moment = momentIn(this.clock.now(), timeZone);
    let outcomes = changes.map(change =>
      orProblem(() => checkChange(parseOrRefuse(LogRecord, change), moment)),
    );

    for (const type of LOG_TYPES) {
      const isOfType = (outcome: Outcome): outcome is LogRecord =>
        !(outcome instanceof Problem) && outcome.type === type;
      if (!outcomes.some(isOfType)) continue;
      const isSave = (outcome: Outcome): outcome is LogRecord =>
        isOfType(outcome) && !outcome.deleted;
      const vet = await LOG_TABLES[type].vet?.(db, memberId, outcomes.filter(isSave));
      if (vet)
        outcomes = outcomes.map(outcome =>
          isSave(outcome) ? orProblem(() => vet(outcome)) : outcome,
        );
      const winners = await this.store({ db, memberId, moment, type }, outcomes.filter(isOfType));
      outcomes = outcomes.map(outcome =>
        isOfType(outcome) ? (winners.get(outcome.id) ?? Problem.notFound()) : outcome,
      );
    }
    return outcomes;
  }

  private async store(write: Write, records: LogRecord[]): Promise<Map<string, LogRecord>> {
    const { db, memberId, moment, type } = write;
    const winners = new Map<string, LogRecord>();
    for (const round of inRounds(records)) {
      for (const written of await this.upsert(write, round))
        winners.set(written.id, trimmedIfDeleted(written));
    }
    if (records.some(({ deleted }) => deleted))
      await db.query(this.statements.recountLastLogDate, [memberId, moment.today]);
    if (winners.size > 0) this.changes.inRecord(db, 'logs', memberId);

    const lost = records.filter(({ id }) => !winners.has(id)).map(({ id }) => id);
    if (lost.length > 0) {
      for (const kept of await db.query<LogRecord>(this.statements.of[type].byIds, [
        memberId,
        lost,
      ]))
        winners.set(kept.id, trimmedIfDeleted(kept));
    }
    return winners;
  }

  private upsert(
    { db, memberId, moment, type }: Write,
    records: LogRecord[],
  ): Promise<LogRecord[]> {
    const recordsJson = records.map(record => JSON.stringify(record));
    const derived = records.map((record, index) => ({
      day: dateOfLog(record, moment.timeZone),
      fingerprint: hash('sha256', recordsJson[index] ?? '', 'base64url').slice(0, 12),
    }));
    const lastDate = derived
      .flatMap(({ day }) => (day && day <= moment.today ? day : []))
      .sort()
      .at(-1);
    const assessAt = LOG_TABLES[type].assessed ? moment.now : null;
    return db.query(this.statements.of[type].upsert, [
      memberId,
      `[${recordsJson.join()}]`,
      records.length,
      moment.now,
      lastDate,
      assessAt,
      JSON.stringify(derived),
    ]);
  }
}
