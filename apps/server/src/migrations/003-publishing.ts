import type { Ddl } from '../platform/db/ddl';

export async function createPublishingTables(_ddl: Ddl): Promise<void> {}
