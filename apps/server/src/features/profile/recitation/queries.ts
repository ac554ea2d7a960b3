import { studentPages } from '../../../platform/db/paging';

export const recitationsOf = studentPages(
  (db, studentId) => db.selectFrom('recitations').selectAll().where('studentId', '=', studentId),
  ['date', 'id'],
);
