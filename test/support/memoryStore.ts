import type { KeyValueStore } from '../../apps/mobile/src/services/device/vault.types.ts';

/** A `KeyValueStore` that outlives a restart of the app, as the phone's does. */
export function memoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    get: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    keys: prefix => [...values.keys()].filter(key => key.startsWith(prefix)),
  };
}
