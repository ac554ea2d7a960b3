import { type PropsWithChildren, useDeferredValue } from 'react';

/** Renders its children just after the first paint, so that a tab shows at once on a slow phone. */
export function BelowTheFold({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) && children;
}
