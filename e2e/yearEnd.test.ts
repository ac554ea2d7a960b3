import { expect, test } from 'vitest';
import { openPhone, servedSchool } from './harness';

async function officeOf(students, path) {
  const school = await servedSchool({ now: '2027-06-21T03:00:00Z' });
  for (const student of students) await school.addStudent(student);
  const admin = await school.addUser({ roles: ['admin'] });
  async function classesOn(date) {
    school.clock.set(`${date}T03:00:00Z`);
    const { items } = await admin.searchDirectory({ limit: 100 });
    return Object.fromEntries(
      items.map((one) => [one.name, one.status === 'graduated' ? 'lulus' : one.class]),
    );
  }
  return { school, classesOn, office: await openPhone(school, { user: admin, path }) };
}

test('thirty classes move up in at most 15 taps from Home', async () => {
  const nextOf = (levels, rests) =>
    levels.flatMap((level, at) =>
      rests.map((rest) => [level + rest, levels[at + 1] ? levels[at + 1] + rest : 'lulus']),
    );
  const expected = Object.fromEntries([
    ...nextOf(['VII', 'VIII', 'IX'], ['-A', '-B', '-C', '-D', '-E']),
    ...nextOf(['X', 'XI', 'XII'], [' IPA 1', ' IPA 2', ' IPA 3', ' IPS 1', ' IPS 2']),
  ]);
  const { office, classesOn } = await officeOf(Object.keys(expected).map((name) => ({ name, class: name })));
  await office.page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );

  await office.tap('Petugas', 'Kenaikan kelas');
  await office.see('Perlu diputuskan');
  await office.screenshot('year-end-draft');
  await office.tap('IX-A', 'Lulus');
  await office.screenshot('year-end-class');
  await office.tap('Simpan');
  await office.seeNo('Perlu diputuskan');
  await office.tap('Terapkan');
  await office.see('Terapkan mulai 1 Juli 2027?');
  await office.tap('Terapkan');
  await office.see('Diterapkan, berlaku mulai 1 Juli 2027');

  expect(await office.page.evaluate(() => window.taps)).toBe(7);
  expect(await office.accessFaults()).toEqual([]);
  expect(await classesOn('2027-07-01')).toEqual(expected);
});

test('an admin decides students by name, and undoes the plan', async () => {
  const { office, classesOn } = await officeOf(
    [
      { name: 'Ahmad', class: 'VIII-A' },
      { name: 'Bilal', class: 'VIII-A', status: 'on_leave' },
      { name: 'Daffa', class: 'IX-A' },
    ],
    'admin/year-end',
  );
  await office.tap('Bilal', 'Tinggal kelas');
  await office.screenshot('year-end-student');
  await office.tap('Simpan');
  await office.seeNo('Tahun depan');
  await office.tap('IX-A', 'Santri dan pengecualian', 'Daffa', 'Naik kelas');
  await office.fill({ 'Kelas tujuan': 'X-A' });
  await office.tap('Simpan');
  await office.seeNo('Tahun depan');
  await office.screenshot('year-end-students');
  await office.tap('Kembali', 'Terapkan');
  await office.see('Terapkan mulai 1 Juli 2027?');
  await office.tap('Terapkan');
  await office.see('Diterapkan, berlaku mulai 1 Juli 2027');
  await office.screenshot('year-end-applied');
  expect(await classesOn('2027-07-02')).toEqual({ Ahmad: 'IX-A', Bilal: 'VIII-A', Daffa: 'X-A' });

  await office.tap('Urungkan');
  await office.see('Urungkan kenaikan kelas?');
  await office.tap('Urungkan');
  await office.see('Rencana, belum diterapkan');
  expect(await classesOn('2027-07-02')).toEqual({ Ahmad: 'VIII-A', Bilal: 'VIII-A', Daffa: 'IX-A' });
});

test('an admin moves ticked students into a new room, and renames it', async () => {
  const { school, office } = await officeOf(
    [{ name: 'Ahmad' }, { name: 'Bilal' }, { name: 'Daffa' }],
    'work',
  );
  await school.addUser({ name: 'Ustadz Hasan', roles: ['teacher'], teaches: ['VIII-A'] });
  await office.tap('Kelompok', '3 santri · Ustadz Hasan', 'Ahmad', 'Daffa');
  await office.screenshot('group');
  await office.tap('Pindahkan 2 santri', 'Kamar');
  await office.fill({ 'Kelompok tujuan': 'Kamar 3' });
  await office.screenshot('group-move');
  await office.tap('Pindahkan');
  await office.see('2 santri masuk Kamar 3 mulai 21 Juni 2027');
  await office.tap('Kembali', 'Kamar', 'Kamar 3', 'Ganti nama');
  await office.fill({ 'Nama baru': 'Kamar Umar' });
  await office.tap('Simpan');
  await office.seeNo('Nama baru');
  await office.see('Kamar Umar', 'Ahmad', 'Daffa');
  await office.tap('Kembali');
  await office.see('Kamar Umar', '2 santri · Belum ada pembina');
  await office.screenshot('groups');
});
