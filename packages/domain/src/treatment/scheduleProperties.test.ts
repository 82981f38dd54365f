import { pairs } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { prescriptionAt } from '../prescribing/versions.ts';
import { doseReminderOf, planReminders } from '../reminders/plan.ts';
import {
  DAY_MS,
  daysBetween,
  instantAt,
  MINUTE_MS,
  momentIn,
  msBetween,
  plusDays,
  plusMs,
} from '../time/index.ts';
import { doseToAnswer } from './answering.ts';
import { Course } from './course.fixture.ts';
import { assessDoses } from './doseFindings.ts';
import { doseSchedule } from './schedule.ts';

const zone = fc.constantFrom(
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const event = fc.record({
  minutesLater: fc.oneof(fc.integer({ min: 1, max: 900 }), fc.integer({ min: 1, max: 9000 })),
  kind: fc.constantFrom('wait', 'take', 'skip', 'prescribe', 'prescribe', 'remind', 'travel'),
  status: fc.constantFrom('active', 'active', 'active', 'paused', 'ended'),
  doseMg: fc.constantFrom(0.25, 0.5, 1),
  frequencyDays: fc.constantFrom(7, 7, 1, 1, 3),
  startsInDays: fc.constantFrom(0, 0, 0, -9, 1, 6),
  time: fc.constantFrom('00:00', '02:30', '09:00', '20:00', '23:59'),
  zone,
});
// Each start is shortly before the clocks change in some of the zones.
const start = fc.constantFrom(
  '2027-03-08 08:00',
  '2027-03-24 22:00',
  '2027-08-30 12:00',
  '2027-10-25 00:30',
);

function happen(course, { kind, startsInDays, time, zone, status, doseMg, frequencyDays }) {
  const startDate = plusDays(course.moment.today, startsInDays);
  if (kind === 'prescribe') course.prescribe({ status, doseMg, frequencyDays, startDate });
  if (kind === 'remind') course.remind(time);
  if (kind === 'travel') course.travel(zone);
  const dose = doseToAnswer(course.doses(), course.versions, course.moment);
  const skipped = { status: 'skipped', takenAt: null };
  if (dose && kind === 'take') course.take(dose.dueDate, { dueAt: dose.dueAt });
  if (dose && kind === 'skip') course.take(dose.dueDate, { dueAt: dose.dueAt, ...skipped });
}

/** Calls `check` after each event of many random lives, with the doses from just before the event. */
function inEveryLife(check) {
  const lives = fc.property(
    start,
    zone,
    fc.array(event, { minLength: 6, maxLength: 16 }),
    (first, home, events) => {
      const course = new Course(first, home).prescribe();
      for (const next of events) {
        course.now = plusMs(course.now, next.minutesLater * MINUTE_MS);
        const before = course.doses(3);
        happen(course, next);
        check({ course, before, after: course.doses(3), kind: next.kind });
      }
    },
  );
  fc.assert(lives, { seed: 20270107, numRuns: 100 });
}

const withStatus = (doses, ...statuses) => doses.filter(({ status }) => statuses.includes(status));

it('never rewrites a taken, skipped or missed dose, except by the member’s answer', () => {
  inEveryLife(({ before, after, kind }) => {
    const settled = ['take', 'skip'].includes(kind) ? ['taken'] : ['taken', 'skipped', 'missed'];
    expect(after).toEqual(expect.arrayContaining(withStatus(before, ...settled)));
  });
});

it('never changes a settled dose as time passes', () => {
  inEveryLife(({ course, after }) => {
    const later = doseSchedule(course, plusMs(course.now, 10 * DAY_MS));
    expect(later).toEqual(expect.arrayContaining(withStatus(after, 'taken', 'skipped', 'missed')));
  });
});

it('neither adds, drops nor changes the amount of a dose for a new time or zone', () => {
  inEveryLife(({ course, before, after, kind }) => {
    if (kind !== 'remind' && kind !== 'travel') return;
    const amounts = doses =>
      doses
        .filter(({ dueDate }) => dueDate <= course.now)
        .map(({ dueDate, doseMg }) => [dueDate, doseMg]);
    expect(amounts(after)).toEqual(amounts(before));
  });
});

it('is missed from exactly 48 hours, and never due before it was prescribed', () => {
  inEveryLife(({ course, after }) => {
    for (const { status, dueAt } of withStatus(after, 'due', 'missed')) {
      expect(status).toBe(msBetween(dueAt, course.now) >= 2 * DAY_MS ? 'missed' : 'due');
      expect(dueAt >= course.versions[0].createdAt).toBe(true);
    }
  });
});

it('has no dose open during a pause, and otherwise only of the amount in force', () => {
  inEveryLife(({ course, after }) => {
    const inForce = prescriptionAt(course.versions, course.now);
    for (const dose of withStatus(after, 'due').filter(({ dueAt }) => dueAt <= course.now))
      expect(inForce).toMatchObject({ status: 'active', id: dose.prescriptionId });
  });
});

it('steps by whole intervals at the member’s own time', () => {
  inEveryLife(({ course, after }) => {
    const { today, timeZone } = course.moment;
    const { id, effectiveOn } = course.versions.at(-1);
    const later = withStatus(after, 'due').filter(
      ({ dueDate, prescriptionId }) =>
        prescriptionId === id && dueDate > today && dueDate > plusDays(effectiveOn, 2),
    );
    for (const { dueDate, dueAt } of later)
      expect(dueAt).toBe(instantAt(dueDate, doseReminderOf(course.reminders).time, timeZone));
    for (const [one, next] of pairs(later))
      expect(daysBetween(one.dueDate, next.dueDate)).toBe(one.frequencyDays);
  });
});

it('gives the same doses for a recent span as for the whole history', () => {
  inEveryLife(({ course, after }) => {
    const since = plusDays(course.moment.today, -5);
    expect(doseSchedule(course, course.now, { since, ahead: 3 })).toEqual(
      after.filter(({ dueDate }) => dueDate >= since),
    );
  });
});

it('reminds of the doses that are due, and of no others', () => {
  inEveryLife(({ course }) => {
    const reminders = planReminders({ ...course, visits: [] }, course.moment).filter(
      ({ kind }) => kind === 'dose',
    );
    const due = withStatus(course.doses(28), 'due').slice(0, 28);
    expect(reminders.map(({ at }) => at)).toEqual(due.map(({ dueAt }) => dueAt));
  });
});

it('has no flag arise before the time given for the next check', () => {
  inEveryLife(({ course }) => {
    const { findings, recheckAt = plusMs(course.now, 30 * DAY_MS) } = assessDoses(
      course,
      course.moment,
    );
    const justBefore = momentIn(plusMs(recheckAt, -1), course.moment.timeZone);
    expect(findings).toEqual(expect.arrayContaining(assessDoses(course, justBefore).findings));
  });
});
