import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic({ REQUESTS_PER_MINUTE: '20' });

const post = (body, type = 'application/json') =>
  fetch(`${clinic.url}/auth/request`, { method: 'POST', body, headers: { 'content-type': type } });

it.each([
  ['broken JSON', () => post('{"email":'), 400, 'invalid'],
  [
    'a deeply nested body',
    () => post(`{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`),
    400,
    'invalid',
  ],
  ['another content type', () => post('<a/>', 'text/xml'), 415, 'unsupported_type'],
  ['an unknown address', () => fetch(`${clinic.url}/nothing`), 404, 'not_found'],
])('answers %s with a problem document', async (_, send, status, code) => {
  const response = await send();
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toMatchObject({ status, code, detail: expect.any(String) });
});

it('refuses a body over 1 MB', async () => {
  expect(
    await clinic.coach.send('POST', '/auth/request', { email: 'x'.repeat(2 ** 20) }),
  ).toMatchObject({ status: 413, json: { code: 'too_large' } });
});

it('keeps answers out of caches and frames', async () => {
  const { headers } = await fetch(`${clinic.url}/health`);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('content-security-policy')).toMatch(/frame-ancestors 'none'/);
  expect(headers.get('content-security-policy')).toMatch(/script-src 'self';/);
});

it('limits each person’s requests apart from everyone else’s', async () => {
  const replies = await Promise.all(
    Array.from({ length: 25 }, () => clinic.doctor.send('GET', '/clinic')),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(5);
  expect(await clinic.coach.send('GET', '/clinic')).toMatchObject({ status: 200 });
});

it('keeps concurrent transactions apart, and announces only those that commit', async () => {
  const announce = vi.fn();
  const email = randomUUID();
  await Promise.allSettled(
    Array.from({ length: 30 }, (_, index) =>
      clinic.db.transaction(async tx => {
        await tx.sql`insert into sign_in_codes (email, created_at) values (${email}, ${clinic.clock.now()})`;
        tx.afterCommit(announce);
        if (index % 3 === 0) throw new Error('Changed its mind');
        if (index % 3 === 1) await tx.sql`select 1 / 0`;
      }),
    ),
  );
  expect(await clinic.db.sql`select from sign_in_codes where email = ${email}`).toHaveLength(10);
  expect(announce).toHaveBeenCalledTimes(10);
});
