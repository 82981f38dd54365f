import { z } from 'zod';
import { Id, optional, text } from '../api/index.ts';
import { futureError, logKind } from '../logs/kind.ts';
import { Instant, PlainDate } from '../time/index.ts';

/** A fact: a dose taken or skipped. Due and missed doses are derived from these. */
export const doseLog = logKind({
  name: 'Dose',
  fields: z.object({
    /** The version that the phone showed. The amount comes from it, never from the member. */
    prescriptionId: Id,
    dueDate: PlainDate,
    status: z.enum(['taken', 'skipped']),
    takenAt: optional(Instant),
    site: optional(text(40)),
    reason: optional(text(500)),
  }),
  when: ({ takenAt, dueDate }) => takenAt ?? dueDate,
  check({ status, takenAt, reason }, moment) {
    if (status === 'skipped')
      return reason ? undefined : { reason: 'Say why you are skipping it.' };
    return takenAt ? futureError({ takenAt }, moment) : { takenAt: 'Say when you took it.' };
  },
});

export const symptomLog = logKind({
  name: 'Check-in',
  fields: z.object({
    date: PlainDate,
    symptom: text(40),
    severity: z.enum(['mild', 'moderate', 'severe']),
    note: optional(text(500)),
  }),
  when: ({ date }) => date,
  check: ({ date }, moment) => futureError({ date }, moment),
});

/** "I can't get my medicine" */
export const supplyLog = logKind({
  name: 'Supply problem',
  fields: z.object({ date: PlainDate, note: optional(text(500)) }),
  when: ({ date }) => date,
  check: ({ date }, moment) => futureError({ date }, moment),
});
