import { Cron } from 'croner';
import { logFailure } from './logging';
import type { Services } from './services';

/** Must be safe to run twice, and in two processes at once. A long one gives up when `stopping` aborts. */
export type Job = (services: Services, stopping?: AbortSignal) => Promise<void>;

/** Runs every job now, to catch up after downtime, and then each minute. Returns how to stop. */
export function scheduleJobs(services: Services, jobs: readonly Job[]): () => Promise<void> {
  const stopping = new AbortController();
  const runAll = async () => {
    for (const job of jobs)
      await job(services, stopping.signal).catch((error: unknown) => {
        if (!stopping.signal.aborted) logFailure(services.log, job.name, error);
      });
  };
  let running = runAll();
  const cron = new Cron('* * * * *', { protect: true, unref: true }, () => (running = running.then(runAll)));
  return () => {
    cron.stop();
    stopping.abort();
    return running;
  };
}
