async function tickWarnings(app) {
  await app.text(/from (the dose of )?\w+day \d+/).waitFor();
  const warnings = app.page.getByRole('group', { name: 'Warnings' }).getByRole('checkbox');
  for (const warning of await warnings.all()) await warning.check();
}

export async function confirmPrescription(app) {
  await tickWarnings(app);
  await app.checkbox('I have checked name, dose and date').check();
  await app.tap('Confirm prescription');
}

/** A first prescription from today, from the doctor's Member detail. `fields` go by their labels. */
export async function writePrescription(app, fields = {}) {
  await app.tap('Write prescription');
  await app.fill({ Medicine: 'Wegovy', Dose: '0.25', ...fields });
  await confirmPrescription(app);
  await app.button('Confirm prescription').waitFor({ state: 'hidden' });
}

/** One action of a step review, as in `reviewStep(app, 'Step up to 0.5 mg')`. */
export async function reviewStep(app, action, fields = {}) {
  await app.tap(action);
  await app.fill(fields);
  await tickWarnings(app);
  const change = action.replace(/^Stay on .*/, 'same dose').replace(/ to .*/, '');
  const confirm = app.button(`Confirm ${change.toLowerCase()}`);
  await confirm.click();
  await confirm.waitFor({ state: 'hidden' });
}

/** From the member's Today. `statements` are the ones to tick. */
export async function fillInHistory(app, statements = [], fields = {}) {
  await app.tap('Answer the questions');
  await app.radio('No').click();
  for (const none of await app.page.getByRole('checkbox', { name: 'None of these' }).all())
    await none.check();
  for (const statement of statements) await app.checkbox(statement).check();
  await app.fill({ 'Phone number': '+44 7700 900123', ...fields });
  await app.tap('Send to my doctor');
  await app.button('Send to my doctor').waitFor({ state: 'hidden' });
}
