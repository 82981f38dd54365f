import { z } from 'zod';
import { Id, IdParams, listOf, type Route } from '../api/index.ts';

const MOST_CHARACTERS = 100_000;

/** Says what is being written, as in `care-plan` or `visit-note:ID`. */
const DraftKey = z
  .string()
  .regex(/^[\w:-]{1,80}$/, 'Use at most 80 letters, digits, colons and hyphens.');

/** A form's fields as they were typed. Nothing in them has to be valid yet. */
const DraftValues = z
  .record(
    z.string(),
    z.union([z.string(), z.number(), z.boolean(), z.null(), z.array(z.string())], {
      error: 'A draft holds only text, numbers, switches and lists of text.',
    }),
  )
  .refine(
    values => JSON.stringify(values).length <= MOST_CHARACTERS,
    'This draft is too long to save.',
  );
export type DraftValues = z.infer<typeof DraftValues>;

const StoredDraft = z.object({ key: DraftKey, values: DraftValues });
export type StoredDraft = z.infer<typeof StoredDraft>;

const oneDraft = {
  path: '/members/:id/drafts/:key',
  topic: 'drafts',
  params: z.object({ id: Id, key: DraftKey }),
};

export const draftRoutes = {
  list: {
    method: 'GET',
    path: '/members/:id/drafts',
    summary: 'The caller’s own drafts about a member',
    topic: 'drafts',
    params: IdParams,
    reply: listOf(StoredDraft),
  },
  save: {
    ...oneDraft,
    method: 'PUT',
    summary: 'Save a draft, which only its author can read',
    body: StoredDraft.pick({ values: true }),
  },
  discard: { ...oneDraft, method: 'DELETE', summary: 'Discard a draft' },
} satisfies Record<string, Route>;
