import {
  type AbsenceCause,
  type AttendanceMonth,
  instantAt,
  isPermitted,
  shiftMonth,
} from '@pesantren/contract';
import { sql } from 'kysely';
import type { StudentView } from '../../../access/students';
import { prepared } from '../../../platform/db/prepared';
import type { RequestContext } from '../../../platform/services';

const selectMarks = prepared(['studentId', 'first', 'next'], (db, { studentId, first, next }) =>
  db
    .selectFrom('attendance')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('date', '>=', first)
    .where('date', '<', next)
    .orderBy('date')
    .orderBy('session'),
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
  const items = await selectMarks(db, { studentId, first, next });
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
