import { expect, it } from 'vitest';
import { Course, dailyCourse, weeklyCourse } from '../treatment/course.fixture.ts';
import { planReminders } from './plan.ts';

const plan = (course, visits = []) => planReminders({ ...course, visits }, course.moment);
const times = (course, kind, visits) =>
  plan(course, visits)
    .filter(reminder => reminder.kind === kind)
    .map(({ at }) => at.slice(5, 16));

it('sets months of weekly reminders at once, and a notice for when they run out', () => {
  const course = new Course('2027-01-11 08:00').prescribe();
  expect(times(course, 'dose')).toHaveLength(28);
  expect(times(course, 'dose')[7]).toBe('03-01T09:00');
  expect(times(course, 'closing')).toEqual(['07-26T09:00']);
});

it('keeps every kind at its local time across a clock change', () => {
  const course = new Course('2027-03-25 12:00', 'Europe/Berlin').remind('20:00').prescribe();
  course.remind('07:30', { kind: 'weigh_in', weekday: 6 });
  expect(times(course, 'dose').slice(0, 2)).toEqual(['03-25T19:00', '04-01T18:00']);
  expect(times(course, 'weigh_in').slice(0, 2)).toEqual(['03-27T06:30', '04-03T05:30']);
});

it('shares 48 slots so that water crowds out neither doses, visits nor a weekly weigh-in', () => {
  const course = dailyCourse().remind('07:00', { kind: 'weigh_in', weekday: 0 });
  for (let hour = 10; hour < 18; hour += 1) course.remind(`${hour}:00`, { kind: 'water' });
  const visits = ['20', '21', '25'].map(day => ({
    status: 'confirmed',
    slotStart: `2027-01-${day}T10:00:00.000Z`,
  }));
  const counts = ['dose', 'visit', 'weigh_in', 'water', 'closing'].map(
    kind => times(course, kind, visits).length,
  );
  expect(counts).toEqual([28, 4, 1, 14, 1]);
  expect(times(course, 'closing', visits)).toEqual(['01-12T16:00']);
});

it('follows a new dose time, and stops for a pause while water goes on', () => {
  const course = weeklyCourse().remind('08:00').remind('11:00', { kind: 'water' });
  course.at('2027-01-07 08:10').remind('19:00');
  expect(new Set(times(course, 'dose').map(time => time.slice(-5)))).toEqual(new Set(['19:00']));
  course.prescribe({ status: 'paused' });
  expect(times(course, 'dose')).toEqual([]);
  expect(times(course, 'water')[0]).toBe('01-07T11:00');
});

it('stops at a pause that lies ahead, with nothing left to open the app for', () => {
  const course = weeklyCourse().prescribe({ status: 'paused', startDate: '2027-01-21' });
  expect(plan(course).map(({ at }) => at.slice(5, 10))).toEqual(['01-07', '01-14']);
});

it('does not remind of a dose that was taken early', () => {
  const course = weeklyCourse().remind('20:00').at('2027-01-14 17:30').take();
  expect(times(course, 'dose')[0]).toBe('01-21T20:00');
});

it('sets nothing for reminders that are turned off', () => {
  const course = weeklyCourse().remind('09:00', { enabled: false });
  expect(plan(course.remind('11:00', { kind: 'water', enabled: false }))).toEqual([]);
});

it('reminds a day and 15 minutes before a confirmed visit only', () => {
  const visits = ['requested', 'confirmed', 'cancelled'].map((status, index) => ({
    status,
    slotStart: `2027-01-12T1${index}:00:00.000Z`,
  }));
  const course = new Course('2027-01-07 08:00');
  expect(times(course, 'visit', visits)).toEqual(['01-11T11:00', '01-12T10:45']);
  expect(times(course.at('2027-01-12 08:00'), 'visit', visits)).toEqual(['01-12T10:45']);
});
