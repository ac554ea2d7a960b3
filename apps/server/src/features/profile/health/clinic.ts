import { enrolledStatuses } from '@pesantren/contract';
import type { Handlers } from '../../../access/handlers';
import { readPage } from '../../../platform/db/paging';
import { matchesStudent } from '../../students/queries';
import { selectClinicVisits, withFollowUps } from './queries';

export const listClinicVisits: Handlers['listClinicVisits'] = async ({ db, input }) => {
  let query = selectClinicVisits(db);
  if (input.search) query = query.where(matchesStudent(input.search));
  return withFollowUps(db, await readPage(query, ['healthVisits.date', 'healthVisits.id'], input));
};

export const listOpenCases: Handlers['listOpenCases'] = async ({ db, input }) => {
  const query = selectClinicVisits(db)
    .innerJoin('openCases', 'openCases.visitId', 'healthVisits.id')
    .select('openCases.lastDay')
    .where('students.status', 'in', enrolledStatuses);
  return withFollowUps(db, await readPage(query, ['openCases.lastDay', 'healthVisits.id'], input, 'asc'));
};
