import { z } from 'zod';
import { IdParams, listOf, requiredText, type Route } from '../api/index.ts';
import { acknowledgementId } from '../logs/acknowledgement.ts';
import { PlainDate } from '../time/index.ts';
import { PeriodFigures } from './figures.ts';
import { PlanDecision } from './versions.ts';

export const REVIEW_DRAFT_KEY = 'review';

const MOST_RECOMMENDATIONS = 20;

export const ProgressReviewInput = z.object({
  text: requiredText(20_000, 'Write the review.'),
  recommendations: z
    .array(requiredText(1000, 'Write the recommendation.'))
    .max(MOST_RECOMMENDATIONS, `Give at most ${MOST_RECOMMENDATIONS} recommendations.`)
    .default([]),
  /** Without it, the period starts at the last review. */
  from: PlainDate.optional(),
});
export type ProgressReviewInput = z.infer<typeof ProgressReviewInput>;

export const ProgressReview = PlanDecision.pick({
  id: true,
  userId: true,
  authorId: true,
  authorName: true,
  createdAt: true,
  date: true,
}).extend({
  text: z.string(),
  recommendations: z.array(z.string()),
  /** As they stood when it was written. */
  figures: PeriodFigures,
});
export type ProgressReview = z.infer<typeof ProgressReview>;

export function reviewAcknowledgementId({ id }: Pick<ProgressReview, 'id'>): string {
  return acknowledgementId('review', id);
}

export const progressReviewRoutes = {
  list: {
    method: 'GET',
    path: '/members/:id/reviews',
    summary: 'A member’s progress reviews, oldest first',
    topic: 'reviews',
    params: IdParams,
    reply: listOf(ProgressReview),
  },
  publish: {
    method: 'POST',
    path: '/members/:id/reviews',
    summary: 'Publish a progress review, with the figures of its period',
    topic: 'reviews',
    params: IdParams,
    body: ProgressReviewInput,
    reply: ProgressReview,
  },
  figures: {
    method: 'GET',
    path: '/members/:id/period-figures',
    summary: 'A member’s figures from a date, or from the last review, up to today',
    topic: 'logs',
    params: IdParams,
    query: ProgressReviewInput.pick({ from: true }),
    reply: PeriodFigures,
  },
} satisfies Record<string, Route>;
