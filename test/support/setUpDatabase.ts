// Migrates once. Each test file then starts from a copy.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import {
  connectionOptions,
  openAndMigrate,
} from '../../apps/server/src/platform/database/connection.ts';
import { readSettings } from '../../apps/server/src/platform/settings.ts';
import { createDatabase } from './database.ts';

async function migrate(settings) {
  const dataSource = await openAndMigrate(await connectionOptions(readSettings(settings)));
  await dataSource.destroy();
}

export default async function setUp(project) {
  if (project.getProvidedContext().database === 'postgres') {
    const template = await createDatabase();
    await migrate({ DATABASE_URL: template.url });
    project.provide('template', template.name);
    return template.drop;
  }

  const folder = await mkdtemp(join(tmpdir(), 'stepwell-'));
  await migrate({ DATA_DIR: folder });
  const migrated = await PGlite.create(join(folder, 'database'));
  await writeFile(join(folder, 'template.tar'), (await migrated.dumpDataDir('none')).stream());
  await migrated.close();
  project.provide('template', join(folder, 'template.tar'));
  return () => rm(folder, { recursive: true });
}
