import sharp from 'sharp';
import { expect, test } from 'vitest';
import { pdfText } from '../apps/server/test/documents';
import { openPhone, pickFile } from './harness';
import { servedClassroom } from './harness/classroom';

const term = '2026/2027-1';

async function inspect(phone, name) {
  await phone.screenshot(`cards-${name}`);
  expect(await phone.accessFaults()).toEqual([]);
}

test("the school's settings and the lead's remarks reach the card, whose revision has one number", async () => {
  const { school, teacher, studentId, openProfile } = await servedClassroom();
  const admin = await school.addUser({ roles: ['admin'] });
  await teacher.saveGrades({ term, subject: 'Fikih', scores: [{ studentId, score: 88 }] });
  await admin.publishReportCard({ studentId, term });

  const office = await openPhone(school, { user: admin, path: 'office/card-settings' });
  const logo = sharp({ create: { width: 90, height: 90, channels: 3, background: 'green' } });
  await office.fill({ 'Nama pimpinan': 'K.H. Karim' });
  await pickFile(office, 'Pilih logo', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await logo.png().toBuffer(),
  });
  await office.see('Ganti logo');
  await inspect(office, 'settings');
  await office.tap('Atur sendiri', 'Prestasi dan kegiatan');
  await office.fill({ 'A mulai dari': '80' });
  await office.tap('Simpan');
  await office.see('Harus lebih dari 84.');
  await inspect(office, 'predicates');
  await office.fill({ 'A mulai dari': '88' });
  await office.tap('Simpan');
  await expect
    .poll(async () => (await admin.getCardSettings()).settings)
    .toMatchObject({ headName: 'K.H. Karim', leftOut: ['activities'], sessions: null });

  const lead = await openPhone(school, { user: teacher, path: 'office/notes' });
  await lead.tap('Ahmad Fauzan', 'B · Baik', 'Fikih');
  await lead.fill({ 'Deskripsi Fikih': 'Paham bab salat.' });
  await inspect(lead, 'remarks');
  await lead.tap('Simpan');
  await lead.see(/Sikap B/);

  const { id } = await admin.publishReportCard({ studentId, term });
  expect(await pdfText(await admin.getReportFile({ id }))).toMatch(
    /REVISI 2.*88 A Tuntas. Paham bab salat.*B \(Baik\).*K.H. Karim/,
  );
  await (await openProfile('reports')).see('Revisi 2');
});
