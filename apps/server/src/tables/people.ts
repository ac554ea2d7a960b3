import type {
  IdentityStatus,
  Language,
  NoticeKind,
  Relation,
  Student,
  StudentPermission,
} from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    users: {
      id: string;
      /** Null once the user's data is deleted. */
      phone: string | null;
      name: string;
      /** JSON list of staff roles. */
      roles: string;
      /** The student that this account is bound to. */
      studentId: string | null;
      identityStatus: IdentityStatus;
      language: Language;
      pinHash: string | null;
      pinFailCount: number;
      pinLockedUntil: string | null;
      /** Guesses on sign-ins that were never unlocked, which may come from a stranger with a recycled number. */
      signInFailCount: number;
      signInLockedUntil: string | null;
      deletionRequestedAt: string | null;
      createdAt: string;
    };
    signIns: {
      id: string;
      userId: string;
      unlocked: 0 | 1;
      accessHash: string;
      accessExpiresAt: string;
      refreshHash: string;
      /** Stays valid until the tokens that replaced it are used, in case their reply was lost. */
      previousRefreshHash: string | null;
      refreshExpiresAt: string;
    };
    oneTimeCodes: { phone: string; codeHash: string; guesses: number; expiresAt: string };
    pinTokens: { tokenHash: string; signInId: string; expiresAt: string };
    students: Student & {
      nisn: string | null;
      linkCode: string | null;
      linkCodeExpiresAt: string | null;
      /** Grows with every change to the student's profile. */
      version: number;
    };
    guardianLinks: {
      id: string;
      userId: string;
      studentId: string;
      relation: Relation;
      consentedAt: string;
      createdAt: string;
    };
    notices: {
      id: string;
      userId: string;
      kind: NoticeKind;
      path: string;
      subject: string;
      studentId: string | null;
      /** What the reader must still be allowed, over that student, to see the notice. */
      permission: StudentPermission | null;
      /** The record that takes the notice with it, if it is taken back. */
      recordId: string | null;
      createdAt: string;
      readAt: string | null;
    };
  }
}
