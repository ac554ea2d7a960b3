import {
  type AbsenceCause,
  type AttendanceMonth,
  type AttendanceRecord,
  instantAt,
  isPermitted,
  shiftMonth,
  type Student,
} from '@pesantren/contract';
import { sql } from 'kysely';
import type { StudentView } from '../../../access/students';
import { inBatches } from '../../../platform/db/batches';
import { epochDay } from '../../../platform/db/epoch';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { ofStudent } from '../../students/records/keys';
import { markOf, selectMarks } from './rows';

/** One day's marks of a group or of the whole school, by one look-up each. `class` is the student's on that day. */
export async function marksOn(
  db: Db,
  students: readonly Pick<Student, 'id' | 'class'>[],
  date: string,
): Promise<AttendanceRecord[]> {
  const classes = new Map(students.map((student) => [student.id, student.class]));
  const rows = await inBatches([...classes.keys()].sort(), (ids) =>
    selectMarks(db)
      .innerJoin('studentKeys', 'studentKeys.key', 'studentKey')
      .select('studentKeys.id')
      .where('studentKeys.id', 'in', ids)
      .where('day', '=', epochDay(date))
      .orderBy('studentKeys.id')
      .orderBy('session')
      .execute(),
  );
  return rows.map((row) => markOf(row.id, row, () => classes.get(row.id) ?? ''));
}

const selectMonth = prepared(['studentId', 'first', 'next'], (db, { studentId, first, next }) =>
  selectMarks(db)
    .where(ofStudent(studentId))
    .where(sql<boolean>`day >= ${first} and day < ${next}`)
    .orderBy('day')
    .orderBy('session'),
);

const selectClassesOf = prepared(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('memberships')
    .select(['firstDay', 'name'])
    .where('studentId', '=', studentId)
    .where('kind', '=', 'class')
    .orderBy('firstDay', 'desc'),
);

const selectCauses = prepared(['studentId', 'start', 'end'], (db, { studentId, start, end }) =>
  db
    .selectFrom('healthVisits')
    .select([
      sql.lit<AbsenceCause['kind']>('clinic').as('kind'),
      'date as from',
      'date as to',
      'complaint as detail',
    ])
    .where('studentId', '=', studentId)
    .where('date', '>=', start)
    .where('date', '<', end)
    .unionAll(
      db
        .selectFrom('permits')
        .select((eb) => [
          sql.lit<AbsenceCause['kind']>('permit').as('kind'),
          eb.fn.coalesce('leftAt', 'from').as('from'),
          eb.fn.coalesce('returnedAt', 'to').as('to'),
          'reason as detail',
        ])
        .where('studentId', '=', studentId)
        .where('from', '<', end)
        .where((eb) => eb(eb.fn.coalesce('returnedAt', 'to'), '>=', start))
        .where('status', 'in', ['approved', 'out', 'returned', 'late']),
    ),
);

export async function attendanceMonthOf(
  { db, school, flags }: RequestContext,
  student: StudentView,
  month: string,
): Promise<AttendanceMonth> {
  const studentId = student.id;
  const [first, next] = [`${month}-01`, `${shiftMonth(month, 1)}-01`];
  const rows = await selectMonth(db, { studentId, first: epochDay(first), next: epochDay(next) });
  const classes = await selectClassesOf(db, { studentId });
  // Even one that has ended, since a student may answer the dawn roll and be withdrawn that day.
  const classOn = (date: string) => classes.find(({ firstDay }) => firstDay <= date)?.name ?? '';
  const items = rows.map((row) => markOf(studentId, row, classOn));
  const causes = items.some(({ status }) => status !== 'present')
    ? await selectCauses(db, {
        studentId,
        start: instantAt(first, '00:00', school.timeZone),
        end: instantAt(next, '00:00', school.timeZone),
      })
    : [];
  return {
    month,
    items,
    nextCursor: null,
    causes: causes.filter(({ kind }) =>
      isPermitted(kind === 'clinic' ? 'health' : 'permits', student.roles, flags),
    ),
  };
}
