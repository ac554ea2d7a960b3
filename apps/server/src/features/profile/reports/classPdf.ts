import { type InputOf, limits } from '@pesantren/contract';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Refusal } from '../../../platform/errors';
import { type FileReply, readStoredFile } from '../../../platform/files';
import type { RequestContext } from '../../../platform/services';
import { runInWorker } from '../../../platform/threads';
import { termStudents } from '../../students/selection';
import { currentReports } from './cards';
import type { PrintOrder } from './printWorker';

const byName = new Intl.Collator('id').compare;

/** Binds the files that families have, so that the paper says what the app does. */
export async function classPdf(
  context: RequestContext,
  input: InputOf<'printClassCards'>,
): Promise<FileReply> {
  const { db } = context;
  const reports = await termStudents(context, input)
    .innerJoin(
      currentReports(db, input.term).select('sizeBytes').as('report'),
      'report.studentId',
      'students.id',
    )
    .select(['name', 'studentNo', 'fileId', 'sizeBytes'])
    .orderBy('studentNo')
    .execute();
  if (!reports.length) throw new Refusal('none_published');
  if (reports.reduce((total, { sizeBytes }) => total + sizeBytes, 0) > limits.classPdfBytes)
    throw new Refusal('class_pdf_too_large');

  const order: PrintOrder = { cards: [], isTwoSided: input.twoSided ?? false };
  for (const { name, studentNo, fileId } of reports.sort((a, b) => byName(a.name, b.name))) {
    order.cards.push({ pdf: (await readStoredFile(db, fileId, '')).bytes, owner: `${name} (${studentNo})` });
    await yieldToEventLoop();
  }
  const pdf = await runInWorker<Uint8Array>(import.meta.url, 'printWorker', order, 'class_pdf_too_large');
  return {
    bytes: Buffer.from(pdf.buffer, pdf.byteOffset, pdf.length),
    contentType: 'application/pdf',
    fileName: `Rapor ${input.class} ${input.term}.pdf`,
  };
}
