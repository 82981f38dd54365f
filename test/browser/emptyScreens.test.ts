import { Role } from '@stepwell/domain';
import { it } from 'vitest';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { inspectEveryScreen } from './steps/screenTour.ts';

const clinic = await startBrowserClinic();
const member = await clinic.addMember();
const people = {
  member,
  doctor: clinic.doctor,
  coach: clinic.coach,
  support: await clinic.addUser({ role: 'support' }),
  admin: await clinic.addUser({ role: 'admin' }),
};

it.each(Role.options)('every screen of the %s is accessible in a new clinic', async role => {
  const app = await clinic.open(people[role]);
  expect(await inspectEveryScreen(app, role, member, 'empty')).toEqual([]);
});
