import { join } from 'node:path';
import { expect, test } from 'vitest';
import { migrations } from '.';
import { testSchool } from '../../test';
import { emptyStorage } from '../../test/storage';
import { restoreBackup } from '../platform/backup/archive';
import { withDatabase } from '../platform/db/open';
import { loadSecrets } from '../platform/secrets';

const release = join(import.meta.dirname, '../../test/releases/0.1.0.backup');
const earlier = Object.fromEntries(Object.entries(migrations).filter(([name]) => name < '021'));

/** What 0.1.0 left of two entered visits: one that stands, and one that was removed. */
async function storeNotices({ db }) {
  const visit = await db.selectFrom('healthVisits').selectAll().executeTakeFirstOrThrow();
  const { studentId, staffId } = visit;
  for (const [id, recordId, at] of [
    ['standing', visit.id, '2026-12-01T01:00:00.000Z'],
    ['orphan', 'removed', '2026-12-02T01:00:00.000Z'],
  ]) {
    await db.insertInto('audit').values({ id, at, action: 'health.added', studentId, recordId }).execute();
    const notice = { id, kind: 'clinic_visit', path: '', subject: '', createdAt: at };
    await db
      .insertInto('notices')
      .values({ ...notice, userId: staffId, studentId })
      .execute();
  }
  return visit;
}

test('a visit of 0.1.0 gets its own time on the timeline, and its notice goes with it', async () => {
  const storage = await emptyStorage();
  await restoreBackup({ ...storage, migrations: earlier }, release);
  const { id, studentId, date } = await withDatabase(storage.location, storeNotices);
  const school = await testSchool({
    location: storage.location,
    secrets: loadSecrets(storage.dataDir),
    isStored: true,
  });
  const admin = await school.addUser({ roles: ['admin'], phone: '081299990000' });

  const { items } = await admin.listTimeline({ studentId, limit: 100 });
  expect(items.find((line) => line.id === id)).toMatchObject({ section: 'health', happenedAt: date });
  const notices = school.db.selectFrom('notices').select('id').where('id', 'in', ['standing', 'orphan']);
  expect(await notices.execute()).toEqual([{ id: 'standing' }]);
  await admin.removeHealthVisit({ studentId, id });
  expect(await notices.execute()).toEqual([]);
});
