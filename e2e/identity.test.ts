import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openPhone, servedSchool } from './harness';
import { choosePhoto } from './harness/photos';

test('a guardian sends her card, is rejected with a reason, tries again and is verified', async () => {
  const school = await servedSchool();
  const admin = await school.addUser({ roles: ['admin'] });
  const phone = await openPhone(school, { user: await school.addUser({ name: 'Ratna Sari' }), width: 320 });
  await phone.tap('Pengaturan', 'Verifikasi identitas');
  await phone.fill({ NIK: '9901 0145' });
  await choosePhoto(phone, phone.control('Galeri'), {
    name: 'ktp.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('%PDF-1.4'),
  });
  await phone.tap('Kirim untuk diperiksa');
  await phone.see(/^Berkas ini bukan gambar/, 'Isi dengan 16 angka.');

  async function sendCard() {
    await phone.fill({ NIK: '9901 0145 0885 0002' });
    await choosePhoto(phone, phone.control('Galeri'));
    await phone.control(/^Foto kartu/).waitFor();
    await phone.screenshot('identity-form');
    await phone.tap('Kirim untuk diperiksa');
    await phone.see('Sedang diperiksa', '••••••••••••0002');
  }
  await sendCard();
  await phone.screenshot('identity-pending');
  const [{ id }] = (await admin.listIdentityClaims()).items;
  expect((await sharp(await admin.getIdentityPhoto({ id })).metadata()).width).toBe(2000);

  const office = await openPhone(school, { user: admin, path: 'work', language: 'en' });
  await office.tap('Identity checks', 'Ratna Sari');
  await office.see('9901 0145 0885 0002');
  await office.control(/^Photo of the card/).waitFor();
  expect(await office.accessFaults()).toEqual([]);
  await office.screenshot('identity-review');
  await office.tap('Reject');
  await office.fill({ Reason: 'Foto buram' });
  await office.tap('Reject');
  await office.see('Nobody is waiting');

  await phone.see('Verifikasi ditolak', 'Foto buram');
  await sendCard();
  await office.loseNextReply(/approve$/);
  await office.tap('Ratna Sari', 'Approve');
  await office.see(/cannot be reached/);
  await office.tap('Approve');
  await office.see(/was not recorded twice/, 'Nobody is waiting');
  await phone.see('Identitas terverifikasi');
});
