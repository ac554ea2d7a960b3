// Runs on a thread of its own: see classPdf.ts.
import { PageSizes, ParseSpeeds, PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import { parentPort, workerData } from 'node:worker_threads';

export interface PrintOrder {
  cards: { pdf: Uint8Array; owner: string }[];
  isTwoSided: boolean;
}

async function pagesOf(pdf: Uint8Array, book: PDFDocument): Promise<PDFPage[]> {
  // A card that is locked only against changes opens with an empty password.
  const card = await PDFDocument.load(pdf, { password: '', parseSpeed: ParseSpeeds.Fastest });
  return book.copyPages(card, card.getPageIndices());
}

/** Stands where the card would be, so that the office misses no child. The built-in font has only Latin letters. */
function addStandIn(book: PDFDocument, owner: string): void {
  const name = owner.normalize('NFD').replace(/[^ -~]/g, '');
  book
    .addPage(PageSizes.A4)
    .drawText(`Rapor ${name} terkunci atau tidak terbaca. Cetak berkasnya secara terpisah.`, {
      x: 60,
      y: 760,
      size: 13,
      lineHeight: 18,
      maxWidth: 470,
    });
}

async function bind({ cards, isTwoSided }: PrintOrder): Promise<Uint8Array> {
  const book = await PDFDocument.create({ updateMetadata: false });
  for (const { pdf, owner } of cards) {
    const pages = await pagesOf(pdf, book).catch(() => []);
    for (const page of pages) book.addPage(page);
    if (!pages.length) addStandIn(book, owner);
    if (isTwoSided && book.getPageCount() % 2) {
      const { width, height } = book.getPage(book.getPageCount() - 1).getSize();
      book.addPage([width, height]);
    }
  }
  return book.save({ objectsPerTick: Infinity });
}

void bind(workerData as PrintOrder).then((pdf) => parentPort?.postMessage(pdf));
