import { Role } from '@stepwell/domain';
import { difference } from 'd3-array';
import { it } from 'vitest';
import { expect } from '../support/browser.ts';
import { getVisibleTexts } from './steps/layout.ts';
import {
  inspectScreen,
  listScreens,
  startSampleBrowserClinic,
  waitUntilLoaded,
} from './steps/screenTour.ts';

const { clinic, member } = await startSampleBrowserClinic();

/** The app's files and a member's first sync; and profiles, so that each part of a record fails by itself. */
const ALWAYS_SERVED = /^\/app\/|^\/logs|\/profile$/;
const EMPTINESS_CLAIM = /^(No|None|Nothing|Nobody)\b/;
const SERVER_ERROR = {
  status: 500,
  json: { status: 500, code: 'internal', detail: 'Something went wrong on our side. Try again.' },
};

/** Runs in the page. Drops what a member's device has kept, so that each screen must read again. */
function dropCachedData() {
  const { sessionStorage } = globalThis;
  const entries = JSON.parse(sessionStorage.getItem('stepwell-snapshot'));
  sessionStorage.setItem(
    'stepwell-snapshot',
    JSON.stringify(entries.filter(([key]) => key === 'account')),
  );
}

/** Leaves every read unanswered. Returns a function that fails those reads and all later ones. */
async function holdReads({ page }) {
  let failReads;
  const failure = new Promise(resolve => (failReads = () => resolve(SERVER_ERROR)));
  await page.route(
    ({ pathname }) => !ALWAYS_SERVED.test(pathname),
    async route => route.fulfill(await failure),
  );
  return failReads;
}

async function reconnect(app) {
  await app.setOffline(true);
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.setOffline(false);
  await expect(app.text('could not be loaded')).toBeHidden();
}

async function inspectStates(app, screen) {
  const faults = [];
  const claims = {};
  const inspect = async state => {
    faults.push(...(await inspectScreen(app, screen, state)));
    claims[state] = await getVisibleTexts(app)
      .filter({ hasText: EMPTINESS_CLAIM })
      .allTextContents();
  };

  const failReads = await holdReads(app);
  await app.page.goto(screen.url);
  await app.heading(/./).waitFor();
  await inspect('loading');

  failReads();
  await waitUntilLoaded(app);
  await inspect('error');

  await reconnect(app);
  await waitUntilLoaded(app);
  await inspect('loaded');

  await app.setOffline(true);
  await expect(app.text('You’re offline')).toBeVisible();
  await inspect('offline');
  await app.setOffline(false);

  const falseClaims = difference([...claims.loading, ...claims.error], claims.loaded);
  return [
    ...faults,
    ...[...falseClaims].map(text => `${screen.name} says "${text}" before it knows`),
  ];
}

it.each(Role.options)(
  'every screen of the %s loads, fails, recovers and goes offline',
  { timeout: 600_000 },
  async role => {
    const app = await clinic.open({ role, email: `${role}@stepwell.test` });
    await app.page.addInitScript(dropCachedData);

    const faults = [];
    for (const screen of await listScreens(app, role, member))
      faults.push(...(await inspectStates(app, screen)));
    expect(faults).toEqual([]);
  },
);
