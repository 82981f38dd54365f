import { groups, max, sort } from 'd3-array';
import { weightChangeKg } from '../insights/trend.ts';
import type { Log } from '../logs/registry.ts';
import { type PlainDate, plusDays } from '../time/index.ts';
import { MOST_DAYS_OPEN } from '../treatment/doseDays.ts';
import { type Dose, doseTally } from '../treatment/schedule.ts';
import { type Appetite, hasSymptom, isUrgentSymptom, symptomText } from '../treatment/symptoms.ts';
import type { WeighIn } from '../weight/logs.ts';
import type { PrescriptionChange } from './changes.ts';
import type { AnnotatedPrescription, PrescriptionStatus } from './prescription.ts';
import { daysPlannedFor, stepsAhead } from './titration.ts';
import type { DoseStep } from './versions.ts';

export interface StepFacts {
  doses: ReturnType<typeof doseTally>;
  /** Of the trend. Undefined without a weight near each end of the step. */
  changeKg: number | undefined;
  /** The urgent ones first. */
  symptoms: { text: string; days: number; lastOn: PlainDate; isUrgent: boolean }[];
  /** Skipped and missed, oldest first. */
  dosesNotTaken: Dose[];
  checkInDays: number;
  appetite: Appetite | null;
}

type CheckIn = Pick<Log<'symptom'>, 'date' | 'symptom' | 'severity' | 'appetite'>;

const daysWith = (checkIns: CheckIn[]): number => new Set(checkIns.map(({ date }) => date)).size;

/** What happened on the latest step. Check-ins count through a pause, since they bear on the restart. */
export function stepFacts(
  { from, until, doseMg }: DoseStep,
  logs: { doses: readonly Dose[]; checkIns: readonly CheckIn[]; weights: readonly WeighIn[] },
  today: PlainDate,
): StepFacts {
  // A dose that was still open when the step began belongs to it.
  const firstDueOn = plusDays(from, -MOST_DAYS_OPEN);
  const doses = logs.doses.filter(dose => dose.dueDate >= firstDueOn && dose.doseMg === doseMg);
  const checkIns = logs.checkIns.filter(({ date }) => date >= from);
  const symptoms = groups(checkIns.filter(hasSymptom), symptomText).map(([text, reports]) => ({
    text,
    days: daysWith(reports),
    lastOn: max(reports, ({ date }) => date) ?? from,
    isUrgent: reports.some(isUrgentSymptom),
  }));
  return {
    doses: doseTally(doses),
    dosesNotTaken: doses.filter(({ status }) => status === 'skipped' || status === 'missed'),
    changeKg: weightChangeKg(logs.weights, from, until ?? today),
    symptoms: sort(symptoms, ({ isUrgent }) => !isUrgent),
    checkInDays: daysWith(checkIns),
    appetite: checkIns.findLast(({ appetite }) => appetite)?.appetite ?? null,
  };
}

/** One way on from a review. */
export interface StepChoice {
  change: PrescriptionChange;
  doseMg: number;
  status: PrescriptionStatus;
  reviewOn?: PlainDate;
}

export function stepChoices(version: AnnotatedPrescription, today: PlainDate): StepChoice[] {
  const { doseMg, status, reviewOn } = version;
  const choice = (change: PrescriptionChange, rest?: Partial<StepChoice>): StepChoice => ({
    change,
    doseMg,
    status: 'active',
    ...rest,
  });
  const end = choice('end', { status: 'ended' });
  if (status === 'ended') return [choice('restart'), choice('switch')];
  if (status === 'paused') return [choice('restart'), choice('switch'), end];

  const amounts = stepsAhead(version).map(step => step.doseMg);
  const [higher, lower] = [amounts.find(mg => mg > doseMg), amounts.findLast(mg => mg < doseMg)];
  const heldFrom = reviewOn && reviewOn > today ? reviewOn : today;
  return [
    ...(higher ? [choice('step_up', { doseMg: higher })] : []),
    choice('hold', { reviewOn: plusDays(heldFrom, daysPlannedFor(version)) }),
    ...(lower ? [choice('step_down', { doseMg: lower })] : []),
    choice('pause', { status: 'paused' }),
    choice('switch'),
    end,
  ];
}
