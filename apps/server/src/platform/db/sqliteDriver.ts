import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { giveWay, SLICE_MS } from '../pace';
import { BUSY_TIMEOUT_MS, type Query, SqliteHandle } from './sqliteHandle';

const LONGEST_PAUSE_MS = 20;
/** A write that took this long has left enough in the log to hold up whoever has to copy it. */
const LONG_WRITE_MS = 100;
const CHECKPOINT_TRIES = 10;
/** It is about the connection that writes, and some take effect just by being prepared. */
const PRAGMA = /^\s*pragma\b/i;

const isBusy = (error: unknown) => (error as NodeJS.ErrnoException).code?.startsWith('SQLITE_BUSY');

/** Waits for another thread's or process's lock without holding this thread. */
async function onceFree<T>(attempt: () => T, since = performance.now()): Promise<T> {
  for (let pauseMs = 1; ; pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS)) {
    try {
      return attempt();
    } catch (error) {
      if (!isBusy(error) || performance.now() - since > BUSY_TIMEOUT_MS) throw error;
    }
    await sleep(pauseMs);
  }
}

/** Copies the log into the database. Brief reads are waited for, but not a backup's. */
export async function checkpoint(
  mode: 'passive' | 'truncate',
  run: (sql: string) => Promise<QueryResult<unknown>>,
): Promise<void> {
  for (let tries = CHECKPOINT_TRIES; tries; tries--) {
    const { rows } = await run(`pragma wal_checkpoint(${mode})`);
    const { busy, log, checkpointed } = rows[0] as Record<string, number>;
    if (!busy && log === checkpointed) return;
    await sleep(SLICE_MS);
  }
}

interface OpenTransaction {
  owner: DatabaseConnection;
  began: number;
  endTurn(): void;
}

/**
 * Writes take turns, and reads wait for none of them: while a transaction is open, a second connection shows
 * them the last commit. Otherwise all use the first, since a commit empties every other connection's cache.
 */
export class SqliteDriver implements Driver {
  private readonly main: SqliteHandle;
  private spare?: SqliteHandle;
  /** A database in memory has no second connection, so its reads do wait. */
  private readonly isFile: boolean;
  private lastTurn: Promise<void> = Promise.resolve();
  private open?: OpenTransaction;

  constructor(private readonly path: string) {
    this.main = new SqliteHandle(path);
    this.isFile = path !== ':memory:';
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    const connection: DatabaseConnection = {
      executeQuery: <R>(query: CompiledQuery) => this.execute(connection, query) as Promise<QueryResult<R>>,
      streamQuery: <R>(query: CompiledQuery) => this.stream<R>(connection, query),
    };
    return connection;
  }

  async releaseConnection(): Promise<void> {}

  private async execute(connection: DatabaseConnection, query: Query): Promise<QueryResult<unknown>> {
    if (this.open?.owner === connection) {
      if (this.isFile && performance.now() - this.open.began > SLICE_MS) await giveWay();
      return this.main.run(query);
    }
    const read = PRAGMA.test(query.sql) ? undefined : await onceFree(() => this.reader()?.read(query));
    return read ?? this.inTurn(() => this.main.run(query));
  }

  private async *stream<R>(connection: DatabaseConnection, { sql, parameters }: CompiledQuery) {
    if (this.open?.owner !== connection) throw new Error('Rows can be streamed only inside a transaction.');
    for (const row of this.main.statement(sql).iterate(parameters)) yield { rows: [row as R] };
  }

  private reader(): SqliteHandle | undefined {
    if (!this.open) return this.main;
    return this.isFile ? (this.spare ??= new SqliteHandle(this.path)) : undefined;
  }

  /** First come, first served. A write that opens a transaction keeps the turn until that ends. */
  private async inTurn<T>(write: (endTurn: () => void) => T): Promise<T> {
    const since = performance.now();
    const earlier = this.lastTurn;
    let endTurn = () => {};
    this.lastTurn = new Promise((resolve) => (endTurn = resolve));
    await earlier;
    // Or all that have queued behind an import would run in one stretch.
    if (this.isFile) await giveWay();
    try {
      return await onceFree(() => {
        this.main.endSnapshot();
        this.spare?.endSnapshot();
        return write(endTurn);
      }, since);
    } finally {
      if (!this.open) endTurn();
    }
  }

  // Taking the write lock first makes a second process wait, where upgrading a read would fail.
  beginTransaction(owner: DatabaseConnection): Promise<void> {
    return this.inTurn((endTurn) => {
      this.main.exec('begin immediate');
      this.open = { owner, began: performance.now(), endTurn };
    });
  }

  async commitTransaction(owner: DatabaseConnection): Promise<void> {
    const isLong = this.isFile && performance.now() - (this.open?.began ?? 0) > LONG_WRITE_MS;
    if (isLong) await giveWay();
    this.spare?.endSnapshot();
    this.main.exec('commit');
    this.endTransaction();
    // SQLite's own checkpoint stops at any read, and leaves the rest to the next write, on whichever thread.
    // The commit stands if this fails.
    if (isLong)
      await checkpoint('passive', (sql) => this.execute(owner, { sql, parameters: [] })).catch(() => {});
  }

  async rollbackTransaction(owner: DatabaseConnection): Promise<void> {
    if (this.open?.owner !== owner) return;
    try {
      // SQLite has rolled back already if the commit found the disk full, and a second try would hide that error.
      if (this.main.inTransaction) this.main.exec('rollback');
    } finally {
      this.endTransaction();
    }
  }

  private endTransaction(): void {
    this.open?.endTurn();
    this.open = undefined;
  }

  async destroy(): Promise<void> {
    this.spare?.close();
    this.main.close();
  }
}
