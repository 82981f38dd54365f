import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, plusMs } from '../time/instant.ts';
import { momentIn } from '../time/zone.ts';
import { openingHoursText } from './openingHours.ts';
import { overdueIfWaitingSince, replyDueAt, replyPromiseText } from './replyTime.ts';

const CLINIC = {
  timeZone: 'Europe/Berlin',
  openDays: [1, 2, 3, 4, 5],
  opensAt: '09:00',
  closesAt: '17:00',
  replyHours: 8,
};

describe('replyDueAt', () => {
  it.each([
    ['during opening hours', '2027-01-05T10:00:00.000Z', '2027-01-06T10:00:00.000Z'],
    ['before opening', '2027-01-05T03:00:00.000Z', '2027-01-05T16:00:00.000Z'],
    ['on a Friday evening', '2027-01-08T19:00:00.000Z', '2027-01-11T16:00:00.000Z'],
    ['before a clock change', '2027-03-26T11:00:00.000Z', '2027-03-29T10:00:00.000Z'],
  ])('counts only opening hours for a message sent %s', (_, sentAt, expected) => {
    expect(replyDueAt(CLINIC, sentAt)).toBe(expected);
  });

  it('agrees with overdueIfWaitingSince on whether a thread is overdue', () => {
    const offsetMs = fc.integer({ min: 0, max: 14 * DAY_MS });
    fc.assert(
      fc.property(
        offsetMs,
        offsetMs,
        fc.integer({ min: 1, max: 40 }),
        (startMs, waitMs, replyHours) => {
          const clinic = { ...CLINIC, replyHours };
          const sentAt = plusMs('2027-03-20T00:00:00.001Z', startMs);
          const now = plusMs(sentAt, waitMs);
          expect(sentAt <= overdueIfWaitingSince(clinic, now)).toBe(
            replyDueAt(clinic, sentAt) <= now,
          );
        },
      ),
      { seed: 6, numRuns: 300 },
    );
  });
});

it.each([
  [8, 'Replies within 1 working day'],
  [3, 'Replies within 3 opening hours'],
])('words a promise of %i opening hours', (replyHours, expected) => {
  expect(replyPromiseText({ ...CLINIC, replyHours })).toBe(expected);
});

it('names the clinic’s time zone only for a viewer whose clock differs', () => {
  const formatFor = timeZone =>
    openingHoursText(CLINIC, momentIn('2027-01-05T10:00:00.000Z', timeZone));
  expect(formatFor('Europe/Paris')).toBe('Mon–Fri 09:00–17:00');
  expect(formatFor('Asia/Kolkata')).toBe('Mon–Fri 09:00–17:00 (Europe/Berlin)');
});
