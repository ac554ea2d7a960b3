import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

/** An application that got this far unpaid, and had no fee reversed, moved on while the fee was 0. */
export async function keepWaivedFees({ db }: Ddl): Promise<void> {
  await sql`update applications set "feePaidAt" = coalesce("selectionAt", "decidedAt")
    where "feePaidAt" is null
      and ("selectionAt" is not null or status = 're_registered'
        or (status = 'accepted' and "periodId" in (select id from "admissionPeriods" where fee = 0)))
      and not exists (select 1 from payments p
        where p."targetId" = applications.id and p.variant = 'registration' and p.status = 'reversed')`.execute(
    db,
  );
}
