import { donationForm, isTakingDonations } from '@pesantren/contract';
import { announce } from '../../access/announce';
import { found, Refusal, validated } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import type { PaymentRow, PurposeRules } from '../money/purpose';
import { readProgram } from './programs';

async function addToCollected(tx: Transaction, { targetId }: PaymentRow, amount: number): Promise<void> {
  await tx.db
    .updateTable('donationPrograms')
    .set((eb) => ({ collected: eb('collected', '+', amount) }))
    .where('id', '=', targetId)
    .execute();
  await announce(tx, 'donations');
}

export const donationPurpose: PurposeRules = {
  feature: 'donations',

  async quote({ db, today }, _caller, { targetId, amount }) {
    validated(donationForm, { amount });
    const program = await readProgram(db, found(targetId));
    if (!isTakingDonations(program, today)) throw new Refusal('donation_ended');
    return { amount, subject: program.title };
  },

  // A donation that was started in time counts, even if the program is over when the money arrives.
  async settle(tx, payment) {
    await addToCollected(tx, payment, payment.amount);
    return payment.amount;
  },

  reverse: (tx, payment) => addToCollected(tx, payment, -payment.appliedAmount),
};
