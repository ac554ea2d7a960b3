import { endpoint } from '../../core/endpoint';
import { date, done, id, label, page, paging, remark } from '../../core/fields';
import { limits } from '../../core/limits';
import { type Infer, list, object, optional } from '../../core/schema';
import { groupFields, student } from '../students/directory';

const activityFields = { title: label, date, note: optional(remark) };

export const activity = object({ id, studentId: id, ...activityFields, note: remark, recordedBy: id });
export type Activity = Infer<typeof activity>;

const ids = list(id, { min: 1, max: limits.batchRows });
const forTeachers = { access: { roles: ['teacher'] }, feature: 'activities' } as const;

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

export const activityEndpoints = {
  listActivities: endpoint({
    summary: "A student's activities, latest first",
    method: 'GET',
    path: '/students/:studentId/activities',
    access: { student: 'activities' },
    reads: ['activities'],
    input: object({ studentId: id, ...paging }),
    output: page(activity),
  }),
  addActivity: endpoint({
    ...forTeachers,
    summary: 'Record an activity for one student or many',
    method: 'POST',
    path: '/activities',
    idempotent: true,
    changes: ['activities'],
    input: object({ studentIds: ids, ...activityFields }),
    output: object({ ids }),
  }),
  correctActivity: endpoint({
    ...forTeachers,
    summary: "Correct an activity in these students' records",
    method: 'PUT',
    path: '/activities',
    changes: ['activities'],
    input: object({ ids, ...activityFields }),
    output: done,
  }),
  removeActivity: endpoint({
    ...forTeachers,
    summary: "Remove these students' records of an activity",
    method: 'POST',
    path: '/activities/remove',
    changes: ['activities'],
    input: object({ ids }),
    output: done,
  }),
  listParticipants: endpoint({
    summary: "A group's students, for choosing who took part in an activity",
    method: 'GET',
    path: '/groups/participants',
    access: { roles: ['teacher'] },
    feature: 'activities',
    reads: ['roster'],
    input: object(groupFields),
    output: page(student),
  }),
  listGroupActivities: endpoint({
    summary: "A group's activities, latest first, each with the students who took part",
    method: 'GET',
    path: '/groups/activities',
    access: { roles: ['teacher'] },
    feature: 'activities',
    reads: ['activities', 'roster'],
    input: object({ ...groupFields, ...paging }),
    output: page(groupActivity),
  }),
};
