import { profileRoutes } from '@stepwell/domain';
import { it } from 'vitest';
import { expect, startBrowserClinic } from '../support/browser.ts';

const clinic = await startBrowserClinic();

async function tellAboutYou(app, dob = '1984-03-01') {
  await app.fill({ 'Your name': 'Noor Vale', 'Date of birth': dob });
  await app.radio('Female').click();
  await app.tap('Continue');
}

async function finish(app) {
  await app.tap('Continue');
  await app.radio('Moderate').click();
  await app.checkbox('Vegetarian').click();
  await app.tap('Continue');
  await app.radio('No').click();
  await app.tap('Finish');
  await expect(app.heading('Welcome, Noor')).toBeVisible();
}

it('acceptance 1: onboarding with 100 kg and 180 cm shows 100 kg and BMI 30.9', async () => {
  const app = await clinic.open();
  await expect(app.button('Send me a code')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.signIn('noor.vale@example.com');
  await tellAboutYou(app);
  await app.fill({ Height: '180', 'Current weight': '100', 'Goal weight': '85' });
  expect(await app.accessibilityFaults()).toEqual([]);
  await finish(app);

  await expect(app.row('Weight', '100.0 kg', 'BMI 30.9')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
});

it('acceptance 4: a 16-year-old is blocked with the adult-only message', async () => {
  const minor = await clinic.addUser({ role: 'member' });
  const app = await clinic.open(minor);
  await tellAboutYou(app, '2010-06-01');

  await expect(app.text('Stepwell is for adults aged 18 and over.')).toBeVisible();
  await expect(app.heading('About you')).toBeVisible();
  await expect(minor.api(profileRoutes.get)).rejects.toMatchObject({ status: 404 });
});

it('blocks a goal just under the BMI floor, and keeps what was typed', async () => {
  const app = await clinic.open(await clinic.addUser({ role: 'member' }));
  await tellAboutYou(app);
  await app.fill({ Height: '180', 'Current weight': '100', 'Goal weight': '59,8' });
  await app.tap('Continue');

  await expect(app.text('For your height, choose 60.0 kg or more.')).toBeVisible();
  await expect(app.field('Goal weight')).toHaveValue('59,8');
});

it('takes feet, inches and pounds, and keeps the birth date in any zone', async () => {
  const member = await clinic.addUser({ role: 'member' });
  const app = await clinic.open(member, { timezoneId: 'Pacific/Auckland' });
  await tellAboutYou(app);
  await app.tab('Imperial').click();
  await app.fill({ Feet: '5', Inches: '9', 'Current weight': '203.4', 'Goal weight': '170' });
  await finish(app);
  await expect(app.text('203.4 lb')).toBeVisible();

  await clinic.open(member, { timezoneId: 'America/Los_Angeles' });
  await expect
    .poll(() => member.api(profileRoutes.get))
    .toMatchObject({
      timeZone: 'America/Los_Angeles',
      dob: '1984-03-01',
      heightCm: 175.26,
      startWeightKg: 92.261,
      foodPrefs: ['vegetarian'],
      assignedDoctorId: clinic.doctor.id,
      assignedCoachId: clinic.coach.id,
    });
});
