const SEPARATORS = /(\s*[,;/&|+]\s*|\s(?:dan|and)\s)/i;
const SPACES = /(\s)/;
/** A name spans at most this many pieces. */
const LONGEST_NAME = 8;

type Finder<Item> = (name: string) => Item | undefined;

/** Takes the longest known name each time, since a name may itself hold a separator: `VII/A`. */
function takeNames<Item>(text: string, separators: RegExp, find: Finder<Item>) {
  // The separators stay, at the odd places.
  const pieces = text.split(separators);
  const items: Item[] = [];
  const unknown: string[] = [];
  for (let start = 0; start < pieces.length; start += 2) {
    const first = pieces[start]?.trim();
    if (!first) continue;
    let end = Math.min(pieces.length - 1, start + 2 * (LONGEST_NAME - 1));
    let item = find(pieces.slice(start, end + 1).join(''));
    while (item === undefined && end > start) item = find(pieces.slice(start, (end -= 2) + 1).join(''));
    if (item === undefined) unknown.push(first);
    else items.push(item);
    start = end;
  }
  return { items, unknown };
}

/** What a cell lists, and the names in it that are not known. */
export const readList = <Item>(cell: string, find: Finder<Item>) => takeNames(cell, SEPARATORS, find);

/** The same where names may be on lines of their own, which reach the import with only a space between them. */
export function readLines<Item>(cell: string, find: Finder<Item>) {
  const { items, unknown } = readList(cell, find);
  const retried = unknown.map((text) => ({ text, ...takeNames(text, SPACES, find) }));
  return {
    items: [...items, ...retried.flatMap((line) => (line.unknown.length ? [] : line.items))],
    unknown: retried.flatMap((line) => (line.unknown.length ? line.text : [])),
  };
}
