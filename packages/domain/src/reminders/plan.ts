import { least, range, sort } from 'd3-array';
import type { Consultation } from '../consultations/consultation.ts';
import type { Log, LogFields } from '../logs/registry.ts';
import { noEarlierThan } from '../prescribing/versions.ts';
import {
  DAY_MS,
  HOUR_MS,
  type Instant,
  instantAt,
  MINUTE_MS,
  type Moment,
  plusDays,
  plusMs,
  weekdayOf,
} from '../time/index.ts';
import { MOST_DAYS_OPEN } from '../treatment/doseDays.ts';
import { DEFAULT_DOSE_TIME } from '../treatment/doseTimes.ts';
import { doseSchedule, type TreatmentFacts } from '../treatment/schedule.ts';

// Android holds 50 scheduled notifications and iOS 64.
const SLOTS = { all: 48, doses: 28, visits: 4, closing: 1 };
const VISIT_LEADS_MS = [DAY_MS, 15 * MINUTE_MS];
// Without the exact-alarm permission, Android may ring this late.
const LATE_ALARM_MS = HOUR_MS;

/** A closed app cannot learn of a change, so these name no medicine, and hold when they come late. */
export const REMINDER_WORDS = {
  dose: { title: 'Treatment reminder', body: 'Open Stepwell to see what is due.' },
  visit: {
    title: 'Consultation reminder',
    body: 'Open Stepwell to check the time and how to join.',
  },
  weigh_in: { title: 'Time to weigh in', body: 'Log your weight in Stepwell.' },
  water: { title: 'Time for some water', body: 'Log a glass in Stepwell.' },
  closing: {
    title: 'Keep your reminders coming',
    body: 'Open Stepwell so that it can set the next ones.',
  },
};
export type ReminderKind = keyof typeof REMINDER_WORDS;

export interface PlannedReminder {
  id: string;
  kind: ReminderKind;
  at: Instant;
}

export interface ReminderFacts extends TreatmentFacts {
  visits: readonly Pick<Consultation, 'status' | 'slotStart'>[];
}

/** The dose time and its reminder as they now stand. */
export function doseReminderOf(reminders: readonly Log<'reminder'>[]): LogFields<'reminder'> {
  const latest = sort(reminders, ({ editedAt }) => editedAt).findLast(
    ({ kind }) => kind === 'dose',
  );
  return latest ?? { kind: 'dose', time: DEFAULT_DOSE_TIME, weekday: null, enabled: true };
}

// With its time in its id, a reminder that moves is cancelled even when the new time has passed.
function reminderAt(kind: ReminderKind, at: Instant): PlannedReminder {
  return { id: `${kind}@${at}`, kind, at };
}

function forDoses(facts: ReminderFacts, { now, today }: Moment): PlannedReminder[] {
  if (!doseReminderOf(facts.reminders).enabled) return [];
  const span = { since: plusDays(today, -MOST_DAYS_OPEN), ahead: SLOTS.doses + 1 };
  return doseSchedule(facts, noEarlierThan(facts.versions, now), span)
    .filter(({ status }) => status === 'due')
    .map(({ dueAt }) => reminderAt('dose', dueAt));
}

function forVisits({ visits }: ReminderFacts, since: Instant): PlannedReminder[] {
  const times = visits
    .filter(({ status }) => status === 'confirmed')
    .flatMap(({ slotStart }) => VISIT_LEADS_MS.map(lead => plusMs(slotStart, -lead)));
  return sort(new Set(times.filter(at => at > since))).map(at => reminderAt('visit', at));
}

/** Each takes its turn, so that eight glasses of water a day do not crowd out a weekly weigh-in. */
function forHabits(
  { reminders }: ReminderFacts,
  { today, timeZone }: Moment,
  since: Instant,
): PlannedReminder[] {
  const habits = reminders.filter(({ kind, enabled }) => enabled && kind !== 'dose');
  const distinct = new Map(
    habits.map(habit => [[habit.kind, habit.time, habit.weekday].join(), habit]),
  );
  const turns = range(Math.ceil(SLOTS.all / (distinct.size || 1)) + 2);
  const queued = [...distinct.values()].flatMap(({ kind, time, weekday }) => {
    const [wait, every] = weekday === null ? [0, 1] : [(weekday - weekdayOf(today) + 7) % 7, 7];
    return turns
      .map(turn => instantAt(plusDays(today, wait + turn * every), time, timeZone))
      .filter(at => at > since)
      .map((at, turn) => ({ turn, reminder: reminderAt(kind, at) }));
  });
  const inTurn = sort(
    queued,
    ({ turn }) => turn,
    ({ reminder }) => reminder.at,
  );
  return [...new Map(inTurn.map(({ reminder }) => [reminder.id, reminder])).values()];
}

/**
 * Every reminder that the phone should hold, soonest first. One whose time has passed is listed
 * while its alarm may still ring: it is not to be set again, nor cancelled.
 */
export function planReminders(facts: ReminderFacts, moment: Moment): PlannedReminder[] {
  const since = plusMs(moment.now, -LATE_ALARM_MS);
  const doses = forDoses(facts, moment);
  const visits = forVisits(facts, since);
  const habits = forHabits(facts, moment, since);

  const planned = [...doses.splice(0, SLOTS.doses), ...visits.splice(0, SLOTS.visits)];
  planned.push(...habits.splice(0, SLOTS.all - SLOTS.closing - planned.length));
  const firstLeftOut = least([...doses, ...visits, ...habits], ({ at }) => at);
  if (firstLeftOut) planned.push(reminderAt('closing', firstLeftOut.at));
  return sort(planned, ({ at }) => at);
}
