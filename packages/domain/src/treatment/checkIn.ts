import { sort } from 'd3-array';
import { z } from 'zod';
import type { LogFields } from '../logs/registry.ts';
import type { PlainDate } from '../time/index.ts';
import { Appetite, NO_SYMPTOM, Severity } from './symptoms.ts';

/** What a member says at one sitting. */
export const CheckIn = z.object({
  symptoms: z.array(z.object({ symptom: z.string(), severity: Severity.nullable() })),
  appetite: Appetite.nullable(),
});
export type CheckIn = z.infer<typeof CheckIn>;

export const EMPTY_CHECK_IN: CheckIn = { symptoms: [], appetite: null };

export function saysAnything({ symptoms, appetite }: CheckIn): boolean {
  return symptoms.length > 0 || appetite !== null;
}

/** A record for each symptom. The appetite and the note go with the gravest, which is read first. */
export function checkInRecords(
  checkIn: CheckIn,
  date: PlainDate,
  note = '',
): LogFields<'symptom'>[] {
  if (!saysAnything(checkIn)) return [];
  const milder = sort(checkIn.symptoms, ({ severity }) =>
    Severity.options.indexOf(severity ?? 'severe'),
  );
  const gravest = milder.pop() ?? { symptom: NO_SYMPTOM, severity: null };
  return [
    ...milder.map(symptom => ({ date, ...symptom, appetite: null, note: null })),
    { date, ...gravest, appetite: checkIn.appetite, note: note || null },
  ];
}
