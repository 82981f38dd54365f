import { IdParams, listOf, type Route } from '../api/index.ts';
import { Milestone } from './milestones.ts';

export const weightRoutes = {
  milestones: {
    method: 'GET',
    path: '/members/:id/milestones',
    summary: 'The milestones that a member’s weights support',
    topic: 'logs',
    params: IdParams,
    reply: listOf(Milestone),
  },
} satisfies Record<string, Route>;
