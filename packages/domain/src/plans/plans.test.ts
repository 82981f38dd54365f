import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  estimatedEnergyNeed,
  lowTargetsWarning,
  macroTargetsKcal,
  periodFigures,
  planAsTyped,
  planChanges,
  targetsOn,
  typedPlan,
} from './index.ts';

const care = {
  kind: 'care',
  text: 'Eat three meals. Walk daily.',
  kcalTarget: 1900,
  proteinTarget: 100,
  carbsTarget: 220,
  fatTarget: 65,
  waterTargetMl: 2000,
  stepTarget: 7000,
};
const diet = (...meals) => ({
  kind: 'diet',
  meals: meals.map(([slot, suggestion]) => ({ slot, suggestion })),
});

describe('the targets in force', () => {
  const versions = [
    { ...care, version: 1, date: '2027-01-01' },
    { ...care, version: 2, date: '2027-01-06', kcalTarget: 1600 },
  ];

  it('gives yesterday version 1’s targets, and today version 2’s', () => {
    expect(targetsOn(versions, '2027-01-05').kcalTarget).toBe(1900);
    expect(targetsOn(versions, '2027-01-06').kcalTarget).toBe(1600);
  });

  it('has none before the first plan', () => {
    expect(targetsOn(versions, '2026-12-31')).toBeUndefined();
  });

  it('takes the last of several versions from one day', () => {
    const corrected = [...versions, { ...care, version: 3, date: '2027-01-06', kcalTarget: 1700 }];
    expect(targetsOn(corrected, '2027-01-06').kcalTarget).toBe(1700);
  });
});

describe('what changed', () => {
  it('lists targets from old to new, and whole sentences', () => {
    const revised = { ...care, stepTarget: 8000, text: 'Eat three meals. Swim daily.\n2. Rest.' };
    expect(planChanges(care, revised)).toEqual({
      targets: [{ key: 'stepTarget', from: 7000, to: 8000 }],
      wording: [
        { added: false, text: 'Walk daily.' },
        { added: true, text: 'Swim daily.\n2. Rest.' },
      ],
      count: 3,
    });
  });

  it('does not call the last sentence changed when another follows it', () => {
    const { wording } = planChanges(care, { ...care, text: `${care.text}\n\nDrink 1.5 litres 💧` });
    expect(wording).toEqual([{ added: true, text: 'Drink 1.5 litres 💧' }]);
  });

  it('compares meals within their slot', () => {
    const before = diet(['breakfast', 'Eggs'], ['lunch', 'Soup']);
    expect(planChanges(before, diet(['lunch', 'Soup'], ['breakfast', 'Eggs'])).count).toBe(0);
    expect(planChanges(before, diet(['breakfast', 'Eggs'], ['dinner', 'Soup'])).wording).toEqual([
      { added: false, text: 'Soup', slot: 'lunch' },
      { added: true, text: 'Soup', slot: 'dinner' },
    ]);
  });

  it('shows both texts whole when a very long one is rewritten', () => {
    const [before, after] = ['a', 'b'].map(line => Array(9000).fill(line).join('\n'));
    expect(planChanges({ ...care, text: before }, { ...care, text: after }).wording).toEqual([
      { added: false, text: before },
      { added: true, text: after },
    ]);
  });

  it('quotes each side as written, and misses no change of words', () => {
    const text = fc.string({
      unit: fc.constantFrom('a', 'b', '1', '. ', '!', '\n', ' ', '👍🏽', '<i>'),
    });
    const words = passage => passage.replace(/\s/g, '');
    fc.assert(
      fc.property(text, text, (before, after) => {
        const { wording } = planChanges({ ...care, text: before }, { ...care, text: after });
        for (const change of wording) expect(change.added ? after : before).toContain(change.text);
        if (wording.length === 0) expect(words(after)).toBe(words(before));
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('the editor', () => {
  const read = (content, typed) =>
    typedPlan(content.kind).safeParse({ ...planAsTyped(content, 1), ...typed });
  const faults = (...args) =>
    read(...args).error.issues.map(({ path, message }) => `${path}: ${message}`);

  it('reads numbers as people type them', () => {
    expect(read(care, { kcalTarget: '1,600', stepTarget: ' 8.000 ' }).data).toEqual({
      ...care,
      kcalTarget: 1600,
      stepTarget: 8000,
    });
  });

  it('refuses an impossible target at its field', () => {
    expect(faults(care, { kcalTarget: '160' })).toEqual([
      'kcalTarget: Enter a target from 500 to 6,000 kcal.',
    ]);
    expect(faults(care, { fatTarget: '300' })).toEqual([
      'fatTarget: This alone holds more energy than the calorie target.',
    ]);
  });

  it('leaves out empty meal boxes, and wants one meal', () => {
    const soup = diet(['lunch', 'Soup']);
    expect(read(soup, { dinner: [' ', ''] }).data).toEqual(soup);
    expect(faults(soup, { lunch: [''] })).toEqual(['breakfast: Suggest at least one meal.']);
  });

  it('warns of targets under the usual floor only', () => {
    expect(lowTargetsWarning({ ...care, kcalTarget: 1200 })).toBeUndefined();
    expect(lowTargetsWarning({ ...care, kcalTarget: 1199 })).toBe(
      'Calories: 1,199 kcal is under 1,200 kcal.',
    );
  });

  it('adds up the macros and estimates the need', () => {
    expect(macroTargetsKcal(care)).toBe(400 + 880 + 585);
    const woman = { sex: 'female', dob: '1997-01-01', heightCm: 165, activityLevel: 'low' };
    // 600 + 1,031.25 − 150 − 161 = 1,320.25
    expect(estimatedEnergyNeed(woman, 60, '2027-01-07')).toEqual({
      restingKcal: 1320,
      dailyKcal: 1580,
    });
    expect(estimatedEnergyNeed({ ...woman, sex: 'male' }, 60, '2027-01-07').restingKcal).toBe(1490);
  });
});

describe('a period’s figures', () => {
  const period = { from: '2027-01-01', to: '2027-01-07' };
  const nothing = { weights: [], doses: [], meals: [], drinks: [], activities: [] };
  const water = (...days) =>
    periodFigures(period, {
      ...nothing,
      drinks: days.map(([day, ml]) => ({ date: `2027-01-0${day}`, ml })),
    }).dailyWaterMl;

  it('averages the finished days that have a log', () => {
    expect(water([2, 1000], [2, 1000], [5, 1000], [7, 250])).toBe(1500);
    expect(water([7, 250])).toBe(250);
    expect(water()).toBeNull();
  });
});
