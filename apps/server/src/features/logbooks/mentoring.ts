import { mentoringEndpoints } from '@pesantren/contract';
import { isAdmin } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { permittedStudents } from '../../access/students';
import { readPage } from '../../platform/db/paging';
import { newId } from '../../platform/ids';
import { studentCaption } from '../students/members';
import { matchesStudent } from '../students/queries';
import { refuseFutureDate } from '../students/records/guards';
import { logbook } from './logbook';

const notes = logbook('mentoringNotes', 'mentorId', 'mentoring');

export const mentoringHandlers: HandlersFor<typeof mentoringEndpoints> = {
  listMentoringNotes(call) {
    const { db, caller, input } = call;
    let query = db
      .selectFrom('mentoringNotes')
      .innerJoin('students', 'students.id', 'mentoringNotes.studentId')
      .innerJoin('users', 'users.id', 'mentoringNotes.mentorId')
      .selectAll('mentoringNotes')
      .select([...studentCaption, 'users.name as mentorName']);
    if (!isAdmin(caller))
      query = query.where('mentorId', '=', caller.id).where(permittedStudents(call, 'mentor'));
    if (input.search) query = query.where(matchesStudent(input.search));
    return readPage(query, ['date', 'mentoringNotes.id'], input);
  },

  addMentoringNote: ({ caller, input, write }) =>
    write((tx) => {
      refuseFutureDate(tx, 'date', input.date);
      return notes.add(tx, { id: newId(), ...input, mentorId: caller.id });
    }),

  correctMentoringNote: ({ caller, input, write }) =>
    write((tx) => {
      refuseFutureDate(tx, 'date', input.date);
      return notes.correct(tx, caller, input, input);
    }),

  removeMentoringNote: ({ caller, input, write }) => write((tx) => notes.remove(tx, caller, input)),
};
