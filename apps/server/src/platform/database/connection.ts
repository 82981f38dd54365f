import pg from 'pg';
import { DataSource, type DataSourceOptions, MigrationExecutor } from 'typeorm';
import type { Settings } from '../settings.ts';
import type { EmbeddedDatabase } from './embedded.ts';
import { migrations } from './migrations/index.ts';
import { SnakeCaseColumns } from './naming.ts';

const MIGRATION_LOCK = 7001;
export const CONNECT_WITHIN_MS = 10_000;
/** Finds out a connection whose other end has vanished, as in a fail-over. */
export const KEEP_ALIVE = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

const { builtins, getTypeParser, setTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;
// By default `pg` reads a date as local midnight, which shifts it by a day in some zones.
setTypeParser(builtins.DATE, text => text);
setTypeParser(builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
setTypeParser(builtins.INT8, Number);

export async function connectionOptions(settings: Settings): Promise<DataSourceOptions> {
  const common = {
    type: 'postgres',
    driver: pg,
    migrations,
    namingStrategy: new SnakeCaseColumns(),
    installExtensions: false,
    connectTimeoutMS: CONNECT_WITHIN_MS,
  } as const;
  if (settings.DATABASE_URL) return { ...common, url: settings.DATABASE_URL, extra: KEEP_ALIVE };
  // Loaded on demand: a clinic's server has no use for it.
  const { openEmbedded } = await import('./embedded.ts');
  const embedded = await openEmbedded(settings);
  return {
    ...common,
    username: 'postgres',
    database: 'postgres',
    poolSize: 1,
    extra: { stream: embedded.connect, idleTimeoutMillis: 0, embedded },
  };
}

class ClinicDataSource extends DataSource {
  override async destroy(): Promise<void> {
    await super.destroy();
    await (this.options.extra as { embedded?: EmbeddedDatabase }).embedded?.close();
  }
}

export async function openAndMigrate(options: DataSourceOptions): Promise<DataSource> {
  const dataSource = await new ClinicDataSource(options).initialize().catch((cause: unknown) => {
    // A host with several addresses refuses with a code alone.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`The database cannot be opened: ${message || code}`, { cause });
  });
  await dataSource.transaction(async manager => {
    // Instances that start together migrate once.
    await manager.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await new MigrationExecutor(dataSource, manager.queryRunner).executePendingMigrations();
  });
  return dataSource;
}
