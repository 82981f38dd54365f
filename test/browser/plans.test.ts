import { beforeEach, it } from 'vitest';
import { A_FOOD, logMeal } from '../scenes/nutrition.ts';
import { publishCarePlan, publishDietPlan } from '../scenes/plans.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { DESKTOP, SMALL_PHONE } from '../support/screens.js';
import { openRecord, openRecordTab } from './steps/caseload.ts';
import { openPlan, publishPlan } from './steps/plans.ts';

const clinic = await startBrowserClinic();
beforeEach(() => clinic.travelTo('2027-01-07T08:00:00Z'));

const expectAccessible = async app => expect(await app.accessibilityFaults()).toEqual([]);

it('acceptance 10: the coach edits the diet plan, and the member sees version 2 with version 1 under history', async () => {
  const member = await clinic.addMember({ displayName: 'Dita Moss' });
  const phone = await clinic.open(member);
  await openPlan(phone, 'Diet plan');
  await expect(phone.text('Cal Brook is preparing your diet plan')).toBeVisible();
  await publishDietPlan(clinic.coach, member, { reason: 'To get you started.' });

  const coach = await clinic.open(clinic.coach);
  await openRecord(coach, member, 'Plan');
  await coach.radio('Care plan').click();
  await expect(coach.text('Dr. Ida Fenn writes this plan.')).toBeVisible();
  await expect(coach.button('Write care plan')).toBeHidden();
  await coach.radio('Diet plan').click();
  await coach.tap('Revise diet plan');
  await coach.tap('Remove dinner suggestion 1');
  await coach.tap('Add a breakfast suggestion');
  await coach.fill({ 'Breakfast suggestion 2': 'Eggs on toast' });
  await expectAccessible(coach);
  await publishPlan(coach, 'More protein early on.');

  await expect(phone.text('Version 2 · 7 January')).toBeVisible();
  await expect(phone.text('Added to breakfastEggs on toast')).toBeVisible();
  await expect(phone.text('Removed from dinnerBaked cod with greens')).toBeVisible();
  await expect(phone.heading('History')).toBeVisible();
  await expectAccessible(phone);

  await phone.row('Version 1', '100.0 kg', 'To get you started.').click();
  await expect(phone.heading('Diet plan, version 1')).toBeVisible();
  await expect(phone.text('Baked cod with greens')).toBeVisible();
  await expect(phone.text('Eggs on toast')).toBeHidden();
  await expect(phone.button('Start from this version')).toBeHidden();
  await expectAccessible(phone);
});

it('flags a 5 % milestone until the doctor publishes version 2, which the member sees and acknowledges', async () => {
  const member = await clinic.addMember({ displayName: 'Milo Stone' });
  await publishCarePlan(clinic.doctor, member);
  await member.log('food', 'hotpot', A_FOOD);
  await logMeal(member, { foodId: 'hotpot', grams: 875 });
  await clinic.travelTo('2027-01-08T08:00:00Z');
  await member.log('weight', '2027-01-08', { date: '2027-01-08', weightKg: 95 });
  await member.log('acknowledgement', 'percent_lost:5', { seenAt: clinic.clock.now() });
  const phone = await clinic.open(member);
  const doctor = await clinic.open(clinic.doctor, { viewport: DESKTOP });

  await openRecord(doctor, member);
  await expect(doctor.text('Plan review due: 5% lost')).toBeVisible();
  await doctor.tap('Revise plan');
  await expect(doctor.text('−5.0 kg since version 1')).toBeVisible();
  await doctor.fill({ Calories: '1,600', Plan: 'Eat three regular meals. Swim on Sundays.' });
  await expect(doctor.text('The macros add up to 1,865 kcal. That is 265 over')).toBeVisible();
  await expectAccessible(doctor);
  await publishPlan(doctor, 'Your first 5%.');
  await expect(doctor.row('Care plan, version 2', 'Not read yet')).toBeVisible();
  await expect(doctor.text('Plan review due: 5% lost')).toBeHidden();

  await expect(phone.heading('Your care plan has changed')).toBeVisible();
  for (const words of [
    '1,900 kcal → 1,600 kcal',
    'RemovedWalk after dinner.',
    'AddedSwim on Sundays.',
    '“Your first 5%.”',
  ])
    await expect(phone.text(words)).toBeVisible();
  await expectAccessible(phone);
  await phone.tap('I’ve read this update');
  await expect(phone.heading('Your care plan has changed')).toBeHidden();
  await expect(doctor.row('Care plan, version 2', 'Read 8 Jan')).toBeVisible();
  await expect(doctor.text(/^v2$/)).toBeVisible();

  await phone.row('Calories').click();
  await phone.tab('Thu 7 January').click();
  await expect(phone.text(/1,900/)).toBeVisible();
  await expect(phone.text('150 kcal under target')).toBeVisible();
});

it('shows long text, emoji and markup as written, offline too', async () => {
  const member = await clinic.addMember();
  const text = `<script>alert(1)</script> <b>5 < 6 &amp; more</b> 👩🏽‍⚕️\n\n${'Unbroken'.repeat(40)} ${'Keep going. '.repeat(1200)}The end.`;
  await publishCarePlan(clinic.doctor, member, { text });
  const phone = await clinic.open(member, { viewport: SMALL_PHONE });
  await phone.row('Your care plan is ready').waitFor();
  await phone.setOffline(true);
  await phone.row('Your care plan is ready').click();

  const shown = phone.text('The end.');
  expect(await shown.textContent()).toBe(text);
  expect(await shown.evaluate(({ scrollWidth }) => scrollWidth)).toBeLessThan(SMALL_PHONE.width);
  await phone.tap('I’ve read this plan');
  await expect(phone.tab('Plan')).toBeVisible();
});

it('brings a review and a "no change needed" to the member', async () => {
  const member = await clinic.addMember({ displayName: 'Reva Lund' });
  await publishCarePlan(clinic.doctor, member, { reviewOn: '2027-01-14' });
  await clinic.travelTo('2027-01-14T08:00:00Z');
  await member.log('weight', '2027-01-14', { date: '2027-01-14', weightKg: 98.8 });
  const phone = await clinic.open(member);
  const doctor = await clinic.open(clinic.doctor);

  await openRecord(doctor, member);
  await doctor.tap('Write review');
  await expect(doctor.text('−1.2 kg')).toBeVisible();
  await doctor.fill({ Review: 'A steady week.', 'Recommendation 1': 'Drink more water.' });
  await expectAccessible(doctor);
  await doctor.tap('Publish review');
  await doctor.tap('Publish');

  await phone.row('New progress review').click();
  for (const words of ['A steady week.', 'Drink more water.', '−1.2 kg'])
    await expect(phone.text(words)).toBeVisible();
  await expectAccessible(phone);
  await phone.tap('Back');
  await expect(phone.row('New progress review')).toBeHidden();

  await openRecordTab(doctor, 'Plan');
  await expect(doctor.text('Plan review due: set for 14 Jan')).toBeVisible();
  await expectAccessible(doctor);
  await doctor.tap('No change needed');
  await doctor.fill({ 'Note to Reva': 'It is working.' });
  await expectAccessible(doctor);
  await doctor.tap('Keep this version');
  await expect(doctor.text('Plan review due')).toBeHidden();

  await openPlan(phone);
  for (const words of [
    'Checked 14 Jan: no change needed',
    'It is working.',
    'Next review: 8 Apr',
    'Drink more water.',
  ])
    await expect(phone.text(words)).toBeVisible();
});
