import { type Logger, pino, stdTimeFunctions } from 'pino';
import type { Settings } from './settings.ts';

// An error's message can quote a value or an address, so only its kind and its frames are kept.
function withoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: string; constraint?: string };
  return {
    type: error.name,
    code,
    constraint,
    frames: error.stack?.replace(error.message, '').match(/at .+/g),
  };
}

/** JSON lines on standard output. They never hold health data, tokens or codes. */
export class ServerLog {
  readonly lines: Logger;

  constructor({ LOG_LEVEL }: Settings) {
    this.lines = pino({
      level: LOG_LEVEL,
      timestamp: stdTimeFunctions.isoTime,
      serializers: { err: withoutMessage },
    });
  }

  failure(what: string, error: unknown, requestId?: string): void {
    this.lines.error({ requestId, err: error }, `${what} failed`);
  }
}
