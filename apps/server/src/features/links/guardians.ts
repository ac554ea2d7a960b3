import { limits, type Relation, type Student } from '@pesantren/contract';
import { refuseReviewAccount } from '../../access/reviewAccount';
import { audit } from '../../platform/audit';
import { prepared } from '../../platform/db/prepared';
import type { Db } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Transaction } from '../../platform/transaction';
import { sendNotice } from '../notices/send';
import { lockStudents, touchStudents } from '../students/records/changes';
import { reissueCode } from './codes';

const selectGuardians = prepared(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('guardianLinks')
    .innerJoin('users', 'users.id', 'guardianLinks.userId')
    .select(['userId', 'name', 'phone', 'relation', 'guardianLinks.createdAt as linkedAt'])
    .where('guardianLinks.studentId', '=', studentId)
    .orderBy('guardianLinks.id'),
);

export const guardiansOf = (db: Db, studentId: string) => selectGuardians(db, { studentId });

async function correctRelation(tx: Transaction, studentId: string, userId: string, relation: Relation) {
  await tx.db
    .updateTable('guardianLinks')
    .set({ relation })
    .where((eb) => eb.and({ studentId, userId }))
    .execute();
  await audit(tx, { action: 'link.corrected', studentId, userId, detail: { relation } });
  await touchStudents(tx, [studentId], 'guardians');
}

/** Returns false if the user is linked already, and then changes only the relation. */
export async function addGuardian(
  tx: Transaction,
  student: Pick<Student, 'id' | 'name'>,
  userId: string,
  relation: Relation,
): Promise<boolean> {
  const studentId = student.id;
  await refuseReviewAccount(tx.db, userId);
  await lockStudents(tx, [studentId]);
  const guardians = await guardiansOf(tx.db, studentId);
  const linked = guardians.find((guardian) => guardian.userId === userId);
  if (linked && linked.relation !== relation) await correctRelation(tx, studentId, userId, relation);
  if (linked) return false;
  const others = guardians.map((guardian) => guardian.userId);
  if (others.length >= limits.guardiansPerStudent) throw new Refusal('too_many_guardians');

  await tx.db
    .insertInto('guardianLinks')
    .values({ id: newId(), userId, studentId, relation, consentedAt: tx.now, createdAt: tx.now })
    .execute();
  await audit(tx, { action: 'link.added', studentId, userId, detail: { relation } });
  await touchStudents(tx, [studentId], 'guardians');
  await sendNotice(tx, others, {
    kind: 'guardian_linked',
    path: `students/${studentId}/summary`,
    about: { student, permission: 'guardians' },
  });
  tx.emit([userId], 'me:changed', {});
  return true;
}

/** The code is reissued, since the former guardian still knows it. */
export async function removeGuardian(tx: Transaction, studentId: string, userId: string): Promise<void> {
  found(
    await tx.db
      .deleteFrom('guardianLinks')
      .where('studentId', '=', studentId)
      .where('userId', '=', userId)
      .returning('id')
      .executeTakeFirst(),
  );
  await reissueCode(tx, studentId);
  await audit(tx, { action: 'link.removed', studentId, userId });
  await touchStudents(tx, [studentId], 'guardians');
  tx.emit([userId], 'me:changed', {});
}
