import { logTable, migration } from './migration.ts';

export const metrics = migration(
  'Metrics1799280000012',
  [
    logTable('measurement_logs', { columns: 'date date, waist_cm float8', required: 'date' }),
    logTable('water_logs', {
      columns: 'date date, ml float8 check (ml between 50 and 5000)',
      required: 'date, ml',
    }),
    logTable('sleep_logs', {
      columns: 'start timestamptz, "end" timestamptz',
      required: 'start, "end"',
    }),
    logTable('activity_logs', { columns: 'date date, minutes float8', required: 'date, minutes' }),
  ].join('\n'),
);
