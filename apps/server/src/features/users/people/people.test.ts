import { DAY_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';

/** Reads the leads as a phone does: with the last answer's ETag, keeping that answer on a 304. */
function cachedLeads(school, user, studentId) {
  let kept;
  return async () => {
    const reply = await school.app.inject({
      url: `/students/${studentId}/profile`,
      headers: { authorization: `Bearer ${user.accessToken}`, 'if-none-match': kept?.headers.etag ?? '' },
    });
    if (reply.statusCode !== 304) kept = reply;
    return kept
      .json()
      .leads.map(({ name, groups, phone }) => [name, groups.map(({ name }) => name).join(), phone]);
  };
}

test('a cached profile follows its leads, and shows a number only by its owner’s choice', async () => {
  const { school, admin, guardian, teacher, studentId } = await familySchool();
  const [inA, inB] = ['VIII-A', 'VIII-B'].map((name) => ({ kind: 'class', name }));
  const colleague = await school.addUser({ name: 'Umar', roles: ['teacher'] });
  await admin.updateUser({ id: colleague.id, groups: [{ ...inA, role: 'teacher' }, inB] });
  const leads = cachedLeads(school, guardian, studentId);
  await leads();
  await teacher.updateMe({ name: 'Hasan' });
  expect(await leads()).toEqual([['Hasan', 'VIII-A', undefined]]);

  await teacher.updateMe({ familyPhone: teacher.phone });
  expect(await leads()).toEqual([['Hasan', 'VIII-A', teacher.phone]]);
  for (const other of [colleague, await school.addUser({ studentId })])
    expect(JSON.stringify(await other.getProfile({ studentId }))).not.toContain(teacher.phone);
  await teacher.updateMe({ familyPhone: '' });
  expect(await leads()).toEqual([['Hasan', 'VIII-A', undefined]]);
  expect((await refusal(guardian.updateMe({ familyPhone: guardian.phone }))).code).toBe('forbidden');

  // A lost number is withdrawn, and the new one is not offered in its place.
  await teacher.updateMe({ familyPhone: teacher.phone });
  await leads();
  await admin.changeUserPhone({ id: teacher.id, phone: '081299990000' });
  expect(await leads()).toEqual([['Hasan', 'VIII-A', undefined]]);
  await admin.updateUser({ id: teacher.id, roles: [] });
  expect(await leads()).toEqual([]);

  await colleague.updateMe({ familyPhone: '0813 1111 2222' });
  await admin.moveStudents({ studentIds: [studentId], ...inB });
  expect(await leads()).toEqual([['Umar', 'VIII-B', '+6281311112222']]);
  await admin.updateUser({ id: colleague.id, groups: [] });
  expect(await leads()).toEqual([]);
  await admin.updateUser({ id: colleague.id, groups: [{ ...inB, from: '2027-01-21' }] });
  expect(await leads()).toEqual([]);
  school.clock.advance(DAY_MS);
  expect(await leads()).toHaveLength(1);

  await colleague.requestDeletion();
  await admin.completeDeletion({ id: colleague.id });
  expect(await leads()).toEqual([]);
  const stored = [await school.db.selectFrom('users').selectAll().execute(), await admin.listAudit()];
  expect(JSON.stringify(stored)).not.toContain('81311112222');
});

test('the clinic, the permit desk and a lead look a family up, and each look-up is audited', async () => {
  const { school, admin, guardian, teacher, student, studentId } = await familySchool();
  const contacts = [
    { relation: 'father', name: 'Budi', phone: '+6281377778888' },
    { relation: 'mother', name: 'Bu Siti', phone: guardian.phone },
    { relation: 'guardian', name: 'Paman', phone: '' },
  ];
  await school.db
    .insertInto('contacts')
    .values(contacts.map((contact) => ({ ...contact, studentId })))
    .execute();
  const [nurse, desk, gate, stranger, colleague] = await Promise.all(
    ['health', 'permits', 'security', 'teacher', 'teacher'].map((role) => school.addUser({ roles: [role] })),
  );
  await admin.updateUser({
    id: colleague.id,
    groups: [{ kind: 'class', name: student.class, role: 'teacher' }],
  });

  for (const caller of [nurse, desk, teacher])
    expect((await caller.lookUpFamily({ studentId })).items).toEqual([
      { name: 'Siti Rahmah', relation: 'mother', phone: guardian.phone, isLinked: true },
      { ...contacts[0], isLinked: false },
    ]);
  const codeFor = async (caller) => (await refusal(caller.lookUpFamily({ studentId }))).code;
  for (const caller of [gate, guardian, colleague]) expect(await codeFor(caller)).toBe('forbidden');
  expect(await codeFor(stranger)).toBe('not_found');
  expect((await teacher.getProfile({ studentId })).canCallFamily).toBe(true);
  expect((await colleague.getProfile({ studentId })).canCallFamily).toBe(false);
  await admin.updateUser({ id: teacher.id, groups: [] });
  expect(await codeFor(teacher)).toBe('not_found');

  const lookUps = (await admin.listAudit({ studentId })).items.filter(
    ({ action }) => action === 'contacts.looked_up',
  );
  expect(lookUps.map(({ actorId }) => actorId)).toEqual([teacher.id, desk.id, nurse.id]);
});

test('anyone gets the office’s number and both pages, in both languages, with the school’s text as text', async () => {
  const { school, admin } = await familySchool();
  await admin.updateSchool({ name: 'Darul <b>Ulum</b>', officePhone: '(0354) 771234' });
  expect(await school.anonymous.getWelcome()).toMatchObject({ officePhone: '+62354771234' });
  for (const [url, words] of Object.entries({
    '/privacy': 'Kebijakan privasi</h1>',
    '/privacy?lang=en': 'Privacy policy</h1>',
    '/privacy/deletion?lang=xx&lang=en': 'href="/app/settings/deletion">Masuk',
    '/privacy/deletion?lang=en': 'href="/app/settings/deletion">Sign in',
  })) {
    const { body } = await school.app.inject({ url });
    for (const part of [words, 'Darul &lt;b&gt;Ulum', 'href="tel:+62354771234"'])
      expect(body).toContain(part);
    expect(body).not.toContain('<b>');
  }
});
