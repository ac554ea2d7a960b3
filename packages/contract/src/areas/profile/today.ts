import { endpoint } from '../../core/endpoint';
import { date, instant, label, page, paging } from '../../core/fields';
import {
  Fault,
  type Infer,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  refine,
  type Schema,
} from '../../core/schema';
import { shiftDate } from '../../rules/schoolTime';
import { lastingKinds, type Whereabouts } from '../../rules/whereabouts';
import { aboutStudent, groupFields } from '../students/directory';
import { attendanceStatuses } from './attendance';

/**
 * Each student is in one at most, by their whereabouts. `absentEarlier` missed a roll without an excuse, and a
 * newer fact puts them in none of the others.
 */
export const todayCategories = ['absent', 'sick', 'out', 'overdue', 'absentEarlier'] as const;
export type TodayCategory = (typeof todayCategories)[number];

const session = label;

/** The `Whereabouts` of the profile, with the fields of all its kinds. */
const whereabouts = object({
  kind: oneOf([...lastingKinds, 'clinic', 'returned', 'entered', 'recovered', 'marked']),
  since: optional(instant),
  until: optional(nullable(instant)),
  at: optional(instant),
  record: optional(object({ date, session, status: oneOf(attendanceStatuses), markedAt: instant })),
}) as Schema<Whereabouts>;

const todayEntry = object({
  ...aboutStudent,
  whereabouts,
  /** The sessions that the student has missed today without an excuse. */
  missed: list(session),
});
export type TodayEntry = Infer<typeof todayEntry>;

const openRoll = object({
  ...groupFields,
  session,
  unmarked: integer(),
  size: integer(),
  leads: list(label),
});
export type OpenRoll = Infer<typeof openRoll>;

const MAX_RECAP_DAYS = 366;

const onTheBoard = {
  method: 'GET',
  access: { roles: ['teacher'] },
  feature: 'attendance',
  // A change to a spell is announced as attendance. Turning overdue changes none.
  reads: ['attendance', 'permits', 'roster', 'groups', 'school', 'me'],
} as const;

export const todayEndpoints = {
  getToday: endpoint({
    ...onTheBoard,
    summary: "Today's counts: of the school for an admin, and of the groups that a teacher leads",
    path: '/today',
    input: object({}),
    output: object({
      date,
      absent: integer(),
      sick: integer(),
      out: integer(),
      overdue: integer(),
      absentEarlier: integer(),
      openRolls: integer(),
    }),
  }),
  listToday: endpoint({
    ...onTheBoard,
    summary: "The students behind one of today's counts, by class and name",
    path: '/today/students',
    input: object({ category: oneOf(todayCategories), ...paging }),
    output: page(todayEntry),
  }),
  listOpenRolls: endpoint({
    ...onTheBoard,
    summary: "Today's rolls that have begun and are not, or only partly, taken",
    path: '/today/rolls',
    input: object({}),
    output: page(openRoll),
  }),
};

export const recapEndpoints = {
  exportAttendance: endpoint({
    summary: "A group's attendance over a year at most, counting each student on their days in the group",
    method: 'GET',
    path: '/exports/attendance',
    access: { roles: ['teacher'] },
    feature: 'attendance',
    reads: [],
    input: refine(object({ ...groupFields, first: date, last: date }), (recap) => {
      if (recap.last < recap.first) throw new Fault('before_start', { field: 'last' });
      if (recap.last >= shiftDate(recap.first, MAX_RECAP_DAYS))
        throw new Fault('period_too_long', { field: 'last', limit: MAX_RECAP_DAYS });
      return recap;
    }),
    output: 'file',
    heavy: true,
  }),
};
