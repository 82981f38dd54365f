import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import type { TimeSpan } from '@stepwell/domain';
import { Linking } from 'react-native';
import type { HealthStore } from './deviceHealth.types.ts';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const READS = { toRead: [STEPS, SLEEP] } as const;

const { asleepUnspecified, asleepCore, asleepDeep, asleepREM } = CategoryValueSleepAnalysis;
const ASLEEP = [asleepUnspecified, asleepCore, asleepDeep, asleepREM];
const NO_LIMIT = 0;

function between({ start, end }: TimeSpan): { startDate: Date; endDate: Date } {
  return { startDate: new Date(start), endDate: new Date(end) };
}

export const deviceHealth: HealthStore = {
  name: 'Apple Health',

  async access() {
    if (!isHealthDataAvailable()) return 'absent';
    const status = await getRequestStatusForAuthorization(READS);
    return status === AuthorizationRequestStatus.unnecessary ? 'asked' : 'none';
  },

  async requestAccess() {
    await requestAuthorization(READS);
  },

  openSettings() {
    void Linking.openURL('x-apple-health://').catch(() => Linking.openSettings());
  },

  async steps(span) {
    const { sumQuantity } = await queryStatisticsForQuantity(STEPS, ['cumulativeSum'], {
      unit: 'count',
      // A sample that runs over midnight would otherwise match both days.
      filter: { date: { ...between(span), strictStartDate: true } },
    });
    return sumQuantity && Math.round(sumQuantity.quantity);
  },

  async asleep(span) {
    const samples = await queryCategorySamples(SLEEP, {
      limit: NO_LIMIT,
      filter: { date: between(span) },
    });
    return samples
      .filter(({ value }) => ASLEEP.includes(value))
      .map(({ startDate, endDate }) => ({
        start: startDate.toISOString(),
        end: endDate.toISOString(),
      }));
  },
};
