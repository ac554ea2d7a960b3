import type {
  Activity,
  AttendanceRecord,
  Grade,
  HealthVisit,
  Mark,
  Permit,
  ProfileSection,
  Recitation,
  Report,
} from '@pesantren/contract';
declare module '../platform/db/tables' {
  interface Tables {
    grades: Omit<Grade, 'score' | 'subject' | 'class'> & { scoreHundredths: number };
    attendance: AttendanceRecord;
    /** A removal counts as a tap, so that an earlier one which is uploaded later can't undo it. */
    removedMarks: Omit<Mark, 'status'>;
    recitations: Recitation;
    /** Derived from a student's recitations on every write, so that reading it takes the same time at any history. */
    memorisation: { studentId: string; knownJuz: string; spans: string; versesByWeek: string };
    permits: Omit<Permit, 'requestedByName'> & { overdueNotifiedAt: string | null };
    securityLogs: {
      id: string;
      studentId: string | null;
      visitorName: string | null;
      permitId: string | null;
      direction: 'in' | 'out';
      at: string;
      note: string;
      recordedBy: string;
    };
    healthVisits: Omit<HealthVisit, 'staffName'>;
    activities: Activity;
    reports: Omit<Report, 'fileUrl'> & { fileId: string; replacedAt: string | null };
    timeline: { studentId: string; section: ProfileSection; id: string; at: string; facts: string };
  }
}
