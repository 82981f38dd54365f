import { datesIn, logRoutes, profileRoutes } from '@stepwell/domain';
import { beforeEach, it } from 'vitest';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { logWeight } from './steps/weight.ts';

const clinic = await startBrowserClinic();
beforeEach(() => clinic.travelTo('2027-01-07T08:00:00Z'));

async function weightsOf(member) {
  const { items } = await member.api(logRoutes.ofMember, {
    params: { id: member.id, type: 'weight' },
    query: {},
  });
  return Object.fromEntries(items.map(({ date, weightKg }) => [date, weightKg]));
}

async function memberWith(weights, profile) {
  const member = await clinic.addMember(profile);
  for (const [date, weightKg] of Object.entries(weights))
    await member.log('weight', date, { date, weightKg });
  return member;
}

async function openWeight(member, options) {
  const app = await clinic.open(member, options);
  await app.tab('Progress').click();
  return app;
}

it('acceptance 2: 95 kg shows the 5 % card once, and 94.9 kg the next day shows nothing', async () => {
  const member = await clinic.addMember();
  const app = await openWeight(member);
  await app.row('Today', '100.0 kg').click();
  await app.tap('Delete entry');
  await app.tap('Delete');
  await expect(app.text('No weights yet')).toBeVisible();

  await logWeight(app, '95');
  await expect(app.text('Your first 5%, Robin')).toBeVisible();
  await expect(app.page.getByTestId('medal')).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.tap('Keep going');

  await clinic.travelTo('2027-01-08T08:00:00Z');
  await expect(app.row('Yesterday', '95.0 kg')).toBeVisible();
  await logWeight(app, '94.9');
  const second = await openWeight(member);
  for (const device of [app, second]) {
    await expect(device.row('Today', '94.9 kg')).toBeVisible();
    await device.page.clock.runFor(2000);
    await expect(device.dialog('Milestone')).toBeHidden();
  }
});

it('celebrates a milestone that a corrected typo had already shown', async () => {
  const app = await openWeight(await clinic.addMember());
  const editWeight = async (from, to) => {
    await app.row('Today', `${from}.0 kg`).click();
    await app.fill({ Weight: to });
    await app.tap('Save weight');
  };
  await editWeight('100', '95');
  await app.tap('Keep going');
  await editWeight('95', '99');

  await editWeight('99', '94');
  await expect(app.text('Your first 5%, Robin')).toBeVisible();
});

it('goes back to a date in a long list of entries', async () => {
  const dates = datesIn({ from: '2026-11-01', to: '2026-12-31' });
  const app = await openWeight(
    await memberWith(Object.fromEntries(dates.map(date => [date, 101]))),
  );
  await app.tap('See all entries');
  await app.fill({ 'Go back to a date': '2026-11-02' });
  await expect(app.row('Sun 1 Nov', '101.0 kg')).toBeInViewport();
});

it('acceptance 12: a goal that gives BMI 17 cannot be saved', async () => {
  const member = await clinic.addMember();
  const app = await openWeight(member);
  await app.tap('Set goal');
  await app.fill({ 'Goal weight': '55.1' });
  await expect(app.text('17.0 at goal')).toBeVisible();
  await app.tap('Save goal');

  await expect(app.text('A goal cannot give a BMI below 18.5.')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  expect(await member.api(profileRoutes.get)).toMatchObject({ goalWeightKg: 80 });
});

it('warns of a goal that needs more than 1 kg a week, and saves one made offline', async () => {
  const member = await clinic.addMember();
  const app = await openWeight(member);
  await app.setOffline(true);
  await app.tap('Set goal');
  await app.fill({ 'Goal weight': '90', 'Target date': '2027-02-04' });
  await expect(app.text('It needs about 2.5 kg a week.')).toBeVisible();
  await app.tap('Use 18 Mar 2027 instead');
  await expect(app.text('That is about 1.0 kg a week.')).toBeVisible();
  await app.tap('Save goal');
  await expect(app.text('10.0 kg to goal')).toBeVisible();

  await app.setOffline(false);
  await expect
    .poll(() => member.api(profileRoutes.get))
    .toMatchObject({ goalWeightKg: 90, goalDate: '2027-03-18' });
});

it('replaces the day’s entry only after asking, and reads a decimal comma', async () => {
  const member = await clinic.addMember();
  const app = await clinic.open(member);
  await logWeight(app, '98,6');
  await expect(app.text('Today already has 100.0 kg. Replace it with 98.6 kg?')).toBeVisible();
  await app.tap('Cancel');
  expect(await weightsOf(member)).toEqual({ '2027-01-07': 100 });

  await app.tap('Save weight');
  await app.tap('Replace');
  await expect.poll(() => weightsOf(member)).toEqual({ '2027-01-07': 98.6 });
});

it('asks whether a weight far from the trend is right', async () => {
  const member = await memberWith({ '2027-01-04': 100.4, '2027-01-05': 100.1 });
  const app = await clinic.open(member);
  await logWeight(app, '109.9', '2027-01-06');
  await expect(app.dialog('Is that right?')).toContainText('around 100.1 kg');
  await app.tap('Change it');
  await expect(app.field('Weight')).toHaveValue('109.9');
  await app.tap('Save weight');
  await app.tap('Yes, save it');
  await expect.poll(() => weightsOf(member)).toMatchObject({ '2027-01-06': 109.9 });
});

it('keeps an edited entry on its date, and moves it only when told to', async () => {
  const member = await memberWith({ '2026-12-20': 99.4 }, { timeZone: 'America/Los_Angeles' });
  const app = await openWeight(member, { timezoneId: 'America/Los_Angeles' });
  await app.row('Sun 20 Dec', '99.4 kg').click();
  await app.fill({ Weight: '99.1' });
  await app.tap('Save weight');
  await expect.poll(() => weightsOf(member)).toEqual({ '2026-12-20': 99.1, '2027-01-07': 100 });

  await app.row('Sun 20 Dec', '99.1 kg').click();
  await app.fill({ Date: '2026-12-18' });
  await app.tap('Save weight');
  await expect.poll(() => weightsOf(member)).toEqual({ '2026-12-18': 99.1, '2027-01-07': 100 });
});

it('says what is wrong at the field, and asks before discarding', async () => {
  const app = await clinic.open(await clinic.addMember());
  await logWeight(app, '9o');
  await expect(app.text('Use digits only')).toBeVisible();
  await app.fill({ Weight: '301' });
  await expect(app.text('Enter a weight from 30 to 300 kg.')).toBeVisible();
  await app.fill({ Weight: '99', Date: '2027-01-08' });
  await app.tap('Save weight');
  await expect(app.text('This cannot be in the future.')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);

  await app.tap('Close');
  await app.tap('Keep editing');
  await expect(app.field('Weight')).toHaveValue('99');
});

it('draws one point and a level line, and reads out the day that is touched', async () => {
  const member = await clinic.addMember();
  const app = await openWeight(member);
  const chart = app.page.getByRole('img', { name: /^Weight chart/ });
  await expect(chart).toHaveAccessibleName(/1 entry.*Goal 80\.0 kg/);
  await expect(chart.locator('circle')).toBeVisible();
  expect(await chart.innerHTML()).not.toContain('NaN');

  for (const date of ['2026-12-20', '2026-12-28'])
    await member.log('weight', date, { date, weightKg: 100 });
  await expect(chart).toHaveAccessibleName(/3 entries/);
  expect(await chart.innerHTML()).not.toContain('NaN');
  await chart.click({ position: { x: 45, y: 100 } });
  await expect(app.text('Sun 20 Dec · 100.0 kg')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
});
