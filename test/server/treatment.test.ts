import { logRoutes, treatmentRoutes } from '@stepwell/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { flagKindsOf, flagsOf, resolveFlag } from '../scenes/caseload.ts';
import { prescribe } from '../scenes/prescribing.ts';
import { dosesOf, reportSymptom, takeDose } from '../scenes/treatment.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const { doctor, coach } = clinic;
beforeEach(() => clinic.clock.set('2027-01-07T08:00:00Z'));

async function aMemberOnTreatment(profile) {
  const member = await clinic.addMember(profile);
  const { id: prescriptionId } = await prescribe(clinic, member);
  return { member, prescriptionId };
}

const remove = (member, { type, id }) =>
  member.api(logRoutes.remove, { params: { type, id }, query: { editedAt: clinic.clock.now() } });

describe('logging a dose', () => {
  it('takes the amount from the prescription, and the date from the member’s zone', async () => {
    const { member, prescriptionId } = await aMemberOnTreatment({ timeZone: 'Pacific/Auckland' });
    const dueAt = '2027-01-13T20:00:00.000Z';
    clinic.clock.set(dueAt);
    const saved = await member.log('dose', 'second', {
      prescriptionId,
      dueAt,
      takenAt: dueAt,
      doseMg: 99,
      status: 'taken',
    });
    expect(saved).toMatchObject({ doseMg: 0.25, dueDate: '2027-01-14' });
    expect(await dosesOf(member)).toMatchObject([
      { status: 'missed' },
      { status: 'taken', doseMg: 0.25, dueAt },
      { status: 'due' },
    ]);
  });

  it.each([
    ['reason', { status: 'skipped', takenAt: null, reason: '  ' }],
    ['takenAt', { takenAt: null }],
    ['takenAt', { takenAt: '2027-01-07T09:00:00Z' }],
    ['dueAt', { dueDate: null }],
    ['status', { status: 'missed' }],
  ])('refuses at %s: %o', async (field, fields) => {
    const { member } = await aMemberOnTreatment();
    await expect(takeDose(clinic, member, fields)).rejects.toMatchObject({
      status: 400,
      errors: { [field]: expect.any(String) },
    });
  });

  it('refuses another member’s prescription', async () => {
    const [{ member }, { prescriptionId }] = [
      await aMemberOnTreatment(),
      await aMemberOnTreatment(),
    ];
    await expect(takeDose(clinic, member, { prescriptionId })).rejects.toMatchObject({
      status: 400,
    });
  });
});

describe('flags', () => {
  it('flags a missed dose with the phone off, and clears it when the dose arrives late', async () => {
    const { member } = await aMemberOnTreatment();
    const readersAt = async instant => {
      clinic.clock.set(instant);
      await clinic.settle();
      return clinic.db
        .sql`select reader from flags where member_id = ${member.id} and kind = 'missed_dose'`;
    };
    expect(await readersAt('2027-01-09T08:58:00Z')).toHaveLength(0);
    expect(await readersAt('2027-01-09T09:00:00Z')).toHaveLength(2);
    await takeDose(clinic, member, { takenAt: '2027-01-07T09:05:00Z' });
    for (const staff of [doctor, coach])
      expect(await flagKindsOf(staff, member)).not.toContain('missed_dose');
  });

  it('flags a duplicate until the member deletes it', async () => {
    const { member } = await aMemberOnTreatment();
    await takeDose(clinic, member);
    const duplicate = await takeDose(clinic, member);
    expect(await flagKindsOf(doctor, member)).toContain('doses_too_close');
    await remove(member, duplicate);
    expect(await flagKindsOf(doctor, member)).not.toContain('doses_too_close');
  });

  it('keeps and flags a dose from a phone that had not heard of a pause', async () => {
    const { member, prescriptionId } = await aMemberOnTreatment();
    await prescribe(clinic, member, { status: 'paused' });
    await member.log('dose', 'late', {
      prescriptionId,
      dueDate: '2027-01-07',
      status: 'taken',
      takenAt: clinic.clock.now(),
    });
    expect(await dosesOf(member)).toMatchObject([{ status: 'taken' }]);
    expect(await flagKindsOf(doctor, member)).toContain('dose_after_change');
  });

  it('raises an urgent flag for a severe or red-flag symptom, even one deleted in the same batch', async () => {
    const member = await clinic.addMember();
    await reportSymptom(clinic, member, 'nausea', 'moderate');
    await reportSymptom(clinic, member, 'vision_change');
    const record = { type: 'symptom', id: 'sick', editedAt: clinic.clock.now() };
    const changes = [
      { ...record, date: '2027-01-07', symptom: 'vomiting', severity: 'severe' },
      { ...record, deleted: true },
    ];
    await member.api(logRoutes.push, { body: { changes } });
    const urgent = async () =>
      (await flagsOf(doctor, member))
        .filter(({ urgency }) => urgency === 'urgent')
        .map(({ text }) => text)
        .sort();
    expect(await urgent()).toEqual(['Changed vision, 7 Jan', 'Severe vomiting, 7 Jan']);

    await resolveFlag(doctor, member, 'urgent_symptom');
    await resolveFlag(doctor, member, 'urgent_symptom');
    await member.api(logRoutes.push, { body: { changes } });
    expect(await urgent()).toEqual([]);
  });

  it('flags a member who cannot get the medicine, until they have it', async () => {
    const { member } = await aMemberOnTreatment();
    await member.log('supply', 'none-left', { date: '2027-01-07' });
    expect(await flagKindsOf(doctor, member)).toContain('no_supply');
    await member.log('supply', 'none-left', { date: '2027-01-07', solved: true });
    expect(await flagKindsOf(doctor, member)).not.toContain('no_supply');
  });
});

it('refuses a side effect without its severity', async () => {
  await expect(reportSymptom(clinic, await clinic.addMember(), 'nausea')).rejects.toMatchObject({
    errors: { severity: expect.any(String) },
  });
});

it('gives a receipt only for this member’s reports that the doctor names', async () => {
  const [member, other] = [await clinic.addMember(), await clinic.addMember()];
  const seen = await reportSymptom(clinic, member, 'nausea', 'mild');
  const foreign = await reportSymptom(clinic, other, 'nausea', 'mild');
  await reportSymptom(clinic, member, 'headache', 'mild');
  const params = { id: member.id };
  await doctor.api(treatmentRoutes.markSeen, {
    params,
    body: { reportIds: [seen.id, seen.id, foreign.id] },
  });
  expect((await member.api(treatmentRoutes.receipts, { params })).items).toMatchObject([
    { reportId: seen.id },
  ]);
  expect((await other.api(treatmentRoutes.receipts, { params: { id: other.id } })).items).toEqual(
    [],
  );
});
