import { z } from 'zod';
import { Id, optional, text } from '../api/index.ts';
import { DisplayName, Email, Role } from '../auth/index.ts';
import { PlainDate } from '../time/calendar.ts';
import { Instant } from '../time/instant.ts';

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

export function hasCaseload(role: Role | undefined): boolean {
  return role === 'doctor' || role === 'coach';
}

export const CoverRequest = z
  .object({
    coverId: z.guid('Choose the covering doctor.').toLowerCase(),
    from: PlainDate,
    to: PlainDate,
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first.',
  });
export type CoverRequest = z.infer<typeof CoverRequest>;

const Cover = z.object({ coverId: Id, startsAt: Instant, endsAt: Instant });
export type Cover = z.infer<typeof Cover>;

export const Workload = z.object({
  memberCount: z.int(),
  urgentFlagCount: z.int(),
  /** The urgent flags that no doctor has opened. */
  unopenedFlagCount: z.int(),
  overdueReplyCount: z.int(),
});
export type Workload = z.infer<typeof Workload>;

export const StaffStatus = StaffAccount.extend({
  ...Workload.shape,
  isActive: z.boolean(),
  cover: Cover.nullable(),
});
export type StaffStatus = z.infer<typeof StaffStatus>;
