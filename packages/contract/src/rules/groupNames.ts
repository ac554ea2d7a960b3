/** The gaps stay, since `X IPA` and `XI PA` are two classes. */
const wordsOf = (name: string): string[] => name.toLowerCase().match(/\d+|[^\d\s./_\-‐-―]+/g) ?? [name];

/** `viii a` and `VIII-A` have one key. */
export const groupNameKey = (name: string): string => wordsOf(name).join(' ');

export const romanLevels = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII', 'XIII'];

function numberIn(word: string): number | undefined {
  if (/^\d+$/.test(word)) return Number(word);
  return romanLevels.indexOf(word.toUpperCase()) + 1 || undefined;
}

/** The first number in a class's name: 8 for `VIII-A`, `8B` and `Kelas 8`. */
export const classLevel = (name: string): number | undefined =>
  wordsOf(name)
    .map(numberIn)
    .find((level) => level !== undefined);

function sortKey(name: string): string {
  const words = wordsOf(name);
  const level = words.findIndex((word) => numberIn(word) !== undefined);
  // Only the level can be Roman: the I of `VII-I` is a letter.
  return words
    .map((word, index) =>
      index === level || /^\d/.test(word) ? String(numberIn(word)).padStart(6, '0') : word,
    )
    .join(' ');
}

/** VII before IX, and Halaqah 2 before Halaqah 10. */
export function compareGroupNames(one: string, other: string): number {
  const [a, b] = [`${sortKey(one)} \0${one}`, `${sortKey(other)} \0${other}`];
  return a < b ? -1 : Number(a > b);
}
