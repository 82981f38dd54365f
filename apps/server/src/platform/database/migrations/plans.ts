import { migration } from './migration.ts';

const AUTHORED = `
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references users on delete cascade,
  author_id uuid not null references users,
  author_name text not null,
  created_at timestamptz not null,
  date date not null`;

const DECISION = `${AUTHORED},
  kind text not null check (kind in ('care', 'diet')),
  version int not null check (version > 0),
  reason text,
  review_on date,
  weight_kg float8 not null,
  dose text,
  milestone_ids text[] not null`;

export const plans = migration(
  'Plans1799280000007',
  `
  create table plan_versions (${DECISION}, content jsonb not null, unique (member_id, kind, version));
  create trigger versions_never_change before update on plan_versions
    execute function refuse_change();

  create table plan_checks (${DECISION});
  create index on plan_checks (member_id, created_at);

  create table progress_reviews (
    ${AUTHORED},
    text text not null,
    recommendations text[] not null,
    figures jsonb not null
  );
  create index on progress_reviews (member_id, created_at);
  create trigger reviews_never_change before update on progress_reviews
    execute function refuse_change();

  create table plan_templates (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    name text not null,
    content jsonb not null
  );
  create index on plan_templates (owner_id);`,
);
