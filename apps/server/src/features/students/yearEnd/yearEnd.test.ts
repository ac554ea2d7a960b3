import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../../test';
import { pdfText } from '../../../../test/documents';

const year = 2026;
const codeOf = async (call) => (await refusal(call)).code;

const usual = {
  ahmad: { class: 'VII-A' },
  bilal: { class: 'VIII-A' },
  daffa: { class: 'IX-A', room: 'Kamar 3' },
};

async function schoolOf(students = usual, today = '2027-06-15') {
  const school = await testSchool({ now: `${today}T03:00:00Z` });
  const admin = await school.addUser({ roles: ['admin'] });
  const ids = {};
  for (const [name, fields] of Object.entries(students))
    ids[name] = (await school.addStudent({ name, ...fields })).id;
  const goTo = (date) => school.clock.set(`${date}T03:00:00Z`);
  const all = (table, ...order) =>
    order.reduce((query, column) => query.orderBy(column), school.db.selectFrom(table).selectAll()).execute();
  return {
    school,
    admin,
    ids,
    goTo,
    apply: async () => admin.applyYearEnd({ year, fingerprint: (await admin.getYearEnd()).fingerprint }),
    decide: (name, outcome, to, kind = 'class') =>
      admin.planStudent({ year, studentId: ids[name], kind, outcome, to }),
    mark: (name, date) =>
      admin.markAttendance({
        marks: [
          {
            studentId: ids[name],
            date,
            session: 'madrasah',
            status: 'present',
            markedAt: school.clock.now(),
          },
        ],
      }),
    roll: async (name, date) =>
      (await admin.getRollSheet({ kind: 'class', name, date })).students.map((one) => one.name),
    async standings(date, kind = 'class') {
      goTo(date);
      const { items } = await admin.searchDirectory();
      return Object.fromEntries(
        items.map((one) => [one.name, /graduated|withdrawn/.test(one.status) ? one.status : one[kind]]),
      );
    },
    histories: async () => [
      await all('enrolments', 'studentId', 'firstDay'),
      await all('memberships', 'studentId', 'kind', 'firstDay'),
    ],
    stored: async () =>
      Object.fromEntries(
        (await all('promotions')).map(({ studentId, outcome, toName }) => [
          Object.keys(ids).find((name) => ids[name] === studentId),
          `${outcome} ${toName}`.trim(),
        ]),
      ),
  };
}

const movedUp = { ahmad: 'VIII-A', bilal: 'IX-A', daffa: 'graduated' };

test("a plan made in June takes effect on the new year's first day, and leaves the old year alone", async () => {
  const { school, admin, ids, apply, standings, roll, stored } = await schoolOf();
  const lead = await school.addUser({ roles: ['teacher'], teaches: ['VIII-A'] });
  await admin.generateBills({ period: '2027-07', amount: 100_000, dueDate: '2027-07-10' });
  expect(await admin.getYearEnd()).toMatchObject({
    year,
    firstDay: '2027-07-01',
    leaversBills: 1,
    totals: [
      { outcome: 'promoted', students: 2 },
      { outcome: 'graduated', students: 1 },
    ],
  });
  await apply();

  expect(await standings('2027-06-30')).toEqual({ ahmad: 'VII-A', bilal: 'VIII-A', daffa: 'IX-A' });
  expect(await standings('2027-07-01')).toEqual(movedUp);
  expect(await stored()).toEqual({ ahmad: 'promoted VIII-A', bilal: 'promoted IX-A', daffa: 'graduated' });
  expect(await roll('IX-A', '2027-06-30')).toEqual(['daffa']);
  expect((await lead.searchDirectory()).items).toMatchObject([{ name: 'ahmad' }]);
  const term = '2026/2027-2';
  await admin.saveGrades({ subject: 'Fikih', term, scores: [{ studentId: ids.ahmad, score: 80 }] });
  expect(await pdfText(await admin.previewReportCard({ studentId: ids.ahmad, term }))).toMatch(
    /Kelas\s+VII-A/,
  );
  expect((await admin.getYearEnd()).isFinal).toBe(false);
});

test('exceptions, students on leave and classes without a successor are decided by name', async () => {
  const { admin, apply, decide, standings, stored } = await schoolOf({
    ...usual,
    fikri: { class: 'IX-A', status: 'on_leave' },
    hasan: { class: 'Tahfidz' },
  });
  await decide('ahmad', 'retained');
  await decide('bilal', 'withdrawn');
  await decide('daffa', 'promoted', 'X-A');
  const { groupId } = (await admin.getYearEnd()).classes.find(({ outcome }) => !outcome);
  await admin.planClasses({ year, classes: [{ groupId, outcome: 'unchanged' }] });
  expect(await codeOf(apply())).toBe('year_end_undecided');
  expect((await refusal(decide('fikri', 'promoted'))).code).toBe('invalid_input');
  await decide('fikri', 'retained', 'ix a');
  await apply();
  expect(await stored()).toMatchObject({ ahmad: 'retained VII-A', fikri: 'retained IX-A' });
  await decide('ahmad', 'default');

  expect(await standings('2027-07-01')).toEqual({
    ahmad: 'VIII-A',
    bilal: 'withdrawn',
    daffa: 'X-A',
    fikri: 'IX-A',
    hasan: 'Tahfidz',
  });
  expect((await admin.searchDirectory({ status: 'on_leave' })).items).toMatchObject([{ name: 'fikri' }]);
});

test('diniyah classes move up too, and only a student without a formal class leaves with theirs', async () => {
  const { apply, standings, histories, admin } = await schoolOf({
    ahmad: { class: 'VII-A', diniyah: 'Kelas 1 Ula' },
    bilal: { class: 'VIII-A', diniyah: 'Kelas 2 Ula' },
    daffa: { class: 'IX-A', diniyah: 'Kelas 1 Ula' },
    salaf: { class: '', diniyah: 'Kelas 2 Ula' },
  });
  const before = await histories();
  await apply();
  expect(await standings('2027-07-01', 'diniyah')).toEqual({
    ahmad: 'Kelas 2 Ula',
    bilal: '',
    daffa: 'graduated',
    salaf: 'graduated',
  });
  await admin.undoYearEnd({ year });
  expect(await histories()).toEqual(before);
});

test('the plan follows students who arrive, move, leave or go on leave after it', async () => {
  const { admin, ids, goTo, apply, standings, stored } = await schoolOf(
    { ...usual, fikri: { class: 'VII-B' }, hasan: { class: 'IX-A' } },
    '2027-05-03',
  );
  await apply();
  const add = (name, firstDay) => admin.addStudent({ studentNo: name, name, class: 'VII-A', firstDay });
  await add('transfer', '2027-05-03');
  goTo('2027-06-20');
  await add('intake', '2027-06-20');
  await add('july', '2027-07-01');
  await admin.updateStudent({ studentId: ids.ahmad, class: 'VII-B' });
  await admin.updateStudent({ studentId: ids.bilal, status: 'withdrawn' });
  await admin.updateStudent({ studentId: ids.daffa, status: 'on_leave' });
  await admin.updateStudent({ studentId: ids.hasan, class: 'VIII-A' });
  await admin.updateStudent({ studentId: ids.fikri, class: 'VIII-C', from: '2027-07-01' });

  expect((await admin.getYearEnd()).students).toMatchObject([
    { name: 'daffa', basis: 'on_leave', outcome: null },
  ]);
  expect(await stored()).toMatchObject({ ahmad: 'promoted VIII-B', fikri: 'promoted VIII-C' });
  expect(await stored()).not.toHaveProperty('bilal');
  expect(await standings('2027-07-01')).toEqual({
    ahmad: 'VIII-B',
    bilal: 'withdrawn',
    daffa: 'IX-A',
    fikri: 'VIII-C',
    hasan: 'IX-A',
    transfer: 'VIII-A',
    intake: 'VII-A',
    july: 'VII-A',
  });
});

test('a move in the new year changes neither the decision nor the days before it', async () => {
  const { admin, ids, goTo, apply, roll, stored } = await schoolOf();
  await apply();
  goTo('2027-08-10');
  await admin.updateStudent({ studentId: ids.ahmad, class: 'VIII-B' });
  expect(await roll('VIII-A', '2027-08-09')).toEqual(['ahmad']);
  expect((await stored()).ahmad).toBe('promoted VIII-A');
});

test('a renamed class stays the successor', async () => {
  const { admin, ids, apply, standings } = await schoolOf();
  await apply();
  await admin.renameGroup({ kind: 'class', name: 'VIII-A', to: 'VIII Umar' });
  await admin.updateStudent({ studentId: ids.bilal, class: 'VII-A' });
  expect(await standings('2027-07-01')).toMatchObject({ ahmad: 'VIII Umar', bilal: 'VIII Umar' });
});

test('a late plan starts on the first day, spares the new intake, and is undone to the row', async () => {
  const { admin, ids, goTo, apply, decide, roll, histories, standings } = await schoolOf();
  goTo('2027-07-05');
  await admin.addStudent({ studentNo: '1', name: 'intake', class: 'VII-A', firstDay: '2027-07-05' });
  await admin.updateStudent({ studentId: ids.bilal, class: 'IX-B' });
  await admin.updateStudent({ studentId: ids.daffa, room: 'Kamar 4' });
  goTo('2027-07-12');
  const before = await histories();
  expect(await codeOf(decide('bilal', 'retained'))).toBe('already_placed');
  await apply();

  expect(await standings('2027-07-12')).toEqual({ ...movedUp, bilal: 'IX-B', intake: 'VII-A' });
  expect(await roll('VIII-A', '2027-07-01')).toEqual(['ahmad']);
  await admin.undoYearEnd({ year });
  expect(await histories()).toEqual(before);
});

test('days that have records keep their classes, and new records make the plan final', async () => {
  const { admin, goTo, apply, decide, mark, roll } = await schoolOf();
  goTo('2027-07-14');
  await mark('daffa', '2027-07-13');
  expect(await admin.getYearEnd()).toMatchObject({
    year,
    firstDay: '2027-07-14',
    isLate: true,
    isFinal: false,
  });
  await apply();
  expect([await roll('IX-A', '2027-07-13'), await roll('IX-A', '2027-07-14')]).toEqual([
    ['daffa'],
    ['bilal'],
  ]);

  await mark('bilal', '2027-07-14');
  expect(await codeOf(admin.undoYearEnd({ year }))).toBe('year_end_final');
  expect(await codeOf(decide('bilal', 'retained'))).toBe('year_end_final');
  goTo('2028-01-10');
  expect(await admin.getYearEnd()).toMatchObject({
    year: 2027,
    appliedAt: null,
    classes: [{ to: 'IX-A' }, { to: '' }],
  });
});

test.each([
  ['saveGrades', {}],
  ['saveAssessment', { kind: 'daily', title: 'UH 1', date: '2027-07-20' }],
])('%s in the new year makes the plan final', async (save, fields) => {
  const { admin, ids, goTo, apply } = await schoolOf();
  await apply();
  goTo('2027-07-20');
  await admin[save]({
    ...fields,
    subject: 'Fikih',
    term: '2027/2028-1',
    scores: [{ studentId: ids.ahmad, score: 80 }],
  });
  expect(await codeOf(admin.undoYearEnd({ year }))).toBe('year_end_final');
});

test("undoing keeps the office's later changes, and the plan can be applied again with new teachers", async () => {
  const { school, admin, ids, goTo, apply, standings, stored } = await schoolOf();
  await apply();
  goTo('2027-07-05');
  await admin.updateStudent({ studentId: ids.daffa, status: 'active', class: 'X-A' });
  await admin.undoYearEnd({ year });
  expect(await codeOf(admin.undoYearEnd({ year }))).toBe('year_end_not_applied');
  expect(await stored()).toEqual({});
  expect(await standings('2027-07-05')).toEqual({ ahmad: 'VII-A', bilal: 'VIII-A', daffa: 'X-A' });

  const lead = await school.addUser({ roles: ['teacher'], teaches: ['VIII-A'] });
  await apply();
  expect((await lead.searchDirectory()).items).toMatchObject([{ name: 'ahmad' }]);
});

test('only the previewed plan is applied, and only once, whoever else applies it', async () => {
  const { school, admin, decide, standings } = await schoolOf();
  const other = await school.addUser({ roles: ['admin'] });
  const { fingerprint } = await admin.getYearEnd();
  await decide('ahmad', 'retained');
  expect(await codeOf(other.applyYearEnd({ year, fingerprint }))).toBe('year_end_changed');
  await decide('ahmad', 'default');

  const results = await Promise.allSettled(
    [admin, other].map((one) => one.applyYearEnd({ year, fingerprint })),
  );
  expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['year_end_applied', undefined]);
  expect(await standings('2027-07-01')).toEqual(movedUp);
  expect(await codeOf(admin.applyYearEnd({ year, fingerprint }))).toBe('year_end_applied');
});
