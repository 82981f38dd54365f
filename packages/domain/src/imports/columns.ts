import { greatest } from 'd3-array';
import { spelledOut, timeIn, writtenDateIn } from './dateCell.ts';
import { kgIn, unitIn, wordsOf } from './weightCell.ts';

const WEIGHT =
  /weigh|gewicht|poids|peso|vikt|\bwt\b|^recorded$|^(body )?mass\b|body mass$|^(kgs?|kilo\w*|lbs?|pounds|st|stones?)$/;
const NOT_THE_WEIGHT =
  /goal|target|optimal|ideal|trend|average|avg|change|diff|delta|lost|loss|gain|start|fat|lean|muscle|bone|water|protein|index|unit|date|time|level|%/;
const HEADERS = {
  date: /date|day|time|datum|fecha|when/,
  metric: /^(metric|type|measure(ment)?|measurement type)$/,
  amount: /^(amount|value)\b/,
  unit: /^(weight )?units?$/,
  person: /^(user|person|profile|member|who|(user|profile|member|first|nick)? ?name|user id)$/,
};

/** Indexes of columns; -1 where there is none. */
export interface Columns {
  date: number;
  time: number;
  weight: number;
  /** Beside a column of stones. */
  pounds: number;
  unit: number;
  /** Where each row says what it measures. */
  metric: number;
  person: number;
}

export function namesWeight(text: string): boolean {
  const words = wordsOf(text);
  return WEIGHT.test(words) && !NOT_THE_WEIGHT.test(words);
}

/** The column in which most cells pass, and the leftmost of equals. */
function fullestColumn(
  sample: string[][],
  passes: (cell: string, column: number) => unknown,
): number {
  const hits = sample.flatMap(row =>
    row.flatMap((cell, column) => (passes(cell, column) ? column : [])),
  );
  const columns = [...new Set(hits)].sort((a, b) => a - b);
  return greatest(columns, column => hits.filter(hit => hit === column).length) ?? -1;
}

/** The weight is found by its name; dates and times, which go by many names, by what they hold. */
export function columnsUnder(header: string[], sample: string[][]): Columns | undefined {
  const names = header.map(wordsOf);
  const named = (pattern: RegExp): number => names.findIndex(name => pattern.test(name));
  const byName = header.findIndex(namesWeight);
  const metric = byName < 0 ? named(HEADERS.metric) : -1;
  const weight = byName < 0 ? named(HEADERS.amount) : byName;
  if (weight < 0 || names.filter(Boolean).length < 2 || header.some(writtenDateIn))
    return undefined;

  const date = fullestColumn(sample, (cell, column) => {
    const name = names[column] ?? '';
    return (
      column !== weight &&
      !/birth|dob/.test(name) &&
      writtenDateIn(HEADERS.date.test(name) ? spelledOut(cell) : cell)
    );
  });
  if (date < 0) return undefined;
  const inStones =
    unitIn(header[weight] ?? '') === 'st' && unitIn(header[weight + 1] ?? '') === 'lb';
  const poundsAreRemainder = inStones && sample.every(row => !(Number(row[weight + 1]) >= 14));
  return {
    date,
    time: fullestColumn(
      sample,
      (cell, column) => HEADERS.date.test(names[column] ?? '') && timeIn(cell),
    ),
    weight,
    pounds: poundsAreRemainder ? weight + 1 : -1,
    unit: named(HEADERS.unit),
    metric,
    person: named(HEADERS.person),
  };
}

/** Without a header, a table can still be read if it has dates and just one column of numbers. */
export function columnsByContent(sample: string[][]): Columns | undefined {
  const date = fullestColumn(sample, writtenDateIn);
  const dated = sample.filter(row => writtenDateIn(row[date] ?? ''));
  const [weight, ...others] = new Set(
    dated.flatMap(row =>
      row.flatMap((cell, column) => (kgIn(cell, unitIn(cell) ?? 'kg') ? column : [])),
    ),
  );
  const hasOtherHeader = sample.some(row => !dated.includes(row) && row[date] && row[weight ?? -1]);
  if (weight === undefined || others.length > 0 || hasOtherHeader) return undefined;
  return {
    date,
    weight,
    time: fullestColumn(dated, timeIn),
    pounds: -1,
    unit: -1,
    metric: -1,
    person: -1,
  };
}
