import { endpoints, staffRoles } from '@pesantren/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { familySchool, refusal, startSchool } from '../../test';
import { publishReport } from '../features/profile/reports/publish';

describe('for every kind of caller', () => {
  let school, student, callers;

  beforeAll(async () => {
    school = await startSchool();
    student = await school.addStudent();
    const stranger = await school.addStudent({ class: 'IX-B' });
    callers = {
      guardian: await school.addUser({ children: [student] }),
      student: await school.addUser({ studentId: student.id }),
      applicant: await school.addUser(),
      otherGuardian: await school.addUser({ children: [stranger] }),
      otherStudent: await school.addUser({ studentId: stranger.id }),
      otherTeacher: await school.addUser({ roles: ['teacher'], teaches: ['IX-B'] }),
    };
    for (const role of staffRoles)
      callers[role] = await school.addUser({ roles: [role], teaches: ['VIII-A'] });
  });
  afterAll(() => school.close());

  test('only sign-in, its welcome and the health check are open before the PIN', () => {
    const open = Object.values(endpoints).filter(
      ({ access }) => access === 'public' || access === 'beforePin',
    );
    expect(open.filter(({ path }) => !/^\/(auth\/|welcome$|health$)/.test(path))).toEqual([]);
  });

  test('a path that names a student is guarded by a student permission', () => {
    expect(
      Object.values(endpoints).filter(
        ({ path, access }) => path.includes(':studentId') !== Boolean(access.student),
      ),
    ).toEqual([]);
  });

  test.each([
    ['getProfile', 'guardian student teacher admin'],
    ['listGrades', 'guardian student teacher admin'],
    ['listActivities', 'guardian student teacher admin'],
    ['getAttendance', 'guardian student teacher admin'],
    ['listRecitations', 'guardian student teacher admin'],
    ['getMemorisation', 'guardian student teacher admin'],
    ['listReports', 'guardian student teacher admin'],
    ['listPermits', 'guardian student teacher permits admin'],
    ['listHealthVisits', 'guardian student health admin'],
  ])('%s is read by exactly: %s', async (name, readers) => {
    const served = [];
    for (const [who, user] of Object.entries(callers)) {
      await user[name]({ studentId: student.id }).then(
        () => served.push(who),
        () => {},
      );
    }
    expect(served.join(' ')).toBe(readers);
  });

  test("another family's report answers like one that does not exist", async () => {
    const report = await school.write((tx) =>
      publishReport(tx, student, '2026/2027-1', Buffer.from('%PDF-1.4')),
    );
    const user = callers.otherGuardian;
    const unknown = await refusal(user.getReportFile({ id: 'nothing' }));
    expect(unknown.httpStatus).toBe(404);
    expect({ ...(await refusal(user.getReportFile({ id: report.id }))) }).toEqual({ ...unknown });
    expect(String(await callers.guardian.getReportFile({ id: report.id }))).toBe('%PDF-1.4');
  });

  test('writes that name students in their body refuse a teacher of another class', async () => {
    const user = callers.otherTeacher;
    const studentId = student.id;
    const mark = {
      studentId,
      date: '2027-01-20',
      session: 'subuh',
      status: 'absent',
      markedAt: school.clock.now(),
    };
    for (const call of [
      () => user.markAttendance({ marks: [mark] }),
      () => user.saveGrades({ subject: 'Fikih', scores: [{ studentId, score: 10 }] }),
      () => user.addActivity({ studentIds: [studentId], title: 'Pramuka', date: '2027-01-20' }),
    ])
      expect((await refusal(call())).httpStatus).toBe(404);
  });

  test('the directory shows a teacher only their own students', async () => {
    const ids = async (who) => (await callers[who].searchDirectory()).items.map(({ id }) => id);
    expect(await ids('teacher')).toEqual([student.id]);
    expect(await ids('library')).toHaveLength(2);
    expect((await callers.otherTeacher.listGroups()).items).toMatchObject([
      { kind: 'class', name: 'IX-B', size: 1 },
    ]);
  });
});

test('a feature that is off, or limited to other roles, is refused and leaves the profile', async () => {
  const { admin, guardian, teacher, studentId } = await familySchool();
  await admin.setFlag({ key: 'academic', enabled: true, roles: ['teacher'] });
  expect(await refusal(guardian.listGrades({ studentId }))).toMatchObject({
    httpStatus: 403,
    code: 'feature_off',
  });
  expect(await guardian.getProfile({ studentId })).not.toHaveProperty('academic');
  expect((await teacher.getProfile({ studentId })).sections).toContain('academic');

  await admin.setFlag({ key: 'academic', enabled: false });
  expect(
    (await refusal(teacher.saveGrades({ subject: 'Fikih', scores: [{ studentId, score: 1 }] }))).code,
  ).toBe('feature_off');
});

test('a role that is taken away stops working on the next request', async () => {
  const { school, teacher, studentId } = await familySchool();
  await teacher.getProfile({ studentId });
  await school.db.updateTable('users').set({ roles: '[]' }).where('id', '=', teacher.id).execute();
  expect((await refusal(teacher.getProfile({ studentId }))).httpStatus).toBe(404);
});
