import { requireStudent } from '../../../access/students';
import { found, invalidField } from '../../../platform/errors';
import { requireDeskStudent } from '../guard';
import type { PurposeRules } from '../purpose';
import { lockAccount, requireActiveAccount } from './accounts';
import { appendEntry, reverseMove } from './ledger';

export const topupPurpose: PurposeRules = {
  async quote(work, caller, { targetId, amount, method }) {
    if (!targetId) throw invalidField('targetId', 'required');
    const account = await lockAccount(work, targetId);
    const { studentId } = account;
    if (method === 'cash') await requireDeskStudent({ ...work, caller }, studentId, 'accounts');
    else await requireStudent({ ...work, caller }, studentId, 'fundAccounts');
    requireActiveAccount(account);
    return { amount, studentId, variant: account.type };
  },

  async settle(work, { id, targetId, amount }) {
    const account = await lockAccount(work, found(targetId));
    if (account.status !== 'active') return 0;
    await appendEntry(work, account.id, { kind: 'deposit', amount, paymentId: id });
    return amount;
  },

  reverse: (work, { id, note }) => reverseMove(work, id, note),
};
