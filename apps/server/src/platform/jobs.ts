import { Cron } from 'croner';
import { logFailure } from './logging';
import type { Services } from './services';

/** Must be safe to run twice, and in two processes at once. */
export type Job = (services: Services) => Promise<void>;

/** Runs every job now, to catch up after downtime, and then each minute. Returns how to stop. */
export function scheduleJobs(services: Services, jobs: readonly Job[]): () => Promise<void> {
  const runAll = async () => {
    for (const job of jobs)
      await job(services).catch((error: unknown) => logFailure(services.log, job.name, error));
  };
  let running = runAll();
  const cron = new Cron('* * * * *', { protect: true, unref: true }, () => (running = running.then(runAll)));
  return () => {
    cron.stop();
    return running;
  };
}
