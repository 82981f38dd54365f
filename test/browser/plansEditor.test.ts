import { draftRoutes, planRoutes } from '@stepwell/domain';
import { beforeEach, it } from 'vitest';
import { publishCarePlan, publishDietPlan } from '../scenes/plans.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { openRecord } from './steps/caseload.ts';
import { publishPlan } from './steps/plans.ts';

const clinic = await startBrowserClinic();
beforeEach(() => clinic.travelTo('2027-01-07T08:00:00Z'));

const itemsOf = async (staff, route, { id }) => (await staff.api(route, { params: { id } })).items;

it('writes a plan from templates and earlier versions, questioning odd targets', async () => {
  const member = await clinic.addMember({ displayName: 'Tem Platt', foodPrefs: ['vegan'] });
  const app = await clinic.open(clinic.doctor);
  await openRecord(app, member, 'Plan');
  await app.tap('Write care plan');
  await expect(app.text('Vegan')).toBeVisible();
  await expect(app.text('2,720 kcal a day, 1,750 at rest')).toBeVisible();
  await app.fill({
    Calories: '110',
    Protein: '90',
    Carbs: '100',
    Fat: '40',
    Water: '2,000',
    Steps: '6000',
    Plan: 'Small meals.',
  });
  await app.tap('Preview and publish');
  await expect(app.text('Enter a target from 500 to 6,000 kcal.')).toBeVisible();

  await app.fill({ Calories: '1500' });
  await app.tap('Templates');
  await app.fill({ 'Template name': 'Strat' });
  await app.tap('Save this plan as a template');
  await app.tap('Rename Strat');
  await app.fill({ 'New name': 'Start' });
  await app.tap('Rename');
  await expect(app.button('Use Start')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.tap('Close');

  await app.fill({ Calories: '1100' });
  await app.tap('Preview and publish');
  await app.tap('Publish');
  await expect(app.text('Confirm the low targets, or change them.')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.checkbox(/^These low targets are intended/).click();
  await app.tap('Publish');

  await app.tap('Revise care plan');
  await app.tap('Preview and publish');
  await expect(app.text('Nothing differs from version 1')).toBeVisible();
  await app.tap('Close');
  await app.tap('Templates');
  await app.tap('Use Start');
  await publishPlan(app, 'That was too little.');

  await app.row('Version 1').click();
  await app.tap('Start from this version');
  await expect(app.field('Calories')).toHaveValue('1100');
  await app.tap('Templates');
  await app.tap('Delete Start');
  await app.tap('Delete');
  await expect(app.text('No templates yet.')).toBeVisible();
  await app.tap('Close');
  await app.fill({ Calories: '1300' });
  await publishPlan(app, 'Halfway.');

  const versions = await itemsOf(member, planRoutes.carePlans, member);
  expect(versions.map(({ kcalTarget }) => kcalTarget)).toEqual([1100, 1500, 1300]);
  await expect(app.button('Revise care plan')).toBeVisible();
});

it('refuses to publish over an unseen version, and keeps the draft', async () => {
  const member = await clinic.addMember({ displayName: 'Stella Vance' });
  await publishDietPlan(clinic.coach, member);
  const app = await clinic.open(clinic.coach);
  await openRecord(app, member);
  await app.tap('Revise plan');
  await app.fill({ 'Lunch suggestion 1': 'Lentil soup' });
  await expect(app.text('Draft saved')).toBeVisible();
  await publishDietPlan(clinic.doctor, member, {
    meals: [{ slot: 'snack', suggestion: 'Walnuts' }],
  });

  await app.page.reload();
  await expect(app.heading('Version 2 was published while you were writing')).toBeVisible();
  await app.tap('Preview and publish');
  await app.fill({ Reason: 'A warm lunch.' });
  await app.tap('Publish');
  await expect(app.text('Dr. Ida Fenn has published version 2 meanwhile.')).toBeVisible();

  await app.tap('I’ve read version 2');
  await expect(app.text('Removed from snackWalnuts')).toBeVisible();
  await app.tap('Publish');
  await expect(app.text('Version 3 published.')).toBeVisible();
  const versions = await itemsOf(member, planRoutes.dietPlans, member);
  expect(versions[2].meals).toContainEqual({ slot: 'lunch', suggestion: 'Lentil soup' });
});

it('loses no draft to a lost connection or an expired sign-in, and shows it to nobody else', async () => {
  const member = await clinic.addMember({ displayName: 'Dara Finch' });
  await publishCarePlan(clinic.doctor, member);
  const savedText = async () =>
    (await itemsOf(clinic.doctor, draftRoutes.list, member))[0]?.values.text;
  const app = await clinic.open(clinic.doctor);
  await openRecord(app, member);
  await app.tap('Write review');
  await app.field('Review').waitFor();

  await app.setOffline(true);
  await app.fill({ Review: 'Written in the lift.' });
  await expect(app.text('Not saved yet.')).toBeVisible();
  await app.tap('Back');
  await app.setOffline(false);
  await expect.poll(savedText).toBe('Written in the lift.');

  await app.tap('Write review');
  await app.field('Review').waitFor();
  await app.setOffline(true);
  await app.fill({ Review: 'Written overnight.' });
  await clinic.travelTo('2027-01-08T08:00:00Z');
  await app.setOffline(false);

  await app.signIn(clinic.coach.email);
  await openRecord(app, member);
  await app.tap('Write review');
  await expect(app.field('Review')).toHaveValue('');
  await clinic.travelTo('2027-01-09T08:00:00Z');
  await app.setOffline(true);
  await app.setOffline(false);

  await app.signIn(clinic.doctor.email);
  await openRecord(app, member);
  await app.tap('Write review');
  await expect(app.field('Review')).toHaveValue('Written overnight.');
  await expect.poll(savedText).toBe('Written overnight.');
  expect(await itemsOf(clinic.coach, draftRoutes.list, member)).toEqual([]);

  await app.tap('Discard draft');
  await app.tap('Discard');
  await expect.poll(savedText).toBeUndefined();
});
