import {
  acknowledgementId,
  doseText,
  type Instant,
  noEarlierThan,
  type PrescribingFacts,
  prescribingRoutes as routes,
  type Prescription,
  prescriptionAt,
  type Profile,
} from '@stepwell/domain';
import {
  type JoinedReads,
  joinReads,
  type Read,
  useMemberLogs,
  useMoment,
  useRead,
  useSession,
} from '../../../hooks/index.ts';
import { useHistoryVersions } from './useHistory.ts';

export function useMayPrescribe(): boolean {
  return useSession().account.role === 'doctor';
}

export function usePrescriptionVersions(memberId: string): Read<typeof routes.list> {
  return useRead(routes.list, { params: { id: memberId } });
}

function useAnnotatedVersions(memberId: string): Read<typeof routes.annotated> {
  return useRead(routes.annotated, { params: { id: memberId } });
}

/** Null while the member has not acknowledged it, and undefined until that is known. */
export function useAcknowledgedAt({ userId, version }: Prescription): Instant | null | undefined {
  const { data } = useMemberLogs(userId, 'acknowledgement');
  const wanted = acknowledgementId('prescription', version);
  return data && (data.find(({ id }) => id === wanted)?.seenAt ?? null);
}

export function usePrescribingFacts({ userId, zones }: Profile): JoinedReads<PrescribingFacts> {
  return joinReads(
    [
      useAnnotatedVersions(userId),
      useHistoryVersions(userId),
      useMemberLogs(userId, 'dose'),
      useMemberLogs(userId, 'reminder'),
      useMemberLogs(userId, 'symptom'),
    ],
    (versions, histories, answers, reminders, checkIns) => ({
      versions: versions.items,
      history: histories.items.at(-1),
      answers,
      reminders,
      checkIns,
      zones,
    }),
  );
}

/** "Wegovy 1 mg" or "Wegovy 1 mg, paused". Undefined while loading, or with no version in force. */
export function useMedicineSummary(memberId: string): string | undefined {
  const versions = usePrescriptionVersions(memberId).data?.items ?? [];
  const current = prescriptionAt(versions, noEarlierThan(versions, useMoment().now));
  if (!current) return undefined;
  return current.status === 'active'
    ? doseText(current)
    : `${doseText(current)}, ${current.status}`;
}
