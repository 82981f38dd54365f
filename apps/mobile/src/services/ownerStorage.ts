import type { Account } from '@stepwell/domain';
import type { KeyValueStore } from './device/vault.types.ts';

const ACCOUNT = 'account';

/** Whose data the device holds. An expired sign-in leaves it in place. */
export function lastAccount(store: KeyValueStore): Account | undefined {
  return new Folder(store, '', false).read(ACCOUNT);
}

export function rememberAccount(store: KeyValueStore, account: Account | undefined): void {
  if (account) store.set(ACCOUNT, JSON.stringify(account));
  else store.remove(ACCOUNT);
}

/** JSON values under one prefix. */
export class Folder {
  private closed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly durable: boolean,
  ) {}

  read<T>(key: string): T | undefined {
    const text = this.store.get(this.prefix + key);
    return text === undefined ? undefined : (JSON.parse(text) as T);
  }

  write(key: string, value: unknown): void {
    if (!this.closed)
      this.store.set(this.prefix + key, JSON.stringify(value), { durable: this.durable });
  }

  remove(key: string): void {
    if (!this.closed) this.store.remove(this.prefix + key);
  }

  /** The rest of each key that starts with `under`. */
  keys(under: string): string[] {
    return this.store
      .keys(this.prefix + under, { durable: this.durable })
      .map(key => key.slice(this.prefix.length + under.length));
  }

  wipe(): void {
    for (const key of this.store.keys(this.prefix)) this.store.remove(key);
  }

  /** A reply that arrives after sign-out must not put anything back. */
  close(): void {
    this.closed = true;
  }
}

/** One person's part of the device's storage. Nobody else who signs in reads or sends it. */
export class OwnerStorage {
  /** What the server does not have yet. It survives sign-out. */
  readonly unsent: Folder;
  /** What can be fetched again, and this device's own notes. Sign-out wipes it. */
  readonly cache: Folder;

  constructor(store: KeyValueStore, ownerId: string) {
    this.unsent = new Folder(store, `${ownerId}/unsent/`, true);
    this.cache = new Folder(store, `${ownerId}/cache/`, false);
  }
}
