import type { Insertable, Kysely, Selectable } from 'kysely';

/**
 * Each file in `src/tables` adds its own. Both engines store the same three types: text (instants as
 * UTC ISO strings, and JSON), integer (booleans as 0 or 1) and blob.
 */
export interface Tables {
  counters: { key: string; count: number; expiresAt: string };
  idempotencyKeys: { userId: string; key: string; fingerprint: string; result: string; createdAt: string };
  files: { id: string; contentType: string; sizeBytes: number; createdAt: string; bytes: Buffer };
  audit: {
    id: string;
    at: string;
    /** Null for the command line and scheduled jobs. */
    actorId: string | null;
    action: string;
    studentId: string | null;
    userId: string | null;
    recordId: string | null;
    detail: string | null;
  };
  school: {
    id: 1;
    kind: 'real' | 'demo';
    settings: string;
    flags: string;
    version: number;
    rosterDay: string;
  };
}

export type Db = Kysely<Tables>;
export type Row<T extends keyof Tables> = Selectable<Tables[T]>;
export type NewRow<T extends keyof Tables> = Insertable<Tables[T]>;
export type Engine = 'sqlite' | 'postgres';
