/** A `KeyValueStore` that outlives a restart of the app, as the phone's does. */
export function memoryStore() {
  const values = new Map();
  return {
    get: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    keys: prefix => [...values.keys()].filter(key => key.startsWith(prefix)),
  };
}
