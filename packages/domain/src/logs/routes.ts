import { z } from 'zod';
import { Id, listOf, ProblemDocument, type Route } from '../api/index.ts';
import { Instant, PlainDate } from '../time/index.ts';
import { LogId, LogRecord } from './change.ts';
import { OwnShapeRecord } from './ownShape.ts';
import { LogType } from './registry.ts';

export const BATCH_LIMIT = 500;
export const LOG_PAGE_SIZE = 1000;

const LogParams = z.object({ type: LogType, id: LogId });

/** For one change of a batch: the record that won, or why the change was refused. */
const ChangeResult = z.object({
  record: LogRecord.optional(),
  problem: ProblemDocument.optional(),
});
export type ChangeResult = z.infer<typeof ChangeResult>;

export const logRoutes = {
  put: {
    method: 'PUT',
    path: '/logs/:type/:id',
    summary: 'Save a log, given its type’s fields; answers with the record that won',
    topic: 'logs',
    params: LogParams,
    body: z.looseObject({ editedAt: Instant }),
    reply: OwnShapeRecord,
  },
  remove: {
    method: 'DELETE',
    path: '/logs/:type/:id',
    summary: 'Delete a log; answers with the record that won',
    topic: 'logs',
    params: LogParams,
    query: z.object({ editedAt: Instant }),
    reply: LogRecord,
  },
  push: {
    method: 'POST',
    path: '/logs/batch',
    summary: 'Apply changes in order, each with its own result',
    topic: 'logs',
    // Each change is checked by itself, so that one refusal does not hold up the rest.
    body: z.object({
      changes: z
        .array(z.unknown())
        .max(BATCH_LIMIT, `Send at most ${BATCH_LIMIT} changes at a time.`),
    }),
    reply: z.object({ results: z.array(ChangeResult) }),
  },
  pull: {
    method: 'GET',
    path: '/logs',
    summary: 'The member’s changes after a revision, oldest first',
    topic: 'logs',
    query: z.object({ since: z.coerce.number<number>().int().min(0).default(0) }),
    reply: z.object({
      items: z.array(LogRecord),
      revision: z.int(),
      more: z.boolean(),
      /** Changes when the database is restored from a backup. */
      epoch: z.string(),
    }),
  },
  ofMember: {
    method: 'GET',
    path: '/members/:id/logs/:type',
    summary: 'A member’s logs of one type, oldest first',
    topic: 'logs',
    params: z.object({ id: Id, type: LogType }),
    query: z.object({
      from: PlainDate.optional(),
      to: PlainDate.optional(),
      cursor: z
        .string()
        .regex(/^\d{1,9}$/, 'Pass the `next` of the page before.')
        .optional(),
    }),
    reply: listOf(OwnShapeRecord),
  },
} satisfies Record<string, Route>;
