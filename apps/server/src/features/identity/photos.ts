import { DAY_MS, later } from '@pesantren/contract';
import type { Db } from '../../platform/db/tables';
import { storeFile } from '../../platform/files';
import { PHOTO_TYPE } from '../../platform/photos';
import type { Services } from '../../platform/services';
import { transact, type Work } from '../../platform/work';
import { lockUser } from '../auth/users';

const UNSUBMITTED_PHOTO_MS = DAY_MS;

export const photoOf = (db: Db, userId: string) =>
  db.selectFrom('identityPhotos').select('fileId').where('userId', '=', userId);

export async function deletePhoto({ db }: Work, userId: string): Promise<void> {
  await db.deleteFrom('files').where('id', 'in', photoOf(db, userId)).execute();
}

export async function replacePhoto(work: Work, userId: string, photo: Buffer): Promise<void> {
  await deletePhoto(work, userId);
  const fileId = await storeFile(work, photo, PHOTO_TYPE);
  await work.db.insertInto('identityPhotos').values({ userId, fileId, uploadedAt: work.now }).execute();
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
    await transact(services, null, async (work) => {
      // The user may be submitting it at this very moment.
      await lockUser(work, userId);
      if (await selectAbandoned(work.db, work.now).where('userId', '=', userId).executeTakeFirst())
        await deletePhoto(work, userId);
    });
  }
}
