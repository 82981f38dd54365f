import { authRoutes, DAY_MS } from '@stepwell/domain';
import { expect, it, vi } from 'vitest';
import { fillRecord, HEALTH_MARKER, STAFF_MARKER, WEIGHT_KG } from '../scenes/fullRecord.ts';
import { prescribe } from '../scenes/prescribing.ts';
import { startClinic } from '../support/clinic.ts';

// pino writes through `process.stdout` if its `write` was replaced before the logger was created.
const stdoutWrite = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
const clinic = await startClinic({ LOG_LEVEL: 'info' });

const member = await clinic.addMember({ displayName: 'Philippa Marker' });
await fillRecord(clinic, member);
const code = clinic.mailbox.codeFor(member.email);
const { token } = await clinic.api(authRoutes.verifyCode, { body: { email: member.email, code } });
await member.send('GET', `/foods?q=${HEALTH_MARKER}`);
await prescribe(clinic, member, { status: 'paused', note: HEALTH_MARKER });

// A database error whose message quotes the failing row.
await clinic.db.sql`alter table supply_logs add check (note is null) not valid`;
await member
  .log('supply', 'failing', { date: clinic.today(), note: HEALTH_MARKER })
  .catch(() => undefined);

clinic.clock.advance(2 * DAY_MS);
await clinic.settle();
const logText = stdoutWrite.mock.calls.map(([line]) => line).join('');

const HEALTH_DATA = [
  HEALTH_MARKER,
  STAFF_MARKER,
  String(WEIGHT_KG),
  'Wegovy',
  'vomiting',
  'Philippa',
];
const findAll = (text, values) =>
  values.filter(value => text.toLowerCase().includes(value.toLowerCase()));

it('logs each request and failure as JSON with its request id', () => {
  const lines = logText
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  const failure = lines.find(({ msg }) => msg === 'A request failed');
  expect(lines).toContainEqual(
    expect.objectContaining({
      requestId: failure.requestId,
      route: '/logs/:type/:id',
      status: 500,
    }),
  );
});

it('writes no health data or e-mail address to the log', () => {
  expect(findAll(logText, [...HEALTH_DATA, member.email])).toEqual([]);
});

it('writes no token or sign-in code to the log', () => {
  expect(logText).not.toContain(token);
  expect(logText).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
});

it('puts no health data or name in any e-mail', () => {
  const subjects = new Set(clinic.mailbox.all.map(({ subject }) => subject));
  expect(subjects.size).toBeGreaterThanOrEqual(5);
  expect(findAll(JSON.stringify(clinic.mailbox.all), HEALTH_DATA)).toEqual([]);
});
