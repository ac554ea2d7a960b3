import type { Student } from '@pesantren/contract';
import type { Row } from '../../platform/db/tables';
import { storeFile } from '../../platform/files';
import { newId } from '../../platform/ids';
import type { Work } from '../../platform/work';
import { noticeAbout } from '../notices/send';
import { lockStudents, recordChanges } from '../records/changes';
import { factsOf } from '../records/timelineFacts';

/** A published file never changes: a correction is the next revision, and the earlier one leaves the list. */
export async function publishReport(
  work: Work,
  student: Pick<Student, 'id' | 'name'>,
  term: string,
  pdf: Buffer,
): Promise<Row<'reports'>> {
  const studentId = student.id;
  await lockStudents(work, [studentId]);
  const replaced = await work.db
    .updateTable('reports')
    .set({ replacedAt: work.now })
    .where((eb) => eb.and({ studentId, term }))
    .where('replacedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  const report = {
    id: newId(),
    studentId,
    term,
    revision: (replaced?.revision ?? 0) + 1,
    fileId: await storeFile(work, pdf, 'application/pdf'),
    sizeBytes: pdf.length,
    publishedAt: work.now,
    replacedAt: null,
  };
  await work.db.insertInto('reports').values(report).execute();

  const facts = factsOf.reports(report);
  await recordChanges(work, 'reports', [
    ...(replaced ? [{ studentId, id: replaced.id, verb: 'replaced' }] : []),
    { studentId, id: report.id, verb: 'added', facts, detail: facts },
  ]);
  await noticeAbout(work, student, 'reports', 'report_published', ['guardian', 'student']);
  return report;
}
