import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

export async function linkNoticesToRecords({ db, addColumn, index }: Ddl): Promise<void> {
  await addColumn('notices', 'recordId', 'text?');
  // A report and its notice were written in one transaction, and so at one instant.
  await sql`update notices set "recordId" = (
      select min(id) from reports where reports."studentId" = notices."studentId" and "publishedAt" = notices."createdAt"
    ) where kind = 'report_published'`.execute(db);
  await index('notices', ['recordId'], { where: '"recordId" is not null' });
}
