import { test } from 'vitest';
import { openPhone } from './harness';
import { servedClassroom } from './harness/classroom';

test('the weekly average leaves out the weeks before the records began', async () => {
  const { teacher, studentId, openProfile } = await servedClassroom();
  await teacher.addRecitation({
    studentId,
    surah: 78,
    fromVerse: 1,
    toVerse: 30,
    grade: 'A',
    date: '2027-01-05',
  });
  const home = await openProfile('recitation');
  await home.see('Rata-rata 10 ayat per pekan selama 3 pekan terakhir');
  await home.text('Ayat baru tiap pekan').scrollIntoViewIfNeeded();
  await home.screenshot('pace-since');
});

test('a musyrif is told whose job scores and homeroom notes are', async () => {
  const { school, studentId } = await servedClassroom();
  const admin = await school.addUser({ roles: ['admin'] });
  const musyrif = await school.addUser({ roles: ['teacher'] });
  await admin.updateStudent({ studentId, room: 'Kamar 1' });
  await admin.updateUser({ id: musyrif.id, groups: [{ kind: 'room', name: 'Kamar 1' }] });

  const phone = await openPhone(school, { user: musyrif, path: 'staff/scores' });
  await phone.see(/^Nilai diisi per kelas atau halaqah/);
  await phone.tap('Catatan wali kelas', 'Ahmad Fauzan');
  await phone.see('Catatan ini hanya ditulis oleh wali kelas atau admin.');
});

test("a student's open sheet shows the card that was published meanwhile", async () => {
  const { school, teacher, studentId } = await servedClassroom();
  const admin = await school.addUser({ roles: ['admin'] });
  const term = '2026/2027-1';
  await teacher.saveGrades({ term, subject: 'Fikih', scores: [{ studentId, score: 88 }] });

  const office = await openPhone(school, { user: admin, path: 'office/reports' });
  await office.tap('Ahmad Fauzan');
  await office.see('Terbitkan dari data');
  await admin.publishReportCard({ studentId, term });
  await office.see('Lihat rapor yang terbit');
});

test('a graduate who went home with everyone else is not overdue, for his mother or the desk', async () => {
  const { school, studentId, openProfile } = await servedClassroom({ size: 1 });
  const admin = await school.addUser({ roles: ['admin'] });
  await admin.updateStudent({ studentId, status: 'graduated', from: '2027-01-25' });
  await admin.grantLeave({ reason: 'Libur', from: school.clock.now(), to: '2027-01-24T17:00:00+07:00' });
  const [{ id }] = (await admin.listPermits({ studentId })).items;
  await admin.checkOut({ studentId, id });
  school.clock.set('2027-01-24T18:00:00+07:00');
  await school.runJobs();

  const home = await openProfile('permits');
  await home.see('Di luar');
  await home.seeNo(/lewat/i);
  await home.tap('Ringkasan');
  await home.see('Sedang izin keluar');
  await home.seeNo(/lewat/i);

  const desk = await openPhone(school, { user: admin, path: 'staff/leaves' });
  await desk.tap('Libur', 'Riwayat 1');
  await desk.page.getByRole('group', { name: 'Ahmad Fauzan' }).getByText('Di luar').waitFor();
});
