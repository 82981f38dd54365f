import { migration } from './migration.ts';

export const drafts = migration('Drafts1799280000006', 'select 1');
