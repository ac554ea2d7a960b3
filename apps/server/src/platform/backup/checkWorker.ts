// Runs on a thread of its own: see archive.ts.
import Sqlite from 'better-sqlite3';
import { parentPort, workerData } from 'node:worker_threads';
import { damagedPages } from '../db/pages';
import { packFailure, type ThreadFailure } from '../threadFailure';

export interface CheckOrder {
  sqlitePath: string;
  /** The database to copy there first. Any message stops the copying. */
  copyOf?: string;
}
export type CheckAnswer = string[] | ThreadFailure;

const PAGES_PER_TURN = 500;

async function copy(from: string, to: string): Promise<void> {
  const stopping = new AbortController();
  parentPort?.once('message', () => stopping.abort()).unref();
  const source = new Sqlite(from, { fileMustExist: true });
  try {
    // An open read keeps one moment in view. Without it, SQLite starts the copy again after every write.
    source.exec('begin; select 1 from school');
    await source.backup(to, { progress: () => (stopping.signal.throwIfAborted(), PAGES_PER_TURN) });
    // What was written meanwhile had to stay in the log. Copying it now spares the thread that answers readers.
    source.exec('rollback; pragma wal_checkpoint(passive)');
  } finally {
    source.close();
  }
}

async function check({ sqlitePath, copyOf }: CheckOrder): Promise<string[]> {
  if (copyOf) await copy(copyOf, sqlitePath);
  return damagedPages(sqlitePath);
}

void check(workerData as CheckOrder)
  .catch(packFailure)
  .then((answer: CheckAnswer) => parentPort?.postMessage(answer));
