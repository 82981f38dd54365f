import { type Reply, type Route, type SentArgs, urlOf } from '@stepwell/domain';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import type { OwnerStorage } from './ownerStorage.ts';
import type { Session } from './session.ts';

const keyOf = (route: Route, sent?: object): string => `read${urlOf(route, sent)}`;

/** The copy of a read that a member's phone has kept. */
export function keptReply<R extends Route>(
  storage: OwnerStorage,
  route: R,
  ...[sent]: SentArgs<R>
): Reply<R> | undefined {
  return storage.cache.read(keyOf(route, sent));
}

/** A member's reads are kept on the phone, and show from there while offline. */
export function readQuery<R extends Route>(
  { api, member }: Session,
  route: R,
  ...args: SentArgs<R>
): UseQueryOptions<Reply<R>> {
  const key = keyOf(route, args[0]);
  return queryOptions<Reply<R>>({
    queryKey: [route.topic, key],
    async queryFn() {
      const reply = await api(route, ...args);
      member?.storage.cache.write(key, reply);
      return reply;
    },
    initialData: () => member && keptReply(member.storage, route, ...args),
    initialDataUpdatedAt: 0,
  });
}
