import type { Handlers } from '../../../access/handlers';
import { readPage } from '../../../platform/db/paging';
import { studentCaption } from '../../students/members';
import { matchesStudent } from '../../students/queries';
import { selectHealthVisits } from './queries';

export const listClinicVisits: Handlers['listClinicVisits'] = ({ db, input }) => {
  let query = selectHealthVisits(db)
    .innerJoin('students', 'students.id', 'healthVisits.studentId')
    .select(studentCaption);
  if (input.search) query = query.where(matchesStudent(input.search));
  return readPage(query, ['healthVisits.date', 'healthVisits.id'], input);
};
