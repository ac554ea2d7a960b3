import { join } from 'node:path';
import { migrations } from '../src/migrations';
import { emptyDatabase } from './database';
import { testFolder } from './folders';

export function embeddedStorage() {
  const dataDir = testFolder();
  return { dataDir, migrations, location: { sqlitePath: join(dataDir, 'school.db') } };
}

/** An empty data folder, with a database on the engine that this test project runs on. */
export async function emptyStorage() {
  const location = await emptyDatabase();
  return { ...embeddedStorage(), ...(location.postgresUrl && { location }) };
}
