import { type Dose, type PlainDate, profileRoutes, type WeighIn } from '@stepwell/domain';
import {
  type Entry,
  type JoinedReads,
  type Read,
  useMemberLogs,
  useRead,
} from '../../../hooks/index.ts';
import { useDoses } from '../../treatment/hooks/useDoses.ts';

export function useVisitedMember(id: string): Read<typeof profileRoutes.ofMember> {
  return useRead(profileRoutes.ofMember, { params: { id } });
}

export interface RecordSince {
  /** All of them, because the weight that stood on the day can be much older. */
  weights: WeighIn[];
  doses: Dose[];
  reports: Entry<'symptom'>[];
}

export function useRecordSince(memberId: string, from: PlainDate): JoinedReads<RecordSince> {
  const weights = useMemberLogs(memberId, 'weight');
  const reports = useMemberLogs(memberId, 'symptom', { from });
  const doses = useDoses(memberId);
  const parts = [weights, reports, doses];
  return {
    data: weights.data &&
      reports.data &&
      doses.data && {
        weights: weights.data,
        reports: reports.data,
        doses: doses.data.filter(({ dueDate }) => dueDate >= from),
      },
    error: parts.find(({ error }) => error)?.error,
    refetch: () => parts.map(({ refetch }) => refetch()),
  };
}
