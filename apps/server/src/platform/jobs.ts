import { MINUTE_MS } from '@pesantren/contract';
import { setTimeout as sleep } from 'node:timers/promises';
import { noticeFailure } from './health';
import type { Services } from './services';

/** Must be safe to run twice, and in two processes at once. A long one gives up when `stopping` aborts. */
export type Job = (services: Services, stopping?: AbortSignal) => Promise<void>;

/** Runs every job now, to catch up after downtime, and then each period that `mayRun` allows. Returns how to stop. */
export function scheduleJobs(
  services: Services,
  jobs: readonly Job[],
  mayRun = async () => true,
  periodMs = MINUTE_MS,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const failureOf = (where: string) => (error: unknown) => {
    if (!signal.aborted) noticeFailure(services, where, error);
  };
  async function repeat() {
    while (!signal.aborted) {
      // A timer, since a schedule by the calendar would wait a year for a clock that was set back by one.
      const period = sleep(periodMs, undefined, { signal, ref: false }).catch(() => {});
      if (await mayRun().catch(failureOf('schedule')))
        for (const job of jobs) await job(services, signal).catch(failureOf(job.name));
      await period;
    }
  }
  const running = repeat();
  return () => {
    stopping.abort();
    return running;
  };
}
