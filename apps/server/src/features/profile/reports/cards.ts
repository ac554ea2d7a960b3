import type { Student } from '@pesantren/contract';
import type { Db } from '../../../platform/db/tables';
import { readStoredFile } from '../../../platform/files';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents } from '../../students/records/changes';
import { readCardContent } from './cardContent';
import { cardFingerprint, firstReleaseFingerprint } from './cardFingerprint';
import { readLogo } from './cardSettings';
import { publishReport } from './publish';
import { nextRevision } from './queries';
import { storeTemplate, templateFor } from './template';

/** The reports that families see, each with its fingerprint if it was generated. */
export const currentReports = (db: Db, term: string) =>
  db
    .selectFrom('reports')
    .leftJoin('generatedReports', 'generatedReports.reportId', 'reports.id')
    .select(['id', 'studentId', 'revision', 'publishedAt', 'fileId', 'fingerprint', 'templateId'])
    .where('term', '=', term)
    .where('replacedAt', 'is', null);

const currentReport = (db: Db, studentId: string, term: string) =>
  currentReports(db, term).where('studentId', '=', studentId).executeTakeFirst();

/** What the records say now, beside what is published. */
export async function reviewCard(context: RequestContext, student: Student, term: string) {
  const revision = await nextRevision(context.db, student.id, term);
  const current = await currentReport(context.db, student.id, term);
  const template = await templateFor(context, term, current?.templateId);
  const content = await readCardContent(context, student, term, template);
  const fingerprint = cardFingerprint(content);
  const published = current?.fingerprint;
  const isUnchanged =
    Boolean(published) &&
    (published === fingerprint ||
      published === (await firstReleaseFingerprint(context, student.id, content, template)));
  const logo = await readLogo(context.db, template.style.logoId);
  return {
    student,
    content,
    template,
    fingerprint,
    current,
    isUnchanged,
    order: { content, logo, revision, now: context.now, today: context.today },
  };
}

export type CardReview = Awaited<ReturnType<typeof reviewCard>>;

/** A card is drawn outside the transaction. If another was published meanwhile, this one is dropped. */
export async function publishCard(
  tx: Transaction,
  { student, content, template, fingerprint, order }: CardReview,
  pdf: Buffer,
) {
  await lockStudents(tx, [student.id]);
  if ((await nextRevision(tx.db, student.id, content.term)) !== order.revision) return undefined;
  const report = await publishReport(tx, student, content.term, pdf);
  const templateId = await storeTemplate(tx, { ...template, lead: content.lead || undefined });
  await tx.db
    .insertInto('generatedReports')
    .values({ reportId: report.id, fingerprint, templateId })
    .execute();
  return report;
}

/** Sending a file twice publishes it once. */
export async function publishUpload(tx: Transaction, student: Student, term: string, pdf: Buffer) {
  await lockStudents(tx, [student.id]);
  const current = await currentReport(tx.db, student.id, term);
  if (current && pdf.equals((await readStoredFile(tx.db, current.fileId, '')).bytes))
    return { ...current, isNew: false };
  return { ...(await publishReport(tx, student, term, pdf)), isNew: true };
}
