import { DAY_MS, later } from '@pesantren/contract';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { familySchool, refusal, TEST_NOW, testSchool } from '../../../../test';
import { moneySchool } from '../../../../test/money';
import { emptyStorage } from '../../../../test/storage';

/** The tables that hold a match, in any column or stored file. */
async function tablesHolding(db, pattern) {
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (rows.some((row) => pattern.test(Object.values(row).join('\n')))) holding.push(name);
  }
  return holding;
}

const permitIn = (days, fields) => ({
  reason: 'Pulang',
  from: later(TEST_NOW, days * DAY_MS),
  to: later(TEST_NOW, (days + 1) * DAY_MS),
  ...fields,
});

async function erase(admin, user) {
  await user.requestDeletion();
  await admin.completeDeletion({ id: user.id });
}

test("after a deletion the name and phone are nowhere in the database or its files, and the student's records are whole", async () => {
  const { dataDir, location } = await emptyStorage();
  const school = await testSchool({ demo: { students: 4, years: 1 }, location });
  const { users, firstChild } = school.demo;
  const studentId = firstChild.id;
  const [admin, mother, father] = await Promise.all(
    [users.admin, users.mother, users.father].map(school.signIn),
  );
  await mother.requestCode({ phone: mother.phone });
  await mother.requestPermit(
    permitIn(60, {
      studentId,
      collectedBy: 'Ibu SITI RAHMAH',
      reason: 'Menjenguk nenek. Hubungi Siti Rahmah, 0811-0000-0010',
    }),
  );

  const trace = /siti rahmah|811-?0000-?0010/i;
  const filesHolding = () =>
    readdirSync(dataDir).filter((name) => trace.test(readFileSync(join(dataDir, name), 'latin1')));
  const { guardians: _both, ...before } = await father.getProfile({ studentId });
  expect(await tablesHolding(school.db, trace)).toEqual(
    expect.arrayContaining(['users', 'oneTimeCodes', 'permits', 'textMessages', 'timeline']),
  );

  await erase(admin, mother);

  expect(await tablesHolding(school.db, trace)).toEqual([]);
  expect(filesHolding()).toEqual([]);
  const { guardians, ...after } = await father.getProfile({ studentId });
  const withoutHer = JSON.stringify(before)
    .replaceAll('"requestedByName":"Siti Rahmah"', '"requestedByName":""')
    .replace(/siti rahmah|0811-0000-0010/gi, '***');
  expect(after).toEqual(JSON.parse(withoutHer));
  expect(guardians).toMatchObject([{ userId: father.id }]);

  expect((await refusal(mother.getMe())).httpStatus).toBe(401);
  expect((await refusal(admin.updateUser({ id: mother.id, name: 'Siti' }))).httpStatus).toBe(404);
  expect((await school.verifyPhone(mother.phone)).userId).not.toBe(mother.id);
});

test('admins see each request with its 30-day deadline, and only an open request can be completed', async () => {
  const { school, admin, guardian, teacher } = await familySchool();
  await guardian.requestDeletion();
  school.clock.advance(DAY_MS);
  await teacher.requestDeletion();
  await guardian.requestDeletion();
  expect((await guardian.getMe()).deletionRequestedAt).toBe(TEST_NOW);
  expect((await admin.listDeletionRequests()).items).toMatchObject([
    { id: guardian.id, name: 'Siti Rahmah', dueAt: later(TEST_NOW, 30 * DAY_MS) },
    { id: teacher.id, dueAt: later(TEST_NOW, 31 * DAY_MS) },
  ]);

  await guardian.cancelDeletion();
  expect((await refusal(admin.completeDeletion({ id: guardian.id }))).code).toBe('deletion_not_requested');
  await admin.completeDeletion({ id: teacher.id });
  expect((await admin.listDeletionRequests()).items).toEqual([]);
  expect((await admin.listUsers()).items).toHaveLength(2);
});

test("the last admin's data can't be deleted", async () => {
  const { admin } = await familySchool();
  expect((await refusal(erase(admin, admin))).code).toBe('last_admin');
});

test("deleting a student's own account leaves the student on the roster", async () => {
  const { school, admin, studentId } = await familySchool();
  await erase(admin, await school.addUser({ name: 'Ahmad Fauzan', studentId }));
  expect(await admin.getStudent({ studentId })).toMatchObject({ name: 'Ahmad Fauzan', account: null });
});

test.each([
  ['an everyday word', 'Hari', 'Pak Hari', 'Pulang 3 hari', 'Pak ***', 'Pulang 3 hari'],
  [
    "part of the child's name",
    'Fauzan',
    'Fauzan, ayah Ahmad Fauzan',
    'Pulang',
    '***, ayah Ahmad Fauzan',
    'Pulang',
  ],
  [
    'full of punctuation',
    'H. Ali (Abi)',
    'h. ali (abi)',
    'Ikut H. Ali (Abi) ke Hx Ali',
    '***',
    'Ikut *** ke Hx Ali',
  ],
])(
  'a name that is %s is blanked only where it names the user',
  async (_case, name, collectedBy, reason, ...blanked) => {
    const { school, admin, student, studentId } = await familySchool();
    const namesakesChild = await school.addStudent();
    const father = await school.addUser({ name, children: [student] });
    for (const { id } of [student, namesakesChild])
      await admin.requestPermit(permitIn(1, { studentId: id, collectedBy, reason }));
    await admin.unlinkGuardian({ studentId, userId: father.id });
    await erase(admin, father);

    const wording = async (studentId) =>
      (await admin.listPermits({ studentId })).items.flatMap((permit) => [permit.collectedBy, permit.reason]);
    expect(await wording(studentId)).toEqual(blanked);
    expect(await wording(namesakesChild.id)).toEqual([collectedBy, reason]);
  },
);

test("a deletion reaches the notes in the child's ledger, and a number left at the gate", async () => {
  const { school, admin, mother, finance, pocket, studentId, addPayer, deposit } = await moneySchool();
  const reason = 'Atas permintaan Siti Rahmah';
  await deposit(pocket, 50_000);
  await finance.reversePayment({ id: (await deposit(pocket, 10_000)).id, reason });
  const child = await addPayer({ studentId });
  const { id } = await child.requestWithdrawal({ accountId: pocket.id, amount: 5_000 });
  await finance.rejectWithdrawal({ id, reason });
  await admin.addGateEntry({
    visitorName: 'Siti Rahmah',
    direction: 'in',
    at: TEST_NOW,
    note: `HP ${mother.phone}`,
  });

  await erase(admin, mother);
  expect(await tablesHolding(school.db, new RegExp(`Siti Rahmah|${mother.phone.slice(3)}`))).toEqual([]);
});

/** Logs each `[visitor, note, student]`, deletes the user, and gives back each visitor and note. */
async function gateLogAfterErasing(admin, user, entries) {
  const ids = [];
  for (const [visitorName, note, student] of entries) {
    const entry = { visitorName, studentId: student?.id, note, direction: 'in', at: TEST_NOW };
    ids.push((await admin.addGateEntry(entry)).id);
  }
  await erase(admin, user);
  const { items } = await admin.listGateEntries();
  return ids
    .map((id) => items.find((item) => item.id === id))
    .map(({ visitorName, note }) => `${visitorName ?? ''}|${note}`);
}

test("a deletion reaches a teacher's comments on scores and recitations", async () => {
  const { school, admin, student, studentId } = await familySchool();
  const user = await school.addUser({ name: 'Lilis Suryani', children: [student] });
  const [date, comment] = ['2027-01-11', 'Mohon dibantu Lilis Suryani di rumah'];
  const scores = [{ studentId, score: 70, comment }];
  await admin.saveAssessment({
    term: '2026/2027-2',
    subject: 'Fikih',
    kind: 'daily',
    title: 'UH',
    date,
    scores,
  });
  await admin.addRecitation({ studentId, date, surah: 78, fromVerse: 1, toVerse: 5, grade: 'B', comment });

  await user.requestDeletion();
  await admin.completeDeletion({ id: user.id });
  for (const table of ['assessmentScores', 'recitations'])
    expect(await school.db.selectFrom(table).select('comment').execute()).toEqual([
      { comment: expect.stringMatching(/^Mohon dibantu (?!.*Lilis).* di rumah$/) },
    ]);
});

test("a guardian's name leaves the whole gate log, with any title, and her namesakes' stay", async () => {
  const { school, admin, guardian } = await familySchool();
  const [neighbour, zaid] = [await school.addStudent(), await school.addStudent({ name: 'Zaid Hakim' })];
  const namesake = await school.addUser({ name: 'Siti Rahmah', children: [zaid] });
  expect(
    await gateLogAfterErasing(admin, guardian, [
      ['Ibu SITI RAHMAH', ''],
      ['Hj. Siti Rahmah S.Pd dan suami', 'Menjenguk Ahmad Fauzan'],
      ['Kurir', 'Paket dari siti rahmah'],
      [undefined, 'Diantar Bu Siti Rahmah', neighbour],
      ['Siti Rahmah Putri', ''],
      ['Siti Rahmah', 'Menjenguk Zaid Hakim'],
      ['Siti Rahmah', namesake.phone],
      [undefined, 'Diantar Bu Siti Rahmah', zaid],
    ]),
  ).toEqual([
    'Ibu ***|',
    'Hj. *** S.Pd dan suami|Menjenguk Ahmad Fauzan',
    'Kurir|Paket dari ***',
    '|Diantar Bu ***',
    'Siti Rahmah Putri|',
    'Siti Rahmah|Menjenguk Zaid Hakim',
    `Siti Rahmah|${namesake.phone}`,
    '|Diantar Bu Siti Rahmah',
  ]);
});

test.each([
  ['Hj. Nur Aini, S.Pd', ['Bu Nur Aini', 'Titipan Nur Aini'], 'Bu ***|Titipan ***'],
  ['Hari', ['Pak Hari', 'Menginap 2 hari'], 'Pak ***|Menginap 2 hari'],
  ['Hari', ['Hari Santoso', ''], 'Hari Santoso|'],
])('deleting the guardian %s turns the visit %j into %s', async (name, entry, expected) => {
  const { school, admin, student } = await familySchool();
  const user = await school.addUser({ name, children: [student] });
  expect(await gateLogAfterErasing(admin, user, [entry])).toEqual([expected]);
});

test("a stranger who signs up under a visitor's name erases only the visit that holds the stranger's number", async () => {
  const { school, admin } = await familySchool();
  const stranger = await school.addUser({ name: 'Budi Santoso' });
  expect(
    await gateLogAfterErasing(admin, stranger, [
      ['Budi Santoso', 'Servis pompa'],
      ['Pak Budi Santoso', `HP ${stranger.phone}`],
    ]),
  ).toEqual(['Budi Santoso|Servis pompa', 'Pak ***|HP ***']);
});
