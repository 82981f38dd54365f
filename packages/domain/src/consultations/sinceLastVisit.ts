import { greatest, groups, sort } from 'd3-array';
import type { Log } from '../logs/registry.ts';
import { roundTo } from '../numbers/index.ts';
import type { PlainDate } from '../time/index.ts';
import { hasSymptom, isUrgentSymptom, Severity } from '../treatment/symptoms.ts';
import type { WeighIn } from '../weight/logs.ts';
import type { Consultation } from './consultation.ts';

// Every list here runs oldest first.

export function lastVisitBefore<Visit extends Pick<Consultation, 'slotStart' | 'outcome'>>(
  { slotStart }: Pick<Consultation, 'slotStart'>,
  all: readonly Visit[],
): Visit | undefined {
  return all.findLast(visit => visit.outcome === 'attended' && visit.slotStart < slotStart);
}

/** From the weight that stood on that day, or else the first one after. Undefined with nothing newer. */
export function weightChangeSince(
  date: PlainDate,
  weights: readonly WeighIn[],
): { from: WeighIn; changeKg: number } | undefined {
  const from = weights.findLast(weighIn => weighIn.date <= date) ?? weights[0];
  const latest = weights.at(-1);
  if (!from || !latest || from === latest) return undefined;
  return { from, changeKg: roundTo(latest.weightKg - from.weightKg, 3) };
}

type Report = Pick<Log<'symptom'>, 'symptom' | 'severity' | 'date'>;

function gravityOf(report: Report): number {
  return Severity.options.indexOf(isUrgentSymptom(report) ? 'severe' : (report.severity ?? 'mild'));
}

/** Each symptom once, at its worst, with the gravest first. */
export function symptomsAtWorst(
  reports: readonly Report[],
): { worst: Report; count: number; lastOn: PlainDate }[] {
  const symptoms = groups(reports.filter(hasSymptom), ({ symptom }) => symptom).map(
    ([, alike]) => ({
      worst: greatest(alike, gravityOf) as Report,
      count: alike.length,
      lastOn: (alike.at(-1) as Report).date,
    }),
  );
  return sort(symptoms, ({ worst }) => -gravityOf(worst));
}
