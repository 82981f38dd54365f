import type { ReactNode } from 'react';
import { LoadFailure, Screen, Skeleton } from '../../../../components/index.ts';

interface EditorLoadingProps {
  title: string;
  queries: { error: unknown; refetch: () => unknown }[];
}

/** Stands in for an editor until all that it starts from has been read. */
export function EditorLoading({ title, queries }: EditorLoadingProps): ReactNode {
  const failed = queries.filter(({ error }) => error);
  return (
    <Screen title={title}>
      {failed[0] ? (
        <LoadFailure error={failed[0].error} onRetry={() => failed.map(query => query.refetch())} />
      ) : (
        <Skeleton heights={[200, 80, 80, 160]} />
      )}
    </Screen>
  );
}
