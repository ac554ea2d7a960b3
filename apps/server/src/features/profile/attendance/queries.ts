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
import { prepared, preparedList } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { ofStudent } from '../../students/records/keys';
import { markOf, selectMarks } from './rows';
import { OPEN_END } from './spells/derive';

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

const selectMonth = preparedList(['studentId', 'first', 'next'], (db, { studentId, first, next }) =>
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
    .selectFrom('spells')
    .leftJoin('permits', 'permits.id', 'recordId')
    .leftJoin('healthVisits', 'healthVisits.id', 'recordId')
    .select((eb) => [
      sql<AbsenceCause['kind']>`case kind when 'permit' then 'permit' else 'clinic' end`.as('kind'),
      'spells.from',
      'spells.to',
      eb.fn.coalesce('reason', 'complaint').$notNull().as('detail'),
    ])
    .where('spells.studentId', '=', studentId)
    .where('spells.to', '>=', start)
    .where('spells.from', '<', end)
    .where('kind', 'not in', ['approved', 'gate'])
    .orderBy('spells.from', 'desc'),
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
    causes: causes
      .filter(({ kind }) => isPermitted(kind === 'clinic' ? 'health' : 'permits', student.roles, flags))
      .map((cause) =>
        cause.to === OPEN_END ? { ...cause, to: instantAt(next, '00:00', school.timeZone) } : cause,
      ),
  };
}
