import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { inject } from 'vitest';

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

/** The same, but on PostgreSQL copied from a migrated one, which is quicker. */
export const migratedDatabase = () => emptyDatabase(undefined, 'template1');
