/** From Today while a dose is due, or from Treatment. */
export async function logDose(app) {
  await app.tap('Log dose');
  await app.tap('Save dose');
  await app.dialog('Log dose').waitFor({ state: 'hidden' });
}

/** From any tab, as in `checkIn(app, 'Nausea', 'Moderate')`. */
export async function checkIn(app, symptom, severity) {
  await app.tab('Treatment').click();
  await app.button(/^Check in/).click();
  await app.checkbox(symptom).click();
  await app.tab(severity).click();
  await app.tap('Save check-in');
}

export function acknowledgePrescription(app) {
  return app.tap('I’ve read this prescription');
}
