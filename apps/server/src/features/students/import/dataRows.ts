import type { SheetRow } from '../../../tools/spreadsheets/sheet';
import { type Column, type Layout, numbersTheColumns } from './header';
import { withPlainDashes } from './headings';
import { clipped, type Remarks } from './remarks';
import type { SheetColumns } from './columnAnswers';

/** How the totals, notes and signatures under a table begin. */
const CLOSING_LINE =
  /^(#\s|\*|((sub|grand )?total|jumlah|jml|rata[- ]*rata|rerata|average|nilai ter\w+|mengetahui|catatan|keterangan|notes?|sumber|source|dicetak|generated|wali kelas|guru (mapel|mata|bidang|pengampu)|kepala|nip|kkm)\b|[\p{L} ]+, \d\d? \p{L}+ \d{4}$)/iu;
const TOTAL = /^((sub|grand )?total|jumlah)\b/i;

const EXAMPLE = String.raw`(contoh|cth|example|sample|misal(nya)?|e\.g|ex(?=[.:]))\b`;
/** In a row's first cell, its number or its name. */
const STARTS_AS_EXAMPLE = new RegExp(String.raw`^\W*${EXAMPLE}|[([]${EXAMPLE}`, 'i');
/** In any cell, such as a column of notes. */
const MARKS_AN_EXAMPLE = new RegExp(
  String.raw`^\W*(baris |data |ini )?${EXAMPLE}(\W*$| (pengisian|data)\b|.*\b(hapus|dihapus|delete)\b)`,
  'i',
);
const HINT = /^\W*(wajib|harus|isi|isikan|diisi|opsional|required|optional)\b/i;

interface Keyed extends Pick<SheetColumns, 'sheet' | 'headerRows' | 'body'> {
  keys: readonly Column[];
  name?: Column;
}

/** The rows that are no repeated header, template's example, total, note or signature. */
export function dataRows({ sheet, headerRows, body, keys, name }: Keyed, layout: Layout, remarks: Remarks) {
  const headerLines = new Set(headerRows.map(({ cells }) => cells.join()));
  // Printed tables repeat their header on each page, and often number their columns in a row under it.
  const isHeaderAgain = ({ cells }: SheetRow) =>
    keys.some(({ index, kind }) => layout.kindOf(cells[index] ?? '') === kind) ||
    headerLines.has(cells.join()) ||
    numbersTheColumns(cells);

  let isBelowTable = false;
  return body.filter((row) => {
    if (isHeaderAgain(row)) return false;
    const cells = row.cells.map(clipped);
    const value = cells.find(Boolean) ?? '';
    const numbers = keys.map(({ index }) => cells[index] ?? '');
    const example =
      [value, ...numbers, (name && cells[name.index]) ?? ''].find((cell) => STARTS_AS_EXAMPLE.test(cell)) ??
      cells.find((cell) => MARKS_AN_EXAMPLE.test(cell)) ??
      numbers.find((cell) => HINT.test(cell));
    if (example) return remarks.warn({ sheet, row: row.number, code: 'example_skipped', value: example });

    const isStudent =
      numbers.some((cell) => layout.keyPattern.test(cell.replace(/(?<=\d)\W+(?=\d)/g, ''))) &&
      !TOTAL.test(value);
    isBelowTable = !isStudent && (isBelowTable || CLOSING_LINE.test(withPlainDashes(value)));
    if (isBelowTable) remarks.warn({ sheet, row: row.number, code: 'row_skipped', value });
    return !isBelowTable;
  });
}
