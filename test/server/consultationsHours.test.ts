import { consultationRoutes as routes } from '@stepwell/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  A_LINK,
  aPractice,
  consultationsOf,
  move,
  openSlotsOf,
  SOME_HOURS,
} from '../scenes/consultations.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
beforeEach(() => clinic.clock.set('2027-01-07T08:00:00Z'));

const FIRST_MONDAY = { before: '2027-01-12T00:00:00Z' };

async function aPracticeWith(hours) {
  const practice = await aPractice(clinic);
  const setHours = changes =>
    practice.doctor.api(routes.setHours, { body: { ...SOME_HOURS, ...hours, ...changes } });
  await setHours();
  return {
    ...practice,
    setHours,
    offer: slotStart => practice.doctor.api(routes.offer, { body: { slotStart } }),
    starts: async (query = FIRST_MONDAY) =>
      (await openSlotsOf(practice.member, query)).map(({ slotStart }) => slotStart.slice(5, 16)),
  };
}

it('holds the hours in the doctor’s zone across a clock change', async () => {
  clinic.clock.set('2027-03-04T08:00:00Z');
  const { starts } = await aPracticeWith({ timeZone: 'America/New_York', slotMinutes: 60 });
  expect(await starts({ before: '2027-03-20T00:00:00Z' })).toEqual(['03-08T14:00', '03-15T13:00']);
});

it('keeps six weeks open as the days pass', async () => {
  const { starts } = await aPracticeWith();
  expect((await starts({})).at(-1)).toBe('02-15T09:30');
  clinic.clock.set('2027-01-14T08:00:00Z');
  await clinic.settle();
  const later = await starts({});
  expect([later[0], later.at(-1), later.length]).toEqual(['01-18T09:00', '02-22T09:30', 12]);
});

it('closes a slot once the notice has run out', async () => {
  const { member, starts } = await aPracticeWith({ noticeHours: 24 });
  const [slot] = await openSlotsOf(member);
  clinic.clock.set('2027-01-10T09:00:00Z');
  expect(await starts()).toEqual(['01-11T09:30']);
  await expect(move(member, 'request', slot)).rejects.toMatchObject({ code: 'slot_closed' });
});

it('keeps every booking when the hours change, and names those left outside', async () => {
  const { doctor, member, setHours, starts } = await aPracticeWith();
  const [early, late] = await openSlotsOf(member);
  for (const slot of [early, late]) await move(member, 'request', slot);
  await move(doctor, 'confirm', early, { link: A_LINK });

  const periods = [{ weekday: 1, from: '09:20', to: '11:00' }];
  expect((await setHours({ periods })).keptOutside).toMatchObject([{ id: early.id }]);
  expect(await starts()).toEqual(['01-11T10:20']);
  const daysOff = [{ from: '2027-01-11', to: '2027-01-11' }];
  expect((await setHours({ daysOff })).keptOutside).toHaveLength(2);
  expect(await consultationsOf(member)).toMatchObject([
    { status: 'confirmed' },
    { status: 'requested' },
  ]);
});

it('closes every open slot of a new day off, but not one offered for it afterwards', async () => {
  const { offer, setHours, starts } = await aPracticeWith();
  const daysOff = [{ from: '2027-01-09', to: '2027-01-11' }];
  await offer('2027-01-11T15:00:00Z');
  await setHours({ daysOff });
  expect(await starts()).toEqual([]);
  await offer('2027-01-11T16:00:00Z');
  await setHours({ daysOff });
  expect(await starts()).toEqual(['01-11T16:00']);
});

it('does not reopen a slot that the doctor withdrew, and keeps the ids of the others', async () => {
  const { doctor, member, setHours } = await aPracticeWith();
  const [withdrawn, ...others] = await openSlotsOf(member);
  await move(doctor, 'cancel', withdrawn);
  await setHours({ introduction: 'Twelve years in obesity medicine.' });
  expect(await openSlotsOf(member)).toEqual(others);
  expect((await member.api(routes.doctor)).doctor).toEqual({
    id: doctor.id,
    displayName: 'Dr. Lee Marsh',
    qualifications: 'MD',
    introduction: 'Twelve years in obesity medicine.',
  });
});

it('offers a given-up time again only while it lies within the hours', async () => {
  const { member, setHours, starts } = await aPracticeWith();
  const slots = await openSlotsOf(member, FIRST_MONDAY);
  for (const slot of slots) await move(member, 'request', slot);
  await setHours({ periods: [{ weekday: 1, from: '09:30', to: '10:00' }] });
  for (const slot of slots) await move(member, 'cancel', slot);
  expect(await starts()).toEqual(['01-11T09:30']);
});

it('puts a single slot in place of weekly ones, and refuses any other overlap', async () => {
  const { offer, starts } = await aPracticeWith();
  await offer('2027-01-11T09:15:00Z');
  await expect(offer('2027-01-11T09:44:00Z')).rejects.toMatchObject({ code: 'slot_overlaps' });
  await offer('2027-01-11T09:45:00Z');
  expect(await starts()).toEqual(['01-11T09:15', '01-11T09:45']);
});

it('refuses an overlap in the database itself', async () => {
  const { member } = await aPracticeWith();
  const [first, second] = await openSlotsOf(member);
  await expect(
    clinic.db.sql`update consultations set slot_end = ${second.slotEnd} where id = ${first.id}`,
  ).rejects.toMatchObject({ constraint: 'one_visit_at_a_time' });
});

it('pages through a full diary without a gap or a repeat', async () => {
  const periods = [1, 2, 3].map(weekday => ({ weekday, from: '08:00', to: '18:00' }));
  const { member } = await aPracticeWith({ periods, slotMinutes: 15 });
  const first = await member.api(routes.list, { query: { status: 'offered' } });
  const second = await member.api(routes.list, {
    query: { status: 'offered', cursor: first.next },
  });
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, second.next]).toEqual([720, 720, null]);
  expect((await member.send('GET', '/consultations?cursor=later')).status).toBe(400);
});
