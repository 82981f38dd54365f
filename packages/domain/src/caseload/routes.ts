import { z } from 'zod';
import { Id, IdParams, listOf, type Route, text } from '../api/index.ts';
import { Flag, FlagNote, FlagResolution, FlagSnooze } from './flag.ts';
import { CaseloadCounts, CaseloadEntry } from './worklist.ts';

const FlagParams = IdParams.extend({ flagId: Id });

export const caseloadRoutes = {
  list: {
    method: 'GET',
    path: '/caseload',
    summary: 'The members whom the caller looks after, most urgent first',
    topic: 'caseload',
    query: z.object({
      /** Parts of a name, in any order. */
      q: text(100).optional(),
      /** Keeps the members with an open flag of this kind. */
      kind: text(60).optional(),
      limit: z.coerce.number<number>().int().min(1).max(200).default(50),
      cursor: z
        .string()
        .regex(/^[\w-]{1,1000}$/, 'Pass the `next` of the page before.')
        .optional(),
    }),
    reply: listOf(CaseloadEntry),
  },
  counts: {
    method: 'GET',
    path: '/caseload/counts',
    summary: 'How many of the caller’s members there are, by urgency and by kind of flag',
    topic: 'caseload',
    reply: CaseloadCounts,
  },
  flags: {
    method: 'GET',
    path: '/members/:id/flags',
    summary: 'A member’s open flags for the caller’s role, most urgent first',
    topic: 'caseload',
    params: IdParams,
    reply: listOf(Flag).extend({ lastSyncedAt: CaseloadEntry.shape.lastSyncedAt }),
  },
  markOpened: {
    method: 'POST',
    path: '/members/:id/flags/opened',
    summary: 'Note that a doctor has seen the urgent flags, so that no administrator is alerted',
    topic: 'caseload',
    params: IdParams,
  },
  resolve: {
    method: 'POST',
    path: '/members/:id/flags/:flagId/resolve',
    summary: 'Close a flag with a note; it returns only on new evidence',
    topic: 'caseload',
    params: FlagParams,
    body: FlagResolution,
  },
  snooze: {
    method: 'POST',
    path: '/members/:id/flags/:flagId/snooze',
    summary: 'Set a flag aside for some days, unless it is urgent',
    topic: 'caseload',
    params: FlagParams,
    body: FlagSnooze,
  },
  notes: {
    method: 'GET',
    path: '/members/:id/flag-notes',
    summary: 'What staff have done about a member’s flags, oldest first',
    topic: 'caseload',
    params: IdParams,
    reply: listOf(FlagNote),
  },
} satisfies Record<string, Route>;
