import { pairs } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  dateIn,
  HOUR_MS,
  MINUTE_MS,
  msBetween,
  plusMs,
  wallClock,
  weekdayOf,
} from '../time/index.ts';
import { callBackWindows } from './callBack.ts';

const WEEKDAYS = {
  timeZone: 'UTC',
  openDays: [1, 2, 3, 4, 5],
  opensAt: '09:00',
  closesAt: '12:00',
};
const offered = now =>
  callBackWindows(WEEKDAYS, now).map(({ from, to }) => `${from.slice(8, 16)}–${to.slice(11, 16)}`);

it('offers the rest of today and the next two open days, over a weekend', () => {
  expect(offered('2027-01-07T10:50:00.000Z')).toEqual([
    '07T11:00–12:00',
    '08T09:00–11:00',
    '08T11:00–12:00',
    '11T09:00–11:00',
    '11T11:00–12:00',
  ]);
});

it('offers a window until 15 minutes before its end', () => {
  expect(offered('2027-01-07T11:44:59.000Z')[0]).toBe('07T11:00–12:00');
  expect(offered('2027-01-07T11:45:00.000Z')[0]).toBe('08T09:00–11:00');
});

it('keeps every window ahead and inside opening hours, in any zone and season', () => {
  const hours = fc.record({
    timeZone: fc.constantFrom('UTC', 'Europe/London', 'America/Santiago', 'Australia/Lord_Howe'),
    openDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    opensAt: fc.constantFrom('00:00', '01:30', '09:00'),
    closesAt: fc.constantFrom('09:30', '17:00', '23:59'),
  });
  fc.assert(
    fc.property(hours, fc.nat(365 * 24 * 60), (clinic, minutes) => {
      const now = plusMs('2027-01-01T00:00:00.000Z', minutes * MINUTE_MS);
      const windows = callBackWindows(clinic, now);
      for (const { from, to } of windows) {
        const [start, end] = [from, to].map(instant => wallClock(instant, clinic.timeZone));
        expect(clinic.openDays).toContain(weekdayOf(start.date));
        expect(start.time >= clinic.opensAt && end.time <= clinic.closesAt).toBe(true);
        expect(msBetween(from, to)).toBeLessThanOrEqual(2 * HOUR_MS);
        expect(msBetween(now, to)).toBeGreaterThan(15 * MINUTE_MS);
      }
      expect(pairs(windows).every(([earlier, later]) => earlier.to <= later.from)).toBe(true);
      expect(new Set(windows.map(({ from }) => dateIn(from, clinic.timeZone))).size).toBe(3);
    }),
    { seed: 6 },
  );
});
