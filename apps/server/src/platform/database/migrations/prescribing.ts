import { migration } from './migration.ts';

export const prescribing = migration(
  'Prescribing1799280000003',
  `
  create table prescriptions (
    id uuid primary key default gen_random_uuid(),
    member_id uuid not null references users on delete cascade,
    version int not null,
    doctor_id uuid not null references users,
    doctor_name text not null,
    medicine text not null,
    dose_mg float8 not null check (dose_mg > 0),
    frequency_days int not null check (frequency_days > 0),
    start_date date not null,
    status text not null check (status in ('active', 'paused', 'ended')),
    reason text,
    note text,
    effective_on date not null,
    effective_at timestamptz not null,
    first_dose_on date not null,
    created_at timestamptz not null,
    unique (member_id, version)
  );
  create trigger versions_never_change before update on prescriptions
    execute function refuse_change();`,
);
