import { expect, it, vi } from 'vitest';
import { memoryStore } from '../../../services/device/memoryStore.fixture.ts';
import { OwnerStorage, rememberAccount } from '../../../services/ownerStorage.ts';
import { present } from '../../../services/present.ts';
import { LogStore } from '../../../services/sync/logStore.ts';
import { keepRemindersComing } from './devicePlan.ts';

vi.mock('../../../services/device/timeZone', () => ({ deviceTimeZone: () => 'Asia/Tokyo' }));

function storeWithWaterReminder() {
  const store = memoryStore();
  const storage = new OwnerStorage(store, 'robin');
  rememberAccount(store, { userId: 'robin' });
  storage.cache.write('profile', { userId: 'robin', zones: [{ timeZone: 'UTC', from: '' }] });
  new LogStore(storage, present).save('reminder', 'noon', {
    kind: 'water',
    time: '12:00',
    enabled: true,
  });
  return store;
}

async function deliverOne(open) {
  const notifier = {
    schedule: vi.fn(),
    cancel: vi.fn(),
    onDelivery: vi.fn(),
    scheduledIds: async () => ['old'],
  };
  keepRemindersComing({ notifier, vault: { open } });
  await notifier.onDelivery.mock.calls[0][0]();
  return notifier;
}

it('tops up from stored data with the app closed, in the zone where the phone now is', async () => {
  const { schedule } = await deliverOne(async () => storeWithWaterReminder());
  expect(schedule.mock.calls.length).toBeGreaterThan(45);
  expect(schedule.mock.calls[0][0]).toMatchObject({
    kind: 'water',
    at: expect.stringContaining('T03:00'),
  });
});

it('cancels nothing while the store is locked', async () => {
  const { cancel } = await deliverOne(() => Promise.reject(new Error('Locked.')));
  expect(cancel).not.toHaveBeenCalled();
});
