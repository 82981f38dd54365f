import { z } from 'zod';
import type { ClockTime, PlainDate } from './calendar.ts';
import { DAY_MS, type Instant, MINUTE_MS, toInstant } from './instant.ts';

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  formatters.set(key, formatter);
  return formatter;
}

function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

export const TimeZone = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Name a time zone such as Europe/London.');

// Reads `format`, because Hermes on iOS only guesses at `formatToParts`, and a phone that is set
// to a 12-hour clock can override `hourCycle`.
function computeOffsetMs(epochMs: number, timeZone: string): number {
  const text = formatterFor(timeZone).format(epochMs);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = (
    text.match(/\d+/g) ?? []
  ).map(Number);
  const hours = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hours, minute, second) - Math.floor(epochMs / 1000) * 1000;
}

// `format` is slow, and zones change their offsets only on a quarter of an hour.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_CACHED_OFFSETS = 20_000;
const cachedOffsets = new Map<string, number>();

function getOffsetMs(epochMs: number, timeZone: string): number {
  const key = `${timeZone} ${Math.floor(epochMs / OFFSET_INTERVAL_MS)}`;
  const offsetMs = cachedOffsets.get(key) ?? computeOffsetMs(epochMs, timeZone);
  if (cachedOffsets.size >= MAX_CACHED_OFFSETS) cachedOffsets.clear();
  cachedOffsets.set(key, offsetMs);
  return offsetMs;
}

export interface WallClock {
  date: PlainDate;
  time: ClockTime;
}

export function wallClock(instant: Instant, timeZone: string): WallClock {
  const epochMs = Date.parse(instant);
  const local = toInstant(epochMs + getOffsetMs(epochMs, timeZone));
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}

export function dateIn(instant: Instant, timeZone: string): PlainDate {
  return wallClock(instant, timeZone).date;
}

/** At a clock change, a repeated time takes its first occurrence and a skipped one moves forward. */
export function instantAt(date: PlainDate, time: ClockTime, timeZone: string): Instant {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const before = getOffsetMs(wall - DAY_MS, timeZone);
  const after = getOffsetMs(wall + DAY_MS, timeZone);
  if (before === after) return toInstant(wall - before);
  const fitting = [before, after].find(offset => getOffsetMs(wall - offset, timeZone) === offset);
  return toInstant(wall - (fitting ?? before));
}

/** The present, as one person sees it. */
export interface Moment {
  now: Instant;
  today: PlainDate;
  timeZone: string;
}

export function momentIn(now: Instant, timeZone: string): Moment {
  return { now, today: dateIn(now, timeZone), timeZone };
}
