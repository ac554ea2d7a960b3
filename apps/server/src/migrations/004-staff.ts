import type { Ddl } from '../platform/db/ddl';

export async function createStaffTables(_ddl: Ddl): Promise<void> {}
