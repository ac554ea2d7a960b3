const ERASED = '***';

export type Blanker = (text: string) => string;

const TITLES =
  'ibu|bu|bunda|umi|ummi|mama|bapak|pak|bpk|ayah|abi|abah|haji|hajjah|hj|h|kh|kyai|kiai|nyai|ustadz?ah|ustadz?|ustazah|ustaz|ust|ny|tn|sdri?|mbak|mas|drs?|dra|ir|prof';
const LEADING_TITLES = new RegExp(`^((${TITLES})(\\.\\s*|\\s+))+`, 'i');
/** Words that stand beside a name without being part of it. */
const BESIDE_A_NAME = new RegExp(
  `^(${TITLES}|dan|dengan|bersama|dari|wali|ortu|orang|ibunya|ayahnya|ibunda|keluarga|suami|istri|bin|binti|dkk|tamu|hp|wa|[sm]\\.\\p{L}+)$`,
  'iu',
);

const literal = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&').replace(/\s+/g, '\\s+');
const wholeWords = (pattern: string) =>
  new RegExp(`(?<![\\p{L}\\p{N}])(?:${pattern})(?![\\p{L}\\p{N}])`, 'giu');

/** A name of one word, such as Hari or Indah, is also an everyday word, so sentences keep it. */
const isFullName = (name: string) => /\s/.test(name);

/** As the user typed it, and without titles and degrees: Hj. Siti Rahmah, S.Pd is Siti Rahmah at the gate. */
function spellingsOf(name: string): string[] {
  const bare = name.replace(/,.*/s, '').replace(LEADING_TITLES, '').trim();
  return [name, ...(isFullName(bare) ? [bare] : [])].filter(Boolean);
}

/** Whether the word before or after a mention makes it part of someone else's name: Siti Rahmah Putri. */
function isInLongerName(text: string, start: number, end: number): boolean {
  const before = /(?<!\p{L})(\p{Lu}\p{L}*) +$/u.exec(text.slice(0, start));
  const after = /^ +(\p{Lu}(?:\.\p{L})?\p{L}*)/u.exec(text.slice(end));
  return [before, after].some((word) => word && !BESIDE_A_NAME.test(word[1] ?? ''));
}

/** Blanks the number, however it was typed. */
export function numberBlanker(phone: string): Blanker {
  const digits = [...phone.replace(/^\+(62)?/, '')].join('[ .()-]*');
  const pattern = wholeWords(`(?:(?:\\+?62|0|\\+)[ (-]*)?${digits}`);
  return (text) => text.replace(pattern, ERASED);
}

/** Each blanks the number and the name, in its kind of text. A child's name may hold the parent's, and stays. */
export function blankersFor(phone: string, name: string, studentNames: readonly string[] = []) {
  const blankNumber = numberBlanker(phone);
  const spellings = spellingsOf(name);
  const holders = studentNames.filter((held) => spellings.some(({ length }) => held.length >= length));
  const pattern = wholeWords(
    `(${holders.map(literal).join('|') || '(?!)'})|${spellings.map(literal).join('|')}`,
  );

  const blanker =
    (isSpared?: typeof isInLongerName): Blanker =>
    (text) =>
      blankNumber(text).replace(pattern, (mention, student: string | undefined, at: number, whole: string) =>
        !mention || student || isSpared?.(whole, at, at + mention.length) ? mention : ERASED,
      );
  return {
    /** A field that names someone who came for the user's child. */
    inName: blanker(),
    /** A field that may name anybody. */
    inAnyName: blanker(isInLongerName),
    inProse: isFullName(name) ? blanker() : blankNumber,
  };
}

export const mentions = (text: string, name: string): boolean => wholeWords(literal(name)).test(text);
