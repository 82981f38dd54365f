import { type CallBack, dayAndTime, type Moment, wallClock } from '@stepwell/domain';

/** "Today, 09:00–11:00", in the viewer's zone. */
export function callWindowText({ windowStart, windowEnd }: CallBack, moment: Moment): string {
  return `${dayAndTime(windowStart, moment)}–${wallClock(windowEnd, moment.timeZone).time}`;
}
