import { DAY_MS, HOUR_MS, later, MINUTE_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { placeStudents } from '../apps/server/src/features/students/history/placement';
import { TEST_NOW } from '../apps/server/test';
import { servedClassroom } from './harness/classroom';

const key = (phone, student, status) =>
  phone.page.getByRole('radiogroup', { name: student, exact: true }).getByRole('radio', { name: status });

async function storedMarks({ db }) {
  const marks = await db
    .selectFrom('attendance')
    .innerJoin('studentKeys', 'key', 'studentKey')
    .innerJoin('students', 'students.id', 'studentKeys.id')
    .select(['name', 'attendance.status'])
    .execute();
  return Object.fromEntries(marks.map(({ name, status }) => [name, status]));
}

const rostersAreStored = ({ page }) =>
  page.waitForFunction(() =>
    ['getRollSheet', 'listReciters'].every((name) =>
      Object.keys(localStorage).some((stored) => stored.includes(name)),
    ),
  );

test('a roll of 30 with two exceptions takes five taps from the Staff tab', async () => {
  const { school, teacher, openStaffTab } = await servedClassroom({ size: 30 });
  const phone = await openStaffTab(teacher);
  await phone.tap('Absensi', 'Tandai semua hadir');
  await key(phone, 'Bilal Akbar', 'Sakit').click();
  await key(phone, 'Daffa Hidayat', 'Alpa').click();
  await phone.screenshot('staff-roll');
  await phone.tap('Simpan · 28 hadir, 1 sakit, 1 alpa');

  await expect
    .poll(() => storedMarks(school))
    .toMatchObject({ 'Bilal Akbar': 'sick', 'Daffa Hidayat': 'absent' });
  const { marks } = await teacher.getRollSheet({ kind: 'class', name: 'VIII-A' });
  expect(marks.filter(({ session, status }) => session === 'madrasah' && status === 'present')).toHaveLength(
    28,
  );
});

test('"mark all present" leaves marks and suggestions alone, a future roll is refused, and a wrong one is removed', async () => {
  const { school, students, teacher, hire, openStaffTab } = await servedClassroom();
  const [ahmad, bilal, daffa] = students.map(({ id }) => ({ studentId: id }));
  const admin = await hire('admin');
  await admin.addHealthVisit({ ...ahmad, date: TEST_NOW, complaint: 'Demam', action: 'Istirahat' });
  const { id } = await admin.requestPermit({
    ...bilal,
    reason: 'Pulang',
    collectedBy: 'Ibu',
    from: later(TEST_NOW, -HOUR_MS),
    to: later(TEST_NOW, DAY_MS),
  });
  await admin.approvePermit({ ...bilal, id });
  await admin.markAttendance({
    marks: [{ ...daffa, date: '2027-01-20', session: 'madrasah', status: 'absent', markedAt: TEST_NOW }],
  });

  const phone = await openStaffTab(teacher, { width: 320, language: 'en' });
  await phone.tap('Attendance roll');
  await phone.fill({ Date: '2027-01-21' });
  await phone.see('This cannot be in the future.');
  await phone.seeNo('Mark all present');
  await phone.fill({ Date: '2027-01-20' });
  await phone.see('Suggested: sick', 'Suggested: on leave');
  await phone.tap('Mark all present');
  await phone.screenshot('staff-roll-narrow');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.tap(/^Save · /);
  await expect
    .poll(() => storedMarks(school))
    .toEqual({
      'Ahmad Fauzan': 'sick',
      'Bilal Akbar': 'permitted',
      'Daffa Hidayat': 'absent',
      [students[3].name]: 'present',
    });

  await phone.tap('Remove 3 marks from this session', 'Yes, remove');
  await phone.see('Save · 1 sick, 1 leave, 1 absent');
  expect(await storedMarks(school)).toEqual({ 'Daffa Hidayat': 'absent' });
  await phone.tap(/^Save · /);
  await phone.see('1 student has no mark');
});

test('acceptance check 10: a roll taken in airplane mode reaches the attendance calendar', async () => {
  const { school, teacher, openStaffTab, openProfile } = await servedClassroom();
  const phone = await openStaffTab(teacher);
  await rostersAreStored(phone);
  await phone.setNetwork('offline');
  await phone.open('work');
  await phone.tap('Absensi', 'Tandai semua hadir');
  await key(phone, 'Ahmad Fauzan', 'Sakit').click();
  await phone.tap(/^Simpan · /);
  await phone.see('Luring · 1 entri menunggu', 'Tersimpan · 3 hadir, 1 sakit');
  await phone.screenshot('staff-roll-offline');
  expect(await storedMarks(school)).toEqual({});

  const home = await openProfile('attendance');
  await phone.setNetwork('online');
  await home.control(/^20\s+S, Sakit/).waitFor();
  await phone.seeNo(/entri menunggu/);
  await phone.see('Tersimpan · 3 hadir, 1 sakit');
});

test("next morning's entries survive a restart, an expired token and a kill while sending, and arrive once", async () => {
  const { school, teacher, guardian, studentId, openStaffTab } = await servedClassroom();
  const phone = await openStaffTab(teacher);
  await rostersAreStored(phone);
  await phone.setNetwork('offline');
  await phone.page.clock.setSystemTime(Date.now() + DAY_MS);
  school.clock.advance(DAY_MS + HOUR_MS);
  await school.db
    .updateTable('signIns')
    .set({ accessExpiresAt: TEST_NOW })
    .where('userId', '=', teacher.id)
    .execute();

  await phone.open('work');
  await phone.tap('Absensi', 'Tandai semua hadir', /^Simpan · /, 'Kembali', 'Setoran hafalan');
  await phone.tap('Ahmad Fauzan', 'A', 'Simpan');
  await phone.see("Berikutnya: An-Naba' 6–10");
  await phone.tap('Ahmad Fauzan', 'B', 'Simpan');
  await phone.see('Luring · 3 entri menunggu', "Berikutnya: An-Naba' 11–15");

  // The server stores the first recitation, and the app dies before it hears so.
  await phone.page.route('**/students/*/recitations', (route) => route.fetch(), { times: 1 });
  await phone.setNetwork('online');
  const recited = async () => (await guardian.listRecitations({ studentId })).items;
  await expect.poll(recited).toHaveLength(1);
  await phone.open('work');

  await expect.poll(recited).toMatchObject([
    { fromVerse: 6, grade: 'B' },
    { fromVerse: 1, grade: 'A' },
  ]);
  await phone.seeNo(/entri menunggu/);
  expect((await guardian.getAttendance({ studentId })).items).toMatchObject([{ date: '2027-01-21' }]);
  const writes = await school.db.selectFrom('audit').select('id').where('actorId', '=', teacher.id).execute();
  expect(writes).toHaveLength(1 + 2);
});

test('an earlier tap on a phone whose clock is a day ahead loses, although it is uploaded last', async () => {
  const { school, teacher, studentId, hire, openStaffTab } = await servedClassroom();
  const phone = await openStaffTab(teacher);
  await phone.page.clock.setSystemTime(later(TEST_NOW, DAY_MS));
  await phone.open('staff/roll');
  await phone.see('Madrasah · Rabu, 20 Januari', 'Ahmad Fauzan');
  await phone.setNetwork('offline');
  await phone.tap('Tandai semua hadir', /^Simpan · /);
  await phone.see('Luring · 1 entri menunggu');

  const markedAt = school.clock.advance(30 * MINUTE_MS);
  const colleague = await hire('teacher');
  await colleague.markAttendance({
    marks: [{ studentId, date: '2027-01-20', session: 'madrasah', status: 'sick', markedAt }],
  });
  school.clock.advance(30 * MINUTE_MS);
  await phone.setNetwork('online');
  await expect
    .poll(() => storedMarks(school))
    .toMatchObject({ 'Ahmad Fauzan': 'sick', 'Bilal Akbar': 'present' });
});

test('the mark of a student who has moved class is refused visibly, and the rest of the roll arrives', async () => {
  const { school, teacher, studentId, openStaffTab } = await servedClassroom({ size: 2 });
  const moveTo = (name) => school.write((tx) => placeStudents(tx, [{ studentId, class: name }]));
  const phone = await openStaffTab(teacher);
  await phone.tap('Absensi', 'Tandai semua hadir');
  await phone.setNetwork('offline');
  await phone.tap(/^Simpan · /);
  await phone.see('Luring · 1 entri menunggu');
  await moveTo('IX-B');
  await phone.setNetwork('online');

  await phone.tap('1 entri ditolak server');
  await phone.see(/Ahmad Fauzan: Hadir/, /tidak lagi berada di kelas/);
  await expect.poll(() => storedMarks(school)).toEqual({ 'Bilal Akbar': 'present' });
  await phone.screenshot('staff-outbox');

  await phone.open('settings');
  await phone.tap('Keluar');
  await phone.see(/1 entri belum terkirim/);

  await moveTo('VIII-A');
  await phone.tap('Tidak', 'Kirim');
  await phone.seeNo(/entri menunggu/);
  expect(await storedMarks(school)).toEqual({ 'Ahmad Fauzan': 'present', 'Bilal Akbar': 'present' });
});
