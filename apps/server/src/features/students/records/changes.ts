import type { ProfileSection, TimelineFacts } from '@pesantren/contract';
import { type StudentTopic } from '@pesantren/contract';
import { sql } from 'kysely';
import { announceStudents } from '../../../access/announce';
import { audit, type AuditEntry } from '../../../platform/audit';
import { inBatches, insertMany } from '../../../platform/db/batches';
import { lock } from '../../../platform/db/lock';
import type { Db, Row } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { keysOf } from './keys';
import { packFacts } from './timelineFacts';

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
  /** The caller logs it, in one entry with others. */
  isLoggedInBulk?: boolean;
}

export type TimelineLine = Pick<RecordChange, 'studentId' | 'id' | 'facts'> & {
  section: Row<'timeline'>['section'];
  at: string;
};

/** Leaves out the lines without facts. */
export async function timelineRows(db: Db, lines: readonly TimelineLine[]): Promise<Row<'timeline'>[]> {
  const studentKey = await keysOf(
    db,
    'studentKeys',
    lines.flatMap(({ studentId, facts }) => (facts ? studentId : [])),
  );
  return lines.flatMap(({ studentId, section, at, id, facts }) =>
    facts ? { studentKey: studentKey(studentId), section, at, id, facts: packFacts(section, facts) } : [],
  );
}

/** Reads through each student's lines, which spares the timeline an index by id. */
async function removeLines(db: Db, section: ProfileSection, records: readonly RecordChange[]): Promise<void> {
  const studentKey = await keysOf(
    db,
    'studentKeys',
    records.map(({ studentId }) => studentId),
  );
  await inBatches(records, (batch) =>
    db
      .deleteFrom('timeline')
      .where(
        'studentKey',
        'in',
        batch.map(({ studentId }) => studentKey(studentId)),
      )
      .where('section', '=', section)
      .where(
        sql`"studentKey" || ' ' || id`,
        'in',
        batch.map(({ studentId, id }) => `${studentKey(studentId)} ${id}`),
      )
      .execute(),
  );
}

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

  const earlier = changes.filter(({ verb }) => verb !== 'added');
  await removeLines(tx.db, section, earlier);
  const lines = changes.map((change) => ({ ...change, section, at: tx.now }));
  await insertMany(tx.db, 'timeline', await timelineRows(tx.db, lines));
  await audit(
    tx,
    changes
      .filter(({ isLoggedInBulk }) => !isLoggedInBulk)
      .map(({ studentId, id, verb, detail }) => ({
        action: `${section}.${verb}`,
        studentId,
        recordId: id,
        detail,
      })),
  );
}
