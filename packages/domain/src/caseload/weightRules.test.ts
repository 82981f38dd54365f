import { describe, expect, it } from 'vitest';
import { momentIn, plusDays } from '../time/index.ts';
import { assessWeights } from './weightRules.ts';

const profile = { joinedOn: '2027-01-01', heightCm: 180 };
const dateOf = day => plusDays(profile.joinedOn, day);

function losing(kgPerWeek, lastDay, { from = 0, every = 1, startKg = 130 } = {}) {
  const weights = [];
  for (let day = from; day <= lastDay; day += every)
    weights.push({ date: dateOf(day), weightKg: startKg - (kgPerWeek * day) / 7 });
  return weights;
}

const assessOn = (day, weights, timeZone = 'UTC') =>
  assessWeights(profile, weights, momentIn(`${dateOf(day)}T09:00:00.000Z`, timeZone));
const textsOn = (day, weights) => assessOn(day, weights).findings.map(({ text }) => text);

describe('fast loss', () => {
  it('is flagged above 1.5 kg a week, and not at it', () => {
    expect(textsOn(28, losing(1.5, 28))).toEqual([]);
    expect(textsOn(28, losing(1.6, 28))).toEqual(['Losing 1.6 kg a week']);
  });

  it('needs close to four weeks of entries, which may be weekly', () => {
    expect(textsOn(23, losing(3, 23))).toEqual([]);
    expect(textsOn(24, losing(3, 24))).toEqual(['Losing 3.0 kg a week']);
    expect(textsOn(33, losing(2, 28, { every: 7 }))).toEqual(['Losing 2.0 kg a week']);
  });

  it('is not raised by one mistyped weight', () => {
    expect(textsOn(29, [...losing(0.5, 28), { date: dateOf(29), weightKg: 82 }])).toEqual([]);
  });

  it('keeps its evidence from day to day, and has new evidence after four more weeks', () => {
    const evidenceOn = day => assessOn(day, losing(2, day)).findings[0].evidence;
    expect([24, 25, 51, 52].map(evidenceOn)).toEqual([24, 24, 24, 52].map(dateOf));
  });
});

describe('a low BMI', () => {
  const weighing = (...kgs) => kgs.map((weightKg, day) => ({ date: dateOf(day), weightKg }));

  it('is judged unrounded, on the latest weight', () => {
    expect(textsOn(1, weighing(61, 59.8))).toEqual(['BMI under 18.5 at 59.8 kg']);
    expect(textsOn(1, weighing(59.8, 60))).toEqual([]);
  });

  it('stays flagged when the member stops weighing in', () => {
    expect(textsOn(30, weighing(59))).toEqual([
      'BMI under 18.5 at 59.0 kg',
      'No weight since 1 Jan',
    ]);
  });
});

describe('no weight', () => {
  it('is flagged from the fourteenth day, at the member’s midnight', () => {
    const weights = losing(0, 2);
    expect(assessOn(15, weights, 'Pacific/Auckland')).toEqual({
      findings: [],
      recheckAt: '2027-01-16T11:00:00.000Z',
    });
    expect(textsOn(16, weights)).toEqual(['No weight since 3 Jan']);
  });

  it('counts from joining when every entry has been deleted', () => {
    expect(textsOn(13, [])).toEqual([]);
    expect(textsOn(14, [])).toEqual(['No weight since 1 Jan']);
  });
});

it('raises nothing from weights before the member joined', () => {
  expect(textsOn(3, losing(3, 3, { from: -60 }))).toEqual([]);
  expect(textsOn(3, [{ date: dateOf(-400), weightKg: 50 }])).toEqual([]);
});
