import { logTable, migration } from './migration.ts';

const girths = ['waist_cm', 'hip_cm', 'chest_cm', 'arm_cm', 'thigh_cm'].map(
  name => `${name} float8 check (${name} between 10 and 300)`,
);
const source = `source text check (source in ('manual', 'health_store'))`;

export const metrics = migration(
  'Metrics1799280000012',
  [
    logTable('measurement_logs', { columns: `date date, ${girths.join(', ')}`, required: 'date' }),
    logTable('water_logs', {
      columns: 'date date, ml float8 check (ml between 50 and 5000)',
      required: 'date, ml',
    }),
    logTable('sleep_logs', {
      columns: `start timestamptz, "end" timestamptz check ("end" > start),
        minutes int check (minutes between 0 and 960), ${source}`,
      required: 'start, "end", minutes, source',
    }),
    logTable('activity_logs', {
      columns: `date date, activity_type text, minutes float8 check (minutes between 0 and 1440),
        steps int check (steps between 0 and 200000), ${source}`,
      required: 'date, activity_type, minutes, source',
    }),
  ].join('\n'),
);
