import { type InputOf } from '@pesantren/contract';
import { permittedStudents, type Viewer } from '../../../access/students';
import { inTerm } from '../../../access/teaching';
import type { FileReply } from '../../../platform/files';
import { fileName, writeSpreadsheet } from '../../../tools/spreadsheets/write';
import { studentColumnsThen } from '../../students/members';
import { byClass, termStudents } from '../../students/selection';
import { gradeKey, termGrades } from './grades';
import { soFarCell } from './soFarCell';

export async function ledgerSpreadsheet(
  viewer: Viewer,
  { term, ...only }: InputOf<'exportGrades'>,
): Promise<FileReply> {
  const when = inTerm(viewer, term);
  const selected = termStudents(viewer, { term, ...only }).where(
    permittedStudents({ ...viewer, when }, 'writeAcademic'),
  );
  const students = (await selected.select(studentColumnsThen(when)).orderBy('name').execute()).sort(byClass);
  const grades = await termGrades(
    viewer,
    term,
    students.map(({ id }) => id),
  );
  const scores = new Map(
    grades.map(({ studentId, subjectId, score, isSoFar }) => [
      gradeKey(studentId, subjectId),
      isSoFar ? soFarCell(score) : score,
    ]),
  );
  const graded = new Set(grades.map(({ subjectId }) => subjectId));
  const subjects = viewer.school.curriculum.filter(({ id, isRetired }) => !isRetired || graded.has(id));
  return writeSpreadsheet(
    fileName('Nilai', only.class, term),
    ['NIS', 'Nama', 'Kelas', ...subjects.map(({ name }) => name)],
    students.map((student) => [
      student.studentNo,
      student.name,
      student.class,
      ...subjects.map((subject) => scores.get(gradeKey(student.id, subject.id)) ?? null),
    ]),
  );
}
