import { servedSchool } from './school';

/** Signs in by tapping, as someone whom the school has never seen. */
export async function signUp(
  phone,
  { number = '0812-3456-7890', name = 'Nur Aini', readCode = async () => '000000' } = {},
) {
  await phone.fill({ 'Nomor HP': number });
  await phone.tap('Kirim kode');
  await phone.see('Masukkan kode');
  await phone.fill({ 'Kode SMS': await readCode() });
  await phone.tap('Lanjut');
  await phone.fill({ 'Nama lengkap': name, 'PIN baru (6 angka)': '123456', 'Ulangi PIN': '123456' });
  await phone.tap('Mulai');
}

export async function linkByTyping(phone, studentNo, code) {
  await phone.tap('Hubungkan santri');
  await phone.fill({ 'Nomor induk santri': studentNo, 'Kode penghubung': code });
  await phone.tap('Ibu', /^Saya wali santri ini/, 'Hubungkan');
}

/** A served school with two siblings, their mother, their teacher and an admin, and no records. */
export async function servedFamily(options) {
  const school = await servedSchool({ settings: { clinicPhone: '+6281234500003' }, ...options });
  const ahmad = await school.addStudent({
    studentNo: '0024017',
    name: 'Ahmad Fauzan',
    dorm: 'Al-Fatih',
    linkCode: 'K7MP4XRA',
    linkCodeExpiresAt: '2027-02-19T00:00:00.000Z',
  });
  const aisyah = await school.addStudent({ studentNo: '0024018', name: 'Aisyah Zahra' });
  return {
    school,
    ahmad,
    aisyah,
    studentId: ahmad.id,
    mother: await school.addUser({ name: 'Siti Rahmah', children: [ahmad, aisyah] }),
    teacher: await school.addUser({ name: 'Ustadz Hasan', roles: ['teacher'], teaches: [ahmad.class] }),
    admin: await school.addUser({ name: 'Bu Dewi', roles: ['admin'] }),
  };
}

/** Records of every kind, in the days up to the test clock's Wednesday 20 January 2027. */
export async function recordEverything({ admin, studentId }) {
  const grade = (term, subject, score) => admin.saveGrades({ term, subject, scores: [{ studentId, score }] });
  await grade('2025/2026-2', 'Fikih', 80);
  await grade('2026/2027-1', 'Fikih', 88);
  await grade('2026/2027-1', 'Nahwu', 75);
  await grade('2026/2027-1', 'Matematika', 74.99);

  const mark = (date, status) => ({
    studentId,
    date,
    session: 'subuh',
    status,
    markedAt: `${date}T04:35:00+07:00`,
  });
  await admin.markAttendance({
    marks: [
      mark('2026-12-02', 'absent'),
      { ...mark('2027-01-18', 'sick'), session: 'madrasah', markedAt: '2027-01-18T07:05:00+07:00' },
      mark('2027-01-19', 'present'),
      mark('2027-01-20', 'present'),
    ],
  });
  await admin.addHealthVisit({
    studentId,
    date: '2027-01-18T07:10:00+07:00',
    complaint: 'Demam ringan',
    action: 'Istirahat dan parasetamol',
  });
  await admin.setKnownJuz({ studentId, juz: [30] });
  await admin.addRecitation({
    studentId,
    surah: 2,
    fromVerse: 1,
    toVerse: 74,
    grade: 'A',
    date: '2027-01-19',
  });
  await admin.addActivity({
    studentIds: [studentId],
    title: 'Lomba kaligrafi',
    date: '2026-12-11',
    note: 'Juara 2',
  });
  await admin.requestPermit({
    studentId,
    reason: 'Periksa gigi',
    from: '2027-01-23T08:00:00+07:00',
    to: '2027-01-23T12:00:00+07:00',
    collectedBy: 'Paman Umar',
  });
  await admin.publishReportCard({ studentId, term: '2026/2027-1' });
}

/** The names and contents of everything that the app keeps in the browser. */
export const keptOnPhone = ({ page }) =>
  page.evaluate(async () =>
    JSON.stringify([{ ...localStorage }, (await (await caches.open('kept')).keys()).map(({ url }) => url)]),
  );
