// Runs on a thread of its own: see longWork.ts.
import { type Endpoint, endpoints, idempotencyHeaders } from '@pesantren/contract';
import { parentPort, workerData } from 'node:worker_threads';
import type { Handlers } from '../access/handlers';
import { type Database, withDatabase } from '../platform/db/open';
import { writeIdempotently } from '../platform/idempotency';
import { readContext } from '../platform/services';
import { packFailure } from '../platform/threadFailure';
import { transact, type Transaction, type WriteServices } from '../platform/transaction';
import type { LongOrder, LongOutcome } from './longWork';
import { billHandlers } from './money/bills/handlers';
import { gradeImportHandlers } from './profile/academic/importHandlers';
import { subjectMergeHandlers } from './profile/academic/merge';
import { subjectRemovalHandlers } from './profile/academic/removeSubject';
import { leaveHandlers } from './profile/permits/leaves/handlers';
import { termHandlers } from './students/history/moveTerm';
import { importHandlers } from './students/import/handlers';
import { yearEndHandlers } from './students/yearEnd/handlers';
import { staffImportHandlers } from './users/import/handlers';

// Loading every feature would double the time that this thread takes to start.
const handlers: Pick<Handlers, LongOrder['name']> = {
  ...billHandlers,
  ...gradeImportHandlers,
  ...subjectMergeHandlers,
  ...subjectRemovalHandlers,
  ...leaveHandlers,
  ...termHandlers,
  ...importHandlers,
  ...yearEndHandlers,
  ...staffImportHandlers,
};

const { name, location, clockAheadMs, caller, input, file, request } = workerData as LongOrder;
const outcome: LongOutcome = { headers: {}, emitted: [], disconnected: [] };

async function handle(database: Database): Promise<unknown> {
  const services: WriteServices = {
    ...database,
    clock: { now: () => new Date(Date.now() + clockAheadMs).toISOString() },
    realtime: {
      emit: (...event) => void (event[0].length && outcome.emitted.push(event)),
      disconnect: (ids) => void outcome.disconnected.push(...ids),
    },
  };
  const call = {
    ...(await readContext(services)),
    services,
    caller,
    input,
    file: file && Buffer.from(file.buffer, file.byteOffset, file.length),
    request,
    reply: { header: (header: string, value: string) => (outcome.headers[header] = value) },
    write: <T>(run: (tx: Transaction) => Promise<T>) => transact(services, caller.id, run),
  };
  const { idempotent }: Endpoint = endpoints[name];
  const write: typeof call.write =
    idempotent && idempotencyHeaders.key in request.headers
      ? (run) => writeIdempotently('entry', call, run)
      : call.write;
  return (handlers[name] as (call: object) => Promise<unknown>)({ ...call, write });
}

void withDatabase(location, handle)
  .then(
    (result) => (outcome.result = result),
    (error: unknown) => (outcome.failure = packFailure(error)),
  )
  .then(() => parentPort?.postMessage(outcome));
