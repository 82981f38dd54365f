import { DAY_MS, plusMs } from '@stepwell/domain';
import { beforeEach, it } from 'vitest';
import { aPractice } from '../scenes/consultations.ts';
import { answerHistory, prescribe } from '../scenes/prescribing.ts';
import { dosesOf, reportSymptom, takeDose } from '../scenes/treatment.ts';
import { expect, startBrowserClinic } from '../support/browser.ts';
import { DESKTOP } from '../support/screens.js';
import { openRecord } from './steps/caseload.ts';
import { confirmPrescription } from './steps/prescribing.ts';

const clinic = await startBrowserClinic();
let doctor;
let member;

beforeEach(async () => {
  ({ doctor, member } = await aPractice(clinic));
});

it('finishes a step review in three taps from the Caseload', async () => {
  await answerHistory(member);
  await prescribe(clinic, member, {}, doctor);
  for (let week = 0; week < 4; week++) {
    await takeDose(clinic, member);
    await clinic.travelTo(plusMs(clinic.clock.now(), 7 * DAY_MS));
  }
  const app = await clinic.open(doctor);

  await app.row('Robin Vale', 'Step review due').click();
  await expect(app.text(/^Doses taken4 of 4$/)).toBeVisible();
  await app.tap('Step up to 0.5 mg');
  await app.tap('Confirm step up');
  await expect.poll(async () => (await dosesOf(member)).at(-1).doseMg).toBe(0.5);
});

it('lets one of two tabs change a prescription, and tells the other, which keeps its text', async () => {
  await answerHistory(member);
  await prescribe(clinic, member, {}, doctor);
  const [firstTab, secondTab] = [await clinic.open(doctor), await clinic.open(doctor)];
  for (const app of [firstTab, secondTab]) {
    await openRecord(app, member);
    await app.tap('Change prescription');
  }

  await secondTab.fill({ Dose: '1', 'Note to Robin': 'Written in the second tab.' });
  await firstTab.fill({ Dose: '.5' });
  await confirmPrescription(firstTab);

  await expect(secondTab.text('saved version 2: Wegovy 0.5 mg')).toBeVisible();
  await expect(secondTab.field('Note to Robin')).toHaveValue('Written in the second tab.');
  await expect(secondTab.button('Confirm prescription')).toBeHidden();
});

it('does not save a contraindicated prescription without a reason for the override', async () => {
  await answerHistory(member, { applies: ['thyroid_cancer'] });
  const app = await clinic.open(doctor);
  await openRecord(app, member);
  await app.tap('Write prescription');
  await app.fill({ Medicine: 'Wegovy', Dose: ',25' });
  await confirmPrescription(app);
  await expect(app.text('Give your reason for prescribing despite this.')).toBeVisible();
  expect(await dosesOf(member)).toEqual([]);
});

it('shows an urgent flag with a Call button until the doctor resolves it', async () => {
  await answerHistory(member);
  const app = await clinic.open(doctor);
  await reportSymptom(clinic, member, 'vomiting', 'severe');
  await app.row('Robin Vale', 'Severe vomiting').click();
  await expect(app.button(/^Call \+44/)).toBeEnabled();

  await app.tap(/^Resolve: Severe vomiting/);
  await app.fill({ Note: 'Spoke by phone.' });
  await app.tap('Resolve flag');
  await expect(app.button(/^Call \+44/)).toBeHidden();
});

it('opens a record by keyboard in a wide window, at an address that survives a reload', async () => {
  const app = await clinic.open(doctor, { viewport: DESKTOP });
  await app.row('Robin Vale').waitFor();
  await app.field('Search members').focus();
  await app.page.keyboard.press('ArrowDown');
  await app.page.keyboard.press('Enter');
  await app.heading('Robin Vale').waitFor();
  await app.page.reload();
  await expect(app.heading('Robin Vale')).toBeVisible();
});
