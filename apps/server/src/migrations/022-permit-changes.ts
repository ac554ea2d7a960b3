import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

const UNUSED = `status in ('requested', 'approved')`;

export async function addPermitChanges({ db, engine, table, index, addColumn }: Ddl): Promise<void> {
  await table('leaves', {
    id: 'text primary key',
    reason: 'text',
    from: 'text',
    to: 'text',
    groups: 'text?',
    grantedBy: 'text references users',
    grantedAt: 'text',
    cancelledAt: 'text?',
  });
  await addColumn('permits', 'leaveId', 'text? references leaves');
  await addColumn('permits', 'lapseNotedAt', 'text?');
  await index('permits', ['leaveId', 'studentId'], { unique: true, where: '"leaveId" is not null' });
  await index('permits', ['to'], { where: `${UNUSED} and "lapseNotedAt" is null` });
  await table(
    'permitChanges',
    {
      studentId: 'text references students',
      permitId: 'text references permits',
      id: 'text',
      kind: 'text',
      at: 'text',
      actorId: 'text references users',
      note: 'text',
      before: 'text?',
      after: 'text?',
    },
    { key: ['studentId', 'permitId', 'id'] },
  );

  // Until now only the audit log knew who had rejected, cancelled or corrected a permit.
  await sql`insert into "permitChanges" ("studentId", "permitId", id, kind, at, "actorId", note)
    select p."studentId", p.id, a.id, substr(a.action, length('permits.') + 1), a.at, a."actorId",
      case a.action when 'permits.rejected' then p."decisionNote" else '' end
    from audit a join permits p on p.id = a."recordId" join users u on u.id = a."actorId"
    where a.action in ('permits.rejected', 'permits.cancelled', 'permits.corrected')`.execute(db);

  const deadline = sql`(select p."to" from permits p where p.id = timeline.id)`;
  const facts =
    engine === 'sqlite'
      ? sql`json_set(facts, '$.lapsesAt', ${deadline})`
      : sql`jsonb_set(facts::jsonb, '{lapsesAt}', to_jsonb(${deadline}))::text`;
  await sql`update timeline set facts = ${facts}
    where section = 'permits' and id in (select id from permits where ${sql.raw(UNUSED)})`.execute(db);
}
