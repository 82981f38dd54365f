import { expect, it } from 'vitest';
import { mergeNewestPage } from './mergeNewestPage.ts';

const mergeIds = (known, page) =>
  mergeNewestPage(
    [...known].map(id => ({ id })),
    [...page].map(id => ({ id })),
  )
    .map(({ id }) => id)
    .join('');

it('appends the messages that follow the overlap', () => {
  expect(mergeIds('abc', 'cde')).toBe('abcde');
});

it('keeps the known messages when the page adds none', () => {
  expect(mergeIds('abc', 'c')).toBe('abc');
});

it('replaces the known messages when the page does not overlap them', () => {
  expect(mergeIds('abc', 'xyz')).toBe('xyz');
});
