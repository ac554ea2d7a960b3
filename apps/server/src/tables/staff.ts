import type { Journal, LibraryLoan, MentoringNote } from '@pesantren/contract';

type Joined = 'studentName' | 'studentClass';

declare module '../platform/db/tables' {
  interface Tables {
    journals: Omit<Journal, 'teacherName'>;
    mentoringNotes: Omit<MentoringNote, Joined | 'mentorName'> & { sharedAt: string | null };
    libraryLoans: Omit<LibraryLoan, Joined>;
  }
}
