import { it } from 'vitest';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { DESKTOP } from '../support/screens.js';
import { openRecord } from './steps/caseload.ts';
import { findInThread, openThread, sendMessage } from './steps/chat.ts';

const clinic = await startBrowserClinic({ SUPPORT_PHONE: '+44 20 7946 0101' });
const agent = await clinic.addUser({ role: 'support', displayName: 'Sol Avery' });
const SUPPORT_ROW = 'Get help with the app';

it('takes a chat from the first message through claim and resolve to reopening', async () => {
  const memberApp = await clinic.open(await clinic.addMember({ displayName: 'Ana Reed' }));
  const agentApp = await clinic.open(agent, { viewport: DESKTOP });
  await openThread(memberApp, SUPPORT_ROW);
  await sendMessage(memberApp, 'My reminders have stopped.');

  await agentApp.row('Ana Reed', 'My reminders have stopped.').click();
  await agentApp.tap('Claim');
  await expect(agentApp.tab('Mine · 1')).toBeVisible();
  await sendMessage(agentApp, 'Please allow notifications.');
  await expect(findInThread(memberApp, 'Please allow notifications.')).toBeVisible();
  await expect(agentApp.tab('Queue')).toBeVisible();
  await agentApp.tap('Resolve');
  await expect(agentApp.tab('Mine')).toBeVisible();

  await sendMessage(memberApp, 'They are still silent.');
  await expect(agentApp.tab('Waiting · 1')).toBeVisible();
  await expect(agentApp.button('Claim')).toBeVisible();
});

it('flags the doctor with the agent’s note, and tells the member without it', async () => {
  const member = await clinic.addMember({ displayName: 'Bo Linden' });
  const memberApp = await clinic.open(member);
  await openThread(memberApp, SUPPORT_ROW);
  await sendMessage(memberApp, 'My pen froze.');

  const agentApp = await clinic.open(agent);
  await agentApp.row('Bo Linden').click();
  await agentApp.tap('Pass to the doctor');
  await agentApp.fill({ 'What is the member asking?': 'Is a frozen pen usable?' });
  await agentApp.tap('Send to Dr. Ida Fenn');

  await expect(findInThread(memberApp, /passed .* to/)).toBeVisible();
  await expect(findInThread(memberApp, 'frozen pen usable')).toHaveCount(0);
  const doctorApp = await clinic.open(clinic.doctor);
  await openRecord(doctorApp, member);
  await expect(doctorApp.text('From support (Sol Avery): Is a frozen pen usable?')).toBeVisible();
});

it('takes a call back from the request through a missed call to a completed one', async () => {
  const memberApp = await clinic.open(await clinic.addMember({ displayName: 'Cy Marsh' }));
  await memberApp.tab('Care').click();
  await memberApp.row('Request a call back').click();
  await memberApp.fill({ 'Your phone number': '+44 7400 123456' });
  await memberApp.radio('My account').click();
  await memberApp.page.getByRole('radio', { name: '09:00–11:00' }).first().click();
  await memberApp.tap('Request call back');
  await expect(memberApp.text('Today, 09:00–11:00')).toBeVisible();

  await clinic.travelTo('2027-01-07T09:05:00Z');
  const agentApp = await clinic.open(agent);
  for (const outcome of ['No answer, try again', 'Reached Cy']) {
    await agentApp.tap('Claim call to Cy Marsh');
    await agentApp.tap('Log outcome');
    await agentApp.tap(outcome);
  }

  await openThread(memberApp, 'got through');
  await expect(findInThread(memberApp, 'called back, with no answer')).toBeVisible();
});

it('shows the support number and whether the line is open, offline too', async () => {
  await clinic.travelTo('2027-01-07T18:00:00Z');
  const app = await clinic.open(await clinic.addMember());
  await app.tab('Care').click();
  await app.row('Call support').waitFor();
  await app.setOffline(true);
  await expect(app.row('Call support', 'Closed until tomorrow, 09:00')).toBeEnabled();
  await expect(app.text('+44 20 7946 0101')).toBeVisible();
});
