import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

/** A screen shows at once on a slow phone, because what is out of sight waits for the first frame. */
function useHasPainted(): boolean {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}

export function BelowTheFold({ children }: PropsWithChildren) {
  return useHasPainted() && children;
}

/** The items that fill a screen, and all of them after the first frame. */
export const useFirstScreenful = <Item,>(items: Item[], count: number): Item[] =>
  useHasPainted() ? items : items.slice(0, count);
