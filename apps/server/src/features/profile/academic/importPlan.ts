import { type GradeImport, type GradeRule, type InputOf, titleKey } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { permittedStudents } from '../../../access/students';
import { inTerm } from '../../../access/teaching';
import type { RequestContext } from '../../../platform/services';
import { Remarks } from '../../students/import/remarks';
import { indexStudents, selectStoredStudents } from '../../students/import/studentIndex';
import {
  askingForColumns,
  type Column,
  describeFile,
  type ImportFile,
  usableSheets,
} from '../../students/import/table';
import { type GradeCell, readGradeCells, refuseTooManyGrades } from './gradeCells';
import { readScoreLayout, type SubjectColumns } from './importColumns';
import { SubjectMatcher } from './importSubjects';
import { type Change, gradeGuard, planGrades } from './save';
import { type AssessmentInput, planAssessment } from './saveAssessment';

export interface GradeImportOptions extends InputOf<'importGrades'> {
  /** None on the command line, which may grade every student. */
  caller?: Caller;
}

function assessmentsIn(cells: readonly GradeCell[], term: string): AssessmentInput<GradeCell>[] {
  const sheets = new Map<string, AssessmentInput<GradeCell> & { scores: GradeCell[] }>();
  for (const cell of cells) {
    if (!cell.part) continue;
    const { title, kind } = cell.part;
    const key = JSON.stringify([cell.subject, kind, titleKey(title)]);
    if (!sheets.has(key)) sheets.set(key, { subject: cell.subject, term, kind, title, scores: [] });
    sheets.get(key)?.scores.push(cell);
  }
  return [...sheets.values()];
}

function gradeRules(subjects: readonly SubjectColumns[]): GradeRule[] {
  const rules = subjects
    .filter(({ parts }) => parts.length)
    .map(({ subject = '', grade, parts, averaged }): GradeRule => ({
      subject,
      rule: grade ? 'column' : averaged.length ? 'mean' : 'weights',
      columns: grade ? [grade.heading || `#${grade.index + 1}`] : averaged.map(({ title }) => title),
      parts: parts.map(({ title }) => title),
    }));
  return [...new Map(rules.map((rule) => [JSON.stringify(rule), rule])).values()];
}

function readTables(file: ImportFile, matcher: SubjectMatcher, remarks: Remarks) {
  return askingForColumns(file, () =>
    usableSheets(
      file.tables.map((table) => ({ ...table, ...readScoreLayout(table, matcher) })),
      ({ subjects, byKind }) => (subjects.length ? undefined : byKind.subject ? 'score' : 'subject'),
      remarks,
    ),
  );
}

function meaningsIn(tables: ReturnType<typeof readTables>): Map<Column, string> {
  const meanings = new Map<Column, string>();
  for (const { byKind, subjects } of tables) {
    for (const kind of ['studentNo', 'nisn', 'bothNumbers', 'name', 'subject'] as const)
      if (byKind[kind]) meanings.set(byKind[kind], kind);
    for (const { grade, parts, asked = [] } of subjects) {
      for (const column of grade ? [grade] : asked) meanings.set(column, 'score');
      for (const { column, kind } of parts) meanings.set(column, kind);
    }
  }
  return meanings;
}

/** What importing the file would do. */
export async function planGradeImport(
  context: RequestContext,
  file: ImportFile,
  options: GradeImportOptions,
) {
  const { term, caller } = options;
  let students = selectStoredStudents(context.db);
  if (caller)
    students = students.where(
      permittedStudents({ ...context, caller, when: inTerm(context, term) }, 'writeAcademic'),
    );
  const remarks = new Remarks(file.warnings);
  const matcher = new SubjectMatcher(context.school.curriculum, options.subjects, remarks);
  const tables = readTables(file, matcher, remarks);
  refuseTooManyGrades(tables, remarks);
  const cells = readGradeCells(tables, {
    term,
    matcher,
    remarks,
    index: indexStudents(await students.execute()),
  });
  const grades = cells.filter(({ part }) => !part);
  const assessments = assessmentsIn(cells, term);

  const changes: (Change & { entry: GradeCell })[][] = [await planGrades(context, term, grades, null)];
  for (const assessment of assessments) changes.push(await planAssessment(context, assessment, null));
  const guard = caller && (await gradeGuard({ ...context, caller }, term, changes.flat()));
  const rows = changes.flat().map((change) => {
    const { row, student, subject, score, part } = change.entry;
    const refusal = guard?.(change);
    if (refusal) row.fault(refusal, { column: subject });
    const from = change.before ? change.before.scoreHundredths / 100 : null;
    return { studentNo: student.studentNo, name: student.name, subject, title: part?.title, from, to: score };
  });
  const tally = (isPart: boolean, total: number) => {
    const own = rows.filter(({ title }) => Boolean(title) === isPart);
    const [newRows, changedRows] = [
      own.filter(({ from }) => from === null),
      own.filter(({ from }) => from !== null),
    ];
    return {
      added: newRows.length,
      changed: changedRows.length,
      unchanged: total - own.length,
      newRows,
      changedRows,
    };
  };

  const meanings = meaningsIn(tables);
  const preview: GradeImport = {
    term,
    subjects: [...new Set(cells.map(({ subject }) => subject))],
    ...tally(false, grades.length),
    assessments: tally(true, cells.length - grades.length),
    matches: matcher.matches,
    rules: gradeRules(tables.flatMap(({ subjects }) => subjects)),
    ...remarks.summarise(tables, ({ columns }) => columns.filter((column) => meanings.has(column))),
    ...describeFile(file, (column) => meanings.get(column) ?? 'ignore'),
  };
  return { grades, assessments, preview };
}
