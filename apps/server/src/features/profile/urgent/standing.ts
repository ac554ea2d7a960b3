import { illnessOn, later, markMoment, MINUTE_MS, type UrgentTopic } from '@pesantren/contract';
import type { Row } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { textPolicies } from '../../messages/delivery';
import { ABSENCE_GRACE_MS, absencesRunning, dayRecordId } from '../attendance/absences';
import { selectSpells, spellsIn } from '../attendance/spells/read';
import { readIllness } from '../health/queries';

/** How long a guardian is given to read an urgent notice in the app. */
export const UNREAD_MS = 15 * MINUTE_MS;

/** Older news, as after days of downtime, would read as an alarm about today. */
export const freshSince = (now: string): string => later(now, -textPolicies.urgent.lifetimeMs);

type UrgentNotice = Pick<Row<'notices'>, 'recordId' | 'createdAt'> & { studentId: string };
type Test = (context: RequestContext, notice: UrgentNotice) => Promise<boolean>;

const isStillOut: Test = async ({ db, now }, { studentId, createdAt }) =>
  Boolean(
    await db
      .selectFrom('permits')
      .select('id')
      // Extending the permit clears `overdueNotifiedAt`.
      .where((eb) => eb.and({ studentId, status: 'out', overdueNotifiedAt: createdAt }))
      .where('to', '>=', freshSince(now))
      .executeTakeFirst(),
  );

const isLatestFromClinic: Test = async ({ db, today, school }, { studentId, recordId }) => {
  if (!recordId) return false;
  const followUp = await db
    .selectFrom('healthFollowUps')
    .select('visitId')
    .where('id', '=', recordId)
    .executeTakeFirst();
  const stage = illnessOn(
    today,
    await readIllness(db, studentId, followUp?.visitId ?? recordId),
    school.timeZone,
  );
  // Open rather than lasting: a referral at 23:50 has passed its last day before its text is due.
  return stage.isOpen && stage.recordId === recordId;
};

/** The clinic or the gate has seen the child since, or the child is away with the school's knowledge. */
async function isAccountedFor(
  { db, flags }: RequestContext,
  studentId: string,
  since: string,
): Promise<boolean> {
  const spells = spellsIn(await selectSpells(db, since).where('studentId', '=', studentId).execute(), flags);
  return spells.some(({ kind, from, isEnded }) => {
    if (kind === 'visit') return from >= since;
    return kind === 'gate' ? isEnded : kind !== 'approved';
  });
}

/** The guardians get one notice a day. It turns urgent once a second absence has had its own time to be corrected. */
const isMissedTwice: Test = async (context, { studentId, recordId }) => {
  const { now, school } = context;
  const running = await absencesRunning(context, studentId);
  const [newest] = running;
  if (!newest || running.length < 2) return false;
  const [second, first] = running.filter(
    ({ markedAt, isPending }) => !isPending && later(markedAt, ABSENCE_GRACE_MS + UNREAD_MS) <= now,
  );
  if (!first || !second || dayRecordId(second) !== recordId) return false;
  const lastMissedAt = markMoment(newest, school);
  return lastMissedAt >= freshSince(now) && !(await isAccountedFor(context, studentId, lastMissedAt));
};

/** Whether the records still say what a notice said. */
export const stillStands: Record<UrgentTopic, Test> = {
  overdue: isStillOut,
  referred: isLatestFromClinic,
  home: isLatestFromClinic,
  absence: isMissedTwice,
};
