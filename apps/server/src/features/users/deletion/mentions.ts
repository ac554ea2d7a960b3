import { type RawBuilder, sql } from 'kysely';
import { contains } from '../../../platform/db/search';
import type { Db, Row, Tables } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';

const ERASED = '***';

/** Typed text in a student's records, where a guardian may be named: "collected by Siti Rahmah, 0812…". */
const typedColumns: { [T in keyof Tables]?: (keyof Tables[T] & string)[] } = {
  permits: ['reason', 'collectedBy', 'decisionNote'],
  securityLogs: ['visitorName', 'note'],
  healthVisits: ['complaint', 'action'],
  activities: ['title', 'note'],
  mentoringNotes: ['note'],
  homeroomNotes: ['note'],
  accounts: ['frozenReason'],
  payments: ['note'],
  transactions: ['note'],
  withdrawRequests: ['decisionNote'],
};
const tablesByAccount = ['transactions', 'withdrawRequests'];
const nameColumns = ['collectedBy', 'visitorName'];

type Blanker = (text: string) => string;

const literal = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&').replace(/\s+/g, '\\s+');
const wholeWords = (pattern: string) => `(?<![\\p{L}\\p{N}])(?:${pattern})(?![\\p{L}\\p{N}])`;

/** Blanks the name, and the number however it was typed. */
function blanker(phone: string, name = '', studentName = ''): Blanker {
  const digits = [...phone.replace(/^\+(62)?/, '')].join('[ .()-]*');
  const mentions = [`(?:(?:\\+?62|0|\\+)[ (-]*)?${digits}`];
  if (name) mentions.push(literal(name));
  // A child's name may hold the parent's, and must stay.
  if (name && studentName.length >= name.length) mentions.unshift(`(${literal(studentName)})`);
  const pattern = new RegExp(wholeWords(mentions.join('|')), 'giu');
  return (text) =>
    text.replace(pattern, (mention, student: unknown) => (mention === student ? mention : ERASED));
}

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
  { db }: Transaction,
  user: Row<'users'>,
  student: { id: string; name: string },
): Promise<void> {
  const studentId = student.id;
  const blankName = blanker(found(user.phone), user.name, student.name);
  // A name of one word, such as Hari or Indah, is also an everyday word, so sentences keep it.
  const blankProse = /\s/.test(user.name) ? blankName : blanker(found(user.phone));

  for (const [table, columns] of Object.entries(typedColumns)) {
    const rows = tablesByAccount.includes(table)
      ? sql`"accountId" in (select id from accounts where "studentId" = ${studentId})`
      : sql`"studentId" = ${studentId}`;
    for (const column of columns)
      await blankColumn(db, table, column, rows, nameColumns.includes(column) ? blankName : blankProse);
  }
  const lines = await db
    .selectFrom('timeline')
    .select(['id', 'facts'])
    .where('studentId', '=', studentId)
    .execute();
  for (const { id, facts } of lines) {
    const blanked = JSON.stringify(JSON.parse(facts), (key, value: unknown) =>
      key === 'title' ? blankProse(String(value)) : value,
    );
    if (blanked !== facts)
      await db
        .updateTable('timeline')
        .set({ facts: blanked })
        .where((eb) => eb.and({ studentId, id }))
        .execute();
  }
}

/** Covers every student that the user was ever a guardian of, and visitors with exactly their name, or their number. */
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
  for (const student of students) await blankRecords(tx, user, student);

  await tx.db
    .updateTable('securityLogs')
    .set({ visitorName: ERASED })
    .where('studentId', 'is', null)
    .where(sql<boolean>`length("visitorName") = length(${user.name})`)
    .where(contains('visitorName', user.name))
    .execute();
  for (const column of ['visitorName', 'note'])
    await blankColumn(tx.db, 'securityLogs', column, sql`"studentId" is null`, blanker(found(user.phone)));
}
