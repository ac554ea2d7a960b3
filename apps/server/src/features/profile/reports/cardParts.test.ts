import { cardParts, predicatesFrom } from '@pesantren/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { pdfPages, pdfText } from '../../../../test/documents';
import { assignGroups } from '../../students/history/assignments';
import { drawCard } from './cardLayout';
import { reviewCard } from './cards';

const [term, even] = ['2026/2027-1', '2026/2027-2'];

const logo = async (background = 'green') => ({
  file: await sharp({ create: { width: 600, height: 400, channels: 4, background } })
    .png()
    .toBuffer(),
});

async function cardSchool(options) {
  const family = await familySchool(options);
  const { school, admin, studentId } = family;
  const publish = (of = term) => admin.publishReportCard({ studentId, term: of });
  return {
    ...family,
    publish,
    draft: async (of = term) => pdfText(await admin.previewReportCard({ studentId, term: of })),
    fileOf: async (of) => admin.getReportFile({ id: (await publish(of)).id }),
    grade: (subject, score, of = term) =>
      admin.saveGrades({ term: of, subject, scores: [{ studentId, score }] }),
    idOf: async (subject) => (await admin.getMe()).school.curriculum.find(({ name }) => name === subject).id,
    mark: (date, statuses) =>
      admin.markAttendance({
        marks: Object.entries(statuses).map(([session, status]) => ({
          studentId,
          date,
          session,
          status,
          markedAt: school.clock.now(),
        })),
      }),
  };
}

test('absence is counted in days, each under its most serious status, over the chosen sessions', async () => {
  const { admin, mark, draft } = await cardSchool();
  for (const day of [1, 2, 3, 4])
    await mark(`2026-09-0${day}`, { subuh: 'sick', madrasah: 'sick', halaqah: 'sick' });
  await mark('2026-09-07', { subuh: 'absent', madrasah: 'permitted' });
  await mark('2026-09-08', { madrasah: 'present', halaqah: 'absent' });
  expect(await draft()).toContain('1 hari 4 hari 0 hari 1 hari');

  await admin.updateCardSettings({ sessions: ['madrasah', 'halaqah'] });
  expect(await draft()).toContain('0 hari 4 hari 1 hari 1 hari');
  expect((await refusal(admin.updateCardSettings({ sessions: ['isya'] }))).code).toBe('invalid_input');
});

test("the sections have a mean each, and predicates follow the pass mark or the school's own", async () => {
  const { admin, studentId, grade, idOf, draft } = await cardSchool();
  expect([75, 70, 99].map(predicatesFrom)).toEqual([
    { C: 75, B: 84, A: 93 },
    { C: 70, B: 80, A: 90 },
    { C: 99, B: 100, A: 100 },
  ]);
  for (const [subject, score] of Object.entries({ IPA: 83.99, Nahwu: 93, IPS: 84 }))
    await grade(subject, score);
  await admin.updateSubject({ id: await idOf('Nahwu'), section: 'diniyah' });
  const scores = [{ studentId, score: 40 }];
  await admin.saveAssessment({
    subject: 'PKn',
    term,
    kind: 'daily',
    title: 'UH 1',
    date: '2026-09-01',
    scores,
  });
  expect(await draft()).toMatch(
    /umum.*IPA 75 83,99 C Tuntas 2 IPS 75 84 B Tuntas 3 PKn 75 40 – Nilai sementara Rata-rata 84 .*diniyah.*1 Nahwu 75 93 A Tuntas Rata-rata 93/,
  );

  await admin.updateCardSettings({ predicates: { A: 95, B: 80, C: 60 } });
  expect(await draft()).toMatch(/83,99 B.*93 B.*A mulai 95, B mulai 80, C mulai 60/);
  expect(await refusal(admin.updateCardSettings({ predicates: { A: 80, B: 80, C: 60 } }))).toMatchObject({
    code: 'invalid_input',
  });
});

test("conduct and descriptions outlast an older phone's note and a merge of subjects", async () => {
  const { admin, teacher, studentId, grade, idOf, draft } = await cardSchool({
    settings: { subjects: ['Fikih', 'Fiqih'] },
  });
  await grade('Fiqih', 80);
  const [id, intoId] = [await idOf('Fiqih'), await idOf('Fikih')];
  const save = (fields) => teacher.saveHomeroomNote({ studentId, term, note: '', ...fields });
  await save({ conduct: 'B', descriptions: { [id]: 'Paham bab salat.' } });
  expect((await admin.listCardStatuses({ term })).items).toMatchObject([{ hasNote: false }]);
  await save({ note: 'Rajin' });
  await admin.mergeSubject({ id, intoId });
  expect(await draft()).toMatch(/Fikih 75 80 C Tuntas. Paham bab salat.*B \(Baik\).*Rajin/);
  expect(await draft()).toMatch(/\) Pengguna \d+ Rapor/);
  expect((await refusal(save({ descriptions: { [id]: 'Hilang' } }))).code).toBe('not_found');

  await save({ conduct: '', descriptions: { [intoId]: '' } });
  const [listed] = (await teacher.listHomeroomNotes({ term })).items;
  expect([listed.conduct, listed.descriptions]).toEqual(['', {}]);
});

test("the second term's card has the target, achievements and decision, and each part can be left out", async () => {
  const { school, admin, studentId, grade, draft, publish } = await cardSchool();
  await grade('Fikih', 80, even);
  await admin.setStudentTarget({ studentId, term: even, target: { unit: 'pages', count: 10 } });
  expect(await draft(even)).toContain('10 halaman Belum tercatat Belum tercatat Belum tercatat');
  await admin.addRecitation({
    studentId,
    date: '2027-01-05',
    surah: 78,
    fromVerse: 1,
    toVerse: 40,
    grade: 'A',
  });
  await admin.addActivity({
    studentIds: [studentId],
    title: 'Juara MTQ',
    date: '2027-01-09',
    isAchievement: true,
  });
  expect(await draft(even)).toMatch(
    /10 halaman 1,4 halaman 14% dari target.*Juara MTQ Prestasi, 9 Januari 2027.*Keputusan Belum ditetapkan/,
  );
  await publish(even);
  school.clock.set('2027-06-15T03:00:00Z');
  expect((await publish(even)).isNew).toBe(false);

  await admin.planStudent({ year: 2026, studentId, kind: 'class', outcome: 'promoted', to: 'IX-B' });
  await school.addStudent({ class: 'IX-A' });
  await admin.applyYearEnd({ year: 2026, fingerprint: (await admin.getYearEnd()).fingerprint });
  expect(await draft(even)).toContain('Naik ke kelas IX-B');
  expect(await draft(term)).not.toContain('Keputusan');

  await admin.updateCardSettings({ leftOut: [...cardParts] });
  expect(await draft(even)).toMatch(
    /Fikih 75 80 Tuntas Rata-rata 80 KKM: kriteria ketuntasan minimal. Mengetahui/,
  );
  await publish(even);
  await admin.saveHomeroomNote({ studentId, term: even, note: 'Rajin', conduct: 'A' });
  expect((await publish(even)).isNew).toBe(false);
});

test("a graduate's card stands when he comes back on the new year's first day", async () => {
  const { school, admin, studentId, grade, draft, publish } = await cardSchool();
  await grade('Fikih', 80, even);
  school.clock.set('2027-06-15T03:00:00Z');
  const [{ groupId }] = (await admin.getYearEnd()).classes;
  await admin.planClasses({ year: 2026, classes: [{ groupId, outcome: 'graduated' }] });
  await admin.applyYearEnd({ year: 2026, fingerprint: (await admin.getYearEnd()).fingerprint });
  await publish(even);

  await admin.updateStudent({ studentId, status: 'active', class: 'X-A', from: '2027-07-01' });
  school.clock.set('2027-07-02T03:00:00Z');
  expect((await admin.getProfile({ studentId })).student).toMatchObject({ status: 'active', class: 'X-A' });
  expect(await draft(even)).toContain('Keputusan Lulus');
  expect((await publish(even)).isNew).toBe(false);
});

test("a card names that term's lead and the head, and next year's settings don't revise it", async () => {
  const { school, admin, teacher, studentId, grade, publish, fileOf } = await cardSchool();
  await admin.updateUser({ id: teacher.id, name: 'Ustazah Halimah' });
  await admin.updateStudent({ studentId, nisn: '0123456789' });
  const successor = await school.addUser({ name: 'Ustaz Yusuf', roles: ['teacher'] });
  await school.write(async (tx) => {
    await assignGroups(tx, teacher.id, [{ kind: 'class', name: 'VIII-A', from: '2026-07-01' }]);
    await assignGroups(tx, teacher.id, [], { endsOthers: true });
    await assignGroups(tx, successor.id, [{ kind: 'class', name: 'VIII-A', role: 'lead' }]);
  });
  await grade('Fikih', 80);
  await admin.updateCardSettings({ headName: 'K.H. Karim', headTitle: 'Mudir', place: 'Kediri' });
  await admin.setSchoolLogo({}, await logo());
  const file = await fileOf(term);
  expect(await pdfText(file)).toMatch(
    /NISN 0123456789.*Kediri, 20 Januari 2027.*Mudir.*K.H. Karim Ustazah Halimah/,
  );
  expect(file.includes('/DCTDecode')).toBe(true);
  await admin.setSchoolLogo({}, await logo());
  expect((await publish()).isNew).toBe(false);

  school.clock.set('2027-08-01T03:00:00Z');
  await admin.setSchoolLogo({}, await logo('blue'));
  await admin.updateCardSettings({
    headName: 'Gus Ali',
    leftOut: ['note'],
    predicates: { A: 90, B: 80, C: 70 },
  });
  await admin.updateUser({ id: teacher.id, name: 'Hj. Halimah' });
  await admin.removeSchoolLogo();
  expect((await publish()).isNew).toBe(false);
  await grade('Fikih', 81);
  const revised = await fileOf(term);
  expect(await pdfText(revised)).toMatch(/REVISI 2.*81 C.*K.H. Karim Ustazah Halimah/);
  expect(revised.includes('/DCTDecode')).toBe(true);
});

test('wherever a page ends, a table repeats its headings and the signatures have company', async () => {
  const { school, studentId, grade } = await cardSchool();
  await grade('Fikih', 80);
  const student = { id: studentId, studentNo: '1', name: 'Ahmad' };
  const { order } = await school.write((tx) => reviewCard(tx, student, term));
  for (let count = 10; count <= 46; count += 3) {
    const scores = Array.from({ length: count }, (_, index) => ({ subject: `Mapel${index}`, score: 80 }));
    const pages = await pdfPages(
      await drawCard({ ...order, content: { ...order.content, term: even, scores, note: 'Rajin' } }),
    );
    for (const page of pages.filter((text) => /Mapel\d|Rata-rata/.test(text)))
      expect(page).toMatch(/No Mata pelajaran KKM Nilai Predikat Keterangan \d+ Mapel/);
    expect(pages.join(' ').match(/Mapel\d/g)).toHaveLength(count);
    expect(pages.at(-1)).toMatch(/Catatan wali kelas Rajin F. Keputusan.*Mengetahui/);
  }
});
