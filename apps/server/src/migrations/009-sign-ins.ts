import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

export async function upgradeSignIns({ db, table, addColumn, index }: Ddl): Promise<void> {
  await sql`alter table sessions rename to "signIns"`.execute(db);
  await sql`alter table "pinTokens" rename column "sessionId" to "signInId"`.execute(db);
  await addColumn('signIns', 'device', 'text?');
  await addColumn('signIns', 'startedAt', 'text?');

  await addColumn('users', 'pinResetAt', 'text?');
  await addColumn('users', 'resetCodeHash', 'text?');
  // A reset that is still open came with no code. The account stays shut until the office issues one.
  await sql`
    update users set "pinResetAt" = (
      select max(at) from audit where audit."userId" = users.id and action = 'user.pin_reset'
    )
    where "pinHash" is null and phone is not null`.execute(db);

  await sql`alter table "oneTimeCodes" rename to "singleCodes"`.execute(db);
  await table('oneTimeCodes', {
    id: 'text primary key',
    phone: 'text',
    codeHash: 'text',
    network: 'text',
    isKnown: 'integer',
    guesses: 'integer',
    outsideGuesses: 'integer',
    expiresAt: 'text',
  });
  await index('oneTimeCodes', ['phone']);
  await sql`
    insert into "oneTimeCodes"
    select "codeHash", phone, "codeHash", '', 0, guesses, 0, "expiresAt" from "singleCodes"`.execute(db);
  await sql`drop table "singleCodes"`.execute(db);

  await table('codeBlocks', {
    id: 'text primary key',
    scope: 'text unique',
    kind: 'text',
    phone: 'text?',
    startedAt: 'text',
    endsAt: 'text',
  });
}
