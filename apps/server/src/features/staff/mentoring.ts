import { mentoringEndpoints } from '@pesantren/contract';
import { isAdmin } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { permittedStudents } from '../../access/students';
import { readPage } from '../../platform/db/paging';
import { newId } from '../../platform/ids';
import { refuseFutureDate } from '../records/guards';
import { matchesStudent } from '../students/queries';
import { logbook } from './logbook';
import { studentCaption } from './members';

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
    write((work) => {
      refuseFutureDate(work, 'date', input.date);
      return notes.add(work, { id: newId(), ...input, mentorId: caller.id });
    }),

  correctMentoringNote: ({ caller, input, write }) =>
    write((work) => {
      refuseFutureDate(work, 'date', input.date);
      return notes.correct(work, caller, input, input);
    }),

  removeMentoringNote: ({ caller, input, write }) => write((work) => notes.remove(work, caller, input)),
};
