import type { NoteAudience } from '@pesantren/contract';
import { readersOf } from '../../access/readers';
import { covers } from '../../access/teaching';
import { insertMany } from '../../platform/db/batches';
import type { Row } from '../../platform/db/tables';
import type { Transaction } from '../../platform/transaction';
import { noticeAbout, removeNotices, sendNotice } from '../notices/send';
import { timelineRows, type TimelineLine, touchStudents } from '../students/records/changes';
import { ofStudent } from '../students/records/keys';

type Note = Row<'mentoringNotes'>;

/** The line holds none of the note. Its title is for apps that don't know the status. */
export function noteLines({ id, studentId, date, sharedWith, sharedAt }: Note): TimelineLine[] {
  if (sharedWith === 'nobody' || !sharedAt) return [];
  const facts = { title: 'Catatan pembina', status: 'note', date };
  return [{ id, studentId, section: `notes:${sharedWith}`, at: sharedAt, facts }];
}

async function leadsOf(tx: Transaction, studentId: string): Promise<string[]> {
  const leads = await tx.db
    .selectFrom('memberships as m')
    .innerJoin('assignments as a', (join) => join.on(covers()))
    .select('a.userId')
    .where('m.studentId', '=', studentId)
    .where('a.role', '=', 'lead')
    .execute();
  const teachers = (await readersOf(tx, [studentId], 'mentor', ['teacher']))(studentId);
  return teachers.filter((id) => leads.some(({ userId }) => userId === id));
}

/** The family's notices have an id of their own, so that taking a note back from them leaves the leads' alone. */
const familyNoticeId = (id: string) => `${id}:family`;

async function updateNotices(
  tx: Transaction,
  note: Note,
  before: NoteAudience,
  leads: string[],
): Promise<void> {
  const { id, studentId, mentorId, sharedWith } = note;
  if (sharedWith === before) return;
  if (before === 'family') await removeNotices(tx, [familyNoticeId(id)]);
  if (sharedWith === 'nobody') return removeNotices(tx, [id]);

  const student = await tx.db
    .selectFrom('students')
    .select(['id', 'name'])
    .where('id', '=', studentId)
    .executeTakeFirstOrThrow();
  const told =
    sharedWith === 'family'
      ? await noticeAbout(tx, student, 'activities', 'note_shared', { recordId: familyNoticeId(id) })
      : [];
  if (before !== 'nobody') return;
  await sendNotice(
    tx,
    leads.filter((userId) => userId !== mentorId && !told.includes(userId)),
    { kind: 'note_shared', path: 'staff/mentoring', about: { student, permission: 'mentor' }, recordId: id },
  );
}

/** Brings timeline, notices and profiles in step with a note, for those who could read it before or can now. */
export async function followSharing(tx: Transaction, note: Note, before: NoteAudience): Promise<void> {
  const { id, studentId, sharedWith } = note;
  if (before === 'nobody' && sharedWith === 'nobody') return;
  await tx.db.deleteFrom('timeline').where(ofStudent(studentId)).where('id', '=', id).execute();
  await insertMany(tx.db, 'timeline', await timelineRows(tx.db, noteLines(note)));

  const leads = await leadsOf(tx, studentId);
  await updateNotices(tx, note, before, leads);
  if (before === 'family' || sharedWith === 'family') return touchStudents(tx, [studentId], 'activities');
  const admins = (await readersOf(tx, [studentId], 'activities', ['admin']))(studentId);
  tx.emit([...leads, ...admins], 'student:changed', { studentId, topic: 'activities' });
}
