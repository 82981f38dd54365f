import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { findFreePort } from './serverProcess.ts';

export interface PostgresCluster {
  getUrl: (database: string) => string;
  start: () => Promise<unknown>;
  /** Stops without a checkpoint, so the next start has to replay the write-ahead log. */
  crash: () => Promise<unknown>;
  remove: () => Promise<void>;
}

async function runAsDatabaseUser(program: string, ...args: string[]): Promise<string> {
  const run = promisify(execFile);
  // PostgreSQL refuses to run as root.
  const { stdout } = await (process.getuid?.() === 0
    ? run('runuser', ['-u', 'postgres', '--', program, ...args], { cwd: '/' })
    : run(program, args));
  return stdout.trim();
}

/** A throwaway PostgreSQL cluster with default settings. `pg_config` must be on PATH. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const port = await findFreePort();
  const binDirectory = await runAsDatabaseUser('pg_config', '--bindir');
  const directory = await runAsDatabaseUser('mktemp', '-d', '/tmp/stepwell-cluster-XXXXXX');
  const runPgCtl = (...args: string[]): Promise<string> =>
    runAsDatabaseUser(`${binDirectory}/pg_ctl`, '-D', `${directory}/data`, ...args);
  const start = (): Promise<string> =>
    runPgCtl('start', '-l', `${directory}/log`, '-o', `-h 127.0.0.1 -p ${port} -k ${directory}`);
  const crash = (): Promise<string> => runPgCtl('stop', '-m', 'immediate');

  await runPgCtl('init', '-o', '-A trust -U postgres -E UTF8 --no-locale');
  await start();
  return {
    start,
    crash,
    getUrl: database => `postgres://postgres@127.0.0.1:${port}/${database}`,
    remove: () => crash().then(() => rm(directory, { recursive: true })),
  };
}
