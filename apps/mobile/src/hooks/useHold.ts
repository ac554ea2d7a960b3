import { useEffect, useState } from 'react';
import { HOLD_MS } from '../stores/lastTap';

/** What must take no taps for now. It clears itself `HOLD_MS` after it was last set. */
export function useHold<Held extends object>() {
  const [held, hold] = useState<Held>();
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => hold(undefined), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);
  return [held, hold] as const;
}

/** Says of each place in a list whether another row has just taken it. Rows that are added at the end took none. */
export function useMovedRows(keys: readonly unknown[]): (index: number) => boolean {
  const [before, remember] = useState(keys);
  const [moved, hold] = useHold<Set<number>>();
  const taken = keys.flatMap((key, index) => (index < before.length && key !== before[index] ? index : []));
  if (taken.length) hold(new Set([...(moved ?? []), ...taken]));
  if (taken.length || keys.length !== before.length) remember(keys);
  return (index) => Boolean(moved?.has(index));
}
