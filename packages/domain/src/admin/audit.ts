import { z } from 'zod';
import { Id } from '../api/fields.ts';
import { Instant, MINUTE_MS, msBetween } from '../time/instant.ts';

export const AuditEntry = z.object({
  id: z.string(),
  at: Instant,
  actorId: Id,
  actorName: z.string().nullable(),
  subjectId: Id.nullable(),
  /** Null once the subject's account has been deleted. */
  subjectName: z.string().nullable(),
  /** The doctor or coach who was assigned, or who gives cover. */
  assigneeName: z.string().nullable(),
  /** A method and route pattern, or the name of an administrator's action. */
  action: z.string(),
  allowed: z.boolean(),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

/** The first pattern that matches the route names the part of the record. */
const RECORD_PARTS: [RegExp, string][] = [
  [/prescri/, 'prescriptions'],
  [/history/, 'medical history'],
  [/drafts/, 'drafts'],
  [/plan/, 'plans'],
  [/reviews/, 'reviews'],
  [/consultations/, 'consultations'],
  [/threads/, 'messages'],
  [/flag/, 'flags'],
  [/summary/, 'treatment summary'],
  [/doses/, 'doses'],
  [/diary/, 'diary comments'],
  [/receipts/, 'which check-ins are seen'],
  [/logs/, 'logs'],
  [/caseload/, 'the Caseload'],
];

/** Turns "GET /members/:id/doses" into "Viewed doses". */
export function describeAuditAction(action: string): string {
  const [, method, path = ''] = /^([A-Z]+) (\/.*)$/.exec(action) ?? [];
  if (!method) return action;
  const part = RECORD_PARTS.find(([pattern]) => pattern.test(path))?.[1] ?? 'record';
  return `${method === 'GET' ? 'Viewed' : 'Updated'} ${part}`;
}

export type AuditGroup = [newest: AuditEntry, ...earlier: AuditEntry[]];

function isSameViewing(newest: AuditEntry, earlier: AuditEntry): boolean {
  return (
    [newest, earlier].every(({ action }) => action.startsWith('GET ')) &&
    newest.actorId === earlier.actorId &&
    newest.subjectId === earlier.subjectId &&
    newest.allowed === earlier.allowed &&
    msBetween(earlier.at, newest.at) < MINUTE_MS
  );
}

/** One screen makes many reads, so neighbouring ones are grouped. `entries` run newest first. */
export function groupAuditEntries(entries: readonly AuditEntry[]): AuditGroup[] {
  const groups: AuditGroup[] = [];
  for (const entry of entries) {
    const group = groups.at(-1);
    if (group && isSameViewing(group[0], entry)) group.push(entry);
    else groups.push([entry]);
  }
  return groups;
}
