import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Db } from './db/tables';
import { found } from './errors';
import { newId } from './ids';
import type { Transaction } from './transaction';

/** What a handler returns for an endpoint whose output is a file. */
export interface FileReply {
  bytes: Buffer;
  contentType: string;
  fileName: string;
}

// Files live in the database, so that they commit with their record and every server process sees them.
export async function storeFile(
  { db, now }: Transaction,
  bytes: Buffer,
  contentType: string,
): Promise<string> {
  const id = newId();
  await db
    .insertInto('files')
    .values({ id, contentType, sizeBytes: bytes.length, createdAt: now, bytes })
    .execute();
  return id;
}

/** A file never changes, so all who are downloading it share one copy, which goes with the last of them. */
const inMemory = new LRUCache<string, WeakRef<Buffer>>({ max: 1_000 });

/** PostgreSQL sends a file as text, which takes five times its size while it is read. */
const largeReads = new PQueue({ concurrency: 1 });
const LARGE_BYTES = 2 ** 21;

export async function readStoredFile(db: Db, id: string, fileName: string): Promise<FileReply> {
  const file = db.selectFrom('files').where('id', '=', id);
  const { contentType, sizeBytes } = found(
    await file.select(['contentType', 'sizeBytes']).executeTakeFirst(),
  );
  async function read(): Promise<Buffer> {
    const bytes = inMemory.get(id)?.deref() ?? found(await file.select('bytes').executeTakeFirst()).bytes;
    inMemory.set(id, new WeakRef(bytes));
    return bytes;
  }
  // A transaction must not wait behind a reader who waits for its connection.
  const waitsItsTurn = sizeBytes > LARGE_BYTES && !db.isTransaction;
  return {
    bytes: await (waitsItsTurn ? largeReads.add(read, { throwOnTimeout: true }) : read()),
    contentType,
    fileName,
  };
}
