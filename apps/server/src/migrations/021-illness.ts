import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

async function dateVisitLines({ db }: Ddl): Promise<void> {
  await sql`update timeline
    set facts = substr(facts, 1, length(facts) - 1) || ',"happenedAt":"' || v.date || '"}'
    from "healthVisits" v where timeline.section = 'health' and v.id = timeline.id`.execute(db);
}

async function linkVisitNotices({ db }: Ddl): Promise<void> {
  // A visit, its audit entry and its notice were written at one instant.
  await sql`update notices set "recordId" = a."recordId" from audit a
    where notices.kind = 'clinic_visit' and a.action = 'health.added'
      and a."studentId" = notices."studentId" and a.at = notices."createdAt"`.execute(db);
  await sql`delete from notices where kind = 'clinic_visit' and "recordId" is not null
    and not exists (select 1 from "healthVisits" v where v.id = notices."recordId")`.execute(db);
}

export async function addIllness(ddl: Ddl): Promise<void> {
  const { table, index } = ddl;
  await table('healthFollowUps', {
    id: 'text primary key',
    visitId: 'text references "healthVisits"',
    studentId: 'text references students',
    date: 'text',
    note: 'text',
    outcome: 'text?',
    until: 'text?',
    staffId: 'text references users',
  });
  await index('healthFollowUps', ['visitId']);
  await index('healthFollowUps', ['studentId']);
  await table('openCases', {
    visitId: 'text primary key references "healthVisits"',
    lastDay: 'text',
    askAt: 'text?',
  });
  await table('healthNotes', {
    id: 'text primary key',
    studentId: 'text references students',
    kind: 'text',
    text: 'text',
    source: 'text',
    updatedAt: 'text',
  });
  await index('healthNotes', ['studentId']);
  await dateVisitLines(ddl);
  await linkVisitNotices(ddl);
}
