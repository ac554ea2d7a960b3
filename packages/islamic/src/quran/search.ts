import { distance } from 'fastest-levenshtein';
import { namedPlaces, otherSurahNames } from './otherNames';
import { JUZ_COUNT, juzSpan, passagesOf } from './passages';
import { readingsOf, soundsOf } from './spelling';
import { SURAH_COUNT, surahName, verseCount } from './surahs';
import { surahHeading } from './text';

export interface VersePointer {
  surah: number;
  verse?: number;
}

export function juzOpening(juz: number): Required<VersePointer> {
  const [first] = juz >= 1 && juz <= JUZ_COUNT ? passagesOf(juzSpan(juz)) : [];
  if (!first) throw new RangeError(`There is no juz ${juz}.`);
  return { surah: first.surah, verse: first.fromVerse };
}

const everySurah: VersePointer[] = Array.from({ length: SURAH_COUNT }, (_, index) => ({ surah: index + 1 }));

const known = [
  ...everySurah.map(({ surah }) => ({
    surah,
    names: [surahName(surah), surahHeading(surah)?.arabicName ?? [], otherSurahNames[surah] ?? []].flat(),
  })),
  ...namedPlaces,
].map(({ names, ...pointer }) => ({ pointer, sounds: names.flatMap(soundsOf) }));

const LETTERS_PER_SLIP = 3;

/** The very name first, then those that begin with it or hold it. If there is none, the nearest spellings. */
function pointersCalled(readings: string[]): VersePointer[] {
  const where = (fits: (sound: string, typed: string) => boolean) =>
    known
      .filter(({ sounds }) => sounds.some((sound) => readings.some((typed) => fits(sound, typed))))
      .map(({ pointer }) => pointer);
  let found = [
    ...where((sound, typed) => sound === typed),
    ...where((sound, typed) => sound.startsWith(typed)),
    ...where((sound, typed) => sound.includes(typed)),
  ];
  const length = Math.min(...readings.map((typed) => typed.length));
  for (let slips = 1; !found.length && slips * LETTERS_PER_SLIP < length; slips++)
    found = where((sound, typed) => distance(sound, typed) <= slips);
  return [...new Set(found)];
}

/** Words around a name, as in `Q.S. Yasin ayat 9` or `surat ke-36`. */
const FILLERS =
  /\b(q\.? ?s|(al\W?)?qur'?an(?= +s)|s(u|oo)r[ao][ht]?(ul)?|aya[ht]?|verse|ke|no)(?![a-z])|سور[ةه]|[آا]ي[ةه](?=\s*\d)/gi;
/** Beside a name: the surah's own number, in front or in brackets, and the end of a range. */
const NO_VERSE = /^[\s.:]*\d+|[([]\d+[)\]]|(\d)\s*[-–]\s*\d+/g;
const JUZ = /^\s*(juz|jus|juzu|(ال)?جزء)\W*\d/i;

// The Arabic and the Persian digits each start at a multiple of sixteen.
const withLatinDigits = (text: string) =>
  text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));

const numbersIn = (text: string) => (text.match(/\d+/g) ?? []).map(Number);

/** Takes a surah's name or number with an optional verse (`yasin`, `2:255`, `baqarah 255`), or `juz 30`. */
export function searchQuran(query: string): VersePointer[] {
  const typed = withLatinDigits(query).replace(FILLERS, '');
  const [first, second] = numbersIn(typed);
  if (JUZ.test(typed)) return first && first <= JUZ_COUNT ? [juzOpening(first)] : [];

  const readings = readingsOf(typed);
  const isNamed = readings.every(Boolean);
  if (!isNamed && first === undefined) return /[^\s.]/.test(typed) ? [] : everySurah;
  const found = isNamed ? pointersCalled(readings) : everySurah.filter(({ surah }) => surah === first);
  const verse = isNamed ? numbersIn(typed.replace(NO_VERSE, '$1')).pop() : second;
  if (verse === undefined) return found;
  return found
    .filter((pointer) => !pointer.verse && verse >= 1 && verse <= verseCount(pointer.surah))
    .map(({ surah }) => ({ surah, verse }));
}
