import { z } from 'zod';
import { IdParams, listOf, type Route } from '../api/index.ts';
import { LogId } from '../logs/change.ts';
import { Instant } from '../time/index.ts';
import { Dose } from './schedule.ts';

/** The doctor has seen a check-in or a supply problem. */
const ReportReceipt = z.object({ reportId: z.string(), seenAt: Instant });
export type ReportReceipt = z.infer<typeof ReportReceipt>;

export const treatmentRoutes = {
  doses: {
    method: 'GET',
    path: '/members/:id/doses',
    summary: 'A member’s doses, oldest first, up to the next one due',
    topic: 'treatment',
    params: IdParams,
    reply: listOf(Dose),
  },
  receipts: {
    method: 'GET',
    path: '/members/:id/report-receipts',
    summary: 'The check-ins and supply problems that the doctor has seen',
    topic: 'receipts',
    params: IdParams,
    reply: listOf(ReportReceipt),
  },
  markSeen: {
    method: 'POST',
    path: '/members/:id/report-receipts',
    summary: 'Tell the member that their doctor has seen these reports',
    topic: 'receipts',
    params: IdParams,
    body: z.object({ reportIds: z.array(LogId).max(100, 'Send at most 100 ids at a time.') }),
  },
} satisfies Record<string, Route>;
