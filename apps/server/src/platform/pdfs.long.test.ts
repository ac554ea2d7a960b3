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

test('a PDF is refused if it needs a password to open, whatever the cipher, and kept if only changes do', async () => {
  async function packedAndLocked(passwords) {
    const pdf = await PDFDocument.load(await authoredPdf());
    pdf.encrypt(passwords);
    return Buffer.from(await pdf.save({ useObjectStreams: true }));
  }
  const lockers = ['1.3', '1.4', '1.7', '1.7ext3'].map(
    (pdfVersion) => (passwords) => authoredPdf({ pdfVersion, ...passwords }),
  );
  for (const locked of [...lockers, packedAndLocked]) {
    const readable = await locked({ ownerPassword: 'kantor' });
    expect(await cleanPdf(readable)).toEqual(readable);
    const closed = await locked({ ownerPassword: 'kantor', userPassword: 'rahasia' });
    expect((await refusal(cleanPdf(closed))).code).toBe('pdf_needs_password');
  }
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
