import { resolve } from 'node:path';
import { UserEntity } from '../platform/access/user.entity.ts';
import { connectionOptions, openAndMigrate } from '../platform/database/connection.ts';
import { Database } from '../platform/database/database.ts';
import { readSettings } from '../platform/settings.ts';

/** Runs a command on the migrated database, without a server, and prints what it answers. */
export async function withDatabase(work: (db: Database) => Promise<string>): Promise<void> {
  const settings = readSettings(process.env);
  // Otherwise a forgotten setting would look like success.
  if (!settings.DATABASE_URL)
    process.stderr.write(
      `DATABASE_URL is not set, so this is the trial database in ${resolve(settings.DATA_DIR)}.\n`,
    );
  const options = { ...(await connectionOptions(settings)), entities: [UserEntity] };
  const dataSource = await openAndMigrate(options);
  try {
    process.stdout.write(`${await work(new Database(dataSource.manager))}\n`);
  } finally {
    await dataSource.destroy();
  }
}
