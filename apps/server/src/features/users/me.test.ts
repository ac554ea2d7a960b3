import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../test';

test("a user's own record holds every role and child, and no secret", async () => {
  const { school, student } = await familySchool();
  const sibling = await school.addStudent({ linkCode: 'K7MP4XRA' });
  const me = await (await school.addUser({ roles: ['teacher'], children: [sibling, student] })).getMe();
  expect(me).toMatchObject({
    roles: ['teacher', 'guardian'],
    students: [{ id: sibling.id }, { id: student.id }],
  });
  expect(JSON.stringify(me)).not.toMatch(/argon2|K7MP4XRA/);
});

test('a user changes their name and language, but not their roles', async () => {
  const { school, guardian, studentId } = await familySchool();
  const profile = (headers) =>
    school.app.inject({
      url: `/students/${studentId}/profile`,
      headers: { authorization: `Bearer ${guardian.accessToken}`, ...headers },
    });
  const { etag } = (await profile()).headers;

  await guardian.updateMe({ language: 'en' });
  await guardian.updateMe({ name: 'Siti Aminah' });
  expect(await guardian.getMe()).toMatchObject({ name: 'Siti Aminah', language: 'en' });
  expect((await profile({ 'if-none-match': etag })).json().guardians).toMatchObject([
    { name: 'Siti Aminah' },
  ]);
  expect((await refusal(guardian.updateMe({ roles: ['admin'] }))).fields).toEqual({
    roles: { code: 'unknown_field' },
  });
});
