import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../test';

const room = { kind: 'room', name: 'Kamar 3' };

test('students move into a group on a date, all of them or none', async () => {
  const { school, admin, studentId } = await familySchool();
  const [other, leaver] = [await school.addStudent(), await school.addStudent({ status: 'withdrawn' })];
  const move = (...studentIds) => admin.moveStudents({ ...room, studentIds, from: '2027-02-01' });
  expect((await refusal(move(studentId, leaver.id))).code).toBe('student_not_enrolled');
  expect((await refusal(move(studentId, 'nobody'))).code).toBe('not_found');
  expect(await move(studentId, other.id, studentId)).toEqual({ students: 2 });

  expect((await admin.listGroupMembers(room)).items).toEqual([]);
  school.clock.set('2027-02-01T03:00:00Z');
  expect((await admin.listGroupMembers(room)).items).toMatchObject([{ id: studentId }, { id: other.id }]);
});

test('a renamed group keeps its students and lead, and its earlier days keep the old name', async () => {
  const { school, admin, teacher, studentId } = await familySchool();
  await school.addStudent({ class: 'IX-A' });
  const rename = (to) => admin.renameGroup({ kind: 'class', name: 'VIII-A', to });
  expect((await refusal(rename('ix a'))).code).toBe('group_name_taken');
  await rename('VIII Umar');

  expect((await admin.listGroupsWithLeads()).items).toEqual([
    { kind: 'class', name: 'VIII Umar', size: 1, leads: [(await teacher.getMe()).name] },
    { kind: 'class', name: 'IX-A', size: 1, leads: [] },
  ]);
  expect((await admin.getStudent({ studentId })).class).toBe('VIII Umar');
  expect((await admin.listGroups({ date: '2027-01-19' })).items[0].name).toBe('VIII-A');
});
