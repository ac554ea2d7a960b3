import { expect, test } from 'vitest';
import { refusal } from '../../test/clients';
import { authoredPdf } from '../../test/documents';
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
