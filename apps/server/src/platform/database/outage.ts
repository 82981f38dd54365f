import { Problem } from '@stepwell/domain';
import { QueryRunnerAlreadyReleasedError } from 'typeorm';

// From the network, then PostgreSQL's: connection exception, too many clients, going down or up.
const CODES =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|0800.$|53300$|57P0[1-3]$)/;
// `pg` gives these no code.
const MESSAGES =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether the database was out of reach, so that the same request may well work later. */
export function isOutage(error: unknown): boolean {
  if (error instanceof QueryRunnerAlreadyReleasedError) return true;
  if (!(error instanceof Error)) return false;
  return CODES.test((error as NodeJS.ErrnoException).code ?? '') || MESSAGES.test(error.message);
}

export function databaseUnavailable(): Problem {
  return new Problem(
    503,
    'database_unavailable',
    'The clinic’s records are out of reach just now. Try again shortly.',
  );
}
