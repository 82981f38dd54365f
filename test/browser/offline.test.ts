import { logRoutes } from '@stepwell/domain';
import { it } from 'vitest';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { appIn } from '../support/screens.js';
import { logWeight } from './steps/weight.ts';

const clinic = await startBrowserClinic();

async function weightsOf(member) {
  const { items } = await member.api(logRoutes.ofMember, {
    params: { id: member.id, type: 'weight' },
    query: {},
  });
  return items.map(({ weightKg }) => weightKg);
}

async function withPendingWeight() {
  const member = await clinic.addMember();
  const app = await clinic.open(member);
  await app.tab('Progress').click();
  await app.setOffline(true);
  await logWeight(app, '99.4', '2027-01-06');
  await expect(app.text('Pending')).toBeVisible();
  return { member, app };
}

it('acceptance 7: a weight logged offline syncs on reconnecting, and its pending flag clears', async () => {
  const { member, app } = await withPendingWeight();
  await expect(app.text('You’re offline.')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  expect(await weightsOf(member)).toEqual([100]);

  await app.setOffline(false);
  await expect(app.text(/Pending|Retry sync|You’re offline/)).toBeHidden();
  expect(await weightsOf(member)).toEqual([99.4, 100]);
});

it('stays signed in on local data while the server is unreachable, and offers a retry', async () => {
  const member = await clinic.addMember();
  const app = await clinic.open(member);
  await app.tab('Progress').click();
  await app.page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    route => route.abort(),
  );
  await app.page.routeWebSocket(/./, socket => socket.close());
  await logWeight(app, '99.4', '2027-01-06');
  await app.row('Yesterday', '99.4 kg').waitFor();
  await app.page.reload();
  await expect(app.row('Today', '100.0 kg')).toBeVisible();
  await app.tap('Retry sync');
  await expect(app.row('Yesterday', '99.4 kg')).toBeVisible();

  await app.page.unrouteAll();
  await app.page.clock.fastForward('02:00');
  await expect(app.button('Retry sync')).toBeHidden();
  expect(await weightsOf(member)).toEqual([99.4, 100]);
});

it('returns to Sign-in on a 401, and then sends what was pending', async () => {
  const { member, app } = await withPendingWeight();
  await clinic.db
    .sql`update sessions set expires_at = '2027-01-01' where user_id = ${member.id} and token_hash <> encode(sha256(${await member.token()}), 'hex')`;
  await app.setOffline(false);
  await expect(app.text('You were signed out.')).toBeVisible();

  await app.signIn(member.email.toUpperCase());
  await expect.poll(() => weightsOf(member)).toEqual([99.4, 100]);
});

it('shows the next person nothing of the last, whose pending record waits for them', async () => {
  const { member, app } = await withPendingWeight();
  const next = await clinic.addMember({ displayName: 'Kit Ash', startWeightKg: 120 });
  await app.tab('Today').click();
  await app.row('Settings').click();
  await app.tap('Sign out');
  await expect(app.dialog('Sign out anyway?')).toContainText('1 change could not be sent');
  await app.tap('Sign out');
  await app.button('Send me a code').waitFor();
  await app.setOffline(false);

  await app.signIn(next.email);
  await app.tab('Progress').click();
  await expect(app.row('Today', '120.0 kg')).toBeVisible();
  await expect(app.page.locator('body')).not.toContainText(/99\.4|Robin/);
  await app.tab('Today').click();
  await app.row('Settings').click();
  await app.tap('Sign out');
  expect([await weightsOf(member), await weightsOf(next)]).toEqual([[100], [120]]);

  await app.signIn(member.email);
  await expect.poll(() => weightsOf(member)).toEqual([99.4, 100]);
});

it('leaves nothing in the browser but pending records once its tab is closed', async () => {
  const { app } = await withPendingWeight();
  const tab = await app.page.context().newPage();
  await app.page.goto('about:blank');
  await app.setOffline(false);
  await tab.goto(clinic.url);

  await expect(appIn(tab).button('Send me a code')).toBeVisible();
  const kept = await tab.evaluate(() => [
    ...Object.values(localStorage),
    ...Object.values(sessionStorage),
  ]);
  expect(kept.map(value => JSON.parse(value).weightKg)).toEqual([99.4]);
});

it('comes back online by itself after one request fails while the socket stays up', async () => {
  const app = await clinic.open(await clinic.addUser({ role: 'doctor' }));
  await app.page.waitForLoadState('networkidle');
  await app.page.route('**/challenges', route => route.abort());
  await app.tab('Account').click();
  await app.row('Challenges').click();
  await expect(app.text('What you see may be out of date.')).toBeVisible();

  await expect(app.text('What you see may be out of date.')).toBeHidden();
});
