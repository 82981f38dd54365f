import {
  type PeriodFigures,
  type PlainDate,
  progressReviewRoutes as routes,
} from '@stepwell/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { type Read, useRead, useWrite, type Write } from '../../../hooks/index.ts';

/** Oldest first. */
export function useReviews(memberId: string): Read<typeof routes.list> {
  return useRead(routes.list, { params: { id: memberId } });
}

export function usePublishReview(): Write<typeof routes.publish> {
  return useWrite(routes.publish);
}

/** For staff: from a date, or else from the last review, up to today. */
export function usePeriodFigures(
  memberId: string,
  from?: PlainDate,
): UseQueryResult<PeriodFigures> {
  return useRead(routes.figures, { params: { id: memberId }, query: { from } });
}
