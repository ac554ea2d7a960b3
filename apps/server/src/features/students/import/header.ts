import { limits } from '@pesantren/contract';
import type { SheetRow } from '../../../tools/spreadsheets/sheet';
import { type ColumnKind, isAboutOthers, isMereGroup, plainWords } from './headings';

const SEARCH_ROWS = 30;
/** Above the row with the most column names, and again below it. */
const MOST_FURTHER_ROWS = 4;
/** A larger number under a heading is a pass mark, not the count of a test. */
const HIGHEST_COUNTER = 30;
const NUMBER = /^\d[\d.,/]*$/;

/** What a kind of file calls its columns, and which of them say whose a row is. */
export interface Layout {
  kindOf: (heading: string) => ColumnKind | undefined;
  /** The best first. */
  keys: readonly ['studentNo' | 'phone', ...ColumnKind[]];
  keyPattern: RegExp;
  /** What a user may say that a column holds. */
  meanings?: readonly string[];
}

export interface Column {
  index: number;
  heading: string;
  /** Every heading over the column, from the top: `Data Ayah`, then `Nama`. */
  path: string[];
  kind?: ColumnKind;
  /** What the user says that it holds. */
  told?: string;
  /** It was split off a column of both NIS and NISN. */
  isShared?: boolean;
  /** Its numbers have separators that no spreadsheet would put there. */
  hasOwnSeparators?: boolean;
}

export interface Header {
  titles: SheetRow[];
  headerRows: SheetRow[];
  columns: Column[];
  body: SheetRow[];
}

const identifies = (kind: ColumnKind | undefined, { keys }: Layout) =>
  kind === 'name' || kind === 'bothNumbers' || keys.some((key) => key === kind);

export const numbersTheColumns = (cells: readonly string[]) =>
  cells.length > 2 && cells.every((cell, index) => plainWords(cell) === String(index + 1));

/** The first of the top rows that names the most kinds of column. */
function findNames(rows: readonly SheetRow[], layout: Layout): number {
  const counts = rows.slice(0, SEARCH_ROWS).map(({ cells }) => {
    const kinds = new Set(cells.flatMap((cell) => layout.kindOf(cell) ?? []));
    if (![...kinds].some((kind) => identifies(kind, layout))) return 0;
    // `Nama : Hasan` and `Kelas : VII` above the table.
    const isTitle = !layout.keys.some((key) => kinds.has(key)) && cells.some((cell) => /^:|:$/.test(cell));
    return isTitle ? 1 : kinds.size + 1;
  });
  return counts.indexOf(Math.max(1, ...counts));
}

/** Where no heading is known: the table starts at the first wide row, which is a header unless it holds numbers. */
function guessNames(rows: readonly SheetRow[]): { at: number; isHeader: boolean } {
  const widths = rows.slice(0, SEARCH_ROWS).map(({ cells }) => cells.filter(Boolean).length);
  const at = widths.findIndex((width) => width > Math.max(...widths) * 0.6);
  return { at, isHeader: !rows[at]?.cells.some((cell) => NUMBER.test(cell)) };
}

/** 1, 2, 3 under `Ulangan Harian`. */
const areCounters = (numbers: readonly string[]) =>
  numbers.length > 1 && numbers.every((cell, at) => cell === '1' || +cell === Number(numbers[at - 1]) + 1);

function lastHeaderRow(rows: readonly SheetRow[], at: number, own: readonly number[], { kindOf }: Layout) {
  const names = rows[at]?.cells ?? [];
  let last = at;
  for (const [offset, { cells }] of rows.slice(at + 1, at + 1 + MOST_FURTHER_ROWS).entries()) {
    const isHeading = (index: number, cell = cells[index]) =>
      !cell ||
      kindOf(cell) ||
      kindOf(`${names[index]} ${cell}`) ||
      cell === names[index] ||
      /^kkm\b/i.test(cell);
    if (numbersTheColumns(cells) || !own.every((index) => isHeading(index))) break;
    const isMerged = own.some((index) => cells[index] === names[index]);
    const numbers = cells.filter((cell) => NUMBER.test(cell));
    if (isMerged || !numbers.length || areCounters(numbers)) last = at + 1 + offset;
  }
  return last;
}

/** A title starts at the left or has a colon. A row of groups leaves the students' own columns alone. */
function firstHeaderRow(rows: readonly SheetRow[], at: number, own: readonly number[], layout: Layout) {
  const isGroups = (row?: SheetRow, below?: SheetRow) =>
    row &&
    below?.number === row.number + 1 &&
    row.cells.every((cell, index) => {
      if (!cell || cell === below.cells[index]) return true;
      if (cell.replace(/kkm\s*:/i, '').includes(':')) return false;
      const isOverOwn = index <= (own[0] ?? 0) || own.includes(index);
      const isOthers = index > (own[0] ?? 0) && isAboutOthers(cell);
      return !isOverOwn || isOthers || isMereGroup(cell) || identifies(layout.kindOf(cell), layout);
    });
  let first = at;
  while (at - first < MOST_FURTHER_ROWS && isGroups(rows[first - 1], rows[first])) first--;
  return first;
}

/** A cell that is merged downwards is repeated or blank, and one merged sideways stands over its first column. */
function pathsOf(headerRows: readonly SheetRow[]): string[][] {
  const width = Math.max(0, ...headerRows.map(({ cells }) => cells.length));
  let left: string[] = [];
  return Array.from({ length: width }, (_, index) => {
    const labels = headerRows.map(({ cells }, level) => {
      const cell = cells[index] ?? '';
      const isPassMark = level > 0 && NUMBER.test(cell) && parseInt(cell) > HIGHEST_COUNTER;
      return isPassMark || cell === headerRows[level - 1]?.cells[index]
        ? ''
        : cell.slice(0, limits.textLength);
    });
    const groupLevels = Math.min(labels.findIndex(Boolean), left.findLastIndex(Boolean));
    left = labels.map((label, level) => (level < groupLevels ? (left[level] ?? '') : label));
    return left.filter(Boolean);
  });
}

/** `Induk` under `Nomor`, and `Nama` under `Data Santri`, but not `Nama` under `Data Ayah`. */
function kindUnder(path: readonly string[], { kindOf, keys }: Layout): ColumnKind | undefined {
  if (path.length < 2 || path.some(isAboutOthers)) return kindOf(path.join(' '));
  const own = path.filter((label, level) => level === path.length - 1 || !isMereGroup(label));
  const leaf = kindOf(path.at(-1) ?? '');
  return keys.find((key) => key === leaf) ?? kindOf(own.join(' ')) ?? kindOf(path.slice(-2).join(' '));
}

function readColumns(headerRows: readonly SheetRow[], names: readonly string[], layout: Layout): Column[] {
  const columns = pathsOf(headerRows).map((path, index): Column => ({
    index,
    path,
    heading: path.at(-1) ?? '',
    kind: kindUnder(path, layout),
  }));
  const sure = new Set(columns.map(({ kind }) => kind));
  // A known name also holds under a title or over a hint, unless it stands over the subjects.
  return columns.map((column) => {
    const heading = names[column.index] ?? '';
    const kind = layout.kindOf(heading);
    const isGroup = kind === 'score' || (kind === 'subject' && heading !== column.heading);
    if (column.kind || !kind || sure.has(kind) || isGroup || column.path.some(isAboutOthers)) return column;
    return { ...column, heading, kind };
  });
}

/** Divides a sheet into titles, a header of any number of rows, and the rest. */
export function readHeader(rows: readonly SheetRow[], layout: Layout): Header {
  const known = findNames(rows, layout);
  const { at, isHeader } = known < 0 ? guessNames(rows) : { at: known, isHeader: true };
  if (!isHeader) return { titles: rows.slice(0, at), headerRows: [], columns: [], body: rows.slice(at) };

  const names = rows[at]?.cells ?? [];
  const own = names.flatMap((cell, index) =>
    (known < 0 ? index < 2 : identifies(layout.kindOf(cell), layout)) ? index : [],
  );
  const [first, last] = [firstHeaderRow(rows, at, own, layout), lastHeaderRow(rows, at, own, layout)];
  const headerRows = rows.slice(first, last + 1);
  return {
    titles: rows.slice(0, first),
    headerRows,
    columns: readColumns(headerRows, names, layout),
    body: rows.slice(last + 1),
  };
}
