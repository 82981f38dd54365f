import type { Assessment, Finding } from '../caseload/finding.ts';
import type { Clinic } from '../clinic/index.ts';
import { countOf } from '../numbers/index.ts';
import {
  dateIn,
  formatDate,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  type Moment,
  msBetween,
  plusMs,
} from '../time/index.ts';
import { type OpeningHours, plusOpeningMs } from './openingHours.ts';

type ReplyPromise = OpeningHours & Pick<Clinic, 'replyHours'>;

export function replyDueAt(clinic: ReplyPromise, waitingSince: Instant): Instant {
  return plusOpeningMs(clinic, waitingSince, clinic.replyHours * HOUR_MS);
}

/** A thread that has waited since this instant, or longer, is overdue. */
export function overdueIfWaitingSince(clinic: ReplyPromise, now: Instant): Instant {
  return plusOpeningMs(clinic, now, -clinic.replyHours * HOUR_MS);
}

/** "Replies within 1 working day" or "Replies within 3 opening hours". */
export function replyPromiseText({ opensAt, closesAt, replyHours }: ReplyPromise): string {
  const dayMs = msBetween(`1970-01-01T${opensAt}:00Z`, `1970-01-01T${closesAt}:00Z`);
  const days = (replyHours * HOUR_MS) / dayMs;
  const span = Number.isInteger(days)
    ? countOf(days, 'working day')
    : countOf(replyHours, 'opening hour');
  return `Replies within ${span}`;
}

/** "18 min", "5 h" or "3 days". */
export function waitText(waitingSince: Instant, now: Instant): string {
  const minutes = Math.max(1, Math.floor(msBetween(waitingSince, now) / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return hours < 24 ? `${hours} h` : countOf(Math.floor(hours / 24), 'day');
}

export interface WaitingThread {
  kind: 'doctor' | 'coach';
  waitingSince: Instant;
}

/** Flags each thread that has waited past the promised time, for whoever owes the answer. */
export function assessReplies(
  threads: WaitingThread[],
  clinic: ReplyPromise,
  { now, timeZone }: Moment,
): Assessment {
  const waits = threads.map(thread => ({
    ...thread,
    dueAt: replyDueAt(clinic, thread.waitingSince),
  }));
  const ahead = waits.map(({ dueAt }) => dueAt).filter(dueAt => dueAt > now);
  return {
    findings: waits
      .filter(({ dueAt }) => dueAt <= now)
      .map(({ kind, waitingSince }): Finding => ({
        kind: 'reply_overdue',
        evidence: `${kind} ${waitingSince}`,
        urgency: 'today',
        text: `Unanswered since ${formatDate(dateIn(waitingSince, timeZone), 'd MMM')}`,
        audience: [kind],
      })),
    // At least hourly, because the administrator can shorten the promise while a thread waits.
    recheckAt: ahead.length > 0 ? [...ahead, plusMs(now, HOUR_MS)].sort()[0] : undefined,
  };
}
