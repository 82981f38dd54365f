import { it } from 'vitest';
import { addChallenge } from '../scenes/challenges.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';

const clinic = await startBrowserClinic();

it('acceptance 9: a member joins a steps challenge, logs 5000 steps and sees 5000', async () => {
  const rivals = [];
  for (const [displayName, steps] of Object.entries({ Ash: 9000, Birch: 4000, Cedar: 100 })) {
    rivals.push(await clinic.addMember({ displayName }));
    await rivals.at(-1).log('activity', 'walk', { date: '2027-01-06', steps });
  }
  await addChallenge(clinic, {}, rivals);
  const app = await clinic.open(await clinic.addMember());
  await app.row('Challenges').click();
  await app.row('January Stride').click();
  await app.tap('Join challenge');
  await expect(app.field('Name that others will see')).toHaveValue('Robin');
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.fill({ 'Name that others will see': 'Redbreast' });
  await app.tap('Join');
  await expect(app.text('Redbreast (you)')).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');

  await app.row('Log your first steps').click();
  await app.setOffline(true);
  await app.fill({ 'Steps today': '5,000' });
  await app.tap('Save steps');
  await app.row('January Stride', '5,000 of 50,000 steps').click();
  await app.setOffline(false);
  await expect(app.text('You are 2nd of 4')).toBeVisible();
  await expect(app.text('5,000 of 50,000 steps')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);

  await app.tap('Leave challenge');
  await app.tap('Leave');
  await expect(app.button('Join challenge')).toBeVisible();
  await expect(app.text('Redbreast')).toBeHidden();
});

it('shows members the challenge that a coach creates, until it is deleted', async () => {
  const member = await clinic.open(await clinic.addMember());
  await member.row('Challenges').click();
  const coach = await clinic.open(clinic.coach);
  await coach.tab('Account').click();
  await coach.row('Challenges').click();
  await coach.tap('New challenge');
  await coach.radio('Active minutes').click();
  await coach.fill({ Title: 'Winter Movers', Target: '1,200', 'Last day': '2027-01-06' });
  await coach.tap('Create challenge');
  await expect(coach.text('The last day cannot be before the first.')).toBeVisible();
  expect(await coach.accessibilityFaults()).toEqual([]);
  await coach.fill({ 'Last day': '2027-02-28' });
  await coach.tap('Create challenge');
  await expect(member.row('Winter Movers', '7 Jan – 28 Feb', '1,200 minutes')).toBeVisible();
  expect(await member.accessibilityFaults()).toEqual([]);

  await coach.row('Winter Movers').click();
  await coach.tap('Delete challenge');
  await coach.tap('Delete');
  await expect(coach.button('New challenge')).toBeVisible();
  await expect(member.row('Winter Movers')).toBeHidden();
});
