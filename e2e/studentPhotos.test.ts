import { expect, test } from 'vitest';
import { blankImage } from '../apps/server/test/admission';
import { keptOnPhone, openPhone, servedFamily } from './harness';
import { pickFile } from './harness/files';
import { choosePhoto } from './harness/photos';

const buffer = await blankImage(300, 400).png().toBuffer();
const photoNamed = (name, bytes = buffer) => ({ name, mimeType: 'image/png', buffer: bytes });
const keptPhotos = async (phone) => (await keptOnPhone(phone)).match(/photo-[\w-]+/g) ?? [];

test('a lead’s photo reaches the mother, stays without signal, and goes when it is removed or she is unlinked', async () => {
  const { school, mother, teacher, admin, studentId } = await servedFamily();
  const lead = await openPhone(school, { user: teacher, path: `students/${studentId}` });
  const phone = await openPhone(school, { user: mother });
  const portrait = phone.page.getByAltText('Foto Ahmad Fauzan').first();
  const monogram = phone.page.getByText('AF', { exact: true });
  await monogram.waitFor();
  await lead.tap('Tambahkan foto');
  await choosePhoto(lead, lead.control('Galeri'), photoNamed('ahmad.png'));
  await portrait.waitFor();
  await lead.tap('Hapus foto');
  await lead.see('Hapus foto?');
  await lead.tap('Hapus foto');
  await monogram.waitFor();
  await expect.poll(() => keptPhotos(phone)).toEqual([]);

  await admin.setStudentPhoto({ studentId }, { file: buffer });
  await portrait.waitFor();
  await admin.setFlag({ key: 'reports', enabled: false });
  await phone.tap('Profil santri', 'Akademik');
  await phone.seeNo('Rapor');
  await phone.setNetwork('offline');
  await phone.open('');
  await portrait.waitFor();
  const [name] = await keptPhotos(phone);
  const stored = await phone.page.evaluate(
    async (file) =>
      (await caches.match(`/${file}`)).arrayBuffer().then((bytes) => [...new Uint8Array(bytes)]),
    name,
  );
  expect(Buffer.from(stored).includes((await mother.getStudentPhoto({ studentId })).subarray(0, 16))).toBe(
    false,
  );

  await admin.unlinkGuardian({ studentId, userId: mother.id });
  await phone.setNetwork('online');
  await portrait.waitFor({ state: 'detached' });
  await expect.poll(() => keptPhotos(phone)).toEqual([]);
});

test('many photos are previewed, and an upload that is cut short sends only the rest', async () => {
  const { school, admin, aisyah } = await servedFamily();
  await school.addStudent({ studentNo: '0024019', name: 'Bilal Akbar' });
  await school.addStudent({ studentNo: '0024020', name: 'Daffa Aziz' });
  const files = [
    photoNamed('0024019.png', Buffer.from('not a picture')),
    ...['0024017.png', '0024018 Aisyah Zahra.png', '24020.png', 'IMG_1.png'].map((name) => photoNamed(name)),
  ];
  const phone = await openPhone(school, { user: admin, path: 'work' });
  await phone.tap('Unggah foto santri');
  await phone.see('Namai tiap foto dengan nomor induk');
  await phone.screenshot('photos-start');
  await pickFile(phone, 'Pilih foto', files);
  await phone.tap('Meragukan 1');
  await phone.see('24020.png', /Daffa Aziz/);
  await phone.screenshot('photos-ambiguous');

  await phone.page.route(`**/students/${aisyah.id}/photo?*`, (route) => route.abort(), { times: 1 });
  await phone.tap('Cocok 3', 'Unggah 3 foto');
  await phone.see('Unggahan terhenti', '1 dari 2 foto tersimpan', 'Tidak cocok 2');
  await phone.screenshot('photos-stopped');
  expect(await phone.accessFaults()).toEqual([]);

  await phone.page.reload();
  const sent = [];
  phone.page.on('request', (request) => request.method() === 'PUT' && sent.push(request.url()));
  await pickFile(phone, 'Pilih foto', files.slice(1));
  await phone.tap('Lanjutkan, 1 foto lagi');
  await phone.see('2 dari 2 foto tersimpan');
  expect(sent).toEqual([expect.stringContaining(aisyah.id)]);
});
