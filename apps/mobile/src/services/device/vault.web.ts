import type { KeyValueStore, Vault } from './vault.types.ts';

const TOKEN = 'stepwell-token';
const SNAPSHOT = 'stepwell-snapshot';
const DURABLE = 'stepwell/';

function durableEntries(): [string, string][] {
  return Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(DURABLE))
    .map(([key, value]) => [key.slice(DURABLE.length), value]);
}

// One value, so a reload finds all of it or none. A history too large for the browser's quota
// is simply fetched again.
function keepForReload(values: Map<string, string>): void {
  sessionStorage.removeItem(SNAPSHOT);
  try {
    sessionStorage.setItem(SNAPSHOT, JSON.stringify([...values]));
  } catch {
    sessionStorage.setItem(
      SNAPSHOT,
      JSON.stringify([...values].filter(([key]) => !key.includes('/'))),
    );
  }
}

function open(): Promise<KeyValueStore> {
  const forTab = new Map(
    JSON.parse(sessionStorage.getItem(SNAPSHOT) ?? '[]') as [string, string][],
  );
  const durable = new Map(durableEntries());
  sessionStorage.removeItem(SNAPSHOT);
  addEventListener('pagehide', () => keepForReload(forTab));

  return Promise.resolve({
    get: key => durable.get(key) ?? forTab.get(key),
    set(key, value, options) {
      if (options?.durable) localStorage.setItem(DURABLE + key, value);
      (options?.durable ? durable : forTab).set(key, value);
    },
    remove(key) {
      // Another tab may have put a newer edit there.
      if (durable.has(key) && localStorage.getItem(DURABLE + key) === durable.get(key))
        localStorage.removeItem(DURABLE + key);
      durable.delete(key);
      forTab.delete(key);
    },
    keys: (prefix, options) =>
      [...durable.keys(), ...(options?.durable ? [] : forTab.keys())].filter(key =>
        key.startsWith(prefix),
      ),
  });
}

export const vault: Vault = {
  open,
  readToken: () => Promise.resolve(sessionStorage.getItem(TOKEN) ?? undefined),
  writeToken: token =>
    Promise.resolve(
      token ? sessionStorage.setItem(TOKEN, token) : sessionStorage.removeItem(TOKEN),
    ),
  reset() {
    sessionStorage.clear();
    localStorage.clear();
    return Promise.resolve();
  },
};
