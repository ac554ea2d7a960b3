import { feeDueOn } from '@pesantren/contract';
import { found, Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { cancelCheckouts } from '../money/payments/status';
import type { PurposeRules } from '../money/purpose';
import { moveApplication } from './moves';
import { lockApplication, lockOwnApplication, updateApplication } from './queries';

/** After a change to an application, so that no checkout goes on asking for money that would be refunded. */
export async function cancelNeedlessCheckouts(tx: Transaction, id: string, settlingId = ''): Promise<void> {
  const application = await lockApplication(tx, id);
  const due = application && feeDueOn(application);
  await cancelCheckouts(tx, (eb) =>
    eb.and([eb('targetId', '=', id), eb('variant', '<>', due?.kind ?? ''), eb('id', '<>', settlingId)]),
  );
}

export const admissionPurpose: PurposeRules = {
  feature: 'admission',

  async quote(tx, _caller, { targetId }) {
    const due = feeDueOn(await lockOwnApplication(tx, found(targetId)));
    if (!due?.amount) throw new Refusal('no_fee_due');
    return { amount: due.amount, variant: due.kind, isExclusive: true };
  },

  async settle(tx, payment) {
    const application = await lockApplication(tx, found(payment.targetId));
    if (!application || feeDueOn(application)?.kind !== payment.variant) return 0;
    if (payment.variant === 'registration')
      await updateApplication(tx, application.id, { feePaidAt: tx.now });
    else await moveApplication(tx, application, 're_registered');
    await cancelNeedlessCheckouts(tx, application.id, payment.id);
    // The quoted price holds, even if the period's fee has changed since.
    return payment.amount;
  },

  async reverse(tx, payment) {
    const id = found(payment.targetId);
    if (payment.variant === 'registration') await updateApplication(tx, id, { feePaidAt: null });
    else if ((await lockApplication(tx, id))?.studentId) throw new Refusal('already_enrolled');
    else await updateApplication(tx, id, { status: 'accepted', reRegisteredAt: null });
    await cancelNeedlessCheckouts(tx, id);
  },
};
