import { expect, it } from 'vitest';
import { doseSteps } from './versions.ts';

/** Each order is a day in January 2027, an amount and optionally a status. */
function listSteps(...orders) {
  const versions = orders.map(([day, doseMg, status = 'active'], index) => {
    const effectiveOn = `2027-01-${day}`;
    const createdAt = `${effectiveOn}T08:0${index}:00.000Z`;
    return { medicine: 'Wegovy', doseMg, status, effectiveOn, effectiveAt: createdAt, createdAt };
  });
  return doseSteps(versions, '2027-02-01T00:00:00.000Z').map(({ doseMg, from, until }) => [
    doseMg,
    from,
    until,
  ]);
}

it('starts a step at each new amount', () => {
  expect(listSteps([10, 0.25], [17, 0.25], [24, 0.5])).toEqual([
    [0.25, '2027-01-10', '2027-01-24'],
    [0.5, '2027-01-24', null],
  ]);
});

it('makes no step of an amount that was corrected on its first day', () => {
  expect(listSteps([10, 1], [17, 1.7], [17, 2.4], [17, 1])).toEqual([[1, '2027-01-10', null]]);
});

it('splits a step at a pause', () => {
  expect(listSteps([10, 1], [17, 1, 'paused'], [24, 1])).toEqual([
    [1, '2027-01-10', '2027-01-17'],
    [1, '2027-01-24', null],
  ]);
});
