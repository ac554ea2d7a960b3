/** One word of a person's name, in the forms that let two spellings of it be compared. */
export interface NameWord {
  letters: string;
  /** An apostrophe is written as k or left out, so Ma’ruf has two. */
  sounds: string[];
  /** An initial, or cut short with a full stop. */
  isShortened: boolean;
  /** So many children have it that it tells none apart. */
  isCommon: boolean;
}

/** In this order: the old Dutch spelling, then the ways in which Arabic is written in Latin letters. */
const respellings: [RegExp, string][] = [
  [/oe|oo|ou|w|^o/g, 'u'],
  [/dj/g, 'j'],
  [/tj/g, 'c'],
  [/(?<=hr|[dtskg]h|dl|q)o$|[ao]h$/g, 'a'],
  [/s[yhj]|ts|z(?![aeiouyzh])/g, 's'],
  [/[kc]h/g, 'h'],
  [/(?<=[dtgz])h/g, ''],
  [/dl/g, 'd'],
  [/dz/g, 'z'],
  [/ph|v/g, 'f'],
  [/q/g, 'k'],
  [/ee|ie$|y/g, 'i'],
  [/(\p{L})\1+/gu, '$1'],
];

const soundOf = (letters: string) =>
  respellings.reduce((sound, [pattern, spelling]) => sound.replace(pattern, spelling), letters);

const commonWords = Object.entries({
  muhammad: /^(m[uo][ck]?h([ae]m+[ae][dt])?|mhd|md)$/,
  ahmad: /^a[ck]?h(m[ae][dt])?$/,
  abdul: /^abd((u|oe?|e)[lrs])?$/,
  siti: /^(sit+[iy]|st)$/,
  nur: /^n(u|o[eo]?)r$/,
  nurul: /^nurul$/,
  sri: /^sri$/,
  putra: /^pute?ra$/,
  putri: /^pute?ri$/,
  al: /^[ae]l$/,
});

export function nameWord(typed: string): NameWord {
  const letters = typed.replace(/['.]/g, '');
  const [common] = commonWords.find(([, pattern]) => pattern.test(letters)) ?? [];
  return {
    letters,
    sounds: (common ? [common] : [letters, typed.replace(/'/g, 'k')]).map(soundOf),
    isShortened: !common && /^\p{L}$|\.$/u.test(typed),
    isCommon: Boolean(common),
  };
}

/** Abdurrahman and Abdul Rahman are one name. */
const JOINED_ABDUL = /\babd[uo](?:l|([rsndtz])(?=\1))?(?=\p{L}{3})/gu;

export function nameWords(name: string): NameWord[] {
  const plain = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[‘’`ʼʻʿʾ]/g, "'")
    .replace(JOINED_ABDUL, 'abdul ');
  return (plain.match(/[\p{L}\p{N}][\p{L}\p{N}']*\.?/gu) ?? []).map(nameWord);
}
