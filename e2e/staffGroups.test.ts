import { DAY_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { updateSettings } from '../apps/server/src/features/school/settings';
import { samplePath } from '../apps/server/test/documents';
import { servedClassroom } from './harness/classroom';
import { pickFile } from './harness/files';

test("a musyrif's roll opens on his session and room, and knows the days around it without signal", async () => {
  const { school, students, hire, openStaffTab } = await servedClassroom();
  const admin = await hire('admin');
  const room = { kind: 'room', name: 'Al-Fatih' };
  await admin.updateStudent({ studentId: students[0].id, room: room.name, dorm: room.name });
  await admin.addStudent({
    studentNo: '9',
    name: 'Umar Baru',
    class: 'VIII-A',
    room: room.name,
    firstDay: '2027-01-21',
  });
  await school.write((tx) =>
    updateSettings(tx, ({ sessions: [dawn, ...others] }) => ({
      sessions: [{ ...dawn, kind: 'room', weekdays: [0, 1, 2] }, ...others],
      holidays: [{ id: 'h', name: 'Haul', first: '2027-01-18', last: '2027-01-18' }],
    })),
  );
  const musyrif = await school.addUser({ roles: ['teacher'] });
  await admin.updateUser({ id: musyrif.id, groups: [{ ...room, kind: 'dorm' }, room] });

  const phone = await openStaffTab(musyrif);
  await phone.tap('Absensi');
  await phone.see('Absensi Al-Fatih (Kamar)', 'Subuh berjamaah · Rabu, 20 Januari', 'Ahmad Fauzan');
  await phone.seeNo('Umar Baru');
  await phone.fill({ Tanggal: '2027-01-18' });
  await phone.see('Libur: Haul.', 'Tidak ada santri Anda pada tanggal ini');
  await phone.screenshot('staff-roll-holiday');

  await phone.setNetwork('offline');
  await phone.page.clock.setSystemTime(Date.now() + DAY_MS);
  await phone.open('staff/roll');
  await phone.see('Subuh berjamaah tidak dijadwalkan pada hari tersebut.', 'Ahmad Fauzan', 'Umar Baru');
  await phone.screenshot('staff-roll-next-morning');
});

test("a teacher with no group left corrects her mark and grade, and opens last term's sheet", async () => {
  const { school, studentId, teacher, hire, openStaffTab } = await servedClassroom();
  const admin = await hire('admin');
  const mark = { studentId, date: '2027-01-20', session: 'madrasah', status: 'absent' };
  await teacher.markAttendance({ marks: [{ ...mark, markedAt: school.clock.now() }] });
  await teacher.saveGrades({ subject: 'Fikih', scores: [{ studentId, score: 70 }] });
  school.clock.set('2027-07-20T03:00:00Z');
  await admin.updateUser({ id: teacher.id, groups: [] });
  school.clock.set('2027-07-21T03:00:00Z');

  const phone = await openStaffTab(teacher);
  await phone.tap('Santri terdahulu', 'Ahmad Fauzan', 'Kehadiran');
  await phone.see('20 Januari 2027');
  await phone.screenshot('staff-own-entries');
  await phone.tap('20 Januari 2027', 'Ubah', 'Sakit', 'Simpan', 'Akademik', 'Fikih', 'Ubah');
  await phone.fill({ Nilai: '82,5' });
  await phone.tap('Simpan');
  await phone.see('82,5');
  expect((await admin.getAttendance({ studentId, month: '2027-01' })).items).toMatchObject([
    { status: 'sick' },
  ]);

  await phone.open('staff/scores');
  await phone.select('Semester', '2026/2027 Genap');
  await expect.poll(() => phone.input('Ahmad Fauzan').inputValue()).toBe('82,5');
});

test('an admin imports the staff, and changes one assignment in the form', async () => {
  const { school, hire, openStaffTab } = await servedClassroom();
  for (const name of ['VII-A', 'VII-B']) await school.addStudent({ class: name, dorm: 'Al-Fatih' });
  const admin = await hire('admin');
  const phone = await openStaffTab(admin);
  await phone.tap('Pengguna dan peran', 'Impor petugas');
  await phone.screenshot('staff-import');
  await pickFile(phone, 'Pilih berkas', samplePath('staff.csv'));
  await phone.see(/VIII-A: Wali kelas · Fikih/);
  await phone.screenshot('staff-import-preview');
  await phone.tap('Simpan', 'Selesai', 'Umar Faruq', 'Ubah nama atau peran');

  await phone.select('Kelas yang diajar', 'VII-B');
  await phone.seeNo('Kamar yang diasuh');
  await phone.tap('VII-B', 'Pengajar', 'Nahwu');
  await phone.fill({ 'Mulai tanggal': '2027-02-01' });
  await phone.screenshot('staff-assignment-sheet');
  await phone.tap('Selesai');
  await phone.screenshot('staff-assignments');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.tap('Lepas dari Al-Fatih', 'Simpan');
  await phone.see('VII-B: Pengajar · Nahwu · mulai 1 Februari 2027');
  await phone.seeNo(/Al-Fatih/);
});

test('a teacher who joins a class that has a lead only teaches in it, and leads one that has none', async () => {
  const { school, hire, openStaffTab } = await servedClassroom();
  await school.addStudent({ class: 'VII-A' });
  await school.addUser({ roles: ['teacher'], name: 'Umar Faruq' });
  const phone = await openStaffTab(await hire('admin'));
  await phone.tap('Pengguna dan peran', 'Umar Faruq');
  const leads = phone.page.waitForResponse(/groups\/overview/);
  await phone.tap('Ubah nama atau peran');
  await leads;
  for (const name of ['VII-A', 'VIII-A']) await phone.select('Kelas yang diajar', name);
  await phone.tap('Simpan');
  await phone.see(/VII-A: Wali kelas/, /VIII-A: Pengajar/);
});
