import { logRoutes } from '@stepwell/domain';
import { beforeEach, it } from 'vitest';
import { logMeal } from '../scenes/nutrition.ts';
import { publishCarePlan } from '../scenes/plans.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { openRecord } from './steps/caseload.ts';
import { logGlassOfWater } from './steps/metrics.ts';
import { logWeight } from './steps/weight.ts';

const clinic = await startBrowserClinic();
beforeEach(() => clinic.travelTo('2027-01-07T08:00:00Z'));

async function stored(member, type) {
  return (await member.api(logRoutes.ofMember, { params: { id: member.id, type }, query: {} }))
    .items;
}

it('acceptance 7: water logged offline syncs on reconnecting, and its pending flag clears', async () => {
  const member = await clinic.addMember();
  const app = await clinic.open(member);
  await app.row('Water', 'Log your first glass').click();
  await app.setOffline(true);
  await app.tap('+250 ml');
  await expect(app.text('Pending')).toBeVisible();
  await app.tap('+500 ml');
  await app.tap('Undo');
  expect(await stored(member, 'water')).toEqual([]);
  expect(await app.accessibilityFaults()).toEqual([]);

  await app.setOffline(false);
  await expect.poll(() => stored(member, 'water')).toMatchObject([{ ml: 250 }]);
  await expect(app.text(/Pending|Retry sync/)).toBeHidden();
  await app.tap('Back');
  await expect(app.row('Water', '250', 'ml today')).toBeVisible();
  await publishCarePlan(clinic.doctor, member, { waterTargetMl: 2200 });
  await expect(app.row('Water', '250', 'of 2,200 ml')).toBeVisible();
});

it('starts a new day’s water at midnight with the app open', async () => {
  await clinic.travelTo('2027-01-07T23:50:00Z');
  const member = await clinic.addMember();
  await member.log('water', 'evening', { date: '2027-01-07', ml: 1500 });
  const app = await clinic.open(member);
  await expect(app.row('Water', '1,500')).toBeVisible();

  await clinic.travelTo('2027-01-08T00:10:00Z');
  await logGlassOfWater(app);
  await expect(app.text('Friday 8 January')).toBeVisible();
  await app.row('Water 250').click();
  await expect(app.row('Yesterday', '1,500 ml')).toBeVisible();
});

it('adds up what two devices logged apart', async () => {
  const member = await clinic.addMember({ startWeightKg: 93 });
  await clinic.travelTo('2027-01-08T08:00:00Z');
  const [offline, online] = [await clinic.open(member), await clinic.open(member)];
  await offline.row('Water').waitFor();
  await offline.setOffline(true);
  await logWeight(offline, '92.3');
  await logGlassOfWater(offline);
  const { kcal } = await logMeal(member, { date: '2027-01-08', slot: 'breakfast' });
  await online.row('Water').click();
  await online.tap('+500 ml');
  await online.tap('Back');

  await offline.setOffline(false);
  for (const device of [offline, online]) {
    await expect(device.row('Water 750')).toBeVisible();
    await expect(device.row('Weight', '92.3')).toBeVisible();
    await expect(device.row(`Calories ${Math.round(kcal)}`)).toBeVisible();
  }
});

it('logs, edits and deletes in each tracker, in the member’s units', async () => {
  const member = await clinic.addMember({ units: 'imperial' });
  const app = await clinic.open(member);
  const saveRefused = async (what, message) => {
    await app.tap(`Save ${what}`);
    await expect(app.text(message)).toBeVisible();
    expect(await app.accessibilityFaults()).toEqual([]);
  };

  await app.row('Log your first measurement').click();
  await app.tap('Log measurements');
  await saveRefused('measurements', 'Enter at least one measurement.');
  await app.fill({ Waist: '38,25', Thigh: '24' });
  await app.tap('Save measurements');
  await expect(app.row('Today', 'Waist 38.25 in', 'Thigh 24 in')).toBeVisible();
  expect(await app.page.content()).not.toContain('NaN');
  expect(await app.accessibilityFaults()).toEqual([]);

  await app.tab('Water').click();
  await app.tap('+8 fl oz');
  await app.row('Today', '8 fl oz').click();
  await app.fill({ Amount: '170' });
  await saveRefused('water', 'Enter an amount from 1.7 to 169 fl oz.');
  await app.fill({ Amount: '12' });
  await app.tap('Save water');
  await app.row('Today', '12 fl oz').click();
  await app.tap('Delete entry');
  await app.tap('Delete');
  await expect(app.text('No drinks yet')).toBeVisible();

  await app.tab('Sleep').click();
  await app.tap('Log sleep');
  await app.fill({ 'Fell asleep': '11:10', 'Woke up': '06:30' });
  await saveRefused('sleep', 'A sleep can last at most 16 hours.');
  await app.fill({ 'Fell asleep': '23:10' });
  await app.tap('Save sleep');

  await app.tab('Activity').click();
  await app.tap('Log your first activity');
  await app.radio('Swimming').click();
  await saveRefused('activity', 'Enter a number.');
  await app.fill({ Minutes: '35' });
  await app.tap('Save activity');
  await expect(app.row('Today', 'Swimming', '35 min')).toBeVisible();

  await app.tap('Back');
  await expect(app.row('Body', '38.25 in', 'Waist')).toBeVisible();
  await expect(app.row('Sleep', '7', '20', '23:10 – 06:30')).toBeVisible();
  await expect(app.row('Activity', '35 min')).toBeVisible();
  await expect(app.row('Log your first steps')).toBeVisible();
  await expect
    .poll(() => stored(member, 'sleep'))
    .toMatchObject([{ start: '2027-01-06T23:10:00.000Z', minutes: 440 }]);
  expect(await stored(member, 'measurement')).toMatchObject([{ waistCm: 97.155, hipCm: null }]);
});

it('shows the coach every tracker, read-only and by the member’s clock', async () => {
  const member = await clinic.addMember({ displayName: 'Kai Marsh', timeZone: 'Asia/Tokyo' });
  const date = '2027-01-07';
  await member.log('measurement', 'tape', { date, waistCm: 98.5 });
  await member.log('water', 'glass', { date, ml: 330 });
  await member.log('sleep', 'night', {
    start: '2027-01-06T14:00:00Z',
    end: '2027-01-06T21:30:00Z',
  });
  await member.log('activity', 'walk', { date, activityType: 'walking', minutes: 40, steps: 4100 });
  const app = await clinic.open(clinic.coach);
  await openRecord(app, member, 'Logs');
  for (const words of ['Waist 98.5 cm', '330 ml', '23:00 – 06:30', 'Walking', '4,100 steps']) {
    await expect(app.text(words)).toBeVisible();
    await expect(app.row(words)).toBeHidden();
  }
  expect(await app.accessibilityFaults()).toEqual([]);
});

it('withdraws Undo when a sheet opens', async () => {
  const app = await clinic.open(await clinic.addMember());
  await app.row('Water', 'Log your first glass').click();
  await app.tap('+250 ml');
  await app.button('Undo').waitFor();
  await app.tap('Log water');
  await app.button('Close').waitFor();
  expect(await app.button('Undo').count()).toBe(0);
});
