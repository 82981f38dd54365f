import type { MigrationInterface, QueryRunner } from 'typeorm';

/** TypeORM orders migrations by the timestamp that ends `name`. */
export function migration(name: string, sql: string): new () => MigrationInterface {
  return class {
    readonly name = name;

    async up(runner: QueryRunner): Promise<void> {
      await runner.query(sql);
    }

    down(): Promise<void> {
      return Promise.reject(new Error('Migrations only go forward. To go back, restore a backup.'));
    }
  };
}

/**
 * A table for one type of log. A tombstone's own columns are all null, so none of them can be
 * `not null`: `required` lists those that a live record must have.
 */
export function logTable(
  table: string,
  { columns, required }: { columns: string; required: string },
): string {
  return `
    create table ${table} (
      member_id uuid not null references member_records on delete cascade,
      id text collate "C" not null,
      revision bigint not null,
      edited_at timestamptz not null,
      deleted boolean not null,
      fingerprint text collate "C" not null,
      clamped text[] not null,
      day date,
      ${columns},
      primary key (member_id, id),
      check (deleted or num_nulls(${required}) = 0)
    );
    create index on ${table} (member_id, revision);
    create index on ${table} (member_id, day);`;
}
