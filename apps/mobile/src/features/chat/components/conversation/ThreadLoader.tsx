import type { Thread } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../../../components/index.ts';
import type { JoinedReads } from '../../../../hooks/index.ts';
import { isNotFound } from '../../../../services/http.ts';

interface ThreadLoaderProps {
  query: JoinedReads<Thread>;
  onBack?: () => void;
  children: (thread: Thread) => ReactNode;
}

/** Like `Loaded`, for children that render their own screen frame. */
export function ThreadLoader({ query, onBack, children }: ThreadLoaderProps): ReactNode {
  if (query.data && !isNotFound(query.error)) return children(query.data);
  return (
    <Screen title="Messages" onBack={onBack}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
