import { type Log, treatmentRoutes } from '@stepwell/domain';
import { useRead, useSession, useWrite } from '../../../hooks/index.ts';

export type Report = Pick<Log<'symptom' | 'supply'>, 'id' | 'editedAt'>;

export interface Receipts {
  /** The receipts are as the server has them. */
  isCurrent: boolean;
  isSeen: (report: Report) => boolean;
  /** Only a doctor has it. */
  markSeen?: (reports: Report[]) => void;
}

export function useReceipts(memberId: string): Receipts {
  const params = { id: memberId };
  const { data, isFetching } = useRead(treatmentRoutes.receipts, { params });
  const { mutate } = useWrite(treatmentRoutes.markSeen);
  const isDoctor = useSession().account.role === 'doctor';
  const seenAt = new Map(data?.items.map(receipt => [receipt.reportId, receipt.seenAt]));
  return {
    isCurrent: !!data && !isFetching,
    isSeen: ({ id, editedAt }) => (seenAt.get(id) ?? '') >= editedAt,
    markSeen:
      isDoctor && data
        ? reports => mutate({ params, body: { reportIds: reports.map(({ id }) => id) } })
        : undefined,
  };
}
