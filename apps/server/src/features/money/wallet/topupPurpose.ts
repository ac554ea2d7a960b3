import { requireStudent } from '../../../access/students';
import { found, invalidField } from '../../../platform/errors';
import { requireDeskStudent } from '../guard';
import type { PurposeRules } from '../purpose';
import { lockAccount, requireActiveAccount } from './accounts';
import { appendEntry, reverseMove } from './ledger';

export const topupPurpose: PurposeRules = {
  async quote(tx, caller, { targetId, amount, method }) {
    if (!targetId) throw invalidField('targetId', 'required');
    const account = await lockAccount(tx, targetId);
    const { studentId } = account;
    if (method === 'cash') await requireDeskStudent({ ...tx, caller }, studentId, 'accounts');
    else await requireStudent({ ...tx, caller }, studentId, 'fundAccounts');
    requireActiveAccount(account);
    return { amount, studentId, variant: account.type };
  },

  async settle(tx, { id, targetId, amount }) {
    const account = await lockAccount(tx, found(targetId));
    if (account.status !== 'active') return 0;
    await appendEntry(tx, account.id, { kind: 'deposit', amount, paymentId: id });
    return amount;
  },

  reverse: (tx, { id, note }) => reverseMove(tx, id, note),
};
