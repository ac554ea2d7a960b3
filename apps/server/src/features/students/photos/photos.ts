import { sql } from 'kysely';
import type { StudentView, Viewer } from '../../../access/students';
import { isTaughtBy } from '../../../access/teaching';
import { audit } from '../../../platform/audit';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, touchStudents } from '../records/changes';

const selectPhotoId = prepared(['studentId'], (db, { studentId }) =>
  db.selectFrom('studentPhotos').select('id').where('studentId', '=', studentId),
);

export const photoIdOf = async (db: Db, studentId: string): Promise<string | undefined> =>
  (await selectPhotoId(db, { studentId }))[0]?.id;

export const findPhoto = (db: Db, studentId: string) =>
  db.selectFrom('studentPhotos').selectAll().where('studentId', '=', studentId).executeTakeFirst();

/** An admin may, and so may the lead of any group that the student is in today. */
export async function mayChangePhoto({ db, caller }: Viewer, { id, roles }: StudentView): Promise<boolean> {
  if (roles.includes('admin')) return true;
  if (!roles.includes('teacher')) return false;
  const led = db
    .selectFrom('students')
    .select('id')
    .where('id', '=', id)
    .where(isTaughtBy(caller.id, undefined, sql`a.role = 'lead'`));
  return Boolean(await led.executeTakeFirst());
}

async function recordPhotoChange(tx: Transaction, studentId: string, verb: string): Promise<void> {
  await audit(tx, { action: `photo.${verb}`, studentId });
  await touchStudents(tx, [studentId], 'roster');
}

/** The same portrait again is no change, so an upload whose reply was lost can be repeated. */
export async function savePhoto(
  tx: Transaction,
  studentId: string,
  portrait: Buffer,
  source: string | null = null,
): Promise<void> {
  await lockStudents(tx, [studentId]);
  const stored = await findPhoto(tx.db, studentId);
  const id = stored && portrait.equals(stored.bytes) ? stored.id : newId();
  const photo = { id, source, bytes: portrait };
  await tx.db
    .insertInto('studentPhotos')
    .values({ studentId, ...photo })
    .onConflict((conflict) => conflict.column('studentId').doUpdateSet(photo))
    .execute();
  if (id !== stored?.id) await recordPhotoChange(tx, studentId, stored ? 'changed' : 'added');
}

export async function removePhoto(tx: Transaction, studentId: string): Promise<void> {
  await lockStudents(tx, [studentId]);
  const removed = await tx.db
    .deleteFrom('studentPhotos')
    .where('studentId', '=', studentId)
    .returning('id')
    .executeTakeFirst();
  if (removed) await recordPhotoChange(tx, studentId, 'removed');
}
