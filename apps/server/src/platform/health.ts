import { randomBytes } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import type { Db } from './db/tables';
import { Refusal } from './errors';
import { logFailure } from './logging';
import type { Services } from './services';
import { writeNote } from './upkeep';

/** Socket errors; PostgreSQL's broken connection, exhausted resources and shutdown; SQLite's lock. */
const DATABASE_AWAY =
  /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P|SQLITE_BUSY)|Connection terminated|timeout exceeded when trying to connect|is not queryable/;
const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
/** SQLite reports a quota, and a full disk under its shared memory, as these. */
const DISK_FAILING = /^(EIO|EFBIG|EROFS|SQLITE_(IOERR|READONLY)|58030)/;

const ROOM_BYTES = 1024 * 1024;

const diskMessages = {
  disk_full: "The server's disk is full. Nothing can be saved until room is made.",
  disk_failing: "The server's disk can't be read or written. It may be full, or failing.",
};
type DiskFault = keyof typeof diskMessages;

export function diskFaultOf(error: unknown): DiskFault | undefined {
  const { code = '' } = error as NodeJS.ErrnoException;
  if (DISK_FULL.test(code)) return 'disk_full';
  return DISK_FAILING.test(code) ? 'disk_failing' : undefined;
}

/** Under the code that every release of the app knows to be passing, so that phones keep their unsent entries. */
const diskRefusal = (cause: DiskFault) => new Refusal('unavailable', { cause, message: diskMessages[cause] });

/** The 503 for a failure that is the disk's or the database's, and not the request's. */
export function outageOf(error: NodeJS.ErrnoException): Refusal | undefined {
  const diskFault = diskFaultOf(error);
  if (diskFault) return diskRefusal(diskFault);
  const { syscall, code, message } = error;
  const isAway = syscall === 'connect' || syscall === 'getaddrinfo' || DATABASE_AWAY.test(code ?? message);
  return isAway ? new Refusal('unavailable') : undefined;
}

/** Databases whose disk has refused a write, each with the trial write that is under way. */
const suspects = new WeakMap<Db, { trial?: Promise<void> }>();

/** Logs a failure, and keeps one of the disk in mind for `requireRoom`. */
export function noticeFailure({ db, log }: Services, where: string, error: unknown): void {
  logFailure(log, where, error);
  if (diskFaultOf(error) && !suspects.has(db)) suspects.set(db, {});
}

async function tryWriting(db: Db): Promise<void> {
  // Random, since PostgreSQL would compress anything else to nothing.
  await writeNote(db, 'ballast', randomBytes(ROOM_BYTES / 2).toString('hex'));
  await db.deleteFrom('upkeep').where('name', '=', 'ballast').execute();
  suspects.delete(db);
}

/** Fails while nothing can be saved. It writes only after a write has failed, since anyone may call it. */
export async function requireRoom({ db, location }: Services): Promise<void> {
  if ('sqlitePath' in location && location.sqlitePath !== ':memory:') {
    const { bavail, bsize } = await statfs(location.sqlitePath);
    if (bavail * bsize < ROOM_BYTES) throw diskRefusal('disk_full');
  }
  const suspect = suspects.get(db);
  if (suspect) await (suspect.trial ??= tryWriting(db).finally(() => delete suspect.trial));
}
