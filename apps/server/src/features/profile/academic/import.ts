import type { GradeImport } from '@pesantren/contract';
import { type Caller } from '../../../access/caller';
import { permittedStudents } from '../../../access/students';
import { inTerm } from '../../../access/teaching';
import { readContext, type RequestContext, type Services } from '../../../platform/services';
import { transact } from '../../../platform/transaction';
import { Remarks } from '../../students/import/remarks';
import { indexStudents, selectStoredStudents } from '../../students/import/studentIndex';
import { type ImportFile, readImportFile } from '../../students/import/table';
import { refuseFutureTerm } from '../../students/records/guards';
import { readGradeCells, scoreColumns } from './gradeCells';
import { gradeGuard, planGrades, saveGrades } from './save';

interface GradeImportOptions {
  term: string;
  dryRun?: boolean;
  /** None on the command line, which may grade every student. */
  caller?: Caller;
}

async function planGradeImport(
  context: RequestContext,
  { tables, warnings }: ImportFile,
  { term, caller }: GradeImportOptions,
) {
  let students = selectStoredStudents(context.db);
  if (caller)
    students = students.where(
      permittedStudents({ ...context, caller, when: inTerm(context, term) }, 'writeAcademic'),
    );
  const subjects = context.school.curriculum;
  const remarks = new Remarks(warnings);
  const cells = readGradeCells(tables, {
    term,
    subjects,
    remarks,
    index: indexStudents(await students.execute()),
  });

  const changes = await planGrades(context, term, cells, null);
  const guard = caller && (await gradeGuard({ ...context, caller }, term, changes));
  const rows = changes.map((change) => {
    const {
      before,
      entry: { row, student, subject, score },
    } = change;
    const refusal = guard?.(change);
    if (refusal) row.fault(refusal, { column: subject });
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
  const context = await readContext(services);
  refuseFutureTerm(context, options.term);
  const file = await readImportFile(bytes);
  if (options.dryRun) return (await planGradeImport(context, file, options)).preview;

  return transact(services, options.caller?.id ?? null, async (tx) => {
    const { cells, preview } = await planGradeImport(tx, file, options);
    if (!preview.wrong) await saveGrades(tx, options.term, cells, options.caller);
    return preview;
  });
}
