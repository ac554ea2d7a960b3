import Sqlite from 'better-sqlite3';

/**
 * Takes a lock that the system frees when the process ends, however it ends, and returns how to free
 * it sooner. Returns nothing if it is taken. Node has no such call, so this borrows SQLite's.
 * Keep the result: the lock goes when that is collected.
 */
export function tryLockFile(path: string): (() => void) | undefined {
  const holder = new Sqlite(path, { timeout: 0 });
  try {
    holder.exec('pragma journal_mode = memory; begin immediate');
    return () => void holder.close();
  } catch (error) {
    holder.close();
    if ((error as NodeJS.ErrnoException).code === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}
