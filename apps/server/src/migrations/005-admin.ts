import type { Ddl } from '../platform/db/ddl';

export async function createAdminTables(_ddl: Ddl): Promise<void> {}
