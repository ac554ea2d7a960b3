import { expect, test } from 'vitest';
import { openPhone, servedDemo } from './harness';
import { servedClassroom } from './harness/classroom';

const term = '2026/2027-2';

async function inspect(phone, name) {
  await phone.screenshot(`assessments-${name}`);
  expect(await phone.accessFaults()).toEqual([]);
}

test("a teacher's tests reach the mother as a grade so far, and can be renamed, weighed and removed", async () => {
  const { teacher, studentId, hire, openStaffTab, openProfile } = await servedClassroom();
  await teacher.saveGrades({ subject: 'Fikih', term: '2026/2027-1', scores: [{ studentId, score: 70 }] });
  const [phone, home] = [await openStaffTab(teacher), await openProfile('academic')];
  await phone.tap('Penilaian', 'Tambah ulangan atau ujian');
  await phone.see('Nama penilaian');
  await phone.fill({ 'Ahmad Fauzan': '55', 'Bilal Akbar': '80' });
  await phone.tap('Catatan untuk wali Ahmad Fauzan');
  await phone.fill({ 'Catatan untuk wali Ahmad Fauzan': 'Ulangi bab wudu.' });
  await inspect(phone, 'form');
  await phone.tap('Simpan 2 nilai', 'Tambah ulangan atau ujian', 'Tengah semester');
  await phone.fill({ 'Ahmad Fauzan': '85' });
  await phone.tap('Simpan 1 nilai');
  await phone.see(/dari ulangan 65 \(sementara\)/);
  await inspect(phone, 'sheet');

  await home.see('Rata-rata sementara', '65', 'Di bawah batas', 'Ulangi bab wudu.');
  expect(await home.text(/−5|Belum tuntas/).count()).toBe(0);
  await home.tap('Fikih');
  await home.see('Ulangan harian 1', 'Ujian tengah semester', '2026/2027 Ganjil');

  await phone.tap('Ulangan harian 1');
  await phone.fill({ 'Nama penilaian': 'Bab wudu' });
  await phone.tap('Simpan');
  await home.see('Bab wudu');

  const office = await openStaffTab(await hire('admin'), { path: 'admin/school/weights' });
  await office.tap('2026/2027 Genap');
  await office.fill({ Harian: '25' });
  await inspect(office, 'weights');
  await office.tap('Simpan');
  await home.see(/harian 33%/);

  await phone.tap('Bab wudu', 'Hapus penilaian');
  await phone.see('2 nilai beserta catatannya dihapus.');
  await phone.page.getByRole('button', { name: 'Hapus penilaian' }).last().click();
  await home.seeNo('Bab wudu');
  await phone.see('Tambah ulangan atau ujian');
});

test('a score that a colleague saves meanwhile is named, and the rest of the sheet is kept', async () => {
  const { teacher, students, hire, openStaffTab } = await servedClassroom();
  const phone = await openStaffTab(teacher);
  await phone.tap('Penilaian');
  await phone.fill({ 'Ahmad Fauzan': '85', 'Bilal Akbar': '91', 'Daffa Hidayat': '77' });
  const colleague = await hire('teacher');
  await colleague.saveGrades({ subject: 'Fikih', scores: [{ studentId: students[1].id, score: 60 }] });
  await phone.see(/lebih dulu menyimpan nilai Bilal Akbar/, '60');
  await inspect(phone, 'colleague');
  await phone.tap('Simpan 2 nilai');
  await phone.seeNo('Simpan 2 nilai');
  const { items } = await teacher.getScoreSheet({ kind: 'class', name: 'VIII-A', subject: 'Fikih', term });
  expect(items.map(({ score }) => score)).toEqual([85, 60, 77, null]);
});

test("a term's first grade is compared with the same subject alone", async () => {
  const { teacher, studentId, openProfile } = await servedClassroom();
  const grade = (when, subject, score) =>
    teacher.saveGrades({ term: when, subject, scores: [{ studentId, score }] });
  await grade('2026/2027-1', 'Fikih', 70);
  await grade('2026/2027-1', 'Nahwu', 98);
  await grade(term, 'Fikih', 76);
  const home = await openProfile('summary');
  await home.tap('naik 6 dari semester lalu, pada 1 pelajaran yang sama');
  await home.see('+6', /Grafik memakai 1 pelajaran/);
  await inspect(home, 'compared');
});

test('the demo shows each subject with its tests, comments and terms', async () => {
  const school = await servedDemo({ demo: { students: 4, years: 2 }, now: '2027-04-10T10:00:00+07:00' });
  const user = await school.signIn(school.demo.users.mother);
  const phone = await openPhone(school, { user, path: `students/${school.demo.firstChild.id}/academic` });
  await phone.see('Rata-rata sementara', 'Catatan guru terbaru');
  await phone.page.getByAltText('Foto Ahmad Fauzan').last().waitFor();
  await inspect(phone, 'tab');
  await phone.tap('Matematika');
  await phone.see('Ulangan harian 2', 'Dari semester ke semester');
  await inspect(phone, 'subject');
  await phone.tap('2026/2027 Ganjil');
  await phone.see('Ujian akhir semester', 'Nilai ini ditetapkan guru.');
});
