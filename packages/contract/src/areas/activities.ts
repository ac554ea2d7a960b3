import { endpoint } from '../core/endpoint';
import { date, done, id, label, page, paging, remark } from '../core/fields';
import { limits } from '../core/limits';
import { list, object, optional, type Infer } from '../core/schema';

const activityFields = { title: label, date, note: optional(remark) };

export const activity = object({ id, studentId: id, ...activityFields, note: remark, recordedBy: id });
export type Activity = Infer<typeof activity>;

const ids = list(id, { min: 1, max: limits.batchRows });
const forTeachers = { access: { roles: ['teacher'] }, feature: 'activities' } as const;

export const activityEndpoints = {
  listActivities: endpoint({
    summary: "A student's activities, latest first",
    method: 'GET',
    path: '/students/:studentId/activities',
    access: { student: 'activities' },
    input: object({ studentId: id, ...paging }),
    output: page(activity),
  }),
  addActivity: endpoint({
    ...forTeachers,
    summary: 'Record an activity for one student or many',
    method: 'POST',
    path: '/activities',
    once: true,
    input: object({ studentIds: ids, ...activityFields }),
    output: object({ ids }),
  }),
  correctActivity: endpoint({
    ...forTeachers,
    summary: "Correct an activity in these students' records",
    method: 'PUT',
    path: '/activities',
    input: object({ ids, ...activityFields }),
    output: done,
  }),
  removeActivity: endpoint({
    ...forTeachers,
    summary: "Remove these students' records of an activity",
    method: 'POST',
    path: '/activities/remove',
    input: object({ ids }),
    output: done,
  }),
};
