import { shiftDate } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { updateSettings } from '../apps/server/src/features/school/settings';
import { openPhone, servedFamily } from './harness';

test('a newcomer’s profile has his first day, and later his moves, sessions and pass marks as they were', async () => {
  const { school, admin } = await servedFamily({ now: '2026-12-01T10:00:00+07:00' });
  const child = await school.addStudent({
    name: 'Idris Hakim',
    class: 'VII-A',
    room: 'Umar 1',
    firstDay: '2026-12-07',
  });
  const studentId = child.id;
  const phone = await openPhone(school, { user: await school.addUser({ children: [child] }) });
  await phone.see('VII-A', 'Masuk mulai 7 Desember 2026');
  await phone.tap('Profil santri');
  await phone.see('Penempatan saat masuk', 'Umar 1');
  expect(await phone.text(/Belum tercatat|Asrama|Halaqah|Mulai menjadi/).count()).toBe(0);
  await phone.screenshot('incoming');
  await phone.tap('Kehadiran');
  await phone.see('Masuk mulai 7 Desember 2026');

  school.clock.set('2026-12-08T10:00:00+07:00');
  await admin.markAttendance({
    marks: [
      { studentId, date: '2026-12-08', session: 'subuh', status: 'sick', markedAt: school.clock.now() },
    ],
  });
  await admin.saveGrades({ subject: 'Fikih', scores: [{ studentId, score: 77 }] });
  await admin.saveGrades({ subject: 'Nahwu', scores: [{ studentId, score: 72 }] });
  school.clock.set('2027-01-19T10:00:00+07:00');
  for (let day = 1; day <= 15; day++)
    await admin.addActivity({
      studentIds: [studentId],
      title: `Piket ${day}`,
      date: shiftDate('2027-01-19', -day),
    });
  school.clock.set('2027-01-20T10:00:00+07:00');
  await school.write((tx) =>
    updateSettings(tx, ({ curriculum }) => ({
      holidays: [{ id: 'h', name: 'Libur semester', first: '2026-12-24', last: '2026-12-31' }],
      passMarks: [{ from: '', passMark: 75, bySubject: { [curriculum[1].id]: 70 } }],
    })),
  );
  await admin.updateSchool({
    passMark: 80,
    sessions: [{ key: 'subuh', name: 'Qiyam dan Subuh', startsAt: '04:00' }],
  });
  await admin.updateStudent({ studentId, room: 'Umar 2' });

  await phone.tap('Ringkasan');
  await phone.see('Pindah ke kamar Umar 2', 'Dari Umar 1 · Hari ini');
  expect(await phone.text('Mulai menjadi santri').count()).toBe(0);
  await phone.text('Pindah ke kamar Umar 2').hover();
  await expect
    .poll(() => phone.page.mouse.wheel(0, 1000).then(() => phone.text('Mulai menjadi santri').count()))
    .toBe(1);
  await phone.see('Subuh berjamaah');
  await phone.screenshot('milestones');

  await phone.tap(/^Akademik/);
  await phone.see(/batas tuntas 75/, 'Batas tuntas pelajaran ini 70', '77');
  expect(await phone.text('Belum tuntas').count()).toBe(0);

  await phone.tap(/^Kehadiran(,|$)/, 'Bulan sebelumnya', '8 S, Sakit');
  await phone.see('Subuh berjamaah', 'Madrasah');
  await phone.tap('24 L, Libur');
  await phone.see('Libur semester');
  await phone.tap('4 –, Belum masuk');
  await phone.see('Belum masuk', 'Hari pertama: 7 Desember 2026');
  expect(await phone.text('Belum tercatat').count()).toBe(0);
  await phone.screenshot('before-arrival');
  expect(await phone.accessFaults()).toEqual([]);
});
