import type { ErrorCode } from '@pesantren/contract';

export interface SheetRow {
  /** As the spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

/** The rows that hold anything, each cell as the text that a person sees. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

/** What a reader on its own thread posts. */
export type SheetsAnswer = Sheet[] | ErrorCode;

/** Excel's own last row. */
export const LAST_ROW = 1_048_576;
/** Far past any roster or ledger, and it keeps a stray cell at the sheet's edge from costing memory. */
export const LAST_COLUMN = 500;
/** Readers make an object of every cell that a merge covers. */
export const MAX_MERGED_CELLS = 500_000;

/** Most cells are such, and a file can have millions. */
const PLAIN = /^[\w.,-]*$/;

/** Drops what can't be seen, and the two marks that make Excel keep a number as text: `'007` and `="007"`. */
const tidy = (cell = '') =>
  PLAIN.test(cell)
    ? cell
    : cell
        .normalize()
        .replace(/[\p{Cf}\p{Cs}\p{Noncharacter_Code_Point}]/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .replace(/^['‘’`](?=\d)|^="(.*)"$/, '$1');

export function filledRow(number: number, raw: readonly (string | undefined)[]): SheetRow | undefined {
  const cells = [...raw.slice(0, LAST_COLUMN)].map((cell) => tidy(cell));
  cells.length = cells.findLastIndex(Boolean) + 1;
  return cells.length ? { number, cells } : undefined;
}
