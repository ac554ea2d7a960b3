import { endpoint } from '../core/endpoint';
import { date, done, id, label, page, paging, remark } from '../core/fields';
import { limits } from '../core/limits';
import { list, object, optional, type Infer } from '../core/schema';

export const activityFields = { title: label, date, note: optional(remark) };

export const activity = object({ id, studentId: id, ...activityFields, note: remark, recordedBy: id });
export type Activity = Infer<typeof activity>;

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
    summary: 'Record an activity for one student or many',
    method: 'POST',
    path: '/activities',
    access: { roles: ['teacher'] },
    feature: 'activities',
    input: object({ studentIds: list(id, { min: 1, max: limits.batchRows }), ...activityFields }),
    output: object({ ids: list(id) }),
  }),
  correctActivity: endpoint({
    summary: 'Correct an activity',
    method: 'PUT',
    path: '/students/:studentId/activities/:id',
    access: { student: 'writeActivities' },
    input: object({ studentId: id, id, ...activityFields }),
    output: done,
  }),
  removeActivity: endpoint({
    summary: 'Remove an activity',
    method: 'DELETE',
    path: '/students/:studentId/activities/:id',
    access: { student: 'writeActivities' },
    input: object({ studentId: id, id }),
    output: done,
  }),
};
