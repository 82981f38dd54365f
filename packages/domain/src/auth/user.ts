import { z } from 'zod';
import { Id, requiredText } from '../api/index.ts';

export const Role = z.enum(['member', 'doctor', 'coach', 'support', 'admin']);
export type Role = z.infer<typeof Role>;

export const ROLE_NAMES: Record<Role, string> = {
  member: 'Member',
  doctor: 'Doctor',
  coach: 'Diet coach',
  support: 'Support',
  admin: 'Administrator',
};

const NOT_AN_ADDRESS = 'Enter an e-mail address such as name@example.com.';

export const Email = z
  .string(NOT_AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, { abort: true, error: NOT_AN_ADDRESS })
  .check(z.email(NOT_AN_ADDRESS));

export const DisplayName = requiredText(60, 'Enter a name.');

export const Person = z.object({ id: Id, displayName: z.string() });
export type Person = z.infer<typeof Person>;

function namesIn(displayName: string): string[] {
  return displayName.replace(/^(dr|prof|mrs?|ms|mx)\.?\s+/i, '').split(/\s+/);
}

export function firstName(displayName: string): string {
  return namesIn(displayName)[0] ?? displayName;
}

export function initials(displayName: string): string {
  const [first = '', ...others] = namesIn(displayName).map(([letter]) => letter);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
