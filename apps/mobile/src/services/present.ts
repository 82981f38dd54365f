import { type Moment, momentIn } from '@stepwell/domain';
import { deviceTimeZone } from './device/timeZone';

/** For the moment of an action. To draw with, use `useMoment` or `useToday`. */
export function present(): Moment {
  return momentIn(new Date().toISOString(), deviceTimeZone());
}
