import { type InputOf, rosterFields } from '@pesantren/contract';
import { permittedStudents, studentColumns, type Viewer } from '../../access/students';
import type { FileReply } from '../../platform/files';
import type { Scope } from '../../platform/services';
import { gradeKey } from '../grades/save';
import { writeSpreadsheet } from '../spreadsheets/write';
import { selectedStudents } from '../students/selection';
import { statusWords } from './rosterPlan';
import { selectStoredStudents } from './studentIndex';

const fileName = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' ');

/** Students who have left are included, with their status. */
export async function rosterSpreadsheet(
  { db, today }: Scope,
  only: InputOf<'exportStudents'>,
): Promise<FileReply> {
  let query = selectStoredStudents(db).orderBy('class').orderBy('studentNo');
  if (only.class) query = query.where('class', '=', only.class);
  return writeSpreadsheet(
    fileName('Santri', only.class, today),
    ['NIS', 'NISN', 'Nama', 'Kelas', 'Asrama', 'Halaqah', 'Status'],
    (await query.execute()).map((student) =>
      rosterFields.map((field) =>
        field === 'status' ? statusWords[student.status][0] : (student[field] ?? ''),
      ),
    ),
  );
}

export async function ledgerSpreadsheet(
  viewer: Viewer,
  { term, ...only }: InputOf<'exportGrades'>,
): Promise<FileReply> {
  const selected = selectedStudents(viewer.db, only).where(permittedStudents(viewer, 'writeAcademic'));
  const students = await selected.select(studentColumns).orderBy('class').orderBy('name').execute();
  const grades = await viewer.db
    .selectFrom('grades')
    .select(['studentId', 'subject', 'scoreHundredths'])
    .where('studentId', 'in', selected.select('id'))
    .where('term', '=', term)
    .orderBy('subject')
    .execute();
  const scores = new Map(
    grades.map((grade) => [gradeKey(grade.studentId, grade.subject), grade.scoreHundredths / 100]),
  );
  const spellings = [...viewer.school.subjects, ...grades.map(({ subject }) => subject)];
  const subjects = [...new Map(spellings.map((subject) => [subject.toLowerCase(), subject])).values()];

  return writeSpreadsheet(
    fileName('Nilai', only.class, term),
    ['NIS', 'Nama', 'Kelas', ...subjects],
    students.map((student) => [
      student.studentNo,
      student.name,
      student.class,
      ...subjects.map((subject) => scores.get(gradeKey(student.id, subject)) ?? null),
    ]),
  );
}
