import { momentIn, plusDays } from '@stepwell/domain';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { memoryStore } from '../device/memoryStore.fixture.ts';
import { OwnerStorage } from '../ownerStorage.ts';
import { LogStore } from './logStore.ts';

const NOW = '2027-03-10T12:00:00.000Z';
const TODAY = '2027-03-10';

const openLogStore = store =>
  new LogStore(new OwnerStorage(store, 'robin'), () => momentIn(NOW, 'UTC'));

/** Without `date`, it is a tombstone. */
const createWaterRecord = (id, date) => ({
  type: 'water',
  id,
  editedAt: NOW,
  deleted: !date,
  ...(date && { date, ml: 250 }),
});

const listIds = (logs, slice) => logs.list('water', slice).map(({ id }) => id);

const dateArbitrary = fc.constantFrom(
  '2026-12-31',
  '2027-01-01',
  '2027-01-31',
  '2027-03-01',
  TODAY,
);
const optional = arbitrary => fc.option(arbitrary, { nil: undefined });
const stepArbitrary = fc.record({
  action: fc.constantFrom('receive', 'receive', 'edit', 'restart'),
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  date: optional(dateArbitrary),
});
const sliceArbitrary = fc.record({
  from: optional(dateArbitrary),
  to: optional(dateArbitrary),
  last: optional(fc.integer({ min: 1, max: 4 })),
});

it('lists any slice as a scan of the unsent records over the received ones would', () => {
  const property = fc.property(
    fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
    sliceArbitrary,
    (steps, slice) => {
      const store = memoryStore();
      const [receivedDates, unsentDates] = [{}, {}];
      let logs = openLogStore(store);
      for (const { action, id, date } of steps) {
        if (action === 'restart') logs = openLogStore(store);
        else if (action === 'receive') {
          logs.receive([createWaterRecord(id, date)]);
          receivedDates[id] = date;
        } else {
          if (date) logs.save('water', id, { date, ml: 250 });
          else logs.remove('water', id);
          unsentDates[id] = date;
        }
      }

      const { from = '', to = TODAY, last = Infinity } = slice;
      const expectedIds = Object.entries({ ...receivedDates, ...unsentDates })
        .filter(([, date]) => date && date >= from && date <= to)
        .map(([id, date]) => [date, id])
        .sort()
        .slice(-last)
        .map(([, id]) => id);
      expect(listIds(logs, slice)).toEqual(expectedIds);
    },
  );
  fc.assert(property, { seed: 9, numRuns: 1000 });
});

it.each([0, 1, 2, 3])('lists a moved record once if the app dies after %i writes', writeCount => {
  const store = memoryStore();
  openLogStore(store).receive([createWaterRecord('a', '2027-01-01')]);
  let remainingWrites = writeCount;
  const set = (...args) => {
    if (remainingWrites-- === 0) throw new Error('The app was killed.');
    store.set(...args);
  };
  expect(() =>
    openLogStore({ ...store, set }).receive([createWaterRecord('a', '2027-02-01')]),
  ).toThrow('killed');

  const logs = openLogStore(store);
  logs.receive([createWaterRecord('a', TODAY)]);
  expect(logs.list('water').map(({ date }) => date)).toEqual([TODAY]);
});

it('reads as many stored values for today with ten years of logs as with a month', () => {
  const countReads = dayCount => {
    const store = memoryStore();
    openLogStore(store).receive(
      Array.from({ length: dayCount }, (_, age) =>
        createWaterRecord(`day${age}`, plusDays(TODAY, -age)),
      ),
    );
    const [get, keys] = [vi.spyOn(store, 'get'), vi.spyOn(store, 'keys')];
    expect(listIds(openLogStore(store), { from: TODAY, to: TODAY })).toEqual(['day0']);
    return get.mock.calls.length + keys.mock.results.flatMap(({ value }) => value).length;
  };

  expect(countReads(3650)).toBe(countReads(30));
});

it('opens the received and unsent records of storage format 1', () => {
  const store = memoryStore();
  const { cache, unsent } = new OwnerStorage(store, 'robin');
  cache.write('log/water/2027-01-01/a', createWaterRecord('a', '2027-01-01'));
  cache.write('log/water/deleted/b', createWaterRecord('b'));
  unsent.write('log/water/c', { ...createWaterRecord('c', TODAY), unsent: { turn: 1 } });

  openLogStore(store);
  expect(listIds(openLogStore(store))).toEqual(['a', 'c']);
  expect(cache.keys('log/')).toEqual([]);
});
