import { z } from 'zod';
import { optional, PhoneNumber, text } from '../api/index.ts';
import { formatDate, Instant, PlainDate } from '../time/index.ts';
import { DoseMg, doseText, MedicineName } from './prescription.ts';
import { SCREENING, SCREENING_KEYS, type ScreeningKey } from './screening.ts';

/** A GLP-1 medicine that was prescribed elsewhere. */
export const OutsideGlp1 = z.object({
  medicine: MedicineName,
  doseMg: DoseMg,
  lastDoseOn: PlainDate,
});
export type OutsideGlp1 = z.infer<typeof OutsideGlp1>;

export const HistoryAnswers = z.object({
  /** The screening statements that are true of the member. */
  applies: z
    .array(
      z.enum(SCREENING_KEYS, 'This is not a screening question.'),
      'Answer the screening questions.',
    )
    .max(SCREENING_KEYS.length)
    .overwrite(ticked => SCREENING_KEYS.filter(key => ticked.includes(key))),
  conditions: text(1000).default(''),
  medicines: text(1000).default(''),
  allergies: text(1000).default(''),
  phone: PhoneNumber,
  outsideGlp1: optional(OutsideGlp1),
});
export type HistoryAnswers = z.infer<typeof HistoryAnswers>;

/** Each update is a new version, so the doctor can see what changed. */
export const MedicalHistory = HistoryAnswers.extend({
  phone: z.string(),
  version: z.int(),
  createdAt: Instant,
});
export type MedicalHistory = z.infer<typeof MedicalHistory>;

export const HISTORY_PART_NAMES = {
  conditions: 'Conditions',
  medicines: 'Medicines',
  allergies: 'Allergies',
  outsideGlp1: 'GLP-1 from elsewhere',
  phone: 'Phone number',
};
export type HistoryPart = keyof typeof HISTORY_PART_NAMES;

/** Empty where the member has nothing to report. */
export function historyPartText(answers: HistoryAnswers, part: HistoryPart): string {
  const value = answers[part] ?? '';
  return typeof value === 'string'
    ? value
    : `${doseText(value)}, last dose ${formatDate(value.lastDoseOn)}`;
}

export function newlyApplying(
  before: HistoryAnswers | undefined,
  after: HistoryAnswers,
): ScreeningKey[] {
  return after.applies.filter(key => !before?.applies.includes(key));
}

/** Names what differs, in the doctor's words. */
export function historyChanges(before: HistoryAnswers, after: HistoryAnswers): string[] {
  return [
    ...newlyApplying(before, after).map(key => SCREENING[key].name),
    ...newlyApplying(after, before).map(key => `${SCREENING[key].name} (withdrawn)`),
    ...(Object.keys(HISTORY_PART_NAMES) as HistoryPart[])
      .filter(part => historyPartText(before, part) !== historyPartText(after, part))
      .map(part => `${HISTORY_PART_NAMES[part]} now “${historyPartText(after, part) || 'none'}”`),
  ];
}
