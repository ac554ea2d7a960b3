import { expect, test } from 'vitest';
import { testSchool } from '../../test';
import { pdfText } from '../../test/documents';

test('the demo has rooms with a musyrif, diniyah classes, a past year’s end, newcomers and a holiday', async () => {
  const { demo, signIn } = await testSchool({ demo: { students: 75, years: 0.65 } });
  const [admin, mother, musyrif] = await Promise.all(
    ['admin', 'mother', 'musyrif'].map((account) => signIn(demo.users[account])),
  );
  const { groups, school, phone } = await musyrif.getMe();
  expect([phone, groups]).toMatchObject(['+6281100000008', [{ kind: 'room', role: 'lead' }]]);
  expect(school.sessions[0]).toMatchObject({ key: 'subuh', kind: 'room' });
  const roll = await musyrif.getRollSheet({ kind: 'room', name: groups[0].name, date: '2027-01-20' });
  expect(new Set(roll.students.map((student) => student.class))).toEqual(new Set(['VII-A', 'VIII-A']));
  const dawn = roll.marks.filter(({ session }) => session === 'subuh');
  expect(dawn.map(({ recordedBy }) => recordedBy)).toEqual(roll.students.map(() => musyrif.id));

  const studentId = demo.firstChild.id;
  expect((await mother.getProfile({ studentId })).milestones).toMatchObject([
    { date: '2027-01-18', event: 'moved', kind: 'room' },
    { date: '2026-07-01', event: 'promoted', from: 'VII-A', to: 'VIII-A' },
    { date: '2026-07-01', event: 'promoted', from: 'Ula 1 Putra', to: 'Ula 2 Putra' },
  ]);
  const { reports } = await mother.getProfile({ studentId });
  const { id } = reports.items.find(({ term }) => term === '2025/2026-2');
  expect(await pdfText(await mother.getReportFile({ id }))).toContain('Keputusan Naik ke kelas VIII-A');
  expect((await mother.getStudentPhoto({ studentId })).length).toBeLessThanOrEqual(16_000);
  expect((await mother.getAttendance({ studentId, month: '2026-12' })).items.at(-1).date).toBe('2026-12-23');

  const profileOf = async (filter) =>
    admin.getProfile({ studentId: (await admin.searchDirectory(filter)).items[0].id });
  expect(await profileOf({ status: 'graduated' })).toMatchObject({
    academic: [{ term: '2025/2026-2', class: 'IX-A' }],
    attendance: { items: [] },
    milestones: [{ date: '2026-07-01', event: 'graduated' }],
  });
  const newcomer = await profileOf({ search: 'Hamzah Alfarizi' });
  expect(newcomer.milestones.map(({ event }) => event)).toEqual(['moved', 'arrived']);
  expect(newcomer.attendance.items[0].date).toBe('2027-01-12');
  expect(await profileOf({ status: 'incoming' })).toMatchObject({ arrivesOn: '2027-02-03' });
});
