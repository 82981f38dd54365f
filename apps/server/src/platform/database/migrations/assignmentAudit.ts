import { migration } from './migration.ts';

export const assignmentAudit = migration(
  'AssignmentAudit1799450000000',
  `
  alter table audit_log add column assignee_id uuid;

  -- The order of the administrator's list of members.
  create index on users (lower(display_name), id);`,
);
