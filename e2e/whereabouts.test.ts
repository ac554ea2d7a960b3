import { DAY_MS, HOUR_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { updateSettings } from '../apps/server/src/features/school/settings';
import { TEST_NOW } from '../apps/server/test';
import { openPhone, servedFamily } from './harness';
import { servedClassroom } from './harness/classroom';

const mark = ({ id }, date, session, status, time = '04:35') => ({
  studentId: id,
  date,
  session,
  status,
  markedAt: `${date}T${time}:00+07:00`,
});
const illness = ({ id }, outcome, until) => ({
  studentId: id,
  date: '2027-01-19T19:40:00+07:00',
  complaint: 'Demam',
  action: 'Obat',
  outcome,
  until,
});
const key = (phone, student, status) =>
  phone.page.getByRole('radiogroup', { name: student, exact: true }).getByRole('radio', { name: status });

/** Takes over the clock before the app starts, since it reads 1970 for an instant. */
async function startWithClock(phone, path) {
  await phone.page.clock.install();
  await phone.open(path);
}

/** The phone's timers don't run, as when it has been asleep. */
async function sleep(school, { page }, ms) {
  school.clock.advance(ms);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + ms);
}

test('Home says what is urgent about every child, with its time, and opens that child', async () => {
  const { school, ahmad, aisyah, admin, teacher } = await servedFamily();
  const umar = await school.addStudent({ name: 'Umar Abdullah' });
  const mother = await school.addUser({ name: 'Nur Aini', children: [ahmad, aisyah, umar] });
  await admin.markAttendance({
    marks: [ahmad, umar].flatMap((child) => [
      mark(child, '2027-01-20', 'subuh', child === umar ? 'absent' : 'present'),
      mark(child, '2027-01-20', 'madrasah', 'present', '07:05'),
    ]),
  });
  const phone = await openPhone(school, { user: mother, width: 360 });
  await startWithClock(phone, '');
  await phone.see('Di pondok', /Madrasah, 07.05\sWIB/, 'Tidak hadir tanpa keterangan hari ini');
  await phone.see(/04.35\sWIB\sSesudah itu di pondok, 07.05/);

  await admin.addHealthVisit(illness(aisyah, 'referred', '2027-01-22'));
  await phone.see(/^Sejak kemarin, 19.40\sWIB\sDiperkirakan sampai Jumat, 22 Januari$/);
  await phone.screenshot('home-urgent');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.tap('Dirujuk untuk berobat');
  await phone.see('Ringkasan', 'Aisyah Zahra', 'Dirujuk untuk berobat');

  // The permit that takes her to hospital does not hide why she went.
  const permit = { studentId: aisyah.id, reason: 'Berobat', collectedBy: 'Ayah' };
  const { id } = await mother.requestPermit({ ...permit, from: TEST_NOW, to: later(TEST_NOW, 4 * HOUR_MS) });
  await admin.approvePermit({ studentId: aisyah.id, id });
  await admin.checkOut({ studentId: aisyah.id, id });
  await phone.see('Sedang izin keluar', 'Dirujuk untuk berobat');
  await phone.screenshot('summary-urgent');
  await phone.tap('Kembali');
  await phone.see('Assalamu’alaikum,', 'Sedang izin keluar');
  await phone.screenshot('home-chosen');

  await phone.setNetwork('offline');
  await sleep(school, phone, DAY_MS);
  await phone.tap(/^Ahmad/);
  await phone.see('Kabar hari ini belum termuat', 'Belum kembali, lewat batas izin', /HP ini: kemarin$/);
  await phone.seeNo('Di pondok');
  await phone.screenshot('home-stale');

  const ustadz = await openPhone(school, { user: teacher, path: `students/${umar.id}` });
  await admin.addHealthVisit(illness(umar, 'resting', '2027-01-22'));
  await ustadz.see('Sedang sakit', /sampai besok$/);
  expect(await ustadz.text(/klinik|Demam/i).count()).toBe(0);
});

test('attendance shows by session for each term, and an open calendar moves on to the new month', async () => {
  const { school, ahmad, admin, mother } = await servedFamily({ now: '2027-01-31T23:30:00+07:00' });
  await school.write((tx) =>
    updateSettings(tx, () => ({
      holidays: [{ id: 'libur', name: 'Libur semester', first: '2026-12-21', last: '2027-01-03' }],
    })),
  );
  await admin.markAttendance({
    marks: [
      mark(ahmad, '2026-12-02', 'subuh', 'permitted'),
      ...['absent', 'sick', 'present', 'present'].flatMap((status, day) => [
        mark(ahmad, `2027-01-1${day + 1}`, 'subuh', status),
        mark(ahmad, `2027-01-1${day + 1}`, 'madrasah', 'present', '07:05'),
      ]),
    ],
  });
  const phone = await openPhone(school, {
    user: mother,
    path: `students/${ahmad.id}/attendance`,
    width: 360,
  });
  await phone.tap('Per sesi');
  await phone.see('50%', '100%', 'Alpa 1', 'Libur semester');
  await phone.screenshot('attendance-sessions');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.tap('Semester sebelumnya');
  await phone.see('Izin 1');
  expect(await phone.control('Semester sebelumnya').isDisabled()).toBe(true);

  await phone.tap('Per hari');
  await phone.control(/^2\s+L, Libur/).waitFor();
  await phone.screenshot('attendance-days');
  await startWithClock(phone, `students/${ahmad.id}/attendance`);
  await phone.see('Januari 2027', 'Ahad, 31 Januari');
  school.clock.advance(HOUR_MS);
  await phone.page.clock.fastForward(HOUR_MS);
  await phone.see('Februari 2027', 'Senin, 1 Februari');
});

test('an offline "Mark all present" leaves a colleague\'s earlier Sick, and a student who is out of the gate', async () => {
  const { school, students, teacher, hire, openStaffTab } = await servedClassroom({ size: 3 });
  const admin = await hire('admin');
  await admin.addGateEntry({ studentId: students[1].id, direction: 'out', at: TEST_NOW, note: '' });
  const phone = await openStaffTab(teacher);
  await phone.tap('Absensi');
  await phone.see('Di luar gerbang');
  await phone.setNetwork('offline');
  await admin.markAttendance({ marks: [mark(students[0], '2027-01-20', 'madrasah', 'sick', '07:05')] });
  await phone.tap('Tandai semua hadir', 'Simpan · 2 hadir');
  await phone.see('Luring · 1 entri menunggu');
  school.clock.advance(60_000);
  await phone.setNetwork('online');
  await phone.see('Tersimpan · 1 hadir, 1 sakit', '1 santri belum ditandai');
  await phone.screenshot('roll-exit');
  const { marks } = await teacher.getRollSheet({ kind: 'class', name: 'VIII-A' });
  expect(Object.fromEntries(marks.map(({ studentId, status }) => [studentId, status]))).toEqual({
    [students[0].id]: 'sick',
    [students[2].id]: 'present',
  });
});

test("a roll left open overnight saves the morning's taps to today, and keeps yesterday's unsaved ones", async () => {
  const { school, teacher, guardian, studentId, openStaffTab } = await servedClassroom({ size: 2 });
  const saved = async () =>
    (await guardian.getAttendance({ studentId })).items.map(({ date, status }) => `${date} ${status}`);
  const phone = await openStaffTab(teacher);
  await startWithClock(phone, 'work');
  await phone.tap('Absensi', 'Tandai semua hadir', /^Simpan · /);
  await expect.poll(saved).toEqual(['2027-01-20 present']);

  await sleep(school, phone, DAY_MS);
  await key(phone, 'Ahmad Fauzan', 'Sakit').click();
  await phone.see('Madrasah · Kamis, 21 Januari', 'Simpan · 1 sakit');

  await phone.setNetwork('offline');
  await key(phone, 'Ahmad Fauzan', 'Izin').click();
  await phone.see('Simpan · 1 izin', /^Luring/);
  await sleep(school, phone, DAY_MS);
  await phone.setNetwork('online');
  await phone.see('Absensi ini belum disimpan');
  await phone.seeNo('Ahmad Fauzan');
  await phone.screenshot('roll-left-over');
  await phone.tap('Simpan · 1 izin');
  await phone.see('Madrasah · Jumat, 22 Januari');
  await expect.poll(saved).toEqual(['2027-01-20 present', '2027-01-21 permitted']);
});
