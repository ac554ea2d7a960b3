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

export async function readStoredFile(db: Db, id: string, fileName: string): Promise<FileReply> {
  const file = await db
    .selectFrom('files')
    .select(['bytes', 'contentType'])
    .where('id', '=', id)
    .executeTakeFirst();
  return { ...found(file), fileName };
}
