import { isTerm, limits, parseScore, roundScore, type Subject } from '@pesantren/contract';
import { Refusal } from '../../../platform/errors';
import { isBesideTheSubjects, plainWords } from '../../students/import/headings';
import { namesAgree } from '../../students/import/names';
import { Remarks } from '../../students/import/remarks';
import { RowReader } from '../../students/import/rowReader';
import type { StoredStudent, StudentIndex } from '../../students/import/studentIndex';
import { ambiguousColumns, type Column, missingColumn, type Table } from '../../students/import/table';
import { isSoFarCell } from './soFarCell';

export interface GradeCell {
  row: RowReader;
  student: StoredStudent;
  studentId: string;
  subject: string;
  score: number;
}

/** Each subject's name, by any way of writing it. */
const spellingsOf = (subjects: readonly Subject[]) =>
  new Map([
    ...subjects.flatMap(({ name, spellings }) =>
      spellings.map((spelling) => [plainWords(spelling), name] as const),
    ),
    ...subjects.map(({ name }) => [plainWords(name), name] as const),
  ]);

/**
 * Either one score column beside a subject column, or a ledger with a column for each subject. There,
 * a column counts if the school has that subject, or if it holds a number and is no total, rank or the like.
 */
export function scoreColumns(
  { sheet, columns, byKind, key, rows }: Table,
  subjects: readonly Subject[],
): Column[] {
  if (byKind.subject) {
    if (!byKind.score) throw missingColumn('score', sheet);
    return [byKind.score];
  }
  const known = spellingsOf(subjects);
  const holdsScores = ({ index, heading }: Column) =>
    (heading || index > key.index) && rows.some(({ cells }) => /^\p{Nd}/u.test(cells[index] ?? ''));
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), columns.length);
  const ledger = Array.from(
    { length: width },
    (_, index): Column => columns[index] ?? { index, heading: '' },
  ).filter(
    (column) =>
      known.has(plainWords(column.heading)) ||
      (!column.kind && !isBesideTheSubjects(column.heading) && holdsScores(column)),
  );

  const seen = new Map<string, Column>();
  for (const column of ledger.filter(({ heading }) => heading)) {
    const rival = seen.get(plainWords(column.heading));
    if (rival) throw ambiguousColumns(rival, column);
    seen.set(plainWords(column.heading), column);
  }
  if (!seen.size) throw missingColumn('subject', sheet);
  return ledger;
}

function readScore(row: RowReader, column: Column): number | undefined {
  const details = { column: column.heading, value: row.raw(column) };
  const score = parseScore(details.value);
  if (score === undefined || score < 0 || score > 100) return row.fault('bad_score', details);
  return roundScore(score) === score ? score : row.fault('too_precise', details);
}

function readStudent(row: RowReader, index: StudentIndex): StoredStudent | undefined {
  const value = row.identifier(row.table.key);
  if (!value) return row.fault('no_student_no');
  const student = index.find(row, value);
  if (!student) return row.isWrong ? undefined : row.fault('unknown_student', { value });

  // Sorting one column alone gives every grade to the wrong child, and only the names show it.
  const name = row.raw(row.table.byKind.name);
  if (name && !namesAgree(name, student.name)) row.warn('name_differs', { value: name, other: student.name });
  return student;
}

/** Every usable score in the file. An empty cell or a dash is no grade, and 0 is one. */
export function readGradeCells(
  tables: readonly Table[],
  {
    term,
    subjects,
    index,
    remarks,
  }: { term: string; subjects: readonly Subject[]; index: StudentIndex; remarks: Remarks },
): GradeCell[] {
  const spellings = spellingsOf(subjects);
  const claims = new Map<string, RowReader>();
  const cells: GradeCell[] = [];
  let count = 0;

  function readSubject(row: RowReader, column: Column): string | undefined {
    const typed = row.table.byKind.subject ? row.raw(row.table.byKind.subject) : column.heading;
    if (typed.length > limits.nameLength)
      return row.fault('too_long', { column: typed, other: String(limits.nameLength) });
    const key = plainWords(typed);
    if (!key) return row.fault('no_subject', { value: row.raw(column) });
    if (!spellings.has(key)) spellings.set(key, typed);
    return spellings.get(key);
  }

  for (const table of tables) {
    const columns = scoreColumns(table, subjects);
    for (const source of table.rows) {
      const row = new RowReader(table, source, remarks);
      const filled = columns.filter((column) => row.raw(column) && !isSoFarCell(row.raw(column)));
      if (!filled.length) continue;
      if ((count += filled.length) > limits.importGrades)
        throw new Refusal('too_many_grades', { limit: limits.importGrades });

      const student = readStudent(row, index);
      const statedTerm = row.raw(table.byKind.term);
      if (isTerm(statedTerm) && statedTerm !== term)
        row.fault('other_term', { value: statedTerm, other: term });
      for (const column of filled) {
        const subject = readSubject(row, column);
        const score = readScore(row, column);
        if (!student || !subject || score === undefined) continue;
        row.claim(claims, `${student.id} ${subject}`, { column: subject, value: student.studentNo });
        if (!row.isWrong) cells.push({ row, student, studentId: student.id, subject, score });
      }
    }
  }
  return cells;
}
