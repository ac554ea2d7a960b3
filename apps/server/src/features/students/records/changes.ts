import type { ProfileSection, TimelineFacts } from '@pesantren/contract';
import { type StudentTopic } from '@pesantren/contract';
import { announceStudents } from '../../../access/announce';
import { audit, type AuditEntry } from '../../../platform/audit';
import { inBatches, insertMany } from '../../../platform/db/batches';
import { lock } from '../../../platform/db/lock';
import type { Row } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';

/** Makes other writes to these students wait until the commit, so that a read followed by a write is safe on PostgreSQL. */
export const lockStudents = (tx: Transaction, ids: readonly string[]) => lock(tx, { table: 'students', ids });

/** Outdates these students' cached profiles, and tells their readers to look again. */
export async function touchStudents(
  tx: Transaction,
  ids: readonly string[],
  topic: StudentTopic,
): Promise<void> {
  const studentIds = [...new Set(ids)].sort();
  await inBatches(studentIds, (batch) =>
    tx.db
      .updateTable('students')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where('id', 'in', batch)
      .execute(),
  );
  await announceStudents(tx, topic, studentIds);
}

export interface RecordChange {
  studentId: string;
  id: string;
  /** For the audit log: `added`, `corrected`, `removed` or a workflow's step. */
  verb: string;
  /** The record's line on the timeline. Without it, the record has none. */
  facts?: TimelineFacts;
  detail?: AuditEntry['detail'];
}

export const timelineRow = (
  section: ProfileSection,
  { studentId, id, facts }: Omit<RecordChange, 'verb'>,
  at: string,
): Row<'timeline'> => ({ studentId, section, id, at, facts: JSON.stringify(facts) });

/** Every write to a profile's records ends here: timeline, audit log, ETag and socket event. */
export async function recordChanges(
  tx: Transaction,
  section: ProfileSection,
  changed: RecordChange | readonly RecordChange[],
): Promise<void> {
  const changes = [changed].flat();
  if (!changes.length) return;
  await touchStudents(
    tx,
    changes.map(({ studentId }) => studentId),
    section,
  );

  await inBatches(
    changes.filter(({ verb }) => verb !== 'added'),
    (batch) =>
      tx.db
        .deleteFrom('timeline')
        .where((eb) => eb.or(batch.map(({ studentId, id }) => eb.and({ studentId, id }))))
        .execute(),
  );
  await insertMany(
    tx.db,
    'timeline',
    changes.filter(({ facts }) => facts).map((change) => timelineRow(section, change, tx.now)),
  );
  await audit(
    tx,
    changes.map(({ studentId, id, verb, detail }) => ({
      action: `${section}.${verb}`,
      studentId,
      recordId: id,
      detail,
    })),
  );
}
