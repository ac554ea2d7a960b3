import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { familySchool } from '../../test';
import { ddlFor } from '../platform/db/ddl';
import { countLinkFailuresWithoutZeros } from './031-link-counters';

test('a number with leading zeros that was blocked before the upgrade stays blocked', async () => {
  const { school, admin, studentId } = await familySchool();
  const expiresAt = '2027-01-20T20:00:00.000Z';
  const counts = Object.entries({ '0024017': 5, '024017': 1, '24017': 2 });
  await school.db
    .insertInto('counters')
    .values(counts.map(([typed, count]) => ({ key: `link:student:${typed}`, count, expiresAt })))
    .execute();
  await sql`drop index "students_bareNo"`.execute(school.db);
  await countLinkFailuresWithoutZeros(ddlFor(school.db, school.services.engine));
  expect((await admin.getStudentLinks({ studentId })).blockedUntil).toBe(expiresAt);
});
