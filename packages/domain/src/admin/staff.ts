import { z } from 'zod';
import { Id, optional, text } from '../api/index.ts';
import { DisplayName, Email, Role } from '../auth/index.ts';

export const StaffRole = Role.exclude(['member'], 'Choose a role.');
export type StaffRole = z.infer<typeof StaffRole>;

export const StaffDetails = z.object({
  email: Email,
  displayName: DisplayName,
  /** Members see a doctor's when they book. */
  qualifications: optional(text(200)),
  takesNewMembers: z.boolean().default(true),
});
export type StaffDetails = z.infer<typeof StaffDetails>;

export const NewStaff = StaffDetails.extend({ role: StaffRole });
export type NewStaff = z.infer<typeof NewStaff>;

export const StaffAccount = NewStaff.extend({ id: Id });
export type StaffAccount = z.infer<typeof StaffAccount>;
