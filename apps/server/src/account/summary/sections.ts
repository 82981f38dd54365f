import {
  countOf,
  DOSE_STATUS_NAMES,
  doseTally,
  doseText,
  formatDate,
  hasSymptom,
  HISTORY_PART_NAMES,
  historyPartText,
  intervalText,
  isUrgentSymptom,
  type Log,
  pastDoses,
  PLAN_NAMES,
  type PlanVersion,
  type Prescription,
  PRESCRIPTION_STATUS_NAMES,
  prescriptionAt,
  SCREENING,
  Severity,
  SEVERITY_NAMES,
  siteName,
  standingVersions,
  symptomName,
} from '@stepwell/domain';
import { groups, sort } from 'd3-array';
import type { CareRecord } from '../careRecords.ts';
import { planItems } from '../planItems.ts';
import { dateAndTime } from './overview.ts';

/** How many rows a list may have, and how long a text that someone wrote may be. */
export interface Room {
  rows: number;
  characters: number;
}

export interface Section {
  title: string;
  /** Each heading with its width. Without them, a row is a label and a text. */
  columns?: Record<string, number | '*'>;
  rows: string[][];
  note?: string;
}

function shortened(text: string | null, most: number): string {
  const singleLine = (text ?? '').replace(/([.!?:])\s*\n\s*/g, '$1 ').replace(/\s*\n\s*/g, '; ');
  const characters = [...singleLine];
  return characters.slice(0, most).join('') + (characters.length > most ? '… [shortened]' : '');
}

/** A list that is cut says so, lest a reader take it for the whole. */
function listed<Item>(
  items: Item[],
  { rows: most }: Room,
  noun: string,
  cellsOf: (item: Item) => string[],
): Pick<Section, 'rows' | 'note'> {
  if (items.length === 0) return { rows: [], note: `No ${noun}s recorded.` };
  const left = items.length - most;
  return {
    rows: items.slice(0, most).map(cellsOf),
    note: left > 0 ? `The full record has ${countOf(left, `more ${noun}`)}.` : undefined,
  };
}

function prescriptionsSection({ prescriptions, doses, moment }: CareRecord, room: Room): Section {
  const current = prescriptionAt(prescriptions, moment.now);
  const formatStatus = (version: Prescription): string => {
    if (version.status !== 'active' || version === current)
      return PRESCRIPTION_STATUS_NAMES[version.status];
    return version.effectiveAt > moment.now ? 'To start' : 'Replaced';
  };
  return {
    title: 'Prescriptions',
    columns: { From: 62, Medicine: 135, Status: 50, Taken: 50, Prescriber: 85, Reason: '*' },
    ...listed(standingVersions(prescriptions).toReversed(), room, 'prescription', version => {
      const { taken, outOf } = doseTally(doses.filter(dose => dose.prescriptionId === version.id));
      return [
        formatDate(version.effectiveOn),
        `${doseText(version)} ${intervalText(version.frequencyDays)}`,
        formatStatus(version),
        outOf > 0 ? `${taken} of ${outOf}` : '',
        version.doctorName,
        shortened(version.reason, room.characters / 3),
      ];
    }),
  };
}

function dosesSection({ doses, moment }: CareRecord, room: Room): Section {
  return {
    title: 'Latest doses',
    columns: { Due: 62, Dose: 135, Status: 42, Taken: 92, 'Site or reason': '*' },
    ...listed(pastDoses(doses, moment.now).toReversed(), room, 'dose', dose => [
      formatDate(dose.dueDate),
      doseText(dose),
      DOSE_STATUS_NAMES[dose.status],
      dose.takenAt ? dateAndTime(dose.takenAt, moment.timeZone) : '',
      dose.site ? siteName(dose.site) : shortened(dose.reason, room.characters / 3),
    ]),
  };
}

function worstOf(reports: Log<'symptom'>[]): string {
  const worst = Severity.options.findLast(level =>
    reports.some(({ severity }) => severity === level),
  );
  if (worst !== 'severe' && reports.some(isUrgentSymptom)) return 'Urgent';
  return worst ? SEVERITY_NAMES[worst] : '';
}

function sideEffectsSection({ symptoms }: CareRecord, room: Room): Section {
  const latestFirst = groups(symptoms.filter(hasSymptom).toReversed(), ({ symptom }) => symptom);
  // Urgent ones lead, so that they are the last to be cut.
  const effects = sort(latestFirst, ([, reports]) => (reports.some(isUrgentSymptom) ? 0 : 1));
  return {
    title: 'Side effects',
    columns: { Symptom: 197, Worst: 58, 'Reported on': 76, First: 80, Last: '*' },
    ...listed(effects, room, 'side effect', ([symptom, reports]) => {
      const days = [...new Set(reports.map(({ date }) => date))];
      const firstAndLast = [...days.slice(-1), ...days.slice(0, 1)].map(day => formatDate(day));
      return [symptomName(symptom), worstOf(reports), countOf(days.length, 'day'), ...firstAndLast];
    }),
  };
}

function historySection({ medicalHistories, moment }: CareRecord, room: Room): Section {
  const title = 'Medical history';
  const history = medicalHistories.at(-1);
  if (!history) return { title, rows: [], note: 'The member has not given one.' };
  const written = (['allergies', 'conditions', 'medicines', 'outsideGlp1'] as const).map(part => [
    HISTORY_PART_NAMES[part],
    shortened(historyPartText(history, part), room.characters) || 'None reported',
  ]);
  const screening = history.applies.map(key => SCREENING[key].name).join('; ');
  return {
    title,
    rows: [['Screening', screening || 'Nothing reported'], ...written],
    note: `As the member gave it on ${dateAndTime(history.createdAt, moment.timeZone)}.`,
  };
}

function planSection({ carePlans, dietPlans }: CareRecord, { characters }: Room): Section {
  const rowOf = (plan: PlanVersion): string[] => [
    PLAN_NAMES[plan.kind],
    [
      `Version ${plan.version} by ${plan.authorName}, ${formatDate(plan.date)}`,
      ...(plan.kind === 'care' ? [shortened(plan.text, characters)] : []),
      shortened(planItems(plan).join(' · '), characters),
    ].join('\n'),
  ];
  const rows = [...carePlans.slice(-1), ...dietPlans.slice(-1)].map(rowOf);
  return { title: 'Current plan', rows, note: rows.length > 0 ? undefined : 'No plan yet.' };
}

export function detailSections(record: CareRecord, room: Room): Section[] {
  return [historySection, prescriptionsSection, sideEffectsSection, dosesSection, planSection].map(
    section => section(record, room),
  );
}
