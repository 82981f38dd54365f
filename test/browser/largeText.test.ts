import { Role } from '@stepwell/domain';
import { describe, it } from 'vitest';
import { expect } from '../support/browser.ts';
import { SHEET_BUTTONS } from '../support/screenPaths.js';
import {
  getScreen,
  inspectEveryScreen,
  inspectScreen,
  startSampleBrowserClinic,
} from './steps/screenTour.ts';

const { clinic, member } = await startSampleBrowserClinic();

async function openWithDoubleSizeText(person) {
  const app = await clinic.open(person);
  await app.page.addInitScript(() => (globalThis.fontScale = 2));
  await app.page.reload();
  return app;
}

describe.each(Role.options)('with text at twice the size, as the %s', role => {
  const person = { role, email: `${role}@stepwell.test` };

  it('every screen fits', async () => {
    const app = await openWithDoubleSizeText(person);
    expect(await inspectEveryScreen(app, role, member, 'large-text')).toEqual([]);
  });

  it('the main sheets fit', async () => {
    const app = await openWithDoubleSizeText(person);
    const faults = [];
    for (const [pattern, buttonName] of SHEET_BUTTONS[role]) {
      await app.page.goto((await getScreen(app, role, pattern, member)).url);
      await app.tap(buttonName);
      await app.button('Close').waitFor();
      faults.push(
        ...(await inspectScreen(app, { name: `sheet ${role} ${buttonName}` }, 'large-text')),
      );
    }
    expect(faults).toEqual([]);
  });
});

it.each([
  ['Sign-in', undefined, 'E-mail address'],
  ['Onboarding', { email: 'new.member@example.com' }, 'Your name'],
])('%s fits with text at twice the size', async (name, person, fieldLabel) => {
  const app = await openWithDoubleSizeText(person);
  await app.field(fieldLabel).waitFor();
  expect(await inspectScreen(app, { name }, 'large-text')).toEqual([]);
});
