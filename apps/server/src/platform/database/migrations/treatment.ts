import { logTable, migration } from './migration.ts';

export const treatment = migration(
  'Treatment1799280000004',
  [
    logTable('dose_logs', {
      columns: `
        prescription_id uuid references prescriptions on delete cascade,
        due_date date,
        status text check (status in ('taken', 'skipped')),
        taken_at timestamptz,
        site text,
        reason text`,
      required: 'prescription_id, due_date, status',
    }),
    'create index on dose_logs (prescription_id);',
    logTable('symptom_logs', {
      columns: 'date date, symptom text, severity text, note text',
      required: 'date, symptom, severity',
    }),
    logTable('supply_logs', { columns: 'date date, note text', required: 'date' }),
    logTable('reminder_logs', {
      columns: `
        kind text check (kind in ('dose', 'water', 'weigh_in')),
        time text,
        weekday int check (weekday between 0 and 6),
        enabled boolean`,
      required: 'kind, time, enabled',
    }),
  ].join('\n'),
);
