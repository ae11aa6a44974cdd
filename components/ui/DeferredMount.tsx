import { type PropsWithChildren, useDeferredValue } from 'react';

/** Mounts its children in a background render. For the end of a screen, which is below the fold. */
export function DeferredMount({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
