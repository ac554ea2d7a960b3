import { type Group, instantAt, type RollSheet, shiftDate } from '@pesantren/contract';
import type { Handlers } from '../../../access/handlers';
import { permittedStudents, type Viewer } from '../../../access/students';
import { onDay } from '../../../access/teaching';
import { memberColumns, readMembers, selectStays, wasInGroup } from '../../students/members';
import { refuseFutureDate } from '../../students/records/guards';
import { marksOn } from './queries';
import { expectedAbsences, selectSpells, spellsIn } from './spells/read';

const NEARBY_DAYS = 7;

type MemberIds = Awaited<ReturnType<typeof readMembers>>['ids'];

/** An earlier day's sheet tells nothing past its end, since the student may be another teacher's by now. */
const cutAt = <Span extends { from: string; to: string | null }>(
  end: string | undefined,
  spans: Span[],
): Span[] =>
  end
    ? spans
        .filter(({ from }) => from < end)
        .map((span) => (span.to && span.to < end ? span : { ...span, to: end }))
    : spans;

async function otherDaysOf(viewer: Viewer, group: Group, ids: MemberIds): Promise<RollSheet['otherDays']> {
  const { db, today } = viewer;
  const when = { first: shiftDate(today, -NEARBY_DAYS), last: shiftDate(today, NEARBY_DAYS) };
  const nearby = db
    .selectFrom('students')
    .where(wasInGroup(group, when))
    .where(permittedStudents({ ...viewer, when }, 'writeAttendance'));
  return {
    students: await nearby.select(memberColumns(group, when)).where('students.id', 'not in', ids).execute(),
    stays: await selectStays(viewer, group, when)
      .select(['studentId', 'firstDay as first', 'lastDay as last'])
      .where('studentId', 'in', nearby.select('students.id'))
      .execute(),
  };
}

export const getRollSheet: Handlers['getRollSheet'] = async (call) => {
  const { db, flags, school, input } = call;
  const date = input.date ?? call.today;
  refuseFutureDate(call, 'date', date);
  const { students, ids } = await readMembers({ ...call, when: onDay(date) }, input, 'writeAttendance');
  // Later days' are included, so that a sheet which is cached today still suggests them tomorrow.
  const spells = spellsIn(
    await selectSpells(db, instantAt(date, '00:00', school.timeZone))
      .where('studentId', 'in', ids)
      .execute(),
    flags,
  );
  const end = date < call.today ? instantAt(shiftDate(date, 1), '00:00', school.timeZone) : undefined;
  return {
    date,
    students,
    otherDays: input.date ? undefined : await otherDaysOf(call, input, ids),
    marks: await marksOn(db, students, date),
    absences: cutAt(end, expectedAbsences(spells)),
    exits: cutAt(
      end,
      spells.filter(({ kind }) => kind === 'gate'),
    ),
  };
};
