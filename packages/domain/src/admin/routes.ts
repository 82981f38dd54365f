import { z } from 'zod';
import { Id, type Route } from '../api/index.ts';
import { NewStaff, StaffAccount } from './staff.ts';

export const adminRoutes = {
  createStaff: {
    method: 'POST',
    path: '/admin/staff',
    summary: 'Create a staff account',
    topic: 'admin',
    body: NewStaff,
    reply: StaffAccount,
  },
  reassign: {
    method: 'POST',
    path: '/admin/reassign',
    summary: 'Give members to another doctor or coach',
    topic: 'admin',
    body: z.object({ memberIds: z.array(Id).min(1).max(500), toId: Id }),
  },
} satisfies Record<string, Route>;
