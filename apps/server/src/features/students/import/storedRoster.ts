import type { Db } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import { readContacts } from '../contacts';
import { readHistories } from '../history/history';
import { firstDayOf } from '../rosterEntry';
import { contactValues } from './rosterValues';
import { selectStoredStudents } from './studentIndex';

/** Students with every field that a roster's file can hold, and their histories. */
export async function readRoster(db: Db, inClass?: string) {
  let query = selectStoredStudents(db).select(['gender', 'birthDate']).orderBy('studentNo');
  if (inClass) query = query.where('class', '=', inClass);
  const students = await query.execute();
  const ids = students.map(({ id }) => id);
  const contactsOf = await readContacts(db, ids);
  const histories = await readHistories(db, ids);
  return students.map((student) => {
    const history = found(histories.get(student.id));
    return { ...contactValues(contactsOf(student.id)), ...student, firstDay: firstDayOf(history), history };
  });
}

export type RosterStudent = Awaited<ReturnType<typeof readRoster>>[number];
