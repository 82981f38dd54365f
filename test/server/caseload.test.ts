import { caseloadRoutes, MINUTE_MS, profileRoutes } from '@stepwell/domain';
import { beforeEach, expect, it } from 'vitest';
import { assign, weighIn } from '../scenes/caseload.ts';
import { prescribe } from '../scenes/prescribing.ts';
import { reportSymptom, takeDose } from '../scenes/treatment.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();

let doctor;
beforeEach(async () => {
  clinic.clock.set('2027-01-07T08:00:00Z');
  doctor = await clinic.addUser({ role: 'doctor' });
});

async function join(displayName) {
  const member = await clinic.addMember({ displayName });
  await assign(clinic, member, doctor);
  return member;
}

const pageOf = (staff, query = {}) => staff.api(caseloadRoutes.list, { query });
const namesOf = async (...args) => (await pageOf(...args)).items.map(item => item.displayName);

it('lists the most urgent first, then whoever has waited longest, straight after the write', async () => {
  const [, bea, cy, di] = [await join('Al'), await join('Bea'), await join('Cy'), await join('Di')];
  await weighIn(clinic, cy, 55);
  expect((await namesOf(doctor))[0]).toBe('Cy');
  clinic.clock.advance(MINUTE_MS);
  await weighIn(clinic, bea, 55);
  await reportSymptom(clinic, di, 'vomiting', 'severe');

  expect(await namesOf(doctor)).toEqual(['Di', 'Cy', 'Bea', 'Al']);
  expect(await namesOf(doctor, { kind: 'low_bmi' })).toEqual(['Cy', 'Bea']);
  const { members, groups, kinds } = await doctor.api(caseloadRoutes.counts);
  expect({ members, urgent: groups.urgent }).toEqual({ members: 4, urgent: 1 });
  expect(kinds[0]).toEqual({ kind: 'urgent_symptom', members: 1 });
  expect(kinds).toContainEqual({ kind: 'low_bmi', members: 2 });
});

it('flags a missed dose with the phone off, shows its silence, and clears when the dose arrives late', async () => {
  const member = await join('Al');
  await prescribe(clinic, member, {}, doctor);
  const missed = async () => (await pageOf(doctor, { kind: 'missed_dose' })).items;

  clinic.clock.set('2027-01-09T08:58:00Z');
  expect(await missed()).toEqual([]);
  clinic.clock.set('2027-01-09T09:00:00Z');
  expect(await missed()).toMatchObject([
    {
      userId: member.id,
      lastLogDate: '2027-01-07',
      lastSyncedAt: expect.stringMatching(/^2027-01-07T08/),
    },
  ]);

  await takeDose(clinic, member, { takenAt: '2027-01-07T09:05:00Z' });
  expect(await missed()).toEqual([]);
});

it('finds names by their parts, whatever the case, accents or order, and follows a new name', async () => {
  const [zoe] = [await join('Zoë O’Brien'), await join('李明'), await join('Al Stone')];
  expect(await namesOf(doctor, { q: " o'brien  ZOE" })).toEqual(['Zoë O’Brien']);
  expect(await namesOf(doctor, { q: '明' })).toEqual(['李明']);
  expect(await namesOf(doctor, { q: 'z%n' })).toEqual([]);

  await zoe.api(profileRoutes.edit, { body: { displayName: 'Zoë Marsh' } });
  expect(await namesOf(doctor, { q: 'marsh' })).toEqual(['Zoë Marsh']);
});

it('pages through own and covered members once each, with one audit entry a request', async () => {
  const away = await clinic.addUser({ role: 'doctor' });
  const members = [];
  for (const staff of [doctor, away, doctor, away, doctor]) {
    members.push(await join('Same Name'));
    await assign(clinic, members.at(-1), staff);
  }
  await clinic.db
    .sql`insert into covers values (${away.id}, ${doctor.id}, '2027-01-01', '2027-01-10')`;

  const pages = [await pageOf(doctor, { limit: 2 })];
  while (pages.at(-1).next)
    pages.push(await pageOf(doctor, { limit: 2, cursor: pages.at(-1).next }));
  expect(pages.map(({ items }) => items.length)).toEqual([2, 2, 1]);
  expect(pages.flatMap(({ items }) => items.map(({ userId }) => userId)).sort()).toEqual(
    members.map(({ id }) => id).sort(),
  );
  expect(await clinic.db.sql`select action from audit_log where actor_id = ${doctor.id}`).toEqual(
    Array(3).fill({ action: 'GET /caseload' }),
  );

  clinic.clock.set('2027-01-11T08:00:00Z');
  expect(await namesOf(doctor)).toHaveLength(3);
});

it('moves a reassigned member, flags and all, to the new doctor at once', async () => {
  const member = await join('Al');
  await weighIn(clinic, member, 55);
  expect(await namesOf(doctor)).toEqual(['Al']);

  const next = await clinic.addUser({ role: 'doctor' });
  await assign(clinic, member, next);
  expect(await namesOf(doctor)).toEqual([]);
  expect(await namesOf(next, { kind: 'low_bmi' })).toEqual(['Al']);
});

it.each([
  ['cursor=not%20one', 400],
  ['cursor=AAAA', 200],
  ['limit=0', 400],
  ['limit=201', 400],
  ['q=%00', 400],
  ['q=%5C', 200],
  ['kind=unheard_of', 200],
])('answers ?%s with %i', async (query, status) => {
  expect((await doctor.send('GET', `/caseload?${query}`)).status).toBe(status);
});
