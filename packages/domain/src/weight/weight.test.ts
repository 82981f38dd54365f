import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toKg, weightAsTyped } from '../numbers/index.ts';
import { plusDays } from '../time/index.ts';
import { findMilestones, typedWeight } from './index.ts';

const JOINED = '2027-01-07';

function milestones(startWeightKg, kgs, goals = [], firstDate = JOINED) {
  const weights = kgs.map((weightKg, day) => ({ date: plusDays(firstDate, day), weightKg }));
  return findMilestones(
    { userId: 'a', startWeightKg, joinedOn: JOINED, goals, timeZone: 'UTC' },
    weights,
  ).map(({ id }) => id);
}

describe('milestones', () => {
  it.each([
    [96, 91.2],
    [82, 77.9],
    [toKg(200, 'imperial'), toKg(190, 'imperial')],
  ])('count %d kg down to %d kg as 5 %%', (start, reached) => {
    expect(milestones(start, [reached])).toEqual(['percent_lost:5']);
    expect(milestones(start, [reached + 0.01])).toEqual([]);
  });

  it('count an exact 5 % in pounds from any start', () => {
    for (let lb = 100; lb <= 600; lb += 2)
      expect(milestones(toKg(lb, 'imperial'), [toKg(lb * 0.95, 'imperial')])).toHaveLength(1);
  });

  it('are one for each 5 % that the lowest weight has passed, whatever came between', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 600, max: 1100 }), { minLength: 1 }), tenths => {
        const passed = Math.max(0, Math.floor((1000 - Math.min(...tenths)) / 50));
        expect(
          milestones(
            100,
            tenths.map(tenth => tenth / 10),
          ),
        ).toEqual(Array.from({ length: passed }, (_, index) => `percent_lost:${5 * index + 5}`));
      }),
      { seed: 2 },
    );
  });

  it('ignore weights from before joining', () => {
    expect(milestones(100, [80, 100], [], plusDays(JOINED, -1))).toEqual([]);
  });

  it('do not celebrate a goal above the current weight', () => {
    expect(milestones(72, [72, 71.8], [{ weightKg: 76, setOn: JOINED, fromKg: 72 }])).toEqual([]);
  });

  it('keep a reached goal when the next is set, and drop one that was given up', () => {
    const goals = [98, 97, 90].map((weightKg, index) => ({
      weightKg,
      setOn: plusDays(JOINED, index * 2),
      fromKg: 100 - index,
    }));
    expect(milestones(100, [100, 98, 98, 98, 98, 96], goals)).toEqual(['goal_reached:98']);
  });
});

describe('a typed weight', () => {
  it('comes back as typed, in either unit', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 6700, max: 30_000 }),
        fc.constantFrom('metric', 'imperial'),
        (hundredths, units) => {
          expect(
            Number(weightAsTyped(typedWeight(units).parse(String(hundredths / 100)), units)),
          ).toBe(hundredths / 100);
        },
      ),
      { seed: 3, numRuns: 1000 },
    );
  });

  it('does not drift when it is saved unchanged in other units', () => {
    expect(typedWeight('imperial', 92.3).parse(weightAsTyped(92.3, 'imperial'))).toBe(92.3);
    expect(typedWeight('metric', 92.261).parse(weightAsTyped(92.261, 'metric'))).toBe(92.261);
  });

  it('is refused in the member’s own units', () => {
    expect(typedWeight('imperial').safeParse('60').error.issues[0].message).toBe(
      'Enter a weight from 66.2 to 661.3 lb.',
    );
  });
});
