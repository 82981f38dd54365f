import {
  dailyStepsLog,
  type DateRange,
  datesIn,
  type Instant,
  instantAt,
  lastDays,
  type Moment,
  MOST_DAILY_STEPS,
  nightsSlept,
  plusDays,
  readingReplacesLog,
  type TimeSpan,
} from '@stepwell/domain';
import type { MemberData } from '../../../services/sync/memberData.ts';
import type { HealthStore } from './deviceHealth.types.ts';

// With the evening before the first day, this stays inside the 30 days that Health Connect allows.
const DAYS_READ = 28;
const CONNECTED = 'health/connected';

type Member = Pick<MemberData, 'logs' | 'storage'>;

export interface HealthLink {
  status: 'absent' | 'off' | 'denied' | 'failed' | 'on';
  /** When today's steps were read, if a count came. */
  countedAt?: Instant;
}

/** The app's own switch: neither system lets an app give its permission back at once. */
export function setHealthConnected({ storage }: Member, connected: boolean): void {
  storage.cache.write(CONNECTED, connected);
}

function wholeDays({ from, to }: DateRange, timeZone: string): TimeSpan {
  return {
    start: instantAt(from, '00:00', timeZone),
    end: instantAt(plusDays(to, 1), '00:00', timeZone),
  };
}

/** Remembers the figure read for a log, and says whether it replaces the logged one. */
function noteReading({ storage }: Member, id: string, read: number, logged: number): boolean {
  const key = `health/read/${id}`;
  const readBefore = storage.cache.read<number>(key);
  storage.cache.write(key, read);
  return readingReplacesLog({ read, readBefore, logged });
}

/** Resolves to whether today has a count. */
async function readSteps(store: HealthStore, member: Member, moment: Moment): Promise<boolean> {
  let steps: number | undefined;
  for (const date of datesIn(lastDays(DAYS_READ, moment.today))) {
    steps = await store.steps(wholeDays({ from: date, to: date }, moment.timeZone));
    if (!steps || steps > MOST_DAILY_STEPS) continue;
    const log = dailyStepsLog(date, steps, 'health_store');
    if (noteReading(member, log.id, steps, member.logs.get('activity', log.id)?.steps ?? 0))
      member.logs.save('activity', log.id, log);
  }
  return !!steps;
}

async function readSleep(store: HealthStore, member: Member, moment: Moment): Promise<void> {
  const { from, to } = lastDays(DAYS_READ, moment.today);
  const asleep = await store.asleep(wholeDays({ from: plusDays(from, -1), to }, moment.timeZone));
  for (const { id, ...night } of nightsSlept(asleep, from, moment)) {
    if (noteReading(member, id, night.minutes, member.logs.get('sleep', id)?.minutes ?? 0))
      member.logs.save('sleep', id, night);
  }
}

/** Copies recent steps and sleep into the member's logs, if they have connected the store. */
export async function readHealth(
  store: HealthStore,
  member: Member,
  moment: Moment,
): Promise<HealthLink> {
  try {
    const access = await store.access();
    if (access === 'absent') return { status: 'absent' };
    if (!member.storage.cache.read(CONNECTED)) return { status: 'off' };
    if (access === 'none') return { status: 'denied' };
    const counted = await readSteps(store, member, moment);
    await readSleep(store, member, moment);
    return { status: 'on', countedAt: counted ? moment.now : undefined };
  } catch {
    // A locked phone refuses every query. What was read before stays logged.
    return { status: 'failed' };
  }
}
