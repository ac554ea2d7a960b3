import { reportingTerm } from '@pesantren/contract';
import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { authoredPdf, pdfPages } from '../../../../test/documents';
import { assignGroups } from '../../students/history/assignments';
import { publishWaitingCards } from './publisher';

const term = '2026/2027-2';

async function classOfThree() {
  const family = await familySchool();
  const { school, admin, student: ahmad } = family;
  const citra = await school.addStudent({ studentNo: '0024019', name: 'Citra Dewi' });
  const bilal = await school.addStudent({ studentNo: '0024018', name: 'bilal Akbar' });
  return {
    ...family,
    ahmad,
    bilal,
    citra,
    grade: (subject, students, score = 80) =>
      admin.saveGrades({ term, subject, scores: students.map(({ id }) => ({ studentId: id, score })) }),
    upload: (student, file) => admin.uploadReport({ studentId: student.id, term }, { file }),
    async publish(only) {
      await admin.startReportRun({ term, ...only });
      await publishWaitingCards(school.services);
      return (await admin.listReportRuns({ term })).items[0];
    },
  };
}

const gapLines = async (admin, only) =>
  (await admin.listCardGaps({ term, ...only })).gaps.map(
    (gap) =>
      `${gap.group} ${gap.subject ?? gap.kind}: ${gap.students.toSorted()} (${gap.soFar}) ${gap.teachers}`,
  );

test('gaps name who lacks what and whose it is, and a grade so far is one', async () => {
  const { school, admin, teacher, ahmad, bilal, citra, grade, upload } = await classOfThree();
  const lead = (await teacher.getMe({})).name;
  await school.addStudent({ name: 'Dani', class: 'IX-A' });
  await grade('Fikih', [ahmad, citra]);
  const scores = [{ studentId: bilal.id, score: 70 }];
  await admin.saveAssessment({
    term,
    subject: 'Fikih',
    kind: 'daily',
    title: 'UH',
    date: '2027-01-11',
    scores,
  });
  await admin.saveHomeroomNote({ studentId: ahmad.id, term, note: 'Rajin' });
  await upload(citra, await authoredPdf());
  await admin.addSubjects({ names: ['Nahwu'] });
  const { id } = (await admin.getMe({})).school.curriculum.find(({ name }) => name === 'Nahwu');
  const hasan = await school.addUser({ roles: ['teacher'], name: 'Hasan' });
  await school.write((tx) =>
    assignGroups(tx, hasan.id, [{ kind: 'class', name: 'VIII-A', role: 'teacher', subjectIds: [id] }]),
  );

  const ofClass = [
    `VIII-A note: bilal Akbar (0) ${lead}`,
    `VIII-A Fikih: bilal Akbar (1) ${lead}`,
    'VIII-A Nahwu: Ahmad Fauzan,bilal Akbar (0) Hasan',
  ];
  expect((await gapLines(admin, { class: 'VIII-A' })).sort()).toEqual(ofClass.toSorted());
  expect((await gapLines(admin)).slice(3)).toEqual(['IX-A note: Dani (0) ', 'IX-A grades: Dani (0) ']);
  // Hasan did not teach it then.
  expect((await gapLines(admin, { term: '2026/2027-1' })).join()).not.toContain('Nahwu');

  await admin.updateCardSettings({ leftOut: ['note'] });
  expect((await gapLines(admin)).join()).not.toContain(' note:');
});

test('a diniyah subject is compared within the diniyah class', async () => {
  const { school, admin, ahmad, bilal, grade } = await classOfThree();
  await admin.addSubjects({ names: ['Nahwu'], section: 'diniyah' });
  const dani = await school.addStudent({ name: 'Dani', class: 'IX-A' });
  for (const [{ id }, diniyah] of [
    [ahmad, 'Ula 1'],
    [dani, 'Ula 1'],
    [bilal, 'Wustha 1'],
  ])
    await admin.updateStudent({ studentId: id, diniyah });
  await grade('Nahwu', [dani]);
  expect((await gapLines(admin, { class: 'VIII-A' })).filter((line) => line.includes('Nahwu'))).toEqual([
    'Ula 1 Nahwu: Ahmad Fauzan (0) ',
  ]);
});

test('cards that are out of date are listed and revised alone, unless withdrawn meanwhile', async () => {
  const { school, admin, ahmad, bilal, citra, grade, publish } = await classOfThree();
  await grade('Fikih', [ahmad, bilal, citra]);
  await publish();
  const outdated = async () => (await admin.listOutdatedCards({ term })).items.map(({ id }) => id);
  expect(await outdated()).toEqual([]);

  await grade('Fikih', [ahmad, await school.addStudent()], 90);
  await admin.saveHomeroomNote({ studentId: citra.id, term, note: 'Rajin' });
  const revise = await outdated();
  expect(revise).toEqual([ahmad.id, citra.id]);
  const { items } = await admin.listCardStatuses({ term });
  expect(items.filter(({ report }) => report?.isOutdated).map(({ id }) => id)).toEqual(revise);

  await admin.withdrawReport({ studentId: citra.id, term });
  expect(await publish({ revise })).toMatchObject({ total: 1, outcomes: { published: 1 } });
  expect(await outdated()).toEqual([]);
});

test("a class's PDF has the published cards by name, uploads too, each on a new sheet", async () => {
  const { school, admin, ahmad, bilal, citra, grade, upload, publish } = await classOfThree();
  const print = async (only) => pdfPages(await admin.printClassCards({ term, class: 'VIII-A', ...only }));
  expect((await refusal(print())).code).toBe('none_published');
  await grade('Fikih', [ahmad, await school.addStudent({ class: 'IX-A' })]);
  await publish();
  await upload(citra, Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\n%%EOF\n'));
  await upload(bilal, await authoredPdf({ ownerPassword: 'rahasia' }, (pdf) => pdf.text('Sampul').addPage()));

  const [first, last] = [/Ahmad Fauzan/, /^Rapor Citra Dewi \(0024019\) terkunci/].map((text) =>
    expect.stringMatching(text),
  );
  expect(await print()).toEqual([first, 'Sampul', 'Rapor', last]);
  expect(await print({ twoSided: true })).toEqual([first, '', 'Sampul', 'Rapor', last, '']);
});

test('a PDF is matched only when every word of its name fits one student of the term', async () => {
  const { school, admin, ahmad, bilal, citra } = await classOfThree();
  await admin.updateStudent({ studentId: ahmad.id, nisn: '0112233445' });
  await admin.updateStudent({ studentId: bilal.id, nisn: '0199999999' });
  await admin.updateStudent({ studentId: citra.id, nisn: '0155555555' });
  for (const studentNo of ['0199999999', '12', '2027', '2025/007']) await school.addStudent({ studentNo });
  await admin.addStudent({ studentNo: '0030001', name: 'Eka', class: 'VII-A', firstDay: '2027-07-12' });
  const expected = {
    '0112233445.PDF': 'new 0024017',
    'Rapor_VIII-A_Ahmad Fauzan_0112233445.pdf': 'new 0024017',
    'RAPOR 2026-2027 Semester 2 NIS 0024017 NISN 0112233445.pdf': 'new 0024017',
    'rapor-genap-2025-007.pdf': 'new 2025/007',
    'Rapor Ganjil 0024017.pdf': 'ambiguous 0024017',
    'Rapor 0024017 Citra Dewi.pdf': 'ambiguous 0024017',
    'Rapor IX-A 0024017.pdf': 'ambiguous 0024017',
    'Rapor 0024017 0155555555.pdf': 'ambiguous 0024017 0024019',
    'Rapor 24017.pdf': 'ambiguous 0024017',
    '0199999999.pdf': 'ambiguous 0024018 0199999999',
    'Rapor_12.pdf': 'ambiguous 12',
    'Rapor 2027.pdf': 'ambiguous 2027',
    'Ahmad Fauzan.pdf': 'unmatched',
    '0030001.pdf': 'unmatched 0030001',
    '0024017.docx': 'wrong_type',
  };
  const match = async (...names) =>
    (
      await admin.matchReportFiles({ term, files: names.map((name) => ({ name, sizeBytes: 9 })) })
    ).matches.map(({ outcome, students }) =>
      [outcome, ...students.map(({ studentNo }) => studentNo)].join(' '),
    );
  const actual = {};
  for (const name of Object.keys(expected)) [actual[name]] = await match(name);
  expect(actual).toEqual(expected);
  expect(await match('0024017.pdf', '0112233445.pdf')).toEqual(['repeated 0024017', 'repeated 0024017']);
});

test('a preview knows an uploaded file by its content, until it is withdrawn', async () => {
  const { admin, ahmad, upload } = await classOfThree();
  const [sent, corrected] = [await authoredPdf(), await authoredPdf({ margin: 73 })];
  async function outcome(file) {
    const files = [{ name: '0024017.pdf', sizeBytes: sent.length, digest: hash('sha256', file) }];
    return (await admin.matchReportFiles({ term, files })).matches[0].outcome;
  }
  await upload(ahmad, sent);
  expect([await outcome(sent), await outcome(corrected)]).toEqual(['unchanged', 'replaces']);
  await admin.withdrawReport({ studentId: ahmad.id, term });
  expect(await outcome(sent)).toBe('new');
});

test.each([
  ['2027-02-11', {}, '2026/2027-1'],
  ['2027-02-12', {}, '2026/2027-2'],
  ['2027-02-12', { termStarts: { [term]: '2027-01-18' } }, '2026/2027-1'],
  ['2027-01-05', { currentTerm: '2026/2027-1' }, '2026/2027-1'],
])('on %s with %j, cards are for %s', (today, settings, expected) => {
  expect(reportingTerm({ termStarts: {}, currentTerm: null, ...settings }, today)).toBe(expected);
});
