import { migration } from './migration.ts';

export const support = migration('Support1799280000010', 'select 1');
