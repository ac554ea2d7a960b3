import { type ImportAnswers, limits, type RowRemark } from '@pesantren/contract';
import { Refusal } from '../../../platform/errors';
import { readSheets } from '../../../tools/spreadsheets/read';
import type { Sheet, SheetRow } from '../../../tools/spreadsheets/sheet';
import { badAnswer, linesOf } from './answers';
import { applyAnswers, describeColumns, type SheetColumns } from './columnAnswers';
import { dataRows } from './dataRows';
import { type Column, type Layout, readHeader } from './header';
import { type ColumnKind, columnKindOf, valueIn } from './headings';
import { hasOwnSeparators, splitShared } from './numbers';
import { clipped, Remarks } from './remarks';

export type { Column, Layout };

export const studentLayout = (meanings: readonly string[]): Layout => ({
  kindOf: columnKindOf,
  keys: ['studentNo', 'nisn'],
  keyPattern: /^\S*\d\d\d\S*$/,
  meanings,
});

/** One sheet's rows of data under their column names. */
export interface Table extends Omit<SheetColumns, 'body'> {
  byKind: Partial<Record<ColumnKind, Column>>;
  /** The column that identifies a student: the school's own number or, without one, the NISN. */
  key: Column;
  rows: SheetRow[];
}

export interface ImportFile {
  tables: Table[];
  /** Also those that gave no table, since the user may say what their columns are. */
  sheets: SheetColumns[];
  warnings: readonly RowRemark[];
}

const usualHeadings = {
  studentNo: 'student number (NIS, NIPD or NISN)',
  phone: 'phone number (No HP)',
  name: 'name (Nama)',
  subject: 'subject (Mapel, or one column named after each subject)',
  score: 'score (Nilai)',
};
export type NeededColumn = keyof typeof usualHeadings;

const TEMPLATE_SHEET = /^(contoh|example|sample|petunjuk|panduan|instructions?)\b/i;

const placeOf = (sheet?: string) => (sheet ? `The sheet "${sheet}"` : 'The file');

export const missingColumn = (column: NeededColumn, sheet?: string) =>
  new Refusal('missing_column', {
    column,
    sheet: sheet || undefined,
    message: `${placeOf(sheet)} has no column for the ${usualHeadings[column]}.`,
  });

export function ambiguousColumns(sheet: string, ...columns: Column[]): Refusal {
  const headings = columns.map(({ heading, index }) => `"${clipped(heading)}" (${index + 1})`).join(', ');
  return new Refusal('ambiguous_column', {
    headings,
    sheet: sheet || undefined,
    message: `${sheet ? `In the sheet "${sheet}", the` : 'The'} columns ${headings} mean the same thing. Rename or remove one.`,
  });
}

/** What a preview or a refusal offers the user to answer for. */
export const describeFile = (
  { sheets }: Pick<ImportFile, 'sheets'>,
  meaningOf?: Parameters<typeof describeColumns>[1],
) => ({ columns: describeColumns(sheets, meaningOf), sheets: sheets.flatMap(({ sheet }) => sheet ?? []) });

/** Adds the file's columns to a refusal that the user could settle by saying what they are. */
export function askingForColumns<T>(file: Pick<ImportFile, 'sheets'>, read: () => T): T {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Refusal) || !['missing_column', 'ambiguous_column'].includes(error.code))
      throw error;
    throw new Refusal(error.code, {
      ...error.details,
      ...describeFile(file),
      message: `${error.message} To say what a column holds, answer like "#2=studentNo" (--column on the command line, columns in the API).`,
    });
  }
}

/** The sheets that lack nothing. The others are skipped with a remark or, if none is left, refused. */
export function usableSheets<S extends Pick<SheetColumns, 'name' | 'sheet' | 'columns'>>(
  sheets: readonly S[],
  lackOf: (sheet: S) => NeededColumn | undefined,
  remarks: Remarks,
): S[] {
  const lacking = sheets.flatMap((sheet) => {
    const lack = lackOf(sheet);
    return lack ? { sheet, lack, known: sheet.columns.filter(({ kind }) => kind).length } : [];
  });
  const [likeliest] = lacking.toSorted((a, b) => b.known - a.known);
  if (likeliest && lacking.length === sheets.length)
    throw missingColumn(likeliest.lack, likeliest.sheet.name);
  for (const { sheet } of lacking) remarks.warn({ sheet: sheet.sheet, row: 1, code: 'sheet_skipped' });
  return sheets.filter((sheet) => !lacking.some((one) => one.sheet === sheet));
}

/** Several columns of scores are usual, so the grades' import sorts those out. */
function columnsByKind(sheet: string, columns: readonly Column[]): Table['byKind'] {
  const byKind: Table['byKind'] = {};
  for (const column of columns) {
    if (!column.kind || column.kind === 'score') continue;
    const rival = byKind[column.kind];
    if (rival) throw ambiguousColumns(sheet, rival, column);
    byKind[column.kind] = column;
  }
  return byKind;
}

const keysIn = (columns: readonly Column[], { keys }: Layout) =>
  [...keys, 'bothNumbers'].flatMap((key) => columns.filter(({ kind }) => kind === key));

function tableOf({ body, ...sheet }: SheetColumns, layout: Layout, remarks: Remarks): Table {
  const name = sheet.columns.find(({ kind }) => kind === 'name');
  const kept = dataRows({ ...sheet, body, name, keys: keysIn(sheet.columns, layout) }, layout, remarks);
  const { columns, rows } = splitShared(sheet.columns, kept);
  const byKind = columnsByKind(sheet.name, columns);
  if (byKind.studentNo) byKind.studentNo.hasOwnSeparators = hasOwnSeparators(byKind.studentNo, rows);
  const keys = keysIn(columns, layout);
  const key = keys.find(({ index }) => rows.some(({ cells }) => valueIn(cells, index))) ?? keys[0];
  if (!key) throw missingColumn(layout.keys[0], sheet.name);
  return { ...sheet, columns, byKind, key, rows };
}

function tablesOf(sheets: readonly SheetColumns[], layout: Layout, remarks: Remarks): Table[] {
  const keyCells = ({ columns, body }: SheetColumns) =>
    keysIn(columns, layout).flatMap(({ index }) => body.flatMap(({ cells }) => valueIn(cells, index) || []));
  const lists = sheets.filter(
    (sheet) => !TEMPLATE_SHEET.test(sheet.name) && keyCells(sheet).some((cell) => /\d/.test(cell)),
  );
  // Beside a real list, a sheet that explains the columns or shows an example is none.
  const isAside = (sheet: SheetColumns) =>
    lists.length > 0 && !lists.includes(sheet) && keyCells(sheet).length > 0;
  return usableSheets(
    sheets,
    (sheet) => (!keysIn(sheet.columns, layout).length || isAside(sheet) ? layout.keys[0] : undefined),
    remarks,
  ).map((sheet) => tableOf(sheet, layout, remarks));
}

function columnsOf({ name, rows }: Sheet, hasOthers: boolean, layout: Layout): SheetColumns {
  const header = readHeader(rows, layout);
  const width = header.body.reduce(
    (widest, { cells }) => Math.max(widest, cells.length),
    header.columns.length,
  );
  const columns = Array.from(
    { length: width },
    (_, index) => header.columns[index] ?? { index, heading: '', path: [] },
  );
  return { ...header, columns, name, sheet: hasOthers ? name : undefined };
}

export async function readImportFile(
  bytes: Buffer,
  layout: Layout,
  answers: ImportAnswers = {},
): Promise<ImportFile> {
  const filled = (await readSheets(bytes, (cell) => layout.kindOf(cell) !== undefined)).filter(
    ({ rows }) => rows.length,
  );
  const sheets = filled.map((sheet) => columnsOf(sheet, filled.length > 1, layout));
  applyAnswers(sheets, layout, answers.columns);
  const skipped = linesOf(answers.skip);
  const stranger = skipped.find((name) => !sheets.some((sheet) => sheet.name.trim() === name));
  if (stranger) throw badAnswer('skip', `The file has no sheet "${clipped(stranger)}".`);

  const remarks = new Remarks();
  const wanted = sheets.filter(({ name }) => !skipped.includes(name.trim()));
  const read = () => tablesOf(wanted, layout, remarks);
  const tables = layout.meanings ? askingForColumns({ sheets }, read) : read();

  const rowCount = tables.reduce((total, { rows }) => total + rows.length, 0);
  const sheet = tables[0]?.name || undefined;
  if (!rowCount) throw new Refusal('no_rows', { sheet, message: `${placeOf(sheet)} has no rows of data.` });
  if (rowCount > limits.importRows) throw new Refusal('too_many_rows');
  return { tables, sheets, warnings: remarks.warnings };
}
