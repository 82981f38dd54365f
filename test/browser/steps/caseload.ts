/** From any tab of a doctor or coach, on a phone or in a wide window. `tab` is its title. */
export async function openRecord(app, { displayName }, tab) {
  await app.tab(/^Caseload/).click();
  await app.heading('Caseload').waitFor();
  if (!(await app.field('Search members').isVisible())) await app.tap('Search');
  await app.fill({ 'Search members': displayName });
  await app.row(displayName).click();
  await app.heading(displayName).waitFor();
  if (tab) await openRecordTab(app, tab);
}

export function openRecordTab(app, tab) {
  return app.tab(tab).click();
}
