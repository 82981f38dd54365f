import { plusDays } from '@stepwell/domain';
import { describe, it } from 'vitest';
import { dosesOf } from '../scenes/treatment.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { openRecord } from './steps/caseload.ts';
import { fillInHistory, reviewStep, writePrescription } from './steps/prescribing.ts';
import { remindersOf } from './steps/reminders.ts';
import { acknowledgePrescription, checkIn, logDose } from './steps/treatment.ts';

const clinic = await startBrowserClinic();
const member = await clinic.addMember({ displayName: 'Wyn Twenty' });

/** Opens the member's app and the doctor's view of the record at 08:00 on `date`. */
async function openBothOn(date) {
  await clinic.travelTo(`${date}T08:00:00Z`);
  const [memberApp, doctorApp] = [await clinic.open(member), await clinic.open(clinic.doctor)];
  await openRecord(doctorApp, member);
  return { memberApp, doctorApp };
}

async function takeWeeklyDoses(app, firstDate, count) {
  for (let week = 0; week < count; week++) {
    const date = plusDays(firstDate, 7 * week);
    await clinic.travelTo(`${date}T09:30:00Z`);
    await logDose(app);
    await expectNextReminder(app, `${plusDays(date, 7)}T09:00:00.000Z`);
    await expect
      .poll(() => dosesOf(member))
      .toContainEqual(expect.objectContaining({ dueDate: date, status: 'taken' }));
  }
}

function expectNextReminder(app, instant) {
  return expect.poll(async () => (await remindersOf(app, 'dose'))[0]).toBe(instant);
}

// Each test continues from the record that the one before it left.
describe('one member’s first 20 weeks', () => {
  it('week 0: the history reaches the doctor, and the first prescription the member', async () => {
    const { memberApp, doctorApp } = await openBothOn('2027-01-07');
    await fillInHistory(memberApp);
    await expect(doctorApp.text('New member, history answered')).toBeVisible();

    await writePrescription(doctorApp);
    await expect(memberApp.heading('Your prescription is ready')).toBeVisible();
    await expectNextReminder(memberApp, '2027-01-07T09:00:00.000Z');
    await acknowledgePrescription(memberApp);
    await takeWeeklyDoses(memberApp, '2027-01-07', 4);
  });

  it('week 4: the doctor sees nausea in the step review, and holds', async () => {
    const { memberApp, doctorApp } = await openBothOn('2027-02-04');
    await checkIn(memberApp, 'Nausea', 'Moderate');
    await expect(doctorApp.text('Step review due: 0.25 mg')).toBeVisible();
    await expect(doctorApp.text('Moderate nausea · 4 Feb')).toBeVisible();

    await reviewStep(doctorApp, 'Stay on 0.25 mg', { 'Note to Wyn': 'Let the nausea settle.' });
    await expect(doctorApp.text('Step review due')).toBeHidden();
    await memberApp.tab('Today').click();
    await expect(memberApp.heading('You stay on Wegovy 0.25 mg')).toBeVisible();
    await expect(memberApp.text('“Let the nausea settle.”')).toBeVisible();
    await acknowledgePrescription(memberApp);
    await takeWeeklyDoses(memberApp, '2027-02-04', 4);
  });

  it('week 8: the dose rises only when the doctor steps up', async () => {
    const { memberApp, doctorApp } = await openBothOn('2027-03-04');
    await expect(memberApp.row('Today, 09:00', 'Wegovy 0.25 mg')).toBeVisible();
    await reviewStep(doctorApp, 'Step up to 0.5 mg');
    await expect(memberApp.row('Today, 09:00', 'Wegovy 0.5 mg')).toBeVisible();
    await acknowledgePrescription(memberApp);
    await takeWeeklyDoses(memberApp, '2027-03-04', 4);
  });

  it('week 13: two missed doses are flagged, and a pause cancels the reminders', async () => {
    const { memberApp, doctorApp } = await openBothOn('2027-04-11');
    await expect(doctorApp.text('2 doses missed in a row, to 8 Apr')).toBeVisible();
    await expectNextReminder(memberApp, '2027-04-15T09:00:00.000Z');

    await reviewStep(doctorApp, 'Pause');
    await expect(memberApp.heading('Your doctor has paused your treatment')).toBeVisible();
    await expectNextReminder(memberApp, undefined);
    await expect(doctorApp.text('Change not acknowledged')).toBeVisible();
    await acknowledgePrescription(memberApp);
    await expect(doctorApp.text('Change not acknowledged')).toBeHidden();
  });

  it('week 18: a restart brings back doses and reminders', async () => {
    const { memberApp, doctorApp } = await openBothOn('2027-05-13');
    await expect(doctorApp.text('Pause review due')).toBeVisible();
    await reviewStep(doctorApp, 'Restart');
    await expectNextReminder(memberApp, '2027-05-13T09:00:00.000Z');
    await acknowledgePrescription(memberApp);
    await takeWeeklyDoses(memberApp, '2027-05-13', 2);
  });

  it('week 20: past doses keep their amounts, and the pause has none', async () => {
    const { memberApp, doctorApp } = await openBothOn('2027-05-27');
    await expect(doctorApp.text('14 of 16')).toBeVisible();
    await memberApp.page.goto(`${clinic.url}/app/treatment/history`);
    await expect(memberApp.row('25 Feb', '0.25 mg', 'Taken')).toBeAttached();
    await expect(memberApp.row('4 Mar', '0.5 mg', 'Taken')).toBeAttached();
    await expect(memberApp.row('8 Apr', '0.5 mg', 'Missed')).toBeAttached();
    await expect(memberApp.row('22 Apr')).toHaveCount(0);
  });
});
