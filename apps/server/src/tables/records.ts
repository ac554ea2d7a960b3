import type { Grade, HealthVisit, Mark, PermitFields, ProfileSection, Report } from '@pesantren/contract';
import { type Spell } from '@pesantren/contract';
import type { Generated } from 'kysely';

/** A shared mentoring note's line is filed under its audience, so that only they read it. */
export type NoteSection = 'notes:leads' | 'notes:family';

declare module '../platform/db/tables' {
  interface Tables {
    grades: Omit<Grade, 'score' | 'subject' | 'class' | 'isSoFar'> & { scoreHundredths: number };
    studentKeys: { key: Generated<number>; id: string };
    userKeys: { key: Generated<number>; id: string };
    attendance: Pick<Mark, 'session' | 'status'> & {
      studentKey: number;
      /** Days since 1970. */
      day: number;
      markedAtMs: number;
      recorderKey: number;
      /** What a bulk mark was sent as. `status` differs from it while a permit or illness covers the session. */
      bulkStatus: Mark['status'] | null;
      /** Only on a mark from release 0.1.0 that named another class than the student's history does. */
      stampedClass: string | null;
    };
    /** A removal counts as a tap, so that an earlier one which is uploaded later can't undo it. */
    removedMarks: Omit<Mark, 'status' | 'isBulk'>;
    permits: PermitFields & {
      overdueNotifiedAt: string | null;
      lapseNotedAt: string | null;
      leaveId: string | null;
    };
    /** Derived from a student's permits, clinic visits and gate entries on every write. An open one lasts to `OPEN_END`. */
    spells: Omit<Spell, 'to' | 'isEnded'> & {
      studentId: string;
      recordId: string;
      to: string;
      isEnded: 0 | 1;
    };
    securityLogs: {
      id: string;
      studentId: string | null;
      visitorName: string | null;
      /** The permit that the entry is matched with. */
      permitId: string | null;
      /** The one that the tap was made on. */
      namedPermitId: string | null;
      direction: 'in' | 'out';
      at: string;
      note: string;
      recordedBy: string;
      revisedAt: string | null;
      /** The kind and time of its notice. */
      toldAs: string | null;
      /** Logged by hand in release 0.1.0, and so never matched with a permit. */
      standsAlone: Generated<0 | 1>;
    };
    healthVisits: Omit<HealthVisit, 'staffName' | 'followUps'>;
    undonePassings: { id: string };
    reports: Omit<Report, 'fileUrl'> & { fileId: string; replacedAt: string | null };
    timeline: {
      studentKey: number;
      section: ProfileSection | NoteSection;
      id: string;
      at: string;
      facts: string;
    };
  }
}
