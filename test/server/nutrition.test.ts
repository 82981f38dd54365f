import { randomUUID } from 'node:crypto';
import { logRoutes, nutritionRoutes } from '@stepwell/domain';
import { describe, expect, it } from 'vitest';
import { threadOf } from '../scenes/chat.ts';
import { A_FOOD, APPLE, commentOnDiary, logMeal, mealsOf } from '../scenes/nutrition.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const refusalAt = field => ({ status: 400, errors: { [field]: expect.any(String) } });

async function memberWithFood(fields) {
  const member = await clinic.addMember();
  await member.log('food', 'hotpot', { ...A_FOOD, ...fields });
  return member;
}

describe('a meal', () => {
  it('takes its name and values from a bundled food', async () => {
    const meal = await logMeal(await clinic.addMember(), { grams: 200 });
    expect(meal).toMatchObject({ name: 'Apple', kcal: 122, protein: 0.34, carbs: 29.6, fat: 0.3 });
  });

  it('takes them from an own food, even one later in the same batch', async () => {
    const member = await clinic.addMember();
    const changes = [
      { type: 'meal', id: 'm', date: '2027-01-07', slot: 'dinner', foodId: 'f', grams: 150 },
      { type: 'food', id: 'f', ...A_FOOD },
    ].map(change => ({ ...change, editedAt: clinic.clock.now() }));
    await member.api(logRoutes.push, { body: { changes } });
    expect(await mealsOf(member)).toMatchObject([{ name: A_FOOD.name, kcal: 300, protein: 15 }]);
  });

  it('keeps the values that it comes with, whether or not its food is known', async () => {
    const member = await clinic.addMember();
    const values = { kcal: 70, protein: 1, carbs: 16, fat: 0 };
    expect(await logMeal(member, values)).toMatchObject({ name: 'Apple', ...values });
    expect(await logMeal(member, { foodId: 'gone', ...values })).toMatchObject(values);
  });

  it('is not rewritten by a change to its food, when resent or edited', async () => {
    const member = await memberWithFood({ kcalPer100g: 150 });
    const helping = { foodId: 'hotpot', grams: 180 };
    const yesterday = { ...helping, date: '2027-01-06', editedAt: clinic.clock.now() };
    const first = await logMeal(member, yesterday, 'old');
    await member.log('food', 'hotpot', { ...A_FOOD, name: 'Richer hotpot', kcalPer100g: 210 });

    expect(await logMeal(member, yesterday, 'old')).toEqual({ ...first, kcal: 270 });
    expect(await logMeal(member, helping)).toMatchObject({ name: 'Richer hotpot', kcal: 378 });
    const halved = { ...yesterday, grams: 90, editedAt: clinic.clock.now() };
    expect(await logMeal(member, halved, 'old')).toMatchObject({ name: A_FOOD.name, kcal: 135 });
  });

  it('cannot read another member’s food', async () => {
    await memberWithFood();
    const meal = logMeal(await clinic.addMember(), { foodId: 'hotpot' });
    await expect(meal).rejects.toMatchObject(refusalAt('foodId'));
  });

  it.each([
    ['grams', 0.9],
    ['grams', 2001],
    ['slot', 'brunch'],
    ['date', '2027-01-08'],
    ['kcal', -1],
  ])('is refused with %s of %s', async (field, value) => {
    const meal = logMeal(await clinic.addMember(), { [field]: value });
    await expect(meal).rejects.toMatchObject(refusalAt(field));
  });
});

it.each([
  ['name', ' '],
  ['kcalPer100g', 951],
  ['proteinG', -1],
  ['fatG', 80],
])('refuses an own food with %s of "%s"', async (field, value) => {
  await expect(memberWithFood({ [field]: value })).rejects.toMatchObject(refusalAt(field));
});

describe('the food search', () => {
  const search = async (member, q) =>
    (await member.api(nutritionRoutes.foods, { query: { q } })).items;

  it('answers with the plain food first', async () => {
    const [first] = await search(await clinic.addMember(), 'Apples');
    expect(first).toMatchObject({
      id: APPLE,
      name: 'Apple',
      kcalPer100g: 61,
      alternativeFoodIds: [],
    });
  });

  it('shows an own food to its owner alone, until it is deleted', async () => {
    const member = await memberWithFood({ name: 'Xacuti', alternativeFoodIds: [APPLE] });
    expect(await search(member, 'xacuti')).toMatchObject([
      { id: 'hotpot', ownerId: member.id, alternativeFoodIds: [APPLE] },
    ]);
    expect(await search(await clinic.addMember(), 'xacuti')).toEqual([]);

    await member.send('DELETE', `/logs/food/hotpot?editedAt=${clinic.clock.now()}`);
    expect(await search(member, 'xacuti')).toEqual([]);
  });

  it('refuses a query of more than 80 characters', async () => {
    await expect(search(clinic.coach, 'a'.repeat(81))).rejects.toMatchObject(refusalAt('q'));
  });
});

describe('a coach’s comment', () => {
  it('reaches the diary and the coach’s thread once, however often it is sent', async () => {
    const member = await clinic.addMember();
    const comment = { id: randomUUID(), date: '2027-01-06', text: 'Plenty of protein!' };
    await Promise.all([1, 2].map(() => commentOnDiary(clinic.coach, member, comment)));

    const { items } = await member.api(nutritionRoutes.comments, { params: { id: member.id } });
    expect(items).toMatchObject([{ ...comment, authorName: 'Cal Brook' }]);
    expect((await threadOf(member, 'coach')).lastMessage).toMatchObject({
      seq: 1,
      text: 'On your food diary for Wednesday 6 January: Plenty of protein!',
    });
  });

  it('cannot be about a day that the member has not reached', async () => {
    const member = await clinic.addMember({ timeZone: 'Pacific/Honolulu' });
    const comment = commentOnDiary(clinic.coach, member, { date: '2027-01-07', text: 'Good.' });
    await expect(comment).rejects.toMatchObject(refusalAt('date'));
  });
});
