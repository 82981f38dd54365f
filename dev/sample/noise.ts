import { hash } from 'node:crypto';

/** A number from 0 to 1 that is always the same for the same keys, so every sample clinic is alike. */
export function noise(...keys: (string | number)[]): number {
  return hash('md5', keys.join(), 'buffer').readUInt32BE() / 2 ** 32;
}
