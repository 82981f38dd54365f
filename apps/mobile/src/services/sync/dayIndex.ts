import { type DateRange } from '@stepwell/domain';
import { bisectLeft } from 'd3-array';
import type { Folder } from '../ownerStorage.ts';

/** Any of: a first day, a last day, and how many of the newest to keep. */
export type LogSlice = Partial<DateRange> & { last?: number };

/** `day/id`, which sorts by day and then by id. An undated record has an empty day. */
export type SortKey = string;

export const createSortKey = (day: string, id: string): SortKey => `${day}/${id}`;
export const getRecordId = (sortKey: SortKey): string => sortKey.slice(sortKey.indexOf('/') + 1);

const getMonth = (dayOrSortKey: string): string => dayOrSortKey.slice(0, 7).split('/')[0] ?? '';

/** `sortKeys` must be in ascending order. */
export function selectSlice(
  sortKeys: SortKey[],
  { from = '', to = '9', last = Infinity }: LogSlice,
): SortKey[] {
  // '0' sorts just after the '/' that ends a day.
  const end = bisectLeft(sortKeys, `${to}0`);
  return sortKeys.slice(Math.max(bisectLeft(sortKeys, from), end - last), end);
}

/** Returns false if `sorted` already has `value`. */
function insertSorted(sorted: string[], value: string): boolean {
  const index = bisectLeft(sorted, value);
  if (sorted[index] === value) return false;
  sorted.splice(index, 0, value);
  return true;
}

/** One log type's sort keys, stored as a page per month, so that a query loads only its own months. */
export class DayIndex {
  private readonly months: string[];
  private readonly pages = new Map<string, SortKey[]>();

  constructor(
    private readonly storage: Folder,
    private readonly prefix: string,
  ) {
    this.months = storage.read(`${prefix}months`) ?? [];
  }

  list(slice: LogSlice): SortKey[] {
    const { from = '', to = '9', last = Infinity } = slice;
    const months = this.months.slice(
      bisectLeft(this.months, getMonth(from)),
      bisectLeft(this.months, to),
    );
    const selected: SortKey[][] = [];
    let remainingCount = last;
    for (const month of months.reverse()) {
      if (remainingCount === 0) break;
      const sortKeys = selectSlice(this.loadPage(month), { from, to, last: remainingCount });
      selected.unshift(sortKeys);
      remainingCount -= sortKeys.length;
    }
    return selected.flat();
  }

  /** Idempotent. Each affected page is written once. */
  update(removed: SortKey[], added: SortKey[]): void {
    for (const sortKey of removed) {
      const page = this.loadPage(getMonth(sortKey));
      if (page.includes(sortKey)) page.splice(page.indexOf(sortKey), 1);
    }
    for (const sortKey of added) insertSorted(this.loadPage(getMonth(sortKey)), sortKey);
    for (const month of new Set([...removed, ...added].map(getMonth))) {
      this.storage.write(`${this.prefix}page/${month}`, this.loadPage(month));
      if (insertSorted(this.months, month)) this.storage.write(`${this.prefix}months`, this.months);
    }
  }

  private loadPage(month: string): SortKey[] {
    const page = this.pages.get(month) ?? this.storage.read(`${this.prefix}page/${month}`) ?? [];
    this.pages.set(month, page);
    return page;
  }
}
