// Runs on a thread of its own: see read.ts.
import { type CellObject, read, SSF, type WorkSheet } from '@e965/xlsx';
import { parentPort, workerData } from 'node:worker_threads';
import { filledRow, LAST_COLUMN, MAX_MERGED_CELLS, type Sheet, type SheetsAnswer } from './sheet';
import { shownNumber } from './shownNumber';

export interface OldWorkbookRequest {
  /** A binary .xls, or the text of Excel 2003's XML. */
  content: Uint8Array | string;
  maxRows: number;
}

/** From the day zero of Excel for Windows to that of old Macs. */
const DAYS_TO_1904 = 1462;

function shownText({ t: type, v: value, z: pattern, w: text }: CellObject, is1904: boolean): string {
  if (type !== 'n' || typeof value !== 'number') return text ?? String(value ?? '');
  const format = typeof pattern === 'string' ? pattern : undefined;
  if (!format || !SSF.is_date(format)) return shownNumber(value, format);
  return shownNumber(value + (is1904 ? DAYS_TO_1904 : 0), 'yyyy-mm-dd');
}

function readSheet(name: string, source: WorkSheet, is1904: boolean): Sheet {
  const grid = (source['!data'] ?? []).map((cells) =>
    cells?.slice(0, LAST_COLUMN).map((cell) => cell && shownText(cell, is1904)),
  );
  // A cell merged downwards holds for each of its rows; one merged sideways stands once.
  for (const { s: start, e: end } of source['!merges'] ?? [])
    for (let row = start.r + 1; row <= end.r; row++)
      (grid[row] ??= [])[start.c] = grid[start.r]?.[start.c] ?? '';
  return { name, rows: grid.flatMap((cells, index) => filledRow(index + 1, cells ?? []) ?? []) };
}

function answer({ content, maxRows }: OldWorkbookRequest): SheetsAnswer {
  const { SheetNames, Sheets, Workbook } = read(content, {
    type: typeof content === 'string' ? 'string' : 'array',
    dense: true,
    cellNF: true,
    cellFormula: false,
  });
  const visible = SheetNames.flatMap((name, index) =>
    Sheets[name] && !Workbook?.Sheets?.[index]?.Hidden ? { name, source: Sheets[name] } : [],
  );
  const mergedCells = visible
    .flatMap(({ source }) => source['!merges'] ?? [])
    .reduce((count, { s, e }) => count + (e.r - s.r + 1) * (e.c - s.c + 1), 0);
  if (mergedCells > MAX_MERGED_CELLS) return 'sheet_too_heavy';
  const sheets = visible.map(({ name, source }) => readSheet(name, source, !!Workbook?.WBProps?.date1904));
  if (sheets.reduce((count, { rows }) => count + rows.length, 0) > maxRows) return 'too_many_rows';
  return sheets.length ? sheets : 'old_spreadsheet';
}

try {
  parentPort?.postMessage(answer(workerData as OldWorkbookRequest));
} catch {
  parentPort?.postMessage('old_spreadsheet' satisfies SheetsAnswer);
}
