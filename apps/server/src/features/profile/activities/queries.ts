import { studentPages } from '../../../platform/db/paging';

export const activitiesOf = studentPages(
  (db, studentId) => db.selectFrom('activities').selectAll().where('studentId', '=', studentId),
  ['date', 'id'],
);
