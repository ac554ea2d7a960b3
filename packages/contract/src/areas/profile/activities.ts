import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { created, date, done, id, label, page, paging, remark } from '../../core/fields';
import { limits } from '../../core/limits';
import { boolean, type Infer, list, object, oneOf, optional } from '../../core/schema';
import { groupFields, student } from '../students/directory';

const activityFields = { title: label, date, note: optional(remark), isAchievement: optional(boolean) };

const sharedFields = {
  title: label,
  date,
  note: remark,
  isAchievement: boolean,
  photoIds: list(id),
  recordedBy: id,
};

/** An activity on one student's profile. `id` is that student's record of it. */
const recordFields = { id, studentId: id, ...sharedFields };
export const activity = object(recordFields);
export type Activity = Infer<typeof activity>;

export const ownActivity = object({ ...recordFields, activityId: id });

const ids = list(id, { min: 1, max: limits.batchRows });
const forTeachers = { access: { roles: ['teacher'] }, feature: 'activities' } as const;

const groupActivity = object({
  id,
  ...sharedFields,
  /** One for each participant, in whichever group. Only the author and admins get those whom they don't teach. */
  records: list(object({ id, studentId: id, studentName: label })),
});
export type GroupActivity = Infer<typeof groupActivity>;

const photoSizes = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export const activityErrors = {
  too_many_photos: [409, `An activity can have ${limits.photosPerActivity} photos at most.`],
} as const satisfies ErrorTable;

export const activityEndpoints = {
  listActivities: endpoint({
    summary: "A student's activities, latest first",
    method: 'GET',
    path: '/students/:studentId/activities',
    access: { student: 'activities' },
    reads: ['activities'],
    input: object({ studentId: id, achievementsOnly: optional(boolean), ...paging }),
    output: page(activity),
  }),
  addActivity: endpoint({
    ...forTeachers,
    summary: "Record an activity for one student or many; the first record's id is the activity's too",
    method: 'POST',
    path: '/activities',
    idempotent: true,
    changes: ['activities'],
    input: object({ studentIds: ids, ...activityFields }),
    output: object({ ids }),
  }),
  correctActivity: endpoint({
    ...forTeachers,
    summary:
      'Correct the activity that these records belong to, for all its participants, who become `studentIds` if given',
    method: 'PUT',
    path: '/activities',
    changes: ['activities'],
    input: object({ ids, ...activityFields, studentIds: optional(ids) }),
    output: done,
  }),
  removeActivity: endpoint({
    ...forTeachers,
    summary:
      "Remove these students' records of an activity; with the last one the activity and its photos go",
    method: 'POST',
    path: '/activities/remove',
    changes: ['activities'],
    input: object({ ids }),
    output: done,
  }),
  getActivity: endpoint({
    ...forTeachers,
    summary: 'An activity with all its participants, for its author or an admin',
    method: 'GET',
    path: '/activities/:id',
    reads: ['activities', 'roster'],
    input: object({ id }),
    output: groupActivity,
  }),
  addActivityPhoto: endpoint({
    ...forTeachers,
    summary: 'Add a photo to an activity; the same file again is the same photo',
    method: 'POST',
    path: '/activities/:id/photos',
    changes: ['activities'],
    upload: { maxBytes: limits.imageBytes },
    input: object({ id }),
    output: created,
  }),
  removeActivityPhoto: endpoint({
    ...forTeachers,
    summary: "Remove one of an activity's photos",
    method: 'DELETE',
    path: '/activity-photos/:id',
    changes: ['activities'],
    input: object({ id }),
    output: done,
  }),
  getActivityPhoto: endpoint({
    summary: "An activity's photo as a JPEG, for its author and whoever reads a participant's activities",
    method: 'GET',
    path: '/activity-photos/:id',
    access: { roles: ['guardian', 'student', 'teacher'] },
    feature: 'activities',
    reads: ['activities'],
    input: object({ id, size: optional(oneOf(photoSizes)) }),
    output: 'file',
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
