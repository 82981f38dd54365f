import { createServer, readSettings } from '@stepwell/server';
import { io } from 'socket.io-client';
import { afterAll, inject, onTestFinished } from 'vitest';
import { ClinicDriver } from './clinicDriver.ts';
import { SettableClock } from './clock.ts';
import { createDatabase } from './database.ts';
import { Mailbox } from './mailbox.ts';

/** For tests that need real concurrency or several instances: `it.runIf(onPostgres)`. */
export const onPostgres = inject('database') === 'postgres';

/**
 * A real server on a database of its own, with a doctor and a coach who take new members.
 * Call it once, at the top of a test file. Its clock starts on Thursday 2027-01-07 at 08:00 UTC.
 */
export async function startClinic(environment = {}) {
  const database = onPostgres ? await createDatabase(inject('template')) : undefined;
  const storage = database
    ? { DATABASE_URL: database.url }
    : { DATA_DIR: 'memory://', DATA_SNAPSHOT: inject('template') };
  const settings = readSettings({
    LOG_LEVEL: 'error',
    REQUESTS_PER_MINUTE: '1000000',
    ...storage,
    ...environment,
  });
  const ports = { clock: new SettableClock(), mailer: new Mailbox() };
  ports.clock.set('2027-01-07T08:00:00Z');

  const running = new Set();
  async function startInstance(port = 0) {
    const server = await createServer(settings, ports);
    await server.listen(port, '127.0.0.1');
    const stop = async () => {
      running.delete(stop);
      await server.close();
    };
    running.add(stop);
    return { server, url: await server.getUrl(), stop };
  }

  afterAll(async () => {
    for (const stop of running) await stop();
    await database?.drop();
  });

  const { server, url } = await startInstance();
  const driver = new ClinicDriver(server, ports);
  return Object.assign(driver, {
    url,
    startInstance,
    doctor: await driver.addUser({
      role: 'doctor',
      displayName: 'Dr. Ida Fenn',
      takesNewMembers: true,
    }),
    coach: await driver.addUser({ role: 'coach', displayName: 'Cal Brook', takesNewMembers: true }),
  });
}

/** A connected socket, closed when the test ends. `heard` collects `[event, payload]`. */
export function connectSocket(url, token) {
  const socket = Object.assign(
    io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true }),
    { heard: [] },
  );
  socket.onAny((...event) => socket.heard.push(event));
  onTestFinished(() => void socket.disconnect());
  return new Promise((resolve, reject) =>
    socket.on('connect', () => resolve(socket)).on('connect_error', reject),
  );
}
