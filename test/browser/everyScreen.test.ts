import { profileRoutes, Role } from '@stepwell/domain';
import { describe, it } from 'vitest';
import { expect } from '../support/browser.ts';
import { DESKTOP, SMALL_PHONE } from '../support/screens.js';
import { inspectEveryScreen, startSampleBrowserClinic } from './steps/screenTour.ts';

const { clinic, member } = await startSampleBrowserClinic();

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh';

describe.each(Role.options)('every screen of the %s is accessible and fits', role => {
  const openApp = options => clinic.open({ role, email: `${role}@stepwell.test` }, options);

  it('in a wide window', async () => {
    const app = await openApp({ viewport: DESKTOP });
    expect(await inspectEveryScreen(app, role, member, 'wide')).toEqual([]);
  });

  it('on a small phone in dark mode, with a long name and imperial units', async ({
    onTestFinished,
  }) => {
    const editProfile = body => member.api(profileRoutes.edit, { body });
    await editProfile({ displayName: LONG_NAME, units: 'imperial' });
    onTestFinished(() => editProfile({ displayName: member.displayName, units: 'metric' }));

    const app = await openApp({ viewport: SMALL_PHONE, colorScheme: 'dark' });
    expect(await inspectEveryScreen(app, role, member, 'small')).toEqual([]);
  });
});
