import {
  dateOfDayNumber,
  DAY_MS,
  PlainDate,
  toInstant,
  type WallClock,
  wallClock,
} from '../time/index.ts';
import type { DateOrder } from './answers.ts';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const TIME =
  /(\d{1,2}):(\d\d)(?::(\d\d))?(?:[.,]\d{3,})?\s*(?:([ap])\.?m\b\.?)?\s*(z\b|(?:utc|gmt)?[+-]\d\d?:?\d{0,2}|utc|gmt)?/i;
/** Spreadsheets count days from 30 December 1899. */
const SPREADSHEET_DAY_OF_1970 = 25_569;

/** A date as written. While `ambiguous`, its day and month may yet change places. */
export interface WrittenDate {
  year: number;
  month: number;
  day: number;
  ambiguous?: boolean;
}

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

/** `time` is HH:mm:ss. */
export function timeIn(cell: string): { time: string; isUtc: boolean } | undefined {
  const [, hours, minutes, seconds = '00', half, zone] = TIME.exec(cell) ?? [];
  if (!hours) return undefined;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hours;
  return {
    time: `${twoDigits(hour)}:${minutes}:${seconds}`,
    isUtc: zone !== undefined && !/[1-9]/.test(zone),
  };
}

/** Spells out the dates that are saved as one number: 20260316, a spreadsheet's day or a Unix time. */
export function spelledOut(cell: string): string {
  const number = Number(cell.replace(',', '.'));
  if (/^(19|20)\d{6}$/.test(cell)) return cell.replace(/(....)(..)(..)/, '$1-$2-$3');
  if (/^[3-6]\d{4}$/.test(cell)) return dateOfDayNumber(number - SPREADSHEET_DAY_OF_1970);
  if (/^[3-6]\d{4}[.,]\d+$/.test(cell))
    return toInstant((number - SPREADSHEET_DAY_OF_1970) * DAY_MS).slice(0, -1);
  if (/^1\d{9}(\d{3})?$/.test(cell)) return toInstant(cell.length === 10 ? number * 1000 : number);
  return cell;
}

export function writtenDateIn(cell: string): WrittenDate | undefined {
  const text = cell.replace(TIME, ' ').toLowerCase();
  const digits = text.match(/\d+/g) ?? [];
  const [first = 0, second = 0, third = 0] = digits.map(Number);
  const inFull = (year: number): number => (year < 100 ? year + (year < 70 ? 2000 : 1900) : year);
  const month = MONTHS.findIndex(name => text.includes(name)) + 1;

  if (month > 0 && digits.length === 2)
    return first > 31
      ? { year: first, month, day: second }
      : { year: inFull(second), month, day: first };
  if (digits.length !== 3) return undefined;
  return first > 999
    ? { year: first, month: second, day: third }
    : { year: inFull(third), month: second, day: first, ambiguous: true };
}

export function plainDateOf(
  { year, month, day, ambiguous }: WrittenDate,
  order: DateOrder,
): PlainDate | undefined {
  const monthAndDay = ambiguous && order === 'month first' ? [day, month] : [month, day];
  return PlainDate.safeParse([year, ...monthAndDay.map(twoDigits)].join('-')).data;
}

/** When a weigh-in happened for the member. One with no time counts as the first of its day. */
export function localMoment(
  date: PlainDate,
  clock: ReturnType<typeof timeIn>,
  timeZone: string,
): WallClock {
  const epochMs = clock?.isUtc ? Date.parse(`${date}T${clock.time}Z`) : NaN;
  if (!clock || Number.isNaN(epochMs)) return { date, time: clock?.time ?? '' };
  const local = wallClock(toInstant(epochMs), timeZone);
  return { date: local.date, time: local.time + clock.time.slice(5) };
}
