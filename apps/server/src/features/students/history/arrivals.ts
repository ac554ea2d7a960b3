import {
  BEGINNING,
  type EnrolmentStatus,
  isEnrolled,
  termDates,
  termIn,
  termOf,
  yearOfTerm,
} from '@pesantren/contract';
import { insertMany } from '../../../platform/db/batches';
import type { Db, Row } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { lockRoster } from '../changes';
import { followYearEnd } from '../yearEnd/settle';
import { GroupDirectory } from './groups';
import { emptyHistory, insertHistories, standingOn } from './history';
import { place } from './placement';

export type NewStudent = Omit<Row<'students'>, 'status'> & { status: EnrolmentStatus; firstDay?: string };

async function hasRecords(db: Db): Promise<boolean> {
  for (const table of ['attendance', 'grades', 'assessments', 'recitations', 'activities', 'bills'] as const)
    if (
      await db
        .selectFrom(table)
        .select((eb) => eb.lit(1).as('one'))
        .limit(1)
        .executeTakeFirst()
    )
      return true;
  return false;
}

/**
 * Whether a class's new students belong to the school's first roster, who count as enrolled since before its
 * records. That roster may be typed in one by one, or imported in a file for each class.
 */
async function firstRosterTest({ db }: Transaction): Promise<(className: string) => boolean> {
  if (await hasRecords(db)) return () => false;
  const imported = await db
    .selectFrom('audit')
    .select('id')
    .where('action', '=', 'student.imported')
    .limit(1)
    .executeTakeFirst();
  const classes = await db.selectFrom('students').select('class').distinct().execute();
  return (className) => !imported || !classes.some((known) => known.class === className);
}

/** Every student is added through here. Returns them as they are stored. */
export async function enrolStudents(
  tx: Transaction,
  students: readonly NewStudent[],
): Promise<Row<'students'>[]> {
  await lockRoster(tx);
  const directory = await GroupDirectory.read(tx);
  const isOfFirstRoster = await firstRosterTest(tx);
  const yearStart = termDates(termIn(yearOfTerm(termOf(tx.today, tx.school)), 1), tx.school).first;
  const arrivals = students.map(({ firstDay, ...typed }) => {
    const student = directory.respell(typed);
    const history = emptyHistory();
    // Nothing says when one who is entered as a leaver was here.
    const from = !isEnrolled(student)
      ? BEGINNING
      : (firstDay ?? (isOfFirstRoster(student.class) ? BEGINNING : tx.today));
    // One who arrived in an earlier year is entered with today's class, which is this year's group.
    const isOfEarlierYear = from < yearStart;
    place(
      history,
      directory,
      { ...student, studentId: student.id, from: isOfEarlierYear ? BEGINNING : from },
      tx.today,
    );
    if (isOfEarlierYear) place(history, directory, { studentId: student.id, firstDay: from }, tx.today);
    return { history, row: { ...student, ...standingOn(history, tx.today) } };
  });
  const rows = arrivals.map(({ row }) => row);
  await directory.store(tx);
  await insertMany(tx.db, 'students', rows);
  await insertHistories(
    tx.db,
    arrivals.map(({ history }) => history),
  );
  await followYearEnd(
    tx,
    rows.map(({ id }) => id),
  );
  return rows;
}
