import { migration } from './migration.ts';

export const consultations = migration(
  'Consultations1799280000008',
  `
  create extension if not exists btree_gist;

  create table consultations (
    id uuid primary key default gen_random_uuid(),
    member_id uuid references users on delete cascade,
    doctor_id uuid not null references users,
    origin text not null check (origin in ('hours', 'single', 'personal')),
    slot_start timestamptz not null,
    slot_end timestamptz not null,
    book_by timestamptz not null,
    mode text not null check (mode in ('video', 'phone')),
    modes text[] not null,
    status text not null check (status in ('offered', 'requested', 'confirmed', 'done', 'cancelled')),
    link text,
    topic text,
    reason text,
    replaces_id uuid references consultations on delete cascade,
    calendar_id uuid not null default gen_random_uuid(),
    calendar_sequence int not null default 0,
    cancel_cause text,
    cancel_reason text,
    outcome text,
    summary text,
    notes text,
    signed_by text,
    signed_at timestamptz,
    check (slot_start < slot_end),
    check (member_id is not null or status in ('offered', 'cancelled')),
    check ((link is not null) = (status = 'confirmed')),
    check ((cancel_cause is not null) = (status = 'cancelled')),
    check ((signed_at is not null) = (status = 'done')),
    constraint one_visit_at_a_time
      exclude using gist (doctor_id with =, tstzrange(slot_start, slot_end) with &&)
      where (status <> 'cancelled')
  );
  create index on consultations (member_id, slot_start) where member_id is not null;
  create index on consultations (doctor_id, status, slot_start);
  create index on consultations (slot_start) where status = 'requested';
  create index on consultations (slot_end) where status = 'offered' or member_id is null;
  create index on consultations (replaces_id) where replaces_id is not null;
  create trigger closed_visits_never_change before update on consultations
    for each row when (old.status in ('done', 'cancelled')) execute function refuse_change();

  create table note_additions (
    id uuid primary key default gen_random_uuid(),
    consultation_id uuid not null references consultations on delete cascade,
    member_id uuid not null references users on delete cascade,
    text text not null,
    signed_by text not null,
    signed_at timestamptz not null
  );
  create index on note_additions (consultation_id);
  create index on note_additions (member_id);
  create trigger additions_never_change before update on note_additions
    execute function refuse_change();

  create table weekly_hours (
    doctor_id uuid primary key references users,
    time_zone text not null,
    introduction text not null,
    slot_minutes int not null,
    modes text[] not null,
    notice_hours int not null,
    periods jsonb not null,
    days_off jsonb not null,
    filled_at timestamptz not null
  );

  create table last_links (
    doctor_id uuid not null references users,
    mode text not null,
    link text not null,
    primary key (doctor_id, mode)
  );`,
);
