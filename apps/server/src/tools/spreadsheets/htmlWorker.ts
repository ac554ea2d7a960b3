// Runs on a thread of its own: see read.ts.
import { Parser } from 'htmlparser2';
import { parentPort, workerData } from 'node:worker_threads';
import { filledRow, LAST_COLUMN, MAX_MERGED_CELLS, type Sheet, type SheetsAnswer } from './sheet';

export interface PageRequest {
  html: string;
  maxRows: number;
}

const UNSEEN = ['style', 'script', 'title', 'xml'];
const LINE_BREAK = /^(br|p|div|h\d|caption|center|li)$/;

const spanOf = (typed?: string) => Math.max(1, parseInt(typed ?? '') || 1);

/** All of a page's tables as one sheet, with the text between them as title rows, which is how Excel opens it. */
function readPage({ html, maxRows }: PageRequest): SheetsAnswer {
  const sheet: Sheet = { name: '', rows: [] };
  let cells: string[] = [];
  /** By column: the cell that is merged downwards, and the last row that it covers. */
  let merges: { text: string; lastRow: number }[] = [];
  let cell: { columns: number; rows: number } | undefined;
  let [text, number, mergedCells, isUnseen] = ['', 1, 0, false];
  let refusal: 'too_many_rows' | 'sheet_too_heavy' | undefined;

  function refuse(code: typeof refusal) {
    refusal ??= code;
    parser.pause();
  }
  const isCovered = (column: number) => (merges[column]?.lastRow ?? 0) >= number;

  function endCell() {
    if (!cell) return;
    while (isCovered(cells.length)) cells.push(merges[cells.length]?.text ?? '');
    for (let at = 0; at < cell.columns && cells.length < LAST_COLUMN; at++) {
      if (cell.rows > 1) merges[cells.length] = { text: at ? '' : text, lastRow: number + cell.rows - 1 };
      cells.push(at ? '' : text);
    }
    if ((mergedCells += cell.columns * cell.rows - 1) > MAX_MERGED_CELLS) refuse('sheet_too_heavy');
    [cell, text] = [undefined, ''];
  }

  function endRow() {
    endCell();
    merges.forEach((merge, column) => isCovered(column) && (cells[column] ??= merge.text));
    const row = filledRow(number++, cells);
    if (row && sheet.rows.push(row) > maxRows) refuse('too_many_rows');
    cells = [];
  }

  function endLine() {
    if (cell) return void (text += ' ');
    if (text.trim() && !cells.length) cells.push(text);
    if (text.trim()) endRow();
    text = '';
  }

  const parser = new Parser({
    onopentag(name, { colspan, rowspan }) {
      if (UNSEEN.includes(name)) isUnseen = true;
      else if (name === 'table' || LINE_BREAK.test(name)) endLine();
      else if (name === 'td' || name === 'th')
        [cell, text] = [{ columns: spanOf(colspan), rows: spanOf(rowspan) }, ''];
    },
    ontext(part) {
      if (!isUnseen) text += part;
    },
    onclosetag(name) {
      if (UNSEEN.includes(name)) isUnseen = false;
      else if (name === 'td' || name === 'th') endCell();
      else if (name === 'tr') endRow();
      else if (name === 'table') merges = [];
      else if (LINE_BREAK.test(name)) endLine();
    },
  });
  parser.end(html);
  return refusal ?? [sheet];
}

parentPort?.postMessage(readPage(workerData as PageRequest));
