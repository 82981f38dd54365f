import { logRoutes, profileRoutes, weightRoutes } from '@stepwell/domain';
import { expect, it } from 'vitest';
import { startClinic } from '../support/clinic.ts';
import { A_PROFILE } from '../support/clinicDriver.ts';

const clinic = await startClinic();

it('onboards once, with a first weight and a care team, however often it is sent', async () => {
  const member = await clinic.addUser({ role: 'member' });
  const [profile] = await Promise.all(
    [1, 2, 3].map(() => member.api(profileRoutes.put, { body: A_PROFILE })),
  );
  expect(profile).toMatchObject({
    ...A_PROFILE,
    assignedDoctorId: clinic.doctor.id,
    coachName: 'Cal Brook',
  });
  const { items } = await member.api(logRoutes.pull, { query: {} });
  expect(items).toMatchObject([{ type: 'weight', id: '2027-01-07', weightKg: 100 }]);
});

it.each([
  ['dob', '2009-01-08', 'adults aged 18'],
  ['dob', '2030-01-01', 'future'],
  ['goalWeightKg', 59.8, 'BMI below 18.5'],
  ['heightCm', 119, '120 to 230 cm'],
  ['startWeightKg', 301, '30 to 300 kg'],
  ['displayName', 'a\0b', 'cannot be stored'],
])('refuses a %s of %j, and stores nothing', async (field, value, words) => {
  const member = await clinic.addUser({ role: 'member' });
  const { status, json } = await member.send('PUT', '/profile', { ...A_PROFILE, [field]: value });
  expect([status, json.errors[field]]).toEqual([400, expect.stringContaining(words)]);
  expect(await clinic.db.sql`select from member_records where member_id = ${member.id}`).toEqual(
    [],
  );
});

it('changes only the fields of an edit, and judges a new goal by the current weight', async () => {
  const member = await clinic.addMember();
  await member.log('weight', '2027-01-07', { date: '2027-01-07', weightKg: 94 });
  const profile = await member.api(profileRoutes.edit, { body: { goalWeightKg: 96 } });
  expect(profile).toMatchObject({ ...A_PROFILE, goalWeightKg: 96 });
  const { items } = await member.api(weightRoutes.milestones, { params: { id: member.id } });
  expect(items).toMatchObject([{ type: 'percent_lost', value: 5 }]);
});

it('lets nobody choose their own care team', async () => {
  const member = await clinic.addMember();
  const { json } = await member.send('PATCH', '/profile', {
    assignedDoctorId: member.id,
    joinedOn: '2020-01-01',
  });
  expect(json).toMatchObject({ assignedDoctorId: clinic.doctor.id, joinedOn: '2027-01-07' });
});

it('audits staff who open a record, refused or not, in a log that cannot be edited', async () => {
  const [member, stranger] = [await clinic.addMember(), await clinic.addUser({ role: 'doctor' })];
  for (const person of [member, clinic.doctor, stranger])
    await person.send('GET', `/members/${member.id}/profile`);

  expect(
    await clinic.db
      .sql`select actor_id, allowed from audit_log where subject_id = ${member.id} order by id`,
  ).toEqual([
    { actorId: clinic.doctor.id, allowed: true },
    { actorId: stranger.id, allowed: false },
  ]);
  await expect(clinic.db.sql`delete from audit_log`).rejects.toThrow('append-only');
});

it('gives a new member to the doctor with the fewest, or to nobody', async () => {
  const doctorOfNewMember = async () =>
    (await (await clinic.addMember()).api(profileRoutes.get)).assignedDoctorId;
  const newcomer = await clinic.addUser({ role: 'doctor', takesNewMembers: true });
  expect(await doctorOfNewMember()).toBe(newcomer.id);
  await clinic.db.sql`update users set takes_new_members = false`;
  expect(await doctorOfNewMember()).toBeNull();
});
