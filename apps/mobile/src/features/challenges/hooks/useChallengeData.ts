import { type Challenge, challengeProgress, challengeRoutes as routes } from '@stepwell/domain';
import { useEffect, useMemo } from 'react';
import {
  type Read,
  useLogs,
  useLogStore,
  useRead,
  useSession,
  useWrite,
  type Write,
} from '../../../hooks/index.ts';

export const useChallengeList = (): Read<typeof routes.list> => useRead(routes.list);
export const useChallenge = (id: string): Read<typeof routes.get> =>
  useRead(routes.get, { params: { id } });
export const useCreateChallenge = (): Write<typeof routes.create> => useWrite(routes.create);
export const useDeleteChallenge = (): Write<typeof routes.remove> => useWrite(routes.remove);
export const useJoinChallenge = (): Write<typeof routes.join> => useWrite(routes.join);
export const useLeaveChallenge = (): Write<typeof routes.leave> => useWrite(routes.leave);

/** Counted from the phone's logs, so that it moves at once and offline. */
export function useOwnProgress(challenge: Challenge): number {
  const logs = useLogs('activity', { from: challenge.startDate, to: challenge.endDate });
  return useMemo(() => challengeProgress(challenge, logs), [challenge, logs]);
}

/** Ranks come from the server, so they are fetched again once the member's activity has reached it. */
export function useFreshRanks(): void {
  const session = useSession();
  const logs = useLogStore();
  useEffect(
    () =>
      logs.versions.subscribe((now, before) => {
        if (
          now.activity !== before.activity &&
          logs.unsent().every(({ type, unsent }) => type !== 'activity' || unsent.refusal)
        )
          void session.refetch(routes.list.topic);
      }),
    [logs, session],
  );
}
