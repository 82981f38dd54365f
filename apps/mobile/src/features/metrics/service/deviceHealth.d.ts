import type { HealthStore } from './deviceHealth.types.ts';

export const deviceHealth: HealthStore;
