import { expect, test } from 'vitest';
import { familySchool, TEST_NOW } from '../../../test';
import { newId } from '../../platform/ids';
import { renameUser } from './accounts';

test('a rename renews the profile whose first record of hers is being saved at that moment', async () => {
  const { school, studentId } = await familySchool();
  const nurse = await school.addUser({ roles: ['health'] });
  const versionNow = async () =>
    (await school.db.selectFrom('students').select('version').executeTakeFirst()).version;
  const before = await versionNow();

  let renaming;
  await school.write(async ({ db }) => {
    const visit = { id: newId(), studentId, date: TEST_NOW, complaint: 'Demam', action: 'Obat' };
    await db
      .insertInto('healthVisits')
      .values({ ...visit, staffId: nurse.id })
      .execute();
    renaming = school.write((tx) => renameUser(tx, nurse.id, 'Ns. Dewi'));
    // Long enough for a rename that does not wait to have finished its search.
    await new Promise((resolve) => setTimeout(resolve, 200));
  });
  await renaming;
  expect(await versionNow()).toBeGreaterThan(before);
});
