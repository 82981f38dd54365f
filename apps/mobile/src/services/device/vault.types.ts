export interface KeyValueStore {
  get(key: string): string | undefined;
  /** In a browser, only a `durable` value outlives its tab. */
  set(key: string, value: string, options?: { durable: boolean }): void;
  remove(key: string): void;
  /** With `durable`, only durable keys are scanned, so the cost does not grow with the history. */
  keys(prefix: string, options?: { durable: boolean }): string[];
}

/** The device's private storage. */
export interface Vault {
  /** Rejects while the keychain cannot be read, and loses nothing by that. */
  open(): Promise<KeyValueStore>;
  readToken(): Promise<string | undefined>;
  writeToken(token: string | undefined): Promise<void>;
  /** Erases everything, unsent records included. */
  reset(): Promise<void>;
}
