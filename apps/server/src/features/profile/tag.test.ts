import { expect, test } from 'vitest';
import { familySchool, TEST_NOW, testSchool } from '../../../test';
import { readContext } from '../../platform/services';
import { renameUser } from '../users/accounts';
import { assembleProfile } from './assemble';
import { shownFeatures, shownSettings } from './tag';

async function read(school, { accessToken }, studentId) {
  const { headers, body, statusCode } = await school.app.inject({
    url: `/students/${studentId}/profile`,
    headers: { authorization: `Bearer ${accessToken}` },
  });
  expect(statusCode).toBe(200);
  return { tag: headers.etag, body };
}

test("a change that is not on a child's profile leaves its ETag as it is", async () => {
  const { school, guardian, teacher, admin, studentId } = await familySchool();
  const other = await school.addStudent({ class: 'IX-Z' });
  const stranger = await school.addUser({ children: [other], deletionRequestedAt: TEST_NOW });
  const nurse = await school.addUser({ roles: ['health'] });
  await nurse.addHealthVisit({ studentId: other.id, date: TEST_NOW, complaint: 'Demam', action: 'Obat' });
  const before = await read(school, guardian, studentId);
  const othersBefore = await read(school, admin, other.id);

  await teacher.updateMe({ name: 'Ustadzah Baru' });
  expect(await read(school, admin, other.id), 'whose lead she is not').toEqual(othersBefore);
  const own = await read(school, guardian, studentId);
  expect(own.tag, 'whose lead she is').not.toBe(before.tag);

  for (const write of [
    () => stranger.updateMe({ name: 'Orang Lain' }),
    () => nurse.updateMe({ name: 'Ns. Dewi' }),
    () => admin.updateSchool({ name: 'Pesantren Baru', address: 'Jalan Baru 1' }),
    () => admin.setFlag({ key: 'donations', enabled: false }),
    () => admin.completeDeletion({ id: stranger.id }),
  ]) {
    await write();
    expect(await read(school, guardian, studentId), String(write)).toEqual(own);
  }
});

test('whoever is renamed, and whichever setting a profile reads, its ETag follows', async () => {
  const school = await testSchool({ demo: { students: 4, years: 1 } });
  const admin = await school.signIn(school.demo.users.admin);
  const child = school.demo.firstChild;
  const users = await school.db.selectFrom('users').select(['id', 'name']).execute();

  let before = await read(school, admin, child.id);
  const named = users.filter(({ name }) => name && before.body.includes(name));
  expect(named.length).toBeGreaterThan(3);
  for (const [index, { id, name }] of named.entries()) {
    await school.write((tx) => renameUser(tx, id, `Nama ${index}`));
    const after = await read(school, admin, child.id);
    if (after.body !== before.body) expect(after.tag, name).not.toBe(before.tag);
    before = after;
  }

  const context = await readContext(school.services);
  const [settings, features] = [new Set(), new Set()];
  const noting = (object, keys) => new Proxy(object, { get: (_, key) => (keys.add(key), object[key]) });
  await assembleProfile(
    {
      ...context,
      school: noting(context.school, settings),
      flags: noting(context.flags, features),
      caller: { id: admin.id },
    },
    { ...child, roles: ['admin'] },
    { readsHealthNotes: true, noteAudience: 'leads' },
  );
  expect([...settings].sort()).toEqual(Object.keys(shownSettings(context.school)).sort());
  expect(shownFeatures).toEqual(expect.arrayContaining([...features]));
});

test('each kind of record that names its author is renewed by her new name, or by her deletion', async () => {
  const { school, student, studentId, guardian, admin } = await familySchool({
    settings: { subjects: ['Fikih'] },
  });
  const permit = {
    studentId,
    reason: 'Pulang',
    collectedBy: 'Ibu',
    from: TEST_NOW,
    to: '2027-01-20T08:00:00Z',
  };
  const note = { studentId, date: '2027-01-20', note: 'Rajin' };
  let id;
  const records = [
    async (author) => ({ id } = await author.requestPermit(permit)),
    (author) => author.correctPermit({ ...permit, id, collectedBy: 'Ayah' }),
    (author) => author.approvePermit({ studentId, id }),
    (author) => author.checkOut({ studentId, id }),
    async (author) =>
      ({ id } = await author.addHealthVisit({
        studentId,
        date: TEST_NOW,
        complaint: 'Demam',
        action: 'Obat',
      })),
    (author) => author.addFollowUp({ studentId, visitId: id, date: TEST_NOW, note: 'Membaik' }),
    (author) => author.addMentoringNote({ ...note, sharedWith: 'family' }),
    (author) => author.addMentoringNote({ ...note, sharedWith: 'leads' }),
    (author) =>
      author.saveAssessment({
        subject: 'Fikih',
        kind: 'daily',
        title: 'UH 1',
        date: '2027-01-20',
        scores: [{ studentId, score: 80, comment: 'Bagus' }],
      }),
  ];
  async function expectRenewal(reader, write, label) {
    const before = await read(school, reader, studentId);
    await write();
    const after = await read(school, reader, studentId);
    expect(after.body, label).not.toBe(before.body);
    expect(after.tag, label).not.toBe(before.tag);
  }

  let author;
  for (const [index, record] of records.entries()) {
    // The desk's own request would be approved at once.
    const standing = index ? { roles: ['admin'] } : { children: [student] };
    author = await school.addUser({ ...standing, deletionRequestedAt: TEST_NOW });
    await record(author);
    if (!index) await admin.unlinkGuardian({ studentId, userId: author.id });
    await expectRenewal(admin, () => author.updateMe({ name: `Nama ${index}` }), String(record));
  }
  await expectRenewal(guardian, () => admin.completeDeletion({ id: author.id }), 'an author');

  const former = await school.addUser({
    name: 'Siti Rahmah',
    children: [student],
    deletionRequestedAt: TEST_NOW,
  });
  await admin.addHealthVisit({
    studentId,
    date: TEST_NOW,
    complaint: 'Batuk',
    action: 'Dijemput Siti Rahmah',
  });
  await admin.unlinkGuardian({ studentId, userId: former.id });
  await expectRenewal(guardian, () => admin.completeDeletion({ id: former.id }), 'a name in typed text');
});
