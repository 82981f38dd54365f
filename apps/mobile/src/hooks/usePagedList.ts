import type { List, Route } from '@stepwell/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import type { JoinedReads } from './joinReads.ts';
import { useSession } from './useSession.ts';

type PagedRoute = Omit<Route, 'params' | 'body'> & {
  query: z.ZodObject;
  reply: z.ZodType<List<{ id: string }>>;
};

type Page<R extends PagedRoute> = z.output<R['reply']>;

export interface PagedList<R extends PagedRoute> extends JoinedReads<Page<R>['items']> {
  /** Holds the reply's fields other than `items`, such as counts. */
  firstPage: Page<R> | undefined;
  loadNextPage: () => void;
}

/** Reads a cursor-paginated route, and refetches the loaded pages when its topic changes. */
export function usePagedList<R extends PagedRoute>(
  route: R,
  query: z.input<R['query']>,
): PagedList<R> {
  const { api } = useSession();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [route.topic, 'pages', route.path, query],
    queryFn: ({ pageParam: cursor }) =>
      api<PagedRoute>(route, { query: { ...query, cursor } }) as Promise<Page<R>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
  });

  // An item that moved between two page requests is in both pages.
  const items = data?.pages.flatMap(page => page.items);
  const itemsById = items && new Map(items.map(item => [item.id, item]));
  return {
    data: itemsById && [...itemsById.values()],
    firstPage: data?.pages[0],
    error,
    refetch,
    loadNextPage() {
      if (hasNextPage) void fetchNextPage();
    },
  };
}
