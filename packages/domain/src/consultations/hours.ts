import { range } from 'd3-array';
import { z } from 'zod';
import { numberFrom, text } from '../api/index.ts';
import {
  ClockTime,
  dateIn,
  datesIn,
  HOUR_MS,
  type Instant,
  instantAt,
  MINUTE_MS,
  msBetween,
  PlainDate,
  plusDays,
  plusMs,
  TimeZone,
  weekdayOf,
} from '../time/index.ts';
import { type SlotTime, VisitMode } from './consultation.ts';

/** How far ahead weekly hours are open for booking. */
export const BOOKING_WEEKS = 6;
export const DEFAULT_SLOT_MINUTES = 15;

export const SlotMinutes = numberFrom(10, 120, 'a length', 'minutes').int('Enter whole minutes.');

const WorkPeriod = z
  .object({
    /** 0 is Sunday. */
    weekday: z.int().min(0).max(6),
    from: ClockTime,
    to: ClockTime,
  })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'End after the start.' });
export type WorkPeriod = z.infer<typeof WorkPeriod>;

const WorkPeriods = z
  .array(WorkPeriod)
  .max(28, { abort: true, error: 'Set at most 28 periods a week.' })
  .superRefine((periods, context) => {
    periods.forEach(({ weekday, from, to }, index) => {
      const overlaps = periods
        .slice(0, index)
        .some(other => other.weekday === weekday && other.from < to && from < other.to);
      if (overlaps)
        context.addIssue({
          code: 'custom',
          path: [index, 'from'],
          message: 'These hours overlap.',
        });
    });
  });

export const DaysOff = z
  .object({ from: PlainDate, to: PlainDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'End on or after the first day.' });

export const WeeklyHours = z.object({
  timeZone: TimeZone,
  introduction: text(300),
  slotMinutes: SlotMinutes,
  modes: z
    .array(VisitMode)
    .min(1, 'Choose video, phone or both.')
    .overwrite(modes => VisitMode.options.filter(mode => modes.includes(mode))),
  /** A slot closes to requests this long before it starts. */
  noticeHours: numberFrom(0, 168, 'a notice', 'hours').int('Enter whole hours.'),
  periods: WorkPeriods,
  daysOff: z.array(DaysOff).max(50, 'Set at most 50 stretches of days off.'),
});
export type WeeklyHours = z.infer<typeof WeeklyHours>;

function isOffOn({ daysOff }: WeeklyHours, date: PlainDate): boolean {
  return daysOff.some(({ from, to }) => from <= date && date <= to);
}

export function fallsOnDayOff(hours: WeeklyHours | null, { slotStart }: SlotTime): boolean {
  return !!hours && isOffOn(hours, dateIn(slotStart, hours.timeZone));
}

// Each day is placed by the doctor's wall clock, so 09:00 stays 09:00 across a clock change.
function periodsOn(hours: WeeklyHours, date: PlainDate): { opens: Instant; closes: Instant }[] {
  if (isOffOn(hours, date)) return [];
  return hours.periods
    .filter(({ weekday }) => weekday === weekdayOf(date))
    .map(({ from, to }) => ({
      opens: instantAt(date, from, hours.timeZone),
      closes: instantAt(date, to, hours.timeZone),
    }));
}

export function fitsWeeklyHours(hours: WeeklyHours, { slotStart, slotEnd }: SlotTime): boolean {
  return periodsOn(hours, dateIn(slotStart, hours.timeZone)).some(
    ({ opens, closes }) => opens <= slotStart && slotEnd <= closes,
  );
}

/** The slots that the hours give and that can still be requested, whatever is booked. */
export function slotsOfHours(hours: WeeklyHours, now: Instant): (SlotTime & { bookBy: Instant })[] {
  const today = dateIn(now, hours.timeZone);
  const lengthMs = hours.slotMinutes * MINUTE_MS;
  return datesIn({ from: today, to: plusDays(today, BOOKING_WEEKS * 7) })
    .flatMap(date => periodsOn(hours, date))
    .flatMap(({ opens, closes }) =>
      range(Math.floor(msBetween(opens, closes) / lengthMs)).map(index =>
        plusMs(opens, index * lengthMs),
      ),
    )
    .map(slotStart => ({
      slotStart,
      slotEnd: plusMs(slotStart, lengthMs),
      bookBy: plusMs(slotStart, -hours.noticeHours * HOUR_MS),
    }))
    .filter(({ bookBy }) => now < bookBy);
}
