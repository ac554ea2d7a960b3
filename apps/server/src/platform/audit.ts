import { insertMany } from './db/batches';
import { newId } from './ids';
import type { Transaction } from './transaction';

export interface AuditEntry {
  /** `subject.verb`, such as `link.removed`. */
  action: string;
  studentId?: string;
  /** The user that was acted on. */
  userId?: string;
  recordId?: string;
  /** Figures and codes only: no name, phone or health text, which would outlive a deletion here. */
  detail?: Record<string, unknown>;
}

export function audit(
  { db, now, actorId }: Transaction,
  entries: AuditEntry | readonly AuditEntry[],
): Promise<void> {
  const rows = [entries].flat().map(({ action, studentId, userId, recordId, detail }) => ({
    id: newId(),
    at: now,
    actorId,
    action,
    studentId: studentId ?? null,
    userId: userId ?? null,
    recordId: recordId ?? null,
    detail: detail ? JSON.stringify(detail) : null,
  }));
  return insertMany(db, 'audit', rows);
}
