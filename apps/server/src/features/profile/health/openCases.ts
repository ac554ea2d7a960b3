import { enrolledStatuses, HOUR_MS, illnessOn, instantAt, later, latestEntryOf } from '@pesantren/contract';
import { readersOf } from '../../../access/readers';
import type { Services } from '../../../platform/services';
import { transact, type Transaction } from '../../../platform/transaction';
import { removeNotices, sendNotice } from '../../notices/send';
import { lockStudents } from '../../students/records/changes';
import type { StoredIllness } from './queries';

// A case that lasts only today is not asked about the minute after it was seen.
const QUIET_MS = 4 * HOUR_MS;

const questionId = (visitId: string) => `${visitId}:due`;

export async function closeCase(tx: Transaction, visitId: string): Promise<void> {
  await tx.db.deleteFrom('openCases').where('visitId', '=', visitId).execute();
  await removeNotices(tx, [questionId(visitId)]);
}

/** The clinic is asked once for each last day. Another last day, or the illness's end, answers the question. */
export async function trackCase(tx: Transaction, illness: StoredIllness): Promise<void> {
  const { db, today, school } = tx;
  const { isOpen, lastDay } = illnessOn(today, illness, school.timeZone);
  const tracked = await db
    .selectFrom('openCases')
    .select('lastDay')
    .where('visitId', '=', illness.id)
    .executeTakeFirst();
  if (isOpen && tracked?.lastDay === lastDay) return;
  if (tracked) await closeCase(tx, illness.id);
  if (!isOpen) return;
  const dayStart = instantAt(lastDay, '00:00', school.timeZone);
  const quietUntil = later(latestEntryOf(illness).at, QUIET_MS);
  await db
    .insertInto('openCases')
    .values({ visitId: illness.id, lastDay, askAt: quietUntil > dayStart ? quietUntil : dayStart })
    .execute();
}

/** Asks the clinic about each case whose last day has come. An admin is asked only about those that she opened. */
export async function askAboutDueCases(services: Services): Promise<void> {
  const due = await services.db
    .selectFrom('openCases')
    .innerJoin('healthVisits', 'healthVisits.id', 'visitId')
    .innerJoin('students', 'students.id', 'studentId')
    .select(['visitId', 'staffId', 'students.id', 'students.name'])
    .where('students.status', 'in', enrolledStatuses)
    .where('askAt', '<=', services.clock.now())
    .execute();
  for (const { visitId, staffId, ...student } of due) {
    await transact(services, null, async (tx) => {
      await lockStudents(tx, [student.id]);
      const claimed = await tx.db
        .updateTable('openCases')
        .set({ askAt: null })
        .where('visitId', '=', visitId)
        .where('askAt', '<=', tx.now)
        .returning('visitId')
        .executeTakeFirst();
      if (!claimed) return;
      const clinic = await readersOf(tx, [student.id], 'writeHealth', ['health']);
      const writers = await readersOf(tx, [student.id], 'writeHealth');
      const asked = writers(student.id).filter((id) => id === staffId || clinic(student.id).includes(id));
      await sendNotice(tx, asked, {
        kind: 'clinic_case_due',
        path: `staff/cases/${student.id}/${visitId}`,
        about: { student, permission: 'writeHealth' },
        recordId: questionId(visitId),
      });
    });
  }
}
