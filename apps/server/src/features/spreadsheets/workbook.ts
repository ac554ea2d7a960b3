import { limits } from '@pesantren/contract';
import { once } from 'node:events';
import { Refusal } from '../../platform/errors';
import { startWorker } from '../../platform/threads';
import type { Sheet } from './sheet';
import type { WorkbookAnswer, WorkbookRequest } from './workbookWorker';

const HEAP_MB = 768;
const TIME_LIMIT_MS = 60_000;

/** On a thread with its own limits, so that no file can stall the readers or use up the server's memory. */
export async function readWorkbook(bytes: Buffer, maxRows: number): Promise<Sheet[]> {
  const workerData: WorkbookRequest = { bytes, maxRows, maxUnpackedBytes: limits.importUnpackedBytes };
  const worker = startWorker(import.meta.url, 'workbookWorker', {
    workerData,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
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
