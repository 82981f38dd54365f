import { z } from 'zod';
import { Id, IdParams, listOf, optional, text } from '../api/fields.ts';
import type { Route } from '../api/route.ts';
import { Person } from '../auth/user.ts';
import { AuditEntry } from './audit.ts';
import {
  CoverRequest,
  NewStaff,
  StaffAccount,
  StaffDetails,
  StaffStatus,
  Workload,
} from './staff.ts';

const topic = 'admin';
const onStaff = { topic, params: IdParams } as const;

const NumericCursor = z
  .string()
  .regex(/^\d{1,15}$/, 'Use the cursor that the last page gave.')
  .optional();

/** All that an administrator sees of a member. */
export const MemberAssignment = Person.extend({
  email: z.string(),
  doctorId: Id.nullable(),
  coachId: Id.nullable(),
});
export type MemberAssignment = z.infer<typeof MemberAssignment>;

export const adminRoutes = {
  listStaff: {
    method: 'GET',
    path: '/admin/staff',
    summary: 'Every staff account with its workload, and the work that nobody has been given',
    topic,
    reply: listOf(StaffStatus).extend({ unassigned: Workload }),
  },
  createStaff: {
    method: 'POST',
    path: '/admin/staff',
    summary: 'Create a staff account',
    topic,
    body: NewStaff,
    reply: StaffAccount,
  },
  updateStaff: {
    ...onStaff,
    method: 'PUT',
    path: '/admin/staff/:id',
    summary: 'Change a staff account; a new e-mail address ends its sessions',
    body: StaffDetails,
  },
  transferCaseload: {
    ...onStaff,
    method: 'POST',
    path: '/admin/staff/:id/transfer',
    summary: 'Give all of a doctor’s or coach’s members to a colleague',
    body: z.object({ toId: Id }),
  },
  setCover: {
    ...onStaff,
    method: 'PUT',
    path: '/admin/staff/:id/cover',
    summary: 'Give another doctor this doctor’s access for a range of the clinic’s days',
    body: CoverRequest,
  },
  endCover: {
    ...onStaff,
    method: 'DELETE',
    path: '/admin/staff/:id/cover',
    summary: 'End or withdraw a doctor’s cover',
  },
  deactivate: {
    ...onStaff,
    method: 'POST',
    path: '/admin/staff/:id/deactivate',
    summary: 'Hand members and bookings to `toId`, then end the account’s access',
    body: z.object({ toId: optional(Id) }),
  },
  reactivate: {
    ...onStaff,
    method: 'POST',
    path: '/admin/staff/:id/reactivate',
    summary: 'Let a deactivated account sign in again',
  },
  listMembers: {
    method: 'GET',
    path: '/admin/members',
    summary: 'Members and their care teams, by name',
    topic,
    query: z.object({
      q: text(100).default(''),
      staffId: Id.optional(),
      unassigned: z.stringbool().default(false),
      cursor: NumericCursor,
    }),
    reply: listOf(MemberAssignment),
  },
  reassign: {
    method: 'POST',
    path: '/admin/reassign',
    summary: 'Give members, with their bookings, to another doctor or coach',
    topic,
    body: z.object({ memberIds: z.array(Id).min(1).max(500), toId: Id }),
  },
  listAuditEntries: {
    method: 'GET',
    path: '/admin/audit',
    summary: 'The audit log, newest first',
    topic,
    query: z.object({ actorId: Id.optional(), subjectId: Id.optional(), cursor: NumericCursor }),
    reply: listOf(AuditEntry),
  },
} satisfies Record<string, Route>;
