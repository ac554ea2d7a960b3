import type { ServerEvents } from '@pesantren/contract';
import PQueue from 'p-queue';
import type { Db, Engine } from './db/tables';
import { Refusal } from './errors';
import type { Audience, Events } from './realtime';
import { readContext, type RequestContext, type Services } from './services';

/** One transaction. Inside it use only its own `db`, and await nothing but the database. */
export interface Transaction extends RequestContext {
  /** Null for the command line and scheduled jobs. */
  actorId: string | null;
  engine: Engine;
  /** Sends a socket event once the transaction has committed. */
  emit<E extends keyof ServerEvents>(audience: Audience, event: E, payload: ServerEvents[E]): void;
  afterCommit(action: (realtime: Events) => void): void;
}

export type WriteServices = Pick<Services, 'db' | 'engine' | 'clock'> & { realtime: Events };

const POSTGRES_DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 5;

/** Of a pool's ten connections. Writes that wait for an import's locks would take them all, and leave readers none. */
const POSTGRES_WRITERS = 8;

const writers = new WeakMap<Db, PQueue>();

function inTransaction<T>({ db, engine }: WriteServices, run: (db: Db) => Promise<T>): Promise<T> {
  const execute = () => db.transaction().execute(run);
  if (engine === 'sqlite') return execute();
  let queue = writers.get(db);
  if (!queue) writers.set(db, (queue = new PQueue({ concurrency: POSTGRES_WRITERS })));
  return queue.add(execute, { throwOnTimeout: true });
}

export async function transact<T>(
  services: WriteServices,
  actorId: string | null,
  run: (tx: Transaction) => Promise<T>,
  /** Runs first, before the school's state is read. */
  prepare?: (db: Db) => Promise<unknown>,
): Promise<T> {
  for (let attempt = 0; ; attempt++) {
    const pending: ((realtime: Events) => void)[] = [];
    let result: T;
    try {
      result = await inTransaction(services, async (db) => {
        await prepare?.(db);
        return run({
          ...(await readContext({ db, clock: services.clock })),
          actorId,
          engine: services.engine,
          afterCommit: (action) => pending.push(action),
          emit: (audience, event, payload) =>
            pending.push((realtime) => realtime.emit(audience, event, payload)),
        });
      });
    } catch (error) {
      if ((error as { code?: string }).code === POSTGRES_DEADLOCK && attempt < DEADLOCK_RETRIES) continue;
      throw error;
    }
    for (const action of pending) action(services.realtime);
    return result;
  }
}

/** For a refusal that must be remembered, such as a wrong guess: the work returns it, commits, and this throws it. */
export function throwIfRefusal<T>(outcome: T | Refusal): T {
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
