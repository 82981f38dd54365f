import { migration } from './migration.ts';

export const caseload = migration(
  'Caseload1799280000005',
  `
  create table flags (
    id uuid primary key default gen_random_uuid(),
    member_id uuid not null references member_records on delete cascade,
    reader text not null check (reader in ('doctor', 'coach')),
    kind text not null,
    evidence text not null,
    urgency text not null check (urgency in ('urgent', 'today', 'follow_up')),
    text text not null,
    raised_at timestamptz not null,
    alerted_ids uuid[] not null default '{}',
    opened_at timestamptz,
    snoozed_until timestamptz check (snoozed_until is null or urgency <> 'urgent'),
    resolved_at timestamptz
  );
  create unique index on flags (member_id, reader, kind, md5(evidence), (urgency = 'urgent'));
  create index on flags (reader) where urgency = 'urgent' and resolved_at is null;

  -- Apart from the flags, because a snoozed flag goes when its cause does, and its note stays.
  create table flag_notes (
    id uuid primary key default gen_random_uuid(),
    member_id uuid not null references member_records on delete cascade,
    reader text not null check (reader in ('doctor', 'coach')),
    flag_text text not null,
    note text not null,
    snoozed_until timestamptz,
    author_id uuid not null references users,
    author_name text not null,
    created_at timestamptz not null
  );
  create index on flag_notes (member_id, created_at);

  -- A member's place on their doctor's and their coach's list, so that a page is one index scan.
  create table caseload_entries (
    member_id uuid not null references users on delete cascade,
    reader text not null check (reader in ('doctor', 'coach')),
    staff_id uuid references users,
    sort_key text collate "C" not null,
    search_name text not null default '',
    flags jsonb not null default '[]',
    primary key (member_id, reader)
  );
  create index on caseload_entries (staff_id, sort_key);

  -- The list grants access, so it follows the care team in the statement that changes it.
  create function follow_care_team() returns trigger language plpgsql as $$
    begin
      insert into caseload_entries as entry (member_id, reader, staff_id, sort_key)
      values (new.member_id, 'doctor', new.doctor_id, '3 ' || new.member_id),
        (new.member_id, 'coach', new.coach_id, '3 ' || new.member_id)
      on conflict (member_id, reader) do update set staff_id = excluded.staff_id
      where entry.staff_id is distinct from excluded.staff_id;
      return null;
    end $$;
  create trigger follow_care_team after insert or update of doctor_id, coach_id on profiles
    for each row execute function follow_care_team();`,
);
