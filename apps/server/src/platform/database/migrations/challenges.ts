import { migration } from './migration.ts';

export const challenges = migration('Challenges1799280000013', 'select 1');
