import { migration } from './migration.ts';

export const caseload = migration('Caseload1799280000005', 'select 1');
