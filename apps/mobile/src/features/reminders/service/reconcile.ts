import type { PlannedReminder } from '@stepwell/domain';
import type { Notifier } from './notifier.types.ts';

// The system refuses a time that has passed by when the call reaches it.
const LEAST_NOTICE_MS = 3000;

const lastTurns = new WeakMap<Notifier, Promise<void>>();

/** The screens, a delivery and sign-out can all ask at once. A turn that fails is made good by the next. */
function inTurn(notifier: Notifier, work: () => Promise<void>): Promise<void> {
  const turn = (lastTurns.get(notifier) ?? Promise.resolve()).then(work).catch(() => undefined);
  lastTurns.set(notifier, turn);
  return turn;
}

/** Makes the device hold what `plan` gives when its turn comes. */
export function reconcileReminders(
  notifier: Notifier,
  plan: () => PlannedReminder[],
): Promise<void> {
  return inTurn(notifier, async () => {
    const held = await notifier.scheduledIds();
    const wanted = plan();
    const stale = held.filter(id => !wanted.some(reminder => reminder.id === id));
    await Promise.allSettled(stale.map(id => notifier.cancel(id)));
    // Android lists reminders whose alarms it has dropped, so every one is set again.
    const ahead = wanted.filter(({ at }) => Date.parse(at) - Date.now() > LEAST_NOTICE_MS);
    await Promise.allSettled(ahead.map(reminder => notifier.schedule(reminder)));
  });
}

export function clearReminders(notifier: Notifier): Promise<void> {
  return inTurn(notifier, () => notifier.cancelAll());
}
