import type { DocumentKind } from '@pesantren/contract';
import { storeFile } from '../../platform/files';
import { PHOTO_TYPE } from '../../platform/photos';
import type { Work } from '../../platform/work';

/** Deletes an application's document of one kind, or all of them. */
export async function deleteDocuments(
  { db }: Work,
  applicationId: string,
  kind?: DocumentKind,
): Promise<void> {
  const fileIds = db
    .selectFrom('applicationDocuments')
    .select('fileId')
    .where((eb) => eb.and({ applicationId, kind }));
  await db.deleteFrom('files').where('id', 'in', fileIds).execute();
}

export async function replaceDocument(
  work: Work,
  applicationId: string,
  kind: DocumentKind,
  photo: Buffer,
): Promise<void> {
  await deleteDocuments(work, applicationId, kind);
  const fileId = await storeFile(work, photo, PHOTO_TYPE);
  await work.db.insertInto('applicationDocuments').values({ applicationId, kind, fileId }).execute();
}
