import type { Ddl } from '../platform/db/ddl';

export async function createAdmissionTables(_ddl: Ddl): Promise<void> {}
