import {
  findSession,
  later,
  type Mark,
  MINUTE_MS,
  type SchoolSettings,
  shiftDate,
} from '@pesantren/contract';
import { readersOf } from '../../../access/readers';
import { covers } from '../../../access/teaching';
import { insertMany } from '../../../platform/db/batches';
import { epochDay } from '../../../platform/db/epoch';
import type { RequestContext, Services } from '../../../platform/services';
import { transact, type Transaction } from '../../../platform/transaction';
import { hasNotices, hasReadNotices, noticeAbout, removeNotices, sendNotice } from '../../notices/send';
import { lockStudents } from '../../students/records/changes';
import { ofStudent } from '../../students/records/keys';
import { marksOn } from './queries';
import { markOf, selectMarks } from './rows';

type Absence = Pick<Mark, 'studentId' | 'date' | 'session'>;

/** Time for the leads to find the child or correct a wrong tap. It runs from when the server hears of the mark. */
export const ABSENCE_GRACE_MS = 30 * MINUTE_MS;

/** The guardians' notice is about a day, and the leads' about each session. */
export const dayRecordId = ({ studentId, date }: Absence) => `absence ${studentId} ${date}`;
const sessionRecordId = (absence: Absence) => `${dayRecordId(absence)} ${absence.session}`;

export const tellsGuardians = (school: SchoolSettings, { date, session }: Absence) =>
  findSession(school, session, date)?.tellsGuardians !== false;

async function tellLeads(tx: Transaction, absences: readonly Absence[]): Promise<void> {
  const ids = absences.map(({ studentId }) => studentId);
  const readers = await readersOf(tx, ids, 'attendance', ['teacher', 'admin']);
  const leads = await tx.db
    .selectFrom('memberships as m')
    .innerJoin('assignments as a', (join) => join.on(covers()))
    .innerJoin('students', 'students.id', 'm.studentId')
    .select(['students.id', 'students.name', 'a.userId'])
    .distinct()
    .where('m.studentId', 'in', ids)
    .where('a.role', '=', 'lead')
    .execute();
  for (const absence of absences) {
    const { studentId, date, session } = absence;
    const told = leads.filter(
      ({ id, userId }) => id === studentId && userId !== tx.actorId && readers(id).includes(userId),
    );
    if (!told[0]) continue;
    await sendNotice(
      tx,
      told.map(({ userId }) => userId),
      {
        kind: 'absence_marked',
        path: `students/${studentId}/attendance`,
        subject: findSession(tx.school, session, date)?.name,
        about: { student: told[0], permission: 'attendance' },
        recordId: sessionRecordId(absence),
      },
    );
  }
}

/** For marks that have just become unexcused absences. Only today's alert anyone. */
export async function raiseAbsences(tx: Transaction, marks: readonly Absence[]): Promise<void> {
  const absences = marks.filter(({ date }) => date === tx.today);
  if (!absences.length) return;
  const dueAt = later(tx.now, ABSENCE_GRACE_MS);
  await insertMany(
    tx.db,
    'pendingAbsences',
    absences.map(({ studentId, date, session }) => ({ studentId, date, session, dueAt })),
  );
  await tellLeads(tx, absences);
}

/** For absences that have just been corrected or removed. The guardians' notice stays while another stands. */
export async function withdrawAbsences(tx: Transaction, absences: readonly Absence[]): Promise<void> {
  if (!absences.length) return;
  const recordIds = absences.map(sessionRecordId);
  for (const absence of absences) {
    const { studentId, date, session } = absence;
    await tx.db
      .deleteFrom('pendingAbsences')
      .where((eb) => eb.and({ studentId, date, session }))
      .execute();
    const marks = await marksOn(tx.db, [{ id: studentId, class: '' }], date);
    if (!marks.some((mark) => mark.status === 'absent' && tellsGuardians(tx.school, mark)))
      recordIds.push(dayRecordId(absence));
  }
  await removeNotices(tx, recordIds);
}

/** The absences since the student's last other mark, latest first. A pending one may yet be corrected. */
export async function absencesRunning({ db, today, school }: RequestContext, studentId: string) {
  const rows = await selectMarks(db)
    .where(ofStudent(studentId))
    .where('day', '>=', epochDay(shiftDate(today, -2)))
    .execute();
  const pending = await db
    .selectFrom('pendingAbsences')
    .selectAll()
    .where('studentId', '=', studentId)
    .execute();
  const marks = rows
    .map((row) => markOf(studentId, row, () => ''))
    .map((mark) => ({
      ...mark,
      isPending: pending.some(({ date, session }) => date === mark.date && session === mark.session),
      start: `${mark.date} ${findSession(school, mark.session, mark.date)?.startsAt ?? ''}`,
    }))
    .sort((a, b) => b.start.localeCompare(a.start));
  const end = marks.findIndex(({ status }) => status !== 'absent');
  return (end < 0 ? marks : marks.slice(0, end)).filter((mark) => tellsGuardians(school, mark));
}

/** Whether this absence is the one that makes it two running. */
async function completesPair(tx: Transaction, { studentId, date, session }: Absence): Promise<boolean> {
  const pair = (await absencesRunning(tx, studentId)).filter(({ isPending }) => !isPending).slice(-2);
  return pair.length === 2 && pair.some((mark) => mark.date === date && mark.session === session);
}

/** Tells the guardians of each absence that still stands, unless they have a notice about that day. */
export async function announceAbsences(services: Services): Promise<void> {
  const students = await services.db
    .selectFrom('pendingAbsences')
    .innerJoin('students', 'students.id', 'studentId')
    .select(['id', 'name'])
    .distinct()
    .where('dueAt', '<=', services.clock.now())
    .execute();
  for (const student of students)
    await transact(services, null, async (tx) => {
      await lockStudents(tx, [student.id]);
      const due = await tx.db
        .deleteFrom('pendingAbsences')
        .where('studentId', '=', student.id)
        .where('dueAt', '<=', tx.now)
        .returningAll()
        .execute();
      for (const absence of due) {
        // After days of downtime, the notice would read as an alarm about today.
        if (absence.date < shiftDate(tx.today, -1) || !tellsGuardians(tx.school, absence)) continue;
        const recordId = dayRecordId(absence);
        // Having read of one absence, a guardian doesn't know the urgent news, and no text would follow.
        if ((await hasReadNotices(tx, recordId)) && (await completesPair(tx, absence)))
          await removeNotices(tx, [recordId]);
        if (!(await hasNotices(tx, recordId)))
          await noticeAbout(tx, student, 'attendance', 'absence_standing', { recordId });
      }
    });
}
