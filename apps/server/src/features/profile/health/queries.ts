import type { Page } from '@pesantren/contract';
import { mapPage, type PageRequest, studentPages } from '../../../platform/db/paging';
import type { Db } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import { studentCaption } from '../../students/members';

const selectHealthVisits = (db: Db) =>
  db
    .selectFrom('healthVisits')
    .innerJoin('users', 'users.id', 'healthVisits.staffId')
    .selectAll('healthVisits')
    .select('users.name as staffName');

export const selectClinicVisits = (db: Db) =>
  selectHealthVisits(db)
    .innerJoin('students', 'students.id', 'healthVisits.studentId')
    .select(studentCaption);

const followUpsOf = (db: Db, visitIds: string[]) =>
  db
    .selectFrom('healthFollowUps')
    .innerJoin('users', 'users.id', 'staffId')
    .selectAll('healthFollowUps')
    .select('users.name as staffName')
    .where('visitId', 'in', visitIds)
    .orderBy('date')
    .orderBy('healthFollowUps.id')
    .execute();

export async function withFollowUps<Visit extends { id: string }>(db: Db, visits: Page<Visit>) {
  const ids = visits.items.map(({ id }) => id);
  const followUps = ids.length ? await followUpsOf(db, ids) : [];
  return mapPage(visits, (visit) => ({
    ...visit,
    followUps: followUps.filter(({ visitId }) => visitId === visit.id),
  }));
}

const visitPages = studentPages(
  (db, studentId) => selectHealthVisits(db).where('healthVisits.studentId', '=', studentId),
  ['healthVisits.date', 'healthVisits.id'],
);

export const healthVisitsOf = async (db: Db, studentId: string, request: PageRequest) =>
  withFollowUps(db, await visitPages(db, studentId, request));

export async function readIllness(db: Db, studentId: string, visitId: string) {
  const visit = await selectClinicVisits(db)
    .where('healthVisits.id', '=', visitId)
    .where('healthVisits.studentId', '=', studentId)
    .executeTakeFirst();
  return { ...found(visit), followUps: await followUpsOf(db, [visitId]) };
}

export type StoredIllness = Awaited<ReturnType<typeof readIllness>>;
