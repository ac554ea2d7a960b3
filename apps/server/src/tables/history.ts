import type { AssignmentRole, EnrolmentStatus, GroupKind } from '@pesantren/contract';

/** Both days are included. An open end is `BEGINNING` or `FOREVER`. */
export interface Dated {
  firstDay: string;
  lastDay: string;
}

declare module '../platform/db/tables' {
  interface Tables {
    /** `year` is the school year of a class or diniyah class, and 0 for a group that outlasts the year. */
    groups: { id: string; kind: GroupKind; name: string; year: number };
    /** `name` is the group's on those days. They never overlap in one kind, and lie within an enrolment. */
    memberships: Dated & { studentId: string; kind: GroupKind; groupId: string; name: string; year: number };
    /** A student's status from their first day on, without gaps. */
    enrolments: Dated & { studentId: string; status: EnrolmentStatus };
    /** `subjectIds` is a JSON list; an empty one means any subject. */
    assignments: Dated & { userId: string; groupId: string; role: AssignmentRole; subjectIds: string };
  }
}
