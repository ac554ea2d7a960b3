import { afterAll, beforeAll, beforeEach } from 'vitest';
import { TEST_NOW } from './clock';
import { startSchool } from './school';

/**
 * One school for a whole test file, with a user for each desk. Each test gets a class of its own in it,
 * with one student, a guardian and two teachers.
 */
export function staffedSchool(options) {
  const at = {};
  let classes = 0;

  beforeAll(async () => {
    at.school = await startSchool(options);
    for (const role of ['admin', 'health', 'permits', 'security', 'library'])
      at[role] = await at.school.addUser({ roles: [role] });
  });
  beforeEach(async () => {
    const { school } = at;
    school.clock.set(TEST_NOW);
    at.group = { kind: 'class', name: `Kelas ${++classes}` };
    at.student = await school.addStudent({ name: `Ahmad (${classes})`, class: at.group.name });
    at.studentId = at.student.id;
    at.guardian = await school.addUser({ children: [at.student] });
    at.teacher = await school.addUser({ roles: ['teacher'], teaches: [at.group.name] });
    at.colleague = await school.addUser({ roles: ['teacher'], teaches: [at.group.name] });
  });
  afterAll(() => at.school.close());
  return at;
}
