import { describe, expect, it } from 'vitest';
import { plusDays } from '../time/index.ts';
import { expectedInsteadOf, weeklyRate, weightChangeKg, weightTrend } from './index.ts';

const day = number => plusDays('2027-01-01', number);
const entry = (number, weightKg) => ({ date: day(number), weightKg });
/** 0.7 kg a week. */
const steady = Array.from({ length: 57 }, (_, number) => entry(number, 100 - number / 10));
const withTypo = steady.with(50, entry(50, 59));

describe('the trend', () => {
  it('does not lag behind a steady loss', () => {
    expect(Math.abs(weightTrend(steady).at(-1).weightKg - 94.4)).toBeLessThan(0.1);
  });

  it('is hardly moved by a mistyped weight', () => {
    expect(weightTrend(withTypo)[50].weightKg).toBeCloseTo(95, 1);
  });

  it('starts afresh after a long gap', () => {
    expect(weightTrend([...steady, entry(150, 85)]).at(-1).weightKg).toBe(85);
  });

  it('gives the change between two dates only where there are entries near both', () => {
    expect(weightChangeKg(steady, day(14), day(42))).toBeCloseTo(-2.8, 1);
    expect(weightChangeKg(steady, day(14), day(70))).toBeUndefined();
  });
});

describe('the weekly rate', () => {
  it('is the same from daily, weekly or mistyped entries', () => {
    for (const weights of [steady, withTypo, steady.filter((_, index) => index % 7 === 0)]) {
      expect(weeklyRate(weights, day(56)).kgPerWeek).toBeCloseTo(-0.7);
    }
  });

  it('is unknown with under two weeks of data', () => {
    expect(weeklyRate(steady, day(13))).toBeUndefined();
    expect(weeklyRate(steady, day(14))).toMatchObject({ spanDays: 14 });
  });
});

describe('an unusual weight', () => {
  it('is one that ordinary swings do not explain', () => {
    expect(expectedInsteadOf(entry(57, 96), steady)).toBeUndefined();
    expect(expectedInsteadOf(entry(57, 99), steady)).toBeCloseTo(94.8);
  });

  it('is given more room after a long gap, or with no trend yet', () => {
    expect(expectedInsteadOf(entry(140, 85), steady)).toBeUndefined();
    expect(expectedInsteadOf(entry(1, 95), [entry(0, 100)])).toBeUndefined();
    expect(expectedInsteadOf(entry(1, 220), [entry(0, 100)])).toBe(100);
  });
});
