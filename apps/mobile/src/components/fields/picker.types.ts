import type { PlainDate } from '@stepwell/domain';
import type { Bound } from '../../hooks/index.ts';

/** The value is a `PlainDate` or a `ClockTime`, or '' while there is none. */
export interface PickerProps extends Bound<string> {
  mode: 'date' | 'time';
  label: string;
  min?: PlainDate;
  max?: PlainDate;
}
