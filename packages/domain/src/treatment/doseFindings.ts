import { min, pairs } from 'd3-array';
import type { Assessment, Finding } from '../caseload/finding.ts';
import { dosesInABreak, isSameProduct } from '../prescribing/formulary.ts';
import type { Prescription } from '../prescribing/prescription.ts';
import { prescriptionAt } from '../prescribing/versions.ts';
import { dateIn, formatDate, HOUR_MS, type Moment, msBetween } from '../time/index.ts';
import { missedAt } from './doseTimes.ts';
import { doseCrowdingNext, gapEndsAt } from './gaps.ts';
import {
  type Dose,
  doseSchedule,
  type TakenDose,
  takenDoses,
  type TreatmentFacts,
} from './schedule.ts';

interface Course {
  doses: Dose[];
  taken: TakenDose[];
  versions: readonly Prescription[];
  moment: Moment;
}

type Rule = (course: Course) => Finding | undefined;

const FOR_DOCTOR = { urgency: 'today', audience: ['doctor'] } satisfies Partial<Finding>;
const FOR_TEAM = { urgency: 'today', audience: ['doctor', 'coach'] } satisfies Partial<Finding>;

function dayTaken({ takenAt }: TakenDose, { timeZone }: Moment): string {
  return formatDate(dateIn(takenAt, timeZone), 'd MMM');
}

const tooClose: Rule = ({ taken, moment }) => {
  const pair = pairs(taken).findLast(([first, second]) => second.takenAt < gapEndsAt(first));
  if (!pair) return undefined;
  const [first, second] = pair;
  const hours = Math.floor(msBetween(first.takenAt, second.takenAt) / HOUR_MS);
  const text = `Two doses ${hours || 'under 1'} h apart, ${dayTaken(second, moment)}`;
  return { kind: 'doses_too_close', evidence: second.id, text, ...FOR_DOCTOR };
};

const takenTwice: Rule = ({ doses, moment }) => {
  const byDate = doses.filter((dose): dose is TakenDose => dose.status === 'taken');
  // Two that are also inside the gap already have their flag.
  const [, extra] =
    pairs(byDate).findLast(
      ([first, second]) => first.dueDate === second.dueDate && second.takenAt >= gapEndsAt(first),
    ) ?? [];
  if (!extra) return undefined;
  const text = `Extra dose taken ${dayTaken(extra, moment)}`;
  return { kind: 'extra_dose', evidence: extra.id, text, ...FOR_DOCTOR };
};

const nextInsideGap: Rule = ({ doses, moment }) => {
  const last = doseCrowdingNext(doses, moment);
  if (!last) return undefined;
  const text = `Next dose too soon after ${dayTaken(last, moment)}`;
  return { kind: 'dose_inside_gap', evidence: last.id, text, ...FOR_DOCTOR };
};

function changeBefore(dose: TakenDose, versions: readonly Prescription[]): string | undefined {
  const inForce = prescriptionAt(versions, dose.takenAt);
  if (!inForce) return undefined;
  if (inForce.status !== 'active') return inForce.status === 'paused' ? 'pause' : 'end';
  const isOlder = versions.some(
    ({ id, version }) => id === dose.prescriptionId && version < inForce.version,
  );
  const differs = inForce.doseMg !== dose.doseMg || !isSameProduct(inForce, dose);
  return isOlder && differs ? 'change' : undefined;
}

const afterChange: Rule = ({ taken, versions, moment }) => {
  const dose = taken.findLast(each => changeBefore(each, versions));
  if (!dose) return undefined;
  const text = `Took ${dose.doseMg} mg after the ${changeBefore(dose, versions)}, ${dayTaken(dose, moment)}`;
  return { kind: 'dose_after_change', evidence: dose.id, text, ...FOR_DOCTOR };
};

const missed: Rule = ({ doses }) => {
  const date = doses.findLast(({ status }) => status === 'missed')?.dueDate;
  if (!date) return undefined;
  return {
    kind: 'missed_dose',
    evidence: date,
    text: `Missed dose ${formatDate(date, 'd MMM')}`,
    ...FOR_TEAM,
  };
};

/** A skipped dose counts too: the labels' rules for restarting go by doses not taken. */
const missedInARow: Rule = ({ doses, moment }) => {
  let run: Dose[] = [];
  let latest: Dose[] = [];
  for (const dose of doses.filter(({ status, dueAt }) => status !== 'due' && dueAt <= moment.now)) {
    if (dose.status === 'taken') run = [];
    else run.push(dose);
    if (run.length >= dosesInABreak(dose)) latest = run;
  }
  const evidence = latest.at(-1)?.dueDate;
  if (!evidence) return undefined;
  const how = latest.every(({ status }) => status === 'missed') ? 'missed' : 'not taken';
  return {
    kind: 'missed_in_a_row',
    evidence,
    text: `${latest.length} doses ${how} in a row, to ${formatDate(evidence, 'd MMM')}`,
    ...FOR_DOCTOR,
  };
};

const RULES = [tooClose, takenTwice, nextInsideGap, afterChange, missed, missedInARow];

export function assessDoses(facts: TreatmentFacts, moment: Moment): Assessment {
  const doses = doseSchedule(facts, moment.now);
  const course = { doses, taken: takenDoses(doses), versions: facts.versions, moment };
  const turningPoints = [
    ...doses.filter(({ status }) => status === 'due').map(({ dueAt }) => missedAt(dueAt)),
    ...doses.filter(({ status }) => status === 'skipped').map(({ dueAt }) => dueAt),
    ...course.taken.slice(-1).map(gapEndsAt),
    ...facts.versions.map(({ effectiveAt }) => effectiveAt),
  ];
  return {
    findings: RULES.flatMap(rule => rule(course) ?? []),
    recheckAt: min(turningPoints.filter(instant => instant > moment.now)),
  };
}
