import { plusDays } from '@stepwell/domain';
import { beforeEach, it } from 'vitest';
import { answerHistory, prescribe } from '../scenes/prescribing.ts';
import { dosesOf, reportSymptom, takeDose } from '../scenes/treatment.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { openRecord, openRecordTab } from './steps/caseload.ts';
import { acknowledgePrescription, checkIn, logDose } from './steps/treatment.ts';

const clinic = await startBrowserClinic({
  CLINIC_PHONE: '+44 20 7946 0100',
  EMERGENCY_PHONE: '+44 20 7946 0999',
});
beforeEach(() => clinic.travelTo('2027-01-07T08:00:00Z'));

async function aMemberOn(order, profile) {
  const member = await clinic.addMember(profile);
  await prescribe(clinic, member, order);
  return member;
}

it('acceptance 6: a dose not logged for 48 hours is missed, and flags the member on the caseload', async () => {
  const member = await aMemberOn({}, { displayName: 'Sam Late' });
  const app = await clinic.open(member);
  await app.tab('Treatment').click();
  await clinic.travelTo('2027-01-09T08:50:00Z');
  const doctor = await clinic.open(clinic.doctor);
  await expect(app.row('Thu 7 Jan, 09:00', 'Due')).toBeVisible();
  await expect(doctor.row('Sam Late')).not.toContainText('Missed dose');

  await clinic.travelTo('2027-01-09T09:00:00Z');
  await expect(doctor.row('Sam Late', 'Missed dose 7 Jan')).toBeVisible();
  await openRecord(doctor, member, 'Logs');
  await expect(doctor.text('Thu 7 Jan, 09:00')).toBeVisible();

  await app.row('Thu 7 Jan, 09:00', 'Missed').click();
  await app.tap('Change time taken');
  await app.fill({ 'Time taken': '21:15' });
  await app.tap('Save dose');
  await expect(app.text('This cannot be in the future.')).toBeVisible();
  await app.fill({ 'Day taken': '2027-01-07' });
  await app.tap('Save dose');
  await expect(app.row('Thu 7 Jan, 21:15', 'Taken')).toBeVisible();
  await expect(doctor.text('Thu 7 Jan, 21:15')).toBeVisible();
  await doctor.tap('Back');
  await expect(doctor.row('Sam Late')).not.toContainText('Missed dose');
});

it('logs a dose offline in two taps, warns before a second, and skips only with a reason', async () => {
  const member = await aMemberOn();
  await takeDose(clinic, member, { site: 'left_thigh' });
  await clinic.travelTo('2027-01-14T09:10:00Z');
  const app = await clinic.open(member);
  await expect(app.text('Last taken Thu 7 Jan at 08:00')).toBeVisible();
  await app.setOffline(true);
  await logDose(app);
  await expect(app.row('Thu 21 Jan, 09:00')).toBeVisible();
  await expect(app.button('Check in')).toBeVisible();
  await app.tab('Treatment').click();
  await expect(app.text('Pending')).toBeVisible();
  await app.setOffline(false);

  await app.tap('Log dose');
  await expect(app.text('Contact your doctor before you take this dose.')).toBeVisible();
  await expect(app.radio(/Left thigh.*Last used 7 Jan/)).toBeVisible();
  await app.radio('Right arm').click();
  await app.checkbox('Nausea').click();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.tap('Save dose');
  await expect(app.text('Two doses within 48 hours')).toBeVisible();
  await app.tap('Log it anyway');
  await expect(app.row('Check in', 'Today: Mild nausea')).toBeVisible();
  const statuses = async () =>
    (await dosesOf(member)).map(({ dueDate, status }) => `${dueDate.slice(8)} ${status}`);
  await expect.poll(statuses).toEqual(['07 taken', '14 taken', '14 taken', '21 due']);

  await app.tap('Skip');
  await app.tap('Save as skipped');
  await expect(app.text('Say why you are skipping it.')).toBeVisible();
  await app.tap('Side effects');
  await app.tap('Save as skipped');
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.tap('See all doses');
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.row('Right arm').click();
  await app.tap('Delete entry');
  await app.tap('Delete');
  await expect.poll(statuses).toEqual(['07 taken', '14 taken', '21 skipped', '28 due']);
});

it('lets the member pick the dose, and warns on Today when the next falls inside the gap', async () => {
  const member = await aMemberOn();
  await clinic.travelTo('2027-01-13T10:00:00Z');
  const app = await clinic.open(member);
  await expect(app.text('Missed dose, Thu 7 Jan.')).toBeVisible();
  await app.tap('Log dose');
  await app.tap('Change which dose');
  await expect(app.radio('Due Thu 7 Jan at 09:00')).toBeChecked();
  await app.radio('Due tomorrow at 09:00').click();
  await app.tap('Save dose');
  await expect(app.row('Thu 21 Jan, 09:00')).toBeVisible();

  await clinic.travelTo('2027-01-27T10:00:00Z');
  await logDose(app);
  await expect(app.text('Contact your doctor before you take this dose.')).toBeVisible();
});

it('shows each change on Today at once, until it is acknowledged', async () => {
  const member = await clinic.addMember({ onGlp1: true });
  const app = await clinic.open(member);
  await expect(app.text('Your doctor will confirm it.')).toBeVisible();
  await prescribe(clinic, member, { medicine: 'Rybelsus', doseMg: 3, frequencyDays: 1 });
  await acknowledgePrescription(app);
  await app.tap('Log dose');
  await expect(app.dialog('Log dose')).not.toContainText('Injection site');
  await app.tap('Save dose');

  await prescribe(clinic, member, { doseMg: 7, note: 'That went well.' });
  await expect(app.text(/Was\s*Rybelsus 3 mg.*Now\s*Rybelsus 7 mg.*That went well/)).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  await acknowledgePrescription(app);
  await app.page.reload();
  await expect(app.row('Tomorrow, 09:00', 'Rybelsus 7 mg')).toBeVisible();
  await expect(app.text('Your prescription has changed')).toBeHidden();

  await prescribe(clinic, member, { status: 'paused' });
  await app.row('Treatment paused').click();
  await expect(app.text('Tablet by mouth')).toBeVisible();
  await expect(app.row('3 mg', 'Taken')).toBeVisible();
  await expect(app.button('Log dose')).toBeHidden();
});

it('gives the numbers offline, and tells not sent, sent and seen by the doctor apart', async () => {
  const member = await aMemberOn({}, { displayName: 'Una Well' });
  const app = await clinic.open();
  const numbers = app.page.waitForEvent('requestfinished', request =>
    request.url().endsWith('/clinic'),
  );
  await app.signIn(member.email);
  await app.button('Log dose').waitFor();
  await numbers;
  await app.setOffline(true);
  await checkIn(app, 'Vomiting', 'Severe');
  await expect(app.row('Call emergency services', '+44 20 7946 0999')).toBeVisible();
  await expect(app.row('Call the clinic', '+44 20 7946 0100')).toBeVisible();
  await expect(app.text('Not sent')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);

  await app.setOffline(false);
  await app.row('Changed vision').click();
  await app.fill({ 'Note for your doctor': 'Blurred since noon' });
  await app.tap('Tell my doctor');
  await expect(app.dialog('Changed vision')).toContainText('Sent');
  expect(await app.accessibilityFaults()).toEqual([]);
  const doctor = await clinic.open(clinic.doctor);
  await openRecord(doctor, member);
  await expect(doctor.text('Blurred since noon')).toBeVisible();
  await expect(app.dialog('Changed vision')).toContainText('Seen by your doctor');
  await app.tap('Done');
  await app.tap('Back');

  await app.row('I can’t get my medicine').click();
  await app.tap('Out of stock');
  await app.tap('Tell my doctor');
  await expect(doctor.text('Cannot get the medicine, 7 Jan')).toBeVisible();
  await expect(app.text(/^Sent$/)).toBeVisible();
  await doctor.tap('Mark seen: Cannot get the medicine');
  await expect(app.text('Seen by your doctor')).toBeVisible();
  await app.tap('I have it now');
  await expect(doctor.text('Cannot get the medicine')).toBeHidden();

  await reportSymptom(clinic, member, 'headache', 'mild');
  await openRecordTab(doctor, 'Logs');
  await expect(doctor.text('Mild headache')).toBeVisible();
  await app.tap('See all check-ins');
  await app.tap('Delete Mild headache');
  await app.tap('Delete');
  await expect(doctor.text('Mild headache')).toBeHidden();
  for (const device of [app, doctor]) expect(await device.accessibilityFaults()).toEqual([]);
});

it('asks which dose is meant when one is logged the day before it is due', async () => {
  const member = await clinic.addMember();
  const { firstDoseOn } = await prescribe(clinic, member);
  await takeDose(clinic, member);
  await clinic.travelTo(`${plusDays(firstDoseOn, 6)}T09:00:00Z`);
  const app = await clinic.open(member);
  await app.tab('Treatment').click();
  await app.tap('Log dose');
  await app.tap('Save dose');
  await expect(app.text('Is this an extra dose, or your next one taken early?')).toBeVisible();

  await app.radio(/^Due tomorrow/).click();
  await app.tap('Save dose');
  await expect
    .poll(async () => (await dosesOf(member)).map(({ status }) => status))
    .toEqual(['taken', 'taken', 'due']);
});

it('shows a dose from elsewhere on the dose card until one is logged here', async () => {
  const member = await aMemberOn({});
  await answerHistory(member, {
    outsideGlp1: { medicine: 'Wegovy', doseMg: 0.5, lastDoseOn: '2027-01-03' },
  });
  const app = await clinic.open(member);
  await expect(app.text('Your last Wegovy dose, as you told us: Sun 3 Jan')).toBeVisible();
});
