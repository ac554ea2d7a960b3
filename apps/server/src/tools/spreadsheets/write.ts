import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { batchesOf } from '../../platform/db/batches';
import type { FileReply } from '../../platform/files';

/** A string is stored as text and a number as a number. */
export type SheetCell = string | number | null;

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const WIDEST_COLUMN = 50;

// The text format keeps `00123` and `=A1` as they are, also after someone edits the cell.
const textStyle = { numFmt: '@' };
const headerStyle = { ...textStyle, font: { bold: true } };
const wholeNumberStyle = { numFmt: '#,##0' };

/** Everything outside the Char production of XML 1.0. One of them makes the whole workbook unreadable. */
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
/** A spreadsheet reads `_xFFFE_` as that character, unless its first underscore is escaped in the same way. */
const ESCAPE_START = /_(?=x[\da-f]{4}_)/gi;

const storable = (cell: SheetCell): SheetCell =>
  typeof cell === 'string' ? cell.replace(NOT_XML, '').replace(ESCAPE_START, '_x005F_') : cell;

export const fileName = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' ');

/** One sheet as an .xlsx file, ready to be a handler's reply. `name` is the file's, without its extension. */
export async function writeSpreadsheet(
  name: string,
  header: readonly string[],
  rows: readonly (readonly SheetCell[])[],
): Promise<FileReply> {
  // Loaded on first use: most processes never touch a spreadsheet.
  const { default: Excel } = await import('exceljs');
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const workbook = new Excel.stream.xlsx.WorkbookWriter({ stream, useStyles: true, useSharedStrings: true });
  const sheet = workbook.addWorksheet('Data', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = header.map((title, column) => {
    const longest = rows.reduce(
      (most, row) => Math.max(most, String(row[column] ?? '').length),
      title.length,
    );
    return { width: Math.min(longest + 4, WIDEST_COLUMN) };
  });
  sheet.addRow(header.map(storable)).eachCell((cell) => (cell.style = headerStyle));
  for (const batch of batchesOf(rows, 100)) {
    for (const cells of batch) {
      const row = sheet.addRow(cells.map(storable));
      row.eachCell((cell) => {
        if (typeof cell.value === 'string') cell.style = textStyle;
        else if (Number.isInteger(cell.value)) cell.style = wholeNumberStyle;
      });
      row.commit();
    }
    // Readers are served between batches.
    await setImmediate();
  }
  await workbook.commit();
  return {
    bytes: await bytes,
    contentType: XLSX_TYPE,
    fileName: `${name}.xlsx`,
  };
}
