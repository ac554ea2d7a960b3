import { type Recitation, recitationEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import { invalidField } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, recordChanges, touchStudents } from '../../students/records/changes';
import { refuseFutureDate, requireOwnRecord } from '../../students/records/guards';
import { factsOf } from '../../students/records/timelineFacts';
import { memorisationOf, recountMemorisation } from './memorisation';
import { recitationsOf } from './queries';
import { listReciters } from './reciters';

async function afterChange(tx: Transaction, verb: string, recitation: Recitation): Promise<void> {
  const { studentId, id } = recitation;
  const facts = factsOf.recitation(recitation);
  await recountMemorisation(tx, studentId);
  await recordChanges(tx, 'recitation', {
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
    write(async (tx) => {
      refuseFutureDate(tx, 'date', fields.date);
      await lockStudents(tx, [fields.studentId]);
      const earlier = await tx.db
        .selectFrom('recitations')
        .select('studentId')
        .where('id', '=', id)
        .executeTakeFirst();
      if (earlier && earlier.studentId !== fields.studentId) throw invalidField('id', 'repeated');
      if (!earlier) {
        const recitation = { id, kind, ...fields, teacherId: caller.id };
        await tx.db.insertInto('recitations').values(recitation).execute();
        await afterChange(tx, 'added', recitation);
      }
      return { id };
    }),

  correctRecitation: ({ caller, input, write }) =>
    write(async (tx) => {
      refuseFutureDate(tx, 'date', input.date);
      await requireOwnRecord(tx, caller, 'recitations', 'teacherId', input);
      const corrected = tx.db.updateTable('recitations').set(input).where('id', '=', input.id).returningAll();
      await afterChange(tx, 'corrected', await corrected.executeTakeFirstOrThrow());
    }),

  removeRecitation: ({ caller, input, write }) =>
    write(async (tx) => {
      await requireOwnRecord(tx, caller, 'recitations', 'teacherId', input);
      const removed = tx.db.deleteFrom('recitations').where('id', '=', input.id).returningAll();
      await afterChange(tx, 'removed', await removed.executeTakeFirstOrThrow());
    }),

  setKnownJuz: ({ input: { studentId, juz }, write }) =>
    write(async (tx) => {
      await touchStudents(tx, [studentId], 'recitation');
      await recountMemorisation(
        tx,
        studentId,
        [...new Set(juz)].sort((a, b) => a - b),
      );
      await audit(tx, { action: 'recitation.known_juz_set', studentId, detail: { juz } });
    }),

  listReciters,
};
