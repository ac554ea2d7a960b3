import { classLevel, groupKinds, groupNameKey, isEnrolled } from '@pesantren/contract';
import { type Standing, standingOn } from '../history/history';
import type { Placement } from '../history/placement';
import type { RosterValues } from './rosterValues';
import type { RowReader } from './rowReader';
import type { RosterStudent } from './storedRoster';

export interface ImportDays {
  today: string;
  /** The day on which the file's arrivals and moves take effect. */
  from?: string;
}

export type Move = Omit<Placement, 'studentId'>;

/** What the row says of the student's groups and status. `Calon` is no status to set: the first day decides that. */
export const standingIn = ({ status, ...values }: RosterValues): Move => ({
  ...Object.fromEntries(groupKinds.flatMap((kind) => (values[kind] ? [[kind, values[kind]]] : []))),
  ...(status && status !== 'incoming' && { status }),
});

const differences = (wanted: Move, before: Standing): Move =>
  Object.fromEntries(
    Object.entries(wanted).filter(([key, value]) => value !== before[key as keyof Standing]),
  );

/** Whether the row brings a leaver back, and is not a row from before they left. */
function bringsBack({ history }: RosterStudent, before: Standing, values: RosterValues): boolean {
  const lastDay = history.enrolments.findLast(isEnrolled)?.lastDay;
  if (lastDay && values.firstDay && values.firstDay > lastDay) return true;
  const isSaidEnrolled = values.status !== undefined && isEnrolled({ status: values.status });
  if (!values.class) return isSaidEnrolled;

  const earlierClasses = [before.class, ...history.class.map(({ name }) => name)];
  if (earlierClasses.map(groupNameKey).includes(groupNameKey(values.class))) return false;
  // The roster may be older than the school's records.
  const isHigher = (classLevel(values.class) ?? Infinity) > (classLevel(before.class) ?? 0);
  return isSaidEnrolled || (before.status === 'graduated' && isHigher);
}

function moveLeaver(row: RowReader, student: RosterStudent, before: Standing, values: RosterValues): Move {
  const wanted = standingIn(values);
  const { status, ...groups } = wanted;
  if (status && !isEnrolled({ status }))
    // One who was entered as a leaver has no days on which to correct a group.
    return differences(student.history.enrolments.some(isEnrolled) ? wanted : { status }, before);
  if (bringsBack(student, before, values)) {
    row.warn('returns', { value: student.name });
    const lastDay = student.history.enrolments.findLast(isEnrolled)?.lastDay ?? '';
    const isDated = values.firstDay !== undefined && values.firstDay > lastDay;
    return { ...groups, status: status ?? 'active', ...(isDated && { from: values.firstDay }) };
  }
  if (Object.keys(wanted).length) row.warn('stays_left', { value: student.name });
  return {};
}

/** The student's standing on the import's day, and what the row changes about it. */
export function planMove(
  row: RowReader,
  student: RosterStudent,
  values: RosterValues,
  { today, from = today }: ImportDays,
): { before: Standing; move: Move; keepsFirstDay?: boolean } {
  const { history, firstDay: arrival = '' } = student;
  const standing = (date: string) => standingOn(history, date > arrival ? date : arrival) ?? student;
  const latest = standing(from > today ? from : today);
  if (!isEnrolled(latest))
    return { before: latest, move: { from, ...moveLeaver(row, student, latest, values) } };

  const before = standing(from);
  const move = { from, ...differences(standingIn(values), before) };
  const { firstDay } = values;
  if (!firstDay || history.enrolments.some((span) => span.firstDay === firstDay)) return { before, move };
  // A madrasah's file dates each student from its own first class, which must not erase the years before.
  return arrival >= today ? { before, move: { ...move, firstDay } } : { before, move, keepsFirstDay: true };
}
