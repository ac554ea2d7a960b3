import { journalEndpoints, nameWithKind } from '@pesantren/contract';
import { type Caller, isAdmin } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { readPage } from '../../platform/db/paging';
import { found, invalidField } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Transaction } from '../../platform/transaction';
import { listGroups } from '../students/members';
import { refuseFutureDate } from '../students/records/guards';
import { logbook } from './logbook';

const journals = logbook('journals', 'teacherId', 'journal');

async function requireOwnGroup(
  tx: Transaction,
  caller: Caller,
  entry: { class: string; date: string },
): Promise<void> {
  for (const date of [entry.date, tx.today]) {
    const groups = await listGroups({ ...tx, caller }, { assignedOnly: !isAdmin(caller), date });
    if (groups.some((group) => [group.name, nameWithKind(group)].includes(entry.class))) return;
  }
  throw invalidField('class', 'not_a_choice');
}

export const journalHandlers: HandlersFor<typeof journalEndpoints> = {
  listJournals({ db, caller, input }) {
    let query = db
      .selectFrom('journals')
      .innerJoin('users', 'users.id', 'journals.teacherId')
      .selectAll('journals')
      .select('users.name as teacherName');
    if (!isAdmin(caller)) query = query.where('teacherId', '=', caller.id);
    return readPage(query, ['date', 'journals.id'], input);
  },

  addJournal: ({ caller, input, write }) =>
    write(async (tx) => {
      refuseFutureDate(tx, 'date', input.date);
      await requireOwnGroup(tx, caller, input);
      return journals.add(tx, { id: newId(), notes: '', ...input, teacherId: caller.id });
    }),

  correctJournal: ({ caller, input, write }) =>
    write(async (tx) => {
      refuseFutureDate(tx, 'date', input.date);
      const stored = await tx.db
        .selectFrom('journals')
        .select('class')
        .where('id', '=', input.id)
        .executeTakeFirst();
      // An entry stays correctable after its class has gone to another teacher.
      if (found(stored).class !== input.class) await requireOwnGroup(tx, caller, input);
      await journals.correct(tx, caller, input, input);
    }),

  removeJournal: ({ caller, input, write }) => write((tx) => journals.remove(tx, caller, input)),
};
