// Runs on a thread of its own: see pdfs.ts.
import {
  ParseSpeeds,
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFDocument,
  PDFInvalidObject,
  PDFName,
  type PDFObject,
  PDFObjectCopier,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';
import type { ErrorCode } from '@pesantren/contract';
import { parentPort, workerData } from 'node:worker_threads';
import { unpacksPast } from './pdfSize';

export interface PdfRequest {
  upload: Uint8Array;
  maxUnpackedBytes: number;
}

/** XMP packets and an editor's private data, which the document, a page or a picture may carry. */
const METADATA_KEYS = [PDFName.of('Metadata'), PDFName.of('PieceInfo')];
const SIGNED_BYTES = PDFName.of('ByteRange');

function partsOf(context: PDFContext, object: PDFObject | undefined): (PDFObject | undefined)[] {
  if (object instanceof PDFRef) return [context.lookup(object)];
  if (object instanceof PDFStream) return [object.dict];
  if (object instanceof PDFDict) return object.values();
  return object instanceof PDFArray ? object.asArray() : [];
}

function objectsInUse(context: PDFContext): Set<PDFObject | undefined> {
  const used = new Set([context.trailerInfo.Root, context.trailerInfo.ID]);
  for (const object of used) for (const part of partsOf(context, object)) used.add(part);
  return used;
}

/**
 * A file that is locked only against changes opens with an empty password. That is tried on an empty document
 * with the same lock, since decrypting the upload would unpack streams that were never measured.
 */
async function needsPassword(context: PDFContext): Promise<boolean> {
  const probe = await PDFDocument.create({ updateMetadata: false });
  const { copy } = PDFObjectCopier.for(context, probe.context);
  for (const key of ['Encrypt', 'ID'] as const) {
    const entry = context.trailerInfo[key];
    probe.context.trailerInfo[key] = entry && copy(entry);
  }
  return PDFDocument.load(await probe.save({ useObjectStreams: false }), { password: '' }).then(
    () => false,
    () => true,
  );
}

async function withoutMetadata({ upload, maxUnpackedBytes }: PdfRequest): Promise<Uint8Array | ErrorCode> {
  if (await unpacksPast(upload, maxUnpackedBytes)) return 'pdf_unpacks_too_large';
  const pdf = await PDFDocument.load(upload, {
    ignoreEncryption: true,
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Fastest,
  });
  const { context } = pdf;
  if (pdf.isEncrypted && (await needsPassword(context))) return 'pdf_needs_password';
  const dictionaries = [...objectsInUse(context)].filter((object) => object instanceof PDFDict);
  // Saving would break a signature or the encryption.
  if (pdf.isEncrypted || dictionaries.some((dictionary) => dictionary.has(SIGNED_BYTES))) return upload;

  const removed = METADATA_KEYS.flatMap((key) => dictionaries.filter((dictionary) => dictionary.delete(key)));
  if (!removed.length && !context.trailerInfo.Info) return upload;
  delete context.trailerInfo.Info;

  // pdf-lib saves every object that it has read, also those that nothing refers to any more.
  const used = objectsInUse(context);
  for (const [reference, object] of context.enumerateIndirectObjects()) {
    // What it refers to is unknown, so pages could be lost.
    if (object instanceof PDFInvalidObject) return 'not_a_pdf';
    if (!used.has(reference)) context.delete(reference);
  }
  return pdf.save({ addDefaultPage: false, updateFieldAppearances: false, objectsPerTick: Infinity });
}

void withoutMetadata(workerData as PdfRequest)
  .catch((): ErrorCode => 'not_a_pdf')
  .then((answer) => parentPort?.postMessage(answer));
