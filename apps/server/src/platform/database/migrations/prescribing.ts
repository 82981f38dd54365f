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
    execute function refuse_change();

  create table prescriber_notes (
    prescription_id uuid primary key references prescriptions on delete cascade,
    member_id uuid not null references users on delete cascade,
    planned_steps jsonb not null,
    review_on date,
    warnings jsonb not null,
    override_reason text
  );
  create index on prescriber_notes (member_id);
  create trigger versions_never_change before update on prescriber_notes
    execute function refuse_change();

  create table medical_histories (
    member_id uuid not null references users on delete cascade,
    version int not null,
    applies text[] not null,
    conditions text not null,
    medicines text not null,
    allergies text not null,
    phone text not null,
    outside_glp1 jsonb,
    created_at timestamptz not null,
    primary key (member_id, version)
  );`,
);
