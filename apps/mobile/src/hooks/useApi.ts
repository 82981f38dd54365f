import {
  type Clinic,
  clinicRoutes,
  type Reply,
  type Route,
  type Sent,
  type SentArgs,
} from '@stepwell/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readQuery } from '../services/reads.ts';
import { useSession } from './useSession.ts';

export type Read<R extends Route> = UseQueryResult<Reply<R>>;
export type Write<R extends Route> = UseMutationResult<Reply<R>, Error, Sent<R>>;

/** Reads a route, and again whenever its topic changes or the app reconnects. */
export function useRead<R extends Route>(route: R, ...args: SentArgs<R>): Read<R> {
  return useQuery(readQuery(useSession(), route, ...args));
}

/** Refused or not, a write refetches its topic before it settles, so the screen behind is fresh. */
export function useWrite<R extends Route>(route: R): Write<R> {
  const session = useSession();
  return useMutation({
    mutationFn: (sent: Sent<R>) => session.api(route, ...([sent] as SentArgs<R>)),
    onSettled: () => session.refetch(route.topic),
  });
}

export function useClinicRead(): Read<typeof clinicRoutes.get> {
  return useRead(clinicRoutes.get);
}

export function useClinic(): Clinic | undefined {
  return useClinicRead().data;
}
