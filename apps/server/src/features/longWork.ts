import { type EndpointName, endpoints } from '@pesantren/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { once } from 'node:events';
import PQueue from 'p-queue';
import type { Caller } from '../access/caller';
import type { Handlers } from '../access/handlers';
import type { DatabaseLocation } from '../platform/db/open';
import type { Events } from '../platform/realtime';
import type { Services } from '../platform/services';
import { type ThreadFailure, unpackFailure } from '../platform/threadFailure';
import { heapOf, startWorker } from '../platform/threads';

/**
 * Calls whose work grows with a file or with the whole school. They are for staff, answer in JSON, and use
 * nothing of a call but its context, `input`, `file`, `caller`, `write`, and `services` to read and transact.
 */
export const longCalls = [
  'importGrades',
  'importStudents',
  'importStaff',
  'voidMonthBills',
  'grantLeave',
  'correctLeave',
  'cancelLeave',
  'getYearEnd',
  'planClasses',
  'applyYearEnd',
  'undoYearEnd',
  'previewSubjectMerge',
  'mergeSubject',
  'previewSubjectRemoval',
  'removeSubject',
  'moveTerm',
] as const satisfies EndpointName[];

/** Below these, the work is over before a thread could start. */
export const THREAD_FROM = { fileBytes: 16 * 1024, students: 1_000 };

/** No call needs this much, but without a limit V8 lets garbage grow to four times what is in use. */
const HEAP_MB = 1024;

export interface LongOrder {
  name: (typeof longCalls)[number];
  location: DatabaseLocation;
  clockAheadMs: number;
  caller: Caller;
  input: object;
  file?: Uint8Array;
  request: Pick<FastifyRequest, 'headers'> & { routeOptions: { url?: string } };
}

/** Events come with a failure too, since one transaction may have committed before it. */
export interface LongOutcome {
  result?: unknown;
  failure?: ThreadFailure;
  headers: Record<string, string>;
  emitted: Parameters<Events['emit']>[];
  disconnected: string[];
}

interface LongCall extends Pick<LongOrder, 'caller' | 'input' | 'file'> {
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

async function needsThread({ services: { db, location }, file }: LongCall): Promise<boolean> {
  // Another thread could not open a database in memory.
  if ('sqlitePath' in location && location.sqlitePath === ':memory:') return false;
  if (file) return file.length >= THREAD_FROM.fileBytes;
  const nth = db
    .selectFrom('students')
    .select('id')
    .limit(1)
    .offset(THREAD_FROM.students - 1);
  return Boolean(await nth.executeTakeFirst());
}

/** Each call gets a new thread, which takes its memory with it. A preview does not wait for an import. */
const [reads, writes] = [new PQueue({ concurrency: 1 }), new PQueue({ concurrency: 1 })];

async function runOnThread(name: LongOrder['name'], call: LongCall): Promise<unknown> {
  const { services, caller, input, file, request, reply } = call;
  const { location, clock, realtime } = services;
  const workerData: LongOrder = {
    name,
    location,
    clockAheadMs: Date.parse(clock.now()) - Date.now(),
    caller,
    input,
    file,
    request: { headers: request.headers, routeOptions: { url: request.routeOptions.url } },
  };
  const worker = startWorker(import.meta.url, 'longWorker', { workerData, resourceLimits: heapOf(HEAP_MB) });
  const [outcome] = (await once(worker, 'message').finally(() => worker.terminate())) as [LongOutcome];
  realtime.disconnect(outcome.disconnected);
  for (const event of outcome.emitted) realtime.emit(...event);
  if (outcome.failure) throw unpackFailure(outcome.failure);
  reply.headers(outcome.headers);
  return outcome.result;
}

/** Moves the long calls' planning, writing and commit off the thread that answers readers. */
export function withLongCallsOnThread(handlers: Handlers): Handlers {
  const moved = longCalls.map((name) => [
    name,
    async (call: LongCall) =>
      (await needsThread(call))
        ? (endpoints[name].method === 'GET' ? reads : writes).add(() => runOnThread(name, call))
        : (handlers[name] as (call: object) => Promise<unknown>)(call),
  ]);
  return { ...handlers, ...Object.fromEntries(moved) };
}
