import parsePhoneNumber from 'libphonenumber-js/min';
import { z } from 'zod';

const NOT_A_NUMBER = 'Enter the full number with its country code, as in +44 20 7946 0123.';

/** A person's number, typed with any spacing and stored in international form. */
export const PhoneNumber = z
  .string(NOT_A_NUMBER)
  .max(40, NOT_A_NUMBER)
  .transform((typed, context) => {
    const number = parsePhoneNumber(typed.trim().replace(/^00/, '+'), { extract: false });
    if (number?.isPossible()) return number.formatInternational();
    context.addIssue(NOT_A_NUMBER);
    return z.NEVER;
  });
