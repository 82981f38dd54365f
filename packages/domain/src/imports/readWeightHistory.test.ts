import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { formatDate } from '../time/index.ts';
import { readWeightHistory } from './index.ts';

const FIXTURES = new URL('./fixtures/', import.meta.url);
const fixture = name => readFileSync(new URL(name, FIXTURES), 'utf8');
const weightsIn = (text, answers) =>
  readWeightHistory(text, answers).entries.map(({ date, weightKg }) => `${date} ${weightKg}`);

describe('an export', () => {
  it.each(readdirSync(FIXTURES).filter(name => name.endsWith('.csv')))(
    'shaped like %s gives its known result',
    name => {
      expect(readWeightHistory(fixture(name))).toMatchObject(
        JSON.parse(fixture(name.replace('.csv', '.expected.json'))),
      );
    },
  );

  it.each([
    ['openscale.csv', { unit: 'kg' }, 6, '2025-04-10 89.3'],
    ['happy-scale.csv', { unit: 'lb' }, 7, '2026-02-02 76.38'],
    ['zepp-life.csv', { unit: 'kg' }, 6, '2025-06-02 84.35'],
    ['sheet-ambiguous-dates.csv', { dateOrder: 'day first' }, 6, '2026-01-02 99.4'],
    ['sheet-ambiguous-dates.csv', { dateOrder: 'month first' }, 6, '2026-02-01 99.4'],
  ])('shaped like %s is read once answered with %j', (name, answers, count, first) => {
    const weights = weightsIn(fixture(name), answers);
    expect([weights.length, weights[0]]).toEqual([count, first]);
  });
});

it('reads the same table alike under every ordinary way of saving it', () => {
  const entries = [
    { date: '2026-01-02', weightKg: 99.45 },
    { date: '2026-05-25', weightKg: 97 },
    { date: '2026-12-03', weightKg: 88.6 },
  ];
  const way = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    mark: fc.constantFrom('.', ','),
    letters: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    spelling: fc.constantFrom(
      'yyyy-MM-dd',
      'yyyy/M/d',
      'yyyyMMdd',
      'dd.MM.yyyy',
      'd/M/yy',
      'MM/dd/yyyy h:mm a',
      'd-MMM-yy',
      'EEEE, MMMM do, yyyy',
    ),
    title: fc.constantFrom(
      [],
      [['My weight']],
      [['Weight log', 'from the bathroom scale'], []],
      [['Exported', '2027-01-07']],
    ),
    gap: fc.constantFrom([], [[]], [['', '', '']]),
    reversed: fc.boolean(),
    start: fc.constantFrom('', '\uFEFF'),
  });
  fc.assert(
    fc.property(way, ({ mark, letters, spelling, title, gap, reversed, start, ...csv }) => {
      const rows = entries.flatMap(({ date, weightKg }) => [
        [formatDate(date, spelling), String(weightKg).replace('.', mark), 'late, after tea; fine'],
        ...gap,
      ]);
      const table = [['Date', 'Weight (kg)', 'Note'], ...rows].map(row =>
        reversed ? row.toReversed() : row,
      );
      expect(
        readWeightHistory(start + Papa.unparse([...title, ...table], csv)[letters]()),
      ).toMatchObject({ entries, skipped: 0 });
    }),
    { seed: 4, numRuns: 1000 },
  );
});

it.each([
  ['no header', '2026-03-16,82.5 kg'],
  ['an unquoted decimal comma', 'Date,Weight (kg)\n2026-03-16,82,5'],
  ['a spreadsheet’s day number', 'Date,kg\n46097,82.5'],
  ['scientific notation', 'Date,kg\n2026-03-16,8.25E+01'],
  ['full-width digits', 'Date,kg\n2026-03-16,８２.５'],
  ['a Unix time', 'timestamp,weight_kg\n1773655200,82.5'],
  [
    'a goal before the weight',
    'Date of birth,Date,Goal weight (kg),Weight (kg)\n1984-03-01,2026-03-16,70,82.5',
  ],
  ['stones and pounds apart', 'Date,Stone,Pounds\n2026-03-16,12,13.88'],
  [
    'one measure a row',
    'type,unit,startDate,value\nBodyMassIndex,count,2026-03-16,31\nBodyMass,kg,2026-03-16 07:00:00 -0500,82.5',
  ],
])('reads a file with %s', (_, text) => {
  expect(weightsIn(text)).toEqual(['2026-03-16 82.5']);
});

it('puts a UTC time on the member’s day, and takes any other as written', () => {
  const text = 'time,kg\n2026-03-16T02:00:00Z,80\n2026-03-20T02:00:00+01:00,81';
  expect(weightsIn(text, { timeZone: 'America/Los_Angeles' })).toEqual([
    '2026-03-15 80',
    '2026-03-20 81',
  ]);
});

it('asks whose weights to take from a shared scale', () => {
  const text = 'Date,User,Weight (kg)\n2026-03-16,Kit,61\n2026-03-16,Robin,99\n2026-03-17,robin,98';
  expect(readWeightHistory(text)).toMatchObject({
    asks: 'person',
    choices: [{ text: 'Kit' }, { text: 'robin' }],
  });
  expect(weightsIn(text, { person: 'Robin' })).toEqual(['2026-03-16 99', '2026-03-17 98']);
});

it('names the cause of each question and each skipped row', () => {
  expect(readWeightHistory(fixture('sheet-ambiguous-dates.csv')).cause).toBe(
    '02/01/2026 could be 2 January or 1 February.',
  );
  const text =
    'Date,kg\n2026-02-30,80\n2026-03-01,heavy\n2026-03-02,8\n2026-03-03,-80\n2030-01-01,80';
  expect(readWeightHistory(text, { today: '2027-01-07' }).skippedRows).toEqual([
    { row: 2, cause: '“2026-02-30” is not a date.' },
    { row: 3, cause: '“heavy” is not a weight.' },
    { row: 4, cause: '8 is outside 30–300 kg.' },
    { row: 5, cause: '“-80” is not a weight.' },
    { row: 6, cause: '2030-01-01 is in the future.' },
  ]);
});

it.each([
  ['over 5 MB', 'x'.repeat(5 * 2 ** 20 + 1)],
  ['No date and weight columns', ''],
  ['No date and weight columns', 'Date,Pulse\n2026-03-16,74'],
  ['Write all dates the same way', 'Date,kg\n25/03/2026,80\n03/26/2026,80'],
  ['Row 2 opens a quotation mark', 'Date,kg,Note\n2026-03-16,80,"so far\n2026-03-17,80,'],
])('refuses a file, saying: %s', (words, text) => {
  expect(() => readWeightHistory(text)).toThrow(words);
});
