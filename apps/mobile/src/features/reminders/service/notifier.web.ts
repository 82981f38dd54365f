import type { Notifier } from './notifier.types.ts';

export const notifier: Notifier = {};
