import type { Page } from '@pesantren/contract';
import { mapPage, type PageRequest, studentPages } from '../../../platform/db/paging';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import { studentCaption } from '../../students/members';

const selectHealthVisits = (db: Db) =>
  db
    .selectFrom('healthVisits')
    .innerJoin('users', 'users.id', 'healthVisits.staffId')
    .select([
      'healthVisits.id',
      'healthVisits.studentId',
      'healthVisits.date',
      'complaint',
      'action',
      'staffId',
      'healthVisits.outcome',
      'healthVisits.until',
      'recoveredAt',
      'users.name as staffName',
    ]);

export const selectClinicVisits = (db: Db) =>
  selectHealthVisits(db)
    .innerJoin('students', 'students.id', 'healthVisits.studentId')
    .select(studentCaption);

const selectFollowUps = (db: Db) =>
  db
    .selectFrom('healthFollowUps')
    .innerJoin('users', 'users.id', 'staffId')
    .select([
      'healthFollowUps.id',
      'visitId',
      'healthFollowUps.studentId',
      'date',
      'note',
      'outcome',
      'until',
    ])
    .select(['staffId', 'users.name as staffName'])
    .orderBy('date')
    .orderBy('healthFollowUps.id');

const followUpsOf = (db: Db, visitIds: string[]) =>
  selectFollowUps(db).where('visitId', 'in', visitIds).execute();

const selectFollowUpsSince = prepared(['studentId', 'visitId'], (db, { studentId, visitId }) =>
  selectFollowUps(db).where('healthFollowUps.studentId', '=', studentId).where('visitId', '>=', visitId),
);

const joined = <Visit extends { id: string }>(
  visits: Page<Visit>,
  followUps: Awaited<ReturnType<typeof followUpsOf>>,
) =>
  mapPage(visits, (visit) =>
    Object.assign(visit, { followUps: followUps.filter(({ visitId }) => visitId === visit.id) }),
  );

export async function withFollowUps<Visit extends { id: string }>(db: Db, visits: Page<Visit>) {
  const ids = visits.items.map(({ id }) => id);
  return joined(visits, ids.length ? await followUpsOf(db, ids) : []);
}

const visitPages = studentPages(
  (db, studentId) => selectHealthVisits(db).where('healthVisits.studentId', '=', studentId),
  ['healthVisits.date', 'healthVisits.id'],
);

export async function healthVisitsOf(db: Db, studentId: string, request: PageRequest) {
  const visits = await visitPages(db, studentId, request);
  const [visitId] = visits.items.map(({ id }) => id).sort();
  return joined(visits, visitId ? await selectFollowUpsSince(db, { studentId, visitId }) : []);
}

export async function readIllness(db: Db, studentId: string, visitId: string) {
  const visit = await selectClinicVisits(db)
    .where('healthVisits.id', '=', visitId)
    .where('healthVisits.studentId', '=', studentId)
    .executeTakeFirst();
  return { ...found(visit), followUps: await followUpsOf(db, [visitId]) };
}

export type StoredIllness = Awaited<ReturnType<typeof readIllness>>;
