import { Problem, type Thread } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../../../components/index.ts';
import type { JoinedReads } from '../../../../hooks/index.ts';

interface ThreadLoaderProps {
  query: JoinedReads<Thread>;
  onBack?: () => void;
  children: (thread: Thread) => ReactNode;
}

/** Like `Loaded`, for children that render their own screen frame. */
export function ThreadLoader({ query, onBack, children }: ThreadLoaderProps): ReactNode {
  const hasAccessEnded = query.error instanceof Problem && query.error.status === 404;
  if (query.data && !hasAccessEnded) return children(query.data);
  return (
    <Screen title="Messages" onBack={onBack}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
