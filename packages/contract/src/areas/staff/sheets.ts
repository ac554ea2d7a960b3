import { endpoint } from '../../core/endpoint';
import { date, id, instant, label, page, paging, remark, term } from '../../core/fields';
import { type Infer, list, nullable, object, oneOf, optional } from '../../core/schema';
import { attendanceRecord } from '../attendance';
import { score } from '../grades';
import { memorisedFields, recitation } from '../recitations';
import { groupFields, student } from '../students';

/** A period in which a student is expected to miss roll calls. It never says why. */
const expectedAbsence = object({
  studentId: id,
  status: oneOf(['permitted', 'sick']),
  from: instant,
  /** Null while the student is out. */
  to: nullable(instant),
});
export type ExpectedAbsence = Infer<typeof expectedAbsence>;

const rollSheet = object({
  date,
  students: list(student),
  marks: list(attendanceRecord),
  absences: list(expectedAbsence),
});
export type RollSheet = Infer<typeof rollSheet>;

const reciter = object({
  student,
  ...memorisedFields,
  /** The latest recitation of each kind. */
  latest: list(recitation),
});
export type Reciter = Infer<typeof reciter>;

const scoreLine = object({ student, score: nullable(score), teacherId: nullable(id) });
export type ScoreLine = Infer<typeof scoreLine>;

const groupActivity = object({
  id,
  title: label,
  date,
  note: remark,
  recordedBy: id,
  /** One record for each student who took part. */
  records: list(object({ id, studentName: label })),
});
export type GroupActivity = Infer<typeof groupActivity>;

const forTeachers = { method: 'GET', access: { roles: ['teacher'] } } as const;

export const groupSheetEndpoints = {
  getRollSheet: endpoint({
    ...forTeachers,
    summary: "A group's students, their marks on a day (by default today), and who is expected to be away",
    path: '/groups/roll',
    feature: 'attendance',
    input: object({ ...groupFields, date: optional(date) }),
    output: rollSheet,
  }),
  listReciters: endpoint({
    ...forTeachers,
    summary: "A group's students, with what each has memorised and recited last",
    path: '/groups/recitations',
    feature: 'recitation',
    input: object(groupFields),
    output: page(reciter),
  }),
  getScoreSheet: endpoint({
    ...forTeachers,
    summary: "A group's students, with their scores in one subject and term",
    path: '/groups/scores',
    feature: 'academic',
    input: object({ ...groupFields, subject: label, term }),
    output: page(scoreLine),
  }),
  listParticipants: endpoint({
    ...forTeachers,
    summary: "A group's students, for choosing who took part in an activity",
    path: '/groups/participants',
    feature: 'activities',
    input: object(groupFields),
    output: page(student),
  }),
  listGroupActivities: endpoint({
    ...forTeachers,
    summary: "A group's activities, latest first, each with the students who took part",
    path: '/groups/activities',
    feature: 'activities',
    input: object({ ...groupFields, ...paging }),
    output: page(groupActivity),
  }),
};
