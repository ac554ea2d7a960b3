import type { Ddl } from '../platform/db/ddl';

export async function createUpkeepTable({ table }: Ddl): Promise<void> {
  await table('upkeep', { name: 'text primary key', value: 'text' });
}
