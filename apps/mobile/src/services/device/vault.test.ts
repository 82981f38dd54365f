import { beforeEach, expect, it, vi } from 'vitest';
import { vault } from './vault.ts';

const device = vi.hoisted(() => ({ keychain: new Map(), files: new Map(), isLocked: false }));

vi.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: async () => {},
}));
vi.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  async getGenericPassword({ service }) {
    if (device.isLocked) throw new Error('User interaction is not allowed.');
    return device.keychain.has(service) && { password: device.keychain.get(service) };
  },
  setGenericPassword: async (_, password, { service }) => device.keychain.set(service, password),
  resetGenericPassword: async ({ service }) => device.keychain.delete(service),
}));
vi.mock('react-native-mmkv', () => ({
  existsMMKV: id => device.files.has(id),
  deleteMMKV: id => device.files.delete(id),
  createMMKV({ id, encryptionKey }) {
    const file = device.files.get(id) ?? { encryptionKey, values: new Map() };
    if (file.encryptionKey !== encryptionKey)
      throw new Error('encryptionKey does not match the file.');
    device.files.set(id, file);
    const { values } = file;
    return {
      getString: key => values.get(key),
      set: (key, value) => values.set(key, value),
      getAllKeys: () => [...values.keys()],
    };
  },
}));

beforeEach(async () => {
  device.isLocked = false;
  await vault.reset();
  (await vault.open()).set('weight', '90');
  await vault.writeToken('token');
});

it('opens the same values after a restart', async () => {
  expect((await vault.open()).get('weight')).toBe('90');
});

it('encrypts with a 32-character key that is kept in the keychain', () => {
  const [{ encryptionKey }] = device.files.values();
  expect(encryptionKey).toHaveLength(32);
  expect([...device.keychain.values()]).toContain(encryptionKey);
});

it('drops a token that the keychain kept through an uninstall', async () => {
  device.files.clear();
  await vault.open();
  expect(await vault.readToken()).toBeUndefined();
});

it('starts empty when the file was restored without its key', async () => {
  device.keychain.clear();
  expect((await vault.open()).get('weight')).toBeUndefined();
});

it('deletes nothing when the keychain is locked', async () => {
  device.isLocked = true;
  await expect(vault.open()).rejects.toThrow();
  device.isLocked = false;
  expect((await vault.open()).get('weight')).toBe('90');
});

it('lists durable keys without the cached ones', async () => {
  const store = await vault.open();
  store.set('unsent', '91', { durable: true });
  expect(store.keys('', { durable: true })).toEqual(['unsent']);
  expect(store.keys('')).toEqual(['unsent', 'weight']);
});
