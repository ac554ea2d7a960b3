import { expect, test } from 'vitest';
import { familySchool, testSchool } from '../../../test';
import { ensureCodes } from '../links/codes';

test('the checklist follows what the school has done', async () => {
  const school = await testSchool();
  const admin = await school.addUser({ roles: ['admin'] });
  expect(await admin.getSetup()).toEqual({ done: [], students: 0, linkedStudents: 0 });

  let student;
  const done = [];
  for (const [step, take] of Object.entries({
    details: () => admin.updateSchool({ address: 'Kediri', officePhone: '0354 771234' }),
    roster: async () => (student = await school.addStudent()),
    subjects: () => admin.updateSchool({ subjects: ['Fikih'] }),
    teachers: () => school.addUser({ roles: ['teacher'], teaches: ['VIII-A'] }),
    slips: () => school.write((tx) => ensureCodes(tx, {})),
    guardians: () => school.addUser({ children: [student] }),
  })) {
    await take();
    done.push(step);
    expect((await admin.getSetup()).done).toEqual(done);
  }

  await school.addUser({ children: [student, await school.addStudent({ status: 'graduated' })] });
  await school.addStudent();
  expect(await admin.getSetup()).toMatchObject({ students: 2, linkedStudents: 1 });
});

test('the audit log names who did what to whom, and filters by student and by user', async () => {
  const { admin, guardian, teacher, studentId } = await familySchool();
  await teacher.saveGrades({ subject: 'Fikih', scores: [{ studentId, score: 88 }] });
  await admin.unlinkGuardian({ studentId, userId: guardian.id });
  await admin.resetUserPin({ id: teacher.id });
  const actions = async (filter) => (await admin.listAudit(filter)).items.map(({ action }) => action);

  expect(await actions({ studentId })).toEqual([
    'link.removed',
    'link.code_issued',
    'academic.added',
    'link.added',
  ]);
  expect(await actions({ actorId: teacher.id, studentId })).toEqual(['academic.added']);
  expect(await actions({ userId: teacher.id })).toEqual(['user.pin_reset']);
  const { nextCursor } = await admin.listAudit({ limit: 1 });
  expect((await admin.listAudit({ cursor: nextCursor, limit: 1 })).items).toMatchObject([
    { action: 'link.removed', actorId: admin.id, userName: 'Siti Rahmah', studentName: 'Ahmad Fauzan' },
  ]);
});
