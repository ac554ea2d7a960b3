import Sqlite from 'better-sqlite3';

export const isCorruption = (error: unknown): boolean =>
  /^SQLITE_(CORRUPT|NOTADB)/.test((error as NodeJS.ErrnoException).code ?? '');

/** Reads a SQLite file from end to end, which holds up its thread, and describes any damage. */
export function damagedPages(sqlitePath: string): string[] {
  const database = new Sqlite(sqlitePath, { fileMustExist: true });
  try {
    const lines = database.prepare<[], string>('pragma integrity_check').pluck().all();
    return lines.filter((line) => line !== 'ok');
  } catch (error) {
    if (isCorruption(error)) return [(error as Error).message];
    throw error;
  } finally {
    database.close();
  }
}
