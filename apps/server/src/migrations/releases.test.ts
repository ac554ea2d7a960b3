import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { testSchool } from '../../test';
import { embeddedStorage, emptyStorage } from '../../test/storage';
import { demoPhone } from '../demo/people';
import { ledgerFaults } from '../features/money/verify';
import { restoreBackup } from '../platform/backup/archive';
import { checkDatabase } from '../platform/db/check';
import { withDatabase } from '../platform/db/open';
import { loadSecrets } from '../platform/secrets';

const folder = join(import.meta.dirname, '../../test/releases');
const releases = readdirSync(folder);

test.each(releases)(
  'the school stored as %s opens, with its PINs, records, files and money',
  async (name) => {
    const storage = await emptyStorage();
    await restoreBackup(storage, join(folder, name));
    const school = await testSchool({
      location: storage.location,
      secrets: loadSecrets(storage.dataDir),
      isStored: true,
    });
    expect([...(await checkDatabase(school.services)), ...(await ledgerFaults(school.db))]).toEqual([]);

    async function signIn(account) {
      const phone = demoPhone(account);
      await school.anonymous.requestCode({ phone });
      const user = school.withToken(
        (await school.anonymous.verifyCode({ phone, code: '000000' })).accessToken,
      );
      await user.checkPin({ pin: '123456' });
      return user;
    }
    const [mother, admin] = [await signIn('mother'), await signIn('admin')];
    const studentId = (await mother.listOwnStudents()).items[0].id;
    const { student, academic, reports } = await mother.getProfile({ studentId });
    expect([student.studentNo, academic[0].term]).toEqual(['0024017', '2026/2027-1']);
    expect(String(await mother.getReportFile({ id: reports.items[0].id }))).toMatch(/^%PDF/);
    expect((await mother.listAccounts({ studentId })).items[0].balance).toBe(30_000);
    const [{ id }] = (await admin.listIdentityClaims()).items;
    expect((await admin.getIdentityClaim({ id })).idNumber).toMatch(/^\d{16}$/);
  },
);

test.each(releases)('no migration was edited after %s was stored', async (name) => {
  const schemaOf = ({ db }) =>
    db.selectFrom('sqlite_master').select(['name', 'sql']).orderBy('name').execute();
  const storage = embeddedStorage();
  await restoreBackup(storage, join(folder, name));
  expect(
    await withDatabase(storage.location, schemaOf),
    'Add a new migration. If this version is not released yet, run "npm run store-release"',
  ).toEqual(await schemaOf(await testSchool({ location: { sqlitePath: ':memory:' } })));
});
