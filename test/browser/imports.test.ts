import { logRoutes, weightRoutes } from '@stepwell/domain';
import { it } from 'vitest';
import { expect, startBrowserClinic } from '../support/browser.ts';

const clinic = await startBrowserClinic();

async function choose(app, button, text) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (
    await chooser
  ).setFiles({ name: 'weights.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

it('imports a spreadsheet after asking what it leaves open, and adds nothing the second time', async () => {
  const sheet =
    'My weights\nDate;Weight\n02/01/2026;198,4\n03/01/2026;0\n04/01/2026;190\n07/01/2027;200';
  const member = await clinic.addMember();
  const app = await clinic.open(member);
  await app.tab('Progress').click();
  await app.row('Import weight history').click();

  await choose(app, 'Choose a file', 'x'.repeat(6_000_000));
  await expect(app.text('This file is over 5 MB.')).toBeVisible();
  await choose(app, 'Choose a file', sheet);
  await expect(app.text('02/01/2026 could be 2 January or 1 February.')).toBeVisible();
  await app.tap('2 January');
  await app.tap('Pounds');
  await expect(app.text('0 is outside 66.1–661.4 lb.')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.tap('Add 2 weights');

  const params = { id: member.id, type: 'weight' };
  await expect
    .poll(async () =>
      (await member.api(logRoutes.ofMember, { params, query: {} })).items.map(
        ({ weightKg }) => weightKg,
      ),
    )
    .toEqual([89.99, 86.18, 100]);
  expect((await member.api(weightRoutes.milestones, { params })).items).toEqual([]);

  await app.row('Import weight history').click();
  await choose(app, 'Choose a file', sheet);
  await app.tap('2 January');
  await app.tap('Pounds');
  await expect(app.text('Nothing new to add')).toBeVisible();
});
