import type { Mark } from '@pesantren/contract';
import { findSession } from '@pesantren/contract';
import { type Caller } from '../../../access/caller';
import { requireAuthorOf, requireStudents, viewStudents } from '../../../access/students';
import { onDay } from '../../../access/teaching';
import { audit } from '../../../platform/audit';
import { inBatches } from '../../../platform/db/batches';
import { epochDay } from '../../../platform/db/epoch';
import { found, invalidField, Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { refuseFutureDate } from '../../students/records/guards';
import { idOf, ofStudent } from '../../students/records/keys';
import { factsOf } from '../../students/records/timelineFacts';
import { wasEnrolled } from '../../students/selection';
import { raiseAbsences, withdrawAbsences } from './absences';
import { marksOn } from './queries';
import { markId, markRows, type SignedMark } from './rows';
import { bulkRule } from './spells/bulk';
import { refreshExits } from './spells/refresh';
import { noteTakenRolls, reopenRoll } from './takenRolls';

type MarkKey = Pick<Mark, 'studentId' | 'date' | 'session'>;

function checkMarks(tx: Transaction, marks: readonly Mark[]): void {
  marks.forEach(({ date, session }, index) => {
    refuseFutureDate(tx, `marks.${index}.date`, date);
    if (!findSession(tx.school, session, date)) throw invalidField(`marks.${index}.session`, 'not_a_choice');
  });
}

const slotOf = (key: MarkKey) => `${key.studentId} ${markId(key)}`;

/** A mark, or without a status, its removal. */
type StoredTap = Omit<Mark, 'status'> & Partial<SignedMark>;

/** Whose marks there are for each date and session. */
function byRoll(marks: readonly Mark[]) {
  const rolls = new Map<string, { date: string; session: string; studentIds: string[] }>();
  for (const mark of marks) {
    const roll = rolls.get(markId(mark)) ?? { date: mark.date, session: mark.session, studentIds: [] };
    roll.studentIds.push(mark.studentId);
    rolls.set(markId(mark), roll);
  }
  return rolls;
}

async function storedTaps({ db }: Transaction, marks: readonly Mark[]): Promise<Map<string, StoredTap>> {
  const taps: StoredTap[] = [];
  for (const { date, session, studentIds } of byRoll(marks).values()) {
    const removals = await db
      .selectFrom('removedMarks')
      .selectAll()
      .where('studentId', 'in', studentIds)
      .where((eb) => eb.and({ date, session }))
      .execute();
    const students = studentIds.map((id) => ({ id, class: '' }));
    taps.push(...removals, ...(await marksOn(db, students, date)).filter((mark) => mark.session === session));
  }
  return new Map(taps.map((tap) => [slotOf(tap), tap]));
}

/** A mark is for a student who was enrolled, and the caller's, on its day; or else it corrects her own. */
async function requireMarkable(
  tx: Transaction,
  caller: Caller,
  marks: readonly Mark[],
  stored: Map<string, StoredTap>,
): Promise<void> {
  for (const date of new Set(marks.map((mark) => mark.date))) {
    const when = onDay(date);
    const ids = marks
      .filter((mark) => mark.date === date && stored.get(slotOf(mark))?.recordedBy !== caller.id)
      .map(({ studentId }) => studentId);
    const enrolled = await inBatches(ids, (batch) =>
      tx.db.selectFrom('students').select('id').where('id', 'in', batch).where(wasEnrolled(when)).execute(),
    );
    const enrolledIds = new Set(enrolled.map(({ id }) => id));
    const stranger = ids.find((id) => !enrolledIds.has(id));
    if (stranger) {
      const isKnown = (await viewStudents({ ...tx, caller }, [stranger])).has(stranger);
      throw new Refusal(
        isKnown ? 'not_enrolled_then' : 'not_found',
        marks.length > 1 ? { studentId: stranger } : {},
      );
    }
    await requireStudents({ ...tx, caller, when }, ids, 'writeAttendance', marks.length > 1);
  }
}

/** Bulk never beats a person, whichever came first. Otherwise the last tap wins. */
function outvotes(mark: Mark, stored: StoredTap | undefined): boolean {
  if (!stored) return true;
  if (stored.status && (mark.isBulk || stored.isBulk)) return !mark.isBulk;
  return (
    mark.markedAt > stored.markedAt || (mark.markedAt === stored.markedAt && mark.status !== stored.status)
  );
}

/** An entry for each "present" would take ten times the room of the marks, which name who made them. */
const logRolls = (tx: Transaction, present: readonly Mark[]) =>
  audit(
    tx,
    [...byRoll(present)].map(([recordId, { date, session, studentIds }]) => ({
      action: 'attendance.taken',
      recordId,
      detail: { date, session: findSession(tx.school, session, date)?.name, present: studentIds.length },
    })),
  );

/** The last tap wins, whichever phone uploads first. Returns how many marks changed. */
export async function saveMarks(tx: Transaction, caller: Caller, marks: readonly Mark[]): Promise<number> {
  checkMarks(tx, marks);
  await lockStudents(
    tx,
    marks.map(({ studentId }) => studentId),
  );

  const stored = await storedTaps(tx, marks);
  await requireMarkable(tx, caller, marks, stored);
  const byTapTime = [...marks].sort(
    (a, b) => Number(!a.isBulk) - Number(!b.isBulk) || Date.parse(a.markedAt) - Date.parse(b.markedAt),
  );
  const lastTaps = new Map(byTapTime.map((mark) => [slotOf(mark), mark]));
  const bulkStatusOf = await bulkRule(
    tx,
    marks.filter(({ isBulk }) => isBulk),
  );
  const winners = [...lastTaps.values()]
    // Capped, or a phone whose clock runs ahead would outvote every later correction.
    .map((mark) => (mark.markedAt < tx.now ? mark : { ...mark, markedAt: tx.now }))
    .filter((mark) => outvotes(mark, stored.get(slotOf(mark))))
    .flatMap((mark) => {
      const status = mark.isBulk ? bulkStatusOf(mark) : mark.status;
      return status ? { ...mark, status, bulkStatus: mark.isBulk ? mark.status : null } : [];
    });
  if (!winners.length) return 0;

  const recordedBy = found(tx.actorId);
  await tx.db
    .insertInto('attendance')
    .values(
      await markRows(
        tx.db,
        winners.map((mark) => ({ ...mark, recordedBy })),
      ),
    )
    .onConflict((conflict) =>
      conflict.columns(['studentKey', 'day', 'session']).doUpdateSet((eb) => ({
        status: eb.ref('excluded.status'),
        markedAtMs: eb.ref('excluded.markedAtMs'),
        recorderKey: eb.ref('excluded.recorderKey'),
        bulkStatus: eb.ref('excluded.bulkStatus'),
      })),
    )
    .execute();
  const isRoutine = (mark: Mark) => mark.status === 'present' && !stored.has(slotOf(mark));
  await logRolls(tx, winners.filter(isRoutine));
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
        isLoggedInBulk: isRoutine(mark),
      };
    }),
  );
  await refreshExits(
    tx,
    winners.filter(({ isBulk }) => !isBulk),
  );
  for (const { studentIds, ...roll } of byRoll(winners).values()) await noteTakenRolls(tx, roll, studentIds);
  const wasAbsent = (mark: Mark) => stored.get(slotOf(mark))?.status === 'absent';
  await withdrawAbsences(
    tx,
    winners.filter((mark) => mark.status !== 'absent' && wasAbsent(mark)),
  );
  await raiseAbsences(
    tx,
    winners.filter((mark) => mark.status === 'absent' && !wasAbsent(mark)),
  );
  return winners.length;
}

export async function removeMark(tx: Transaction, caller: Caller, key: MarkKey): Promise<void> {
  await lockStudents(tx, [key.studentId]);
  const removed = found(
    await tx.db
      .deleteFrom('attendance')
      .where(ofStudent(key.studentId))
      .where((eb) => eb.and({ day: epochDay(key.date), session: key.session }))
      .returning(['status', idOf('userKeys', 'recorderKey').as('recordedBy')])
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
  await refreshExits(tx, [key]);
  await reopenRoll(tx, key, key.studentId);
  if (removed.status === 'absent') await withdrawAbsences(tx, [key]);
}
