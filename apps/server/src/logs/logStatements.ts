import { Injectable } from '@nestjs/common';
import { kindOf, LOG_TYPES, type LogType } from '@stepwell/domain';
import { DataSource } from 'typeorm';
import { LOG_TABLES } from './logTables.ts';

interface Shape {
  table: string;
  /** The type's own columns, quoted. */
  columns: { name: string; field: string; sqlType: string }[];
  dated: boolean;
  /** Selects a row as it travels. */
  record: string;
}

interface Statements {
  /**
   * Member, changes as JSON, their count, now, the latest date among them, when to assess, and
   * each change's `day` and `fingerprint` as JSON.
   */
  upsert: string;
  /** Member, ids. */
  byIds: string;
  /** Member, the revision to start after, the last revision. */
  byRevision: string;
  /** Member, first date, last date, limit, offset. */
  byDate: string;
  /** Member. */
  latest: string;
}

function shapeOf(dataSource: DataSource, type: LogType): Shape {
  const kind = kindOf(type);
  const metadata = dataSource.getMetadata(LOG_TABLES[type].entity);
  const columns = Object.keys(kind.fields.shape).map(field => {
    const column = metadata.findColumnWithPropertyName(field);
    if (!column) throw new Error(`${metadata.name} has no column for ${field}.`);
    return {
      field,
      name: `"${column.databaseName}"`,
      sqlType: `${String(column.type)}${column.isArray ? '[]' : ''}`,
    };
  });
  const own = columns.map(({ name, field }) => `${name} as "${field}"`).join(', ');
  return {
    table: metadata.tableName,
    columns,
    dated: 'when' in kind,
    record: `'${type}' as type, id, edited_at, deleted, ${own}`,
  };
}

// One statement, so the counter's row lock is held until the rows commit: revisions then become
// visible in order, and no pull can step over one.
function upsert({ table, columns, record }: Shape): string {
  const names = columns.map(({ name }) => name);
  const replaced = ['revision', 'deleted', 'fingerprint', 'day', ...names];
  return `
    with counter as (
      update member_records
      set revision = revision + $3, last_synced_at = $4,
        last_log_date = greatest(last_log_date, $5), assess_at = least(assess_at, $6)
      where member_id = $1
      returning revision - $3 as base
    )
    insert into ${table} as stored (member_id, id, revision, edited_at, deleted, fingerprint, day, clamped, ${names.join(', ')})
    select $1, id, base + row_number() over (), least("editedAt", $4), deleted, fingerprint, day,
      case when "editedAt" > $4 then array[fingerprint] else '{}' end,
      ${columns.map(({ field }) => `"${field}"`).join(', ')}
    from counter, rows from (
      json_to_recordset($2) as (
        id text, "editedAt" timestamptz, deleted boolean,
        ${columns.map(({ field, sqlType }) => `"${field}" ${sqlType}`).join(', ')}),
      json_to_recordset($7) as (day date, fingerprint text)
    ) as change
    on conflict (member_id, id) do update
    set ${replaced.map(name => `${name} = excluded.${name}`).join(', ')},
      clamped = stored.clamped || excluded.clamped,
      -- A stamp in the future becomes now, yet stays later than the version that it replaces.
      edited_at = case when excluded.clamped = '{}' then excluded.edited_at
        else greatest(excluded.edited_at, stored.edited_at + interval '1 millisecond') end
    -- A clamped change would get a new time at each resend, so it is known by its fingerprint.
    where excluded.fingerprint <> all(stored.clamped || stored.fingerprint) and (
      excluded.clamped <> '{}' or
      (excluded.edited_at, excluded.deleted, excluded.fingerprint) > (stored.edited_at, stored.deleted, stored.fingerprint))
    returning ${record}`;
}

function statementsFor(shape: Shape): Statements {
  const { table, record, dated } = shape;
  const select = `select ${record} from ${table} where member_id = $1`;
  const inRange = dated ? 'day between $2 and $3' : '$2::date <= $3::date';
  return {
    upsert: upsert(shape),
    byIds: `${select} and id = any($2)`,
    byRevision: `${select} and revision > $2 and revision <= $3 order by revision`,
    byDate: `${select} and not deleted and ${inRange} order by day, id limit $4 offset $5`,
    latest: `${select} and day is not null order by day desc, id desc limit 1`,
  };
}

/** The SQL that serves every type of log, built once from the entities. */
@Injectable()
export class LogStatements {
  readonly of: Record<LogType, Statements>;
  /** Member, the revision to start after, limit: the type and revision of each change, in order. */
  readonly changesAfter: string;
  /** Member, their today. */
  readonly recountLastLogDate: string;

  constructor(dataSource: DataSource) {
    const shapes = LOG_TYPES.map(type => ({ type, ...shapeOf(dataSource, type) }));
    this.of = Object.fromEntries(
      shapes.map(shape => [shape.type, statementsFor(shape)]),
    ) as typeof this.of;

    const changes = shapes.map(
      ({ type, table }) =>
        `(select '${type}' as type, revision from ${table} where member_id = $1 and revision > $2 order by revision limit $3)`,
    );
    this.changesAfter = `${changes.join(' union all ')} order by revision limit $3`;

    const lastDates = shapes.map(
      ({ table }) => `(select max(day) from ${table} where member_id = $1 and day <= $2)`,
    );
    this.recountLastLogDate = `update member_records set last_log_date = greatest(${lastDates.join(', ')}) where member_id = $1`;
  }
}
