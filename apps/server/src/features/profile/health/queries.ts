import { studentPages } from '../../../platform/db/paging';
import type { Db } from '../../../platform/db/tables';

export const selectHealthVisits = (db: Db) =>
  db
    .selectFrom('healthVisits')
    .innerJoin('users', 'users.id', 'healthVisits.staffId')
    .selectAll('healthVisits')
    .select('users.name as staffName');

export const healthVisitsOf = studentPages(
  (db, studentId) => selectHealthVisits(db).where('healthVisits.studentId', '=', studentId),
  ['healthVisits.date', 'healthVisits.id'],
);
