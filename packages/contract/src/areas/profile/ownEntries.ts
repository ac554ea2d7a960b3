import { endpoint } from '../../core/endpoint';
import { date, id, label, page, paging, term } from '../../core/fields';
import { type Infer, object, oneOf, optional, text } from '../../core/schema';
import type { StudentPermission } from '../../rules/roles';
import { searchable, studentNo } from '../students/directory';
import { score } from './academic';
import { ownActivity } from './activities';
import { attendanceStatuses } from './attendance';
import { recitation } from './recitation';

/** The sections of a profile that a teacher writes, each with its permission. */
export const authoredSections = {
  recitation: 'writeRecitation',
  attendance: 'writeAttendance',
  academic: 'writeAcademic',
  activities: 'writeActivities',
} as const satisfies Record<string, StudentPermission>;
export type AuthoredSection = keyof typeof authoredSections;
export const authoredSectionNames = Object.keys(authoredSections) as AuthoredSection[];

/** It holds the one record of the section that was asked for. */
const ownEntry = object({
  id,
  recitation: optional(recitation),
  mark: optional(object({ date, session: text(40), status: oneOf(attendanceStatuses) })),
  grade: optional(object({ term, subject: label, score })),
  activity: optional(ownActivity),
});
export type OwnEntry = Infer<typeof ownEntry>;

export const ownEntryEndpoints = {
  listFormerStudents: endpoint({
    summary: 'Students whom the caller has records about and no longer teaches, by name',
    method: 'GET',
    path: '/former-students',
    access: { roles: ['teacher'] },
    reads: ['groups', 'roster'],
    input: object(searchable),
    output: page(object({ id, studentNo, name: label })),
  }),
  listOwnEntries: endpoint({
    summary: "What the caller has recorded in one section of a student's profile, latest first",
    method: 'GET',
    path: '/own-entries',
    access: { roles: ['teacher'] },
    reads: authoredSectionNames,
    input: object({ studentId: id, section: oneOf(authoredSectionNames), ...paging }),
    output: page(ownEntry),
  }),
};
