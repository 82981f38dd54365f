import {
  type Clinic,
  dayAndTimeInSentence,
  daysBetween,
  formatDate,
  type Instant,
  type Moment,
  replyDueAt,
  replyPromiseText,
  shortDate,
  type Thread,
  type ThreadKind,
  wallClock,
} from '@stepwell/domain';

export const THREAD_WORDS: Record<ThreadKind, { unnamed: string; invitation: string }> = {
  doctor: { unnamed: 'Your doctor', invitation: 'Ask about your treatment' },
  coach: { unnamed: 'Your diet coach', invitation: 'Ask about food and habits' },
  support: { unnamed: 'Support', invitation: 'Get help with the app' },
};

/** Who the member is writing to. Agents take turns, so support goes by no one name. */
export function answererName({ kind, staffName }: Thread): string {
  return (kind !== 'support' && staffName) || THREAD_WORDS[kind].unnamed;
}

/** "17:20" today, "Mon" within the week, and then "4 Jan". */
export function recencyText(instant: Instant, { today, timeZone }: Moment): string {
  const { date, time } = wallClock(instant, timeZone);
  const days = daysBetween(date, today);
  if (days <= 0) return time;
  return days < 7 ? formatDate(date, 'EEE') : shortDate(date, today);
}

export function previewText({ lastMessage }: Thread, viewerId: string): string | undefined {
  if (!lastMessage) return undefined;
  const isOwn = lastMessage.senderId === viewerId && lastMessage.kind !== 'event';
  return `${isOwn ? 'You: ' : ''}${lastMessage.text.replace(/\s+/g, ' ')}`;
}

export function formatReplyExpectation(
  { waitingSince }: Thread,
  clinic: Clinic,
  moment: Moment,
): string {
  if (!waitingSince) return replyPromiseText(clinic);
  const dueAt = replyDueAt(clinic, waitingSince);
  return dueAt > moment.now
    ? `Expect a reply by ${dayAndTimeInSentence(dueAt, moment)}`
    : 'Sorry, your reply is late';
}
