import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { startWorker } from '../../../platform/threads';
import type { CardOrder } from './cardLayout';

const IDLE_MS = 60_000;

let worker: Worker | undefined;
let idleTimer: NodeJS.Timeout | undefined;
let lastOrder: Promise<unknown> = Promise.resolve();

function retire(): void {
  void worker?.terminate();
  worker = undefined;
}

async function exchange(order: CardOrder): Promise<Buffer> {
  clearTimeout(idleTimer);
  const thread = (worker ??= startWorker(import.meta.url, 'cardWorker'));
  thread.ref();
  thread.postMessage(order);
  try {
    const [bytes] = (await once(thread, 'message')) as [Uint8Array];
    thread.unref();
    idleTimer = setTimeout(retire, IDLE_MS).unref();
    return Buffer.from(bytes);
  } catch (error) {
    retire();
    throw error;
  }
}

/** Draws cards in turn, off the thread that answers readers. Once idle, it gives its memory back. */
export const cardThread = {
  draw(order: CardOrder): Promise<Buffer> {
    const drawn = lastOrder.then(() => exchange(order));
    lastOrder = drawn.catch(() => {});
    return drawn;
  },
};
