import { findSubject, type GradeImport, gradeMeanings, MAX_SPELLINGS } from '@pesantren/contract';
import { isAdmin } from '../../../access/caller';
import { readContext } from '../../../platform/services';
import { transact, type Transaction, type WriteServices } from '../../../platform/transaction';
import { addSubjects, updateSubject } from '../../school/subjects';
import { readImportFile, studentLayout } from '../../students/import/table';
import { lockStudents } from '../../students/records/changes';
import { refuseFutureTerm } from '../../students/records/guards';
import { type GradeImportOptions, planGradeImport } from './importPlan';
import { saveGrades } from './save';
import { saveAssessment } from './saveAssessment';
import { ensureSubjects, lockSubjects } from './subjects';

/** Only an admin decides what the school offers, so a teacher's new subject stays unlisted, as one that she types. */
async function storeSubjects(
  tx: Transaction,
  preview: GradeImport,
  { caller, remember }: GradeImportOptions,
) {
  const used = preview.matches.flatMap(({ subject, ...match }) =>
    subject && preview.subjects.includes(subject) ? { ...match, subject } : [],
  );
  const names = used.filter(({ outcome }) => outcome === 'new').map(({ subject }) => subject);
  if (names.length && (!caller || isAdmin(caller))) await addSubjects(tx, { names });
  await ensureSubjects(tx, new Set(names));

  for (const { text, subject: name, outcome, isName } of remember ? used : []) {
    if (outcome !== 'answered' || !isName) continue;
    const school = await lockSubjects(tx);
    const subject = findSubject(school, name);
    if (subject && subject.spellings.length < MAX_SPELLINGS && !findSubject(school, text))
      await updateSubject(tx, { id: subject.id, addSpellings: [text] });
  }
}

/** Stores the whole file or, on a dry run or if any row is wrong, nothing. */
export async function importGrades(
  services: WriteServices,
  bytes: Buffer,
  options: GradeImportOptions,
): Promise<GradeImport> {
  const { term, caller } = options;
  const context = await readContext(services);
  refuseFutureTerm(context, term);
  const file = await readImportFile(bytes, studentLayout(gradeMeanings), options);
  if (options.dryRun) return (await planGradeImport(context, file, options)).preview;

  return transact(services, caller?.id ?? null, async (tx) => {
    // A subject that was removed meanwhile must be asked about, not added again.
    const school = await lockSubjects(tx);
    const { grades, assessments, preview } = await planGradeImport({ ...tx, school }, file, options);
    if (preview.wrong) return preview;
    await storeSubjects(tx, preview, options);
    await lockStudents(
      tx,
      [...grades, ...assessments.flatMap(({ scores }) => scores)].map(({ studentId }) => studentId),
    );
    await saveGrades(tx, term, grades, caller);
    for (const assessment of assessments) await saveAssessment(tx, assessment, caller);
    return preview;
  });
}
