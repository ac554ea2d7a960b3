import type { FollowUp, HealthNote } from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    healthFollowUps: Omit<FollowUp, 'staffName'> & { visitId: string; studentId: string };
    /** Derived from an illness on every write, for as long as it is open. `askAt` is null once the clinic was asked. */
    openCases: { visitId: string; lastDay: string; askAt: string | null };
    healthNotes: Omit<HealthNote, 'canChange'> & { studentId: string };
  }
}
