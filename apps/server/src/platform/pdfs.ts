import { limits } from '@pesantren/contract';
import { Refusal } from './errors';
import type { PdfRequest } from './pdfWorker';
import { runInWorker } from './threads';

/** An uploaded PDF without its metadata. The same upload always gives the same bytes. */
export async function cleanPdf(upload: Buffer): Promise<Buffer> {
  // The parser would take a file that is cut short. A whole one has its end marker in the last kilobyte.
  if (upload.toString('latin1', 0, 5) !== '%PDF-' || !upload.includes('%%EOF', -1024))
    throw new Refusal('not_a_pdf');
  const request: PdfRequest = { upload, maxUnpackedBytes: limits.pdfUnpackedBytes };
  return Buffer.from(await runInWorker<Uint8Array>(import.meta.url, 'pdfWorker', request, 'pdf_too_heavy'));
}
