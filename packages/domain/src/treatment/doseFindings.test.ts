import { expect, it } from 'vitest';
import { dailyCourse, weeklyCourse } from './course.fixture.ts';
import { assessDoses } from './doseFindings.ts';

const found = course =>
  Object.fromEntries(
    assessDoses(course, course.moment).findings.map(({ kind, text }) => [kind, text]),
  );

it('flags a missed dose from the moment that it is missed, until it is answered', () => {
  const course = weeklyCourse().at('2027-01-09 08:59');
  expect(assessDoses(course, course.moment)).toEqual({
    findings: [],
    recheckAt: '2027-01-09T09:00:00.000Z',
  });
  expect(found(course.at('2027-01-09 09:00'))).toEqual({ missed_dose: 'Missed dose 7 Jan' });
  expect(found(course.skip('2027-01-07'))).toEqual({});
});

it('flags two weekly or three daily doses in a row', () => {
  expect(found(weeklyCourse().at('2027-01-16 09:00')).missed_in_a_row).toBe(
    '2 doses missed in a row, to 14 Jan',
  );
  expect(found(dailyCourse().at('2027-01-15 08:59')).missed_in_a_row).toBeUndefined();
  expect(found(dailyCourse().at('2027-01-15 09:00')).missed_in_a_row).toBe(
    '3 doses missed in a row, to 13 Jan',
  );
});

it('counts a skipped dose towards a row, which a taken one breaks', () => {
  expect(found(weeklyCourse().skip().at('2027-01-16 09:00')).missed_in_a_row).toBe(
    '2 doses not taken in a row, to 14 Jan',
  );
  expect(found(weeklyCourse().at('2027-01-14 09:00').take().at('2027-01-23 09:00'))).toEqual({
    missed_dose: 'Missed dose 21 Jan',
  });
});

it('flags two doses inside the product’s gap, and a second for one date outside it', () => {
  const againAt = time =>
    found(weeklyCourse().at('2027-01-07 09:00').take().at(time).take('2027-01-07'));
  expect(againAt('2027-01-07 09:01')).toEqual({
    doses_too_close: 'Two doses under 1 h apart, 7 Jan',
  });
  expect(againAt('2027-01-09 08:59')).toEqual({ doses_too_close: 'Two doses 47 h apart, 9 Jan' });
  expect(againAt('2027-01-09 09:00')).toEqual({ extra_dose: 'Extra dose taken 9 Jan' });
});

it('gives daily products a gap of 12 hours', () => {
  const firstAt = time => found(dailyCourse().at(time).take().at('2027-01-12 09:00').take());
  expect(firstAt('2027-01-11 21:00')).toEqual({});
  expect(firstAt('2027-01-11 21:01')).toEqual({ doses_too_close: 'Two doses 11 h apart, 12 Jan' });
});

it('flags a next dose that falls inside the gap, until the gap has passed', () => {
  const course = weeklyCourse().at('2027-01-13 10:00').take('2027-01-07');
  expect(found(course.at('2027-01-15 09:59'))).toEqual({
    dose_inside_gap: 'Next dose too soon after 13 Jan',
  });
  expect(found(course.at('2027-01-15 10:00'))).toEqual({});
});

it.each([
  [{ status: 'paused' }, 'Took 0.25 mg after the pause, 7 Jan'],
  [{ status: 'ended' }, 'Took 0.25 mg after the end, 7 Jan'],
  [{ doseMg: 0.5 }, 'Took 0.25 mg after the change, 7 Jan'],
  [{ medicine: 'Ozempic' }, 'Took 0.25 mg after the change, 7 Jan'],
  [{ note: 'Stay on this amount.' }, undefined],
])('judges a dose from a phone that had not heard of %o', (change, text) => {
  const takenAt = time =>
    found(
      weeklyCourse()
        .at('2027-01-07 08:30')
        .prescribe(change)
        .at('2027-01-07 12:00')
        .take('2027-01-07', { prescriptionId: 'v1', takenAt: `2027-01-07T${time}:00.000Z` }),
    );
  expect(takenAt('09:00').dose_after_change).toBe(text);
  expect(takenAt('08:29')).toEqual({});
});
