import { expect as playwrightExpect } from '@playwright/test';
import { afterAll, onTestFinished } from 'vitest';
import { startClinic } from './clinic.ts';
import { appIn, launchChromium, PHONE } from './screens.js';
import { WEB_DIR } from './setUpWebApp.ts';

const PATIENCE_MS = 20_000;

/** Playwright's, whose matchers wait for the page. */
export const expect = playwrightExpect.configure({ timeout: PATIENCE_MS });

/** `startClinic`, with `open` for a device in Chromium. An uncaught error in a page fails its test. */
export async function startBrowserClinic(environment = {}) {
  const clinic = await startClinic({ WEB_DIR, ...environment });
  const browser = await launchChromium();
  afterAll(() => browser.close());

  /** A fresh device, signed in through the screens if `person` is given. Options are Playwright's. */
  async function open(person, options = {}) {
    const context = await browser.newContext({
      viewport: PHONE,
      timezoneId: 'UTC',
      locale: 'en-GB',
      ...options,
    });
    context.setDefaultTimeout(PATIENCE_MS);
    await context.clock.install({ time: clinic.clock.now() });
    const page = await context.newPage();
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    page.on('console', message => {
      const isNetwork = /Failed to load resource|WebSocket/.test(message.text());
      if (message.type() === 'error' && !isNetwork) errors.push(message.text());
    });
    onTestFinished(async ({ task }) => {
      if (task.result?.state === 'fail')
        await page.screenshot({
          path: `.cache/test/failures/${task.name.replace(/\W+/g, '-')}-${person?.role ?? 'new'}.png`,
        });
      await context.close();
      expect(errors).toEqual([]);
    });

    const screens = appIn(page);
    const app = {
      ...screens,
      signIn: email => screens.signIn(email, address => clinic.mailbox.codeFor(address)),
      setOffline: offline => context.setOffline(offline),
    };
    await page.goto(clinic.url);
    if (person) await app.signIn(person.email);
    return app;
  }

  /** Moves the server's clock and every open device's. A staff sign-in lapses after 12 hours of it. */
  async function travelTo(instant) {
    clinic.clock.set(instant);
    for (const context of browser.contexts()) await context.clock.setSystemTime(instant);
    await clinic.settle();
  }

  return Object.assign(clinic, { open, travelTo });
}
