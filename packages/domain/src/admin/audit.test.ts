import { expect, it } from 'vitest';
import { groupAuditEntries } from './audit.ts';

const READ = {
  at: '2027-01-07T08:00:30.000Z',
  actorId: 'ida',
  subjectId: 'robin',
  action: 'GET /members/:id/doses',
  allowed: true,
};

it('groups one person’s reads of one record within a minute', () => {
  const earlier = { ...READ, at: '2027-01-07T07:59:50.000Z', action: 'GET /members/:id/flags' };
  expect(groupAuditEntries([READ, earlier])).toEqual([[READ, earlier]]);
});

it.each([
  { at: '2027-01-07T07:58:00.000Z' },
  { actorId: 'cal' },
  { subjectId: 'wyn' },
  { action: 'POST /members/:id/prescriptions' },
  { allowed: false },
])('keeps apart an entry with %o', difference => {
  expect(groupAuditEntries([READ, { ...READ, ...difference }])).toHaveLength(2);
});
