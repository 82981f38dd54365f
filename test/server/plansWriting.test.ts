import {
  draftRoutes,
  MOST_PLAN_TEMPLATES,
  planTemplateRoutes,
  progressReviewRoutes,
} from '@stepwell/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { A_FOOD, logMeal } from '../scenes/nutrition.ts';
import { A_CARE_PLAN, A_DIET_PLAN } from '../scenes/plans.ts';
import { prescribe } from '../scenes/prescribing.ts';
import { takeDose } from '../scenes/treatment.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const { doctor, coach } = clinic;
let member, params;

beforeEach(async () => {
  clinic.clock.set('2027-01-07T10:00:00Z');
  member = await clinic.addMember();
  params = { id: member.id };
});

describe('a draft', () => {
  const save = values => doctor.send('PUT', `/members/${member.id}/drafts/care-plan`, { values });
  const draftsOf = async staff => (await staff.api(draftRoutes.list, { params })).items;

  it('comes back exactly as typed, to its author alone', async () => {
    const values = {
      text: ' <b>Half</b> a thought \0 \ud83d',
      kcalTarget: '1,6',
      lunch: [''],
      basedOn: 0,
    };
    await save({ text: 'Earlier' });
    await save(values);
    expect(await draftsOf(doctor)).toEqual([{ key: 'care-plan', values }]);
    expect(await draftsOf(coach)).toEqual([]);

    await doctor.api(draftRoutes.discard, { params: { ...params, key: 'care-plan' } });
    expect(await draftsOf(doctor)).toEqual([]);
  });

  it('reaches the member through no route', async () => {
    await save({ text: 'Unfinished thought' });
    const { json } = await member.send('GET', '/openapi.json');
    const answers = [];
    for (const [path, methods] of Object.entries(json.paths))
      if (methods.get) answers.push(await member.send('GET', path.replace(/{\w+}/g, member.id)));
    expect(JSON.stringify(answers)).toContain(member.email);
    expect(JSON.stringify(answers)).not.toContain('Unfinished thought');
  });

  it('is refused when oversized or nested, and the last one stays', async () => {
    await save({ text: 'Kept' });
    expect((await save({ text: 'x'.repeat(100_000) })).json.detail).toBe(
      'This draft is too long to save.',
    );
    expect((await save({ text: { deeper: {} } })).status).toBe(400);
    expect(await draftsOf(doctor)).toMatchObject([{ values: { text: 'Kept' } }]);
  });
});

describe('a progress review', () => {
  const body = { text: 'A good week.', recommendations: ['Walk after dinner.'] };
  const publish = (fields, author = coach) =>
    author.api(progressReviewRoutes.publish, { params, body: { ...body, ...fields } });
  const reviews = async () => (await member.api(progressReviewRoutes.list, { params })).items;

  it('has its period’s figures filled in, and keeps them as they were', async () => {
    await prescribe(clinic, member);
    await takeDose(clinic, member);
    clinic.clock.set('2027-01-17T10:00:00Z');
    const date = '2027-01-16';
    await member.log('weight', date, { date, weightKg: 98.6 });
    await member.log('water', 'glass', { date, ml: 1500 });
    await member.log('food', 'hotpot', A_FOOD);
    await logMeal(member, { date, foodId: 'hotpot', grams: 400 });
    await publish();

    await member.log('weight', date, { date, weightKg: 97 });
    const figures = {
      from: '2027-01-07',
      to: '2027-01-17',
      weightKg: 98.6,
      changeKg: -1.4,
      dosesTaken: 1,
      dosesDue: 2,
      dailyKcal: 800,
      dailyProteinG: 40,
      dailyWaterMl: 1500,
      dailySteps: null,
    };
    expect(await reviews()).toMatchObject([
      { ...body, authorId: coach.id, date: '2027-01-17', figures },
    ]);

    clinic.clock.set('2027-01-20T10:00:00Z');
    expect((await publish({}, doctor)).figures).toMatchObject({
      from: '2027-01-17',
      dailyKcal: null,
    });
  });

  it('is stored once when it is sent twice', async () => {
    await Promise.all([publish(), publish()]);
    await publish({ text: 'One more thing.' });
    expect((await reviews()).map(({ text }) => text)).toEqual(['A good week.', 'One more thing.']);
  });

  it('cannot start in the future', async () => {
    await expect(publish({ from: '2027-01-08' })).rejects.toMatchObject({
      errors: { from: 'This cannot be in the future.' },
    });
  });
});

describe('templates', () => {
  const care = { kind: 'care', ...A_CARE_PLAN };
  const save = (owner, content, name = 'Start') =>
    owner.api(planTemplateRoutes.save, { body: { name, content } });
  const templatesOf = async owner => (await owner.api(planTemplateRoutes.list)).items;

  it('are saved, renamed and deleted by their owner', async () => {
    const { id } = await save(doctor, care);
    await doctor.api(planTemplateRoutes.rename, { params: { id }, body: { name: 'First month' } });
    expect(await templatesOf(doctor)).toEqual([{ id, name: 'First month', content: care }]);
    expect(await templatesOf(coach)).toEqual([]);
    await doctor.api(planTemplateRoutes.remove, { params: { id } });
    expect(await templatesOf(doctor)).toEqual([]);
  });

  it('hold no care plan for a coach, and stop at a limit', async () => {
    const collector = await clinic.addUser({ role: 'coach' });
    const diet = { kind: 'diet', ...A_DIET_PLAN };
    await expect(save(collector, care)).rejects.toMatchObject({ status: 403 });
    for (let count = 0; count < MOST_PLAN_TEMPLATES; count++) await save(collector, diet);
    await expect(save(collector, diet)).rejects.toMatchObject({ code: 'too_many_templates' });
  });
});
