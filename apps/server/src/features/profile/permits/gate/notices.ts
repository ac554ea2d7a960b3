import { schoolDate, schoolTime, type SchoolZone, zoneLabel } from '@pesantren/contract';
import { readersOf } from '../../../../access/readers';
import { inBatches } from '../../../../platform/db/batches';
import { found } from '../../../../platform/errors';
import type { Transaction } from '../../../../platform/transaction';
import { removeNotices, sendNotice } from '../../../notices/send';
import { announceLateness, tellFamilyAndDesk } from '../notices';
import { type Entry, type PermitRow, statusOf, type Trip } from './trips';

const isUnpermittedExit = (entry?: Entry) => entry?.direction === 'out' && entry.namedPermitId !== null;

/** What the family should have heard of an entry. `previous` is the one before it, if that is on no permit. */
export function newsOf(entry: Entry, trip: Trip | undefined, previous: Entry | undefined) {
  if (entry === trip?.exit) return 'permit_left';
  if (entry === trip?.back) return statusOf(trip.permit, trip) === 'late' ? 'permit_late' : 'permit_returned';
  if (trip) return undefined;
  if (isUnpermittedExit(previous)) return entry.direction === 'in' ? 'permit_returned' : undefined;
  return isUnpermittedExit(entry) ? 'left_without_permit' : undefined;
}

/** An entry whose notice has changed. Without a kind, it has none any more. */
export type News = Pick<Entry, 'id' | 'at' | 'permitId'> & {
  studentId: string;
  kind: ReturnType<typeof newsOf> | 'passing_undone';
};

/** A notice may come hours after the tap, so it names the time, in figures that suit both languages. */
function timeInFigures(at: string, zone: SchoolZone): string {
  const [, month, day] = schoolDate(at, zone).split('-');
  return `${day}/${month} ${schoolTime(at, zone)} ${zoneLabel(zone)}`;
}

/** Replaces the notices of these entries. A guardian who has read of an undone one is told that it was a mistake. */
export async function tellOfPassings(
  tx: Transaction,
  news: readonly News[],
  gone: readonly Entry[],
): Promise<void> {
  if (!news.length && !gone.length) return;
  const { db } = tx;
  const read = await inBatches(
    gone.map(({ id }) => id),
    (ids) =>
      db
        .selectFrom('notices')
        .select(['userId', 'recordId'])
        .where('recordId', 'in', ids)
        .where('readAt', 'is not', null)
        .execute(),
  );
  await removeNotices(
    tx,
    [...news, ...gone].map(({ id }) => id),
  );

  const undone = gone.map((entry): News => ({
    ...entry,
    studentId: found(entry.studentId),
    kind: 'passing_undone',
  }));
  const all = [...undone, ...news];
  const studentIds = [...new Set(all.map(({ studentId }) => studentId))];
  const guardiansOf = await readersOf(tx, studentIds, 'permits', ['guardian']);
  const rows = await inBatches(studentIds, (ids) =>
    db.selectFrom('students').select(['id', 'name']).where('id', 'in', ids).execute(),
  );
  const students = new Map(rows.map((student) => [student.id, student]));

  for (const { id, at, permitId, studentId, kind } of all) {
    const student = found(students.get(studentId));
    if (kind === 'permit_late') await announceLateness(tx, student, found(permitId), kind, id);
    else if (kind === 'left_without_permit') await tellFamilyAndDesk(tx, student, kind, id);
    else if (kind) {
      const isConcerned = (userId: string) =>
        kind === 'passing_undone'
          ? read.some((notice) => notice.userId === userId && notice.recordId === id)
          : userId !== tx.actorId;
      await sendNotice(tx, guardiansOf(studentId).filter(isConcerned), {
        kind,
        path: `students/${studentId}/permits`,
        subject: timeInFigures(at, tx.school.timeZone),
        about: { student, permission: 'permits' },
        recordId: id,
      });
    }
  }
}

/** The child turns out to have been back in time, or never to have left. */
export async function withdrawOverdueNotice(
  tx: Transaction,
  { studentId, overdueNotifiedAt }: PermitRow,
): Promise<void> {
  if (!overdueNotifiedAt) return;
  const removed = await tx.db
    .deleteFrom('notices')
    .where((eb) => eb.and({ studentId, kind: 'permit_overdue', createdAt: overdueNotifiedAt }))
    .returning('userId')
    .execute();
  tx.emit(
    removed.map(({ userId }) => userId),
    'data:changed',
    { topic: 'notices' },
  );
}
