import { mentoringEndpoints, noteAudiences } from '@pesantren/contract';
import { sql } from 'kysely';
import { type Caller, isAdmin } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { lastGroup, onDay } from '../../access/teaching';
import { readPage, wholeList } from '../../platform/db/paging';
import type { Row } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Transaction } from '../../platform/transaction';
import { matchesStudent } from '../students/queries';
import { type RecordKey, refuseFutureDate, requireOwnRecord } from '../students/records/guards';
import { logbook } from './logbook';
import { followSharing } from './noteSharing';
import { audienceOf, isLedBy, sharedNotesOf } from './sharedNotes';

const notes = logbook('mentoringNotes', 'mentorId', 'mentoring');

/** A mentor learns nothing newer about a student who has moved on. */
const classOnItsDay = lastGroup('name', 'class', onDay(sql.ref('mentoringNotes.date')));

async function ownNote(tx: Transaction, caller: Caller, key: RecordKey): Promise<Row<'mentoringNotes'>> {
  await requireOwnRecord(tx, caller, 'mentoringNotes', 'mentorId', key);
  return tx.db.selectFrom('mentoringNotes').selectAll().where('id', '=', key.id).executeTakeFirstOrThrow();
}

export const mentoringHandlers: HandlersFor<typeof mentoringEndpoints> = {
  listMentoringNotes(call) {
    const { db, caller, input } = call;
    let query = db
      .selectFrom('mentoringNotes')
      .innerJoin('students', 'students.id', 'mentoringNotes.studentId')
      .innerJoin('users', 'users.id', 'mentoringNotes.mentorId')
      .selectAll('mentoringNotes')
      .select(['students.name as studentName', classOnItsDay.as('studentClass'), 'users.name as mentorName']);
    if (!isAdmin(caller))
      query = query.where((eb) =>
        eb('mentorId', '=', caller.id).or(eb('sharedWith', '<>', 'nobody').and(isLedBy(caller.id))),
      );
    if (input.search) query = query.where(matchesStudent(input.search));
    return readPage(query, ['date', 'mentoringNotes.id'], input);
  },

  async listSharedNotes(call) {
    const audience = await audienceOf(call, call.student);
    return audience ? sharedNotesOf(call.db, call.student.id, audience, call.input) : wholeList([]);
  },

  addMentoringNote: ({ caller, input: { sharedWith = 'nobody', ...fields }, write }) =>
    write(async (tx) => {
      refuseFutureDate(tx, 'date', fields.date);
      const sharedAt = sharedWith === 'nobody' ? null : tx.now;
      const note = { id: newId(), ...fields, mentorId: caller.id, sharedWith, sharedAt };
      await notes.add(tx, note);
      if (sharedAt) await notes.log(tx, `shared_with_${sharedWith}`, note);
      await followSharing(tx, note, 'nobody');
      return { id: note.id };
    }),

  correctMentoringNote: ({ caller, input, write }) =>
    write(async (tx) => {
      refuseFutureDate(tx, 'date', input.date);
      const stored = await ownNote(tx, caller, input);
      const { sharedWith = stored.sharedWith } = input;
      const isWider = noteAudiences.indexOf(sharedWith) > noteAudiences.indexOf(stored.sharedWith);
      if (isWider && stored.mentorId !== caller.id) throw new Refusal('only_author_shares');
      const sharedAt = sharedWith === 'nobody' ? null : isWider ? tx.now : stored.sharedAt;
      const note = { ...stored, ...input, sharedWith, sharedAt };
      await notes.correct(tx, caller, input, note);
      if (sharedWith !== stored.sharedWith) await notes.log(tx, `shared_with_${sharedWith}`, note);
      await followSharing(tx, note, stored.sharedWith);
    }),

  removeMentoringNote: ({ caller, input, write }) =>
    write(async (tx) => {
      const stored = await ownNote(tx, caller, input);
      await notes.remove(tx, caller, input);
      await followSharing(tx, { ...stored, sharedWith: 'nobody' }, stored.sharedWith);
    }),
};
