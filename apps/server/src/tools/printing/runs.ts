import bidiFactory from 'bidi-js';

const bidi = bidiFactory();
const ARABIC = /[\u0600-\u06ff\u0750-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/;

export type Direction = 'ltr' | 'rtl';

/** Text of one script and one direction, in the order in which it is read. */
export interface Run {
  text: string;
  isArabic: boolean;
  isRightToLeft: boolean;
}

/** A paragraph runs the way its first letter does. */
export const directionOf = (paragraph: string): Direction =>
  ARABIC.test(/\p{L}/u.exec(paragraph)?.[0] ?? '') ? 'rtl' : 'ltr';

/** A line's runs from left to right. Drawn as one string, `عبد الله 85` would come out with 58. */
export function visualRuns(line: string, direction: Direction): Run[] {
  if (!ARABIC.test(line)) return [{ text: line, isArabic: false, isRightToLeft: false }];

  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs: Run[] = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const isRightToLeft = (embedding.levels[index] ?? 0) % 2 === 1;
    // Brackets face the other way in right-to-left text.
    const character = (isRightToLeft && bidi.getMirroredCharacter(line.charAt(index))) || line.charAt(index);
    const isArabic = isRightToLeft || ARABIC.test(character);
    const run = runs.at(-1);
    if (run?.isArabic === isArabic && run.isRightToLeft === isRightToLeft)
      run.text = isRightToLeft ? character + run.text : run.text + character;
    else runs.push({ text: character, isArabic, isRightToLeft });
  }
  return runs;
}
