import type { Permit } from '@pesantren/contract';
import { sql } from 'kysely';
import { studentPages } from '../../../platform/db/paging';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';

const selectPermits = (db: Db, studentId: string) =>
  db
    .selectFrom('permits')
    .innerJoin('users', 'users.id', 'permits.requestedBy')
    .selectAll('permits')
    .select('users.name as requestedByName')
    .where('permits.studentId', '=', studentId);

export const permitsOf = studentPages(
  (db, studentId) => selectPermits(db, studentId),
  ['permits.from', 'permits.id'],
);

const selectOutOn = prepared(['studentId'], (db, { studentId }) =>
  selectPermits(db, studentId).where('status', '=', sql.lit('out')),
);

export const permitOutOn = async (db: Db, studentId: string): Promise<Permit | undefined> =>
  (await selectOutOn(db, { studentId }))[0];
