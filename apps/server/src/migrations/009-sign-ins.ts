import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

export async function upgradeSignIns({ db }: Ddl): Promise<void> {
  await sql`alter table sessions rename to "signIns"`.execute(db);
  await sql`alter table "pinTokens" rename column "sessionId" to "signInId"`.execute(db);
}
