import { applyDecorators, createParamDecorator, UseFilters, UseGuards } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import { parseOrRefuse } from '@stepwell/domain';
import type { z } from 'zod';
import { AccessGuard } from '../access/access.guard.ts';
import { ProblemFilter } from '../http/problem.filter.ts';

const EVENT_LIMIT_BYTES = 64 * 1024;

/** A class of socket event handlers. Each declares `@Access`, and a refusal is acknowledged. */
export function Gateway(): ClassDecorator {
  return applyDecorators(
    WebSocketGateway({
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: EVENT_LIMIT_BYTES,
    }),
    UseGuards(AccessGuard),
    UseFilters(ProblemFilter),
  );
}

/** A socket event's payload, checked against `schema`. */
export function Payload(schema: z.ZodType): ParameterDecorator {
  // Captured in a closure: as decorator data, Nest would treat `schema` as a validation pipe.
  return createParamDecorator((_: unknown, context) =>
    parseOrRefuse(schema, context.switchToWs().getData()),
  )();
}
