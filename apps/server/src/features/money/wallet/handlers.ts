import { walletEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { mapPage, readPage, wholeList } from '../../../platform/db/paging';
import { found } from '../../../platform/errors';
import { writeIfVerified } from '../guard';
import { accountsOf } from './accounts';
import { moveSavingsToPocket } from './ledger';
import { moveWithdrawal, requestWithdrawal } from './withdrawals';

const withReversal = <T extends { reversalId: string | null }>(row: T) => ({
  ...row,
  isReversed: row.reversalId !== null,
});

export const walletHandlers: HandlersFor<typeof walletEndpoints> = {
  listAccounts: async ({ db, student }) => wholeList(Object.values(await accountsOf(db, student.id))),

  async listTransactions({ db, student, input }) {
    const account = found(
      Object.values(await accountsOf(db, student.id)).find(({ id }) => id === input.accountId),
    );
    const entries = db
      .selectFrom('transactions as entry')
      .leftJoin('transactions as reversal', 'reversal.reversesId', 'entry.id')
      .selectAll('entry')
      .select('reversal.id as reversalId')
      .where('entry.accountId', '=', account.id);
    return mapPage(await readPage(entries, ['entry.position'], input), withReversal);
  },

  transferToPocket: (call) =>
    writeIfVerified(call, (tx) => moveSavingsToPocket(tx, call.student.id, call.input.amount)),

  async listWithdrawals({ db, student, input }) {
    const { pocket } = await accountsOf(db, student.id);
    const requests = db
      .selectFrom('withdrawRequests as request')
      .leftJoin('transactions as reversal', (join) =>
        join.onRef('reversal.moveId', '=', 'request.id').on('reversal.kind', '=', 'reversal_in'),
      )
      .selectAll('request')
      .select('reversal.id as reversalId')
      .where('request.accountId', '=', pocket.id);
    return mapPage(await readPage(requests, ['request.id'], input), withReversal);
  },

  requestWithdrawal: async (call) => ({
    ...(await writeIfVerified(call, (tx) => requestWithdrawal(tx, call.caller, call.input))),
    isReversed: false,
  }),

  cancelWithdrawal: ({ caller, input, write }) =>
    write((tx) => moveWithdrawal(tx, caller, input.id, 'cancelled')),
};
