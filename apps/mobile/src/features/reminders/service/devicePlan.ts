import {
  consultationRoutes,
  earliestAnswerDay,
  type PlannedReminder,
  planReminders,
  prescribingRoutes,
  zonesOnDevice,
} from '@stepwell/domain';
import type { Ports } from '../../../config/portTypes.ts';
import { lastAccount, OwnerStorage } from '../../../services/ownerStorage.ts';
import { present } from '../../../services/present.ts';
import { keptReply } from '../../../services/reads.ts';
import { LogStore } from '../../../services/sync/logStore.ts';
import { storedProfile } from '../../../services/sync/profileStore.ts';
import { reconcileReminders } from './reconcile.ts';

/** Plans from what the device has stored, so it needs no screen, network or sign-in. */
export function planOnDevice(storage: OwnerStorage, logs: LogStore): PlannedReminder[] {
  const profile = storedProfile(storage);
  if (!profile) return [];
  const moment = present();
  const params = { id: profile.userId };
  return planReminders(
    {
      versions: keptReply(storage, prescribingRoutes.list, { params })?.items ?? [],
      visits: keptReply(storage, consultationRoutes.ofMember, { params })?.items ?? [],
      answers: logs.list('dose', { from: earliestAnswerDay(moment.today) }),
      reminders: logs.list('reminder'),
      zones: zonesOnDevice(profile.zones, moment),
    },
    moment,
  );
}

/** Each reminder that rings frees a slot, and Android fills it again with the app closed. */
export function keepRemindersComing({ notifier, vault }: Pick<Ports, 'notifier' | 'vault'>): void {
  notifier.onDelivery(async () => {
    // While the store is locked, the reminders that are set stay as they are.
    const store = await vault.open().catch(() => undefined);
    const account = store && lastAccount(store);
    if (!store || !account) return;
    const storage = new OwnerStorage(store, account.userId);
    await reconcileReminders(notifier, () => planOnDevice(storage, new LogStore(storage, present)));
  });
}
