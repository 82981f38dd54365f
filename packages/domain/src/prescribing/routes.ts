import { IdParams, listOf, type Route } from '../api/index.ts';
import { Prescription, PrescriptionOrder } from './prescription.ts';

export const prescribingRoutes = {
  list: {
    method: 'GET',
    path: '/members/:id/prescriptions',
    summary: 'Every version of a member’s prescription, oldest first',
    topic: 'treatment',
    params: IdParams,
    reply: listOf(Prescription),
  },
  prescribe: {
    method: 'POST',
    path: '/members/:id/prescriptions',
    summary: 'Create, change, pause or end the prescription, as a new version',
    topic: 'treatment',
    params: IdParams,
    body: PrescriptionOrder,
    reply: Prescription,
  },
} satisfies Record<string, Route>;
