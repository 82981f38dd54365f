import { STATUS_CODES } from 'node:http';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import { Problem, type RefusedEvent } from '@stepwell/domain';
import type { FastifyError, FastifyReply } from 'fastify';
import { ServerLog } from '../log.ts';

type Acknowledge = (refusal: RefusedEvent) => void;

const FRAMEWORK_CODES: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

function refusalIn(error: unknown): Problem | undefined {
  if (error instanceof Problem) return error;
  if (!(error instanceof Error)) return undefined;
  const status =
    error instanceof HttpException ? error.getStatus() : (error as FastifyError).statusCode;
  return status && status < 500
    ? new Problem(status, FRAMEWORK_CODES[status] ?? 'invalid', error.message)
    : undefined;
}

/** Turns whatever a route or a socket event throws into a problem document. */
@Catch()
export class ProblemFilter implements ExceptionFilter {
  constructor(private readonly log: ServerLog) {}

  catch(error: unknown, host: ArgumentsHost): void {
    if (host.getType() === 'ws') {
      const acknowledge = host
        .getArgs<unknown[]>()
        .find(argument => typeof argument === 'function') as Acknowledge | undefined;
      const refusal = this.problemFor(error, 'A socket event').toDocument();
      acknowledge?.({ error: refusal });
      return;
    }
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const problem = this.problemFor(error, `Request ${reply.request.id}`);
    void reply
      .status(problem.status)
      .type('application/problem+json')
      .send({ type: 'about:blank', title: STATUS_CODES[problem.status], ...problem.toDocument() });
  }

  private problemFor(error: unknown, what: string): Problem {
    const refusal = refusalIn(error);
    if (refusal) return refusal;
    this.log.failure(what, error);
    return new Problem(
      500,
      'server_error',
      'Something went wrong at the clinic’s server. Try again.',
    );
  }
}
