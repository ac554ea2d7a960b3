import { sql } from 'kysely';
import { covers } from '../../access/teaching';
import { lock } from '../../platform/db/lock';
import type { Db, Row } from '../../platform/db/tables';
import type { Transaction } from '../../platform/transaction';
import { lockRoster } from '../students/changes';
import { assessedScores } from '../students/records/assessed';
import { touchStudents } from '../students/records/changes';

const tiedTo = (db: Db, userId: string) => [
  db.selectFrom('guardianLinks').select('studentId').where('userId', '=', userId),
  db
    .selectFrom('assignments as a')
    .innerJoin('memberships as m', (join) => join.on(covers()))
    .select('m.studentId')
    .where('a.userId', '=', userId)
    .where('a.role', '=', 'lead'),
];

/** The records that a profile shows with their author's name. */
const signedBy = (db: Db, userId: string) => [
  db.selectFrom('healthVisits').select('studentId').where('staffId', '=', userId),
  db.selectFrom('healthFollowUps').select('studentId').where('staffId', '=', userId),
  db
    .selectFrom('permits')
    .select('studentId')
    .where((eb) => eb.or({ requestedBy: userId, approvedBy: userId })),
  db.selectFrom('permitChanges').select('studentId').where('actorId', '=', userId),
  db
    .selectFrom('securityLogs')
    .select('studentId')
    .where('recordedBy', '=', userId)
    .where('permitId', 'is not', null)
    .$narrowType<{ studentId: string }>(),
  db
    .selectFrom('mentoringNotes')
    .select('studentId')
    .where('mentorId', '=', userId)
    .where('sharedWith', '=', 'family'),
  assessedScores(db)
    .select('k.id as studentId')
    .where('a.teacherId', '=', userId)
    .where('comment', 'is not', null),
];

/** Outdates the profiles that show this user's name, and no others. `user` is as she was before the change. */
export async function touchProfilesNaming(tx: Transaction, user: Row<'users'>): Promise<void> {
  // Or a student who joins her group, or gets a score or another record of hers, before the commit would be missed.
  await lockRoster(tx);
  await lock(tx, 'subjects');
  // Unlike `lock`, this waits for new rows that refer to her.
  if (tx.engine === 'postgres') await sql`select from users where id = ${user.id} for update`.execute(tx.db);
  // Searching the records takes a while, and someone who is only now signing up has made none.
  const isNew = !user.pinHash && !user.name;
  const studentIds: string[] = [];
  for (const query of [...tiedTo(tx.db, user.id), ...(isNew ? [] : signedBy(tx.db, user.id))])
    for (const { studentId } of await query.distinct().execute()) studentIds.push(studentId);
  await touchStudents(tx, studentIds, 'roster');
}
