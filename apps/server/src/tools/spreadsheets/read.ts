import { limits } from '@pesantren/contract';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../../platform/errors';
import { runInWorker } from '../../platform/threads';
import { filledRow, LAST_ROW, type Sheet, type SheetRow } from './sheet';
import type { WorkbookRequest } from './workbookWorker';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
const SAMPLE_LENGTH = 32 * 1024;
/** Titles, headings and totals come on top of the rows of data, which the caller counts exactly. */
const MAX_ROWS = limits.importRows + 1_000;

type IsHeading = (cell: string) => boolean;

function decode(bytes: Buffer): string {
  // chardet takes seconds over megabytes, so it gets the part around the first byte that is not ASCII.
  const offset = Math.max(0, bytes.findIndex((byte) => byte > 127) - SAMPLE_LENGTH / 2);
  return iconv.decode(bytes, chardet.detect(bytes.subarray(offset, offset + SAMPLE_LENGTH)) ?? 'utf8');
}

/** Title rows and decimal commas mislead a count of separators. The right one uncovers the column names. */
function delimiterOf(text: string, isHeading: IsHeading): string {
  const headingsWith = (delimiter: string) =>
    Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, preview: 30 })
      .data.flat()
      .filter(isHeading).length;
  return [',', ';', '\t', '|'].reduce((best, next) =>
    headingsWith(next) > headingsWith(best) ? next : best,
  );
}

function readText(bytes: Buffer, isHeading: IsHeading): Sheet {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Refusal('unreadable_file');

  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text, isHeading),
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      const row = filledRow(++number, data);
      if (errors.length)
        throw new Refusal('unclosed_quote', {
          row: number,
          message: `Row ${number}: a quotation mark is not closed, or text follows it.`,
        });
      if (row) rows.push(row);
      if (rows.length > MAX_ROWS || number > LAST_ROW + 1) throw new Refusal('too_many_rows');
    },
  });
  return { name: '', rows };
}

function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const request: WorkbookRequest = { bytes, maxRows: MAX_ROWS, maxUnpackedBytes: limits.importUnpackedBytes };
  return runInWorker(import.meta.url, 'workbookWorker', request, 'sheet_too_heavy');
}

/** Reads .xlsx, .csv or .txt by what the file holds, whatever its name says. */
export async function readSheets(bytes: Buffer, isHeading: IsHeading): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) throw new Refusal('old_spreadsheet');
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : [readText(bytes, isHeading)];
}
