import { openPhone } from './phone';
import { servedSchool } from './school';

const names = ['Ahmad Fauzan', 'Bilal Akbar', 'Daffa Hidayat', 'Muhammad Fikri Maulana Nasution'];

/** A served school with class VIII-A, its teacher, and the guardian of its first student. */
export async function servedClassroom({ size = names.length } = {}) {
  const school = await servedSchool({ settings: { subjects: ['Fikih', 'Nahwu'] } });
  const students = [];
  for (let seat = 0; seat < size; seat++)
    students.push(await school.addStudent(names[seat] && { name: names[seat] }));
  const studentId = students[0].id;
  const guardian = await school.addUser({ children: [students[0]] });
  const hire = (role) => school.addUser({ roles: [role], teaches: ['VIII-A'] });
  return {
    school,
    students,
    studentId,
    guardian,
    hire,
    teacher: await hire('teacher'),
    openStaffTab: (user, options) => openPhone(school, { user, path: 'work', ...options }),
    openProfile: (tab) => openPhone(school, { user: guardian, path: `students/${studentId}/${tab}` }),
  };
}
