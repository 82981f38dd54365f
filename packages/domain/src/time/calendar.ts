import { z } from 'zod';
import { DAY_MS } from './instant.ts';

/** A calendar day, `YYYY-MM-DD`, which belongs to no time zone. */
export type PlainDate = string;
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;

export const PlainDate = z.iso
  .date({ abort: true, error: 'Enter a full date.' })
  .refine(date => date >= '1900' && date < '2200', 'Check the year.');

export const ClockTime = z.iso.time({ precision: -1, error: 'Enter a time such as 09:00.' });

/** Both ends count. */
export interface DateRange {
  from: PlainDate;
  to: PlainDate;
}

// Days are counted in UTC, where each has 24 hours. Hermes keeps a stale local offset after travel.
export function dayNumber(date: PlainDate): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfDayNumber(day: number): PlainDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function plusDays(date: PlainDate, days: number): PlainDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return dayNumber(to) - dayNumber(from);
}

export function lastDays(count: number, today: PlainDate): DateRange {
  return { from: plusDays(today, 1 - count), to: today };
}

export function datesIn({ from, to }: DateRange): PlainDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => plusDays(from, index));
}

/** 0 is Sunday. */
export function weekdayOf(date: PlainDate): number {
  return new Date(date).getUTCDay();
}

export function ageOn(date: PlainDate, dob: PlainDate): number {
  const years = Number(date.slice(0, 4)) - Number(dob.slice(0, 4));
  return date.slice(5) < dob.slice(5) ? years - 1 : years;
}
