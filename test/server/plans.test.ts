import { draftRoutes, HOUR_MS, planAcknowledgementId, planRoutes } from '@stepwell/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { flagsOf } from '../scenes/caseload.ts';
import { A_CARE_PLAN, A_DIET_PLAN, publishCarePlan, publishDietPlan } from '../scenes/plans.ts';
import { prescribe } from '../scenes/prescribing.ts';
import { onPostgres, startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const { doctor, coach } = clinic;
let member, params;

beforeEach(async () => {
  clinic.clock.set('2027-01-07T08:00:00Z');
  member = await clinic.addMember();
  params = { id: member.id };
});

const sendCarePlan = fields =>
  doctor.send('POST', `/members/${member.id}/care-plans`, {
    ...A_CARE_PLAN,
    reason: 'Progress.',
    basedOn: 0,
    ...fields,
  });
const carePlans = async () => (await member.api(planRoutes.carePlans, { params })).items;
const weigh = weightKg => member.log('weight', clinic.today(), { date: clinic.today(), weightKg });

describe('publishing', () => {
  it('numbers each kind by itself, and records the author, weight and dose of the moment', async () => {
    await publishCarePlan(doctor, member);
    await prescribe(clinic, member);
    await weigh(97.5);
    await publishCarePlan(doctor, member, { kcalTarget: 1600 });
    await weigh(96);

    expect(await carePlans()).toMatchObject([
      { ...A_CARE_PLAN, version: 1, authorId: doctor.id, weightKg: 100, dose: null },
      {
        version: 2,
        kcalTarget: 1600,
        authorName: 'Dr. Ida Fenn',
        weightKg: 97.5,
        dose: 'Wegovy 0.25 mg',
      },
    ]);
    expect(await publishDietPlan(coach, member)).toMatchObject({
      ...A_DIET_PLAN,
      version: 1,
      coachId: coach.id,
    });
    await expect(clinic.db.sql`update plan_versions set reason = 'Other'`).rejects.toThrow(
      /append-only/,
    );
  });

  it('dates a version by the member’s day', async () => {
    clinic.clock.set('2027-01-07T05:30:00Z');
    const inLosAngeles = await clinic.addMember({ timeZone: 'America/Los_Angeles' });
    expect(await publishCarePlan(doctor, inLosAngeles)).toMatchObject({ date: '2027-01-06' });
  });

  it('makes no extra version when sent twice, unchanged or without a reason', async () => {
    await sendCarePlan();
    expect(await sendCarePlan()).toMatchObject({
      status: 409,
      json: { code: 'already_published' },
    });
    expect(await sendCarePlan({ basedOn: 1 })).toMatchObject({
      status: 409,
      json: { code: 'no_change' },
    });
    const { json } = await sendCarePlan({ basedOn: 1, stepTarget: 9000, reason: ' ' });
    expect(json.errors).toEqual({ reason: 'Say why the plan is changing.' });
    expect(await carePlans()).toHaveLength(1);
  });

  it('keeps the draft when a version was unseen, and drops it on success', async () => {
    const drafts = async () => (await coach.api(draftRoutes.list, { params })).items;
    const meals = [{ slot: 'lunch', suggestion: 'Soup' }];
    await coach.api(draftRoutes.save, {
      params: { ...params, key: 'diet-plan' },
      body: { values: { lunch: ['Soup'] } },
    });
    await publishDietPlan(doctor, member);

    await expect(publishDietPlan(coach, member, { meals, basedOn: 0 })).rejects.toMatchObject({
      status: 409,
      code: 'stale_version',
    });
    expect(await drafts()).toHaveLength(1);
    await publishDietPlan(coach, member, { meals });
    expect(await drafts()).toEqual([]);
  });

  it.runIf(onPostgres)(
    'turns twenty simultaneous publishes into one version and nineteen refusals',
    async () => {
      await sendCarePlan();
      const answers = await Promise.all(
        Array.from({ length: 20 }, (_, index) =>
          sendCarePlan({ basedOn: 1, kcalTarget: 1500 + index }),
        ),
      );
      const refusals = answers
        .filter(({ status }) => status === 409)
        .map(({ json }) => json.detail);
      expect(refusals).toEqual(
        Array(19).fill('Dr. Ida Fenn has published version 2 meanwhile. Read it first.'),
      );
      expect((await carePlans()).slice(1)).toEqual([
        answers.find(({ status }) => status === 200).json,
      ]);
    },
  );

  it.each([
    { kcalTarget: 0 },
    { proteinTarget: -5 },
    { fatTarget: 390 },
    { stepTarget: '8000' },
    { text: 'x'.repeat(20_001) },
    { text: 'a\0b' },
    { reviewOn: '2027-01-07' },
  ])('refuses an impossible field by name (%#)', async fields => {
    const { status, json } = await sendCarePlan(fields);
    expect([status, Object.keys(json.errors)]).toEqual([400, Object.keys(fields)]);
  });

  it('takes unusually low targets only once they are confirmed', async () => {
    expect(await sendCarePlan({ kcalTarget: 1000 })).toMatchObject({
      status: 409,
      json: { code: 'low_targets' },
    });
    expect(await sendCarePlan({ kcalTarget: 1000, lowTargetsConfirmed: true })).toMatchObject({
      status: 200,
    });
  });
});

describe('flags', () => {
  const planFlags = async staff =>
    (await flagsOf(staff, member))
      .filter(({ kind }) => kind.includes('plan'))
      .map(({ text }) => text);
  const noChange = (staff, kind, more) =>
    staff.api(planRoutes.check, { params, body: { kind, basedOn: 1, ...more } });

  it('asks the doctor for a plan, then the coach for a diet plan', async () => {
    expect([await planFlags(doctor), await planFlags(coach)]).toEqual([
      ['Plan review due: no plan yet'],
      [],
    ]);
    await publishCarePlan(doctor, member);
    expect([await planFlags(doctor), await planFlags(coach)]).toEqual([
      [],
      ['Check the diet plan: none yet'],
    ]);
    await publishDietPlan(coach, member);
    expect(await planFlags(coach)).toEqual([]);

    await publishCarePlan(doctor, member, { kcalTarget: 1700 });
    expect(await planFlags(coach)).toEqual(['Check the diet plan: new care plan']);
    await noChange(coach, 'diet');
    expect(await planFlags(coach)).toEqual([]);
  });

  it('clears on the doctor’s "no change needed", and returns on the date then set', async () => {
    await expect(noChange(doctor, 'care', { basedOn: 0 })).rejects.toMatchObject({
      code: 'no_plan',
    });
    await publishCarePlan(doctor, member);
    await weigh(95);
    expect(await planFlags(doctor)).toEqual(['Plan review due: 5% lost']);

    await expect(noChange(coach, 'care')).rejects.toMatchObject({ status: 403 });
    await noChange(doctor, 'care', { reviewOn: '2027-01-10' });
    expect(await planFlags(doctor)).toEqual([]);
    expect(await carePlans()).toHaveLength(1);

    clinic.clock.set('2027-01-10T00:00:00Z');
    expect(await planFlags(doctor)).toEqual(['Plan review due: set for 10 Jan']);
  });
});

describe('the e-mail about a new version', () => {
  async function mailAfter(hours) {
    clinic.clock.advance(hours * HOUR_MS);
    await clinic.settle();
    return clinic.mailbox.to(member.email).map(({ text }) => text);
  }

  it('goes once, after an hour unread, with nothing from the plan', async () => {
    await publishCarePlan(doctor, member);
    await publishCarePlan(doctor, member, { kcalTarget: 1600 });
    expect(await mailAfter(0.9)).toEqual([]);
    expect(await mailAfter(0.2)).toEqual([
      'Your care team has an update for you. Open Stepwell to read it.',
    ]);
    expect(await mailAfter(48)).toHaveLength(1);
  });

  it('does not go once the member has acknowledged it', async () => {
    const plan = await publishDietPlan(coach, member);
    await member.log('acknowledgement', planAcknowledgementId(plan), {
      seenAt: clinic.clock.now(),
    });
    expect(await mailAfter(2)).toEqual([]);
  });
});
