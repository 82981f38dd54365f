import { expect, it } from 'vitest';
import { formatSigned, heightText, readNumber } from './index.ts';

it.each([
  ['82,5', 82.5],
  ['82.5', 82.5],
  [' 82.5 ', 82.5],
  ['.25', 0.25],
  [',5', 0.5],
  ['82.', 82],
  ['5,000', 5],
])('reads %j as %d', (typed, value) => {
  expect(readNumber(typed)).toBe(value);
});

it.each([
  ['5,000', 5000],
  ['5.000', 5000],
  ['12 500', 12_500],
  ['1,250.5', 1250.5],
  ['62,5', 62.5],
  ['0.250', 0.25],
])('reads %j as %d where thousands are grouped', (typed, value) => {
  expect(readNumber(typed, { thousands: true })).toBe(value);
});

it.each(['', '.', '8 2', '82,5,1', '1e3', '-5', '9o', '0x10', '1,000,5'])('refuses %j', typed => {
  expect([readNumber(typed), readNumber(typed, { thousands: true })]).toEqual([
    undefined,
    undefined,
  ]);
});

it('never shows twelve inches', () => {
  expect([182, 152].map(cm => heightText(cm, 'imperial'))).toEqual(['6 ft 0 in', '5 ft 0 in']);
});

it('gives no sign to a change that rounds to nothing', () => {
  expect([-0.04, -0.2, 0.1].map(change => formatSigned(change))).toEqual(['0.0', '−0.2', '+0.1']);
});
