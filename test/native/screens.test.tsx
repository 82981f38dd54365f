import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { features } from '../../apps/mobile/src/app/features.ts';
import { fillPathParameters, listScreenPaths } from '../support/screenPaths.js';
import { createNativeApp, findBareStrings } from './nativeApp.tsx';

/** For each role, a screen's path and the name of a button on it that opens a sheet. */
const SHEET_BUTTONS = {
  member: [
    ['weight', 'Log weight'],
    ['treatment', /^Log dose/],
    ['treatment', /^Check in/],
    ['treatment', 'Dose reminder'],
    ['food/add/:slot', /Create food/],
    ['chat/:kind', /^Link a plan/],
  ],
  doctor: [
    ['schedule', 'Offer slots'],
    ['schedule', /^Confirm/],
    ['schedule', /^Decline/],
    ['members/:memberId/?tab=prescription', /^Hold/],
    ['members/:memberId/plans/:kind/draft', /Templates/],
    ['members/:memberId/messages', 'Saved replies'],
  ],
  coach: [['challenges', /^New challenge/]],
  support: [
    ['queue/:memberId', /^Notes/],
    ['queue/:memberId', 'Pass to the doctor'],
  ],
  admin: [
    ['staff', 'Add staff'],
    ['staff/:staffId', /Arrange cover/],
    ['staff/:staffId', 'Deactivate account'],
  ],
};

const ROLES = Object.keys(SHEET_BUTTONS);
const apps = Object.fromEntries(ROLES.map(role => [role, createNativeApp()]));

// React logs what a screen throws, and libraries log what they deprecate.
const consoleMessages = [];
for (const level of ['error', 'warn']) {
  jest
    .spyOn(console, level)
    .mockImplementation((...parts) => consoleMessages.push(parts.join(' ').slice(0, 600)));
}
afterEach(() => {
  // Responses from the real server arrive outside `act`.
  const unexpected = consoleMessages
    .splice(0)
    .filter(message => !message.includes('not wrapped in act'));
  expect([...new Set(unexpected)]).toEqual([]);
});

describe.each(ROLES)('as the %s', role => {
  async function launchAt(path) {
    apps[role].launch();
    await apps[role].openPath(await fillPathParameters(path, apps.member.getJson));
  }

  it('signs in', async () => {
    apps[role].launch();
    await apps[role].signIn(`${role}@stepwell.test`);
    expect(await screen.findAllByRole('tab')).not.toHaveLength(0);
  });

  it.each(listScreenPaths(features, role))('renders %s', async path => {
    await launchAt(path);
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    expect(screen.queryAllByText(/This could not be loaded|Something went wrong/)).toHaveLength(0);
    expect(findBareStrings()).toEqual([]);
  });

  it.each(SHEET_BUTTONS[role])('renders the sheet of %s behind %s', async (path, name) => {
    await launchAt(path);
    const [button] = await screen.findAllByRole('button', { name });
    fireEvent.press(button);
    await screen.findByLabelText('Close');
    expect(findBareStrings()).toEqual([]);
  });
});

it('renders onboarding for a new member', async () => {
  const app = createNativeApp();
  app.launch();
  await app.signIn('new.member@example.com');
  await screen.findByLabelText(/^Date of birth/);
  expect(findBareStrings()).toEqual([]);
});
