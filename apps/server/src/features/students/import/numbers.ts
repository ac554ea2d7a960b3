import type { SheetRow } from '../../../tools/spreadsheets/sheet';
import type { Column } from './header';
import { plainWords, valueIn, withPlainDashes } from './headings';

const LONGEST_CELL = 100;
const THOUSANDS = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const SEPARATED = /^\d+([.,' ]\d+)+$/;
const GAP = String.raw`[\s/|;,&()-]`;
// A spreadsheet may have dropped the NISN's zeros before the two were joined.
const NISN_LAST = new RegExp(String.raw`^(?:(?<nis>.*?)${GAP}+)?(?<nisn>\d{8,10})\)?$`);
const NISN_FIRST = new RegExp(String.raw`^(?<nisn>\d{8,10})(?:${GAP}+(?<nis>.*?)\)?)?$`);

/** `24017.0` and `24.017,00`. Two decimals alone, as in `2024.00`, could be the school's own. */
export const withoutDecimals = (number: string): string =>
  number.replace(/^(\d+)[.,]0$|^(\d{5,}|[1-9]\d{0,2}(?:[.,]\d{3})+)[.,]00?$/, '$1$2');

/** `24.017` is how a spreadsheet shows 24017. */
export const withoutThousands = (number: string): string =>
  THOUSANDS.test(number) ? number.replace(/\D/g, '') : number;

/** Beside `2024.018`, the dot in `24.017` is the school's own. */
export const hasOwnSeparators = ({ index }: Column, rows: readonly SheetRow[]): boolean =>
  rows.some(({ cells }) => {
    const number = withoutDecimals((cells[index] ?? '').slice(0, LONGEST_CELL));
    return SEPARATED.test(number) && !THOUSANDS.test(number);
  });

/** A cell that can't be divided counts as the NISN too, which makes it a fault. */
function splitNumbers(cell: string, isNisnFirst: boolean): [nis: string, nisn: string] {
  const text = withPlainDashes(cell.slice(0, LONGEST_CELL))
    .replace(/\bnisn?\b\s*[:.]?\s*|['‘’]/gi, '')
    .replace(/^[\s/|-]+|[\s/|-]+$/g, '');
  if (/^\d+$/.test(text)) return text.length === 10 ? ['', text] : [text, ''];
  const patterns = isNisnFirst ? [NISN_FIRST, NISN_LAST] : [NISN_LAST, NISN_FIRST];
  const readings = patterns.map((pattern) => pattern.exec(text)?.groups);
  const best = readings.find((numbers) => numbers?.nisn?.length === 10) ?? readings.find(Boolean);
  if (best) return [best.nis ?? '', best.nisn ?? ''];
  return /[\s/|;&]/.test(text) ? [text, text] : [text, ''];
}

/** Makes two columns of one that holds both numbers, such as `NIS/NISN`. A column of its own comes first. */
export function splitShared(columns: readonly Column[], rows: readonly SheetRow[]) {
  const shared = columns.find(({ kind }) => kind === 'bothNumbers');
  if (!shared) return { columns: [...columns], rows: [...rows] };
  const isNisnFirst = /^(no|nomor)?nisn/.test(plainWords(shared.heading));
  const added = (['studentNo', 'nisn'] as const).flatMap((kind, at): Column[] =>
    columns.some((column) => column.kind === kind)
      ? []
      : [{ ...shared, index: columns.length + at, kind, isShared: true }],
  );
  return {
    columns: [...columns, ...added],
    rows: rows.map(({ number, cells }) => ({
      number,
      cells: [
        ...columns.map(({ index }) => cells[index] ?? ''),
        ...splitNumbers(valueIn(cells, shared.index), isNisnFirst),
      ],
    })),
  };
}
