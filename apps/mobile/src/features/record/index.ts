import type { Feature } from '../../navigation/index.ts';

export const record: Feature = {};
