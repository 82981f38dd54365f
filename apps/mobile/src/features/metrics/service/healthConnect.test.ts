import { beforeEach, expect, it, vi } from 'vitest';
import { deviceHealth } from './deviceHealth.android.ts';

const library = vi.hoisted(() => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  SleepStageType: { AWAKE: 1, OUT_OF_BED: 3 },
  getSdkStatus: vi.fn(async () => 3),
  initialize: vi.fn(async () => true),
  getGrantedPermissions: vi.fn(async () =>
    ['Steps', 'SleepSession'].map(recordType => ({ accessType: 'read', recordType })),
  ),
  requestPermission: vi.fn(async () => []),
  openHealthConnectSettings: vi.fn(),
  aggregateRecord: vi.fn(),
  readRecords: vi.fn(),
}));
vi.mock('react-native-health-connect', () => library);
beforeEach(() => void vi.resetAllMocks());

const DAY = { start: '2027-01-07T00:00:00.000Z', end: '2027-01-08T00:00:00.000Z' };
const during = (start, end) => ({
  startTime: `2027-01-07T${start}:00Z`,
  endTime: `2027-01-07T${end}:00Z`,
});

it.each([1, 2])('is absent, and asks nothing, while the provider’s status is %i', async status => {
  library.getSdkStatus.mockResolvedValue(status);
  await deviceHealth.requestAccess();
  expect(await deviceHealth.access()).toBe('absent');
  expect(library.initialize).not.toHaveBeenCalled();
  expect(library.requestPermission).not.toHaveBeenCalled();
});

it('asks once at a time, and only to read steps and sleep', async () => {
  await Promise.all([deviceHealth.requestAccess(), deviceHealth.requestAccess()]);
  expect(library.initialize).toHaveBeenCalledBefore(library.requestPermission);
  expect(library.requestPermission).toHaveBeenCalledExactlyOnceWith([
    { accessType: 'read', recordType: 'Steps' },
    { accessType: 'read', recordType: 'SleepSession' },
  ]);
});

it('reads only the types that were granted', async () => {
  library.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);
  library.readRecords.mockRejectedValue(new Error('PERMISSION_ERROR'));
  expect(await deviceHealth.access()).toBe('granted');
  expect(await deviceHealth.asleep(DAY)).toEqual([]);
  library.getGrantedPermissions.mockResolvedValue([]);
  expect(await deviceHealth.access()).toBe('none');
});

it('takes the store’s own total over a phone’s and a watch’s records, and zero as no data', async () => {
  library.readRecords.mockResolvedValue({ records: [{ count: 4100 }, { count: 4300 }] });
  library.aggregateRecord
    .mockResolvedValueOnce({ COUNT_TOTAL: 4300 })
    .mockResolvedValueOnce({ COUNT_TOTAL: 0 });
  expect(await deviceHealth.steps(DAY)).toBe(4300);
  expect(await deviceHealth.steps(DAY)).toBeUndefined();
});

it('reads every page of sleep and cuts out the stages awake', async () => {
  const stages = [
    { stage: 7, ...during('00:00', '00:20') },
    { stage: 5, ...during('00:20', '03:00') },
    { stage: 1, ...during('03:00', '03:10') },
    { stage: 3, ...during('03:10', '03:30') },
  ];
  library.readRecords.mockImplementation(async (_, { pageToken }) =>
    pageToken === 'second'
      ? { records: [during('14:00', '15:00')], pageToken: '' }
      : { records: [{ ...during('00:00', '06:30'), stages }], pageToken: 'second' },
  );
  expect(await deviceHealth.asleep(DAY)).toEqual([
    { start: '2027-01-07T00:20:00.000Z', end: '2027-01-07T03:00:00.000Z' },
    { start: '2027-01-07T03:30:00.000Z', end: '2027-01-07T06:30:00.000Z' },
    { start: '2027-01-07T14:00:00.000Z', end: '2027-01-07T15:00:00.000Z' },
  ]);
});

it('stops when the pages never end', async () => {
  library.readRecords.mockResolvedValue({ records: [], pageToken: 'again' });
  expect(await deviceHealth.asleep(DAY)).toEqual([]);
});
