import type { TimeSpan } from '@stepwell/domain';

/** HealthKit never says what the member answered, so on iOS `asked` is as far as it goes. */
type HealthAccess = 'absent' | 'none' | 'asked' | 'granted';

/** The phone's own record of steps and sleep. Read it in the foreground, after `access`. */
export interface HealthStore {
  /** What the phone calls it. */
  name: string;
  access(): Promise<HealthAccess>;
  /** Shows the system's dialog, if the system still will. */
  requestAccess(): Promise<void>;
  openSettings(): void;
  /** The store's own total, in which a phone and a watch count once. Undefined means no data. */
  steps(span: TimeSpan): Promise<number | undefined>;
  /** Stretches of sleep. Those from different sources may overlap. */
  asleep(span: TimeSpan): Promise<TimeSpan[]>;
}
