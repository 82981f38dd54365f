import { z } from 'zod';
import type { Route } from './route.ts';

const Healthy = z.object({ status: z.literal('ok') });

export const healthRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers while the server runs',
    topic: 'health',
    reply: Healthy,
  },
  ready: {
    method: 'GET',
    path: '/ready',
    summary: 'Answers while the server can reach its database',
    topic: 'health',
    reply: Healthy,
  },
} satisfies Record<string, Route>;
