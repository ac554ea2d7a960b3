import type { AttendanceRecord, Mark } from '@pesantren/contract';
import { dateOfEpochDay, epochDay, instantOfEpochMs } from '../../../platform/db/epoch';
import type { Db, NewRow } from '../../../platform/db/tables';
import { keysOf } from '../../students/records/keys';

export type SignedMark = Omit<AttendanceRecord, 'class'> & { bulkStatus?: Mark['status'] | null };

export const markId = ({ date, session }: Pick<Mark, 'date' | 'session'>) => `${date} ${session}`;

export async function markRows(db: Db, marks: readonly SignedMark[]): Promise<NewRow<'attendance'>[]> {
  const studentKey = await keysOf(
    db,
    'studentKeys',
    marks.map(({ studentId }) => studentId),
  );
  const userKey = await keysOf(
    db,
    'userKeys',
    marks.map(({ recordedBy }) => recordedBy),
  );
  return marks.map(({ studentId, date, session, status, markedAt, recordedBy, bulkStatus = null }) => ({
    studentKey: studentKey(studentId),
    day: epochDay(date),
    session,
    status,
    markedAtMs: Date.parse(markedAt),
    recorderKey: userKey(recordedBy),
    bulkStatus,
  }));
}

export const selectMarks = (db: Db) =>
  db
    .selectFrom('attendance')
    .innerJoin('userKeys', 'userKeys.key', 'recorderKey')
    .select([
      'day',
      'session',
      'status',
      'markedAtMs',
      'stampedClass',
      'bulkStatus',
      'userKeys.id as recordedBy',
    ]);

interface SelectedMark extends Pick<Mark, 'session' | 'status'> {
  day: number;
  markedAtMs: number;
  stampedClass: string | null;
  bulkStatus: Mark['status'] | null;
  recordedBy: string;
}

export function markOf(
  studentId: string,
  { day, session, status, markedAtMs, stampedClass, bulkStatus, recordedBy }: SelectedMark,
  classOn: (date: string) => string,
): AttendanceRecord {
  const date = dateOfEpochDay(day);
  return {
    studentId,
    date,
    session,
    status,
    markedAt: instantOfEpochMs(markedAtMs),
    class: stampedClass ?? classOn(date),
    recordedBy,
    isBulk: bulkStatus ? true : undefined,
  };
}
