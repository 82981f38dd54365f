import { beforeEach, it } from 'vitest';
import { aConsultation, move } from '../scenes/consultations.ts';
import { prescribe } from '../scenes/prescribing.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { openRecord } from './steps/caseload.ts';
import { writePrescription } from './steps/prescribing.ts';
import { remindersOf, tapReminder } from './steps/reminders.ts';
import { logDose } from './steps/treatment.ts';

const clinic = await startBrowserClinic();
beforeEach(() => clinic.travelTo('2027-01-07T08:00:00Z'));

const expectFirst = (app, kind) =>
  expect.poll(async () => (await remindersOf(app, kind))[0]?.slice(0, 16));

it('acceptance 5: a weekly prescription from today shows the next dose, and reminds at the set time', async () => {
  const member = await clinic.addMember({ displayName: 'Pat Newly' });
  const [app, doctor] = [await clinic.open(member), await clinic.open(clinic.doctor)];
  await expect(app.text('No prescription yet')).toBeVisible();
  expect(await app.page.evaluate(() => globalThis.testPorts.notifier.calls)).toEqual([]);

  await openRecord(doctor, member);
  await writePrescription(doctor);
  await expect(app.row('Today, 09:00', 'Wegovy 0.25 mg')).toBeVisible();
  await expect(app.text('Reminder on')).toBeVisible();
  await expectFirst(app, 'dose').toBe('2027-01-07T09:00');

  await tapReminder(app, 'dose');
  await app.tap('Dose reminder');
  await app.fill({ 'Dose time': '19:00' });
  await app.tap('Save reminder');
  await expect(app.text('Today, 19:00')).toBeVisible();
  await expectFirst(app, 'dose').toBe('2027-01-07T19:00');
  await logDose(app);
  await expectFirst(app, 'dose').toBe('2027-01-14T19:00');
});

it('keeps other reminders through a pause, follows a visit, and cancels all at sign-out', async () => {
  const member = await clinic.addMember();
  await prescribe(clinic, member);
  const app = await clinic.open(member);
  await app.tap(/^Settings/);
  await app.row('Reminders').click();
  await app.tap('Add a water reminder');
  await app.tap('Save reminder');
  await app.tap('Add a weigh-in reminder');
  await app.radio('Mondays').click();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.tap('Save reminder');
  await expectFirst(app, 'weigh_in').toBe('2027-01-11T07:30');
  await expectFirst(app, 'dose').toBe('2027-01-07T09:00');
  expect(await app.accessibilityFaults()).toEqual([]);

  await prescribe(clinic, member, { status: 'paused' });
  await expectFirst(app, 'dose').toBeUndefined();
  await expectFirst(app, 'water').toBe('2027-01-07T11:00');

  const visit = await aConsultation(clinic, member, 'confirmed', {
    slotStart: '2027-01-12T10:00:00Z',
  });
  await expect
    .poll(() => remindersOf(app, 'visit'))
    .toEqual(['2027-01-11T10:00:00.000Z', '2027-01-12T09:45:00.000Z']);
  await move(clinic.doctor, 'cancel', visit);
  await expectFirst(app, 'visit').toBeUndefined();

  await tapReminder(app, 'closing');
  await app.tap(/^Settings/);
  await app.tap('Sign out');
  await expectFirst(app, 'water').toBeUndefined();
});

it('says that reminders won’t appear when notifications are denied', async () => {
  const member = await clinic.addMember();
  const app = await clinic.open(member);
  await app.page.evaluate(() => (globalThis.testPorts.notifier.answer = 'denied'));
  await prescribe(clinic, member);
  await expect(app.text('Reminders won’t appear.')).toBeVisible();
  await expect(app.text('Reminder off')).toBeVisible();

  await app.tap('Turn on notifications');
  const calls = await app.page.evaluate(() => {
    globalThis.testPorts.notifier.allowed = 'granted';
    globalThis.document.dispatchEvent(new Event('visibilitychange'));
    return globalThis.testPorts.notifier.calls.flatMap(([call]) =>
      call === 'schedule' ? [] : call,
    );
  });
  expect(calls).toEqual(['requestPermission', 'openSettings']);
  await expect(app.text('Reminders won’t appear.')).toBeHidden();
});
