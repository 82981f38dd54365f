import { fillSampleClinic } from '../../../dev/sample/index.ts';
import { expect, startBrowserClinic } from '../../support/browser.ts';
import { fillPathParameters } from '../../support/screenPaths.js';
import { listScreenFaults } from './layout.ts';

const { SCREENSHOT_DIRECTORY } = process.env;

export async function startSampleBrowserClinic() {
  const clinic = await startBrowserClinic({ SUPPORT_PHONE: '+44 20 7946 0101' });
  // The sample clinic brings its own doctor and coach.
  await clinic.db.sql`update users set takes_new_members = false`;
  await fillSampleClinic(clinic, 'UTC');
  const [user] = await clinic.db.sql`select * from users where email = 'member@stepwell.test'`;
  return { clinic, member: clinic.actAs(user) };
}

/** The screen at `pattern`, on `member`'s record wherever it shows one. */
export async function getScreen(app, role, pattern, member) {
  const path = await fillPathParameters(pattern, async url => (await member.send('GET', url)).json);
  return { name: `${role} ${pattern}`, url: new URL(`/app/${path}`, app.page.url()).href };
}

export async function listScreens(app, role, member) {
  const patterns = await app.page.evaluate(name => globalThis.listScreenPaths(name), role);
  expect(patterns).not.toEqual([]);
  return Promise.all(patterns.map(pattern => getScreen(app, role, pattern, member)));
}

export async function waitUntilLoaded(app) {
  await app.heading(/./).waitFor();
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** The screen's faults, each prefixed with `state` and the screen's name. */
export async function inspectScreen(app, { name }, state) {
  const faults = await listScreenFaults(app);
  if (SCREENSHOT_DIRECTORY)
    await app.page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${state}/${name.replace(/\W+/g, '-')}.png`,
    });
  return faults.map(fault => `${state}, ${name}: ${fault}`);
}

export async function inspectEveryScreen(app, role, member, state) {
  const faults = [];
  for (const screen of await listScreens(app, role, member)) {
    await app.page.goto(screen.url);
    await waitUntilLoaded(app);
    faults.push(...(await inspectScreen(app, screen, state)));
  }
  return faults;
}
