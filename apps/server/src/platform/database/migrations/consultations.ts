import { migration } from './migration.ts';

export const consultations = migration('Consultations1799280000008', 'select 1');
