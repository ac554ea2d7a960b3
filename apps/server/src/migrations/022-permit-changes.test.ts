import { join } from 'node:path';
import { expect, test } from 'vitest';
import { migrations } from '.';
import { testSchool } from '../../test';
import { emptyStorage } from '../../test/storage';
import { restoreBackup } from '../platform/backup/archive';
import { withDatabase } from '../platform/db/open';
import { loadSecrets } from '../platform/secrets';

test('a permit of 0.1.0 shows who took each step, and an unused one lapses on the timeline', async () => {
  const storage = await emptyStorage();
  const earlier = Object.fromEntries(Object.entries(migrations).filter(([name]) => name < '022'));
  await restoreBackup(
    { ...storage, migrations: earlier },
    join(import.meta.dirname, '../../test/releases/0.1.0.backup'),
  );
  const [rejected, unused] = await withDatabase(storage.location, async ({ db }) => {
    const permits = await db.selectFrom('permits').selectAll().orderBy('id').limit(2).execute();
    const [{ id, studentId, requestedBy, requestedAt }] = permits;
    const unmoved = { leftAt: null, returnedAt: null };
    const update = (permit, changes) =>
      db
        .updateTable('permits')
        .set({ ...unmoved, ...changes })
        .where('id', '=', permit.id)
        .execute();
    await update(permits[0], { status: 'rejected', decisionNote: 'Ujian' });
    await update(permits[1], { status: 'approved' });
    await db
      .insertInto('audit')
      .values({
        id: 'entry',
        at: requestedAt,
        actorId: requestedBy,
        action: 'permits.rejected',
        studentId,
        recordId: id,
      })
      .execute();
    return permits;
  });

  const school = await testSchool({
    location: storage.location,
    secrets: loadSecrets(storage.dataDir),
    isStored: true,
  });
  const admin = await school.addUser({ roles: ['admin'], phone: '081299990000' });
  async function find(list, { studentId, id }, cursor) {
    const page = await list({ studentId, cursor, limit: 100 });
    return (
      page.items.find((item) => item.id === id) ??
      (page.nextCursor && find(list, { studentId, id }, page.nextCursor))
    );
  }
  const card = await find(admin.listPermits, rejected);
  expect(card.changes).toMatchObject([{ kind: 'rejected', byName: card.requestedByName, note: 'Ujian' }]);
  expect(await find(admin.listPermits, unused)).toMatchObject({
    isLapsed: true,
    approvedByName: expect.stringMatching(/\w/),
  });
  expect(await find(admin.listTimeline, unused)).toMatchObject({
    title: unused.reason,
    lapsesAt: unused.to,
    isLapsed: true,
  });
});
