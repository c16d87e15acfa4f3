import { useDeferredValue, type ReactNode } from 'react';

/**
 * Draws its children once the rest of the screen shows, in slices that give way to touches. Give it
 * a fixed size or put it last, so that nothing moves when they appear.
 */
export default function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
