import { type RawBuilder, sql } from 'kysely';
import type { Db, Row, Tables } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import { editStoredResults } from '../../../platform/idempotency';
import type { Transaction } from '../../../platform/transaction';
import { touchStudents } from '../../students/records/changes';
import { ofStudent } from '../../students/records/keys';
import { touchProfilesNaming } from '../namedOn';
import { blankActivities } from './activities';
import { type Blanker, blankersFor } from './blanking';
import { eraseContacts } from './contacts';
import { blankGateLog } from './gateLog';

/** Typed text in a student's records, where a guardian may be named: "collected by Siti Rahmah, 0812…". */
const typedColumns: { [T in keyof Tables]?: (keyof Tables[T] & string)[] } = {
  permits: ['reason', 'collectedBy', 'decisionNote'],
  permitChanges: ['note', 'before', 'after'],
  securityLogs: ['visitorName', 'note'],
  healthVisits: ['complaint', 'action'],
  healthFollowUps: ['note'],
  healthNotes: ['text'],
  recitations: ['comment'],
  mentoringNotes: ['note'],
  homeroomNotes: ['note'],
  subjectDescriptions: ['description'],
  accounts: ['frozenReason'],
  payments: ['note'],
  transactions: ['note'],
  withdrawRequests: ['decisionNote'],
};
const tablesByAccount = ['transactions', 'withdrawRequests'];
const nameColumns = ['collectedBy', 'visitorName', 'before', 'after'];

async function blankColumn(
  db: Db,
  tableName: string,
  columnName: string,
  rows: RawBuilder<unknown>,
  blank: Blanker,
) {
  const [table, column] = [sql.table(tableName), sql.ref(columnName)];
  const texts = sql<{ text: string | null }>`select distinct ${column} as text from ${table} where ${rows}`;
  for (const { text } of (await texts.execute(db)).rows) {
    if (text && blank(text) !== text)
      await sql`update ${table} set ${column} = ${blank(text)} where ${rows} and ${column} = ${text}`.execute(
        db,
      );
  }
}

async function blankRecords(
  tx: Transaction,
  user: Row<'users'>,
  student: { id: string; name: string },
): Promise<void> {
  const { db } = tx;
  const studentId = student.id;
  const { inName, inProse } = blankersFor(found(user.phone), user.name, [student.name]);

  for (const [table, columns] of Object.entries(typedColumns)) {
    const rows = tablesByAccount.includes(table)
      ? sql`"accountId" in (select id from accounts where "studentId" = ${studentId})`
      : table === 'recitations'
        ? ofStudent(studentId)
        : sql`"studentId" = ${studentId}`;
    for (const column of columns)
      await blankColumn(db, table, column, rows, nameColumns.includes(column) ? inName : inProse);
  }
  await blankColumn(db, 'assessmentScores', 'comment', ofStudent(studentId), inProse);
  await blankActivities(tx, studentId, inProse);
  await touchStudents(tx, [studentId], 'roster');
  const lines = await db.selectFrom('timeline').select(['id', 'facts']).where(ofStudent(studentId)).execute();
  for (const { id, facts } of lines) {
    const blanked = JSON.stringify(JSON.parse(facts), (key, value: unknown) =>
      key === 'title' ? inProse(String(value)) : value,
    );
    if (blanked !== facts)
      await db
        .updateTable('timeline')
        .set({ facts: blanked })
        .where(ofStudent(studentId))
        .where('id', '=', id)
        .execute();
  }
}

/** Covers every student that the user was ever a guardian of, the gate log, and the answers kept for a resend. */
export async function eraseMentions(tx: Transaction, user: Row<'users'>): Promise<void> {
  const everLinked = tx.db
    .selectFrom('audit')
    .select('studentId')
    .where('userId', '=', user.id)
    .where('action', '=', 'link.removed')
    .union(tx.db.selectFrom('guardianLinks').select('studentId').where('userId', '=', user.id));
  const students = await tx.db
    .selectFrom('students')
    .select(['id', 'name'])
    .where('id', 'in', everLinked)
    .execute();
  await touchProfilesNaming(tx, user);
  for (const student of students) await blankRecords(tx, user, student);
  await eraseContacts(tx, user, students);
  await blankGateLog(tx.db, user, students);

  const { inName, inProse } = blankersFor(found(user.phone), user.name);
  await editStoredResults(tx, (field, text) =>
    nameColumns.includes(field) || field.endsWith('Name') ? inName(text) : inProse(text),
  );
}
