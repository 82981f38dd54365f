import type { HealthStore } from './deviceHealth.types.ts';

/** A browser has no health store, so steps and sleep are entered by hand. */
export const deviceHealth: HealthStore = {
  name: 'Health store',
  access: () => Promise.resolve('absent'),
  requestAccess: () => Promise.resolve(),
  openSettings: () => undefined,
  steps: () => Promise.resolve(undefined),
  asleep: () => Promise.resolve([]),
};
