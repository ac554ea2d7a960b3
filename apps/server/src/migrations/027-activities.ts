import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

/**
 * Each student had a row of their own, and rows that said the same were listed as one activity, under their lowest
 * id. A student's second such row is a second activity. Every row keeps its id.
 */
async function gatherActivities({ db, table, index }: Ddl): Promise<void> {
  await sql`create table "activityRows" as
    select n.*, min(id) over (partition by date, title, note, "recordedBy", turn) as "activityId"
    from (select a.*, row_number() over (partition by date, title, note, "recordedBy", "studentId" order by id) as turn
      from activities a) n`.execute(db);
  await sql`drop table activities`.execute(db);

  await table('activities', {
    id: 'text primary key',
    title: 'text',
    date: 'text',
    note: 'text',
    isAchievement: 'integer',
    recordedBy: 'text references users',
  });
  await table(
    'participants',
    {
      id: 'text unique',
      activityId: 'text references activities',
      studentId: 'text references students',
      date: 'text',
      isAchievement: 'integer',
    },
    { key: ['studentId', 'date', 'id'] },
  );
  await sql`insert into activities
    select id, title, date, note, 0, "recordedBy" from "activityRows" where id = "activityId"`.execute(db);
  await sql`insert into participants select id, "activityId", "studentId", date, 0 from "activityRows"`.execute(
    db,
  );
  await sql`drop table "activityRows"`.execute(db);
  await index('activities', ['date', 'id']);
  await index('participants', ['activityId', 'studentId'], { unique: true });
  await index('participants', ['studentId', 'isAchievement'], { where: '"isAchievement" = 1' });
}

export async function upgradeActivities(ddl: Ddl): Promise<void> {
  const { table, index, addColumn } = ddl;
  await gatherActivities(ddl);
  await table('activityPhotos', {
    id: 'text primary key',
    activityId: 'text references activities on delete cascade',
    fingerprint: 'text',
    thumbnail: 'blob',
    full: 'blob',
  });
  await index('activityPhotos', ['activityId', 'id']);

  await addColumn('mentoringNotes', 'sharedWith', "text default 'nobody'");
  await addColumn('mentoringNotes', 'sharedAt', 'text?');
  await index('mentoringNotes', ['studentId', 'sharedAt', 'id']);
}
