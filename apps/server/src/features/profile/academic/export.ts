import { type InputOf } from '@pesantren/contract';
import { permittedStudents, studentColumns, type Viewer } from '../../../access/students';
import type { FileReply } from '../../../platform/files';
import { fileName, writeSpreadsheet } from '../../../tools/spreadsheets/write';
import { selectedStudents } from '../../students/selection';
import { gradeKey } from './save';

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
