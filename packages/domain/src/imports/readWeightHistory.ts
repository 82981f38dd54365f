import { sort } from 'd3-array';
import { WeightKg } from '../profile/index.ts';
import type { WeighIn } from '../weight/logs.ts';
import {
  checkImportSize,
  type DateOrder,
  type FileUnit,
  type ImportAnswers,
  type ImportQuestion,
} from './answers.ts';
import { localMoment, plainDateOf } from './dateCell.ts';
import { dateOrderOf, personOf, unitOf } from './questions.ts';
import { formatWeightLimits, kgIn } from './weightCell.ts';
import { type WeightRow, weightRowsIn } from './weightRows.ts';

export interface WeightHistory {
  /** One a day, the earliest, oldest first. */
  entries: WeighIn[];
  skipped: number;
  skippedRows: { row: number; cause: string }[];
}

type Settled = ImportAnswers & { unit: FileUnit; dateOrder: DateOrder };

/** The row's weigh-in, or why it is skipped. */
function weighInOf(
  row: WeightRow,
  { unit, dateOrder, timeZone = 'UTC', today }: Settled,
): (WeighIn & { time: string }) | string {
  const date = row.date && plainDateOf(row.date, dateOrder);
  if (!date) return row.dateText ? `“${row.dateText}” is not a date.` : 'It has no date.';
  const weightKg = kgIn(row.weightText, row.unit ?? unit);
  if (weightKg === undefined) return `“${row.weightText}” is not a weight.`;
  if (!WeightKg.safeParse(weightKg).success)
    return `${row.weightText} is outside ${formatWeightLimits(row.unit ?? unit)}.`;
  const moment = localMoment(date, row.clock, timeZone);
  return today && moment.date > today
    ? `${row.dateText} is in the future.`
    : { ...moment, weightKg };
}

/**
 * Reads weights from a CSV file, whichever app or person wrote it. Where the file is ambiguous it
 * gives a question: call it again with the answer. A file that cannot be read throws a `Problem`.
 */
export function readWeightHistory(
  text: string,
  answers: ImportAnswers = {},
): WeightHistory | ImportQuestion {
  checkImportSize(text.length);
  const everyones = weightRowsIn(text);
  const person = answers.person ?? personOf(everyones);
  if (typeof person !== 'string') return person;
  const rows = everyones.filter(row => row.person.toLowerCase() === person.toLowerCase());
  const dateOrder = answers.dateOrder ?? dateOrderOf(rows);
  if (typeof dateOrder !== 'string') return dateOrder;
  const unit = answers.unit ?? unitOf(rows);
  if (typeof unit !== 'string') return unit;

  const earliest = new Map<string, WeighIn & { time: string }>();
  const skippedRows: WeightHistory['skippedRows'] = [];
  for (const row of rows) {
    const weighIn = weighInOf(row, { ...answers, unit, dateOrder });
    if (typeof weighIn === 'string') skippedRows.push({ row: row.number, cause: weighIn });
    else if (weighIn.time < (earliest.get(weighIn.date)?.time ?? '99'))
      earliest.set(weighIn.date, weighIn);
  }
  const entries = sort(earliest.values(), ({ date }) => date).map(({ date, weightKg }) => ({
    date,
    weightKg,
  }));
  return { entries, skipped: skippedRows.length, skippedRows };
}
