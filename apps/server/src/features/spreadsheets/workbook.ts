import { limits } from '@pesantren/contract';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { Refusal } from '../../platform/errors';
import type { Sheet } from './sheet';
import type { WorkbookAnswer, WorkbookRequest } from './workbookWorker';

const HEAP_MB = 768;
const TIME_LIMIT_MS = 60_000;

/** The package has the worker built beside its bundle. From source it needs tsx, which a thread does not inherit. */
function startWorker(options: WorkerOptions): Worker {
  const { resolve } = createRequire(import.meta.url);
  if (!import.meta.url.endsWith('.ts')) return new Worker(resolve('./workbookWorker.js'), options);
  const loads = ['tsx/cjs', './workbookWorker.ts'].map(
    (name) => `require(${JSON.stringify(resolve(name))});`,
  );
  return new Worker(loads.join(''), { ...options, eval: true, execArgv: [] });
}

/** On a thread with its own limits, so that no file can stall the readers or use up the server's memory. */
export async function readWorkbook(bytes: Buffer, maxRows: number): Promise<Sheet[]> {
  const workerData: WorkbookRequest = { bytes, maxRows, maxUnpackedBytes: limits.importUnpackedBytes };
  const worker = startWorker({ workerData, resourceLimits: { maxOldGenerationSizeMb: HEAP_MB } });
  try {
    const [answer] = (await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) })) as [
      WorkbookAnswer,
    ];
    if (typeof answer === 'string') throw new Refusal(answer);
    return answer;
  } catch (error) {
    const { code } = error as { code?: string };
    throw code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? new Refusal('sheet_too_heavy')
      : error;
  } finally {
    await worker.terminate();
  }
}
