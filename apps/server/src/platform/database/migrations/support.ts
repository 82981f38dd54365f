import { migration } from './migration.ts';

export const support = migration(
  'Support1799280000010',
  `
  create table support_notes (
    id uuid primary key default gen_random_uuid(),
    member_id uuid not null references users on delete cascade,
    author_name text not null,
    text text not null,
    for_doctor boolean not null,
    created_at timestamptz not null
  );
  create index on support_notes (member_id, created_at);

  create table call_backs (
    id uuid primary key default gen_random_uuid(),
    member_id uuid not null references users on delete cascade,
    phone text not null,
    topic text not null,
    note text,
    window_start timestamptz not null,
    window_end timestamptz not null,
    status text not null default 'requested'
      check (status in ('requested', 'claimed', 'reached', 'unreached', 'cancelled')),
    agent_id uuid references users,
    held_until timestamptz,
    attempts int not null default 0,
    last_called_at timestamptz,
    created_at timestamptz not null
  );
  create index on call_backs (member_id, created_at);
  create unique index on call_backs (member_id) where status in ('requested', 'claimed');`,
);
