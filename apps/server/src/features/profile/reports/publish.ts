import type { Student } from '@pesantren/contract';
import type { Row } from '../../../platform/db/tables';
import { storeFile } from '../../../platform/files';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { noticeAbout } from '../../notices/send';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { factsOf } from '../../students/records/timelineFacts';
import { nextRevision } from './queries';

/** A published file never changes: a correction is the next revision, and the earlier one leaves the list. */
export async function publishReport(
  tx: Transaction,
  student: Pick<Student, 'id' | 'name'>,
  term: string,
  pdf: Buffer,
): Promise<Row<'reports'>> {
  const studentId = student.id;
  await lockStudents(tx, [studentId]);
  const replaced = await tx.db
    .updateTable('reports')
    .set({ replacedAt: tx.now })
    .where((eb) => eb.and({ studentId, term }))
    .where('replacedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  const report = {
    id: newId(),
    studentId,
    term,
    revision: await nextRevision(tx.db, studentId, term),
    fileId: await storeFile(tx, pdf, 'application/pdf'),
    sizeBytes: pdf.length,
    publishedAt: tx.now,
    replacedAt: null,
  };
  await tx.db.insertInto('reports').values(report).execute();

  const facts = factsOf.reports(report);
  await recordChanges(tx, 'reports', [
    ...(replaced ? [{ studentId, id: replaced.id, verb: 'replaced' }] : []),
    { studentId, id: report.id, verb: 'added', facts, detail: facts },
  ]);
  await noticeAbout(tx, student, 'reports', 'report_published', {
    roles: ['guardian', 'student'],
    recordId: report.id,
  });
  return report;
}
