import { group, sort } from 'd3-array';
import { z } from 'zod';
import { Id } from '../api/index.ts';
import type { Log } from '../logs/registry.ts';
import type { Prescription } from '../prescribing/prescription.ts';
import type { ZoneChange } from '../profile/index.ts';
import { Instant, PlainDate, plusDays } from '../time/index.ts';
import { doseDays, type DoseSpan } from './doseDays.ts';
import { doseTimeHistory, dueAtOn, missedAt } from './doseTimes.ts';
import { answeredDate } from './logs.ts';

const MOST_DAYS_EARLY = 100;

export const Dose = z.object({
  /** The id of the member's record, or `due:DATE` while there is none. */
  id: z.string(),
  prescriptionId: Id,
  medicine: z.string(),
  doseMg: z.number(),
  frequencyDays: z.int(),
  dueDate: PlainDate,
  dueAt: Instant,
  status: z.enum(['due', 'taken', 'skipped', 'missed']),
  takenAt: Instant.nullable(),
  site: z.string().nullable(),
  reason: z.string().nullable(),
});
export type Dose = z.infer<typeof Dose>;

export const DOSE_STATUS_NAMES: Record<Dose['status'], string> = {
  due: 'Due',
  taken: 'Taken',
  skipped: 'Skipped',
  missed: 'Missed',
};

/** Everything stored that doses are derived from. */
export interface TreatmentFacts {
  versions: readonly Prescription[];
  answers: readonly Log<'dose'>[];
  reminders: readonly Log<'reminder'>[];
  zones: readonly ZoneChange[];
}

export function unansweredDose(
  { id, medicine, doseMg, frequencyDays }: Prescription,
  { dueDate, dueAt }: Pick<Dose, 'dueDate' | 'dueAt'>,
): Dose {
  const amount = { prescriptionId: id, medicine, doseMg, frequencyDays };
  const noAnswer = { takenAt: null, site: null, reason: null };
  return { id: `due:${dueDate}`, ...amount, dueDate, dueAt, status: 'due', ...noAnswer };
}

/** Taken beats skipped, and two taken for one date are both kept. */
function answersThatCount(answers: Log<'dose'>[]): Log<'dose'>[] {
  const taken = answers.filter(({ status }) => status === 'taken');
  return taken.length > 0 ? taken : sort(answers, ({ editedAt }) => editedAt).slice(-1);
}

/** The one source of doses, oldest first, for the phone, the reminders, the caseload and the export. */
export function doseSchedule(
  facts: TreatmentFacts,
  now: Instant,
  { since = '1900-01-01', ahead = 1 }: Partial<DoseSpan> = {},
): Dose[] {
  const times = doseTimeHistory(facts.reminders, facts.zones);
  const timeZone = facts.zones.at(-1)?.timeZone ?? 'UTC';
  const answers = group(facts.answers, answer => answeredDate(answer, timeZone));
  const days = doseDays(facts.versions, { now, since, ahead, times, answered: answers });
  const versions = new Map(facts.versions.map(version => [version.id, version]));

  const answered = [...answers]
    .filter(([dueDate]) => dueDate >= since)
    .flatMap(([dueDate, forDate]) =>
      answersThatCount(forDate).flatMap((answer): Dose[] => {
        const { id, status, takenAt, site, reason, editedAt } = answer;
        const day = days.get(dueDate);
        // Another phone may have answered a version that this one has yet to fetch.
        const version =
          versions.get(answer.prescriptionId) ?? day?.version ?? facts.versions.at(-1);
        if (!version) return [];
        const dueAt =
          answer.dueAt ?? dueAtOn(dueDate, times, day?.notBefore ?? '', takenAt ?? editedAt);
        return [
          { ...unansweredDose(version, { dueDate, dueAt }), id, status, takenAt, site, reason },
        ];
      }),
    );

  const unanswered = sort(days, ([date]) => date)
    .filter(([date]) => !answers.has(date))
    .map(([dueDate, { version, notBefore }]): Dose => {
      const dose = unansweredDose(version, { dueDate, dueAt: dueAtOn(dueDate, times, notBefore) });
      return missedAt(dose.dueAt) <= now ? { ...dose, status: 'missed' } : dose;
    });
  const fallenDue = unanswered.filter(({ dueAt }) => dueAt <= now);
  const upcoming = unanswered.filter(({ dueAt }) => dueAt > now).slice(0, ahead);

  return sort(
    [...answered, ...fallenDue, ...upcoming],
    ({ dueDate, takenAt }) => dueDate + (takenAt ?? ''),
  );
}

/** An answer is filed under the day that it was taken, which can be a whole interval before it is due. */
export function earliestAnswerDay(dueDate: PlainDate): PlainDate {
  return plusDays(dueDate, -MOST_DAYS_EARLY);
}

/** Those that are answered or have fallen due. */
export function pastDoses(doses: readonly Dose[], now: Instant): Dose[] {
  return doses.filter(({ status, dueAt }) => status !== 'due' || dueAt <= now);
}

export type TakenDose = Dose & { takenAt: Instant };

/** In the order that they were taken, which a late dose makes differ from the order due. */
export function takenDoses(doses: readonly Dose[]): TakenDose[] {
  return sort(
    doses.filter((dose): dose is TakenDose => dose.status === 'taken'),
    ({ takenAt }) => takenAt,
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
