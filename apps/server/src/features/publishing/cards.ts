import type { Student } from '@pesantren/contract';
import type { Db } from '../../platform/db/tables';
import { readStoredFile } from '../../platform/files';
import type { Scope } from '../../platform/services';
import type { Work } from '../../platform/work';
import { lockStudents } from '../records/changes';
import { publishReport } from '../reports/publish';
import { cardFingerprint, readCardContent } from './cardContent';

/** The reports that families see, each with its fingerprint if it was generated. */
export const currentReports = (db: Db, term: string) =>
  db
    .selectFrom('reports')
    .leftJoin('generatedReports', 'generatedReports.reportId', 'reports.id')
    .select(['id', 'studentId', 'revision', 'publishedAt', 'fileId', 'fingerprint'])
    .where('term', '=', term)
    .where('replacedAt', 'is', null);

const currentReport = (db: Db, studentId: string, term: string) =>
  currentReports(db, term).where('studentId', '=', studentId).executeTakeFirst();

/** What the records say now, beside what is published. */
export async function reviewCard(scope: Scope, student: Student, term: string) {
  const current = await currentReport(scope.db, student.id, term);
  const content = await readCardContent(scope, student, term);
  const fingerprint = cardFingerprint(content);
  return {
    student,
    content,
    fingerprint,
    current,
    isUnchanged: current?.fingerprint === fingerprint,
    order: { content, revision: (current?.revision ?? 0) + 1, now: scope.now, today: scope.today },
  };
}

export type CardReview = Awaited<ReturnType<typeof reviewCard>>;

/** A card is drawn outside the transaction. If another was published meanwhile, this one is dropped. */
export async function publishCard(
  work: Work,
  { student, content, fingerprint, current }: CardReview,
  pdf: Buffer,
) {
  await lockStudents(work, [student.id]);
  if ((await currentReport(work.db, student.id, content.term))?.id !== current?.id) return undefined;
  const report = await publishReport(work, student, content.term, pdf);
  await work.db.insertInto('generatedReports').values({ reportId: report.id, fingerprint }).execute();
  return report;
}

/** Sending a file twice publishes it once. */
export async function publishUpload(work: Work, student: Student, term: string, pdf: Buffer) {
  await lockStudents(work, [student.id]);
  const current = await currentReport(work.db, student.id, term);
  if (current && pdf.equals((await readStoredFile(work.db, current.fileId, '')).bytes))
    return { ...current, isNew: false };
  return { ...(await publishReport(work, student, term, pdf)), isNew: true };
}
