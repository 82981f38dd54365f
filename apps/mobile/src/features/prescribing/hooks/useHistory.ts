import { prescribingRoutes as routes } from '@stepwell/domain';
import { type Read, useRead, useWrite, type Write } from '../../../hooks/index.ts';

export function useHistoryVersions(memberId: string): Read<typeof routes.history> {
  return useRead(routes.history, { params: { id: memberId } });
}

export function useAnswerHistory(): Write<typeof routes.answerHistory> {
  return useWrite(routes.answerHistory);
}
