import Excel from 'exceljs';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { assignGroups } from '../../students/history/assignments';

const recap = { kind: 'class', name: 'VIII-A', first: '2027-01-01', last: '2027-01-31' };

async function rowsOf(user, only) {
  const workbook = await new Excel.Workbook().xlsx.load(await user.exportAttendance({ ...recap, ...only }));
  return workbook.worksheets[0].getSheetValues().flatMap((row) => [row.slice(2).join()]);
}

test("a recap counts each day's members, on the days that were the teacher's (PostgreSQL too)", async () => {
  const { school, admin, teacher, student } = await familySchool();
  const bilal = await school.addStudent({ name: 'Bilal' });
  async function takeRoll(day, session, ...statuses) {
    const markedAt = school.clock.set(`2027-01-${day}T10:00:00+07:00`);
    const tap = { date: `2027-01-${day}`, session, markedAt };
    await admin.markAttendance({
      marks: [student, bilal].map(({ id }, seat) => ({ ...tap, studentId: id, status: statuses[seat] })),
    });
  }
  await takeRoll(20, 'subuh', 'present', 'absent');
  await takeRoll(20, 'madrasah', 'sick', 'present');
  await takeRoll(21, 'subuh', 'present', 'permitted');
  await admin.moveStudents({ studentIds: [bilal.id], kind: 'class', name: 'VIII-B' });
  await takeRoll(22, 'subuh', 'absent', 'present');
  await school.write((tx) => assignGroups(tx, teacher.id, [], { endsOthers: true }));

  expect(await rowsOf(admin)).toEqual([
    expect.stringMatching(
      /^Nama,Dari,Sampai,Hadir,Sakit,Izin,Alpa,Kehadiran \(%\),Subuh berjamaah: Hadir.*Madrasah: Alpa$/,
    ),
    'Ahmad Fauzan,2027-01-01,2027-01-22,2,1,0,1,50,2,0,0,1,0,1,0,0',
    'Bilal,2027-01-01,2027-01-20,1,0,0,1,50,0,0,0,1,1,0,0,0',
  ]);
  expect((await rowsOf(admin, { name: 'VIII-B' }))[1]).toBe('Bilal,2027-01-21,2027-01-22,1,0,1,0,50,1,0,1,0');
  expect((await rowsOf(teacher))[1]).toBe('Ahmad Fauzan,2027-01-20,2027-01-21,2,1,0,0,66,2,0,0,0,0,1,0,0');
  expect(await refusal(rowsOf(teacher, { name: 'VIII-B' }))).toMatchObject({ code: 'no_students' });
});

test.each([
  [{ last: '2026-12-31' }, { last: { code: 'before_start' } }],
  [{ first: '2026-01-30' }, { last: { code: 'period_too_long', limit: 366 } }],
  [{ first: '2027-01-21' }, { first: { code: 'in_future' } }],
])('a recap for %o is refused', async (period, fields) => {
  const { admin } = await familySchool();
  expect(await refusal(rowsOf(admin, period))).toMatchObject({ fields });
});
