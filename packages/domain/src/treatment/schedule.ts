import { group, sort } from 'd3-array';
import { z } from 'zod';
import { Id } from '../api/index.ts';
import type { Log } from '../logs/registry.ts';
import type { Prescription } from '../prescribing/prescription.ts';
import { keepsDoseDay, standingVersions } from '../prescribing/versions.ts';
import type { ZoneChange } from '../profile/index.ts';
import { dateOfDayNumber, dayNumber, Instant, PlainDate } from '../time/index.ts';
import { type DoseTime, doseTimeHistory, dueAtOn, missedAt } from './doseTimes.ts';

export const Dose = z.object({
  /** The id of the member's record, or `due:DATE` while there is none. */
  id: z.string(),
  prescriptionId: Id,
  medicine: z.string(),
  doseMg: z.number(),
  dueDate: PlainDate,
  dueAt: Instant,
  status: z.enum(['due', 'taken', 'skipped', 'missed']),
  takenAt: Instant.nullable(),
  site: z.string().nullable(),
  reason: z.string().nullable(),
});
export type Dose = z.infer<typeof Dose>;

/** Everything stored that doses are derived from. */
export interface TreatmentFacts {
  versions: readonly Prescription[];
  answers: readonly Log<'dose'>[];
  reminders: readonly Log<'reminder'>[];
  zones: readonly ZoneChange[];
}

interface Span {
  /** Leaves out earlier due dates, so that the cost does not grow with the history. */
  since: PlainDate;
  /** How many doses that are not yet due to include. */
  ahead: number;
}

interface Planned {
  version: Prescription;
  dueAt: Instant;
  notBefore: Instant;
}

function planDoses(
  { versions, answers }: TreatmentFacts,
  times: DoseTime[],
  now: Instant,
  { since, ahead }: Span,
): Map<PlainDate, Planned> {
  const answered = new Set(answers.map(({ dueDate }) => dueDate));
  const planned = new Map<PlainDate, Planned>();
  const standing = standingVersions(versions);

  standing.forEach((version, index) => {
    const { status, effectiveAt, effectiveOn, frequencyDays } = version;
    // A version takes over the doses still open when it starts. A pause, an end or a new dose day withdraws them.
    for (const [date, dose] of planned) {
      const reached = effectiveAt <= now ? missedAt(dose.dueAt) > effectiveAt : date >= effectiveOn;
      if (!reached) continue;
      if (status === 'active' && keepsDoseDay(dose.version, version)) dose.version = version;
      else planned.delete(date);
    }
    if (status !== 'active') return;

    const until = standing[index + 1]?.effectiveOn;
    const firstDay = dayNumber(version.firstDoseOn);
    let day =
      firstDay +
      Math.max(0, Math.ceil((dayNumber(since) - firstDay) / frequencyDays)) * frequencyDays;
    for (let upcoming = 0; upcoming < ahead; day += frequencyDays) {
      const date = dateOfDayNumber(day);
      if (until && date > until) break;
      const dose = planned.get(date) ?? {
        version,
        dueAt: dueAtOn(date, times, effectiveAt),
        notBefore: effectiveAt,
      };
      planned.set(date, dose);
      if (dose.dueAt > now && !answered.has(date)) upcoming += 1;
    }
  });
  return planned;
}

/** Taken beats skipped, and two taken for one date are both kept. */
function answersThatCount(answers: Log<'dose'>[]): Log<'dose'>[] {
  const taken = answers.filter(({ status }) => status === 'taken');
  return taken.length > 0 ? taken : sort(answers, ({ editedAt }) => editedAt).slice(-1);
}

function amountOf({
  id,
  medicine,
  doseMg,
}: Prescription): Pick<Dose, 'prescriptionId' | 'medicine' | 'doseMg'> {
  return { prescriptionId: id, medicine, doseMg };
}

/** The one source of doses, oldest first, for the phone, the reminders, the caseload and the export. */
export function doseSchedule(
  facts: TreatmentFacts,
  now: Instant,
  { since = '1900-01-01', ahead = 1 }: Partial<Span> = {},
): Dose[] {
  const times = doseTimeHistory(facts.reminders, facts.zones);
  const planned = planDoses(facts, times, now, { since, ahead });
  const versions = new Map(facts.versions.map(version => [version.id, version]));
  const answers = group(
    facts.answers.filter(({ dueDate }) => dueDate >= since),
    ({ dueDate }) => dueDate,
  );

  const answered = [...answers.values()].flatMap(answersThatCount).flatMap((answer): Dose[] => {
    const { id, dueDate, status, takenAt, site, reason, editedAt } = answer;
    const plan = planned.get(dueDate);
    // Another phone may have answered a version that this one has yet to fetch.
    const version = versions.get(answer.prescriptionId) ?? plan?.version;
    if (!version) return [];
    const dueAt = dueAtOn(dueDate, times, plan?.notBefore ?? '', takenAt ?? editedAt);
    return [{ id, ...amountOf(version), dueDate, dueAt, status, takenAt, site, reason }];
  });

  const open = sort(planned, ([date]) => date)
    .filter(([date]) => !answers.has(date))
    .map(([dueDate, { version, dueAt }]): Dose => {
      const status = missedAt(dueAt) <= now ? 'missed' : 'due';
      return {
        id: `due:${dueDate}`,
        ...amountOf(version),
        dueDate,
        dueAt,
        status,
        takenAt: null,
        site: null,
        reason: null,
      };
    });
  const fallenDue = open.filter(({ dueAt }) => dueAt <= now);
  const upcoming = open.filter(({ dueAt }) => dueAt > now).slice(0, ahead);

  return sort(
    [...answered, ...fallenDue, ...upcoming],
    ({ dueDate, takenAt }) => dueDate + (takenAt ?? ''),
  );
}

/** Doses taken out of those that have been answered or missed. Two for one date count once. */
export function doseTally(doses: readonly Dose[]): { taken: number; outOf: number } {
  const dates = (counts: (dose: Dose) => boolean): number =>
    new Set(doses.filter(counts).map(({ dueDate }) => dueDate)).size;
  return {
    taken: dates(({ status }) => status === 'taken'),
    outOf: dates(({ status }) => status !== 'due'),
  };
}
