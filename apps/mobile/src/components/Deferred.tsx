import { type ReactNode, useDeferredValue } from 'react';

/** For content below the fold: it mounts in an interruptible render, after the rest is on screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
