import {
  acknowledgementId,
  type Instant,
  type PrescribingFacts,
  prescribingRoutes as routes,
  type Prescription,
  type Profile,
} from '@stepwell/domain';
import {
  type JoinedReads,
  joinReads,
  type Read,
  useMemberLogs,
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
    ],
    (versions, histories, answers, reminders) => ({
      versions: versions.items,
      history: histories.items.at(-1),
      answers,
      reminders,
      zones,
    }),
  );
}
