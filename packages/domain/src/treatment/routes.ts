import { IdParams, listOf, type Route } from '../api/index.ts';
import { Dose } from './schedule.ts';

export const treatmentRoutes = {
  doses: {
    method: 'GET',
    path: '/members/:id/doses',
    summary: 'A member’s doses, oldest first, up to the next one due',
    topic: 'treatment',
    params: IdParams,
    reply: listOf(Dose),
  },
} satisfies Record<string, Route>;
