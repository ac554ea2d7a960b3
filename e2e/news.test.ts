import { expect, test } from 'vitest';
import { refusal } from '../apps/server/test';
import { keptOnPhone, openPhone, servedFamily } from './harness';

test('an admin publishes, edits and withdraws a schedule while a guardian watches', async () => {
  const { school, admin, mother } = await servedFamily();
  const [office, home] = await Promise.all(
    [admin, mother].map((user) => openPhone(school, { user, path: 'news' })),
  );
  await home.see('Belum ada kabar');
  await expect.poll(() => school.services.realtime.io.sockets.adapter.rooms.has(mother.id)).toBe(true);

  await office.tap('Tulis pengumuman', 'Jadwal');
  await office.fill({ Judul: 'Kunjungan wali', Isi: 'Dibuka pukul 08.00 <b>di aula</b>.' });
  await office.tap('Kirim pemberitahuan', 'Terbitkan');
  await office.see(/Wajib diisi/);
  await office.fill({ 'Tanggal kegiatan': '2027-02-07' });
  await Promise.all([home.see('Pengumuman baru · Kunjungan wali'), office.tap('Terbitkan')]);

  await home.tap('Kunjungan wali');
  await home.see('Ahad, 7 Februari', 'Dibuka pukul 08.00 <b>di aula</b>.');
  await office.tap('Kunjungan wali', 'Ubah');
  await office.fill({ Judul: 'Kunjungan diundur' });
  await office.tap('Simpan');
  await home.see('Kunjungan diundur', /diubah hari ini/);

  await office.tap('Tarik tulisan', 'Tarik tulisan');
  await office.see('Belum ada kabar');
  await home.see('Tulisan ini sudah ditarik pesantren');
  await home.screenshot('news-withdrawn');
});

test('an item that was read and then withdrawn leaves the phone', async () => {
  const { school, admin, mother } = await servedFamily();
  const { id } = await admin.publishAnnouncement({
    type: 'announcement',
    title: 'Libur',
    body: 'Salah tanggal.',
  });
  const phone = await openPhone(school, { user: mother, path: 'news' });
  await phone.tap('Pengumuman', 'Libur');
  await phone.see(/^Hari ini/);
  await phone.tap('Kembali', 'Semua');
  const copies = async () => (await keptOnPhone(phone)).match(/getAnnouncement|announcement\\"/g) ?? [];
  await expect.poll(copies).toHaveLength(2);

  await admin.withdrawAnnouncement({ id });
  await phone.see('Belum ada kabar');
  await expect.poll(copies).toEqual([]);
  await phone.setNetwork('offline');
  await phone.open(`news/${id}`);
  await phone.see('Coba lagi');
  expect(await phone.text('Salah tanggal.').count()).toBe(0);
});

test('Home shows the latest three, and News filters and opens them without signal', async () => {
  const { school, admin, mother } = await servedFamily();
  for (const [type, title] of [
    ['news', 'Wakaf kitab'],
    ['announcement', 'Paket'],
    ['announcement', 'Libur'],
    ['news', 'Juara MHQ'],
  ])
    await admin.publishAnnouncement({ type, title, body: `${'Alhamdulillah. '.repeat(30)}Akhir ${title}.` });
  const phone = await openPhone(school, { user: mother });
  await phone.see('Juara MHQ', 'Libur', 'Paket');
  await phone.seeNo('Wakaf kitab');

  await phone.setNetwork('offline');
  await phone.tap('Berita');
  await phone.see('Semua');
  await phone.tap('Berita');
  await phone.seeNo('Libur');
  await phone.tap('Wakaf kitab');
  await phone.see(/Akhir Wakaf kitab\.$/, /^Luring/);
});

test('a feature that is turned off leaves tiles, tabs and profile at once, and its deep link and calls are refused', async () => {
  const { school, admin, mother } = await servedFamily();
  const [office, home] = await Promise.all([admin, mother].map((user) => openPhone(school, { user })));
  await home.see('Pendaftaran', 'Berita', 'Pengumuman terbaru');

  await office.tap(
    'Petugas',
    'Fitur',
    'Pendaftaran',
    'Berita',
    'Atur peran untuk Kesehatan',
    'Klinik',
    'Simpan',
  );
  await office.seeNo('Hanya untuk');
  for (const hidden of ['Pendaftaran', 'Berita', 'Pengumuman terbaru']) await home.seeNo(hidden);
  for (const call of [mother.listNews, mother.listOwnApplications])
    expect(await refusal(call())).toMatchObject({ httpStatus: 403, code: 'feature_off' });

  await home.tap('Profil santri');
  await home.see('Akademik');
  await home.seeNo('Kesehatan');
  await home.open('news');
  await home.see('Tidak tersedia untuk akun Anda');

  // A switch moves before the server answers, and goes back if the answer never comes.
  const held = [];
  await office.page.route('**/flags/news', (route) => held.push(route));
  await office.tap('Berita');
  await expect.poll(() => office.input('Berita').isChecked()).toBe(true);
  await expect.poll(() => held.length).toBe(1);
  await held[0].abort();
  await expect.poll(() => office.input('Berita').isChecked()).toBe(false);
});
