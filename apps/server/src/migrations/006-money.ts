import type { Ddl } from '../platform/db/ddl';

export async function createMoneyTables(_ddl: Ddl): Promise<void> {}
