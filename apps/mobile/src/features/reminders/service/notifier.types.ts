import type { PlannedReminder, ReminderKind } from '@stepwell/domain';

/** `inexact`: allowed, but Android may ring late. `unsupported`: nothing can ring once the app is closed. */
export type NotifierPermission = 'granted' | 'inexact' | 'denied' | 'unsupported';

/** The device's local notifications. */
export interface Notifier {
  /** Replaces any reminder with the same id. Rejects for a time that has passed. */
  schedule(reminder: PlannedReminder): Promise<void>;
  /** Leaves a reminder that is already showing. */
  cancel(id: string): Promise<void>;
  /** Removes those that are showing too. */
  cancelAll(): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Reads `denied` before the member has been asked, since Android cannot tell the two apart. */
  permission(): Promise<NotifierPermission>;
  requestPermission(): Promise<void>;
  /** Opens the system's page for whatever is still lacking. */
  openSettings(): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Gives the function that stops it. */
  onTap(listener: (kind: ReminderKind) => void): () => void;
  /** Call it once, at start-up: Android runs `topUp` with the app closed. */
  onDelivery(topUp: () => Promise<void>): void;
}
