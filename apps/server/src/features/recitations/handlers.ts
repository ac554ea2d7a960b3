import { type Recitation, recitationEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { studentPages } from '../../platform/db/paging';
import { invalidField } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Work } from '../../platform/work';
import { lockStudents, recordChanges, touchStudents } from '../records/changes';
import { refuseFutureDate, requireOwnRecord } from '../records/guards';
import { factsOf } from '../records/timelineFacts';
import { memorisationOf, recountMemorisation } from './memorisation';

export const recitationsOf = studentPages(
  (db, studentId) => db.selectFrom('recitations').selectAll().where('studentId', '=', studentId),
  ['date', 'id'],
);

async function afterChange(work: Work, verb: string, recitation: Recitation): Promise<void> {
  const { studentId, id } = recitation;
  const facts = factsOf.recitation(recitation);
  await recountMemorisation(work, studentId);
  await recordChanges(work, 'recitation', {
    studentId,
    id,
    verb,
    facts: verb === 'removed' ? undefined : facts,
    detail: facts,
  });
}

export const recitationHandlers: HandlersFor<typeof recitationEndpoints> = {
  listRecitations: ({ db, input }) => recitationsOf(db, input.studentId, input),

  getMemorisation: (call) => memorisationOf(call, call.input.studentId),

  addRecitation: ({ caller, input: { id = newId(), kind = 'memorisation', ...fields }, write }) =>
    write(async (work) => {
      refuseFutureDate(work, 'date', fields.date);
      await lockStudents(work, [fields.studentId]);
      const earlier = await work.db
        .selectFrom('recitations')
        .select('studentId')
        .where('id', '=', id)
        .executeTakeFirst();
      if (earlier && earlier.studentId !== fields.studentId) throw invalidField('id', 'repeated');
      if (!earlier) {
        const recitation = { id, kind, ...fields, teacherId: caller.id };
        await work.db.insertInto('recitations').values(recitation).execute();
        await afterChange(work, 'added', recitation);
      }
      return { id };
    }),

  correctRecitation: ({ caller, input, write }) =>
    write(async (work) => {
      refuseFutureDate(work, 'date', input.date);
      await requireOwnRecord(work, caller, 'recitations', 'teacherId', input);
      const corrected = work.db
        .updateTable('recitations')
        .set(input)
        .where('id', '=', input.id)
        .returningAll();
      await afterChange(work, 'corrected', await corrected.executeTakeFirstOrThrow());
    }),

  removeRecitation: ({ caller, input, write }) =>
    write(async (work) => {
      await requireOwnRecord(work, caller, 'recitations', 'teacherId', input);
      const removed = work.db.deleteFrom('recitations').where('id', '=', input.id).returningAll();
      await afterChange(work, 'removed', await removed.executeTakeFirstOrThrow());
    }),

  setKnownJuz: ({ input: { studentId, juz }, write }) =>
    write(async (work) => {
      await touchStudents(work, [studentId], 'recitation');
      await recountMemorisation(
        work,
        studentId,
        [...new Set(juz)].sort((a, b) => a - b),
      );
      await audit(work, { action: 'recitation.known_juz_set', studentId, detail: { juz } });
    }),
};
