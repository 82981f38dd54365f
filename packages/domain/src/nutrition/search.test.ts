import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import searches from './fixtures/searches.csv?raw';
import { bundledFoods } from './foods/index.ts';
import { foodSearch } from './search.ts';

const searchAmong = (...own) => {
  const search = foodSearch(own.map(name => ({ id: name, name })));
  return typed => search(typed).map(({ name }) => name);
};
const find = searchAmong();

describe.each(
  Object.entries({
    'puts the plain food first': {
      apple: 'Apple',
      milk: 'Semi-skimmed milk',
      rice: 'White rice, boiled',
      chicken: 'Chicken breast, grilled',
      pea: 'Peas',
    },
    'ignores case and accents': { JALAPENO: 'Jalapeños', 'creme brulee': 'Crème brûlée' },
    'ignores plurals': { bananas: 'Banana', strawberry: 'Strawberries', tomatoes: 'Tomato' },
    'ignores word order, unless it makes another food': {
      'juice orange': 'Orange juice',
      'milk chocolate': 'Milk chocolate',
      'chocolate milk': 'Chocolate milk',
    },
    'finishes a word': { blueb: 'Blueberries', 'cottage ch': 'Cottage cheese' },
    'finishes a shown name before a hidden one': { eg: 'Egg, boiled or poached' },
    'forgives a typo': {
      avacado: 'Avocado',
      mlik: 'Semi-skimmed milk',
      brocolli: 'Broccoli, boiled',
      icecream: 'Ice cream, vanilla',
      'water melon': 'Watermelon',
    },
    'knows other names': {
      eggplant: 'Aubergine, cooked',
      bhindi: 'Okra, cooked',
      'mac n cheese': 'Macaroni cheese',
    },
    'passes over a word that fits nothing': { 'organic walnuts': 'Walnuts' },
  }),
)('%s', (_, examples) => {
  it.each(Object.entries(examples))('%s finds %s', (typed, name) => {
    expect(find(typed)[0]).toBe(name);
  });
});

it('finds a member’s own foods whatever the accents and word order', () => {
  const findOwn = searchAmong('Jalapeño purée', 'Rice, brown, cooked', 'पोहा');
  expect(findOwn('jalapeno puree')[0]).toBe('Jalapeño purée');
  expect(findOwn('PURÉE')[0]).toBe('Jalapeño purée');
  expect(findOwn('brown rice').slice(0, 2)).toContain('Rice, brown, cooked');
  expect(findOwn('पोहा')).toEqual(['पोहा']);
});

it('puts a staple before the dishes that are made of it', () => {
  const findOwn = searchAmong('Apple pie', 'Apple juice', 'Pineapple', 'Apple, raw');
  expect(findOwn('apple')[0]).toBe('Apple, raw');
});

// The searches and the USDA codes that answer them are model-labelled.
it('has the food that was meant in the first three for at least 90 % of everyday searches', () => {
  const search = foodSearch([]);
  const { data } = Papa.parse(searches.trim(), { header: true });
  const answered = data.filter(({ query, codes }) =>
    search(query)
      .slice(0, 3)
      .some(({ id }) => codes.includes(id.replace('usda-', ''))),
  );
  expect(answered.length / data.length).toBeGreaterThanOrEqual(0.9);
});

it('finds every bundled food among the first three for its own name', () => {
  const names = [...bundledFoods().values()].map(({ name }) => name);
  expect(names.filter(name => !find(name).slice(0, 3).includes(name))).toEqual([]);
});

it.each(['', ' ', '?!', 'xqzzv', 'constructor', '__proto__'])('finds nothing for "%s"', typed => {
  expect(find(typed)).toEqual([]);
});

it('answers any text with at most 20 foods, none twice', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary', size: 'medium' })), typed => {
      const names = find(typed);
      expect(names).toEqual([...new Set(names)].slice(0, 20));
    }),
    { seed: 7 },
  );
});
