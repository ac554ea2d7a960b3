import headings from '../../data/surah-headings.json';
import { surahFiles } from './surahFiles';

export type Translated = Record<'id' | 'en', string>;

export interface Verse {
  number: number;
  arabic: string;
  meaning: Translated;
}

/** The source borrows three unrelated marks for the open tanwin, which only its own font draws as such. */
const openTanwin: Record<string, string> = { '\u0657': '\u08F0', '\u065E': '\u08F1', '\u0656': '\u08F2' };

const withUnicodeTanwin = (arabic: string) =>
  arabic.replace(/\u0657|\u065E|\u0656/g, (mark) => openTanwin[mark] ?? mark);

const FOOTNOTE_MARK = / ?\[?\d+\)/g;

/**
 * The source keeps the numbers of Kemenag's footnotes, as `525)`, without the notes. A mark's bracket stays
 * where it also closes an aside.
 */
function withoutNumbers(translation: string): string {
  const text = translation
    .replace(/^\d+\. /, '')
    .replace(/\s+/g, ' ')
    .replace(/(\d\))(?=\w)/g, '$1 ');
  const bare = text.replace(FOOTNOTE_MARK, '');
  return bare.split('(').length > bare.split(')').length ? text.replace(FOOTNOTE_MARK, ')') : bare;
}

export async function loadSurah(surah: number): Promise<Verse[]> {
  const load = surahFiles[surah - 1];
  if (!load) throw new RangeError(`There is no surah ${surah}.`);
  const { ar, id, en } = (await load()).default;
  return ar.map((arabic, index) => ({
    number: index + 1,
    arabic: withUnicodeTanwin(arabic),
    meaning: { id: withoutNumbers(id[index] ?? ''), en: en[index] ?? '' },
  }));
}

const AL_FATIHAH = 1;
const AT_TAUBAH = 9;

/** The line above a surah. Al-Fatihah has it as its first verse, and At-Taubah has none. */
export const loadBasmalah = async (surah: number): Promise<string | undefined> =>
  surah === AL_FATIHAH || surah === AT_TAUBAH ? undefined : (await loadSurah(AL_FATIHAH))[0]?.arabic;

export const surahHeading = (surah: number) => headings[surah - 1];

const ARABIC_ZERO = 0x0660;

/** A verse with its number in the end-of-verse ornament, which never wraps onto a line of its own. */
export const withVerseMark = ({ arabic, number }: Verse): string =>
  `${arabic}\u00A0\u06DD${String(number).replace(/\d/g, (digit) => String.fromCharCode(ARABIC_ZERO + Number(digit)))}`;
