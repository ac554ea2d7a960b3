import type { Mark } from '@pesantren/contract';
import { type AttendanceRecord, findSession } from '@pesantren/contract';
import { type Caller } from '../../../access/caller';
import { requireAuthorOf, requireStudents, viewStudents } from '../../../access/students';
import { lastGroup, onDay } from '../../../access/teaching';
import { inBatches } from '../../../platform/db/batches';
import { found, invalidField, Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { refuseFutureDate } from '../../students/records/guards';
import { factsOf } from '../../students/records/timelineFacts';
import { wasEnrolled } from '../../students/selection';

type MarkKey = Pick<Mark, 'studentId' | 'date' | 'session'>;

export const markId = ({ date, session }: MarkKey) => `${date} ${session}`;

function checkMarks(tx: Transaction, marks: readonly Mark[]): void {
  marks.forEach(({ date, session }, index) => {
    refuseFutureDate(tx, `marks.${index}.date`, date);
    if (!findSession(tx.school, session, date)) throw invalidField(`marks.${index}.session`, 'not_a_choice');
  });
}

const slotOf = (key: MarkKey) => `${key.studentId} ${markId(key)}`;

/** A mark, or without a status, its removal. */
type StoredTap = Omit<Mark, 'status'> & Partial<AttendanceRecord>;

/** Two queries for each roll that the marks belong to. */
async function storedTaps({ db }: Transaction, marks: readonly Mark[]): Promise<Map<string, StoredTap>> {
  const stored = new Map<string, StoredTap>();
  for (const [roll, { date, session }] of new Map(marks.map((mark) => [markId(mark), mark]))) {
    const studentIds = marks.filter((mark) => markId(mark) === roll).map(({ studentId }) => studentId);
    for (const table of ['removedMarks', 'attendance'] as const) {
      const rows = await db
        .selectFrom(table)
        .selectAll()
        .where('studentId', 'in', studentIds)
        .where((eb) => eb.and({ date, session }))
        .execute();
      for (const row of rows) stored.set(slotOf(row), row);
    }
  }
  return stored;
}

/** A mark is for a student who was enrolled, and the caller's, on its day; or else it corrects her own. */
async function requireMarkable(
  tx: Transaction,
  caller: Caller,
  marks: readonly Mark[],
  stored: Map<string, StoredTap>,
) {
  const classes = new Map<string, string>();
  for (const date of new Set(marks.map((mark) => mark.date))) {
    const when = onDay(date);
    const ids = marks
      .filter((mark) => mark.date === date && stored.get(slotOf(mark))?.recordedBy !== caller.id)
      .map(({ studentId }) => studentId);
    const enrolled = await inBatches(ids, (batch) =>
      tx.db
        .selectFrom('students')
        .select(['id', lastGroup('name', 'class', when).as('class')])
        .where('id', 'in', batch)
        .where(wasEnrolled(when))
        .execute(),
    );
    for (const student of enrolled) classes.set(`${student.id} ${date}`, student.class);
    const stranger = ids.find((id) => !classes.has(`${id} ${date}`));
    if (stranger) {
      const isKnown = (await viewStudents({ ...tx, caller }, [stranger])).has(stranger);
      throw new Refusal(
        isKnown ? 'not_enrolled_then' : 'not_found',
        marks.length > 1 ? { studentId: stranger } : {},
      );
    }
    await requireStudents({ ...tx, caller, when }, ids, 'writeAttendance', marks.length > 1);
  }
  return ({ studentId, date }: Mark) => classes.get(`${studentId} ${date}`) ?? '';
}

const outvotes = (mark: Mark, stored: StoredTap | undefined) =>
  !stored ||
  mark.markedAt > stored.markedAt ||
  (mark.markedAt === stored.markedAt && mark.status !== stored.status);

/** The last tap wins, whichever phone uploads first. Returns how many marks changed. */
export async function saveMarks(tx: Transaction, caller: Caller, marks: readonly Mark[]): Promise<number> {
  checkMarks(tx, marks);
  await lockStudents(
    tx,
    marks.map(({ studentId }) => studentId),
  );

  const stored = await storedTaps(tx, marks);
  const classOf = await requireMarkable(tx, caller, marks, stored);
  const byTapTime = [...marks].sort((a, b) => Date.parse(a.markedAt) - Date.parse(b.markedAt));
  const lastTaps = new Map(byTapTime.map((mark) => [slotOf(mark), mark]));
  const winners = [...lastTaps.values()]
    // Capped, or a phone whose clock runs ahead would outvote every later correction.
    .map((mark) => (mark.markedAt < tx.now ? mark : { ...mark, markedAt: tx.now }))
    .filter((mark) => outvotes(mark, stored.get(slotOf(mark))));
  if (!winners.length) return 0;

  const recordedBy = found(tx.actorId);
  await tx.db
    .insertInto('attendance')
    .values(winners.map((mark) => ({ ...mark, class: classOf(mark), recordedBy })))
    // A corrected mark keeps the class that it was made in.
    .onConflict((conflict) =>
      conflict.columns(['studentId', 'date', 'session']).doUpdateSet((eb) => ({
        status: eb.ref('excluded.status'),
        markedAt: eb.ref('excluded.markedAt'),
        recordedBy,
      })),
    )
    .execute();
  await recordChanges(
    tx,
    'attendance',
    winners.map((mark) => {
      const from = stored.get(slotOf(mark))?.status;
      return {
        studentId: mark.studentId,
        id: markId(mark),
        verb: from ? 'corrected' : 'added',
        facts: factsOf.attendance(mark),
        detail: { from, to: mark.status },
      };
    }),
  );
  return winners.length;
}

export async function removeMark(tx: Transaction, caller: Caller, key: MarkKey): Promise<void> {
  await lockStudents(tx, [key.studentId]);
  const removed = found(
    await tx.db
      .deleteFrom('attendance')
      .where((eb) => eb.and(key))
      .returningAll()
      .executeTakeFirst(),
  );
  await requireAuthorOf({ ...tx, caller, when: onDay(key.date) }, key.studentId, removed.recordedBy);
  const markedAt = tx.now;
  await tx.db
    .insertInto('removedMarks')
    .values({ ...key, markedAt })
    .onConflict((conflict) => conflict.columns(['studentId', 'date', 'session']).doUpdateSet({ markedAt }))
    .execute();
  await recordChanges(tx, 'attendance', {
    studentId: key.studentId,
    id: markId(key),
    verb: 'removed',
    detail: { from: removed.status },
  });
}
