import { describe, it } from 'vitest';
import {
  A_LINK,
  aConsultation,
  aPractice,
  consultationsOf,
  move,
} from '../scenes/consultations.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { SMALL_PHONE } from '../support/screens.js';
import { downloadFile } from './steps/files.ts';
import { remindersOf } from './steps/reminders.ts';

const clinic = await startBrowserClinic();

async function confirmRequest(doctorApp, fields = {}) {
  await doctorApp.tab(/^Schedule/).click();
  await doctorApp.tap(/^Confirm/);
  await doctorApp.fill(fields);
  await expect(doctorApp.field('Video link')).toHaveValue(A_LINK);
  await doctorApp.tap('Confirm consultation');
}

async function openBooking(memberApp) {
  await memberApp.tab(/^Care/).click();
  await memberApp.row('Book a consultation').click();
}

// New York moves its clocks forward on 14 March 2027; Kolkata has no clock change.
describe('a doctor in New York and a member in Kolkata', async () => {
  const member = await clinic.addMember({ displayName: 'Isha Rao', timeZone: 'Asia/Kolkata' });
  const openDoctor = () => clinic.open(clinic.doctor, { timezoneId: 'America/New_York' });
  const openMember = () => clinic.open(member, { timezoneId: 'Asia/Kolkata' });

  it('offers weekly hours that hold in the doctor’s zone across the clock change', async () => {
    await clinic.travelTo('2027-03-05T12:00:00Z');
    const doctorApp = await openDoctor();
    await doctorApp.tab('Schedule').click();
    await doctorApp.tap('Weekly hours');
    await doctorApp.page.getByRole('switch', { name: 'Monday' }).click();
    await doctorApp.fill({ 'Monday until': '09:20' });
    await doctorApp.tap('Save hours');

    const memberApp = await openMember();
    await openBooking(memberApp);
    await expect(memberApp.radio('19:30')).toBeVisible();
    await memberApp.tap('Later');
    await expect(memberApp.radio('18:30')).toBeVisible();
  });

  it('shows the link only once the doctor confirms the request', async () => {
    const memberApp = await openMember();
    await openBooking(memberApp);
    await memberApp.radio('19:30').click();
    await memberApp.radio('Side effects').click();
    await memberApp.tap('Request Mon 8 Mar, 19:30');
    await expect(memberApp.text(/^Requested$/)).toBeVisible();
    await expect(memberApp.button('Open link')).toBeHidden();

    const doctorApp = await openDoctor();
    await doctorApp.tab('Schedule, 1 waiting').click();
    await expect(doctorApp.row('Isha Rao', 'Mon 8 Mar, 09:00')).toBeVisible();
    await confirmRequest(doctorApp, { 'Video link': A_LINK });
    await expect(memberApp.button('Open link')).toBeVisible();
  });

  it('keeps the old time and its reminders until a reschedule is confirmed', async () => {
    const memberApp = await openMember();
    await memberApp.row('Mon 8 Mar, 19:30').click();
    await memberApp.tap('Reschedule');
    await memberApp.radio('18:30').click();
    await memberApp.tap('Request Mon 15 Mar, 18:30');
    await expect
      .poll(async () => (await consultationsOf(member)).map(({ status }) => status))
      .toEqual(['confirmed', 'requested']);
    await expect
      .poll(() => remindersOf(memberApp, 'visit'))
      .toEqual(['2027-03-07T14:00:00.000Z', '2027-03-08T13:45:00.000Z']);

    await confirmRequest(await openDoctor());
    await expect
      .poll(() => remindersOf(memberApp, 'visit'))
      .toEqual(['2027-03-14T13:00:00.000Z', '2027-03-15T12:45:00.000Z']);
  });

  it('shows the member the summary of a signed note, and not the note', async () => {
    await clinic.travelTo('2027-03-15T14:00:00Z');
    const doctorApp = await openDoctor();
    await doctorApp.tab(/^Schedule/).click();
    await doctorApp.row('Isha Rao', 'Unsigned').click();
    await doctorApp.fill({
      'Clinical note': 'Nausea grade 1.',
      'Summary for the member': 'Eat smaller meals.',
    });
    await doctorApp.tap('Sign and mark done');
    await doctorApp.tap('Sign');
    await expect(doctorApp.text('Note signed.')).toBeVisible();

    const memberApp = await openMember();
    await memberApp.tab(/^Care/).click();
    await memberApp.tap(/^See all/);
    await memberApp.row('Today, 18:30', 'Done').click();
    await expect(memberApp.text('Eat smaller meals.')).toBeVisible();
    await expect(memberApp.text('Nausea grade 1.')).toBeHidden();
  });
});

it('disables booking offline', async () => {
  const app = await clinic.open(await clinic.addMember());
  await openBooking(app);
  await app.radio('Video').waitFor();
  await app.setOffline(true);
  await expect(app.button('You’re offline')).toBeDisabled();
});

it('adds a confirmed visit to the calendar with a stable UID', async () => {
  const member = await clinic.addMember();
  const { calendarId } = await aConsultation(clinic, member);
  const app = await clinic.open(member);
  await app.row('Video consultation').click();
  const { content } = await downloadFile(app, app.button('Add to calendar'));
  expect(content).toContain(`UID:${calendarId}`);
});

it('scrolls a small phone to the field that stopped the request', async () => {
  const app = await clinic.open(await clinic.addMember(), { viewport: SMALL_PHONE });
  await openBooking(app);
  await app.radio(/^\d\d:\d\d$/).click();
  await app.tap(/^Request /);
  await expect(app.text('Choose a reason.')).toBeInViewport();
});

it('tells the member on Today that a request was declined, and why', async () => {
  const member = await clinic.addMember();
  await move(clinic.doctor, 'decline', await aConsultation(clinic, member, 'requested'), {
    reason: 'Away that day',
  });
  const app = await clinic.open(member);
  await expect(app.text(/Declined: .* Away that day/)).toBeVisible();
});

it('shows a Wednesday morning in Berlin as Tuesday night in Los Angeles', async () => {
  await clinic.travelTo('2027-02-01T12:00:00Z');
  const { doctor, member } = await aPractice(clinic, 1, { timeZone: 'America/Los_Angeles' });
  await aConsultation(clinic, member, 'requested', { doctor, slotStart: '2027-02-10T07:00:00Z' });
  const memberApp = await clinic.open(member, { timezoneId: 'America/Los_Angeles' });
  const doctorApp = await clinic.open(doctor, { timezoneId: 'Europe/Berlin' });
  await doctorApp.tab(/^Schedule/).click();
  await expect(memberApp.row('Tue 9 Feb, 23:00')).toBeVisible();
  await expect(doctorApp.row('Wed 10 Feb, 08:00')).toBeVisible();
});
