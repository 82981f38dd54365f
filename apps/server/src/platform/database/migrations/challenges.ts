import { migration } from './migration.ts';

export const challenges = migration(
  'Challenges1799280000013',
  `
  create table challenges (
    id uuid primary key default gen_random_uuid(),
    title text not null,
    metric text not null check (metric in ('steps', 'active_minutes')),
    target int not null check (target > 0),
    start_date date not null,
    end_date date not null check (end_date >= start_date)
  );

  create table challenge_entries (
    member_id uuid not null references users on delete cascade,
    challenge_id uuid not null references challenges,
    display_name text not null,
    progress float8 not null,
    joined_at timestamptz not null,
    primary key (member_id, challenge_id)
  );
  create index on challenge_entries (challenge_id, progress desc, joined_at);

  create function challenge_progress(challenge challenges, member uuid) returns float8
  language sql stable as $$
    select coalesce(sum(total), 0) from (
      select case challenge.metric
        when 'steps' then greatest(sum(steps) filter (where source = 'manual'), max(steps))
        else sum(minutes) end as total
      from activity_logs
      where member_id = member and day between challenge.start_date and challenge.end_date
      group by day
    ) as days $$;

  -- Progress is counted as logs are written, however late, so that a leaderboard reads no logs.
  create function recount_challenges() returns trigger language plpgsql as $$
    begin
      update challenge_entries set progress = challenge_progress(challenges, member_id)
      from challenges
      where member_id = any(array(select distinct member_id from written))
        and challenges.id = challenge_id;
      return null;
    end $$;
  create trigger recount_after_insert after insert on activity_logs
    referencing new table as written execute function recount_challenges();
  create trigger recount_after_update after update on activity_logs
    referencing new table as written execute function recount_challenges();`,
);
