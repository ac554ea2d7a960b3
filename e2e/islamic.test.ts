import { DAY_MS } from '@pesantren/contract';
import { cities, prayerSchedule } from '@pesantren/islamic';
import { expect, test } from 'vitest';
import { authoredPdf } from '../apps/server/test/documents';
import { openPhone, servedDemo, servedSchool } from './harness';

/** Maghrib on the test clock's day, as the app writes it. */
const maghribIn = (name) =>
  prayerSchedule({ ...cities.find((city) => city.name === name), date: '2027-01-20' }).maghrib.replace(
    ':',
    '.',
  );

async function inspect(phone, name) {
  await phone.screenshot(`islamic-${name}`);
  expect(await phone.accessFaults()).toEqual([]);
}

/** The verse whose number stands highest below the header. */
const topVerse = ({ text }) =>
  text(/^\d+:\d+$/).evaluateAll(
    (labels) =>
      labels
        .map((label) => [label.getBoundingClientRect().top, label.textContent])
        .filter(([top]) => top > 60 && top < 844)
        .sort(([a], [b]) => a - b)[0]?.[1],
  );

test('acceptance check 11: with location denied, the city picker appears and the prayer times display', async () => {
  const school = await servedSchool();
  const phone = await openPhone(school, { user: await school.addUser(), permissions: [], width: 320 });
  await phone.tap('Pilih kota atau gunakan lokasi HP');
  await phone.see('Izin lokasi tidak diberikan', 'Belum memilih kota');
  await phone.screenshot('islamic-no-place');
  await phone.select('Provinsi', 'Sulawesi Selatan');
  await phone.select('Kota', 'Makassar');
  await phone.see(/^Zuhur 12\.\d\d WITA$/, maghribIn('Makassar'));
  await inspect(phone, 'city-picker');

  await phone.tap('Selesai', 'Bulanan');
  expect(await phone.page.getByRole('row').count()).toBe(32);
  await phone.page.getByRole('row').last().scrollIntoViewIfNeeded();
  await phone.page.setViewportSize({ width: 320, height: 568 });
  for (const kept of [phone.control('Kembali'), phone.text('Magrib')])
    expect((await kept.boundingBox()).y).toBeGreaterThanOrEqual(0);
  await inspect(phone, 'prayer-month');
  await phone.page.setViewportSize({ width: 320, height: 844 });

  await phone.setNetwork('offline');
  await phone.open('');
  await phone.see(/menit lagi · Makassar$/);
  await phone.tap('Islami', 'Arah kiblat');
  await phone.see('292,5°', /^Makassar · dari utara/, /^Sensor kompas tidak tersedia/);
  await inspect(phone, 'qibla');
});

test("no town is guessed from the school's address, and the one that the admin picks reaches everyone", async () => {
  const school = await servedSchool({ settings: { address: 'Jl. Batu Ampar, Solo' } });
  const parent = await openPhone(school, { user: await school.addUser(), permissions: [] });
  await parent.see('Pilih kota atau gunakan lokasi HP');

  const admin = await openPhone(school, { user: await school.addUser({ roles: ['admin'] }), width: 320 });
  await admin.see('Pilih kota pesantren');
  await admin.screenshot('islamic-town-prompt');
  await admin.tap('Pilih kota pesantren');
  await admin.fill({ 'Cari kota atau kabupaten': 'Solo' });
  await admin.see('Solo · Jawa Tengah · WIB');
  await inspect(admin, 'town');
  await admin.tap('Surakarta');
  await admin.see(/lagi · Surakarta$/);

  await parent.tap(/lagi · Surakarta$/);
  await parent.see(maghribIn('Surakarta'));
});

test('a city and a surah are found by their everyday names, and a link to an unknown list says so', async () => {
  const school = await servedSchool();
  const user = await school.addUser();
  const phone = await openPhone(school, {
    user,
    permissions: [],
    path: 'islamic/prayer-times',
    language: 'en',
    width: 320,
  });
  await phone.fill({ 'Find a town or regency': 'Gotham' });
  await phone.see(/^This town is not listed/);
  await phone.fill({ 'Find a town or regency': 'solo' });
  await phone.see('Solo · Jawa Tengah · WIB');
  await inspect(phone, 'city-search');
  await phone.tap('Surakarta');
  await phone.see('The city you picked', maghribIn('Surakarta').replace('.', ':'));
  await phone.tap('Month');
  await inspect(phone, 'prayer-month-en');

  await phone.open('quran');
  await phone.page.getByRole('textbox').fill('ayat kursi');
  await phone.see('Al-Baqarah, verse 255');
  await phone.screenshot('islamic-quran-search');
  await phone.open('quran/2/201');
  await phone.see(/punishment of the Fire\."$/);
  await phone.screenshot('islamic-quran-201');

  for (const link of ['devotions/poems', 'writings/poems', 'questions/theirs']) {
    await phone.open(`islamic/${link}`);
    await phone.see('This link leads to no page');
  }
  await inspect(phone, 'unknown-link');
});

test('during Ramadan the feasts begin with the next one', async () => {
  const school = await servedSchool();
  school.clock.advance(25 * DAY_MS);
  const phone = await openPhone(school, { user: await school.addUser(), path: 'islamic/calendar' });
  await phone.see('Ramadan 1448 H', /^24 Februari 2027\s17 Ramadan/, /2028\s1 Ramadan 1449/);
  expect(await phone.text(/^8 Februari 2027\s1 Ramadan/).count()).toBe(0);
  await phone.screenshot('islamic-feasts');
});

test("prayer times follow the phone's location, and a slow fix gives way to the picker", async () => {
  const school = await servedSchool();
  const inBandung = { permissions: ['geolocation'], geolocation: { latitude: -6.92, longitude: 107.61 } };
  const phone = await openPhone(school, { user: await school.addUser(), ...inBandung });
  await phone.tap(/menit lagi · Bandung$/);
  await phone.see('Menurut lokasi HP', maghribIn('Bandung'));
  await inspect(phone, 'prayer-day');

  const indoors = await openPhone(school, { user: await school.addUser(), path: 'notices', ...inBandung });
  await indoors.page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
    for (const key of Object.keys(localStorage))
      if (key.includes('prayerPlace')) localStorage.removeItem(key);
  });
  await indoors.open('islamic/prayer-times');
  await indoors.select('Provinsi', 'Aceh');
  await indoors.select('Kota', 'Takengon');
  await indoors.see(maghribIn('Takengon'));
});

test('the Quran loads a surah at a time, goes to a verse and resumes there', async () => {
  const school = await servedSchool();
  const phone = await openPhone(school, { user: await school.addUser() });
  const surahsFetched = () =>
    phone.page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .flatMap(({ name }) => /\/(\d+)-\w+\.js$/.exec(name)?.[1] ?? []),
    );
  await phone.tap('Islami', "Al-Qur'an");
  await phone.see('Al-Fatihah');
  expect(await surahsFetched()).toEqual([]);
  await inspect(phone, 'quran-index');

  await phone.fill({ 'Cari surah, atau 2:255': 'baqoroh' });
  await phone.tap('Al-Baqarah');
  await phone.see('2:2', /^Kitab \(Al.*ini tidak ada keraguan.*bertakwa,$/);
  expect((await surahsFetched()).sort()).toEqual(['1', '2']);
  await inspect(phone, 'quran-reader');

  await phone.tap('Ke ayat');
  await phone.fill({ 'Nomor ayat (1–286)': '287' });
  await phone.tap('Buka');
  await phone.page.getByRole('alert').getByText(/286/).waitFor();
  await phone.fill({ 'Nomor ayat (1–286)': '255' });
  await phone.tap('Buka');
  await expect.poll(() => topVerse(phone)).toBe('2:255');
  await phone.screenshot('islamic-quran-255');
  // The screens below the reader learn the place once the verse has been read for a moment.
  await phone.page.getByText('Al-Baqarah ayat 255').first().waitFor({ state: 'attached' });

  await phone.tap('Kembali', 'Kembali');
  await inspect(phone, 'tab');
  await phone.open('islamic');
  await phone.tap('Lanjutkan membaca');
  await expect.poll(() => topVerse(phone)).toBe('2:255');
  await phone.tap('Kembali', "Al-Qur'an", 'Juz', 'Juz 2');
  await expect.poll(() => topVerse(phone)).toBe('2:142');
  await phone.tap('Ayat sebelumnya');
  await expect.poll(() => topVerse(phone)).toBe('2:137');

  await phone.open('quran/112');
  await phone.tap('Lanjut ke Al-Falaq');
  await phone.see('113:1');
  await phone.open('quran/115');
  await phone.see(/tidak menunjuk ke ayat/);
});

test("a parent opens a child's recitation in English, and reads the bundled hadith offline", async () => {
  const school = await servedSchool();
  const student = await school.addStudent();
  const admin = await school.addUser({ roles: ['admin'] });
  const recitation = { surah: 67, fromVerse: 12, toVerse: 13, grade: 'A', date: '2027-01-20' };
  await admin.addRecitation({ studentId: student.id, ...recitation });
  const user = await school.addUser({ children: [student] });
  const phone = await openPhone(school, {
    user,
    path: `students/${student.id}/recitation`,
    language: 'en',
    width: 320,
  });
  await phone.tap('Al-Mulk 12–13');
  await expect.poll(() => topVerse(phone)).toBe('67:12');
  await phone.see(/^Indeed, those who fear their Lord unseen/);
  expect(await phone.text('Recited').count()).toBe(2);
  await phone.screenshot('islamic-recited');

  await phone.setNetwork('offline');
  await phone.open('islamic');
  await phone.tap('Hadith');
  await phone.see('Sahih Bukhari 1', /not been reviewed by a scholar/);
  await inspect(phone, 'hadith');
  await phone.tap('Back', 'Sources and licences');
  await phone.see(/CC BY-SA 4\.0/, /quran-pack/, /non-commercial/, /GeoNames/);
  await phone.screenshot('islamic-sources');

  await admin.setFlag({ key: 'islamic', enabled: false });
  await phone.setNetwork('online');
  await phone.open(`students/${student.id}/recitation`);
  await phone.see('Al-Mulk 12–13');
  await expect.poll(() => phone.control('Al-Mulk 12–13').count()).toBe(0);
});

test('a question is answered in private, and published in the words of the teacher', async () => {
  const school = await servedSchool();
  const asker = await openPhone(school, {
    user: await school.addUser({ name: 'Siti Rahmah' }),
    path: 'islamic',
  });
  const ustadz = await school.addUser({ roles: ['teacher'] });
  await asker.tap('Tanya jawab', 'Ajukan pertanyaan');
  await asker.fill({ 'Pertanyaan Anda': 'Ahmad lupa rakaat, bagaimana?' });
  await asker.tap('Kirim');
  await asker.see('Ahmad lupa rakaat, bagaimana?', 'Menunggu');

  const teacher = await openPhone(school, {
    user: ustadz,
    path: 'notices',
  });
  await teacher.see(/^Ada pertanyaan baru/);
  await teacher.screenshot('islamic-question-notice');
  await teacher.tap(
    /^Ada pertanyaan baru/,
    'Ahmad lupa rakaat, bagaimana?',
    'Terbitkan untuk semua pengguna',
  );
  expect(await teacher.input('Pertanyaan yang ditampilkan').inputValue()).toBe('');
  await teacher.fill({
    Jawaban: 'Lakukan sujud sahwi, Bu Siti.',
    'Pertanyaan yang ditampilkan': 'Bagaimana bila lupa rakaat?',
  });
  await teacher.tap('Kirim');
  await teacher.see(/^“siti” dapat menunjukkan siapa penanyanya/);
  await inspect(teacher, 'answer');
  await teacher.fill({ Jawaban: 'Lakukan sujud sahwi.' });
  await teacher.tap('Kirim');
  await teacher.see('Tidak ada pertanyaan di sini');

  await asker.see('Lakukan sujud sahwi.', 'Diterbitkan tanpa nama');
  await inspect(asker, 'my-questions');
  await asker.open('islamic/questions');
  await asker.see('Bagaimana bila lupa rakaat?');
  expect(await asker.text(/Ahmad|Siti/).count()).toBe(0);
});

test("an admin publishes a sermon, a PDF and a prayer, and sets a month's start", async () => {
  const school = await servedDemo({ demo: { students: 4, years: 0.2 } });
  const admin = await school.demoUser(1);
  const phone = await openPhone(school, { user: admin, path: 'work' });
  await phone.tap('Konten Islami', 'Khotbah dan kajian', 'Tambah khotbah');
  await phone.fill({ Judul: 'Sabar', Penceramah: 'KH. Karim', Isi: 'Pertama.\n\n<b>Kedua</b>' });
  await phone.tap('Terbitkan');
  await phone.see('Sabar', 'Berkata baik atau diam');
  await inspect(phone, 'sermons');
  await phone.tap('Sabar');
  await phone.see('<b>Kedua</b>');
  await phone.tap('Hapus');
  await phone.see('Hapus untuk selamanya?');
  await phone.tap('Hapus');
  await phone.see('Berkata baik atau diam');
  await phone.seeNo('Sabar');

  const booklet = (await admin.listWritings({ kind: 'book' })).items.find(({ pdfBytes }) => pdfBytes);
  await phone.tap('Kembali', 'Pustaka digital', 'Tambah buku', 'PDF');
  await phone.fill({ Judul: 'Tata tertib', Penulis: 'Pengasuhan' });
  for (const [name, buffer, outcome] of [
    ['kosong.pdf', Buffer.alloc(0), /^Berkas ini kosong/],
    ['terkunci.pdf', await authoredPdf({ userPassword: 'rahasia' }), /dikunci dengan kata sandi/],
    ['salah.pdf', Buffer.from('<html>'), /bukan PDF/],
    ['benar.pdf', await admin.getWritingFile({ id: booklet.id }), /^Pengasuhan · Hari ini · PDF/],
  ]) {
    const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(/^Berkas PDF/)]);
    await chooser.setFiles({ name, mimeType: 'application/pdf', buffer });
    await phone.see(name);
    await phone.tap('Terbitkan');
    await phone.see(outcome);
    await phone.screenshot(`islamic-${name}`);
  }
  await phone.tap('Tata tertib');
  await phone.page.getByAltText('Halaman 1').waitFor();
  await phone.screenshot('islamic-pdf');

  await phone.tap('Kembali', 'Kembali', 'Doa', 'Tambah');
  await phone.fill({
    Judul: 'Sebelum makan',
    'Teks Arab': 'بِسْمِ اللَّهِ',
    Arti: 'Dengan nama Allah',
    Sumber: 'Buku doa, hlm. 3',
  });
  await phone.tap('Simpan');
  await phone.see('Buku doa, hlm. 3 · ditambahkan pesantren', 'QS. Al-Baqarah 2:201');
  await phone.screenshot('islamic-prayers');

  const reader = await openPhone(school, {
    user: await school.demoUser(10),
    path: 'islamic/calendar',
    width: 320,
  });
  await reader.see('Syakban 1448 H', /^8 Februari 2027\s1 Ramadan/);
  await inspect(reader, 'calendar');
  await phone.tap(
    'Kembali',
    'Tetapkan awal bulan',
    'Bulan berikutnya',
    'Tetapkan awal bulan',
    'Ahad, 7 Februari',
  );
  await phone.screenshot('islamic-month-start');
  await phone.tap('Simpan');
  await reader.see(/^7 Februari 2027\s1 Ramadan/, 'Ditetapkan');
});
