import { profileRoutes, Role } from '@stepwell/domain';
import { describe, it } from 'vitest';
import { fillSampleClinic } from '../../dev/sample/index.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { fillPathParameters } from '../support/screenPaths.js';
import { DESKTOP, PHONE, SMALL_PHONE } from '../support/screens.js';
import { signInByMail } from '../support/smtpServer.ts';
import { listScreenFaults } from './steps/layout.ts';

const clinic = await startBrowserClinic({ SUPPORT_PHONE: '+44 20 7946 0101' });
// The sample clinic brings its own doctor and coach.
await clinic.db.sql`update users set takes_new_members = false`;
await fillSampleClinic(clinic, 'UTC');

const member = await signInByMail(clinic, clinic.mailbox, 'member@stepwell.test');
const getMemberJson = async url =>
  (
    await clinic.transport({
      method: 'GET',
      url,
      headers: { authorization: `Bearer ${member.token}` },
    })
  ).json;

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh';

describe.each([
  ['a phone in light mode', { viewport: PHONE }, {}],
  ['a wide window', { viewport: DESKTOP }, {}],
  [
    'a small phone in dark mode, with a long name and imperial units',
    { viewport: SMALL_PHONE, colorScheme: 'dark' },
    { displayName: LONG_NAME, units: 'imperial' },
  ],
])('on %s', (_, deviceOptions, profileEdit) => {
  it.each(Role.options)('every screen of the %s is accessible and fits', async role => {
    await member.api(profileRoutes.edit, { body: profileEdit });
    const app = await clinic.open({ role, email: `${role}@stepwell.test` }, deviceOptions);
    const paths = await app.page.evaluate(name => globalThis.listScreenPaths(name), role);

    const faults = [];
    for (const path of paths) {
      await app.page.goto(`${clinic.url}/app/${await fillPathParameters(path, getMemberJson)}`);
      await app.heading(/./).waitFor();
      await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      faults.push(...(await listScreenFaults(app)).map(fault => `${path}: ${fault}`));
    }
    expect(paths).not.toEqual([]);
    expect(faults).toEqual([]);
  });
});
