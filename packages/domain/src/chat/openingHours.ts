import type { Clinic } from '../clinic/index.ts';
import {
  dateIn,
  dayAndTime,
  type Instant,
  instantAt,
  type Moment,
  msBetween,
  plusDays,
  plusMs,
  wallClock,
  weekdayOf,
} from '../time/index.ts';

export type OpeningHours = Pick<Clinic, 'timeZone' | 'openDays' | 'opensAt' | 'closesAt'>;

export interface OpenSpan {
  from: Instant;
  to: Instant;
}

/** The opening that holds `instant`, or else the nearest one in that direction. */
export function nearestOpening(
  { timeZone, openDays, opensAt, closesAt }: OpeningHours,
  instant: Instant,
  direction: 1 | -1 = 1,
): OpenSpan {
  for (let date = dateIn(instant, timeZone); ; date = plusDays(date, direction)) {
    if (!openDays.includes(weekdayOf(date))) continue;
    const [from, to] = [instantAt(date, opensAt, timeZone), instantAt(date, closesAt, timeZone)];
    if (from < to && (direction === 1 ? instant < to : from < instant)) return { from, to };
  }
}

/** Moves by `ms`, forward or back, counting only the time that the clinic is open. */
export function plusOpeningMs(hours: OpeningHours, instant: Instant, ms: number): Instant {
  const direction = ms < 0 ? -1 : 1;
  for (let [at, left] = [instant, ms]; ;) {
    const { from, to } = nearestOpening(hours, at, direction);
    const [near, far] = direction === 1 ? [from, to] : [to, from];
    const start = from < at && at < to ? at : near;
    const room = msBetween(start, far);
    if (Math.abs(left) <= Math.abs(room)) return plusMs(start, left);
    [at, left] = [far, left - room];
  }
}

/** "today, 17:00" or "Mon 11 Jan, 09:00", for the middle of a sentence. */
export function dayAndTimeInSentence(instant: Instant, moment: Moment): string {
  return dayAndTime(instant, moment).replace(/^\w+,/, day => day.toLowerCase());
}

/** "Open until 17:00" or "Closed until tomorrow, 09:00", in the viewer's zone. */
export function lineState(hours: OpeningHours, moment: Moment): { open: boolean; text: string } {
  const { from, to } = nearestOpening(hours, moment.now);
  return from <= moment.now
    ? { open: true, text: `Open until ${wallClock(to, moment.timeZone).time}` }
    : { open: false, text: `Closed until ${dayAndTimeInSentence(from, moment)}` };
}

const MONDAY_FIRST = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "Mon–Fri 09:00–17:00", with the clinic's zone where the viewer's clock reads differently. */
export function openingHoursText(hours: OpeningHours, { now, timeZone }: Moment): string {
  const runs: string[][] = [[]];
  MONDAY_FIRST.forEach((name, index) => {
    if (hours.openDays.includes((index + 1) % 7)) runs.at(-1)?.push(name);
    else runs.push([]);
  });
  const days = runs.flatMap(run => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
  const sameClock = wallClock(now, timeZone).time === wallClock(now, hours.timeZone).time;
  const zone = sameClock ? '' : ` (${hours.timeZone.replace(/_/g, ' ')})`;
  return `${days} ${hours.opensAt}–${hours.closesAt}${zone}`;
}
