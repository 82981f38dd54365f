import { beforeEach, expect, it, vi } from 'vitest';
import { deviceHealth } from './deviceHealth.ios.ts';

const library = vi.hoisted(() => ({
  AuthorizationRequestStatus: { unnecessary: 2 },
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  isHealthDataAvailable: vi.fn(() => true),
  getRequestStatusForAuthorization: vi.fn(),
  requestAuthorization: vi.fn(async () => true),
  queryStatisticsForQuantity: vi.fn(),
  queryCategorySamples: vi.fn(),
}));
vi.mock('@kingstinct/react-native-healthkit', () => library);
vi.mock('react-native', () => ({ Linking: {} }));
beforeEach(() => void vi.resetAllMocks());

const DAY = { start: '2027-01-07T00:00:00.000Z', end: '2027-01-08T00:00:00.000Z' };

it('is absent on a device without HealthKit', async () => {
  library.isHealthDataAvailable.mockReturnValue(false);
  expect(await deviceHealth.access()).toBe('absent');
});

it('asks to read steps and sleep, and then says only that it has asked', async () => {
  library.getRequestStatusForAuthorization.mockResolvedValueOnce(1).mockResolvedValueOnce(2);
  expect(await deviceHealth.access()).toBe('none');
  await deviceHealth.requestAccess();
  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKQuantityTypeIdentifierStepCount', 'HKCategoryTypeIdentifierSleepAnalysis'],
  });
  expect(await deviceHealth.access()).toBe('asked');
});

it('gives a day’s sum in whole steps, and no sum as no data', async () => {
  library.queryStatisticsForQuantity
    .mockResolvedValueOnce({ sumQuantity: { quantity: 4300.4 } })
    .mockResolvedValueOnce({});
  expect(await deviceHealth.steps(DAY)).toBe(4300);
  expect(await deviceHealth.steps(DAY)).toBeUndefined();
  expect(library.queryStatisticsForQuantity.mock.lastCall).toMatchObject([
    'HKQuantityTypeIdentifierStepCount',
    ['cumulativeSum'],
    {
      unit: 'count',
      filter: { date: { startDate: new Date(DAY.start), endDate: new Date(DAY.end) } },
    },
  ]);
});

it('leaves out samples that are only in bed or awake', async () => {
  library.queryCategorySamples.mockResolvedValue(
    [0, 1, 2, 3, 4, 5].map(value => ({
      value,
      startDate: new Date(`2027-01-07T0${value}:00Z`),
      endDate: new Date(`2027-01-07T0${value}:30Z`),
    })),
  );
  const asleep = await deviceHealth.asleep(DAY);
  expect(asleep.map(({ start }) => new Date(start).getUTCHours())).toEqual([1, 3, 4, 5]);
});
