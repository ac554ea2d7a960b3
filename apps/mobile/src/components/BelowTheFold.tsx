import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

/** Returns the function that calls it off. */
export function afterPaint(work: () => void): () => void {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(work)));
  return () => cancelAnimationFrame(frame);
}

/** A screen shows at once on a slow phone, because what is out of sight waits for the first frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return hasPainted;
}

export function BelowTheFold({ children }: PropsWithChildren) {
  return useHasPainted() && children;
}

/** The items that fill a screen, and all of them after the first frame. */
export const useFirstScreenful = <Item,>(items: Item[], count: number): Item[] =>
  useHasPainted() ? items : items.slice(0, count);
