import { readFileSync } from 'node:fs';

/** Code that speaks to the engine itself. */
const ENGINE_FILE = /\/(platform|migrations)\/|\/postgres\.[^/]*$/;
/** Commands and the demo, which run queries that their features' own tests repeat. */
const SAME_ON_BOTH = /\/src\/(cli|demo)\//;
/** Calls made at once, text search, paging, whole-database reads, or a word to say so. */
const ENGINE_WORDS = /Promise\.all|outcomesOf\(|tally\(|search|cursor|dumpOf\(|ledgerFaults\(|PostgreSQL/i;

/** The lines of the statement that starts at `line`, by their indentation. */
function statementAt(text, line) {
  const [first, ...rest] = text.split('\n').slice(line - 1);
  const indent = first.search(/\S/);
  const end = rest.findIndex((next) => /^\s*\w/.test(next) && next.search(/\S/) <= indent);
  return [first, ...rest.slice(0, end < 0 ? undefined : end)].join('\n');
}

/** Whether the test that starts at `line`, or without one any test of the file, could end otherwise on PostgreSQL. */
export function dependsOnEngine(path, line) {
  if (ENGINE_FILE.test(path)) return true;
  if (SAME_ON_BOTH.test(path)) return false;
  const text = readFileSync(path, 'utf8');
  return ENGINE_WORDS.test(line ? statementAt(text, line) : text);
}
