import type { Ddl } from '../platform/db/ddl';

export async function createIslamicTables(_ddl: Ddl): Promise<void> {}
