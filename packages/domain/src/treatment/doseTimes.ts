import { sort } from 'd3-array';
import type { Log } from '../logs/registry.ts';
import type { ZoneChange } from '../profile/index.ts';
import {
  type ClockTime,
  HOUR_MS,
  type Instant,
  instantAt,
  type PlainDate,
  plusMs,
} from '../time/index.ts';

export const DEFAULT_DOSE_TIME: ClockTime = '09:00';
const MISSED_AFTER_MS = 48 * HOUR_MS;

export function missedAt(dueAt: Instant): Instant {
  return plusMs(dueAt, MISSED_AFTER_MS);
}

/** The member's dose time and zone from some moment on. */
export interface DoseTime {
  from: Instant;
  time: ClockTime;
  timeZone: string;
}

/** Each change of dose time is a reminder record of its own, so together they are its history. */
export function doseTimeHistory(
  reminders: readonly Log<'reminder'>[],
  zones: readonly ZoneChange[],
): DoseTime[] {
  const times = reminders
    .filter(({ kind }) => kind === 'dose')
    .map(({ time, editedAt }) => ({ time, from: editedAt }));
  let current: DoseTime = {
    from: '',
    time: DEFAULT_DOSE_TIME,
    timeZone: zones[0]?.timeZone ?? 'UTC',
  };
  const history = [current];
  for (const change of sort([...times, ...zones], ({ from }) => from)) {
    current = { ...current, ...change };
    history.push(current);
  }
  return history;
}

/** A new time or zone moves a dose only while it is neither answered nor missed. */
export function dueAtOn(
  date: PlainDate,
  history: readonly DoseTime[],
  notBefore: Instant,
  answeredAt?: Instant,
): Instant {
  let dueAt = '';
  for (const { from, time, timeZone } of history.slice(
    history.findLastIndex(entry => entry.from < date),
  )) {
    if (dueAt && (from >= missedAt(dueAt) || (answeredAt && from > answeredAt))) break;
    const onTime = instantAt(date, time, timeZone);
    dueAt = onTime > notBefore ? onTime : notBefore;
  }
  return dueAt;
}
