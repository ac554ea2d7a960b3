import { type Recitation, recitationEndpoints, shiftDate } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import type { HandlersFor } from '../../../access/handlers';
import { requireAuthorOf, requireStudent } from '../../../access/students';
import { audit } from '../../../platform/audit';
import { found, invalidField } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, recordChanges, touchStudents } from '../../students/records/changes';
import { refuseFutureDate } from '../../students/records/guards';
import { ofStudent } from '../../students/records/keys';
import { factsOf } from '../../students/records/timelineFacts';
import { memorisationOf, recountMemorisation } from './memorisation';
import { recitationOf, recitationRows, recitationsOf, selectRecitations, storedDetails } from './queries';
import { listReciters } from './reciters';
import { setGroupTarget, setStudentTarget } from './setTargets';

async function afterChange(tx: Transaction, verb: string, recitation: Recitation): Promise<void> {
  const { studentId, id } = recitation;
  const facts = factsOf.recitation(recitationOf({ ...recitation, ...storedDetails(recitation) }));
  await recountMemorisation(tx, studentId);
  await recordChanges(tx, 'recitation', {
    studentId,
    id,
    verb,
    facts: verb === 'removed' ? undefined : facts,
    detail: facts,
  });
}

async function lockOwnRecitation(
  tx: Transaction,
  caller: Caller,
  studentId: string,
  id: string,
): Promise<Recitation> {
  await lockStudents(tx, [studentId]);
  const recitation = found(
    await selectRecitations(tx.db).where(ofStudent(studentId)).where('id', '=', id).executeTakeFirst(),
  );
  await requireAuthorOf({ ...tx, caller }, studentId, recitation.teacherId);
  return recitationOf(recitation);
}

export const recitationHandlers: HandlersFor<typeof recitationEndpoints> = {
  listRecitations: ({ db, input }) => recitationsOf(db, input.studentId, input),

  getMemorisation: (call) => memorisationOf(call, call.input.studentId),

  addRecitation: ({ caller, input: { id: queuedId, kind = 'memorisation', ...fields }, write }) =>
    write(async (tx) => {
      const id = queuedId ?? newId();
      refuseFutureDate(tx, 'date', fields.date);
      await lockStudents(tx, [fields.studentId]);
      const earlier = await selectRecitations(tx.db).where('id', '=', id).executeTakeFirst();
      // A move counts from midnight, so what a phone held back may have been heard on its day, before it.
      const when = { first: shiftDate(fields.date, queuedId ? -1 : 0), last: tx.today };
      if (earlier?.teacherId !== caller.id)
        await requireStudent({ ...tx, caller, when }, fields.studentId, 'writeRecitation');
      if (earlier && earlier.studentId !== fields.studentId) throw invalidField('id', 'repeated');
      if (!earlier) {
        const recitation = { id, kind, ...fields, teacherId: caller.id };
        await tx.db
          .insertInto('recitations')
          .values(await recitationRows(tx.db, [recitation]))
          .execute();
        await afterChange(tx, 'added', recitation);
      }
      return { id };
    }),

  correctRecitation: ({ caller, input: { studentId, id, ...fields }, write }) =>
    write(async (tx) => {
      refuseFutureDate(tx, 'date', fields.date);
      const stored = await lockOwnRecitation(tx, caller, studentId, id);
      const corrected = {
        ...fields,
        kind: fields.kind ?? stored.kind,
        comment: fields.comment ?? stored.comment,
      };
      await tx.db
        .updateTable('recitations')
        .set({ ...corrected, ...storedDetails(corrected) })
        .where('id', '=', id)
        .execute();
      await afterChange(tx, 'corrected', { id, studentId, teacherId: stored.teacherId, ...corrected });
    }),

  removeRecitation: ({ caller, input: { studentId, id }, write }) =>
    write(async (tx) => {
      const stored = await lockOwnRecitation(tx, caller, studentId, id);
      await tx.db.deleteFrom('recitations').where('id', '=', id).execute();
      await afterChange(tx, 'removed', stored);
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

  setStudentTarget,
  setGroupTarget,
  listReciters,
};
