import { DAY_MS, later, type Student } from '@pesantren/contract';
import { type RawBuilder, sql } from 'kysely';
import { audit } from '../../platform/audit';
import { lockCounter, saveCounter } from '../../platform/counters';
import { inBatches } from '../../platform/db/batches';
import type { RequestContext, Services } from '../../platform/services';
import type { Transaction } from '../../platform/transaction';
import { lockStudents } from '../students/records/changes';

/** So many wrong codes within a day block linking for a day. Each is counted under both limits. */
export interface Limit {
  /** Of its counters' keys. */
  prefix: string;
  failures: number;
  /** The column of `linkFailures` that it counts by. */
  column: 'studentNo' | 'userId';
  /** What a value of that column is counted under, here and in SQL. */
  subjectOf: (value: string) => string;
  subjectIn: (column: string) => RawBuilder<string>;
}

/**
 * Keyed by the typed number, so that an unknown number counts like a known one. `24017` finds `0024017`, so
 * leading zeros are dropped, or each spelling would give a guesser five more tries.
 */
export const numberLimit: Limit = {
  prefix: 'link:student:',
  failures: 5,
  column: 'studentNo',
  subjectOf: (studentNo) => studentNo.replace(/^0+/, ''),
  subjectIn: (column) => sql`ltrim(${sql.ref(column)}, '0')`,
};
export const accountLimit: Limit = {
  prefix: 'link:account:',
  failures: 10,
  column: 'userId',
  subjectOf: (userId) => userId,
  subjectIn: (column) => sql.ref(column),
};

export const counterKey = (limit: Limit, value: string): string => limit.prefix + limit.subjectOf(value);

/** A condition on a table with the limit's column: the rows that count as one with this value. */
export const countsAs = ({ column, subjectOf, subjectIn }: Limit, value: string) =>
  sql<boolean>`${subjectIn(column)} = ${subjectOf(value)}`;

/** A day in which failures add up, and the day of the block. */
const FAILURES_KEPT_MS = 2 * DAY_MS;

/** When the block on the number or account in that column ends, or null. */
export const blockEnd = ({ now }: RequestContext, { prefix, failures, subjectIn }: Limit, column: string) =>
  sql<string | null>`(select "expiresAt" from counters
    where key = ${sql.lit(prefix)} || ${subjectIn(column)} and count >= ${failures} and "expiresAt" > ${now})`;

export const blockedStudents = (context: RequestContext) =>
  context.db
    .selectFrom('students')
    .where(blockEnd(context, numberLimit, 'students.studentNo'), 'is not', null);

export const blockedAccounts = (context: RequestContext) =>
  context.db.selectFrom('users').where(blockEnd(context, accountLimit, 'users.id'), 'is not', null);

/** Takes failures off a count, and tells whether that ended a block. */
async function lowerCount(tx: Transaction, limit: Limit, subject: string, by: number): Promise<boolean> {
  const counter = await lockCounter(tx, counterKey(limit, subject), DAY_MS);
  if (counter.count) await saveCounter(tx, { ...counter, count: Math.max(counter.count - by, 0) });
  return counter.count >= limit.failures;
}

/**
 * Tells whether that ended a block. The student's lock stands in for the counter's, since PostgreSQL has no
 * room for a named lock on each student of a school.
 */
async function clearNumber({ db, now }: Transaction, studentNo: string): Promise<boolean> {
  const counter = await db
    .deleteFrom('counters')
    .where('key', '=', counterKey(numberLimit, studentNo))
    .returningAll()
    .executeTakeFirst();
  return counter !== undefined && counter.count >= numberLimit.failures && counter.expiresAt > now;
}

async function takeFailures({ db }: Transaction, limit: Limit, subject: string, other: Limit) {
  const failures = await db
    .deleteFrom('linkFailures')
    .where(countsAs(limit, subject))
    .returningAll()
    .execute();
  const counts = new Map<string, number>();
  for (const key of failures.map((failure) => other.subjectOf(failure[other.column])).sort())
    counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

const lifted = 'link.block_lifted';

/** Forgets the wrong codes for a student's number, on the accounts that entered them too, so that neither block stands. */
export async function forgiveStudent(
  tx: Transaction,
  student: Pick<Student, 'id' | 'studentNo'>,
): Promise<void> {
  const studentId = student.id;
  await lockStudents(tx, [studentId]);
  for (const [userId, count] of await takeFailures(tx, numberLimit, student.studentNo, accountLimit))
    if (await lowerCount(tx, accountLimit, userId, count)) await audit(tx, { action: lifted, userId });
  if (await clearNumber(tx, student.studentNo)) await audit(tx, { action: lifted, studentId });
}

/** For a whole school's students, of whom few have had a wrong code. They must be locked. */
export async function forgiveStudents(
  tx: Transaction,
  students: readonly Pick<Student, 'id' | 'studentNo'>[],
): Promise<void> {
  const bareNumber = numberLimit.subjectIn('students.studentNo');
  const tried = await inBatches(students, (some) =>
    tx.db
      .selectFrom('students')
      .select(['id', 'studentNo'])
      .where(
        'id',
        'in',
        some.map(({ id }) => id),
      )
      .where(
        sql<boolean>`(exists (select 1 from counters where key = ${sql.lit(numberLimit.prefix)} || ${bareNumber})
        or ${bareNumber} in (select ${numberLimit.subjectIn('f.studentNo')} from "linkFailures" f))`,
      )
      .execute(),
  );
  for (const student of tried) await forgiveStudent(tx, student);
}

/** Forgets an account's wrong codes, on the numbers that they were entered for too. */
export async function forgiveAccount(tx: Transaction, userId: string): Promise<void> {
  if (await lowerCount(tx, accountLimit, userId, Infinity)) await audit(tx, { action: lifted, userId });
  for (const [studentNo, count] of await takeFailures(tx, accountLimit, userId, numberLimit)) {
    if (!(await lowerCount(tx, numberLimit, studentNo, count))) continue;
    for (const { id } of await studentsNumbered(tx, studentNo))
      await audit(tx, { action: lifted, studentId: id });
  }
}

/** For blocks that strangers caused: their accounts get no attempt back. */
export async function freeBlockedStudents(tx: Transaction): Promise<void> {
  const students = await blockedStudents(tx).select(['id', 'studentNo']).execute();
  await lockStudents(
    tx,
    students.map(({ id }) => id),
  );
  for (const { studentNo } of students) await clearNumber(tx, studentNo);
  await audit(
    tx,
    students.map(({ id }) => ({ action: lifted, studentId: id })),
  );
}

/** More than one only where two students' numbers differ in nothing but leading zeros. */
export const studentsNumbered = ({ db }: RequestContext, studentNo: string) =>
  db.selectFrom('students').selectAll().where(countsAs(numberLimit, studentNo)).execute();

export async function eraseLinkFailures(tx: Transaction, user: { id: string }): Promise<void> {
  await lowerCount(tx, accountLimit, user.id, Infinity);
  await tx.db.deleteFrom('linkFailures').where('userId', '=', user.id).execute();
}

export async function dropOldLinkFailures({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('linkFailures')
    // One from the future was stored while the clock was wrong.
    .where((eb) => eb.not(eb.between('at', later(now, -FAILURES_KEPT_MS), later(now, DAY_MS))))
    .execute();
}
