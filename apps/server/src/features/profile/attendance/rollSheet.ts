import { instantAt } from '@pesantren/contract';
import type { Handlers } from '../../../access/handlers';
import { onDay } from '../../../access/teaching';
import { readMembers } from '../../students/members';
import { refuseFutureDate } from '../../students/records/guards';
import { marksOn } from './queries';
import { expectedAbsences, selectSpells, spellsIn } from './spells/read';

export const getRollSheet: Handlers['getRollSheet'] = async (call) => {
  const { db, flags, school, input } = call;
  const date = input.date ?? call.today;
  refuseFutureDate(call, 'date', date);
  const { students, ids } = await readMembers({ ...call, when: onDay(date) }, input, 'writeAttendance');
  // Later days' are included, so that a sheet which is cached today still suggests them tomorrow.
  const spells = spellsIn(
    await selectSpells(db, instantAt(date, '00:00', school.timeZone))
      .where('studentId', 'in', ids)
      .execute(),
    flags,
  );
  return {
    date,
    students,
    marks: await marksOn(db, students, date),
    absences: expectedAbsences(spells),
    exits: spells.filter(({ kind }) => kind === 'gate'),
  };
};
