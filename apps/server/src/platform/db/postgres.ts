import pg from 'pg';

// Counts, sums and rupiah all fit a double exactly, and SQLite returns them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map<unknown, string>();

/**
 * Has each connection keep this statement's plan, since planning a small read takes longer than running it.
 * It must name its columns: PostgreSQL refuses a kept `select *` once a migration has added one.
 */
export function planOnce(sql: string): void {
  if (!statementNames.has(sql)) statementNames.set(sql, `read${statementNames.size}`);
}

/** Kysely passes only the text, and `pg` keeps a statement only if it has a name. */
function nameStatements(client: pg.PoolClient): void {
  const query = client.query.bind(client) as (...args: unknown[]) => unknown;
  Object.assign(client, {
    query(text: unknown, ...rest: unknown[]) {
      const name = statementNames.get(text);
      return query(name ? { name, text } : text, ...rest);
    },
  });
}

export function postgresPool(connectionString: string, max = 10): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A dropped connection fails the query that uses it; without listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('connect', nameStatements);
  return pool;
}
