// Retakes the README's pictures from the sample clinic.
import { fetchSignInCode, startSampleClinic } from '../test/support/sampleClinic.js';
import { appIn, DESKTOP, launchChromium, PHONE } from '../test/support/screens.js';

const url = await startSampleClinic();
const browser = await launchChromium();

async function openAs(role, viewport) {
  const app = appIn(await browser.newPage({ viewport, locale: 'en-GB', deviceScaleFactor: 1.5 }));
  await app.page.goto(url);
  await app.signIn(`${role}@stepwell.test`, email => fetchSignInCode(url, email));
  return app;
}

async function saveScreenshot({ page }, name) {
  // Charts are drawn after their data and layout have arrived.
  await page.waitForTimeout(1500);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

const memberApp = await openAs('member', PHONE);
await memberApp.tab('Today').waitFor();
await saveScreenshot(memberApp, 'today');
await memberApp.tab('Progress').click();
await saveScreenshot(memberApp, 'progress');
await memberApp.page.emulateMedia({ colorScheme: 'dark' });
await memberApp.tab('Treatment').click();
await saveScreenshot(memberApp, 'treatment');
await memberApp.page.goto(`${url}/app/chat/doctor`);
await saveScreenshot(memberApp, 'chat');

const doctorApp = await openAs('doctor', DESKTOP);
await doctorApp.fill({ 'Search members': 'Maya' });
await doctorApp.row('Maya Willowmere').click();
await doctorApp.page.reload();
await saveScreenshot(doctorApp, 'caseload');

await browser.close();
