import { sql } from 'kysely';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { migrations } from '.';
import { testSchool } from '../../test';
import { emptyStorage } from '../../test/storage';
import { restoreBackup } from '../platform/backup/archive';
import { checkDatabase } from '../platform/db/check';
import { migrate } from '../platform/db/migrate';
import { withDatabase } from '../platform/db/open';
import { loadSecrets } from '../platform/secrets';

const release = join(import.meta.dirname, '../../test/releases/0.1.0.backup');
const earlier = Object.fromEntries(Object.entries(migrations).filter(([name]) => name < '015'));

async function storedUpTo(steps) {
  const storage = await emptyStorage();
  await restoreBackup({ ...storage, migrations: steps }, release);
  return storage;
}

async function open({ location, dataDir }) {
  const school = await testSchool({ location, secrets: loadSecrets(dataDir), isStored: true });
  return { school, admin: await school.addUser({ roles: ['admin'], phone: '081299990000' }) };
}

async function allPages(list, studentId) {
  const items = [];
  let cursor;
  do {
    const page = await list({ studentId, cursor, limit: 100 });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

test('every mark, recitation and timeline line of 0.1.0 reads as it was stored', async () => {
  const storage = await storedUpTo(earlier);
  const stored = await withDatabase(storage.location, async ({ db }) => {
    // As if entered late, after a move.
    await sql`update attendance set class = 'X-Z', "markedAt" = '2026-12-31T23:59:59.999Z'
      where date = (select min(date) from attendance)`.execute(db);
    const rows = (table, order) => db.selectFrom(table).selectAll().orderBy(sql.raw(order)).execute();
    return {
      students: await rows('students', 'id'),
      attendance: await rows('attendance', 'date, session'),
      recitations: await rows('recitations', 'date desc, id desc'),
      timeline: await rows('timeline', 'at desc, id desc'),
    };
  });
  const { school, admin } = await open(storage);
  expect(await checkDatabase(school.services)).toEqual([]);

  for (const { id: studentId } of stored.students) {
    const [marks, recitations, lines] = [stored.attendance, stored.recitations, stored.timeline].map((rows) =>
      rows.filter((row) => row.studentId === studentId),
    );
    const months = [];
    for (const month of new Set(marks.map(({ date }) => date.slice(0, 7))))
      months.push(...(await admin.getAttendance({ studentId, month })).items);
    expect(months).toEqual(marks);
    expect(await allPages(admin.listRecitations, studentId)).toEqual(recitations);
    expect(await allPages(admin.listTimeline, studentId)).toMatchObject(
      lines.map(({ section, id, at, facts }) => ({ section, id, at, ...JSON.parse(facts) })),
    );
    expect((await admin.getProfile({ studentId })).latest).toEqual(
      Object.fromEntries(lines.toReversed().map(({ section, at }) => [section, at])),
    );
  }
  const stamped = await school.db.selectFrom('attendance').select('stampedClass').distinct().execute();
  expect(new Set(stamped.map(({ stampedClass }) => stampedClass))).toEqual(new Set([null, 'X-Z']));
});

test('the upgrade gives back much of the room that the records took', async () => {
  const { location } = await storedUpTo(earlier);
  const { rowsBytes, bytes } = await withDatabase(location, async (database) => {
    const tables = sql`('attendance', 'recitations', 'timeline')`;
    const sizeOf = async (query) => (await query.execute(database.db)).rows[0].bytes;
    const rowsBytes = () =>
      sizeOf(
        location.sqlitePath
          ? sql`select sum(pgsize) as bytes from dbstat join sqlite_master using (name) where tbl_name in ${tables}`
          : sql`select sum(pg_total_relation_size(oid)) as bytes from pg_class where relname in ${tables}`,
      );
    const bytes = () => (location.sqlitePath ? statSync(location.sqlitePath).size : rowsBytes());
    const before = { rowsBytes: await rowsBytes(), bytes: await bytes() };
    await migrate(database, { ...earlier, '015-lean-records': migrations['015-lean-records'] });
    return { rowsBytes: before.rowsBytes, bytes: before.bytes - (await bytes()) };
  });
  // A larger school saves more: here each table's first pages still count.
  expect(bytes / rowsBytes).toBeGreaterThan(1 / 3);
});

test('a restored school takes marks by a new teacher for a new student', async () => {
  const { school, admin } = await open(await storedUpTo(migrations));
  const studentId = (await school.addStudent()).id;
  const mark = {
    studentId,
    date: '2027-01-20',
    session: 'subuh',
    status: 'sick',
    markedAt: school.clock.now(),
  };
  await admin.markAttendance({ marks: [mark] });
  expect((await admin.getAttendance({ studentId })).items).toMatchObject([{ ...mark, recordedBy: admin.id }]);
});
