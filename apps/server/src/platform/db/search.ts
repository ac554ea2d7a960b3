import { sql } from 'kysely';

/** Whether a column holds the typed text. Letter case is ignored for A to Z, on both engines. */
export function contains(column: string, typed: string) {
  const folded = typed.replace(/[A-Z]/g, (letter) => letter.toLowerCase()).replace(/[!%_]/g, '!$&');
  return sql<boolean>`lower(${sql.ref(column)}) like ${`%${folded}%`} escape '!'`;
}
