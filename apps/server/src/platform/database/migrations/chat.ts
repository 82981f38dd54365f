import { migration } from './migration.ts';

export const chat = migration('Chat1799280000009', 'select 1');
