import type { Mark } from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    /** Today's rolls that have had a mark for every member. One that is not here may be complete too. */
    takenRolls: { date: string; session: string; groupId: string };
    /** Unexcused absences of which the guardians are told at `dueAt`, unless they are corrected first. */
    pendingAbsences: Pick<Mark, 'studentId' | 'date' | 'session'> & { dueAt: string };
  }
}
