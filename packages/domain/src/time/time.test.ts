import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  ageOn,
  dateIn,
  dayAndTime,
  dayName,
  Instant,
  instantAt,
  PlainDate,
  TimeZone,
  wallClock,
} from './index.ts';

it('moves a skipped time forward, and takes the first of a repeated one', () => {
  expect(instantAt('2027-03-14', '02:30', 'America/New_York')).toBe('2027-03-14T07:30:00.000Z');
  expect(instantAt('2027-11-07', '01:30', 'America/New_York')).toBe('2027-11-07T05:30:00.000Z');
});

it('finds the same wall-clock time again in any zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, zones, (moment, zone) => {
      const wall = wallClock(moment.toISOString(), zone);
      expect(`${wall.date} ${wall.time}`).toBe(
        moment.toLocaleString('sv', { timeZone: zone }).slice(0, 16),
      );
      expect(wallClock(instantAt(wall.date, wall.time, zone), zone)).toEqual(wall);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('takes the day from the zone, not from UTC', () => {
  expect(dateIn('2027-01-06T05:30:00.000Z', 'America/Los_Angeles')).toBe('2027-01-05');
  expect(dateIn('2027-01-04T18:00:00.000Z', 'Pacific/Auckland')).toBe('2027-01-05');
});

it('counts a year of age on the birthday', () => {
  expect(ageOn('2027-01-06', '2009-01-07')).toBe(17);
  expect(ageOn('2027-01-07', '2009-01-07')).toBe(18);
  expect(ageOn('2026-02-28', '2008-02-29')).toBe(17);
});

it('names days as people do', () => {
  const today = '2027-01-07';
  expect(
    ['2027-01-07', '2027-01-06', '2026-12-20', '2025-12-20'].map(date => dayName(date, today)),
  ).toEqual(['Today', 'Yesterday', 'Sun 20 Dec', 'Sat 20 Dec 2025']);
  expect(dayAndTime('2027-01-07T19:00:00.000Z', { today, timeZone: 'Asia/Kolkata' })).toBe(
    'Tomorrow, 00:30',
  );
});

it('writes every instant in one form, and refuses what is no date or zone', () => {
  expect(Instant.parse('2027-01-07T10:00:00+02:00')).toBe('2027-01-07T08:00:00.000Z');
  expect(Instant.safeParse('0000-01-01T00:00:00Z').success).toBe(false);
  expect(PlainDate.safeParse('2027-02-29').success).toBe(false);
  expect(TimeZone.safeParse('Mars/Olympus').success).toBe(false);
});
