import { chromium } from '@playwright/test';
import axe from 'axe-core';
import { chromiumPath } from './chromium.js';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const DESKTOP = { width: 1440, height: 900 };

export function launchChromium() {
  return chromium.launch({
    executablePath: chromiumPath,
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Finds things as a person does: by their words, and only on the screen that is in front. */
export function appIn(page) {
  const inFront = page.locator(':not([aria-hidden="true"] *):not([inert] *):visible');
  const byRole = role => name => page.getByRole(role, { name, exact: true }).and(inFront).last();
  const app = {
    page,
    button: byRole('button'),
    /** A row, card or tile that shows these words, in this order. */
    row: (...words) =>
      byRole('button')(
        new RegExp(words.map(part => part.replace(/[^\w ]/g, '\\$&')).join('.*'), 'i'),
      ),
    tab: byRole('tab'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    heading: byRole('heading'),
    // Not by role: react-native-web gives `role=dialog` only to the modal whose animation ended last.
    dialog: name => page.getByLabel(name, { exact: true }).and(page.locator('[aria-modal]')),
    field: label =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea'))
        .and(inFront)
        .last(),
    text: words => page.getByText(words).and(inFront).first(),
    tap: name => app.button(name).click(),
    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) await app.field(label).fill(value);
    },
    async signIn(email, readCode) {
      await app.fill({ 'E-mail address': email });
      await app.tap('Send me a code');
      await app.field('Sign-in code').waitFor();
      await app.fill({ 'Sign-in code': await readCode(email.trim().toLowerCase()) });
      await app.field('Sign-in code').waitFor({ state: 'detached' });
    },
    /** What axe-core rates serious or critical on the screen in front. */
    async accessibilityFaults() {
      await page.evaluate(axe.source);
      await page.waitForFunction(() =>
        globalThis.document.getAnimations().every(({ playState }) => playState !== 'running'),
      );
      // A modal gets its role in a render that follows the end of its animation.
      await page.waitForFunction(
        () =>
          !globalThis.document.querySelector('[aria-modal]') ||
          !!globalThis.document.querySelector('[aria-modal][role]'),
      );
      const { violations } = await page.evaluate(() => globalThis.axe.run());
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
        );
    },
  };
  return app;
}
