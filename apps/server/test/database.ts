import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { inject } from 'vitest';
import { migratedSqlite } from './sqliteCopy';

/** An empty database on the engine that this test project runs on. */
export async function emptyDatabase(
  clusterUrl = process.env.TEST_ENGINE === 'postgres' ? inject('postgresUrl') : undefined,
  template = 'template0',
) {
  if (!clusterUrl) return { sqlitePath: ':memory:' };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name} template ${template}`);
  await client.end();
  return { postgresUrl: clusterUrl.replace('/postgres?', `/${name}?`) };
}

/** The same, but copied from a migrated one, which is quicker. On SQLite it is a file, to `remove` afterwards. */
export const migratedDatabase = () =>
  process.env.TEST_ENGINE === 'postgres' ? emptyDatabase(undefined, 'template1') : migratedSqlite();
