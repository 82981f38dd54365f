import { migration } from './migration.ts';

export const chat = migration(
  'Chat1799280000009',
  `
  -- A thread names no doctor or coach, so it follows the member's profile when they are reassigned.
  create table threads (
    id uuid primary key default gen_random_uuid(),
    member_id uuid not null references users on delete cascade,
    kind text not null check (kind in ('doctor', 'coach', 'support')),
    last_seq int not null default 0,
    last_message_at timestamptz,
    member_read_seq int not null default 0,
    member_unread int not null default 0,
    staff_read_seq int not null default 0,
    staff_unread int not null default 0,
    waiting_since timestamptz,
    in_queue boolean not null default false,
    agent_id uuid references users,
    unique (member_id, kind),
    check (in_queue or agent_id is null)
  );
  create index on threads (waiting_since) where waiting_since is not null;
  create index on threads (agent_id) where agent_id is not null;
  create index on threads (in_queue, last_message_at) where kind = 'support';

  create function open_threads() returns trigger language plpgsql as $$
    begin
      insert into threads (member_id, kind)
      select new.member_id, unnest(array['doctor', 'coach', 'support']) on conflict do nothing;
      return null;
    end $$;
  create trigger open_threads after insert on profiles for each row execute function open_threads();

  create table messages (
    thread_id uuid not null references threads on delete cascade,
    seq int not null,
    id uuid not null,
    member_id uuid not null references users on delete cascade,
    client_id text collate "C",
    sender_id uuid not null,
    sender_name text not null,
    sender_role text not null,
    kind text not null check (kind in ('text', 'comment', 'event')),
    text text not null,
    card jsonb,
    created_at timestamptz not null,
    primary key (thread_id, seq),
    unique (thread_id, sender_id, client_id)
  );
  create index on messages (member_id);

  create table saved_replies (
    owner_id uuid not null references users on delete cascade,
    id uuid not null,
    text text not null,
    primary key (owner_id, id)
  );`,
);
