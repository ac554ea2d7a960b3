import { HOUR_MS, later } from '@pesantren/contract';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { migrations } from '.';
import { TEST_NOW, testSchool } from '../../test';
import { emptyStorage } from '../../test/storage';
import { restoreBackup } from '../platform/backup/archive';
import { withDatabase } from '../platform/db/open';
import { loadSecrets } from '../platform/secrets';

const earlier = Object.fromEntries(Object.entries(migrations).filter(([name]) => name < '023'));
const hoursAgo = (hours) => later(TEST_NOW, -hours * HOUR_MS);

test('a student who was out at the upgrade is checked in, and older entries neither use a permit nor raise a notice', async () => {
  const storage = await emptyStorage();
  const release = join(import.meta.dirname, '../../test/releases/0.1.0.backup');
  await restoreBackup({ ...storage, migrations: earlier }, release);
  const studentId = await withDatabase(storage.location, async ({ db }) => {
    const link = await db.selectFrom('guardianLinks').selectAll().executeTakeFirstOrThrow();
    const { studentId, userId } = link;
    const words = { reason: 'Pulang', collectedBy: 'Ibu', decisionNote: '' };
    const permit = {
      studentId,
      ...words,
      requestedBy: userId,
      requestedAt: hoursAgo(60),
      approvedBy: userId,
    };
    const exit = { studentId, direction: 'out', note: '', recordedBy: userId };
    await db
      .insertInto('permits')
      .values([
        { ...permit, id: 'lapsed', status: 'approved', from: hoursAgo(50), to: hoursAgo(40), leftAt: null },
        { ...permit, id: 'open', status: 'out', from: hoursAgo(3), to: hoursAgo(-3), leftAt: hoursAgo(2) },
      ])
      .execute();
    await db
      .insertInto('securityLogs')
      .values([
        { ...exit, id: 'by hand', at: hoursAgo(45), permitId: null },
        { ...exit, id: 'check-out', at: hoursAgo(2), permitId: 'open' },
      ])
      .execute();
    return studentId;
  });

  const { location, dataDir } = storage;
  const school = await testSchool({ location, secrets: loadSecrets(dataDir), isStored: true });
  const admin = await school.addUser({ roles: ['admin'], phone: '081299990000' });
  expect(await admin.checkIn({ studentId, id: 'open' })).toEqual({ status: 'returned' });
  const { items } = await admin.listPermits({ studentId });
  expect(items.find(({ id }) => id === 'lapsed').leftAt).toBeNull();
  const told = school.db.selectFrom('notices').select('kind').distinct().where('createdAt', '=', TEST_NOW);
  expect(await told.execute()).toEqual([{ kind: 'permit_returned' }]);
});
