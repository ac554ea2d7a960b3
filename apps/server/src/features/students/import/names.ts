import { limits } from '@pesantren/contract';
import { plainWords } from './headings';
import { type NameWord, nameWord, nameWords } from './nameWords';

/**
 * - `same`: the same words, however they are spelt.
 * - `likely`: a part was added, dropped, shortened or mistyped, and what they share tells children apart.
 * - `possible`: nothing contradicts, but a sibling or a namesake would fit as well.
 */
export type Likeness = 'same' | 'likely' | 'possible' | 'different';

const FATHER = /\s(?:bin|binti|bt)\.?\s/i;
const VOWEL_PAIRS = ['ao', 'ou', 'ae', 'ei'];
/** In shorter words a vowel makes another name: Doni, Dani and Deni. */
const LOOSE_VOWELS_FROM = 5;
/** In shorter words one more letter makes another name: Naila and Nabila. */
const DROPPED_LETTER_FROM = 7;

/** What is left of two texts without the start and the end that they share. */
function difference(first: string, second: string) {
  const shortest = Math.min(first.length, second.length);
  let [start, end] = [0, 0];
  while (start < shortest && first[start] === second[start]) start++;
  while (start + end < shortest && first.at(-1 - end) === second.at(-1 - end)) end++;
  const [one = '', other = ''] = [first, second].map((text) => text.slice(start, text.length - end));
  const isSwap = one.length === 2 && other === one.charAt(1) + one.charAt(0);
  return {
    isSlip: isSwap || (one.length <= 1 && other.length <= 1),
    isSwap,
    isInside: start > 0 && end > 0,
  };
}

/** Whether one character was changed, added or dropped, or two neighbours were swapped. */
export const differByOneSlip = (first: string, second: string): boolean => difference(first, second).isSlip;

/** The last letter must agree, since it often tells a brother from a sister. */
const soundAlike = (first: string, second: string) =>
  first === second ||
  (first.length === second.length &&
    first.length >= LOOSE_VOWELS_FROM &&
    first.at(-1) === second.at(-1) &&
    [...first].every(
      (letter, at) => letter === second[at] || VOWEL_PAIRS.includes([letter, second[at]].sort().join('')),
    ));

const isRespelling = (first: NameWord, second: NameWord) =>
  first.sounds.some((sound) => second.sounds.some((other) => soundAlike(sound, other)));

const shortens = (short: NameWord, full: NameWord) =>
  short.isShortened && full.letters.startsWith(short.letters);

function isTypo({ letters: first }: NameWord, { letters: second }: NameWord, isSure: boolean): boolean {
  const { isSlip, isSwap, isInside } = difference(first, second);
  if (!isSlip || !isInside) return false;
  const longest = Math.max(first.length, second.length);
  return (
    !isSure ||
    (isSwap ? longest > LOOSE_VOWELS_FROM : first.length !== second.length && longest >= DROPPED_LETTER_FROM)
  );
}

/** The ways in which two words can be one, the surest first. */
const pairings = {
  respelt: isRespelling,
  mistyped: (first, second) => isTypo(first, second, true),
  shortened: (first, second) => shortens(first, second) || shortens(second, first),
  doubtful: (first, second) => isTypo(first, second, false),
} satisfies Record<string, (first: NameWord, second: NameWord) => boolean>;

/** Makes one word of Nur Aini if the other name has Nuraini. */
function joinedLike(others: readonly NameWord[], words: readonly NameWord[]): NameWord[] {
  const joined: NameWord[] = [];
  for (const word of words) {
    const last = joined.at(-1);
    const both = last && !last.isShortened && !word.isShortened && nameWord(last.letters + word.letters);
    if (both && others.some((other) => isRespelling(both, other))) joined.splice(-1, 1, both);
    else joined.push(word);
  }
  return joined;
}

function pairWords(shorter: readonly NameWord[], longer: readonly NameWord[]) {
  const pairs: { word: NameWord; other: NameWord; how: keyof typeof pairings }[] = [];
  for (const how of Object.keys(pairings) as (keyof typeof pairings)[]) {
    for (const word of shorter.filter((word) => !pairs.some((pair) => pair.word === word))) {
      const other = longer.find(
        (other) => !pairs.some((pair) => pair.other === other) && pairings[how](word, other),
      );
      if (other) pairs.push({ word, other, how });
    }
  }
  return pairs;
}

function compareOwnNames(first: string, second: string): Likeness {
  // A cell can hold megabytes.
  const [ones = [], others = []] = [first, second].map((name) => nameWords(name.slice(0, limits.nameLength)));
  const [shorter = [], longer = []] = [joinedLike(others, ones), joinedLike(ones, others)].sort(
    (a, b) => a.length - b.length,
  );
  const pairs = pairWords(shorter, longer);
  if (pairs.length < shorter.length || pairs.every(({ how }) => how === 'shortened')) return 'different';

  const isWhole = pairs.length === longer.length;
  if (isWhole && pairs.every(({ how }) => how === 'respelt')) return 'same';
  if (pairs.some(({ how }) => how === 'doubtful')) return 'possible';

  const telling = pairs.filter(
    ({ word, other, how }) => how !== 'shortened' && !word.isCommon && !word.isShortened && !other.isCommon,
  );
  // A last part alone may be the family's: Siregar, and Ali Siregar.
  const callName = longer.find(({ isCommon, isShortened }) => !isCommon && !isShortened);
  const startsAlike = pairs.some(({ other }) => other === longer[0] || other === callName);
  return telling.length >= (startsAlike ? 1 : 2) ? 'likely' : 'possible';
}

/** How sure it is that two Indonesian names are one child's. */
export function compareNames(first: string, second: string): Likeness {
  if (plainWords(first) === plainWords(second)) return 'same';
  const [own = '', father] = first.split(FATHER);
  const [otherOwn = '', otherFather] = second.split(FATHER);
  if (father && otherFather && compareOwnNames(father, otherFather) === 'different') return 'different';
  return compareOwnNames(own, otherOwn);
}

/** Whether the names alone show that it is one child. */
export const namesAgree = (first: string, second: string): boolean =>
  ['same', 'likely'].includes(compareNames(first, second));
