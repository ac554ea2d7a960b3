import Sqlite from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import { rowBuilder } from './rows';

export const BUSY_TIMEOUT_MS = 60_000;

export type Query = Pick<CompiledQuery, 'sql' | 'parameters'>;

interface Statement {
  isRead: boolean;
  run(parameters: readonly unknown[]): QueryResult<unknown>;
  iterate(parameters: readonly unknown[]): Iterable<unknown>;
}

/** Rows are built here from arrays: the driver's own objects take half as long again to make and to read. */
function withQuickRows(statement: Sqlite.Statement<unknown[], unknown[]>): Statement {
  if (statement.reader) statement.raw();
  let built: { length: number; row: ReturnType<typeof rowBuilder> } | undefined;
  const toRow = (values: unknown[]) => {
    // A migration can add a column to `select *`.
    if (built?.length !== values.length)
      built = { length: values.length, row: rowBuilder(statement.columns().map(({ name }) => name)) };
    return built.row(values);
  };
  return {
    isRead: statement.reader && statement.readonly,
    run(parameters) {
      if (statement.reader) return { rows: statement.all(parameters).map(toRow) };
      const { changes, lastInsertRowid } = statement.run(parameters);
      return { rows: [], numAffectedRows: BigInt(changes), insertId: BigInt(lastInsertRowid) };
    },
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

/** One open SQLite connection. Its calls hold the thread, so none of them waits for a lock: they throw instead. */
export class SqliteHandle {
  private readonly database: Sqlite.Database;
  private hasSnapshot = false;
  private readonly statements = new LRUCache<string, Statement>({
    // By length of SQL, since a batch insert compiles to hundreds of times the memory of a read.
    maxSize: 500_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => withQuickRows(this.database.prepare(text)),
  });

  constructor(path: string) {
    this.database = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
    this.database.pragma('journal_mode = WAL');
    this.database.pragma('synchronous = FULL');
    this.database.pragma('foreign_keys = ON');
    this.database.pragma('secure_delete = ON');
    this.database.pragma(`journal_size_limit = ${64 * 2 ** 20}`);
    this.database.pragma('busy_timeout = 0');
  }

  get inTransaction(): boolean {
    return this.database.inTransaction;
  }

  statement(sql: string): Statement {
    return this.statements.get(sql) ?? this.statements.memo(sql);
  }

  run({ sql, parameters }: Query): QueryResult<unknown> {
    return this.statement(sql).run(parameters);
  }

  exec(sql: string): void {
    this.run({ sql, parameters: [] });
  }

  /**
   * Answers nothing if the query would write. Reads that follow one another without a pause, as a request's
   * do, see one moment, even if another thread or process commits meanwhile.
   */
  read({ sql, parameters }: Query): QueryResult<unknown> | undefined {
    const statement = this.statement(sql);
    if (!statement.isRead) return undefined;
    if (!this.inTransaction) {
      this.exec('begin');
      this.hasSnapshot = true;
      // From within a promise's callback, this runs once all such callbacks have.
      process.nextTick(() => this.endSnapshot());
    }
    return statement.run(parameters);
  }

  endSnapshot(): void {
    if (this.hasSnapshot && this.inTransaction) this.exec('rollback');
    this.hasSnapshot = false;
  }

  close(): void {
    this.database.close();
  }
}
