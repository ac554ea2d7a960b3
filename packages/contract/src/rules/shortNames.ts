/** Titles, which can come without their full stop. */
const TITLE =
  /^(h|hj|kh|haji|hajj?ah|ust|ustd?z?h?|ustad?z(ah)?|ustad|dr|drs|dra|ir|prof|ns|pak|bapak|bu|ibu|ny|ananda)\.?$/i;
/** An initial, a word cut short with a full stop, or a usual shortening without one. */
const SHORTENED = /^\p{L}$|\.$|^(m[uo]c?h|mhd|mohd|md|abd|ach|st)$/iu;

/** Without titles, and without the father's name or the degrees at the end. `Muh.Rizki` is two words. */
function ownWords(name: string): string[] {
  const [own = ''] = name.split(/,|\s(?:bin|binti|bt)\.?\s/i);
  return (own.match(/\p{L}[^\s.]*\.?/gu) ?? []).filter((word) => !TITLE.test(word));
}

/** What a child is called: the first whole word of the name that no sibling shares, since brothers are often all Muhammad. */
export function shortName(name: string, siblingNames: readonly string[] = []): string {
  const taken = siblingNames.flatMap((sibling) => ownWords(sibling.toLowerCase()));
  return ownWords(name).find((word) => !SHORTENED.test(word) && !taken.includes(word.toLowerCase())) ?? name;
}

export function monogramLetters(name: string): string {
  const words = ownWords(name);
  return (words.length ? words : [name.trim()])
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}
