import { z } from 'zod';
import { Id, IdParams, listOf, type Route } from '../api/index.ts';
import { Role } from '../auth/index.ts';
import { Instant } from '../time/index.ts';
import { MemberExport } from './memberExport.ts';

export const DELETION_WORD = 'DELETE';

/** One look at a record is many reads. After a pause this long, the next read is a new opening. */
export const OPENING_PAUSE_MINUTES = 30;

const RecordOpening = z.object({ at: Instant, staffId: Id, staffName: z.string(), role: Role });
export type RecordOpening = z.infer<typeof RecordOpening>;

const FhirBundle = z.looseObject({ resourceType: z.literal('Bundle') });

export const accountRoutes = {
  export: {
    method: 'GET',
    path: '/export',
    summary: 'Everything held about the member, or their clinical record as a FHIR R4 bundle',
    topic: 'account',
    query: z.object({ format: z.enum(['json', 'fhir'], 'Choose json or fhir.').default('json') }),
    reply: z.union([MemberExport, FhirBundle]),
  },
  summary: {
    method: 'GET',
    path: '/members/:id/summary',
    summary: 'A member’s treatment summary for another clinician, as a PDF in base64',
    topic: 'account',
    params: IdParams,
    reply: z.object({ pdf: z.base64() }),
  },
  openings: {
    method: 'GET',
    path: '/account/openings',
    summary: 'Each time that staff opened the member’s record, newest first',
    topic: 'account',
    reply: listOf(RecordOpening),
  },
  remove: {
    method: 'DELETE',
    path: '/account',
    summary: 'Erase the member’s account and data, and end every sign-in',
    topic: 'account',
    body: z.object({ confirm: z.literal(DELETION_WORD, `Type ${DELETION_WORD} to confirm.`) }),
  },
} satisfies Record<string, Route>;
