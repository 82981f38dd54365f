import { expect, it } from 'vitest';
import {
  bmiBand,
  bmiOf,
  bmiText,
  goalFloorError,
  goalPace,
  heightAsTyped,
  lowestGoalKg,
  typedHeight,
} from './index.ts';

it('puts a BMI in the band of the value that is shown', () => {
  expect(bmiText(100, 180)).toBe('30.9');
  expect([bmiText(67.7, 164.6), bmiBand(bmiOf(67.7, 164.6))]).toEqual(['25.0', '25–29.9']);
});

it('holds a goal to the unrounded BMI floor', () => {
  expect(bmiText(59.8, 180)).toBe('18.5');
  expect(goalFloorError(59.8, 180, 'metric')).toContain('60.0 kg or more');
  expect(goalFloorError(59.94, 180, 'metric')).toBeUndefined();
});

it('suggests a lowest goal that is itself allowed, at every height', () => {
  for (let cm = 120; cm <= 230; cm += 0.5) {
    for (const units of ['metric', 'imperial'])
      expect(goalFloorError(lowestGoalKg(cm, units), cm, units)).toBeUndefined();
  }
});

it('warns only above 1 kg a week, and never of a maintenance goal', () => {
  expect(goalPace(100, 90, '2027-01-07', '2027-03-18')).toMatchObject({ tooFast: false });
  expect(goalPace(100, 90, '2027-01-07', '2027-03-17')).toMatchObject({
    tooFast: true,
    steadyDate: '2027-03-18',
  });
  expect(goalPace(72, 76, '2027-01-07', '2027-01-08')).toBeUndefined();
});

it('gives a height back as typed, and leaves an untouched one as stored', () => {
  const cm = typedHeight('imperial').parse({ cm: '', feet: '5', inches: '6,5' });
  expect(heightAsTyped(cm)).toMatchObject({ feet: '5', inches: '6.5' });
  expect(typedHeight('imperial', 182).parse(heightAsTyped(182))).toBe(182);
  expect(
    typedHeight('metric').safeParse({ cm: '1.8', feet: '', inches: '' }).error.issues[0].message,
  ).toContain('120 to 230 cm');
});
