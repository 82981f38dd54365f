import { migration } from './migration.ts';

export const platform = migration(
  'Platform1799280000001',
  `
  create table users (
    id uuid primary key default gen_random_uuid(),
    role text not null check (role in ('member', 'doctor', 'coach', 'support', 'admin')),
    email text not null unique,
    display_name text not null,
    qualifications text,
    takes_new_members boolean not null default true,
    deactivated_at timestamptz,
    created_at timestamptz not null
  );
  create index on users (role) where role <> 'member';

  -- A session outlives a deleted account, so that its phones can be told to wipe themselves.
  create table sessions (
    token_hash text collate "C" primary key,
    user_id uuid references users on delete set null,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    id bigint generated always as identity primary key,
    email text not null,
    code_hash text,
    wrong_tries int not null default 0,
    created_at timestamptz not null
  );
  create index on sign_in_codes (email, created_at);

  create table profiles (
    member_id uuid primary key references users on delete cascade,
    dob date not null,
    sex text not null,
    height_cm float8 not null check (height_cm between 120 and 230),
    start_weight_kg float8 not null check (start_weight_kg between 30 and 300),
    goal_weight_kg float8 not null check (goal_weight_kg between 30 and 300),
    goal_date date,
    activity_level text not null check (activity_level in ('low', 'moderate', 'high')),
    food_prefs text[] not null,
    on_glp1 boolean not null,
    time_zone text not null,
    units text not null check (units in ('metric', 'imperial')),
    joined_on date not null,
    goals jsonb not null,
    zones jsonb not null,
    doctor_id uuid references users,
    coach_id uuid references users
  );
  create index on profiles (doctor_id);
  create index on profiles (coach_id);

  -- Apart from the profile, because every sync writes to it.
  create table member_records (
    member_id uuid primary key references users on delete cascade,
    revision bigint not null default 0,
    last_log_date date,
    last_synced_at timestamptz,
    assess_at timestamptz
  ) with (fillfactor = 70);
  create index on member_records (assess_at);

  create table covers (
    doctor_id uuid primary key references users,
    cover_id uuid not null references users,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    check (doctor_id <> cover_id and starts_at < ends_at)
  );

  -- No foreign keys: deleting an account must not edit this log.
  create table audit_log (
    id bigint generated always as identity primary key,
    at timestamptz not null,
    actor_id uuid not null,
    subject_id uuid,
    action text not null,
    allowed boolean not null
  );
  create index on audit_log (subject_id, id);
  create function refuse_change() returns trigger language plpgsql as $$
    begin raise exception '% is append-only', tg_table_name; end $$;
  create trigger append_only before update or delete or truncate on audit_log
    execute function refuse_change();

  create table notices (
    id bigint generated always as identity primary key,
    kind text not null,
    key text not null,
    recipient_id uuid not null references users on delete cascade,
    send_at timestamptz not null,
    attempts int not null default 0,
    unique (recipient_id, kind, key)
  );
  create index on notices (send_at);

  -- Socket.IO passes events between instances through this table when they outgrow a NOTIFY.
  create table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );

  create table clinic (
    id boolean primary key default true check (id),
    name text not null,
    time_zone text not null,
    open_days int[] not null default '{1,2,3,4,5}',
    opens_at text not null default '09:00',
    closes_at text not null default '17:00',
    reply_hours int not null default 8,
    phone text,
    support_phone text,
    emergency_phone text
  );`,
);
