import { type RawBuilder, sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

const studentKey = 'integer references "studentKeys"';
const userKey = 'integer references "userKeys"';

async function addKeys({ db, table }: Ddl): Promise<void> {
  await table('studentKeys', { key: 'serial primary key', id: 'text unique references students' });
  await table('userKeys', { key: 'serial primary key', id: 'text unique references users' });
  // In the order of the old tables, so that the new ones are written from front to back.
  await sql`insert into "studentKeys" (id) select id from students order by id`.execute(db);
  await sql`insert into "userKeys" (id)
    select "recordedBy" from attendance union select "teacherId" from recitations`.execute(db);
}

/** `rows` selects the new columns in their order, from the old row `o` and its student's key `s`. */
async function rebuild(
  { db, table }: Ddl,
  [name, columns, options]: Parameters<Ddl['table']>,
  rows: RawBuilder<unknown>,
): Promise<void> {
  await sql`alter table ${sql.table(name)} rename to replaced`.execute(db);
  await table(name, columns, options);
  await sql`insert into ${sql.table(name)}
    select ${rows} from replaced o join "studentKeys" s on s.id = o."studentId"`.execute(db);
  await sql`drop table replaced`.execute(db);
}

const keyOfUser = (column: string) => sql`(select u.key from "userKeys" u where u.id = ${sql.ref(column)})`;

function rebuildAttendance(ddl: Ddl): Promise<void> {
  const [day, markedAtMs] =
    ddl.engine === 'sqlite'
      ? [
          sql`unixepoch(o.date) / 86400`,
          sql`cast(round(unixepoch(o."markedAt", 'subsec') * 1000) as integer)`,
        ]
      : [
          sql`o.date::date - date '1970-01-01'`,
          sql`round(extract(epoch from o."markedAt"::timestamptz) * 1000)`,
        ];
  const classThen = sql`coalesce((select m.name from memberships m
    where m."studentId" = o."studentId" and m.kind = 'class' and m."firstDay" <= o.date
    order by m."firstDay" desc limit 1), '')`;
  return rebuild(
    ddl,
    [
      'attendance',
      {
        studentKey,
        day: 'integer',
        session: 'text',
        status: 'text',
        markedAtMs: 'integer',
        recorderKey: userKey,
        stampedClass: 'text?',
      },
      { key: ['studentKey', 'day', 'session'] },
    ],
    sql`s.key, ${day}, o.session, o.status, ${markedAtMs}, ${keyOfUser('o.recordedBy')}, nullif(o.class, ${classThen})`,
  );
}

const rebuildRecitations = (ddl: Ddl) =>
  rebuild(
    ddl,
    [
      'recitations',
      {
        studentKey,
        date: 'text',
        id: 'text unique',
        surah: 'integer',
        fromVerse: 'integer',
        toVerse: 'integer',
        grade: 'text',
        kind: 'text',
        teacherKey: userKey,
      },
      { key: ['studentKey', 'date', 'id'] },
    ],
    sql`s.key, o.date, o.id, o.surah, o."fromVerse", o."toVerse", o.grade, o.kind, ${keyOfUser('o.teacherId')}`,
  );

function rebuildTimeline(ddl: Ddl): Promise<void> {
  const values = ['surah', 'fromVerse', 'toVerse', 'kind', 'date', 'status'].map((name) =>
    ddl.engine === 'sqlite'
      ? sql`o.facts -> ${sql.lit(name)}`
      : sql`(o.facts::json -> ${sql.lit(name)})::text`,
  );
  const list = sql`'[' || (${sql.join(values, sql`) || ',' || (`)}) || ']'`;
  return rebuild(
    ddl,
    [
      'timeline',
      { studentKey, section: 'text', at: 'text', id: 'text', facts: 'text' },
      { key: ['studentKey', 'at', 'id'] },
    ],
    sql`s.key, o.section, o.at, o.id, case o.section when 'recitation' then ${list} else o.facts end`,
  );
}

export async function makeRecordsLean(ddl: Ddl): Promise<void> {
  await addKeys(ddl);
  await rebuildAttendance(ddl);
  await rebuildRecitations(ddl);
  await rebuildTimeline(ddl);
  await ddl.index('timeline', ['studentKey', 'section', 'at'], { where: `section <> 'recitation'` });
  if (ddl.engine === 'postgres')
    await sql`analyze "studentKeys", "userKeys", attendance, recitations, timeline`.execute(ddl.db);
}
