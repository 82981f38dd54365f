/** When the reminders of this kind that the device holds will ring, soonest first. */
export async function remindersOf(app, kind) {
  const held = await app.page.evaluate(() => [...globalThis.testPorts.notifier.held.values()]);
  return held.flatMap(reminder => (reminder.kind === kind ? reminder.at : [])).sort();
}

export function tapReminder(app, kind) {
  return app.page.evaluate(tapped => globalThis.testPorts.notifier.tap(tapped), kind);
}
