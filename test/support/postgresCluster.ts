import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { findFreePort } from './serverProcess.ts';

async function runAsDatabaseUser(...command) {
  // PostgreSQL refuses to run as root.
  const [program, ...args] =
    process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--', ...command] : command;
  return (await promisify(execFile)(program, args, { cwd: '/' })).stdout.trim();
}

/** A throwaway PostgreSQL cluster that a test may crash. `initdb` and `pg_ctl` must be on PATH. */
export async function startPostgresCluster() {
  const port = await findFreePort();
  const directory = await runAsDatabaseUser('mktemp', '-d', '/tmp/stepwell-cluster-XXXXXX');
  const runPgCtl = (...args) =>
    runAsDatabaseUser(
      'pg_ctl',
      '-D',
      `${directory}/data`,
      '-l',
      `${directory}/log`,
      '-o',
      `-h 127.0.0.1 -p ${port} -k ${directory}`,
      ...args,
    );

  await runAsDatabaseUser(
    'initdb',
    '-A',
    'trust',
    '-U',
    'postgres',
    '-E',
    'UTF8',
    '--no-locale',
    '-D',
    `${directory}/data`,
  );
  await runPgCtl('start');
  return {
    getUrl: database => `postgres://postgres@127.0.0.1:${port}/${database}`,
    start: () => runPgCtl('start'),
    /** Stops without a checkpoint, so the next start has to replay the write-ahead log. */
    crash: () => runPgCtl('stop', '-m', 'immediate'),
    async remove() {
      await this.crash();
      await rm(directory, { recursive: true });
    },
  };
}
