import { logTable, migration } from './migration.ts';

export const weight = migration(
  'Weight1799280000002',
  logTable('weight_logs', {
    columns: 'date date, weight_kg float8 check (weight_kg between 30 and 300), note text',
    required: 'date, weight_kg',
  }) + logTable('acknowledgement_logs', { columns: 'seen_at timestamptz', required: 'seen_at' }),
);
