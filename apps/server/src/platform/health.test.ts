import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../test';

test.runIf(process.env.TEST_ENGINE !== 'postgres')('a full disk is named, until there is room', async () => {
  const school = await testSchool();
  const admin = await school.addUser({ roles: ['admin'] });
  const subjects = Array.from({ length: 100 }, (_, index) => String(index).padEnd(100, 'x'));
  const full = { httpStatus: 503, code: 'unavailable', cause: 'disk_full' };

  await sql`vacuum`.execute(school.db);
  await sql`pragma max_page_count = 1`.execute(school.db);
  expect(await refusal(admin.updateSchool({ subjects }))).toMatchObject(full);
  expect(await refusal(admin.health())).toMatchObject(full);

  await sql`pragma max_page_count = 100000`.execute(school.db);
  expect(await admin.health()).toMatchObject({ status: 'ok' });
  expect(await school.db.selectFrom('upkeep').selectAll().execute()).toEqual([]);
});
