import { limits, parseScore, type RowRemark } from '@pesantren/contract';
import { Refusal } from '../../../platform/errors';
import { readSheets } from '../../../tools/spreadsheets/read';
import type { Sheet, SheetRow } from '../../../tools/spreadsheets/sheet';
import { type ColumnKind, columnKindOf, headingKey, plainWords } from './headings';
import { clipped, Remarks } from './remarks';

const HEADER_SEARCH_ROWS = 30;

/** How the totals, notes and signatures under a table begin. */
const CLOSING_LINE =
  /^(#\s|\*|((sub|grand )?total|jumlah|jml|rata[- ]?rata|rerata|average|nilai ter\w+|mengetahui|catatan|keterangan|notes?|sumber|source|dicetak|generated|wali kelas|kepala|nip|kkm)\b|[\p{L} ]+, \d\d? \p{L}+ \d{4}$)/iu;
const TOTAL = /^((sub|grand )?total|jumlah)\b/i;

/** What a kind of file calls its columns, and which of them say whose a row is. */
export interface Layout {
  kindOf: (heading: string) => ColumnKind | undefined;
  /** The best first. */
  keys: readonly ['studentNo' | 'phone', ...ColumnKind[]];
  keyPattern: RegExp;
}

const studentLayout: Layout = {
  kindOf: columnKindOf,
  keys: ['studentNo', 'nisn'],
  keyPattern: /^\S*\d\d\d\S*$/,
};

export interface Column {
  index: number;
  heading: string;
  /** In a header of two rows, what stands over the heading, such as `Data Ayah` over `Nama`. */
  above?: string;
  kind?: ColumnKind;
}

/** One sheet's rows of data under their column names. */
export interface Table {
  /** Only in a workbook with several sheets. */
  sheet?: string;
  columns: Column[];
  byKind: Partial<Record<ColumnKind, Column>>;
  /** The column that identifies a student: the school's own number or, without one, the NISN. */
  key: Column;
  rows: SheetRow[];
}

const usualHeadings = {
  studentNo: 'student number (NIS, NIPD or NISN)',
  phone: 'phone number (No HP)',
  name: 'name (Nama)',
  subject: 'subject (Mapel, or one column named after each subject)',
  score: 'score (Nilai)',
};

export const missingColumn = (column: keyof typeof usualHeadings, sheet?: string) =>
  new Refusal('missing_column', {
    column,
    sheet,
    message: `${sheet ? `The sheet "${sheet}"` : 'The file'} has no column for the ${usualHeadings[column]}.`,
  });

export function ambiguousColumns(...columns: Column[]): Refusal {
  const headings = columns.map(({ heading, index }) => `"${clipped(heading)}" (${index + 1})`).join(', ');
  return new Refusal('ambiguous_column', {
    headings,
    message: `The columns ${headings} mean the same thing. Rename or remove one.`,
  });
}

/** The first of the top rows that names the most kinds of column. */
function findHeader(rows: readonly SheetRow[], { kindOf, keys }: Layout): number {
  const counts = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => {
    const kinds = new Set(cells.flatMap((cell) => kindOf(cell) ?? []));
    return keys.some((key) => kinds.has(key)) || kinds.has('name') ? kinds.size : 0;
  });
  return counts.indexOf(Math.max(1, ...counts));
}

/**
 * In a header of two rows, the upper one says what kind a column is, so that `Nama` under `Data Ayah`
 * is not the student's. The lower one names the subjects under `Mata Pelajaran`.
 */
function readHeader(
  { kindOf, keys }: Layout,
  upper: readonly string[],
  next: readonly string[] = [],
): { columns: Column[]; height: number } {
  const columns: Column[] = Array.from({ length: Math.max(upper.length, next.length) }, (_, index) => {
    const heading = upper[index] ?? '';
    return { index, heading, kind: kindOf(heading) };
  });
  const lower = next.map((cell, index) => (cell === upper[index] ? '' : cell));
  const identifying = columns.filter(
    ({ kind }) => keys.some((key) => key === kind) || kind === 'name' || kind === 'class',
  );
  if (identifying.some(({ index }) => lower[index]) || lower.some((cell) => parseScore(cell) !== undefined))
    return { columns, height: 1 };

  let above = '';
  lower.forEach((heading, index) => {
    // A cell that is merged sideways stands only over its first column.
    above = heading && (upper[index] || above);
    const isOverSubjects = [undefined, 'subject', 'score'].includes(columns[index]?.kind);
    if (isOverSubjects && headingKey(heading) && kindOf(heading) !== 'score')
      columns[index] = { index, heading, above };
  });
  return { columns, height: 2 };
}

function columnsByKind(columns: readonly Column[]): Table['byKind'] {
  const byKind: Table['byKind'] = {};
  for (const column of columns) {
    if (!column.kind) continue;
    const rival = byKind[column.kind];
    if (rival) throw ambiguousColumns(rival, column);
    byKind[column.kind] = column;
  }
  return byKind;
}

/** Printed tables repeat their header on each page, and often number their columns in a row under it. */
const isHeaderAgain = ({ cells }: SheetRow, key: Column, { kindOf }: Layout) =>
  kindOf(cells[key.index] ?? '') === key.kind ||
  (cells.length > 2 && cells.every((cell, index) => plainWords(cell) === String(index + 1)));

function dataRows({ sheet, key, rows }: Table, layout: Layout, remarks: Remarks): SheetRow[] {
  let isBelowTable = false;
  return rows.filter((row) => {
    if (isHeaderAgain(row, key, layout)) return false;
    const value = row.cells.find(Boolean) ?? '';
    const isStudent = layout.keyPattern.test(clipped(row.cells[key.index] ?? '')) && !TOTAL.test(value);
    isBelowTable = !isStudent && (isBelowTable || CLOSING_LINE.test(value));
    if (isBelowTable) remarks.warn({ sheet, row: row.number, code: 'row_skipped', value });
    return !isBelowTable;
  });
}

function tableOf(
  { rows }: Sheet,
  sheet: string | undefined,
  layout: Layout,
  remarks: Remarks,
): Table | undefined {
  const start = findHeader(rows, layout);
  const header = rows[start];
  if (!header) return void remarks.warn({ sheet, row: 1, code: 'sheet_skipped' });

  const { columns, height } = readHeader(layout, header.cells, rows[start + 1]?.cells);
  const byKind = columnsByKind(columns);
  const body = rows.slice(start + height);
  const keys = layout.keys.flatMap((kind) => byKind[kind] ?? []);
  const key = keys.find(({ index }) => body.some(({ cells }) => valueIn(cells, index))) ?? keys[0];
  if (!key) throw missingColumn(layout.keys[0], sheet);

  const table = { sheet, columns, byKind, key, rows: body };
  return { ...table, rows: dataRows(table, layout, remarks) };
}

/** A dash is how offices write "none". */
export const valueIn = (cells: readonly string[], index: number): string =>
  (cells[index] ?? '').replace(/^([-–—]+|n\/a|nan|null)$/i, '');

export interface ImportFile {
  tables: Table[];
  warnings: readonly RowRemark[];
}

export async function readImportFile(bytes: Buffer, layout = studentLayout): Promise<ImportFile> {
  const sheets = (await readSheets(bytes, (cell) => layout.kindOf(cell) !== undefined)).filter(
    ({ rows }) => rows.length,
  );
  const remarks = new Remarks();
  const tables = sheets.flatMap(
    (sheet) => tableOf(sheet, sheets.length > 1 ? sheet.name : undefined, layout, remarks) ?? [],
  );
  if (sheets.length && !tables.length) throw missingColumn(layout.keys[0]);

  const rowCount = tables.reduce((total, { rows }) => total + rows.length, 0);
  if (!rowCount) throw new Refusal('no_rows');
  if (rowCount > limits.importRows) throw new Refusal('too_many_rows');
  return { tables, warnings: remarks.warnings };
}
