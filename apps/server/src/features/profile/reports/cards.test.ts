import { limits } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { authoredPdf, pdfPages, pdfText } from '../../../../test/documents';

const term = '2026/2027-1';

test("a card holds that term's records, in the class of that term; 74.99 is not passed and 75 is", async () => {
  const { school, admin, teacher, guardian, studentId } = await familySchool({
    settings: { address: 'Jl. Pondok 1', subjects: ['Nahwu', 'Fikih'] },
  });
  await teacher.saveGrades({ term, subject: 'Fikih', scores: [{ studentId, score: 74.99 }] });
  await teacher.saveGrades({ term, subject: 'Nahwu', scores: [{ studentId, score: 75 }] });
  await teacher.saveGrades({ subject: 'Hadis', scores: [{ studentId, score: 99 }] });
  const days = {
    '2026-07-01': 'present',
    '2026-12-30': 'present',
    '2026-12-31': 'sick',
    '2027-01-01': 'absent',
  };
  await teacher.markAttendance({
    marks: Object.entries(days).map(([date, status]) => ({
      studentId,
      date,
      status,
      session: 'subuh',
      markedAt: school.clock.now(),
    })),
  });
  for (const [date, surah, toVerse] of [
    ['2026-06-01', 78, 10],
    ['2026-08-01', 78, 40],
    ['2027-01-05', 79, 46],
  ])
    await teacher.addRecitation({ studentId, date, surah, fromVerse: 1, toVerse, grade: 'A' });
  for (const date of ['2026-08-01', '2026-09-01', '2027-01-02'])
    await teacher.addActivity({ studentIds: [studentId], title: 'Pramuka', date });
  await teacher.saveHomeroomNote({ studentId, term, note: 'Rajin <b>sekali</b> 👍' });
  await admin.updateStudent({ studentId, class: 'IX-A' });

  const { id } = await admin.publishReportCard({ studentId, term });
  const [page, ...more] = await pdfPages(await guardian.getReportFile({ id }));
  expect(more).toEqual([]);
  for (const part of [
    'Pesantren Uji Jl. Pondok 1',
    'Nama Ahmad Fauzan Kelas VIII-A NIS 0024017 Semester Ganjil NISN – Tahun pelajaran 2026/2027',
    '1 Nahwu 75 75 C Tuntas 2 Fikih 75 74,99 D Belum tuntas Rata-rata',
    '2 hari 1 hari 0 hari 0 hari',
    '1 halaman 1 kali 1,4 halaman –',
    'Pramuka 2 kali',
    'Rajin <b>sekali</b> Mengetahui, 20 Januari 2027 Orang tua / wali Pimpinan pesantren Wali kelas',
  ])
    expect(page).toContain(part);
});

test('عبد الله 85 keeps its order on a card, and a long name and note run on without loss', async () => {
  const { school, teacher } = await familySchool();
  const name =
    'Muḥammad ʿAbdullāh Zainuddin Al-Habsyi Kusumaningrat bin Abdurrahman Wahid Hasyim Asy’ari Notonegoro';
  const { id: studentId } = await school.addStudent({ name });
  await teacher.saveHomeroomNote({ studentId, term, note: `عبد الله 85\n${'tekun '.repeat(800)}` });

  const pages = await pdfPages(await teacher.previewReportCard({ studentId, term }));
  expect(pages[0]).toContain(`(DRAF) Nama Muḥammad ʿAbdullāh`);
  expect(pages[0]).toMatch(/85 ?عبد الله/);
  expect(pages[0]).toContain('Belum dinilai Belum tercatat');
  expect(pages.join(' ').match(/tekun/g)).toHaveLength(800);
  expect(pages[1]).toContain('Notonegoro Halaman 2 dari 2');
});

test('a correction replaces the card visibly, and leaves the earlier file as it was', async () => {
  const { admin, guardian, studentId } = await familySchool();
  const publish = () => admin.publishReportCard({ studentId, term });
  const grade = (score) => admin.saveGrades({ term, subject: 'Fikih', scores: [{ studentId, score }] });
  expect((await refusal(publish())).code).toBe('nothing_to_report');

  await grade(70);
  const attempts = await Promise.all([publish(), publish()]);
  expect(attempts.map(({ isNew }) => isNew).sort()).toEqual([false, true]);
  const firstFile = await guardian.getReportFile({ id: attempts[0].id });

  await grade(80);
  const { id } = await publish();
  expect((await guardian.listReports({ studentId })).items).toMatchObject([{ id, revision: 2 }]);
  expect(await pdfText(await guardian.getReportFile({ id }))).toMatch(/REVISI 2.*Fikih 75 80/);
  expect(await admin.getReportFile({ id: attempts[0].id })).toEqual(firstFile);
});

test('an upload is checked by its content, loses its metadata, and is published once', async () => {
  const { admin, guardian, studentId } = await familySchool();
  const upload = (options) => admin.uploadReport({ studentId, term }, options);
  for (const text of ['<html>%PDF-1.4 %%EOF', '%PDF-1.4 cut short'])
    expect((await refusal(upload({ file: Buffer.from(text) }))).code).toBe('not_a_pdf');
  expect((await refusal(upload({ file: Buffer.alloc(limits.pdfBytes + 1) }))).code).toBe('too_large');

  const file = await authoredPdf();
  const { id } = await upload({ file });
  expect(await upload({ file })).toEqual({ id, revision: 1, isNew: false });
  const stored = await guardian.getReportFile({ id });
  expect(await pdfText(stored)).toBe('Rapor');
  expect([file, stored].map((pdf) => pdf.includes('Halimah'))).toEqual([true, false]);
  expect((await admin.listCardStatuses({ term })).items).toMatchObject([
    { grades: 0, hasNote: false, report: { id, isUploaded: true } },
  ]);
});

test("a homeroom note is changed only by its author or an admin, and listed only for the student's teachers", async () => {
  const { school, admin, teacher, studentId } = await familySchool();
  await school.addStudent({ class: 'IX-A' });
  const colleague = await school.addUser({ roles: ['teacher'], teaches: ['VIII-A'] });
  const notesOf = async (user, inTerm = term) => (await user.listHomeroomNotes({ term: inTerm })).items;

  await teacher.saveHomeroomNote({ studentId, term, note: 'Rajin' });
  expect((await refusal(colleague.saveHomeroomNote({ studentId, term, note: '' }))).code).toBe('not_author');
  await admin.saveHomeroomNote({ studentId, term, note: 'Rajin.' });
  expect(await notesOf(teacher)).toMatchObject([{ id: studentId, note: 'Rajin.', mayEdit: true }]);
  expect(await notesOf(colleague)).toMatchObject([{ mayEdit: false }]);
  expect(await notesOf(teacher, '2026/2027-2')).toMatchObject([{ note: '' }]);

  await teacher.saveHomeroomNote({ studentId, term, note: '' });
  expect(await notesOf(colleague)).toMatchObject([{ note: '', mayEdit: true }]);
});
