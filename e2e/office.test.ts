import { expect, test } from 'vitest';
import { pdfQrCodes, pdfText, samplePath, sampleUpload } from '../apps/server/test/documents';
import { download, openPhone, pickFile, servedSchool } from './harness';

const term = '2026/2027-1';
const typedFile = (name, text) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });

async function review(phone, name) {
  await phone.screenshot(`office-${name}`);
  expect(await phone.accessFaults()).toEqual([]);
}

/** The five sample students, with a teacher for VIII-A and a guardian for Ahmad Fauzan. */
async function rosteredSchool() {
  const school = await servedSchool();
  const admin = await school.addUser({ roles: ['admin'] });
  await admin.importStudents({}, sampleUpload('roster-clean.csv'));
  const [student] = (await admin.searchDirectory({ search: '0024017' })).items;
  return {
    school,
    admin,
    studentId: student.id,
    teacher: await school.addUser({ roles: ['teacher'], teaches: ['VIII-A'] }),
    guardian: await school.addUser({ name: 'Siti Rahmah', children: [student] }),
  };
}

test('an admin previews a roster, is told what is wrong, stores it and exports it', async () => {
  const school = await servedSchool();
  const admin = await school.addUser({ roles: ['admin'] });
  const phone = await openPhone(school, { user: admin, path: 'work' });
  await phone.tap('Absensi');
  await phone.see('Belum ada kelas', 'Impor santri');
  await phone.tap('Kembali', 'Kode dan wali');
  await phone.see('Belum ada santri');
  await phone.tap('Impor santri');
  await pickFile(phone, 'Pilih berkas', typedFile('kelas.csv', 'Nama,Kelas\nUmar,VII'));
  await phone.see(/Kolom nomor induk tidak ditemukan/);
  await phone.tap('Batal');
  await review(phone, 'roster');

  await pickFile(phone, 'Pilih berkas', samplePath('roster-faults.csv'));
  await phone.see('3 baris salah', 'NIS 0024017 sudah ada di baris 2.', 'Nama kosong.', /1,21235E\+17/);
  await phone.seeNo('Simpan');
  await review(phone, 'roster-faults');

  await pickFile(phone, 'Pilih berkas', samplePath('roster-emis-layout.xlsx'));
  await phone.see('Baru 5', 'Muhammad Ma’ruf', /NISN dipakai/);
  await phone.screenshot('office-roster-preview');
  await phone.setNetwork('offline');
  await phone.tap('Simpan');
  await phone.see(/Luring/);
  expect((await admin.searchDirectory()).items).toEqual([]);
  await phone.setNetwork('online');
  await phone.tap('Simpan');
  await phone.see('Impor selesai', '5 baru, 0 berubah, 0 tetap');
  await phone.tap('Selesai');
  await phone.see('0 dari 3 santri punya wali');

  await phone.open('office/roster');
  await phone.select('Kelas', 'VII-B');
  const file = await download(phone, 'Unduh Excel');
  expect(await admin.importStudents({ dryRun: true }, { file })).toMatchObject({ added: 0, unchanged: 2 });
});

test('a teacher imports a ledger for an earlier term and writes a homeroom note, in English on a small phone', async () => {
  const { school, teacher, guardian, studentId } = await rosteredSchool();
  await teacher.saveGrades({ term, subject: 'Fikih', scores: [{ studentId, score: 70 }] });
  const phone = await openPhone(school, { user: teacher, path: 'work', language: 'en', width: 320 });
  await phone.tap('Import grades');
  await phone.select('Term', '2026/2027 Term 1');
  await review(phone, 'grades');
  await pickFile(phone, 'Choose a file', samplePath('grades-ledger.csv'));
  await phone.see('6 new, 1 changed, 0 unchanged', 'Fikih: 70 → 88');
  await phone.tap('New 6');
  await phone.see('Fikih: 74.99');
  await phone.screenshot('office-grades-preview');
  await phone.tap('Save', 'Done');
  expect((await guardian.listGrades({ studentId, term })).items).toHaveLength(3);

  await phone.tap('Homeroom notes');
  await phone.see('Sukarno');
  await phone.seeNo('Aisyah Nur Azizah');
  await phone.tap('Ahmad Fauzan');
  await phone.fill({ 'Note for the report card': 'Tekun dan santun.' });
  await review(phone, 'note');
  await phone.tap('Save');
  await phone.control('0024017 · VIII-A · Tekun dan santun.').waitFor();
  await review(phone, 'notes');
  await phone.tap('Sukarno');
  await phone.fill({ 'Note for the report card': 'Suka menolong.' });
  await phone.tap('Save and view the draft');
  expect(await pdfText(await download(phone, 'Save or share'))).toMatch(/DRAF.*Suka menolong/);
});

test('the linking desk prints slips, finds students without a guardian, lifts blocks, reissues and unlinks', async () => {
  const { school, admin, guardian, studentId } = await rosteredSchool();
  const father = await school.addUser();
  const link = (code) =>
    father.linkStudent({ studentNo: '0024017', code, relation: 'father', consent: true }).then(
      () => 'linked',
      (error) => error.code,
    );
  const phone = await openPhone(school, { user: admin, path: 'work', width: 320 });
  await phone.tap('Kode dan wali');
  await phone.see('1 dari 3 santri punya wali');
  await review(phone, 'desk');
  await phone.tap('Cetak lembar kode VIII-A');
  await phone.page.getByAltText('Halaman 1').waitFor();
  await phone.screenshot('office-slips');
  const links = await pdfQrCodes(await download(phone, 'Simpan atau bagikan'));
  expect(links).toHaveLength(3);
  const printedCode = links[0].slice(-9);

  await phone.tap('Kembali', 'Tanpa wali');
  await phone.see('Sukarno');
  await phone.seeNo('Ahmad Fauzan');
  await review(phone, 'unlinked');

  for (let attempt = 0; attempt < 5; attempt++) await link('WRONG');
  await phone.tap('Semua', 'Ahmad Fauzan');
  await phone.see('Penghubungan diblokir', printedCode, 'Siti Rahmah');
  await review(phone, 'student-links');
  await phone.tap('Buka blokir');
  await phone.seeNo('Penghubungan diblokir');
  await phone.tap('Ganti kode');
  await phone.see('Ganti kode ini?');
  await phone.tap('Ganti kode');
  await phone.seeNo(printedCode);
  expect(await link(printedCode)).toBe('wrong_link_code');

  await phone.tap('Putuskan');
  await phone.see('Putuskan Siti Rahmah?');
  await phone.tap('Putuskan');
  await phone.see(/Belum ada wali/);
  expect((await guardian.listOwnStudents()).items).toEqual([]);
  expect(await link((await admin.getStudentLinks({ studentId })).code.text)).toBe('linked');

  await phone.tap('Kembali', 'Buka blokir akun');
  await phone.fill({ 'Nomor HP wali': '081299990000' });
  await phone.tap('Buka blokir');
  await phone.see('Tidak ada akun dengan nomor ini.');
  await phone.fill({ 'Nomor HP wali': father.phone });
  await phone.tap('Buka blokir');
  await phone.see('Blokir sudah dibuka');
});

test("an admin publishes a class's cards, sees the run finish, and uploads a PDF for one student", async () => {
  const { school, admin, guardian, studentId } = await rosteredSchool();
  await admin.importGrades({ term }, sampleUpload('grades-ledger.csv'));
  await school.addStudent({ name: 'Muhammad Fikri Maulana Nasution' });
  const phone = await openPhone(school, { user: admin, path: 'work' });
  await phone.see('Terbitkan rapor');
  await phone.setNetwork('failing');
  await phone.tap('Terbitkan rapor');
  await phone.see('Gagal memuat');
  await phone.setNetwork('online');
  await phone.select('Semester', '2026/2027 Ganjil');
  await phone.select('Kelas', 'VIII-A');
  await phone.see('0024017 · VIII-A · 3 nilai · tanpa catatan');
  await phone.tap('Terbitkan kelas VIII-A');
  await phone.see(/^Rapor belum lengkap/);
  await phone.tap('Tetap terbitkan');
  await phone.see('Selesai: 4 dari 4', '3 terbit', '1 tanpa data');
  await expect.poll(() => phone.text('Terbit').count()).toBe(3);
  await review(phone, 'publishing');

  await phone.tap('Ahmad Fauzan');
  await phone.see('Lihat rapor yang terbit');
  await review(phone, 'card-actions');
  await pickFile(phone, 'Unggah PDF', typedFile('foto.pdf', 'not a PDF'));
  await phone.tap('Terbitkan');
  await phone.see(/bukan PDF/);
  await pickFile(phone, 'Unggah PDF', typedFile('rapor.pdf', '%PDF-1.4\n%%EOF'));
  await phone.see('Terbitkan rapor.pdf untuk Ahmad Fauzan?');
  await phone.tap('Terbitkan');
  await phone.see('Unggahan');
  expect((await guardian.listReports({ studentId })).items).toMatchObject([{ term, revision: 2 }]);
});
