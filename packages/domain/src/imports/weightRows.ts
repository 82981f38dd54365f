import Papa from 'papaparse';
import { type FileUnit, unreadable } from './answers.ts';
import { type Columns, columnsByContent, columnsUnder, namesWeight } from './columns.ts';
import { spelledOut, timeIn, type WrittenDate, writtenDateIn } from './dateCell.ts';
import { isBlank, unitIn } from './weightCell.ts';

const SEPARATORS = [';', '\t', ',', '|'];
const ROWS_SEARCHED = 40;
const COLUMNS_SEARCHED = 200;
/** No date, weight or name is longer, and a pattern must not be run over a whole file in one cell. */
const LONGEST_CELL = 80;

/** A row that holds a weight, not yet interpreted. */
export interface WeightRow {
  number: number;
  dateText: string;
  date: WrittenDate | undefined;
  clock: ReturnType<typeof timeIn>;
  weightText: string;
  unit: FileUnit | undefined;
  person: string;
}

interface Layout {
  columns: Columns;
  /** -1 if there is none. */
  headerRow: number;
}

function parse(text: string, delimiter: string, preview = 0): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview });
  const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
  if (unclosed && !preview)
    throw unreadable(`Row ${(unclosed.row ?? 0) + 1} opens a quotation mark that is never closed.`);
  return data.map(row =>
    row
      .slice(0, COLUMNS_SEARCHED)
      .map(cell => cell.trim().slice(0, LONGEST_CELL).normalize('NFKC')),
  );
}

function layoutWithHeader(rows: string[][]): Layout | undefined {
  const layouts = rows.map((row, headerRow) => ({
    headerRow,
    columns: columnsUnder(row, rows.slice(headerRow + 1)),
  }));
  // The last before the data, since a title above the header can look like one.
  const firstData = rows.findIndex((row, index) =>
    layouts
      .slice(0, index)
      .some(({ columns }) => columns && writtenDateIn(spelledOut(row[columns.date] ?? ''))),
  );
  return layouts
    .slice(0, firstData)
    .findLast((layout): layout is Layout => layout.columns !== undefined);
}

function layoutWithoutHeader(rows: string[][]): Layout | undefined {
  const columns = columnsByContent(rows);
  return columns && { columns, headerRow: -1 };
}

// The right separator is the one that yields the two columns. Counting separators, as the
// library would, goes wrong with decimal commas and with a title above the header.
function tableIn(text: string): Layout & { rows: string[][] } {
  for (const findLayout of [layoutWithHeader, layoutWithoutHeader]) {
    for (const separator of SEPARATORS) {
      const layout = findLayout(parse(text, separator, ROWS_SEARCHED));
      if (layout) return { ...layout, rows: parse(text, separator) };
    }
  }
  throw unreadable(
    'No date and weight columns were found. Choose a CSV file, saved as UTF-8, with columns such as “Date” and “Weight”.',
  );
}

export function weightRowsIn(text: string): WeightRow[] {
  const { rows, columns, headerRow } = tableIn(text.replace(/\r\n?/g, '\n'));
  const header = rows[headerRow] ?? [];
  const unitLine = rows
    .slice(0, Math.max(0, headerRow))
    .find(row => /^\W*(weight )?units?\b/i.test(row.join(' ')));
  const fileUnit = unitIn(header[columns.weight] ?? '') ?? unitIn(unitLine?.join(' ') ?? '');
  let dateAbove = '';

  return rows.flatMap((row, index) => {
    const cell = (name: keyof Columns): string => row[columns[name]] ?? '';
    if (index <= headerRow || cell('weight') === header[columns.weight]) return [];
    // Some apps put each date on a row of its own, and only times beside the weights.
    const own = spelledOut(cell('date'));
    const dateText = timeIn(own) && !writtenDateIn(own) ? dateAbove : own;
    dateAbove = dateText || dateAbove;
    if (isBlank(cell('weight')) || (columns.metric >= 0 && !namesWeight(cell('metric')))) return [];

    // An unquoted decimal comma splits a weight in two, and makes its row one cell too long.
    const next = row[columns.weight + 1] ?? '';
    const fraction =
      headerRow >= 0 &&
      row.length > header.length &&
      /^\d+,\d\d?$/.test(`${cell('weight')},${next}`)
        ? `,${next}`
        : '';
    return {
      number: index + 1,
      dateText,
      date: writtenDateIn(dateText),
      clock: timeIn(own) ?? timeIn(cell('time')),
      weightText: `${cell('weight')}${fraction} ${cell('pounds')}`.trim(),
      unit: unitIn(cell('weight')) ?? unitIn(cell('unit')) ?? fileUnit,
      person: cell('person'),
    };
  });
}
