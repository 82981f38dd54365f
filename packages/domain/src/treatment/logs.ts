import { z } from 'zod';
import { Id, optional, requiredText, text } from '../api/index.ts';
import { futureError, logKind } from '../logs/kind.ts';
import { dateIn, Instant, PlainDate } from '../time/index.ts';
import { Appetite, hasSymptom, redFlagOf, Severity } from './symptoms.ts';

export const TreatmentNote = text(500);

const DoseAnswer = z.object({
  /** The version that the phone showed. */
  prescriptionId: Id,
  /** The server sets it from that version, whatever is sent. */
  doseMg: optional(z.number()),
  /** Either of these two says which dose it answers. */
  dueDate: optional(PlainDate),
  dueAt: optional(Instant),
  status: z.enum(['taken', 'skipped'], 'Choose taken or skipped.'),
  takenAt: optional(Instant),
  site: optional(text(40)),
  reason: optional(TreatmentNote),
});

export function answeredDate(
  { dueDate, dueAt }: z.infer<typeof DoseAnswer>,
  timeZone: string,
): PlainDate {
  return dueDate ?? dateIn(dueAt ?? '', timeZone);
}

/** A fact: a dose taken or skipped. Due and missed doses are derived from these. */
export const doseLog = logKind({
  name: 'Dose',
  fields: DoseAnswer,
  when: ({ takenAt, dueDate, dueAt }) => takenAt ?? dueDate ?? dueAt ?? '',
  check({ dueDate, dueAt, status, takenAt, reason }, moment) {
    if (!dueDate && !dueAt) return { dueAt: 'Say when this dose was due.' };
    if (status === 'taken')
      return takenAt ? futureError({ takenAt }, moment) : { takenAt: 'Say when you took it.' };
    if (takenAt) return { takenAt: 'A skipped dose has no time taken.' };
    return reason ? undefined : { reason: 'Say why you are skipping it.' };
  },
});

/** One symptom on one day. A check-in that names several saves a record for each. */
export const symptomLog = logKind({
  name: 'Check-in',
  fields: z.object({
    date: PlainDate,
    symptom: requiredText(60, 'Name the symptom, or send "none".'),
    severity: optional(Severity),
    appetite: optional(Appetite),
    note: optional(TreatmentNote),
  }),
  when: ({ date }) => date,
  check({ date, symptom, severity }, moment) {
    if (severity || !hasSymptom({ symptom }) || redFlagOf(symptom))
      return futureError({ date }, moment);
    return { severity: 'Choose mild, moderate or severe.' };
  },
});

/** "I can't get my medicine" */
export const supplyLog = logKind({
  name: 'Supply problem',
  fields: z.object({
    date: PlainDate,
    note: optional(TreatmentNote),
    /** The member has since got it. */
    solved: z.boolean().default(false),
  }),
  when: ({ date }) => date,
  check: ({ date }, moment) => futureError({ date }, moment),
});
