import { describe, expect, it } from 'vitest';
import { doseToAnswer, justMissed, nextDose, versionTaken } from './answering.ts';
import { dailyCourse, weeklyCourse } from './course.fixture.ts';
import { doseCrowdingNext, doseTooNear } from './gaps.ts';

const toAnswer = course => doseToAnswer(course.doses(), course.versions, course.moment);
const next = course => nextDose(course.doses(), course.moment)?.dueDate;
const needsConfirming = (course, time) => !!doseTooNear(course.doses(), course.instant(time));

describe('the dose that logging answers', () => {
  it('is today’s, even before its time', () => {
    expect(toAnswer(weeklyCourse().remind('20:00').at('2027-01-14 17:30')).dueDate).toBe(
      '2027-01-14',
    );
  });

  it('is otherwise the latest that fell due, and never the next', () => {
    const course = weeklyCourse().at('2027-01-13 22:00');
    expect(toAnswer(course)).toMatchObject({ dueDate: '2027-01-07', status: 'missed' });
    expect(justMissed(course.doses(), course.moment).dueDate).toBe('2027-01-07');
    expect(toAnswer(course.take('2027-01-07'))).toMatchObject({
      dueDate: '2027-01-07',
      status: 'taken',
    });
    expect(justMissed(course.doses(), course.moment)).toBeUndefined();
  });

  it('is last evening’s just after midnight, and tonight’s then needs confirming', () => {
    const course = dailyCourse('23:00').at('2027-01-12 00:20');
    expect([toAnswer(course).dueDate, next(course)]).toEqual(['2027-01-11', '2027-01-11']);
    course.take('2027-01-11');
    expect(course.lines()).toEqual(['01-11 23:00 0.6 taken', '01-12 23:00 0.6 due']);
    expect(needsConfirming(course, '2027-01-12 23:00')).toBe(true);
    expect(doseCrowdingNext(course.doses(), course.moment)).toBeUndefined();
  });

  it('is not tonight’s when last evening’s is logged twice just after midnight', () => {
    const course = dailyCourse('23:00').at('2027-01-11 23:05').take().at('2027-01-12 00:20');
    expect(toAnswer(course)).toMatchObject({ dueDate: '2027-01-11', status: 'taken' });
    expect(next(course)).toBe('2027-01-12');
  });

  it('is this morning’s for an early riser who did not log yesterday’s', () => {
    expect(toAnswer(dailyCourse().at('2027-01-12 05:30')).dueDate).toBe('2027-01-12');
  });

  it('lies outside the schedule during a pause', () => {
    const course = weeklyCourse().at('2027-01-12 09:00').prescribe({ status: 'paused' });
    expect(toAnswer(course)).toMatchObject({ dueDate: '2027-01-12', prescriptionId: 'v2' });
  });
});

it('does not put forward yesterday’s open dose once today’s is taken', () => {
  expect(next(dailyCourse().at('2027-01-12 09:00').take())).toBe('2027-01-13');
});

it('records the amount that was in force when the dose was taken', () => {
  const course = weeklyCourse().at('2027-01-08 10:00').prescribe({ doseMg: 0.5 });
  const amountAt = time =>
    versionTaken(toAnswer(course), course.versions, course.instant(time), 'UTC').doseMg;
  expect([amountAt('2027-01-07 09:00'), amountAt('2027-01-08 10:00')]).toEqual([0.25, 0.5]);
});

it.each([
  ['Saxenda', '2027-01-08'],
  ['Something else', '2027-01-08'],
  ['Wegovy', '2027-01-09'],
  ['Zepbound', '2027-01-10'],
])('confirms a second dose of %s until %s', (medicine, date) => {
  const course = weeklyCourse({ medicine }).at('2027-01-07 09:00').take();
  const times = ['2027-01-06 10:00', `${date} 08:59`, `${date} 09:00`];
  expect(times.map(time => needsConfirming(course, time))).toEqual([true, true, false]);
});
