/** Two taps and the number, from Today or from Weight. */
export async function logWeight(app, weight, date) {
  await app.tap('Log weight');
  await app.fill({ Weight: weight, ...(date && { Date: date }) });
  await app.tap('Save weight');
}
