import type { DocumentKind } from '@pesantren/contract';
import { storeFile } from '../../platform/files';
import { PHOTO_TYPE } from '../../platform/photos';
import type { Transaction } from '../../platform/transaction';

/** Deletes an application's document of one kind, or all of them. */
export async function deleteDocuments(
  { db }: Transaction,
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
  tx: Transaction,
  applicationId: string,
  kind: DocumentKind,
  photo: Buffer,
): Promise<void> {
  await deleteDocuments(tx, applicationId, kind);
  const fileId = await storeFile(tx, photo, PHOTO_TYPE);
  await tx.db.insertInto('applicationDocuments').values({ applicationId, kind, fileId }).execute();
}
