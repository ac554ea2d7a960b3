import { limits, type Relation, type Student } from '@pesantren/contract';
import { audit } from '../../platform/audit';
import { prepared } from '../../platform/db/prepared';
import type { Db } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Work } from '../../platform/work';
import { sendNotice } from '../notices/send';
import { lockStudents, touchStudents } from '../records/changes';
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

/** Returns false, and changes nothing, if the user is linked already. */
export async function addGuardian(
  work: Work,
  student: Pick<Student, 'id' | 'name'>,
  userId: string,
  relation: Relation,
): Promise<boolean> {
  const studentId = student.id;
  await lockStudents(work, [studentId]);
  const others = (await guardiansOf(work.db, studentId)).map((guardian) => guardian.userId);
  if (others.includes(userId)) return false;
  if (others.length >= limits.guardiansPerStudent) throw new Refusal('too_many_guardians');

  await work.db
    .insertInto('guardianLinks')
    .values({ id: newId(), userId, studentId, relation, consentedAt: work.now, createdAt: work.now })
    .execute();
  await audit(work, { action: 'link.added', studentId, userId, detail: { relation } });
  await touchStudents(work, [studentId], 'guardians');
  await sendNotice(work, others, {
    kind: 'guardian_linked',
    path: `students/${studentId}/summary`,
    about: { student, permission: 'guardians' },
  });
  work.emit([userId], 'me:changed', {});
  return true;
}

/** The code is reissued, since the former guardian still knows it. */
export async function removeGuardian(work: Work, studentId: string, userId: string): Promise<void> {
  found(
    await work.db
      .deleteFrom('guardianLinks')
      .where('studentId', '=', studentId)
      .where('userId', '=', userId)
      .returning('id')
      .executeTakeFirst(),
  );
  await reissueCode(work, studentId);
  await audit(work, { action: 'link.removed', studentId, userId });
  await touchStudents(work, [studentId], 'guardians');
  work.emit([userId], 'me:changed', {});
}
