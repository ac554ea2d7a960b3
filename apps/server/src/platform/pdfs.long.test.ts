import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { refusal } from '../../test/clients';
import { authoredPdf, pdfText, swollenPdf } from '../../test/documents';
import { cleanPdf } from './pdfs';

test('a signed or an encrypted PDF stays as it came', async () => {
  const sign = (pdf) => (pdf._root.data.Perms = { DocMDP: { Type: 'Sig', ByteRange: [0, 1, 2, 3] } });
  for (const pdf of [await authoredPdf({}, sign), await authoredPdf({ ownerPassword: 'rahasia' })])
    expect(await cleanPdf(pdf)).toEqual(pdf);
});

test('a PDF with an unreadable part is refused, and not stored without it', async () => {
  const damaged = (await authoredPdf()).toString('latin1').replace('/MediaBox [', '/MediaBox )');
  expect((await refusal(cleanPdf(Buffer.from(damaged, 'latin1')))).code).toBe('not_a_pdf');
});

test('object streams count together towards the unpacked limit, and ordinary ones are cleaned', async () => {
  expect((await refusal(cleanPdf(swollenPdf(40, 3)))).code).toBe('pdf_unpacks_too_large');
  const packed = await (await PDFDocument.load(await authoredPdf())).save({ useObjectStreams: true });
  const cleaned = await cleanPdf(Buffer.from(packed));
  expect(await pdfText(cleaned)).toBe('Rapor');
  expect((await PDFDocument.load(cleaned, { updateMetadata: false })).getAuthor()).toBeUndefined();
});
