import { limits } from '@pesantren/contract';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../../platform/errors';
import { runInWorker } from '../../platform/threads';
import type { PageRequest } from './htmlWorker';
import type { OldWorkbookRequest } from './oldWorkbookWorker';
import { filledRow, LAST_ROW, type Sheet, type SheetRow } from './sheet';
import type { WorkbookRequest } from './workbookWorker';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
const EXCEL_XML = /^\s*<[^]*<(\w+:)?Workbook\b/;
const PAGE = /^\s*<[^]*<(html|body|table|style)\b|^\s*<(html|table)\b/i;
const SAMPLE_LENGTH = 32 * 1024;
/** Titles, headings and totals come on top of the rows of data, which the caller counts exactly. */
const MAX_ROWS = limits.importRows + 1_000;

type IsHeading = (cell: string) => boolean;

function decode(bytes: Buffer): string {
  // chardet takes seconds over megabytes, so it gets the part around the first byte that is not ASCII.
  const offset = Math.max(0, bytes.findIndex((byte) => byte > 127) - SAMPLE_LENGTH / 2);
  return iconv.decode(bytes, chardet.detect(bytes.subarray(offset, offset + SAMPLE_LENGTH)) ?? 'utf8');
}

/**
 * Title rows and decimal commas mislead a count of separators. The right one uncovers the column names or, where
 * none is known, divides the most rows.
 */
function delimiterOf(text: string, isHeading: IsHeading): string {
  const trials = ['\t', ';', '|', ','].map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, preview: 30 });
    const dividedRows = data.filter((cells) => cells.length > 1).length;
    return { delimiter, headings: data.flat().filter(isHeading).length, dividedRows };
  });
  return trials.sort((a, b) => b.headings - a.headings || b.dividedRows - a.dividedRows)[0]?.delimiter ?? ',';
}

function readText(text: string, isHeading: IsHeading): Sheet {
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

const readOnThread = (name: `${string}Worker`, request: WorkbookRequest | OldWorkbookRequest | PageRequest) =>
  runInWorker<Sheet[]>(import.meta.url, name, request, 'sheet_too_heavy');

/** Goes by what the file holds, whatever its name says: many programs save a web page or XML as .xls. */
export async function readSheets(bytes: Buffer, isHeading: IsHeading): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  const maxRows = MAX_ROWS;
  if (signature === OLD_OFFICE_SIGNATURE)
    return readOnThread('oldWorkbookWorker', { content: bytes, maxRows });
  if (signature === ZIP_SIGNATURE)
    return readOnThread('workbookWorker', { bytes, maxRows, maxUnpackedBytes: limits.importUnpackedBytes });

  const text = decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Refusal('unreadable_file');
  const start = text.slice(0, SAMPLE_LENGTH);
  if (EXCEL_XML.test(start)) return readOnThread('oldWorkbookWorker', { content: text.trim(), maxRows });
  if (PAGE.test(start)) return readOnThread('htmlWorker', { html: text, maxRows });
  return [readText(text, isHeading)];
}
