import type { GradeImport } from '@pesantren/contract';
import { type Caller, isAdmin } from '../../access/caller';
import { permittedStudents } from '../../access/students';
import { found } from '../../platform/errors';
import { readScope, type Scope, type Services } from '../../platform/services';
import { transact } from '../../platform/work';
import { gradeKey, planGrades, saveGrades } from '../grades/save';
import { refuseFutureTerm } from '../records/guards';
import { readGradeCells, scoreColumns } from './gradeCells';
import { Remarks } from './remarks';
import { indexStudents, selectStoredStudents } from './studentIndex';
import { type ImportFile, readImportFile } from './table';

interface GradeImportOptions {
  term: string;
  dryRun?: boolean;
  /** None on the command line, which may grade every student. */
  caller?: Caller;
}

async function planGradeImport(
  scope: Scope,
  { tables, warnings }: ImportFile,
  { term, caller }: GradeImportOptions,
) {
  let students = selectStoredStudents(scope.db);
  if (caller) students = students.where(permittedStudents({ ...scope, caller }, 'writeAcademic'));
  const { subjects } = scope.school;
  const remarks = new Remarks(warnings);
  const cells = readGradeCells(tables, {
    term,
    subjects,
    remarks,
    index: indexStudents(await students.execute()),
  });

  const cellOf = new Map(cells.map((cell) => [gradeKey(cell.student.id, cell.subject), cell]));
  const rows = (await planGrades(scope, term, cells, null)).map(({ before, after }) => {
    const { studentId, subject } = found(after);
    const { row, student, score } = found(cellOf.get(gradeKey(studentId, subject)));
    if (caller && before?.teacherId && before.teacherId !== caller.id && !isAdmin(caller))
      row.fault('not_author', { column: subject });
    return {
      studentNo: student.studentNo,
      name: student.name,
      subject,
      from: before ? before.scoreHundredths / 100 : null,
      to: score,
    };
  });
  const newRows = rows.filter(({ from }) => from === null);
  const changedRows = rows.filter(({ from }) => from !== null);

  const preview: GradeImport = {
    term,
    subjects: [...new Set(cells.map(({ subject }) => subject))],
    added: newRows.length,
    changed: changedRows.length,
    unchanged: cells.length - rows.length,
    ...remarks.summarise(tables, (table) => [
      table.key,
      table.byKind.name,
      table.byKind.subject,
      ...scoreColumns(table, subjects),
    ]),
    newRows,
    changedRows,
  };
  return { cells, preview };
}

/** Stores the whole file or, on a dry run or if any row is wrong, nothing. */
export async function importGrades(
  services: Services,
  bytes: Buffer,
  options: GradeImportOptions,
): Promise<GradeImport> {
  const scope = await readScope(services);
  refuseFutureTerm(scope, options.term);
  const file = await readImportFile(bytes);
  if (options.dryRun) return (await planGradeImport(scope, file, options)).preview;

  return transact(services, options.caller?.id ?? null, async (work) => {
    const { cells, preview } = await planGradeImport(work, file, options);
    if (!preview.wrong) await saveGrades(work, options.term, cells, options.caller);
    return preview;
  });
}
