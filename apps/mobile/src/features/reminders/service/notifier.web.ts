import type { Notifier } from './notifier.types.ts';

const nothing = (): Promise<void> => Promise.resolve();

/** A closed tab cannot remind, so a browser sets no reminders, and the screens say so. */
export const notifier: Notifier = {
  schedule: nothing,
  cancel: nothing,
  cancelAll: nothing,
  scheduledIds: () => Promise.resolve([]),
  permission: () => Promise.resolve('unsupported'),
  requestPermission: nothing,
  openSettings: nothing,
  onTap: () => () => undefined,
  onDelivery: () => undefined,
};
