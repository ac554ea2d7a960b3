// Runs on a thread of its own: see read.ts.
import type { ErrorCode } from '@pesantren/contract';
import Excel from 'exceljs';
import JSZip from 'jszip';
import { Readable } from 'node:stream';
import { StringDecoder } from 'node:string_decoder';
import { parentPort, workerData } from 'node:worker_threads';
import { filledRow, MAX_MERGED_CELLS, type Sheet, type SheetsAnswer } from './sheet';
import { shownNumber } from './shownNumber';

export interface WorkbookRequest {
  bytes: Uint8Array;
  maxUnpackedBytes: number;
  maxRows: number;
}

const PARTS_WITH_CELLS = /^\/?xl\/(workbook|styles|sharedStrings|worksheets\/\w+|_rels\/workbook)\.xml/;

// exceljs expands the ranges in these cell by cell, or looks for the parts that were left out.
const ignoreNodes = [
  'cols',
  'dataValidations',
  'conditionalFormatting',
  'extLst',
  'hyperlinks',
  'drawing',
  'picture',
  'tableParts',
];

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

function countMergedCells(xml: string): number {
  const ranges = [...xml.matchAll(/<mergeCell ref="([A-Z]+)(\d+):([A-Z]+)(\d+)"/g)];
  return ranges.reduce(
    (count, [, left = '', top, right = '', bottom]) =>
      count + (columnNumber(right) - columnNumber(left) + 1) * (Number(bottom) - Number(top) + 1),
    0,
  );
}

/** A copy with only the parts that hold cells. Sizes are counted while unpacking, since a zip's own figures can lie. */
async function slimmed({
  bytes,
  maxUnpackedBytes,
  maxRows,
}: WorkbookRequest): Promise<ArrayBuffer | ErrorCode> {
  const copy = new JSZip();
  let [unpackedBytes, rows] = [0, 0];
  for (const part of (await JSZip.loadAsync(bytes)).file(PARTS_WITH_CELLS)) {
    // Gathered as text: the heap goes with the thread, while small buffers would leave the process swollen.
    const decoder = new StringDecoder();
    let text = '';
    for await (const chunk of new Readable().wrap(part.nodeStream()) as AsyncIterable<Buffer>) {
      if ((unpackedBytes += chunk.length) > maxUnpackedBytes) return 'unpacks_too_large';
      text += decoder.write(chunk);
    }
    const xml = text
      // Programs built on .NET put a prefix on every tag, which exceljs does not know.
      .replace(/<(\/?)x:/g, '<$1')
      .replace(/<definedNames>.*<\/definedNames>/s, '');
    rows += xml.split('</row>').filter((row) => /<(v|is)>/.test(row)).length;
    if (rows > maxRows) return 'too_many_rows';
    if (countMergedCells(xml) > MAX_MERGED_CELLS) return 'sheet_too_heavy';
    copy.file(part.name, Buffer.from(xml));
  }
  return copy.generateAsync({ type: 'arraybuffer' });
}

function shownText(cell: Excel.Cell): string {
  const value: unknown = cell.type === Excel.ValueType.Formula ? (cell.result ?? '') : cell.value;
  if (typeof value === 'number') return shownNumber(value, cell.numFmt);
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return (value as Partial<Excel.CellErrorValue> | null)?.error ?? cell.text;
}

function readSheet(worksheet: Excel.Worksheet): Sheet {
  const sheet: Sheet = { name: worksheet.name, rows: [] };
  worksheet.eachRow((source, number) => {
    const cells: string[] = [];
    source.eachCell((cell, column) => {
      // A cell merged downwards holds for each of its rows; one merged sideways stands once.
      if (cell.master.col === cell.col) cells[column - 1] = shownText(cell.master);
    });
    const row = filledRow(number, cells);
    if (row) sheet.rows.push(row);
  });
  return sheet;
}

async function answer(request: WorkbookRequest): Promise<SheetsAnswer> {
  const copy = await slimmed(request);
  if (typeof copy === 'string') return copy;
  const { worksheets } = await new Excel.Workbook().xlsx.load(copy, { ignoreNodes });
  if (!worksheets.length) return 'unreadable_file';
  return worksheets.filter(({ state }) => !/hidden/i.test(state)).map(readSheet);
}

void answer(workerData as WorkbookRequest)
  .catch((): SheetsAnswer => 'unreadable_file')
  .then((result) => parentPort?.postMessage(result));
