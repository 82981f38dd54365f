import { beforeEach, it } from 'vitest';
import { A_FOOD, logMeal, mealsOf } from '../scenes/nutrition.ts';
import { publishCarePlan } from '../scenes/plans.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { openRecord } from './steps/caseload.ts';
import { addMeal, openFoodDiary, pickFood } from './steps/nutrition.ts';

const clinic = await startBrowserClinic();
beforeEach(() => clinic.travelTo('2027-01-07T08:00:00Z'));

const dayTotal = app => app.page.getByRole('group', { name: 'Day total' });

async function openDiary(member, options) {
  const app = await clinic.open(member, options);
  await openFoodDiary(app);
  return app;
}

it('acceptance 3: 150 g of a food with 200 kcal per 100 g raises the day by 300 kcal', async () => {
  const member = await clinic.addMember();
  const app = await clinic.open(member);
  await app.row('Calories', 'Log your first meal').click();
  await addMeal(app, 'breakfast', 'Apple', '100');
  await expect(dayTotal(app)).toHaveText(/^61kcal/);

  await app.tap('Add to lunch');
  await app.tap('Create food');
  await app.fill({ Name: 'Lentil bake', 'Calories per 100 g': '2000', Protein: '9,5' });
  await app.tap('Save food');
  await expect(app.text('Enter an amount from 0 to 950 kcal.')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.fill({ 'Calories per 100 g': '200' });
  await app.tap('Save food');
  await app.fill({ Portion: '150' });
  await app.tap('Add 150 g · 300 kcal');

  await expect(dayTotal(app)).toHaveText('361kcalProtein14 gCarbs15 gFat0 g');
  expect(await app.accessibilityFaults()).toEqual([]);
  await expect.poll(() => mealsOf(member)).toMatchObject([{ kcal: 61 }, { kcal: 300 }]);
  await app.tap('Back');
  await expect(app.row('Calories', '361 kcal', 'Protein', '14 g')).toBeVisible();
});

it('offers a swap that suits the member, and searches, logs, edits and deletes offline', async () => {
  const member = await clinic.addMember({ foodPrefs: ['vegetarian'] });
  const app = await openDiary(member, { colorScheme: 'dark' });
  await app.setOffline(true);
  await pickFood(app, 'dinner', 'Hamburger');
  await expect(app.text(/\d+ kcal less/)).toBeVisible();
  await expect(app.button('Swap to Turkey burger')).toBeHidden();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.tap('Swap to Veggie burger');
  await app.fill({ Portion: '2001' });
  await app.tap('Add food');
  await expect(app.text('Enter a portion from 1 to 2,000 g.')).toBeVisible();
  await app.fill({ Portion: '130' });
  await app.row('Add 130 g').click();

  await app.row('Veggie burger', '130').click();
  await app.fill({ Portion: '62,5' });
  await app.radio('Lunch').click();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.tap('Save meal');
  await addMeal(app, 'snack', 'Banana', '120');
  await app.row('Banana', '120').click();
  await app.tap('Delete entry');
  await app.tap('Delete');
  await expect(app.text('Pending')).toBeVisible();

  await app.setOffline(false);
  await expect(app.text(/Pending|Retry sync/)).toBeHidden();
  await expect
    .poll(() => mealsOf(member))
    .toMatchObject([{ name: 'Veggie burger', slot: 'lunch', grams: 62.5 }]);
});

it('leaves yesterday’s meal as it was when its food is changed', async () => {
  const member = await clinic.addMember();
  await member.log('food', 'hotpot', { ...A_FOOD, kcalPer100g: 150 });
  await logMeal(member, { date: '2027-01-06', foodId: 'hotpot', grams: 180 });
  const app = await openDiary(member);
  await app.tap('Add to lunch');
  await app.text(A_FOOD.name).click();
  await app.tap('Edit this food');
  await app.fill({ 'Calories per 100 g': '210' });
  await app.tap('Save food');
  await app.tap('Add 180 g · 378 kcal');

  await expect(dayTotal(app)).toHaveText(/^378kcal/);
  await app.tab('Wed 6 January').click();
  await expect(dayTotal(app)).toHaveText(/^270kcal/);
});

it('judges a past day by the plan that was in force on it', async () => {
  await clinic.travelTo('2026-12-20T08:00:00Z');
  const member = await clinic.addMember();
  await publishCarePlan(clinic.doctor, member, { kcalTarget: 1900 });
  await clinic.travelTo('2027-01-06T08:00:00Z');
  await publishCarePlan(clinic.doctor, member, { kcalTarget: 1600 });
  for (const date of ['2026-12-28', '2027-01-06']) await logMeal(member, { date, kcal: 1750 });

  const app = await clinic.open(member);
  await app.row('Calories', '1,750', '1,600').click();
  await expect(dayTotal(app)).toHaveText(/^1,750of 1,600 kcal.*150 kcal over target$/);
  await app.tap('Choose a day');
  await app.fill({ Date: '2027-01-07' });
  await app.tap('Show this day');
  await expect(app.text('Choose today or an earlier day.')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.fill({ Date: '2026-12-28' });
  await app.tap('Show this day');
  await expect(dayTotal(app)).toHaveText(/^1,750of 1,900 kcal.*150 kcal under target$/);

  await addMeal(app, 'snack', 'Apple', '100');
  await expect(dayTotal(app)).toHaveText(/^1,811of 1,900 kcal/);
  await app.tap('Back to today');
  await expect(dayTotal(app)).toHaveText(/^1,750of 1,600 kcal/);
  await clinic.travelTo('2027-01-07T00:01:00Z');
  await expect(dayTotal(app)).toHaveText(/^0of 1,600 kcal/);
});

it('saves one meal for three taps and a lost answer, and a second when it is meant', async () => {
  const member = await clinic.addMember();
  await member.log('food', 'hotpot', A_FOOD);
  const app = await openDiary(member);
  const loseAnswer = route => route.fetch().then(() => route.abort());
  await app.page.route('**/logs/**', loseAnswer, { times: 1 });
  await pickFood(app, 'dinner', A_FOOD.name);
  await app.fill({ Portion: '160' });
  await app
    .button('Add 160 g · 320 kcal')
    .evaluate(button => [1, 2, 3].forEach(() => button.click()));
  await expect(dayTotal(app)).toHaveText(/^320kcal/);
  await expect(app.text(/Pending|Retry sync/)).toBeHidden();
  expect(await mealsOf(member)).toHaveLength(1);

  await addMeal(app, 'dinner', A_FOOD.name, '160');
  await expect(dayTotal(app)).toHaveText(/^640kcal/);
  await expect.poll(() => mealsOf(member)).toHaveLength(2);
});

it.each([
  ['America/Los_Angeles', '2027-01-06T05:30:00Z'],
  ['Pacific/Auckland', '2027-01-04T18:00:00Z'],
])('dates a meal by the member’s own day in %s', async (timeZone, now) => {
  await clinic.travelTo(now);
  const member = await clinic.addMember({ timeZone });
  await addMeal(await openDiary(member, { timezoneId: timeZone }), 'snack', 'Apple', '62.5');
  await expect
    .poll(() => mealsOf(member, clinic.doctor))
    .toMatchObject([{ date: '2027-01-05', grams: 62.5 }]);
});

it('shows staff the diary read-only on the member’s day, and the member the coach’s comment', async () => {
  const timezoneId = 'Pacific/Honolulu';
  const member = await clinic.addMember({ displayName: 'Kai Marsh', timeZone: timezoneId });
  await logMeal(member, { date: '2027-01-06', grams: 200 });
  const app = await openDiary(member, { timezoneId });
  const coach = await clinic.open(clinic.coach);
  await openRecord(coach, member, 'Food');
  await expect(dayTotal(coach)).toHaveText(/^122kcal/);
  await expect(coach.text('Apple')).toBeVisible();
  await expect(coach.button(/Apple|Add to/)).toBeHidden();
  expect(await coach.accessibilityFaults()).toEqual([]);

  await coach.tap('Comment on this day');
  await coach.fill({ Comment: 'Add some <b>protein</b> at lunch.' });
  expect(await coach.accessibilityFaults()).toEqual([]);
  await coach.tap('Send comment');
  for (const device of [coach, app])
    await expect(device.text('Cal: Add some <b>protein</b> at lunch.')).toBeVisible();
  await app.tab('Tue 5 January').click();
  await expect(app.text('Cal:')).toBeHidden();
});
