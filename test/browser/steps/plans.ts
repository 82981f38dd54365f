/** From the plan editor. Resolves once the version exists. */
export async function publishPlan(app, reason) {
  await app.tap('Preview and publish');
  await app.fill({ Reason: reason });
  await app.tap('Publish');
  await app.button('Preview and publish').waitFor({ state: 'detached' });
}

/** The member's Plan tab. `segment` is "Care plan" or "Diet plan". */
export async function openPlan(app, segment) {
  await app.tab(/^Plan/).click();
  if (segment) await app.tab(new RegExp(`^${segment}`)).click();
}
