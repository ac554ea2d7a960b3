import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { checkoutRefOf } from '../features/money/gateway/localGateway';
import { openIdNumber } from '../features/users/identity/idNumbers';
import { DamagedData, readBackup, type Storage } from '../platform/backup/archive';
import { backupFolderOf } from '../platform/backup/automatic';
import { automaticBackupsIn } from '../platform/backup/retention';
import type { Db } from '../platform/db/tables';
import { isNotedSecret, SECRET_BYTES, type Secrets, secretsFrom } from '../platform/secrets';

const SAMPLE_ROWS = 1000;

function opens(secrets: Secrets, sealedNumber: Buffer): boolean {
  try {
    return Boolean(openIdNumber(secrets, sealedNumber));
  } catch {
    return false;
  }
}

/** By majority, since release 0.1.0 may have written a few rows under a wrong key. A PIN's hash tells nothing. */
async function fitsRecords(db: Db, secrets: Secrets): Promise<boolean | undefined> {
  const claims = await db
    .selectFrom('identityClaims')
    .select('sealedNumber')
    .where('sealedNumber', 'is not', null)
    .$narrowType<{ sealedNumber: Buffer }>()
    .orderBy('id', 'desc')
    .limit(SAMPLE_ROWS)
    .execute();
  const payments = await db
    .selectFrom('payments')
    .select(['id', 'providerRef'])
    .where('providerRef', 'is not', null)
    .orderBy('id', 'desc')
    .limit(SAMPLE_ROWS)
    .execute();
  const votes = [
    ...claims.map(({ sealedNumber }) => opens(secrets, sealedNumber)),
    ...payments.map(({ id, providerRef }) => providerRef === checkoutRefOf(secrets, id)),
  ];
  return votes.length ? votes.filter(Boolean).length * 2 >= votes.length : undefined;
}

const firstUserOf = async (db: Db) =>
  (await db.selectFrom('users').select('id').orderBy('id').limit(1).executeTakeFirst())?.id;

/** The oldest, which is the likeliest to be from before the key was changed. */
async function fitsOldestBackup(db: Db, storage: Storage, secret: Buffer): Promise<boolean | undefined> {
  const folder = backupFolderOf(storage);
  const oldest = existsSync(folder) ? (await automaticBackupsIn(folder)).at(-1) : undefined;
  if (!oldest) return undefined;
  return readBackup(storage, join(folder, oldest), async (backup) => {
    const isThisSchool = (await firstUserOf(backup.db)) === (await firstUserOf(db));
    return isThisSchool && backup.secret.length ? backup.secret.equals(secret) : undefined;
  }).catch((error: unknown) => {
    if (error instanceof DamagedData) return undefined;
    throw error;
  });
}

/** Needs only the tables of release 0.1.0, so that it can run before an upgrade. */
export async function isSchoolsSecret(db: Db, storage: Storage, secret: Buffer): Promise<boolean> {
  const secrets = secretsFrom(secret);
  const isNoted = await isNotedSecret(db, secrets);
  if (isNoted) return true;
  if (!secret.length) return false;
  // The data outranks the note, which may have been made at an upgrade when nothing could tell.
  const fits = (await fitsRecords(db, secrets)) ?? (await fitsOldestBackup(db, storage, secret));
  return fits ?? isNoted ?? secret.length === SECRET_BYTES;
}
