import type { PostgresPool } from 'kysely';
import pg from 'pg';
import { postgresPool } from './postgres';

// Patience is counted in ticks, so that a pause of this process is not held against the database.
const TICK_MS = 250;
const TICKS_BEFORE_ASKING = 4;
const TICKS_BEFORE_GIVING_UP = 16;
const ASKING_MS = 10_000;

/** Whether PostgreSQL reacts to a new connection at all. A refusal is a reaction. */
async function reacts(connectionString: string): Promise<boolean> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: ASKING_MS });
  client.on('error', () => {});
  try {
    await client.connect();
    void client.end();
    return true;
  } catch (error) {
    return (error as Error).message !== 'timeout expired';
  }
}

/**
 * A pool that fails its callers within seconds when PostgreSQL is frozen or cut off. A time limit on
 * queries could not tell that from a long import or a wait for a lock, so it asks on a connection of its own.
 */
export function responsivePool(connectionString: string): PostgresPool {
  const pool = postgresPool(connectionString);
  const lent = new Set<pg.PoolClient>();
  const waiting = new Set<(error: Error) => void>();
  let silentTicks = 0;
  let isAsking = false;
  const isFrozen = () => silentTicks >= TICKS_BEFORE_GIVING_UP;
  const frozen = () => Object.assign(new Error('PostgreSQL does not answer.'), { code: 'ETIMEDOUT' });

  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => {
    lent.delete(client);
    if (!isFrozen()) silentTicks = 0;
  });

  const ticking = setInterval(() => {
    if (!lent.size && !waiting.size && !isFrozen()) return;
    if (++silentTicks >= TICKS_BEFORE_ASKING && !isAsking) {
      isAsking = true;
      void reacts(connectionString).then((isAlive) => {
        isAsking = false;
        if (isAlive) silentTicks = 0;
      });
    }
    if (!isFrozen()) return;
    for (const giveUp of waiting) giveUp(frozen());
    waiting.clear();
    // This fails the query under way, and PostgreSQL rolls its transaction back on waking.
    for (const client of lent) void client.end();
  }, TICK_MS).unref();

  return {
    connect: () =>
      new Promise((resolve, reject) => {
        if (isFrozen()) return reject(frozen());
        waiting.add(reject);
        pool.connect().then(
          (client) => (waiting.delete(reject) ? resolve(client) : client.release()),
          (error: Error) => waiting.delete(reject) && reject(error),
        );
      }),
    end: () => pool.end().finally(() => clearInterval(ticking)),
  };
}
