import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { features } from '../../apps/mobile/src/app/features.ts';
import { fillPathParameters, listScreenPaths, SHEET_BUTTONS } from '../support/screenPaths.js';
import { createNativeApp, findBareStrings } from './nativeApp.tsx';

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
