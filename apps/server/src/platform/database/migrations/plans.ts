import { migration } from './migration.ts';

export const plans = migration('Plans1799280000007', 'select 1');
