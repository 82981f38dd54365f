import { formatDate } from '../time/index.ts';
import { type DateOrder, type FileUnit, type ImportQuestion, unreadable } from './answers.ts';
import { plainDateOf } from './dateCell.ts';
import type { WeightRow } from './weightRows.ts';

// Each of these gives what the file settles, or the question that it leaves open.

const ORDERS: DateOrder[] = ['day first', 'month first'];
const UNIT_CHOICES: [FileUnit, string][] = [
  ['kg', 'Kilograms'],
  ['lb', 'Pounds'],
  ['st', 'Stones'],
];

export function personOf(rows: WeightRow[]): string | ImportQuestion {
  const names = [...new Map(rows.map(({ person }) => [person.toLowerCase(), person])).values()];
  if (names.length <= 1) return names[0] ?? '';
  return {
    asks: 'person',
    cause: `This file holds the weights of ${names.length} people.`,
    choices: names.map(person => ({ text: person || 'The rows with no name', answer: { person } })),
  };
}

export function unitOf(rows: WeightRow[]): FileUnit | ImportQuestion {
  const bare = rows.find(({ unit, weightText }) => !unit && /^[1-9]/.test(weightText));
  const [only, ...others] = new Set(rows.flatMap(({ unit }) => unit ?? []));
  if (!bare || (only && others.length === 0)) return only ?? 'kg';
  return {
    asks: 'unit',
    cause: `The file gives no unit: ${bare.weightText} could be kilograms or pounds.`,
    choices: UNIT_CHOICES.map(([unit, text]) => ({ text, answer: { unit } })),
  };
}

export function dateOrderOf(rows: WeightRow[]): DateOrder | ImportQuestion {
  const readings = rows.flatMap(({ date, dateText }) =>
    date?.ambiguous ? { dateText, dates: ORDERS.map(order => plainDateOf(date, order)) } : [],
  );
  const dayFirst = readings.find(({ dates }) => dates[0] && !dates[1]);
  const monthFirst = readings.find(({ dates }) => !dates[0] && dates[1]);
  if (dayFirst && monthFirst) {
    throw unreadable(
      `${dayFirst.dateText} puts the day first, but ${monthFirst.dateText} puts the month first. Write all dates the same way.`,
    );
  }
  if (monthFirst) return 'month first';
  const unclear = readings.find(({ dates }) => dates[0] !== dates[1]);
  if (dayFirst || !unclear) return 'day first';

  const choices = ORDERS.map((dateOrder, index) => ({
    text: formatDate(unclear.dates[index] ?? '', 'd MMMM'),
    answer: { dateOrder },
  }));
  return {
    asks: 'date order',
    cause: `${unclear.dateText} could be ${choices.map(({ text }) => text).join(' or ')}.`,
    choices,
  };
}
