import { accountRoutes, logRoutes, MINUTE_MS, plusMs } from '@stepwell/domain';
import { it } from 'vitest';
import { logMeal } from '../scenes/nutrition.ts';
import { prescribe } from '../scenes/prescribing.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { downloadFile } from './steps/files.ts';
import { remindersOf } from './steps/reminders.ts';
import { logWeight } from './steps/weight.ts';

const clinic = await startBrowserClinic();

async function openSettings(member) {
  const app = await clinic.open(member);
  await app.tap(/^Settings/);
  return app;
}

const readDeviceStorage = app =>
  app.page.evaluate(() => JSON.stringify([globalThis.localStorage, globalThis.sessionStorage]));

it('acceptance 11: after typing DELETE, signing in again starts onboarding', async () => {
  const member = await clinic.addMember();
  const app = await openSettings(member);
  await app.tap('Delete account');
  await expect(app.button('Delete')).toBeDisabled();
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.tap('Delete');

  await app.signIn(member.email);
  await expect(app.field('Date of birth')).toHaveValue('');
});

it('wipes another phone of a deleted account, pending records and reminders too', async () => {
  const member = await clinic.addMember();
  await prescribe(clinic, member);
  const app = await clinic.open(member);
  await expect.poll(() => remindersOf(app, 'dose')).not.toEqual([]);
  await app.setOffline(true);
  await logWeight(app, '99.4', '2027-01-06');
  await expect.poll(() => readDeviceStorage(app)).toContain('99.4');

  await member.api(accountRoutes.remove, { body: { confirm: 'DELETE' } });
  await app.setOffline(false);
  await expect.poll(() => readDeviceStorage(app)).not.toContain(member.id);
  await expect.poll(() => remindersOf(app, 'dose')).toEqual([]);
});

it('exports twice in one day as two files, the second without the deleted meals', async () => {
  const member = await clinic.addMember();
  for (const id of ['first', 'second', 'third']) await logMeal(member, {}, id);
  const app = await openSettings(member);
  const before = await downloadFile(app, app.row('Export data'));

  await clinic.travelTo(plusMs(clinic.clock.now(), MINUTE_MS));
  await member.api(logRoutes.remove, {
    params: { type: 'meal', id: 'first' },
    query: { editedAt: clinic.clock.now() },
  });
  const after = await downloadFile(app, app.row('Export data'));

  expect(after.name).not.toBe(before.name);
  expect([before, after].map(({ content }) => JSON.parse(content).mealLogs.length)).toEqual([3, 2]);
});

it('exports a record that has not reached the server', async () => {
  const app = await clinic.open(await clinic.addMember());
  await app.page.route('**/logs/**', route => route.abort());
  await logWeight(app, '99.4', '2027-01-06');
  await app.tap(/^Settings/);
  const { content } = await downloadFile(app, app.row('Export data'));
  expect(JSON.parse(content).pending.logs).toMatchObject([{ weightKg: 99.4 }]);
});

it('hands over the treatment summary as a PDF', async () => {
  const app = await openSettings(await clinic.addMember());
  expect((await downloadFile(app, app.row('Treatment summary'))).content).toMatch(/^%PDF/);
});

it('recalculates BMI on Today after the height is corrected', async () => {
  const app = await openSettings(await clinic.addMember());
  await app.row('Edit profile').click();
  await app.fill({ Height: '200' });
  await app.tap('Save profile');
  await app.tap('Back');
  await expect(app.row('Weight', 'BMI 25.0')).toBeVisible();
});
