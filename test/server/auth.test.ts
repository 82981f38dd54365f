import { randomUUID } from 'node:crypto';
import {
  authRoutes,
  clinicRoutes,
  createApi,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  profileRoutes,
} from '@stepwell/domain';
import { describe, expect, it } from 'vitest';
import { connectSocket, startClinic } from '../support/clinic.ts';

const clinic = await startClinic({ LOG_LEVEL: 'silent' });

const anAddress = () => `${randomUUID()}@example.com`;
const verify = (email, code) => clinic.api(authRoutes.verifyCode, { body: { email, code } });
const otherThan = code => (code === '000000' ? '111111' : '000000');
const use = token => createApi(clinic.transport, token)(clinicRoutes.get);

async function request(email) {
  await clinic.api(authRoutes.requestCode, { body: { email } });
  return clinic.mailbox.codeFor(email.trim().toLowerCase());
}

const signIn = async email => verify(email, await request(email));

describe('a sign-in code', () => {
  it('makes a new address a member, and finds the account again in any letter case', async () => {
    const first = await signIn('noor.vale@example.com');
    expect(first.role).toBe('member');
    expect(await signIn(' Noor.Vale@Example.com ')).toMatchObject({ userId: first.userId });
    expect(await signIn(clinic.doctor.email)).toMatchObject({
      role: 'doctor',
      userId: clinic.doctor.id,
    });
  });

  it('works once, even when it is sent several times at once', async () => {
    const email = anAddress();
    const code = await request(email);
    const tries = await Promise.allSettled([1, 2, 3, 4].map(() => verify(email, code)));
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('lasts ten minutes', async () => {
    const [early, late] = [anAddress(), anAddress()];
    const codes = [await request(early), await request(late)];
    clinic.clock.advance(9 * MINUTE_MS);
    await expect(verify(early, codes[0])).resolves.toHaveProperty('token');
    clinic.clock.advance(MINUTE_MS);
    await expect(verify(late, codes[1])).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('is spent by five wrong tries, and an address by twenty in a day', async () => {
    const email = anAddress();
    for (let round = 1; round <= 4; round++) {
      const code = await request(email);
      for (let attempt = 0; attempt < 5; attempt++)
        await expect(verify(email, otherThan(code))).rejects.toMatchObject({ code: 'wrong_code' });
      await expect(verify(email, code)).rejects.toMatchObject({
        code: round < 4 ? 'code_expired' : 'too_many_tries',
      });
    }
    await expect(signIn(email)).rejects.toMatchObject({ status: 429 });
    clinic.clock.advance(DAY_MS);
    await expect(signIn(email)).resolves.toHaveProperty('token');
  });

  it('is sent five times an hour at most', async () => {
    const email = anAddress();
    await Promise.allSettled(Array.from({ length: 8 }, () => request(email)));
    expect(clinic.mailbox.to(email)).toHaveLength(5);
    clinic.clock.advance(HOUR_MS);
    await request(email);
    expect(clinic.mailbox.to(email)).toHaveLength(6);
  });

  it('says when mail is down, and the code already sent still works', async () => {
    const email = anAddress();
    const code = await request(email);
    clinic.mailbox.down = true;
    await expect(request(email)).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
    clinic.mailbox.down = false;
    await expect(verify(email, code)).resolves.toHaveProperty('token');
  });
});

describe('a token', () => {
  it('is stored only as a hash', async () => {
    const { token } = await signIn(anAddress());
    expect(JSON.stringify(await clinic.db.sql`select * from sessions`)).not.toContain(token);
  });

  it.each([
    ['member', 90 * DAY_MS],
    ['coach', 12 * HOUR_MS],
  ])('of a %s lasts from its last use', async (role, lifeMs) => {
    const { token } = await signIn((await clinic.addUser({ role })).email);
    for (let round = 0; round < 2; round++) {
      clinic.clock.advance(lifeMs - HOUR_MS);
      await expect(use(token)).resolves.toHaveProperty('name');
    }
    const socket = await connectSocket(clinic.url, token);
    clinic.clock.advance(lifeMs);
    await expect(use(token)).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    await clinic.settle();
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('is revoked by signing out, which closes its socket and no other', async () => {
    const email = anAddress();
    const [here, there] = [await signIn(email), await signIn(email)];
    const sockets = [
      await connectSocket(clinic.url, here.token),
      await connectSocket(clinic.url, there.token),
    ];
    await createApi(clinic.transport, here.token)(authRoutes.signOut);

    await expect.poll(() => sockets.map(({ connected }) => connected)).toEqual([false, true]);
    await expect(use(here.token)).rejects.toMatchObject({ status: 401 });
    await expect(connectSocket(clinic.url, here.token)).rejects.toThrow('unauthorized');
  });
});

it('resolves each of several simultaneous requests to its own token', async () => {
  const members = [await clinic.addMember(), await clinic.addMember()];
  const [first, second] = await Promise.all(members.map(member => member.token()));
  const getOwnerId = token =>
    createApi(
      clinic.transport,
      token,
    )(profileRoutes.get).then(
      ({ userId }) => userId,
      ({ status }) => status,
    );

  expect(await Promise.all([second, 'unknown', first, second].map(getOwnerId))).toEqual([
    members[1].id,
    401,
    members[0].id,
    members[1].id,
  ]);
});
