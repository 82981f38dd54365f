import { type Moment, momentIn, type Profile } from '@stepwell/domain';
import { useMoment } from '../../../hooks/index.ts';

/** A treatment's days are the member's, wherever the viewer is. */
export function useMembersMoment({ timeZone }: Profile): Moment {
  return momentIn(useMoment().now, timeZone);
}
