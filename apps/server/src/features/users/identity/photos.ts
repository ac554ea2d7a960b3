import { DAY_MS, later } from '@pesantren/contract';
import type { Db } from '../../../platform/db/tables';
import { storeFile } from '../../../platform/files';
import { PHOTO_TYPE } from '../../../platform/photos';
import type { Services } from '../../../platform/services';
import { transact, type Transaction } from '../../../platform/transaction';
import { lockUser } from '../accounts';

const UNSUBMITTED_PHOTO_MS = DAY_MS;

export const photoOf = (db: Db, userId: string) =>
  db.selectFrom('identityPhotos').select('fileId').where('userId', '=', userId);

export async function deletePhoto({ db }: Transaction, userId: string): Promise<void> {
  await db.deleteFrom('files').where('id', 'in', photoOf(db, userId)).execute();
}

export async function replacePhoto(tx: Transaction, userId: string, photo: Buffer): Promise<void> {
  await deletePhoto(tx, userId);
  const fileId = await storeFile(tx, photo, PHOTO_TYPE);
  await tx.db.insertInto('identityPhotos').values({ userId, fileId, uploadedAt: tx.now }).execute();
}

const selectAbandoned = (db: Db, now: string) =>
  db
    .selectFrom('identityPhotos')
    .innerJoin('users', 'users.id', 'userId')
    .select('userId')
    .where('identityStatus', '<>', 'pending')
    .where('uploadedAt', '<=', later(now, -UNSUBMITTED_PHOTO_MS));

export async function dropUnsubmittedPhotos(services: Services): Promise<void> {
  for (const { userId } of await selectAbandoned(services.db, services.clock.now()).execute()) {
    await transact(services, null, async (tx) => {
      // The user may be submitting it at this very moment.
      await lockUser(tx, userId);
      if (await selectAbandoned(tx.db, tx.now).where('userId', '=', userId).executeTakeFirst())
        await deletePhoto(tx, userId);
    });
  }
}
