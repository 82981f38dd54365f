import { expect, it } from 'vitest';
import { PhoneNumber } from './phone.ts';

it.each(['+44 20 7946 0123', '+442079460123', ' 0044 (0)20-7946-0123 '])(
  'reads the phone number %j',
  typed => {
    expect(PhoneNumber.parse(typed)).toBe('+44 20 7946 0123');
  },
);

it.each(['020 7946 0123', '+44 20', 'call me'])(
  'asks for the full number in place of %j',
  typed => {
    expect(PhoneNumber.safeParse(typed).error.issues[0].message).toContain('country code');
  },
);
