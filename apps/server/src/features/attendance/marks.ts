import type { Mark } from '@pesantren/contract';
import type { ExpressionBuilder } from 'kysely';
import { type Caller, requireAuthor } from '../../access/caller';
import type { Tables } from '../../platform/db/tables';
import { found, invalidField } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { lockStudents, type RecordChange, recordChanges } from '../records/changes';
import { refuseFutureDate } from '../records/guards';
import { factsOf } from '../records/timelineFacts';

type MarkKey = Pick<Mark, 'studentId' | 'date' | 'session'>;

export const markId = ({ date, session }: MarkKey) => `${date} ${session}`;

const isMark =
  ({ studentId, date, session }: MarkKey) =>
  (eb: ExpressionBuilder<Tables, 'attendance'>) =>
    eb.and({ studentId, date, session });

function checkMarks(work: Work, marks: readonly Mark[]): void {
  marks.forEach(({ date, session }, index) => {
    refuseFutureDate(work, `marks.${index}.date`, date);
    if (!work.school.sessions.some(({ key }) => key === session))
      throw invalidField(`marks.${index}.session`, 'not_a_choice');
  });
}

/** The last tap wins, whichever phone uploads first. Returns how many marks changed. */
export async function saveMarks(
  work: Work,
  marks: readonly Mark[],
  classOf: (studentId: string) => string,
): Promise<number> {
  checkMarks(work, marks);
  await lockStudents(
    work,
    marks.map(({ studentId }) => studentId),
  );

  const changes = new Map<string, RecordChange>();
  const byTapTime = [...marks].sort((a, b) => Date.parse(a.markedAt) - Date.parse(b.markedAt));
  for (const mark of byTapTime) {
    const { studentId, date, session, status } = mark;
    // Capped, or a phone whose clock runs ahead would outvote every later correction.
    const tap = {
      status,
      markedAt: mark.markedAt < work.now ? mark.markedAt : work.now,
      recordedBy: found(work.actorId),
    };
    const stored = await work.db
      .selectFrom('attendance')
      .select(['status', 'markedAt'])
      .where(isMark(mark))
      .executeTakeFirst();
    if (
      stored &&
      (stored.markedAt > tap.markedAt || (stored.markedAt === tap.markedAt && stored.status === status))
    )
      continue;

    if (stored) await work.db.updateTable('attendance').set(tap).where(isMark(mark)).execute();
    else
      await work.db
        .insertInto('attendance')
        .values({ studentId, date, session, class: classOf(studentId), ...tap })
        .execute();
    const id = markId(mark);
    changes.set(`${studentId} ${id}`, {
      studentId,
      id,
      verb: stored ? 'corrected' : 'added',
      facts: factsOf.attendance(mark),
      detail: { from: stored?.status, to: status },
    });
  }
  await recordChanges(work, 'attendance', [...changes.values()]);
  return changes.size;
}

export async function removeMark(work: Work, caller: Caller, key: MarkKey): Promise<void> {
  const removed = found(
    await work.db.deleteFrom('attendance').where(isMark(key)).returningAll().executeTakeFirst(),
  );
  requireAuthor(caller, removed.recordedBy);
  await recordChanges(work, 'attendance', {
    studentId: key.studentId,
    id: markId(key),
    verb: 'removed',
    detail: { from: removed.status },
  });
}
