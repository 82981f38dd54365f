import { z } from 'zod';
import { Id, type Route } from '../api/index.ts';
import { Email, Role } from './user.ts';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

const NOT_A_CODE = `Enter the ${CODE_LENGTH}-digit code.`;
const Code = z
  .string(NOT_A_CODE)
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), NOT_A_CODE);

export const Account = z.object({
  userId: Id,
  role: Role,
  email: z.string(),
  displayName: z.string(),
});
export type Account = z.infer<typeof Account>;

export const SignIn = Account.extend({ token: z.string() });
export type SignIn = z.infer<typeof SignIn>;

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/request',
    summary: 'E-mail a sign-in code, whether or not the address is known',
    topic: 'auth',
    body: z.object({ email: Email }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a code for a token; a new address becomes a member',
    topic: 'auth',
    body: z.object({ email: Email, code: Code }),
    reply: SignIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token and close its sockets',
    topic: 'auth',
  },
} satisfies Record<string, Route>;
