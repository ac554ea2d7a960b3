import { isFeatureOn, isPermitted, type NoteAudience, type Page, type SharedNote } from '@pesantren/contract';
import { type NotNull, sql } from 'kysely';
import type { StudentView, Viewer } from '../../access/students';
import { isTaughtBy } from '../../access/teaching';
import { type PageRequest, studentPages } from '../../platform/db/paging';
import type { Db } from '../../platform/db/tables';
import type { NoteSection } from '../../tables/records';

export type Audience = Exclude<NoteAudience, 'nobody'>;

/** A condition on the `students` table. */
export const isLedBy = (userId: string) => isTaughtBy(userId, undefined, sql`a.role = 'lead'`);

/** The audience that the caller is in for this student today. Shared notes are read on the Activities tab. */
export async function audienceOf(
  { db, caller, flags }: Viewer,
  { id, roles }: StudentView,
): Promise<Audience | undefined> {
  const held = roles.filter(
    (role) => isPermitted('activities', [role], flags) && isFeatureOn(flags, 'mentoring', [role]),
  );
  if (held.includes('admin')) return 'leads';
  const led = () => db.selectFrom('students').select('id').where('id', '=', id).where(isLedBy(caller.id));
  if (held.includes('teacher') && (await led().executeTakeFirst())) return 'leads';
  return held.includes('guardian') || held.includes('student') ? 'family' : undefined;
}

/** Leads read what the family does too. */
const readBy: Record<Audience, Audience[]> = { leads: ['leads', 'family'], family: ['family'] };

export const noteSectionsFor = (audience: Audience | undefined): NoteSection[] =>
  audience ? readBy[audience].map((one) => `notes:${one}` as const) : [];

const pagesFor = (audience: Audience) =>
  studentPages(
    (db, studentId) =>
      db
        .selectFrom('mentoringNotes')
        .innerJoin('users', 'users.id', 'mentoringNotes.mentorId')
        .select(['mentoringNotes.id', 'date', 'note', 'sharedWith', 'sharedAt', 'users.name as mentorName'])
        .where('mentoringNotes.studentId', '=', studentId)
        .where('sharedWith', 'in', readBy[audience])
        .$narrowType<{ sharedAt: NotNull }>(),
    ['sharedAt', 'mentoringNotes.id'],
  );
const pages = { leads: pagesFor('leads'), family: pagesFor('family') };

export const sharedNotesOf = (
  db: Db,
  studentId: string,
  audience: Audience,
  request: PageRequest,
): Promise<Page<SharedNote>> => pages[audience](db, studentId, request);

/** A note among leads leaves the student's version alone, or the family's ETag would tell of it. Theirs takes this. */
export async function leadNotesState(db: Db, studentId: string): Promise<string> {
  const notes = await db
    .selectFrom('mentoringNotes')
    .innerJoin('users', 'users.id', 'mentorId')
    .select(['mentoringNotes.id', 'date', 'note', 'sharedAt', 'users.name'])
    .where('mentoringNotes.studentId', '=', studentId)
    .where('sharedWith', '=', 'leads')
    .orderBy('mentoringNotes.id')
    .execute();
  return JSON.stringify(notes);
}
