import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import * as Keychain from 'react-native-keychain';
import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStore, Vault } from './vault.types.ts';

const STORE_ID = 'stepwell';
// MMKV lists all of a file's keys or none, so the many cached values have a file of their own.
const CACHE_ID = 'stepwell-cache';
const TOKEN_SERVICE = 'com.stepwell.app.token';
const KEY_SERVICE = 'com.stepwell.app.storage-key';

async function readSecret(service: string): Promise<string | undefined> {
  const item = await Keychain.getGenericPassword({ service });
  return item ? item.password : undefined;
}

async function writeSecret(service: string, secret: string | undefined): Promise<void> {
  if (secret === undefined) await Keychain.resetGenericPassword({ service });
  else {
    await Keychain.setGenericPassword(STORE_ID, secret, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  }
}

async function reset(): Promise<void> {
  await writeSecret(TOKEN_SERVICE, undefined);
  await writeSecret(KEY_SERVICE, undefined);
  deleteMMKV(STORE_ID);
  deleteMMKV(CACHE_ID);
}

// iOS keeps keychain items after an uninstall, and a restored file comes without its key.
// Either half alone is of no use, so both start afresh.
async function storageKey(): Promise<string> {
  const kept = existsMMKV(STORE_ID) ? await readSecret(KEY_SERVICE) : undefined;
  if (kept) return kept;
  await reset();
  // 24 bytes make the 32 characters that AES-256 takes.
  const key = btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(24))));
  await writeSecret(KEY_SERVICE, key);
  return key;
}

async function open(): Promise<KeyValueStore> {
  await mkdir(`${DocumentDirectoryPath}/mmkv`, { NSURLIsExcludedFromBackupKey: true });
  const encryptionKey = await storageKey();
  const openFile = (id: string): MMKV =>
    createMMKV({
      id,
      encryptionKey,
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
  const durable = openFile(STORE_ID);
  const cache = openFile(CACHE_ID);
  return {
    get: key => cache.getString(key) ?? durable.getString(key),
    set: (key, value, options) => (options?.durable ? durable : cache).set(key, value),
    remove(key) {
      durable.remove(key);
      cache.remove(key);
    },
    keys: (prefix, options) =>
      (options?.durable ? [durable] : [durable, cache])
        .flatMap(file => file.getAllKeys())
        .filter(key => key.startsWith(prefix)),
  };
}

export const vault: Vault = {
  open,
  reset,
  readToken: () => readSecret(TOKEN_SERVICE),
  writeToken: token => writeSecret(TOKEN_SERVICE, token),
};
