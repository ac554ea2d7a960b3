import { schoolDate, type SchoolZone } from '@pesantren/contract';
import { sql } from 'kysely';
import type { Ddl } from '../../platform/db/ddl';
import type { Db } from '../../platform/db/tables';
import { newId } from '../../platform/ids';
import { type OldAssignment, rebuildHistories } from './students';

interface OldSettings {
  timeZone: SchoolZone;
  sessions: { name: string }[];
  subjects: string[];
  passMark: number;
}

async function createTables({ table, index, addColumn }: Ddl): Promise<void> {
  const studentId = 'text references students';
  const groupId = 'text references "groups"';
  const days = { firstDay: 'text', lastDay: 'text' } as const;
  await table('groups', { id: 'text primary key', kind: 'text', name: 'text', year: 'integer' });
  await table(
    'memberships',
    { studentId, kind: 'text', ...days, groupId, name: 'text', year: 'integer' },
    { key: ['studentId', 'kind', 'firstDay'] },
  );
  await index('memberships', ['groupId', 'lastDay']);
  await index('memberships', ['kind', 'name', 'lastDay']);
  await table('enrolments', { studentId, ...days, status: 'text' }, { key: ['studentId', 'firstDay'] });
  await table(
    'assignments',
    { userId: 'text references users', groupId, ...days, role: 'text', subjectIds: 'text' },
    { key: ['userId', 'groupId', 'firstDay'] },
  );
  await index('assignments', ['groupId']);
  await addColumn('students', 'diniyah', "text default ''");
  await addColumn('students', 'room', "text default ''");
  await addColumn('school', 'rosterDay', "text default ''");
}

/** Each spelling becomes a subject, the listed ones first, so that every card keeps its lines and their order. */
async function identifySubjects(db: Db, listed: readonly string[]) {
  const { rows } = await sql<{
    subject: string;
  }>`select distinct subject from grades order by subject`.execute(db);
  const curriculum = [...new Set([...listed, ...rows.map(({ subject }) => subject)])].map((name) => ({
    id: newId(),
    name,
    section: 'formal',
    spellings: [],
    isRetired: !listed.includes(name),
  }));
  if (!rows.length) return curriculum;
  const ids = curriculum.map(({ id, name }) => sql`when ${name} then ${id}`);
  await sql`update grades set subject = case subject ${sql.join(ids, sql` `)} end`.execute(db);
  for (const { id, name } of curriculum) {
    const title = `{"title":${JSON.stringify(name)},`;
    await sql`update timeline set facts = replace(facts, ${title}, ${`{"subjectId":"${id}",`}) where section = 'academic' and substr(facts, 1, length(${title})) = ${title}`.execute(
      db,
    );
  }
  return curriculum;
}

export async function addHistory(ddl: Ddl): Promise<void> {
  const { db } = ddl;
  const { rows: assignments } =
    await sql<OldAssignment>`select "userId", kind, name from assignments`.execute(db);
  await sql`drop table assignments`.execute(db);
  await createTables(ddl);

  const stored = await db.selectFrom('school').select('settings').executeTakeFirst();
  if (stored) {
    const old = JSON.parse(stored.settings) as OldSettings;
    // Nothing is known past the last thing that was logged, whatever the clock says.
    const {
      rows: [latest],
    } = await sql<{
      at: string | null;
    }>`select max(at) as at from (select max(at) as at from audit union all select max(at) from timeline union all select max("markedAt") from attendance union all select max("createdAt") from users) as moments`.execute(
      db,
    );
    const today = schoolDate(latest?.at ?? Date.now(), old.timeZone);
    await rebuildHistories(db, assignments, old.timeZone, today);
    const settings = {
      ...old,
      // The app used to guess the kind from the name.
      sessions: old.sessions.map((session) => ({
        ...session,
        kind: /halaqah/i.test(session.name) ? 'halaqah' : 'class',
        weekdays: [0, 1, 2, 3, 4, 5, 6],
      })),
      pastSessions: [],
      curriculum: await identifySubjects(db, old.subjects),
      passMarks: [{ from: '', passMark: old.passMark, bySubject: {} }],
      termStarts: {},
      holidays: [],
    };
    await db
      .updateTable('school')
      .set((eb) => ({ settings: JSON.stringify(settings), rosterDay: today, version: eb('version', '+', 1) }))
      .execute();
  }
  await sql`alter table grades rename column subject to "subjectId"`.execute(db);
  await sql`alter table grades drop column class`.execute(db);
}
