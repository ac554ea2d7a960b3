import { join } from 'node:path';
import { expect, test } from 'vitest';
import { migrations } from '.';
import { testSchool } from '../../test';
import { emptyStorage } from '../../test/storage';
import { restoreBackup } from '../platform/backup/archive';
import { withDatabase } from '../platform/db/open';
import { loadSecrets } from '../platform/secrets';

const release = join(import.meta.dirname, '../../test/releases/0.1.0.backup');
const earlier = Object.fromEntries(Object.entries(migrations).filter(([name]) => name < '027'));

/** Two students at one activity, which the first attended twice that day. */
async function storeRows({ db }) {
  const [first, second] = await db.selectFrom('students').select('id').orderBy('id').execute();
  const { id: recordedBy } = await db.selectFrom('users').select('id').executeTakeFirstOrThrow();
  const words = { title: 'Kemah', date: '2027-01-02', note: '', recordedBy };
  const rows = [first, second, first].map(({ id }, index) => ({
    id: `row${index}`,
    studentId: id,
    ...words,
  }));
  await db.insertInto('activities').values(rows).execute();
  return db.selectFrom('activities').selectAll().orderBy('id').execute();
}

test('the rows of 0.1.0 become activities with participants, and keep their ids', async () => {
  const storage = await emptyStorage();
  await restoreBackup({ ...storage, migrations: earlier }, release);
  const rows = await withDatabase(storage.location, storeRows);
  const school = await testSchool({
    location: storage.location,
    secrets: loadSecrets(storage.dataDir),
    isStored: true,
  });
  const admin = await school.addUser({ roles: ['admin'], phone: '081299990000' });

  const listed = [];
  for (const studentId of new Set(rows.map((row) => row.studentId)))
    listed.push(...(await admin.listActivities({ studentId, limit: 100 })).items);
  expect(listed.sort((a, b) => (a.id < b.id ? -1 : 1))).toMatchObject(rows.map((row) => ({ ...row })));

  await admin.correctActivity({ ids: ['row1'], title: 'Jambore', date: '2027-01-02' });
  expect(await admin.getActivity({ id: 'row0' })).toMatchObject({ title: 'Jambore', records: { length: 2 } });
  expect(await admin.getActivity({ id: 'row2' })).toMatchObject({
    title: 'Kemah',
    records: [{ id: 'row2' }],
  });
  const notes = await school.db.selectFrom('mentoringNotes').select('sharedWith').distinct().execute();
  expect(notes).toEqual([{ sharedWith: 'nobody' }]);
});
