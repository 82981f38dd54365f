import {
  DoseMg,
  HistoryAnswers,
  OutsideGlp1,
  SCREENING_GROUPS,
  type ScreeningGroup,
  screeningKeysOf,
  typedNumber,
} from '@stepwell/domain';
import { z } from 'zod';

const GROUPS = Object.keys(SCREENING_GROUPS) as ScreeningGroup[];

/** Null until the member has ticked something or "None of these", so that skipping is never a no. */
const GroupAnswer = HistoryAnswers.shape.applies
  .nullable()
  .refine((ticked): boolean => ticked !== null, 'Tick what is true for you, or “None of these”.');

const TypedGlp1 = z.object({
  taking: z.boolean().nullable(),
  medicine: z.string(),
  doseMg: z.string(),
  lastDoseOn: z.string(),
});

export const HistoryFields = HistoryAnswers.omit({ applies: true })
  .extend({
    conditions: HistoryAnswers.shape.conditions.unwrap(),
    medicines: HistoryAnswers.shape.medicines.unwrap(),
    allergies: HistoryAnswers.shape.allergies.unwrap(),
    groups: z.record(z.enum(GROUPS), GroupAnswer),
    outsideGlp1: TypedGlp1.refine(({ taking }) => taking !== null, {
      path: ['taking'],
      error: 'Choose yes or no.',
    })
      .transform(({ taking, ...glp1 }) => (taking ? glp1 : null))
      .pipe(OutsideGlp1.extend({ doseMg: typedNumber().pipe(DoseMg) }).nullable()),
  })
  .transform(({ groups, ...answers }) => ({
    ...answers,
    applies: GROUPS.flatMap(group => groups[group] ?? []),
  }));
export type TypedHistory = z.input<typeof HistoryFields>;

export function typedHistory(
  history: HistoryAnswers | undefined,
  saidOnGlp1: boolean,
): TypedHistory {
  const {
    conditions = '',
    medicines = '',
    allergies = '',
    phone = '',
    outsideGlp1,
  } = history ?? {};
  const groups = GROUPS.map(group => [
    group,
    history?.applies.filter(key => screeningKeysOf(group).includes(key)) ?? null,
  ]);
  return {
    ...{ conditions, medicines, allergies, phone },
    groups: Object.fromEntries(groups) as TypedHistory['groups'],
    outsideGlp1: {
      taking: history ? !!outsideGlp1 : saidOnGlp1 || null,
      medicine: outsideGlp1?.medicine ?? '',
      doseMg: String(outsideGlp1?.doseMg ?? ''),
      lastDoseOn: outsideGlp1?.lastDoseOn ?? '',
    },
  };
}
