import { SURAH_COUNT, verseCount } from './surahs';

export interface Passage {
  surah: number;
  fromVerse: number;
  /** The surah that `toVerse` is in, if it is a later one. */
  toSurah?: number;
  toVerse: number;
}

/** First and last verse, both included, counted from 1 through the whole Quran. */
export type Span = readonly [first: number, last: number];

export const JUZ_COUNT = 30;

// prettier-ignore
const juzOpenings = [
  [1, 1], [2, 142], [2, 253], [3, 93], [4, 24], [4, 148], [5, 82], [6, 111], [7, 88], [8, 41],
  [9, 93], [11, 6], [12, 53], [15, 1], [17, 1], [18, 75], [21, 1], [23, 1], [25, 21], [27, 56],
  [29, 46], [33, 31], [36, 28], [39, 32], [41, 47], [46, 1], [51, 31], [58, 1], [67, 1], [78, 1],
] as const;

const versesBeforeSurah = [0];
for (let surah = 1, total = 0; surah <= SURAH_COUNT; surah++) {
  versesBeforeSurah.push((total += verseCount(surah)));
}

const position = (surah: number, verse: number) => (versesBeforeSurah[surah - 1] ?? 0) + verse;

export const spanOf = ({ surah, fromVerse, toSurah = surah, toVerse }: Passage): Span => [
  position(surah, fromVerse),
  position(toSurah, toVerse),
];

export const VERSE_COUNT = position(SURAH_COUNT + 1, 0);

/** The span as one passage, however many surahs it runs through. */
export function passageOf([first, last]: Span): Passage {
  const surahAt = (verse: number) => versesBeforeSurah.findIndex((before) => before >= verse);
  const [surah, toSurah] = [surahAt(first), surahAt(last)];
  return {
    surah,
    fromVerse: first - position(surah, 0),
    ...(toSurah > surah && { toSurah }),
    toVerse: last - position(toSurah, 0),
  };
}

export function juzSpan(juz: number): Span {
  const opening = (index: number) => {
    const [surah, verse] = juzOpenings[index] ?? [SURAH_COUNT + 1, 1];
    return position(surah, verse);
  };
  return [opening(juz - 1), opening(juz) - 1];
}

/** Cuts a span at surah boundaries. */
export function passagesOf([first, last]: Span): Passage[] {
  const passages: Passage[] = [];
  for (let surah = 1; surah <= SURAH_COUNT; surah++) {
    const offset = position(surah, 0);
    const fromVerse = Math.max(1, first - offset);
    const toVerse = Math.min(verseCount(surah), last - offset);
    if (fromVerse <= toVerse) passages.push({ surah, fromVerse, toVerse });
  }
  return passages;
}
