import Excel from 'exceljs';
import { expect, test } from 'vitest';
import { writeSpreadsheet } from './write';

test('a 16-digit number and a name that starts with = are exported as text, unchanged', async () => {
  const texts = ['3507123456789012', '=HYPERLINK("x")', '00123', '+6281234567890', '@Ma’ruf'];
  const { bytes, fileName } = await writeSpreadsheet('Santri', [...'abcdef'], [[...texts, 500_000]]);
  const row = (await new Excel.Workbook().xlsx.load(bytes)).worksheets[0].getRow(2);

  expect(fileName).toBe('Santri.xlsx');
  expect(row.values.slice(1)).toEqual([...texts, 500_000]);
  for (const column of [1, 2, 3, 4, 5])
    expect(row.getCell(column)).toMatchObject({ type: Excel.ValueType.String, numFmt: '@' });
});

test('characters that XML cannot hold are left out of headers and cells, and all others stay', async () => {
  const controls = String.fromCharCode(...Array(32).keys()).replace(/[\t\n\r]/g, '');
  const typed = `A\ufffe\uffff\udc00\ud800${controls}li عبد 🙂\n_xFFFE_x0041_`;
  const { bytes } = await writeSpreadsheet('Santri', [typed], [[typed]]);
  const sheet = (await new Excel.Workbook().xlsx.load(bytes)).worksheets[0];
  expect(sheet.getColumn(1).values.slice(1)).toEqual(Array(2).fill('Ali عبد 🙂\n_xFFFE_x0041_'));
});
