import type { FileColumn } from '@pesantren/contract';
import { answersIn, badAnswer } from './answers';
import type { Column, Header, Layout } from './header';
import { isColumnKind, plainWords } from './headings';
import { clipped } from './remarks';

const SAMPLES = 3;
const LONGEST_KEY = 100;

/** A sheet with its columns, each under the key by which an answer names it. */
export interface SheetColumns extends Header {
  name: string;
  /** The name, in a workbook with several sheets. */
  sheet?: string;
}

/** A column goes by its headings or, where those are missing or repeated, by its number: `#3`, or `Kelas 7#3`. */
export function columnKeys({ sheet = '', columns }: Pick<SheetColumns, 'sheet' | 'columns'>) {
  const counts = new Map<string, number>();
  const wordsOf = ({ path }: Column) => plainWords(path.join(''));
  for (const words of columns.map(wordsOf)) counts.set(words, (counts.get(words) ?? 0) + 1);
  return (column: Column): string => {
    const [headings, words] = [column.path.join(' '), wordsOf(column)];
    const isTelling = words && counts.get(words) === 1 && headings.length <= LONGEST_KEY;
    return isTelling ? headings : `${sheet}#${column.index + 1}`;
  };
}

const isNamed = ({ index, path }: Column, sheet: string, key: string) =>
  key === `#${index + 1}` ||
  key === `${sheet}#${index + 1}` ||
  (plainWords(key) !== '' && !/#\d+$/.test(key) && plainWords(key) === plainWords(path.join('')));

/** What the user says of a column replaces what its heading says, and what any other heading claims. */
export function applyAnswers(
  sheets: readonly SheetColumns[],
  { meanings = [] }: Layout,
  text?: string,
): void {
  for (const [key, meaning] of answersIn(text)) {
    if (!meanings.includes(meaning))
      throw badAnswer(
        'columns',
        `Write "COLUMN=MEANING", with one of these meanings: ${meanings.join(', ')}.`,
      );
    const named = sheets.flatMap(({ name, columns }) =>
      columns.filter((column) => isNamed(column, name, key)),
    );
    if (!named.length)
      throw badAnswer(
        'columns',
        `The file has no column "${clipped(key)}". Give its heading, or a number like #3.`,
      );
    for (const column of named)
      Object.assign(column, { told: meaning, kind: isColumnKind(meaning) ? meaning : undefined });
  }
  for (const { columns } of sheets) {
    const taken = new Set(columns.map(({ told }) => told));
    for (const column of columns)
      if (!column.told && column.kind && column.kind !== 'score' && taken.has(column.kind))
        Object.assign(column, { told: 'ignore', kind: undefined });
  }
}

const MOST_COLUMNS = 200;
const SAMPLED_ROWS = 50;

/** The columns that a user can answer for. Sheets with the same headings share them. */
export function describeColumns(
  sheets: readonly SheetColumns[],
  meaningOf: (column: Column) => string | undefined = ({ told, kind }) => told ?? kind,
): FileColumn[] {
  const described = new Map<string, FileColumn>();
  for (const { sheet, columns, body } of sheets) {
    const keyOf = columnKeys({ sheet, columns });
    for (const column of columns) {
      const key = keyOf(column);
      if (described.has(key) || described.size >= MOST_COLUMNS) continue;
      const cells = body.slice(0, SAMPLED_ROWS).flatMap(({ cells }) => cells[column.index] || []);
      const [heading, samples] = [clipped(column.path.join(' · ')), cells.slice(0, SAMPLES).map(clipped)];
      if (heading || samples.length)
        described.set(key, {
          key,
          sheet,
          number: column.index + 1,
          heading,
          samples,
          meaning: meaningOf(column),
        });
    }
  }
  return [...described.values()];
}
