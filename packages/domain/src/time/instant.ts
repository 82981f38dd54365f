import { z } from 'zod';

/** A moment as `toISOString` writes it, so that two of them compare as text. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const Instant = z.iso
  .datetime({ offset: true, abort: true, error: 'Give a time such as 2027-03-25T19:00:00Z.' })
  .refine(text => text >= '1900' && text < '2200', { abort: true, error: 'Check the year.' })
  .overwrite(text => (text.length === 24 && text.endsWith('Z') ? text : new Date(text).toJSON()));

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function plusMs(instant: Instant, ms: number): Instant {
  return toInstant(Date.parse(instant) + ms);
}

export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}
