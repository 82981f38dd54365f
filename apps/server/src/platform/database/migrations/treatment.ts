import { logTable, migration } from './migration.ts';

export const treatment = migration(
  'Treatment1799280000004',
  [
    logTable('dose_logs', {
      columns: `
        prescription_id uuid references prescriptions on delete cascade,
        dose_mg float8,
        due_date date,
        due_at timestamptz,
        status text check (status in ('taken', 'skipped')),
        taken_at timestamptz,
        site text,
        reason text`,
      required: 'prescription_id, dose_mg, due_date, status',
    }),
    'create index on dose_logs (prescription_id);',
    logTable('symptom_logs', {
      columns: `
        date date,
        symptom text,
        severity text check (severity in ('mild', 'moderate', 'severe')),
        appetite text check (appetite in ('none', 'low', 'usual', 'high')),
        note text`,
      required: 'date, symptom',
    }),
    logTable('supply_logs', {
      columns: 'date date, note text, solved boolean',
      required: 'date, solved',
    }),
    `create table urgent_reports (
      member_id uuid not null references users on delete cascade,
      id text not null,
      date date not null,
      symptom text not null,
      severity text,
      primary key (member_id, id, symptom)
    );
    create table report_receipts (
      member_id uuid not null references users on delete cascade,
      report_id text not null,
      seen_at timestamptz not null,
      primary key (member_id, report_id)
    );`,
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
