import { execSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { adminRoutes, chatRoutes, profileRoutes } from '@stepwell/domain';
import { afterAll, expect, inject, it } from 'vitest';
import { openSocketTransport } from '../../apps/mobile/src/features/chat/service/chatTransport.ts';
import { ChatClient } from '../../apps/mobile/src/features/chat/store/chatClient.ts';
import { createSocket } from '../../apps/mobile/src/services/socket.ts';
import { threadOf } from '../scenes/chat.ts';
import { A_PROFILE } from '../support/clinicDriver.ts';
import { createDatabase } from '../support/database.ts';
import { findFreePort, ServerProcess } from '../support/serverProcess.ts';
import { signInByMail, startSmtpServer } from '../support/smtpServer.ts';

// Each sender stays under the rate limit of 60 messages a minute.
const THREAD_COUNT = 100;
const MESSAGES_PER_SIDE = 50;
const RECOVERY = { timeout: 180_000, interval: 250 };

const database = await createDatabase(inject('template'));
const smtp = await startSmtpServer();
const env = { DATABASE_URL: database.url, SMTP_URL: smtp.url, REQUESTS_PER_MINUTE: '1000000' };
const startServer = async () =>
  new ServerProcess('bin/stepwell.js', await findFreePort(), { env }).start();
const servers = [await startServer(), await startServer()];
const sides = [];

afterAll(async () => {
  for (const { socket } of sides) socket.disconnect();
  for (const server of servers) await server.stop();
  await smtp.stop();
  await database.drop();
});

/** The app's own chat client, with the thread open. */
function openSide(person, server, threadId) {
  const socket = createSocket(server.url, person.token);
  const conversation = new ChatClient(
    { account: person, api: person.api, socket },
    openSocketTransport,
  ).getConversation(threadId);
  socket.on('connect', () => conversation.history.catchUp()).connect();
  return { person, socket, threadId, ...conversation };
}

/** A member on one instance, and a doctor of their own on the other. */
async function openThread(admin, index) {
  const [memberServer, doctorServer] = index % 2 ? servers : servers.toReversed();
  const { email } = await admin.api(adminRoutes.createStaff, {
    body: {
      role: 'doctor',
      email: `doctor-${index}@example.com`,
      displayName: 'Dr. Test',
      takesNewMembers: false,
    },
  });
  const doctor = await signInByMail(doctorServer, smtp.mailbox, email);
  const member = await signInByMail(memberServer, smtp.mailbox, `member-${index}@example.com`);
  await member.api(profileRoutes.put, { body: A_PROFILE });
  await admin.api(adminRoutes.reassign, { body: { memberIds: [member.id], toId: doctor.id } });
  const { id } = await threadOf(member, 'doctor');
  return [openSide(member, memberServer, id), openSide(doctor, doctorServer, id)];
}

const countPending = () =>
  sides.reduce((sum, { outbox }) => sum + outbox.state.getState().pending.length, 0);

async function loadWholeHistory({ history }) {
  while (history.state.getState().messages[0].seq > 1) await history.loadEarlierPage();
  return history.state.getState().messages;
}

execSync('node bin/stepwell.js create-admin admin@example.com', {
  env: { ...process.env, ...env },
});
const admin = await signInByMail(servers[0], smtp.mailbox, 'admin@example.com');
const threads = await Promise.all(
  Array.from({ length: THREAD_COUNT }, (_, index) => openThread(admin, index)),
);
sides.push(...threads.flat());

it('delivers 10,000 messages while sockets are cut and an instance is killed', async () => {
  for (let round = 0; round < MESSAGES_PER_SIDE; round++) {
    const sends = sides.map(({ person, outbox }) =>
      outbox.send({ text: `${person.role} ${round}`, card: null }),
    );
    await sleep(50);
    // Closing the engine drops the connection with acknowledgements still outstanding.
    for (const { socket } of sides.filter((_, index) => (index * 7 + round) % 25 === 0))
      socket.io.engine.close();
    if (round === 20) await servers[0].stop('SIGKILL');
    if (round === 23) await servers[0].start();
    await Promise.all(sends);
  }
  await expect.poll(countPending, RECOVERY).toBe(0);
  await expect
    .poll(() => new Set(sides.map(({ history }) => history.getLastSeq())), RECOVERY)
    .toEqual(new Set([2 * MESSAGES_PER_SIDE]));
});

it('shows both sides of each thread the same order', async () => {
  for (const thread of threads) {
    const [memberIds, doctorIds] = await Promise.all(
      thread.map(async side => (await loadWholeHistory(side)).map(({ id }) => id)),
    );
    expect(memberIds).toEqual(doctorIds);
  }
});

it('shows each sender’s messages exactly once, in the order sent', async () => {
  for (const side of sides) {
    const { role } = side.person;
    const ownTexts = (await loadWholeHistory(side))
      .filter(({ senderRole }) => senderRole === role)
      .map(({ text }) => text);
    expect(ownTexts).toEqual(
      Array.from({ length: MESSAGES_PER_SIDE }, (_, round) => `${role} ${round}`),
    );
  }
});

it('counts each message as unread once', async () => {
  for (const { person, threadId } of sides) {
    const { items } = await person.api(chatRoutes.threads, { query: {} });
    expect(items.find(({ id }) => id === threadId).unread).toBe(MESSAGES_PER_SIDE);
  }
});
