import type { Recitation, Target } from '@pesantren/contract';

interface TermTarget {
  term: string;
  unit: Target['unit'];
  tenths: number;
}

declare module '../platform/db/tables' {
  interface Tables {
    recitations: Omit<Recitation, 'studentId' | 'teacherId' | 'toSurah' | 'isExam' | 'comment'> & {
      studentKey: number;
      teacherKey: number;
      toSurah: number | null;
      isExam: 1 | null;
      comment: string | null;
    };
    /** Derived from a student's recitations on every write, so that reading it takes the same time at any history. */
    memorisation: {
      studentId: string;
      knownJuz: string;
      spans: string;
      versesByWeek: string;
      digest: string;
    };
    groupTargets: TermTarget & { groupId: string };
    studentTargets: TermTarget & { studentId: string };
  }
}
