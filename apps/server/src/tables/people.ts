import type {
  CodeLimitKind,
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
      urgentTexts: 0 | 1;
      /** The number that a teacher gave for families, or blank. */
      familyPhone: string;
      /** Only the store reviewers' account has one: the keyed hash of its lasting sign-in code. */
      reviewCodeHash: string | null;
      pinHash: string | null;
      /** From a reset until the next PIN is set, which then takes the reset code. */
      pinResetAt: string | null;
      resetCodeHash: string | null;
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
      /** The phone's model, as its app reported it. */
      device: string | null;
      /** Null for a sign-in from release 0.1.0. */
      startedAt: string | null;
      accessHash: string;
      accessExpiresAt: string;
      refreshHash: string;
      /** Stays valid until the tokens that replaced it are used, in case their reply was lost. */
      previousRefreshHash: string | null;
      refreshExpiresAt: string;
    };
    oneTimeCodes: {
      id: string;
      phone: string;
      codeHash: string;
      /** A keyed hash of the network that asked for it. */
      network: string;
      /** Whether the school knew the number then, which decides the limits that it counts against. */
      isKnown: 0 | 1;
      guesses: number;
      /** Those of the guesses that came from another network. */
      outsideGuesses: number;
      expiresAt: string;
    };
    /** The limits on sending codes that have refused someone. */
    codeBlocks: {
      id: string;
      scope: string;
      kind: CodeLimitKind;
      phone: string | null;
      startedAt: string;
      endsAt: string;
    };
    pinTokens: { tokenHash: string; signInId: string; expiresAt: string };
    students: Student & {
      nisn: string | null;
      /** Blank if unknown, as is the birth date. */
      gender: 'male' | 'female' | '';
      birthDate: string;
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
