import { mentoringEndpoints } from '@pesantren/contract';
import { sql } from 'kysely';
import { isAdmin } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { lastGroup, onDay } from '../../access/teaching';
import { readPage } from '../../platform/db/paging';
import { newId } from '../../platform/ids';
import { matchesStudent } from '../students/queries';
import { refuseFutureDate } from '../students/records/guards';
import { logbook } from './logbook';

const notes = logbook('mentoringNotes', 'mentorId', 'mentoring');

/** A mentor learns nothing newer about a student who has moved on. */
const classOnItsDay = lastGroup('name', 'class', onDay(sql.ref('mentoringNotes.date')));

export const mentoringHandlers: HandlersFor<typeof mentoringEndpoints> = {
  listMentoringNotes(call) {
    const { db, caller, input } = call;
    let query = db
      .selectFrom('mentoringNotes')
      .innerJoin('students', 'students.id', 'mentoringNotes.studentId')
      .innerJoin('users', 'users.id', 'mentoringNotes.mentorId')
      .selectAll('mentoringNotes')
      .select(['students.name as studentName', classOnItsDay.as('studentClass'), 'users.name as mentorName']);
    if (!isAdmin(caller)) query = query.where('mentorId', '=', caller.id);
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
