import { expect, test } from 'vitest';
import { keptOnPhone, openPhone, recordEverything, servedFamily } from './harness';

const wording = {
  id: {
    open: 'Profil santri',
    retry: 'Coba lagi',
    failing: 'Server sedang bermasalah. Coba lagi.',
    unreachable: 'Tidak ada sambungan',
    offline: /^Luring · Diperbarui hari ini, \d\d\.\d\d\sWIB$/,
    tabs: [
      [
        'Ringkasan',
        'Belum ada catatan hari ini',
        'Di pondok',
        '66%',
        '79,33',
        '1,5 juz',
        '1 kali',
        'Nilai Fikih: 88',
      ],
      ['Akademik', 'Belum ada nilai', /^Naik 8 .* 1 pelajaran/, '+8', '74,99', 'Belum tuntas'],
      ['Kehadiran', 'Belum ada absensi pada bulan ini', 'Hadir 2', 'Sakit 1', 'Dicatat 04.35 WIB'],
      ['Hafalan', 'Belum ada setoran', '1,5 dari 30 juz', 'Al-Baqarah 1–74'],
      ['Perizinan', 'Belum ada izin', 'Periksa gigi', 'Menunggu bagian perizinan'],
      [
        'Kesehatan',
        'Belum ada kunjungan klinik yang tercatat',
        'Istirahat dan parasetamol',
        'Senin, 18 Januari, 07.10 WIB',
      ],
      ['Kegiatan', 'Belum ada kegiatan', 'Desember 2026', 'Lomba kaligrafi'],
      ['Rapor', 'Belum ada rapor', 'Rapor 2026/2027 Ganjil'],
    ],
  },
  en: {
    open: 'Student profile',
    retry: 'Try again',
    failing: 'The server ran into a problem. Try again.',
    unreachable: 'No connection',
    offline: /^Offline · Updated today, \d\d:\d\d\sWIB$/,
    tabs: [
      [
        'Summary',
        'Nothing recorded yet today',
        'At school',
        '2 of 3 sessions',
        '79.33',
        '1.5 juz',
        '1 visit',
        'Fikih score: 88',
      ],
      ['Academic', 'No grades yet', /^Up 8 .* 1 shared subject/, '74.99', 'Not passed'],
      ['Attendance', 'No roll was recorded in this month', 'Present 2', 'Sick 1', 'Recorded 04:35 WIB'],
      ['Recitation', 'No recitations yet', '1.5 of 30 juz', 'Yesterday · Memorisation'],
      ['Permits', 'No permits yet', 'Periksa gigi', 'Waiting for the permit desk'],
      ['Health', 'No clinic visit is on record', 'Bu Dewi', 'Monday, 18 January, 07:10 WIB'],
      ['Activities', 'No activities yet', 'December 2026', 'Lomba kaligrafi'],
      ['Reports', 'No report cards yet', 'Report card 2026/2027 Term 1'],
    ],
  },
};

test.each(['id', 'en'])(
  'every tab empty, with data, failing and offline after a restart, in %s',
  async (language) => {
    const words = wording[language];
    const family = await servedFamily();
    const phone = await openPhone(family.school, { user: family.mother, language, network: 'failing' });
    async function visitTabs(expected) {
      for (const [tab, empty, ...data] of words.tabs) {
        await phone.tap(tab);
        await phone.see(...expected({ empty, data }));
      }
    }

    await phone.see(words.failing);
    await phone.setNetwork('offline');
    await phone.tap(words.retry);
    await phone.see(words.unreachable);
    await phone.setNetwork('online');
    await phone.tap(words.open);
    await visitTabs(({ empty }) => [empty]);

    await recordEverything(family);
    await visitTabs(({ data }) => data);

    await phone.setNetwork('failing');
    await visitTabs(({ data }) => [words.failing, ...data]);

    await phone.setNetwork('offline');
    await phone.page.reload();
    await visitTabs(({ data }) => [words.offline, ...data]);
    expect(await keptOnPhone(phone)).not.toMatch(/Fauzan|Demam ringan|Rahmah/);
  },
);

test('the profile passes axe, and fits 320 points with large text and a long name', async () => {
  const family = await servedFamily();
  await family.admin.updateStudent({
    studentId: family.studentId,
    name: 'Ahmad Muhammad Abdurrahman Al-Fatih Wiryokusumo',
  });
  await recordEverything(family);
  const phone = await openPhone(family.school, {
    user: family.mother,
    width: 320,
    path: `students/${family.studentId}`,
  });
  // A phone's text size setting, which a browser lacks.
  await phone.page.addStyleTag({ content: '[dir=auto] { zoom: 1.3 }' });

  for (const [tab, , ...data] of wording.id.tabs) {
    await phone.tap(tab);
    await phone.see(...data);
    await phone.screenshot(`large-text-${tab}`);
    expect(await phone.accessFaults()).toEqual([]);
    const overflowing = await phone.page.evaluate(() =>
      [...document.querySelectorAll('[dir=auto]:not([role=tablist] *, [role=radiogroup] *)')]
        .filter((text) => text.getBoundingClientRect().right > innerWidth)
        .map((text) => text.textContent),
    );
    expect(overflowing).toEqual([]);
  }
});
