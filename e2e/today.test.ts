import { DAY_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../apps/server/test';
import { servedClassroom } from './harness/classroom';
import { download } from './harness/files';
import { openPhone } from './harness/phone';

const tap = ({ id }, session, status) => ({
  studentId: id,
  date: '2027-01-20',
  session,
  status,
  markedAt: TEST_NOW,
});

test("an admin's Home follows the rolls live, and is one tap from the absentees and two from an open roll", async () => {
  const { school, students, teacher } = await servedClassroom();
  const [ahmad, bilal, , fikri] = students;
  await school.addStudent({ name: 'Hasan', class: 'IX-A' });
  const admin = await school.addUser({ roles: ['admin'] });
  const phone = await openPhone(school, { user: admin, width: 340 });
  await phone.control('4 Absensi tertunda').waitFor();
  await teacher.markAttendance({
    marks: [
      tap(fikri, 'subuh', 'absent'),
      tap(fikri, 'madrasah', 'absent'),
      tap(ahmad, 'madrasah', 'absent'),
      tap(bilal, 'madrasah', 'sick'),
    ],
  });
  await phone.control('2 Alpa').waitFor();
  await phone.screenshot('today-home');
  expect(await phone.accessFaults()).toEqual([]);

  await phone.tap('2 Alpa');
  await phone.see('Ahmad Fauzan', 'Muhammad Fikri Maulana Nasution');
  await phone.screenshot('today-absent');
  await phone.tap('Absensi tertunda (4)');
  await phone.see('Kurang 3 dari 4');
  await phone.screenshot('today-rolls');
  await phone.tap('Kurang 3 dari 4');
  await phone.see('Absensi VIII-A', /^Subuh berjamaah · /);
});

test("without signal a lead's board says how old it is, and after midnight it drops yesterday's counts", async () => {
  const { school, students, teacher } = await servedClassroom();
  await teacher.markAttendance({ marks: [tap(students[0], 'madrasah', 'absent')] });
  const phone = await openPhone(school, { user: teacher });
  await phone.page.clock.install();
  await phone.open('');
  await phone.control('1 Alpa').waitFor();
  await phone.setNetwork('offline');
  await phone.open('');
  await phone.see('Mungkin sudah berubah');
  await phone.screenshot('today-stale');

  school.clock.set(later(TEST_NOW, DAY_MS));
  await phone.page.clock.fastForward(DAY_MS);
  await phone.see('Data hari ini belum termuat');
  await phone.setNetwork('online');
  await phone.control('0 Alpa').waitFor();
});

test("a teacher downloads her class's recap, and an admin turns a session's notices off", async () => {
  const { school, teacher, openStaffTab } = await servedClassroom();
  const phone = await openStaffTab(teacher);
  await phone.tap('Rekap absensi');
  await phone.input('Kelas atau kelompok').waitFor();
  await phone.screenshot('today-recap');
  expect((await download(phone, 'Unduh Excel')).subarray(0, 2).toString()).toBe('PK');

  const admin = await school.addUser({ roles: ['admin'] });
  const office = await openPhone(school, { user: admin, path: 'admin/school/sessions' });
  await office.page.getByRole('switch', { name: 'Kabari wali jika alpa' }).first().click();
  await office.screenshot('today-sessions');
  await office.tap('Simpan');
  await expect
    .poll(async () => (await admin.getMe()).school.sessions.map(({ tellsGuardians }) => tellsGuardians))
    .toEqual([false, undefined, undefined]);
});
