import { caseloadRoutes, DAY_MS, logRoutes, MINUTE_MS } from '@stepwell/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { FlagsService } from '../../apps/server/src/caseload/flags.service.ts';
import { assign, flagAddress, flagKindsOf, resolveFlag, weighIn } from '../scenes/caseload.ts';
import { answerHistory } from '../scenes/prescribing.ts';
import { reportSymptom } from '../scenes/treatment.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const { coach } = clinic;
const admin = await clinic.addUser({ role: 'admin' });

let doctor, member;
beforeEach(async () => {
  doctor = await clinic.addUser({ role: 'doctor', displayName: 'Dr. Eli Marsh' });
  member = await clinic.addMember();
  await assign(clinic, member, doctor);
});

async function snooze(staff, kind, days) {
  const params = await flagAddress(staff, member, kind);
  await staff.api(caseloadRoutes.snooze, { params, body: { note: 'Weighing again.', days } });
}

const notesFor = async staff =>
  (await staff.api(caseloadRoutes.notes, { params: { id: member.id } })).items;

it('clears a flag with its cause', async () => {
  clinic.clock.advance(14 * DAY_MS);
  expect(await flagKindsOf(coach, member)).toContain('no_weight');
  await weighIn(clinic, member, 99);
  expect(await flagKindsOf(coach, member)).not.toContain('no_weight');
});

it('brings a resolved flag back only on new evidence', async () => {
  clinic.clock.advance(14 * DAY_MS);
  await resolveFlag(doctor, member, 'no_weight');
  clinic.clock.advance(30 * DAY_MS);
  await reportSymptom(clinic, member, 'nausea', 'mild');
  expect(await flagKindsOf(doctor, member)).not.toContain('no_weight');

  await weighIn(clinic, member, 99);
  clinic.clock.advance(14 * DAY_MS);
  expect(await flagKindsOf(doctor, member)).toContain('no_weight');
});

it('wakes a snoozed flag if its cause remains, and keeps the notes if not', async () => {
  await weighIn(clinic, member, 55);
  await snooze(doctor, 'low_bmi', 3);
  clinic.clock.advance(3 * DAY_MS - 5 * MINUTE_MS);
  expect(await flagKindsOf(doctor, member)).not.toContain('low_bmi');
  clinic.clock.advance(5 * MINUTE_MS);
  expect(await flagKindsOf(doctor, member)).toContain('low_bmi');

  await snooze(doctor, 'low_bmi', 1);
  await weighIn(clinic, member, 99);
  clinic.clock.advance(2 * DAY_MS);
  expect(await flagKindsOf(doctor, member)).not.toContain('low_bmi');
  expect(await notesFor(doctor)).toMatchObject(
    Array(2).fill({ flagText: 'BMI under 18.5 at 55.0 kg', authorName: 'Dr. Eli Marsh' }),
  );
});

it('needs a note, and lets one of two people resolve a flag', async () => {
  await weighIn(clinic, member, 55);
  const { flagId } = await flagAddress(doctor, member, 'low_bmi');
  const resolve = async note =>
    (await doctor.send('POST', `/members/${member.id}/flags/${flagId}/resolve`, { note })).status;
  expect(await resolve('  ')).toBe(400);
  expect((await Promise.all([resolve('A slip.'), resolve('A slip.')])).sort()).toEqual([204, 409]);
  expect(await notesFor(doctor)).toHaveLength(1);
});

it('keeps the doctor’s flags and notes from the coach, who cannot close a flag for the doctor', async () => {
  await answerHistory(member);
  await answerHistory(member, { applies: ['pregnant'] });
  const params = await flagAddress(doctor, member, 'history_urgent');
  const coachSees = [
    await coach.api(caseloadRoutes.list, { query: {} }),
    await coach.api(caseloadRoutes.counts),
    await flagKindsOf(coach, member),
  ];
  expect(JSON.stringify(coachSees)).not.toMatch(/history|pregnan/i);
  await expect(
    coach.api(caseloadRoutes.resolve, { params, body: { note: 'Done.' } }),
  ).rejects.toMatchObject({ status: 404 });

  await weighIn(clinic, member, 55);
  await resolveFlag(coach, member, 'low_bmi', 'From the coach.');
  expect(await flagKindsOf(doctor, member)).toContain('low_bmi');

  clinic.clock.advance(14 * DAY_MS);
  await resolveFlag(doctor, member, 'no_weight', 'From the doctor.');
  expect(await flagKindsOf(coach, member)).not.toContain('no_weight');
  expect(await notesFor(coach)).toMatchObject([{ note: 'From the coach.' }]);
  expect(await notesFor(doctor)).toHaveLength(2);
});

describe('an urgent flag', () => {
  async function wait(minutes) {
    clinic.clock.advance(minutes * MINUTE_MS);
    await clinic.settle();
  }
  const alertsTo = ({ email }) =>
    clinic.mailbox.to(email).flatMap(({ subject }) => /^Urgent: (.*)/.exec(subject)?.[1] ?? []);
  const report = (symptom = 'vomiting') => reportSymptom(clinic, member, symptom, 'severe');
  const countFor = async ({ id }) =>
    (await clinic.server.get(FlagsService).urgentCountsByDoctor()).find(row => row.doctorId === id);

  beforeEach(async () => {
    await wait(0);
    await wait(60);
    clinic.mailbox.all = [];
  });

  it('outlives its report, cannot be snoozed, and clears by hand', async () => {
    const { type, id } = await report();
    await wait(1);
    await member.api(logRoutes.remove, {
      params: { type, id },
      query: { editedAt: clinic.clock.now() },
    });
    await expect(snooze(doctor, 'urgent_symptom', 1)).rejects.toMatchObject({
      code: 'urgent_flag',
    });
    expect(await countFor(doctor)).toMatchObject({ open: 1, unopened: 1 });

    await resolveFlag(doctor, member, 'urgent_symptom');
    await wait(30);
    expect(await countFor(doctor)).toBeUndefined();
    expect(alertsTo(admin)).toEqual([]);
  });

  it('e-mails the doctor and their cover at once, and the administrator after 30 minutes unopened', async () => {
    const cover = await clinic.addUser({ role: 'doctor' });
    await clinic.db
      .sql`insert into covers values (${doctor.id}, ${cover.id}, '2027-01-01', '2030-01-01')`;
    await report();
    await wait(0);
    expect([doctor, cover].flatMap(alertsTo)).toEqual(Array(2).fill('a member needs you now'));

    await weighIn(clinic, member, 99);
    await wait(29);
    expect(alertsTo(admin)).toEqual([]);
    await wait(1);
    expect(alertsTo(admin)).toEqual(['a flag is still unopened']);
    expect(alertsTo(doctor)).toHaveLength(1);
    expect(JSON.stringify(clinic.mailbox.all)).not.toMatch(/vomit|Robin/i);
  });

  it('spares the administrator once opened, until the next one', async () => {
    await report();
    await wait(0);
    await doctor.api(caseloadRoutes.markOpened, { params: { id: member.id } });
    await wait(31);
    expect(alertsTo(admin)).toEqual([]);

    await report('nausea');
    await wait(0);
    await wait(31);
    expect([doctor, admin].map(person => alertsTo(person).length)).toEqual([2, 1]);
    expect(await countFor(doctor)).toMatchObject({ open: 2, unopened: 1 });
  });

  it('e-mails the administrator at once with no doctor, then the doctor who takes over', async () => {
    await assign(clinic, member, null);
    await report();
    await wait(0);
    expect(alertsTo(admin)).toEqual(['a member with no doctor needs one now']);

    await assign(clinic, member, doctor);
    await wait(0);
    expect(alertsTo(doctor)).toEqual(['a member needs you now']);
  });
});
