import type { Question, SchoolDevotion, Writing } from '@pesantren/contract';
import type { MonthStart } from '@pesantren/islamic';

declare module '../platform/db/tables' {
  interface Tables {
    writings: Writing & { fileId: string | null };
    devotions: SchoolDevotion;
    questions: Omit<Question, 'askerName' | 'teacherName'>;
    hijriMonthStarts: MonthStart;
    /** One row, once an admin has picked the town. */
    schoolTown: { id: number; name: string; province: string };
  }
}
