import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from './clock';

/** How long work may hold the thread before waiting requests get a turn. */
export const SLICE_MS = 10;
const READER_PATIENCE_MS = 50;

let busySince: number | undefined;

/** For loops whose awaits all settle at once, as SQLite's do: they would hold the thread to their end. */
export async function giveWay(): Promise<void> {
  if (busySince !== undefined && performance.now() - busySince > SLICE_MS) await nextTurn();
  if (busySince !== undefined) return;
  busySince = performance.now();
  setImmediate(() => (busySince = undefined));
}

/**
 * For a write that a read brings about, and that the next read would try again. If it is slow, as it is behind
 * an import, the reader goes on and leaves it to end by itself.
 */
export async function waitBriefly(clock: Clock, write: Promise<unknown>, since = clock.now()): Promise<void> {
  const ended = write.then(() => true);
  ended.catch(() => {});
  while (Math.abs(Date.parse(clock.now()) - Date.parse(since)) < READER_PATIENCE_MS)
    if (await Promise.race([ended, sleep(SLICE_MS, false)])) return;
}
