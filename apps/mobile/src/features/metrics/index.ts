import type { Feature } from '../../navigation/index.ts';

export const metrics: Feature = {};
