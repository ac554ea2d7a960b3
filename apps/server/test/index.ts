import './ownMemory';
import { onTestFinished } from 'vitest';
import { startSchool } from './school';

export { outcomesOf, refusal } from './clients';
export { TEST_NOW } from './clock';
export { startSchool };

/** A school that lasts for the current test. */
export async function testSchool(options) {
  const school = await startSchool(options);
  onTestFinished(school.close);
  return school;
}

/** A school with one student, her guardian, her teacher and an admin. */
export async function familySchool(options) {
  const school = await testSchool(options);
  const student = await school.addStudent({ studentNo: '0024017', name: 'Ahmad Fauzan' });
  return {
    school,
    student,
    studentId: student.id,
    guardian: await school.addUser({ name: 'Siti Rahmah', children: [student] }),
    teacher: await school.addUser({ roles: ['teacher'], teaches: [student.class] }),
    admin: await school.addUser({ roles: ['admin'] }),
  };
}
