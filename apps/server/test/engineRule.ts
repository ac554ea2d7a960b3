import { readFileSync } from 'node:fs';

/** Code that speaks to the engine itself. */
const ENGINE_FILE = /\/(platform|migrations)\/|\/postgres\.[^/]*$/;
/** Money, where only PostgreSQL lets transactions overlap. Its simulation there takes half a minute. */
const MONEY_FILE = /\/features\/money\/(?!simulation)/;
/** Calls made at once, or a word to say so. */
const ENGINE_WORDS = /Promise\.all|outcomesOf\(|tally\(|PostgreSQL/;

/** The lines of the statement that starts at `line`, by their indentation. */
function statementAt(text, line) {
  const [first, ...rest] = text.split('\n').slice(line - 1);
  const indent = first.search(/\S/);
  const end = rest.findIndex((next) => /^\s*\w/.test(next) && next.search(/\S/) <= indent);
  return [first, ...rest.slice(0, end < 0 ? undefined : end)].join('\n');
}

/** Whether the test that starts at `line`, or without one any test of the file, runs on PostgreSQL in `npm test`. */
export function dependsOnEngine(path, line) {
  if (ENGINE_FILE.test(path)) return true;
  if (!MONEY_FILE.test(path)) return false;
  const text = readFileSync(path, 'utf8');
  return ENGINE_WORDS.test(line ? statementAt(text, line) : text);
}
