import { type FileMatch, type InputOf, limits, termParts, yearOfTerm } from '@pesantren/contract';
import { hash } from 'node:crypto';
import { inTerm, lastGroup } from '../../../access/teaching';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { matchFiles } from '../../students/fileMatching';
import { termStudents } from '../../students/selection';
import { currentReports } from './cards';

/** By content, since a corrected card often has the name and the size of the wrong one. */
export const digestOf = (upload: Buffer): string => hash('sha256', upload, 'hex');

export async function rememberUpload({ db }: Transaction, reportId: string, digest: string): Promise<void> {
  await db
    .insertInto('uploadedReports')
    .values({ reportId, digest })
    .onConflict((conflict) => conflict.column('reportId').doUpdateSet({ digest }))
    .execute();
}

/** What programs write around the number. Only this term's words count, so another term's file stays in doubt. */
function labelsOf(term: string): RegExp {
  const year = yearOfTerm(term);
  const [half, names] = termParts(term).isOdd ? [1, 'ganjil|gasal'] : [2, 'genap'];
  const labels = [
    `${year} ?${year + 1}( ${half})?`,
    `(semester|smt) ?${half}`,
    names,
    'e ?raport?|raport?|rdm|report|semester|smt|nisn?|kelas|santri|siswa',
  ];
  return new RegExp(`\\b(${labels.join('|')})\\b`, 'gi');
}

export async function matchReportFiles(
  context: RequestContext,
  { term, files }: InputOf<'matchReportFiles'>,
): Promise<FileMatch[]> {
  const { db } = context;
  const ofTerm = await termStudents(context, { term }).select('id').execute();
  const ids = new Set(ofTerm.map(({ id }) => id));
  const students = await db
    .selectFrom('students')
    .leftJoin(currentReports(db, term).as('current'), 'current.studentId', 'students.id')
    .leftJoin('uploadedReports', 'uploadedReports.reportId', 'current.id')
    .select(['students.id', 'studentNo', 'nisn', 'name', 'current.id as currentId', 'digest as source'])
    .select(lastGroup('name', 'class', inTerm(context, term)).as('class'))
    .orderBy('studentNo')
    .execute();
  return matchFiles(
    files,
    students.map((one) => ({ ...one, hasFile: Boolean(one.currentId), isExcluded: !ids.has(one.id) })),
    { extension: /\.pdf$/i, maxBytes: limits.pdfBytes, labels: labelsOf(term) },
  );
}
