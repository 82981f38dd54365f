import { STATUS_CODES } from 'node:http';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import { Problem, type RefusedEvent } from '@stepwell/domain';
import type { FastifyError, FastifyReply } from 'fastify';
import { databaseUnavailable, isOutage } from '../database/outage.ts';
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

export function sendProblem(reply: FastifyReply, problem: Problem): void {
  void reply
    .status(problem.status)
    .type('application/problem+json')
    .send({ type: 'about:blank', title: STATUS_CODES[problem.status], ...problem.toDocument() });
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
    sendProblem(reply, this.problemFor(error, 'A request', reply.request.id));
  }

  private problemFor(error: unknown, what: string, requestId?: string): Problem {
    const refusal = refusalIn(error);
    if (refusal) return refusal;
    this.log.failure(what, error, requestId);
    return isOutage(error)
      ? databaseUnavailable()
      : new Problem(500, 'server_error', 'Something went wrong at the clinic’s server. Try again.');
  }
}
