import { migration } from './migration.ts';

export const drafts = migration(
  'Drafts1799280000006',
  `
  create table drafts (
    member_id uuid not null references users on delete cascade,
    author_id uuid not null references users on delete cascade,
    key text not null,
    -- JSON as text, because jsonb refuses some characters that can be pasted into a form.
    content text not null,
    primary key (member_id, author_id, key)
  );
  create index on drafts (author_id);`,
);
