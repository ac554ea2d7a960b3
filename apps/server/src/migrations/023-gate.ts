import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

export async function addPassings({ db, table, addColumn }: Ddl): Promise<void> {
  await addColumn('securityLogs', 'namedPermitId', 'text? references permits');
  await addColumn('securityLogs', 'revisedAt', 'text?');
  await addColumn('securityLogs', 'toldAs', 'text?');
  await addColumn('securityLogs', 'standsAlone', 'integer default 0');
  await table('undonePassings', { id: 'text primary key' });

  await sql`update "securityLogs" set "standsAlone" = 1 where "permitId" is null`.execute(db);
  // Nobody is told now of what passed before the upgrade.
  await sql`update "securityLogs" set "namedPermitId" = "permitId", "toldAs" = (case
      when direction = 'out' then 'permit_left'
      when (select status from permits where permits.id = "permitId") = 'late' then 'permit_late'
      else 'permit_returned' end) || ' ' || at
    where "permitId" is not null`.execute(db);
  // A late return and its notice were written in one transaction, and so at one instant.
  await sql`update notices set "recordId" = (
      select min(id) from "securityLogs" e
      where e."studentId" = notices."studentId" and e.at = notices."createdAt" and direction = 'in'
    ) where kind = 'permit_late' and "recordId" is null`.execute(db);
}
