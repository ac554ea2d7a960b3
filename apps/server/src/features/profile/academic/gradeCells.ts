import { averageScore, isTerm, limits, parseScore, roundScore } from '@pesantren/contract';
import { Refusal } from '../../../platform/errors';
import { plainWords } from '../../students/import/headings';
import { namesAgree } from '../../students/import/names';
import type { Remarks } from '../../students/import/remarks';
import { RowReader } from '../../students/import/rowReader';
import type { StoredStudent, StudentIndex } from '../../students/import/studentIndex';
import type { Column, Table } from '../../students/import/table';
import { columnsOf, type Part, type ScoreLayout, type SubjectColumns } from './importColumns';
import type { SubjectMatcher } from './importSubjects';
import { isSoFarCell } from './soFarCell';

export interface GradeCell {
  row: RowReader;
  student: StoredStudent;
  studentId: string;
  subject: string;
  score: number;
  /** None for the term's grade. */
  part?: Part;
  /** A grade that comes with parts holds, whatever they add up to. */
  isTyped?: boolean;
}

function readScore(row: RowReader, column: Column, isRounded = false): number | undefined {
  const details = { column: column.path.join(' '), value: row.raw(column) };
  if (!details.value || isSoFarCell(details.value)) return undefined;
  const score = parseScore(details.value);
  if (score === undefined || score < 0 || score > 100) return row.fault('bad_score', details);
  return isRounded || roundScore(score) === score ? roundScore(score) : row.fault('too_precise', details);
}

function readScores(row: RowReader, { grade, isRounded, parts, averaged }: SubjectColumns) {
  const scored = parts.flatMap((part) => {
    const score = readScore(row, part.column);
    return score === undefined ? [] : { part, score };
  });
  const aspects = scored.filter(({ part }) => averaged.includes(part)).map(({ score }) => score);
  const isWhole = aspects.length > 0 && aspects.length === averaged.length;
  const score = grade ? readScore(row, grade, isRounded) : isWhole ? averageScore(aspects) : undefined;
  return [
    ...(score === undefined ? [] : [{ score, isTyped: scored.length > 0, part: undefined }]),
    ...scored,
  ];
}

function readStudent(row: RowReader, index: StudentIndex): StoredStudent | undefined {
  const value = row.identifier(row.key);
  if (!value) return row.fault('no_student_no');
  const student = index.find(row, value);
  if (!student) return row.isWrong ? undefined : row.fault('unknown_student', { value });

  // Sorting one column alone gives every grade to the wrong child, and only the names show it.
  const name = row.raw(row.table.byKind.name);
  if (name && !namesAgree(name, student.name)) row.warn('name_differs', { value: name, other: student.name });
  return student;
}

const scoreColumns = ({ subjects, strays }: ScoreLayout) => [...subjects.flatMap(columnsOf), ...strays];

const filledIn = (row: RowReader, columns: readonly Column[]) =>
  columns.filter((column) => row.raw(column) && !isSoFarCell(row.raw(column)));

/** Before any row is matched or any score read, which takes far longer than counting. */
export function refuseTooManyGrades(tables: readonly (Table & ScoreLayout)[], remarks: Remarks): void {
  let count = 0;
  for (const table of tables) {
    const columns = scoreColumns(table);
    for (const source of table.rows)
      if ((count += filledIn(new RowReader(table, source, remarks), columns).length) > limits.importGrades)
        throw new Refusal('too_many_grades', { limit: limits.importGrades });
  }
}

interface Sources {
  term: string;
  matcher: SubjectMatcher;
  index: StudentIndex;
  remarks: Remarks;
}

/** Every usable score in the file. An empty cell or a dash is no grade, and 0 is one. */
export function readGradeCells(
  tables: readonly (Table & ScoreLayout)[],
  { term, matcher, index, remarks }: Sources,
): GradeCell[] {
  const claims = new Map<string, RowReader>();
  const cells: GradeCell[] = [];

  for (const table of tables) {
    const columns = scoreColumns(table);
    for (const source of table.rows) {
      const row = new RowReader(table, source, remarks);
      const filled = filledIn(row, columns);
      if (!filled.length) continue;

      const student = readStudent(row, index);
      const statedTerm = row.raw(table.byKind.term);
      if (isTerm(statedTerm) && statedTerm !== term)
        row.fault('other_term', { value: statedTerm, other: term });
      const typed = row.raw(table.byKind.subject);
      const isNamed = plainWords(typed) !== '';
      for (const column of filled)
        if (table.byKind.subject ? !isNamed : table.strays.includes(column))
          row.fault('no_subject', { value: row.raw(column) });

      for (const own of table.subjects) {
        const subject = isNamed
          ? matcher.resolve(typed, { sheet: table.sheet, row: source.number })
          : own.subject;
        if (!subject) continue;
        for (const scored of readScores(row, own)) {
          if (!student) continue;
          const column = [subject, scored.part?.title].join(' ').trim();
          row.claim(claims, `${student.id} ${subject}\n${scored.part?.title}`, {
            column,
            value: student.studentNo,
          });
          if (!row.isWrong) cells.push({ row, student, studentId: student.id, subject, ...scored });
        }
      }
    }
  }
  return cells;
}
