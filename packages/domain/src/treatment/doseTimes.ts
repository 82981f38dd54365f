import { sort } from 'd3-array';
import type { Log } from '../logs/registry.ts';
import type { ZoneChange } from '../profile/index.ts';
import {
  type ClockTime,
  HOUR_MS,
  type Instant,
  instantAt,
  type Moment,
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

/** A phone that has travelled follows its own zone, even before it can tell the server. */
export function zonesOnDevice(zones: ZoneChange[], { now, timeZone }: Moment): ZoneChange[] {
  return zones.at(-1)?.timeZone === timeZone ? zones : [...zones, { timeZone, from: now }];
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
  for (const change of sort([...times, ...zones.slice(1)], ({ from }) => from)) {
    current = { ...current, ...change };
    history.push(current);
  }
  return history;
}

/** When a day's dose is due, as things stood at `asOf`. A missed dose is never moved. */
export function dueAtOn(
  date: PlainDate,
  history: readonly DoseTime[],
  notBefore: Instant,
  asOf?: Instant,
): Instant {
  const known = asOf ? history.filter(({ from }) => from <= asOf) : history;
  let dueAt = '';
  for (const { from, time, timeZone } of known.slice(
    known.findLastIndex(entry => entry.from < date),
  )) {
    if (dueAt && from >= missedAt(dueAt)) break;
    const onTime = instantAt(date, time, timeZone);
    dueAt = onTime > notBefore ? onTime : notBefore;
  }
  return dueAt;
}
