import { type Application, type DocumentKind, limits } from '@pesantren/contract';
import { lock } from '../../platform/db/lock';
import { Refusal } from '../../platform/errors';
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

/** Anyone can make an account and apply, so what nobody has paid for or taken up has limited room. */
export async function checkDocumentRoom(
  tx: Transaction,
  { userId, periodId, feePaidAt }: Application,
): Promise<void> {
  await lock(tx, 'application-documents');
  const untouched = tx.db
    .selectFrom('applications')
    .innerJoin('applicationDocuments', 'applicationId', 'applications.id')
    .innerJoin('files', 'files.id', 'fileId')
    .select((eb) => eb.fn.sum<number | string | null>('sizeBytes').as('bytes'))
    .where('status', 'in', ['draft', 'submitted']);
  const exceeds = async (documents: typeof untouched, limitBytes: number) =>
    Number((await documents.executeTakeFirstOrThrow()).bytes) > limitBytes;

  const limitBytes = limits.documentBytesPerAccount;
  if (
    await exceeds(
      untouched.where((eb) => eb.and({ userId, periodId })),
      limitBytes,
    )
  )
    throw new Refusal('documents_too_large', { limitBytes });
  if (!feePaidAt && (await exceeds(untouched.where('feePaidAt', 'is', null), limits.unpaidDocumentBytes)))
    throw new Refusal('no_room_for_documents');
}
