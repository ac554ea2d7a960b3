import type { TextCause, TextKind, TextStatus, UrgentTopic } from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    textMessages: {
      id: string;
      kind: TextKind;
      topic: UrgentTopic | null;
      /** Unique among the messages that are waiting or sent. */
      key: string;
      phone: string;
      userId: string | null;
      /** Encrypted, and kept only while the message waits, since it can hold a link code. */
      sealedText: Buffer | null;
      status: TextStatus;
      /** Of the failure, or of the last try of one that still waits. */
      cause: TextCause | null;
      httpStatus: number | null;
      attempts: number;
      /** The tries whose outcome is not known, one under way included. */
      unanswered: number;
      createdAt: string;
      /** No process takes it before this. */
      dueAt: string;
      /** When it stopped waiting. */
      settledAt: string | null;
    };
    textMessageStudents: { messageId: string; studentId: string };
  }
}
