import type { KeyValueStore } from './vault.types.ts';

/** A `KeyValueStore` that outlives a restart of the app, as the phone's does. */
export function memoryStore(): KeyValueStore {
  const durable = new Map<string, string>();
  const cache = new Map<string, string>();
  return {
    get: key => cache.get(key) ?? durable.get(key),
    set: (key, value, options) => (options?.durable ? durable : cache).set(key, value),
    remove: key => cache.delete(key) || durable.delete(key),
    keys: (prefix, options) =>
      [...durable.keys(), ...(options?.durable ? [] : cache.keys())].filter(key =>
        key.startsWith(prefix),
      ),
  };
}
