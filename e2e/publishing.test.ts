import { expect, test } from 'vitest';
import { authoredPdf, pdfPages } from '../apps/server/test/documents';
import { openPhone, servedFamily } from './harness';
import { download, pickFile } from './harness/files';

const term = '2026/2027-1';

test('the office sees the gaps, publishes, revises what changed, uploads the rest and prints', async () => {
  const { school, admin, studentId } = await servedFamily();
  const bilal = await school.addStudent({ studentNo: '0024019', name: 'Bilal Akbar' });
  await school.addStudent({ studentNo: '0024020', name: 'Daffa Aziz' });
  const grade = (score) => admin.saveGrades({ term, subject: 'Fikih', scores: [{ studentId, score }] });
  await grade(80);
  const phone = await openPhone(school, { user: admin, path: 'office/reports' });
  await phone.select('Kelas', 'VIII-A');
  await phone.tap('Yang belum lengkap');
  await phone.see('VIII-A · 2026/2027 Ganjil', 'VIII-A · Fikih', 'VIII-A · Catatan wali kelas');
  await phone.screenshot('cards-gaps');
  await phone.tap('Kembali', 'Terbitkan kelas VIII-A');
  await phone.see(/^Rapor belum lengkap/);
  await phone.screenshot('cards-question');
  await phone.tap('Tetap terbitkan');
  await phone.see('1 terbit');

  await grade(90);
  await phone.see('Perlu revisi');
  await phone.screenshot('cards-publishing');
  await phone.tap('Rapor yang perlu direvisi');
  await phone.see('Terbitkan 1 revisi');
  await phone.screenshot('cards-outdated');
  await phone.tap('Terbitkan 1 revisi', 'Terbitkan');
  await phone.see('Selesai: 1 dari 1');

  const buffer = await authoredPdf();
  const names = ['Rapor 0024020.pdf', 'Bilal Akbar_0024019.pdf', '24017.pdf'];
  const files = names.map((name) => ({ name, mimeType: 'application/pdf', buffer }));
  await phone.tap('Unggah banyak PDF');
  await pickFile(phone, 'Pilih PDF', files);
  await phone.page.route(`**/students/${bilal.id}/reports?*`, (route) => route.abort());
  await phone.tap('Terbitkan 2 rapor');
  await phone.see('Unggahan terhenti', '1 dari 2 rapor terbit', 'Meragukan 1');
  await phone.screenshot('cards-upload');
  await phone.page.unrouteAll();
  await phone.tap('Pilih PDF lain');
  await pickFile(phone, 'Pilih PDF', files);
  await phone.tap('Terbitkan 1 rapor lagi');
  await phone.see('2 dari 2 rapor terbit');

  await phone.tap('Selesai', 'Cetak rapor sekelas', 'Satu sisi');
  const pages = await pdfPages(await download(phone, 'Simpan atau bagikan'));
  expect(pages).toEqual([expect.stringContaining('Ahmad Fauzan'), 'Rapor', 'Rapor']);
}, 180_000);
