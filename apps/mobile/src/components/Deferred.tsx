import { type ReactNode, useDeferredValue } from 'react';

/** False in a component's first render, and true in an interruptible one that follows it. */
export function useHasRendered(): boolean {
  return useDeferredValue(true, false);
}

/** For content below the fold, which mounts after the rest is on screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useHasRendered() && children;
}
