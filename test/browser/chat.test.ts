import { MINUTE_MS, plusMs } from '@stepwell/domain';
import { it } from 'vitest';
import { talkIn, threadOf } from '../scenes/chat.ts';
import { publishCarePlan } from '../scenes/plans.ts';
import { prescribe } from '../scenes/prescribing.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { DESKTOP } from '../support/screens.js';
import { openRecord } from './steps/caseload.ts';
import {
  findInThread,
  listMessageTexts,
  openThread,
  proxySocket,
  sendMessage,
} from './steps/chat.ts';

const clinic = await startBrowserClinic();
const { doctor, coach } = clinic;

it('carries a question from a member to the doctor’s Inbox, and the answer back', async () => {
  const member = await clinic.addMember({ displayName: 'Ana Reed' });
  const memberApp = await clinic.open(member);
  const doctorApp = await clinic.open(doctor);

  await openThread(memberApp, 'Dr. Ida Fenn');
  await sendMessage(memberApp, 'Can I <b>swim</b>? 🏊');
  await expect(findInThread(memberApp, /· Sent$/)).toBeVisible();
  await expect(memberApp.text('Expect a reply by today, 17:00')).toBeVisible();

  await doctorApp.tab('Inbox, 1 waiting').click();
  await doctorApp.row('Ana Reed', 'Can I <b>swim</b>?').click();
  await expect(findInThread(memberApp, /· Read$/)).toBeVisible();
  await sendMessage(doctorApp, 'Yes, enjoy it.');
  await expect(findInThread(memberApp, 'Dr. Ida Fenn · Doctor')).toBeVisible();
  expect(await listMessageTexts(memberApp, /swim|enjoy/)).toEqual([
    'Can I <b>swim</b>? 🏊',
    'Yes, enjoy it.',
  ]);

  await doctorApp.tap('Back');
  await expect(doctorApp.tab('Inbox')).toBeVisible();
});

it('counts unread messages down from 3 to 1 to 0, and keeps 0 after a restart', async () => {
  const member = await clinic.addMember();
  const coachThread = await talkIn(clinic, member, 'coach');
  await coachThread.say(coach, 'How was lunch?');
  await coachThread.say(coach, 'And dinner?');
  await (await talkIn(clinic, member, 'doctor')).say(doctor, 'Any nausea?');
  const app = await clinic.open(member);
  await expect(app.row('3 unread messages')).toBeVisible();

  await openThread(app, 'Cal Brook');
  await expect(findInThread(app, 'New messages')).toBeVisible();
  await sendMessage(app, 'Both good');
  await app.tap('Back');
  await expect(app.tab('Care, 1 waiting')).toBeVisible();

  await openThread(app, 'Dr. Ida Fenn');
  await expect(findInThread(app, 'Any nausea?')).toBeVisible();
  await app.tap('Back');
  await expect(app.tab('Care')).toBeVisible();
  await app.tab('Today').click();
  await app.page.reload();
  await expect(app.row('No unread messages')).toBeVisible();
});

it('shows a message once when the socket drops before its acknowledgement', async () => {
  const member = await clinic.addMember();
  const app = await clinic.open(member);
  const proxy = await proxySocket(app);
  await openThread(app, 'Cal Brook');
  await app.fill({ Message: 'Stored but not acknowledged' });

  proxy.dropsServerFrames = true;
  await app.tap('Send');
  await expect(findInThread(app, 'Sending')).toBeVisible();
  await expect.poll(async () => (await threadOf(member, 'coach')).lastMessage?.seq).toBe(1);
  Object.assign(proxy, { dropsServerFrames: false, isDown: true });
  await proxy.disconnect();
  await expect(findInThread(app, 'Not sent.')).toBeVisible();

  proxy.isDown = false;
  await expect(findInThread(app, /· Sent$/)).toBeVisible();
  await expect(findInThread(app, 'Stored but not acknowledged')).toHaveCount(1);
  expect((await threadOf(member, 'coach')).lastMessage.seq).toBe(1);
});

it('shows the messages that arrived while the socket was down, in order', async () => {
  const member = await clinic.addMember();
  const thread = await talkIn(clinic, member, 'doctor');
  const app = await clinic.open(member);
  await openThread(app, 'Dr. Ida Fenn');
  await app.setOffline(true);
  await expect(app.field('Message')).not.toBeEditable();

  const texts = ['Note 1', 'Note 2', 'Note 3'];
  for (const text of texts) await thread.say(doctor, text);
  await app.setOffline(false);
  await expect.poll(() => listMessageTexts(app, /^Note/)).toEqual(texts);
});

it('keeps a thread readable offline, with the composer disabled', async () => {
  const member = await clinic.addMember();
  await (await talkIn(clinic, member, 'doctor')).say(doctor, 'Drink plenty of water.');
  const app = await clinic.open(member);
  await openThread(app, 'Dr. Ida Fenn');
  await findInThread(app, 'Drink plenty of water.').waitFor();
  await app.tap('Back');

  await app.setOffline(true);
  await openThread(app, 'Dr. Ida Fenn');
  await expect(findInThread(app, 'Drink plenty of water.')).toBeVisible();
  await expect(app.field('Message')).toHaveAttribute('placeholder', 'You’re offline');
  await expect(app.button('Send')).toBeDisabled();
});

it('keeps a draft across a restart', async () => {
  const app = await clinic.open(await clinic.addMember());
  await openThread(app, 'Dr. Ida Fenn');
  await app.fill({ Message: 'Half a thought' });
  await app.page.reload();
  await expect(app.field('Message')).toHaveValue('Half a thought');
});

it('loads earlier messages on scroll', async () => {
  const member = await clinic.addMember();
  const thread = await talkIn(clinic, member, 'coach');
  for (let number = 1; number <= 55; number++) await thread.say(member, `Line ${number}`);
  const app = await clinic.open(member);
  await openThread(app, 'Cal Brook');
  await findInThread(app, 'Line 55').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, -2000);
    await expect(findInThread(app, /^Line 1$/)).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});

it('opens the plan version that a message links to', async () => {
  const member = await clinic.addMember({ displayName: 'Bo Linden' });
  await publishCarePlan(doctor, member);
  const doctorApp = await clinic.open(doctor, { viewport: DESKTOP });
  await openRecord(doctorApp, member);
  await doctorApp.tap('Message');
  await doctorApp.tap('Link a plan, prescription or consultation');
  await doctorApp.row('Care plan, version 1').click();
  await sendMessage(doctorApp, 'Please read this.');

  const memberApp = await clinic.open(member);
  await openThread(memberApp, 'Dr. Ida Fenn');
  await memberApp.row('Care plan, version 1').click();
  await expect(memberApp.heading('Care plan, version 1')).toBeVisible();
});

it('puts a saved reply in the composer', async () => {
  const member = await clinic.addMember({ displayName: 'Cy Marsh' });
  await (await talkIn(clinic, member, 'coach')).say(member, 'What should I eat?');
  const app = await clinic.open(coach);
  await app.tab(/^Inbox/).click();
  await app.row('Cy Marsh').click();
  await app.tap('Saved replies');
  await app.fill({ 'New saved reply': 'Protein first.' });
  await app.tap('Save reply');
  await app.tap('Protein first.');
  await expect(app.field('Message')).toHaveValue('Protein first.');
});

it('ends the wait of a thread marked “no reply needed”', async () => {
  const member = await clinic.addMember({ displayName: 'Di Thorn' });
  await (await talkIn(clinic, member, 'coach')).say(member, 'Thanks!');
  const app = await clinic.open(coach, { viewport: DESKTOP });
  await app.tab(/^Inbox/).click();
  await app.row('Di Thorn').click();
  await app.tap('No reply needed');
  await expect(app.text('Not waiting for a reply')).toBeVisible();
});

it('labels a linked prescription as active until its replacement starts', async () => {
  const member = await clinic.addMember();
  const thread = await talkIn(clinic, member, 'doctor');
  for (const order of [{}, { doseMg: 0.5, startDate: '2027-02-04' }]) {
    const { id } = await prescribe(clinic, member, order);
    await thread.say(doctor, 'See this.', { kind: 'prescription', id });
  }
  const app = await clinic.open(member);
  await openThread(app, 'Dr. Ida Fenn');
  await expect
    .poll(() => listMessageTexts(app, /· from/))
    .toEqual(['Active · from 7 Jan', 'To start · from 4 Feb']);
});

it('puts an answer below its question when the member’s clock is 4 minutes slow', async () => {
  const member = await clinic.addMember();
  await (await talkIn(clinic, member, 'coach')).say(coach, 'Lunch?');
  const app = await clinic.open(member);
  await app.page.clock.setSystemTime(plusMs(clinic.clock.now(), -4 * MINUTE_MS));
  await openThread(app, 'Cal Brook');
  await sendMessage(app, 'Soup.');
  await findInThread(app, /· Sent$/).waitFor();
  await app.page.reload();
  await expect.poll(() => listMessageTexts(app, /Lunch|Soup/)).toEqual(['Lunch?', 'Soup.']);
});
