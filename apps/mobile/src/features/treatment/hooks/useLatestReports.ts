import { hasSymptom, isUrgentSymptom, openSupplyProblem, plusDays } from '@stepwell/domain';
import { useEffect, useRef } from 'react';
import { type Entry, useMemberLogs, useToday } from '../../../hooks/index.ts';
import { type Receipts, useReceipts } from './useReceipts.ts';

const RECENT_DAYS = 28;
const ROUTINE_SHOWN = 2;

/**
 * For Member detail: every recent urgent report, and the newest others. Opening the record marks
 * them as seen. One that arrives later waits for a tap, since a window left open shows it to nobody.
 */
export function useLatestReports(memberId: string): {
  reports: (Entry<'symptom'> | Entry<'supply'>)[];
  receipts: Receipts;
} {
  const from = plusDays(useToday(), -RECENT_DAYS);
  const symptoms = useMemberLogs(memberId, 'symptom');
  const supply = useMemberLogs(memberId, 'supply');
  const receipts = useReceipts(memberId);

  const recent = (symptoms.data ?? [])
    .filter(report => report.date >= from && hasSymptom(report))
    .reverse();
  const problem = openSupplyProblem(supply.data?.at(-1));
  const reports = [
    ...recent.filter(isUrgentSymptom),
    ...(problem ? [problem] : []),
    ...recent.filter(report => !isUrgentSymptom(report)).slice(0, ROUTINE_SHOWN),
  ];

  const openedFor = useRef<string>(undefined);
  const isShown = receipts.isCurrent && !symptoms.isFetching && !supply.isFetching;
  useEffect(() => {
    if (!isShown || openedFor.current === memberId) return;
    openedFor.current = memberId;
    const unseen = reports.filter(report => !receipts.isSeen(report));
    if (unseen.length > 0) receipts.markSeen?.(unseen);
  });

  return { reports, receipts };
}
