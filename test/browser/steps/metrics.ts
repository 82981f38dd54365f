/** From Today, which it returns to. */
export async function logGlassOfWater(app) {
  await app.row('Water').click();
  await app.tap('+250 ml');
  await app.tap('Back');
}

/** From Steps or Settings. `store` is what the health store holds and what the member answers it. */
export async function connectHealthStore(app, store) {
  await app.page.evaluate(
    values => void Object.assign(globalThis.testPorts.healthStore, values),
    store,
  );
  await app.row('Health store', 'Connect it').click();
  await app.tap('Connect');
}
