import { z } from 'zod';
import { Id, type Route } from '../api/index.ts';

export const adminRoutes = {
  reassign: {
    method: 'POST',
    path: '/admin/reassign',
    summary: 'Give members to another doctor or coach',
    topic: 'admin',
    body: z.object({ memberIds: z.array(Id).min(1).max(500), toId: Id }),
  },
} satisfies Record<string, Route>;
