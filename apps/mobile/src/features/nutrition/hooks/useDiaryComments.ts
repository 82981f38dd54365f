import { type DiaryComment, nutritionRoutes, type PlainDate } from '@stepwell/domain';
import { useRead, useWrite, type Write } from '../../../hooks/index.ts';

export function useDiaryComments(memberId: string, day: PlainDate): DiaryComment[] {
  const { data } = useRead(nutritionRoutes.comments, { params: { id: memberId } });
  return data?.items.filter(({ date }) => date === day) ?? [];
}

export function useAddDiaryComment(): Write<typeof nutritionRoutes.comment> {
  return useWrite(nutritionRoutes.comment);
}
