import { challengeRoutes } from '@stepwell/domain';
import { it } from 'vitest';
import { addChallenge } from '../scenes/challenges.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { connectHealthStore } from './steps/metrics.ts';

const clinic = await startBrowserClinic();
const MIDNIGHT = '2027-01-07T00:00:00.000Z';

it('acceptance 8: with the health store denied, Steps shows the manual form', async () => {
  const app = await clinic.open(await clinic.addMember());
  await app.row('Settings').click();
  await connectHealthStore(app, { answer: 'none', counts: { [MIDNIGHT]: 4300 } });
  await app.tap('Back');
  await app.row('Log your first steps').click();
  await expect(app.text('Permission is off.')).toBeVisible();
  await expect(app.text('Nothing logged')).toBeVisible();
  expect(await app.page.content()).not.toContain('NaN');
  expect(await app.accessibilityFaults()).toEqual([]);

  for (const count of ['3,000', '5.200']) {
    await app.fill({ 'Steps today': count });
    await app.tap('Save steps');
    await expect(app.field('Steps today')).toBeEmpty();
  }
  await app.tap('Log steps');
  await app.fill({ Steps: '800', Date: '2027-01-06' });
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.tap('Save steps');
  await expect(app.row('Today', '5,200 steps')).toBeVisible();
  await expect(app.text('Average 3,000')).toBeVisible();
});

it('counts the health store once however often it is read, and leaves a deleted day deleted', async () => {
  const member = await clinic.addMember();
  const params = await addChallenge(clinic, {}, [member]);
  const app = await clinic.open(member);
  await app.row('Log your first steps').click();
  await connectHealthStore(app, {
    counts: { [MIDNIGHT]: 4300, '2027-01-06T00:00:00.000Z': 777 },
    stretches: [
      { start: '2027-01-06T23:00:00.000Z', end: '2027-01-07T06:30:00.000Z' },
      { start: '2027-01-06T23:20:00.000Z', end: '2027-01-07T06:10:00.000Z' },
    ],
  });
  await expect(app.field('Steps today')).toBeHidden();
  await app.row('Yesterday', '777 steps').click();
  await app.tap('Delete entry');
  await app.tap('Delete');

  for (const time of ['09:00', '10:00', '11:00']) {
    await app.tap('Back');
    await expect(app.row('Sleep', '7', '30', '23:00 – 06:30')).toBeVisible();
    await clinic.travelTo(`2027-01-07T${time}:00Z`);
    await app.row('Steps 4,300').click();
    await expect(app.text(`From your health store at ${time}`)).toBeVisible();
  }
  await expect(app.row('January Stride', '4,300 of 50,000 steps')).toBeVisible();
  await expect
    .poll(() => member.api(challengeRoutes.get, { params }))
    .toMatchObject({ progress: 4300 });

  await app.page.evaluate(() => {
    globalThis.testPorts.healthStore.steps = () =>
      Promise.reject(new Error('The phone is locked.'));
  });
  await app.tap('Back');
  await app.row('Steps 4,300').click();
  await app.row('Could not be read just now').click();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.tap('Disconnect');
  await expect(app.row('Health store', 'Connect it')).toBeVisible();
  await expect(app.row('Today', '4,300 steps')).toBeVisible();
});
