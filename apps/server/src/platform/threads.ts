import type { ErrorCode } from '@pesantren/contract';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { Refusal } from './errors';

/**
 * Starts the module of that name beside `moduleUrl`. The package has every `*Worker.ts` built beside
 * its bundle. From source it needs tsx, which a thread does not inherit.
 */
export function startWorker(moduleUrl: string, name: `${string}Worker`, options?: WorkerOptions): Worker {
  const { resolve } = createRequire(moduleUrl);
  if (!moduleUrl.endsWith('.ts')) return new Worker(resolve(`./${name}.js`), options);
  const loads = ['tsx/cjs', `./${name}.ts`].map((path) => `require(${JSON.stringify(resolve(path))});`);
  return new Worker(loads.join(''), { ...options, eval: true, execArgv: [] });
}

/** A quarter of the usual space for new objects spares a busy thread 30 MB, for a tenth more time. */
export const heapOf = (megabytes: number) => ({
  maxOldGenerationSizeMb: megabytes,
  maxYoungGenerationSizeMb: 12,
});

const HEAP_MB = 640;
const PROCESS_MB = { usual: 800, most: 870 };
/** What the longest allowed roster needs, and what an ordinary file does. */
const ROOM_MB = { longest: 350, ordinary: 100 };
const WATCH_MS = 20;
const TIME_LIMIT_MS = 60_000;

const processMb = () => process.memoryUsage.rss() / 2 ** 20;

/**
 * Buffers lie outside the heap, so the whole process is watched too. One that has grown gets more,
 * short of 1 GB, and however large it is, an ordinary file must still be read.
 */
function ceilingMb(): number {
  const now = processMb();
  return Math.max(PROCESS_MB.usual, Math.min(now + ROOM_MB.longest, PROCESS_MB.most), now + ROOM_MB.ordinary);
}

/**
 * Reads an upload on a thread with its own limits, so that no file can stall the readers. The worker
 * posts one answer, or the code to refuse with.
 */
export async function runInWorker<Answer extends object>(
  moduleUrl: string,
  name: `${string}Worker`,
  workerData: unknown,
  tooHeavy: ErrorCode,
): Promise<Answer> {
  const worker = startWorker(moduleUrl, name, { workerData, resourceLimits: heapOf(HEAP_MB) });
  const overLimit = new AbortController();
  const ceiling = ceilingMb();
  const deadline = performance.now() + TIME_LIMIT_MS;
  const watch = setInterval(() => {
    if (processMb() > ceiling || performance.now() > deadline) overLimit.abort();
  }, WATCH_MS);
  try {
    const [answer] = (await once(worker, 'message', { signal: overLimit.signal })) as [Answer | ErrorCode];
    if (typeof answer === 'string') throw new Refusal(answer);
    return answer;
  } catch (error) {
    const { code } = error as { code?: string };
    throw code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal(tooHeavy) : error;
  } finally {
    clearInterval(watch);
    await worker.terminate();
  }
}
