import { type PropsWithChildren, useDeferredValue } from 'react';

/**
 * Mounts `children` in a background render after the screen's first frame. For
 * the end of a scrolling screen, where nothing follows that could shift.
 */
export function BelowFold({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
