import { z } from 'zod';
import { type Instant, TimeZone, wallClock } from '../time/index.ts';

/** "India Standard Time" */
export function zoneNameAt(instant: Instant, timeZone: string): string {
  // Cut from `format`, because Hermes on iOS only guesses at `formatToParts`.
  return new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', timeZoneName: 'long' })
    .format(Date.parse(instant))
    .replace(/^\d+\W*/, '');
}

export function clocksDifferAt(instant: Instant, oneZone: string, otherZone: string): boolean {
  const [one, other] = [wallClock(instant, oneZone), wallClock(instant, otherZone)];
  return one.time !== other.time || one.date !== other.date;
}

const AREAS = ['Europe', 'America', 'Asia', 'Africa', 'Australia', 'Pacific', 'Atlantic', 'Indian'];

/** Takes "new york" as well as "America/New_York". */
export const TypedTimeZone = z.string().transform((typed, context) => {
  const name = typed.trim().replace(/\s+/g, '_');
  // An abbreviation such as EST is not taken, since it would ignore the clock change.
  const candidates = /\/|^utc$/i.test(name) ? [name] : AREAS.map(area => `${area}/${name}`);
  const timeZone = candidates.find(candidate => TimeZone.safeParse(candidate).success);
  if (timeZone) return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  context.addIssue('Enter a zone such as America/New_York, or its city.');
  return z.NEVER;
});
