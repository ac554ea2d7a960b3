import { audit } from '../../platform/audit';
import { onReferenced } from '../../platform/db/duplicates';
import type { Db } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { announceRosterChanges, lockRoster } from './changes';

/** What the roster entry itself brings with it, and what is left of records that were taken back. */
const belongings = [
  'memberships',
  'enrolments',
  'contacts',
  'guardianLinks',
  'notices',
  'tuitionRates',
  'spells',
  'removedMarks',
  'memorisation',
  'reportRunCards',
] as const;

async function deleteStudent(db: Db, studentId: string): Promise<void> {
  for (const table of belongings) await db.deleteFrom(table).where('studentId', '=', studentId).execute();
  const key = db.selectFrom('studentKeys').select('key').where('id', '=', studentId);
  await db.deleteFrom('timeline').where('studentKey', 'in', key).execute();
  await db.deleteFrom('studentKeys').where('id', '=', studentId).execute();
  await db
    .deleteFrom('accounts')
    .where((eb) => eb.and({ studentId, entryCount: 0 }))
    .execute();
  await db
    .deleteFrom('bills')
    .where((eb) => eb.and({ studentId, status: 'void' }))
    .execute();
  found(await db.deleteFrom('students').where('id', '=', studentId).returning('id').executeTakeFirst());
}

/** The database's foreign keys find the records, so a table that is added later protects its rows too. */
export async function removeStudent(tx: Transaction, studentId: string): Promise<void> {
  await lockRoster(tx);
  // While the links that say whom to tell are still there.
  await announceRosterChanges(tx, [studentId]);
  await deleteStudent(tx.db, studentId).catch(onReferenced('student_has_records'));
  await audit(tx, { action: 'student.removed', studentId });
}
