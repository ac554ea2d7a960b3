import type { Ddl } from '../platform/db/ddl';

export async function createUploadedReports({ table }: Ddl): Promise<void> {
  await table('uploadedReports', { reportId: 'text primary key references reports', digest: 'text' });
}
