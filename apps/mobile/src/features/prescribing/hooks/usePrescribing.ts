import {
  acknowledgementId,
  type Instant,
  type Moment,
  momentIn,
  type PrescribingFacts,
  prescribingRoutes as routes,
  type Prescription,
  type Profile,
  profileRoutes,
} from '@stepwell/domain';
import { type Read, useMemberLogs, useMoment, useRead, useSession } from '../../../hooks/index.ts';
import { type JoinedReads, joinReads } from './joinReads.ts';
import { useHistoryVersions } from './useHistory.ts';

export function useMayPrescribe(): boolean {
  return useSession().account.role === 'doctor';
}

/** A prescription's days are the member's, wherever the doctor is. */
export function useMembersMoment({ timeZone }: Profile): Moment {
  return momentIn(useMoment().now, timeZone);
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

export function useMemberProfile(id: string): Read<typeof profileRoutes.ofMember> {
  return useRead(profileRoutes.ofMember, { params: { id } });
}
