import { profileRoutes } from '@stepwell/domain';
import { it } from 'vitest';
import { assign } from '../scenes/caseload.ts';
import { aPractice } from '../scenes/consultations.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';

const clinic = await startBrowserClinic();

const openAsAdmin = async () => clinic.open(await clinic.addUser({ role: 'admin' }));

it('creates a doctor, who signs in to a Caseload', async () => {
  const app = await openAsAdmin();
  await app.tap('Add staff');
  await app.radio('Doctor').click();
  await app.fill({
    Name: 'Dr. Noa Pike',
    'E-mail address': 'noa.pike@example.com',
    Qualifications: 'MD',
  });
  await app.page.getByRole('switch', { name: 'Takes new members' }).click();
  await app.tap('Create account');
  await expect(app.row('Dr. Noa Pike', '0 members')).toBeVisible();

  const doctorApp = await clinic.open({ email: 'noa.pike@example.com' });
  await expect(doctorApp.text('No members yet')).toBeVisible();
});

it('assigns a doctor to an unassigned member', async () => {
  const member = await clinic.addMember({ displayName: 'Una Field' });
  await assign(clinic, member, undefined);
  const app = await openAsAdmin();
  await app.row('Unassigned', '1 member').click();
  await app.row('Una Field', 'No doctor').click();
  await app.radio(/^Dr. Ida Fenn/).click();
  await app.tap('Save care team');
  await expect(app.radio('Unassigned · 0')).toBeVisible();
  expect(await member.api(profileRoutes.get)).toMatchObject({ assignedDoctorId: clinic.doctor.id });
});

it('shows a covering doctor the absent doctor’s members until the cover ends', async () => {
  await clinic.addMember({ displayName: 'Cov Erley' });
  const coverApp = await clinic.open(
    await clinic.addUser({ role: 'doctor', displayName: 'Dr. Bel Stand' }),
  );
  const app = await openAsAdmin();
  await app.row('Dr. Ida Fenn').click();
  await app.row('Arrange cover').click();
  await app.radio(/^Dr. Bel Stand/).click();
  await app.tap('Save cover');
  await expect(coverApp.row('Cov Erley')).toBeVisible();
  await app.tap('End cover');
  await expect(coverApp.text('No members yet')).toBeVisible();
});

it('deactivates a doctor, whose open app returns to Sign-in', async () => {
  const { doctor } = await aPractice(clinic);
  const doctorApp = await clinic.open(doctor);
  const app = await openAsAdmin();
  await app.row('Dr. Lee Marsh').click();
  await app.tap('Deactivate account');
  await app.radio(/^Dr. Ida Fenn/).click();
  await app.tap('Deactivate now');
  await expect(app.button('Reactivate account')).toBeVisible();
  await expect(doctorApp.button('Send me a code')).toBeVisible();
});

it('saves a support number, which a member’s open app shows at once', async () => {
  const memberApp = await clinic.open(await clinic.addMember());
  await memberApp.tab('Care').click();
  const app = await openAsAdmin();
  await app.tab('Clinic').click();
  await app.fill({ Support: '+44 20 7946 0555' });
  await app.tap('Save clinic details');
  await expect(memberApp.text('+44 20 7946 0555')).toBeVisible();
});

it('lists who opened one member’s record', async () => {
  const member = await clinic.addMember({ displayName: 'Aud Ittle' });
  await clinic.doctor.send('GET', `/members/${member.id}/doses`);
  const app = await openAsAdmin();
  await app.tab('Members').click();
  await app.row('Aud Ittle').click();
  await app.tap('Who opened this record?');
  await expect(app.text('Viewed doses · Aud Ittle')).toBeVisible();
});
