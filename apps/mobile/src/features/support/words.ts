import { type CallBack, dayAndTime, type Moment, type Thread, wallClock } from '@stepwell/domain';

/** "Today, 09:00–11:00", in the viewer's zone. */
export function callWindowText({ windowStart, windowEnd }: CallBack, moment: Moment): string {
  return `${dayAndTime(windowStart, moment)}–${wallClock(windowEnd, moment.timeZone).time}`;
}

export function formatQueueState(
  { inQueue, lastMessage, staffId, staffName }: Thread,
  viewerId: string,
): string {
  if (!inQueue) return lastMessage ? 'Resolved' : 'No chat yet';
  if (!staffId) return 'Not claimed yet';
  return `With ${staffId === viewerId ? 'you' : staffName}`;
}
